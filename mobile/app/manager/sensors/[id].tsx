import { sensorRoutes, type SensorKind } from '@dutyline/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, QueryView, ScreenLayout } from '../../../src/components/common';
import { SensorChart } from '../../../src/components/sensors/SensorChart';
import { SensorRow } from '../../../src/components/sensors/SensorRow';
import { ThresholdForm } from '../../../src/components/sensors/ThresholdForm';
import { useRefreshedFleet } from '../../../src/hooks/useCompanyState';
import { useServerQuery } from '../../../src/hooks/useServerQuery';

export default function SensorScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, kind } = useLocalSearchParams<{ id: string; kind: SensorKind }>();
  const { devices, sensorReadings } = useRefreshedFleet();
  const query = useServerQuery(sensorRoutes.listReadings, { params: { id, kind } });
  const device = devices.find((candidate) => candidate.id === id);
  const state = sensorReadings.find((reading) => reading.deviceId === id && reading.kind === kind);
  if (!device || !state) return <Redirect href="/" />;

  return (
    <ScreenLayout title={t('devices.types.sensor')} onRefresh={query.refetch}>
      <ListCard>
        <SensorRow device={device} state={state} />
      </ListCard>
      <QueryView query={query}>{({ readings }) => <SensorChart state={state} readings={readings} />}</QueryView>
      <ThresholdForm state={state} />
    </ScreenLayout>
  );
}
