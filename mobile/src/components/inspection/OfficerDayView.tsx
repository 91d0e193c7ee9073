import {
  buildReportDay,
  listEventLines,
  listHeaderValues,
  listUnidentifiedLines,
  PAPER_COLOR,
  type EldReport,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CORNER, SPACING } from '../../constants/theme';
import { useEnglishContext } from '../../hooks/useInspection';
import { useIsWide } from '../../hooks/useLayout';
import { Row } from '../common';
import { DutyGrid } from '../grid/DutyGrid';
import { EventTable } from './EventTable';
import { PaperText } from './PaperText';

/** About two lines of one column. */
const MAX_COLUMN_TEXT_LENGTH = 30;
const NARROW_SCREEN_WIDTHS = { short: '30%', long: '100%' } as const;
/** Six columns leave room for the grid on a cab tablet. */
const WIDE_SCREEN_WIDTHS = { short: '15%', long: '30%' } as const;

export function OfficerDayView({ report, date }: { report: EldReport; date: string }): ReactNode {
  const context = { ...useEnglishContext(), report };
  const day = buildReportDay(report, date);
  const widths = useIsWide() ? WIDE_SCREEN_WIDTHS : NARROW_SCREEN_WIDTHS;

  return (
    <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
      <Row wraps align="flex-start">
        {listHeaderValues(day, context).map(([label, value]) => (
          <View
            key={label}
            accessible
            style={{ flexGrow: 1, flexBasis: value.length > MAX_COLUMN_TEXT_LENGTH ? widths.long : widths.short }}
          >
            <PaperText variant="axis" isSecondary>
              {label}
            </PaperText>
            <PaperText variant="badge">{value}</PaperText>
          </View>
        ))}
      </Row>
      <View style={styles.grid}>
        <DutyGrid isPaper day={day} entries={day.entries} />
      </View>
      <EventTable lines={listEventLines(day, context)} />
      <PaperText variant="heading" role="heading">
        {context.t('officer.unidentifiedTitle')}
      </PaperText>
      <EventTable lines={listUnidentifiedLines(context)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: SPACING.md },
  grid: { padding: SPACING.sm, borderWidth: 1, borderColor: PAPER_COLOR.border, borderRadius: CORNER.control },
});
