import { blocksDriving } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEquipment } from '../../hooks/useDutyView';
import { useVehicleDefects } from '../../hooks/useVehicleDefects';
import { describeDefect } from '../../lib/defects/defects';
import { Notice } from '../common';

/** Names the unsafe defects of the selected truck. It renders nothing without any. */
export function UnsafeDefectNotice(): ReactNode {
  const { t } = useTranslation();
  const defects = useVehicleDefects(useEquipment().vehicleId).filter(blocksDriving);
  return (
    defects.length > 0 && (
      <Notice
        tone="error"
        title={t('dvir.unsafeTruck')}
        text={defects.map((defect) => describeDefect(t, defect)).join('\n')}
      />
    )
  );
}
