import { listFilingProblems, type FilingProblem, type IftaReport } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { describeFilingProblem } from '../../lib/ifta/problemText';
import { ListCard, ListRow, type IconName } from '../common';
import { ReceiptSheet } from '../fuel/ReceiptSheet';
import { AdjustmentSheet } from './AdjustmentSheet';

const PROBLEM_ICONS: Record<FilingProblem['kind'], IconName> = {
  unallocated: 'navigate-outline',
  mpg: 'speedometer-outline',
  missingRates: 'pricetag-outline',
  provisionalRates: 'pricetag-outline',
  odometerJump: 'speedometer-outline',
  estimatedMiles: 'navigate-outline',
  duplicateReceipt: 'copy-outline',
  implausibleReceipt: 'cash-outline',
  undocumentedReceipt: 'receipt-outline',
};

/** Returns the sheet in which `problem` is corrected, if it has one. */
function renderCorrection(problem: FilingProblem, quarter: string, onClose: () => void): ReactNode {
  if ('receipt' in problem) return <ReceiptSheet receipt={problem.receipt} quarter={quarter} onClose={onClose} />;
  if (problem.kind === 'odometerJump')
    return (
      <AdjustmentSheet
        quarter={quarter}
        initial={{ kind: 'addition', vehicleId: problem.vehicleId }}
        onClose={onClose}
      />
    );
  if (problem.kind !== 'unallocated') return null;
  const { sharedGap, ...fields } = problem.gap;
  return (
    <AdjustmentSheet
      quarter={quarter}
      initial={{ ...fields, kind: 'allocation' }}
      sharedGap={sharedGap}
      onClose={onClose}
    />
  );
}

export function FilingProblemList({ report }: { report: IftaReport }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getTruckName } = useNames();
  const [sheet, setSheet] = useState<ReactNode>(null);
  const problems = listFilingProblems(report);

  return (
    <>
      <ListCard title={t('ifta.beforeFiling')}>
        {problems.length === 0 && (
          <ListRow icon="checkmark-circle-outline" iconColor={COLOR.success} title={t('alerts.allClear')} />
        )}
        {problems.map((problem, index) => {
          const correction = renderCorrection(problem, report.quarter, () => setSheet(null));
          return (
            <ListRow
              key={index}
              {...describeFilingProblem(problem, { t, formatter }, getTruckName)}
              icon={PROBLEM_ICONS[problem.kind]}
              iconColor={COLOR.warning}
              onPress={correction ? () => setSheet(correction) : undefined}
            />
          );
        })}
      </ListCard>
      {sheet}
    </>
  );
}
