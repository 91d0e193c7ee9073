import { listAssetIds } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../src/components/common';
import { SensorList } from '../../src/components/sensors/SensorList';
import { useFleet } from '../../src/hooks/useCompanyState';
import { useEquipment } from '../../src/hooks/useDutyView';

export default function DriverSensorsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout scrolls={false} title={t('sensors.title')} subtitle={t('sensors.foregroundText')}>
      <SensorList assetIds={listAssetIds(useFleet().trailers, useEquipment())} />
    </ScreenLayout>
  );
}
