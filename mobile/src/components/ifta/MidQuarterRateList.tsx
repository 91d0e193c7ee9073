import type { IftaRate, IftaReport } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { describeLineName, describeRate } from '../../lib/ifta/lineText';
import { ListCard, ListRow } from '../common';
import { RateSheet } from './RateSheet';

/** A rate without miles or fuel in its period has no line in the report, so each one is listed here. */
export function MidQuarterRateList({ report }: { report: IftaReport }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [editedRate, setEditedRate] = useState<IftaRate | null>(null);
  if (report.midQuarterRates.length === 0 || report.filedAt) return null;

  return (
    <ListCard title={t('ifta.midQuarterRates')}>
      {report.midQuarterRates.map((rate) => (
        <ListRow
          key={`${rate.jurisdiction} ${rate.fuelType} ${rate.effectiveFrom}`}
          title={describeLineName(t, { code: rate.jurisdiction, fuelType: rate.fuelType })}
          detail={describeRate(rate, { t, formatter })}
          onPress={() => setEditedRate(rate)}
        />
      ))}
      {editedRate && (
        <RateSheet
          report={report}
          line={{ code: editedRate.jurisdiction, fuelType: editedRate.fuelType, rate: editedRate }}
          onClose={() => setEditedRate(null)}
        />
      )}
    </ListCard>
  );
}
