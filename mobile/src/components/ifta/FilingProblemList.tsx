import { countFilingProblems, listLinesWithoutRate, listMpgProblems, type IftaReport } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { describeFuelTotals, describeLineName } from '../../lib/ifta/lineText';
import { joinDetails } from '../../utils/formatters';
import { ListCard, ListRow } from '../common';
import { ReceiptSheet } from '../fuel/ReceiptSheet';
import { AdjustmentSheet } from './AdjustmentSheet';
import { RateSheet } from './RateSheet';

export function FilingProblemList({ report }: { report: IftaReport }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getTruckName } = useNames();
  const [sheet, setSheet] = useState<ReactNode>(null);
  const onClose = (): void => setSheet(null);
  const { quarter } = report;

  return (
    <>
      <ListCard title={t('ifta.beforeFiling')}>
        {countFilingProblems(report) === 0 && (
          <ListRow icon="checkmark-circle-outline" iconColor={COLOR.success} title={t('alerts.allClear')} />
        )}
        {report.unallocatedMiles.map((gap) => (
          <ListRow
            key={gap.vehicleId}
            icon="navigate-outline"
            iconColor={COLOR.warning}
            title={t('ifta.withoutGps', { miles: formatter.formatMiles(gap.miles) })}
            detail={getTruckName(gap.vehicleId)}
            onPress={() =>
              setSheet(<AdjustmentSheet quarter={quarter} initial={{ ...gap, kind: 'allocation' }} onClose={onClose} />)
            }
          />
        ))}
        {report.duplicateReceipts.map((receipt) => (
          <ListRow
            key={receipt.id}
            icon="copy-outline"
            iconColor={COLOR.warning}
            title={t('ifta.duplicateReceipt')}
            detail={joinDetails(
              getTruckName(receipt.vehicleId),
              formatter.formatDate(receipt.date),
              formatter.formatGallons(receipt.gallons),
            )}
            onPress={() => setSheet(<ReceiptSheet receipt={receipt} onClose={onClose} />)}
          />
        ))}
        {listMpgProblems(report).map((totals) => (
          <ListRow
            key={totals.fuelType}
            icon="speedometer-outline"
            iconColor={COLOR.warning}
            title={describeFuelTotals(totals, { t, formatter })}
            detail={t(totals.mpg === null ? 'ifta.noMpg' : 'ifta.implausibleMpg')}
          />
        ))}
        {listLinesWithoutRate(report).map((line) => (
          <ListRow
            key={line.code + line.fuelType}
            icon="pricetag-outline"
            iconColor={COLOR.warning}
            title={describeLineName(t, line)}
            detail={t('ifta.rateMissing')}
            onPress={() => setSheet(<RateSheet quarter={quarter} line={line} onClose={onClose} />)}
          />
        ))}
      </ListCard>
      {sheet}
    </>
  );
}
