import { blocksDriving, groupBy, type Combination } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCombinationDefects } from '../../hooks/useCombinationDefects';
import { useEquipment } from '../../hooks/useDutyView';
import { describeDefect, describeUnsafeAsset } from '../../lib/defects/defects';
import { Notice } from '../common';

/** Names the unsafe defects of `combination`, by default the selected truck and trailers. It renders nothing without any. */
export function UnsafeDefectNotice({ combination }: { combination?: Combination }): ReactNode {
  const { t } = useTranslation();
  const equipment = useEquipment();
  const defects = useCombinationDefects(combination ?? equipment).filter(blocksDriving);
  const defectsByTitle = groupBy(defects, (defect) => describeUnsafeAsset(t, defect));
  return [...defectsByTitle].map(([title, assetDefects]) => (
    <Notice
      key={title}
      tone="error"
      title={title}
      text={assetDefects.map((defect) => describeDefect(t, defect)).join('\n')}
    />
  ));
}
