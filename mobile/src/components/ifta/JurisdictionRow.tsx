import type { IftaLine } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { describeLineName, describeLineNotes, listLineQuantityValues } from '../../lib/ifta/lineText';
import { AppText, Badge, Column, ListRow, ProgressBar, Row } from '../common';

export function JurisdictionRow({
  line,
  maxMiles,
  onPress,
}: {
  line: IftaLine;
  maxMiles: number;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { miles, taxDue } = line;
  const notes = describeLineNotes(line, { t, formatter });

  return (
    <ListRow
      title={describeLineName(t, line)}
      detail={notes}
      trailing={
        taxDue === null ? (
          <Badge color={COLOR.warning} label={t('ifta.taxMissing')} />
        ) : (
          <AppText variant="emphasis" color={taxDue < 0 ? COLOR.success : COLOR.text}>
            {formatter.formatDollars(taxDue)}
          </AppText>
        )
      }
      onPress={onPress}
    >
      <ProgressBar fraction={miles / Math.max(1, maxMiles)} color={COLOR.accent} />
      <Row justify="space-between" wraps>
        {listLineQuantityValues(line, { t, formatter }).map(([label, value]) => (
          <Column key={label} accessible aria-label={`${label}: ${value}`}>
            <AppText variant="axis">{label}</AppText>
            <AppText>{value}</AppText>
          </Column>
        ))}
      </Row>
    </ListRow>
  );
}
