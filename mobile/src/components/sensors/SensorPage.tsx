import { sensorRoutes, type SensorKind } from '@dutyline/core';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshedFleet } from '../../hooks/useCompanyState';
import { useServerQuery } from '../../hooks/useServerQuery';
import { ListCard, QueryView, ScreenLayout } from '../common';
import { SensorChart } from './SensorChart';
import { SensorRow } from './SensorRow';
import { ThresholdForm } from './ThresholdForm';

export function SensorPage({ id, kind }: { id: string; kind: SensorKind }): ReactNode {
  const { t } = useTranslation();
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
