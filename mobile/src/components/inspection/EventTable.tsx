import { joinDetails, PAPER_COLOR, type EventLine } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Row } from '../common';
import { PaperText } from './PaperText';

const COLUMNS = [
  ['time', 1.1],
  ['name', 1.9],
  ['location', 3],
  ['miles', 1.4],
  ['engineHours', 1.4],
] as const;

export function EventTable({ lines }: { lines: EventLine[] }): ReactNode {
  const { t } = useTranslation();
  if (lines.length === 0) return <PaperText isSecondary>{t('officer.noRecords')}</PaperText>;

  return (
    <View>
      <Row gap="xs" style={styles.line}>
        {COLUMNS.map(([column, flex]) => (
          <PaperText key={column} variant="axis" isSecondary style={{ flex }}>
            {t(`officer.columns.${column}`)}
          </PaperText>
        ))}
      </Row>
      {lines.map((line) => (
        <View key={line.id} accessible style={styles.line}>
          <Row gap="xs" align="flex-start">
            {COLUMNS.map(([column, flex]) => (
              <PaperText key={column} variant={column === 'name' ? 'badge' : 'detail'} style={{ flex }}>
                {line[column]}
              </PaperText>
            ))}
          </Row>
          <PaperText variant="axis" isSecondary>
            {joinDetails(line.origin, line.details)}
          </PaperText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: SPACING.xs, borderBottomWidth: 1, borderColor: PAPER_COLOR.border },
});
