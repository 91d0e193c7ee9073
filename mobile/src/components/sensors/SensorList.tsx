import { compareText, groupBy } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshedFleet } from '../../hooks/useCompanyState';
import { useOpenDetail } from '../../hooks/useDetailPane';
import { useServices } from '../../hooks/useServices';
import { RecordList } from '../common';
import { StaleDataNotice } from '../sync/StaleDataNotice';
import { SensorPage } from './SensorPage';
import { SensorRow } from './SensorRow';

/** Every sensor for a manager, or those of `vehicleId` for a driver. Excursions come first. */
export function SensorList({ vehicleId }: { vehicleId?: string | null }): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { devices, sensorReadings } = useRefreshedFleet();
  const openDetail = useOpenDetail();
  const isManaging = vehicleId === undefined;
  const statesById = groupBy(sensorReadings, ({ deviceId }) => deviceId);
  const rows = devices
    .filter((device) => device.type === 'sensor' && (isManaging || device.vehicleId === vehicleId))
    .flatMap((device) => (statesById.get(device.id) ?? [undefined]).map((state) => ({ device, state })))
    .sort(
      (left, right) =>
        Number(right.state?.isInExcursion ?? 0) - Number(left.state?.isInExcursion ?? 0) ||
        compareText(left.device.vehicleId + left.device.name, right.device.vehicleId + right.device.name),
    );

  return (
    <>
      <StaleDataNotice />
      <RecordList
        items={rows}
        getKey={({ device, state }) => `${device.id} ${state?.kind}`}
        renderRow={({ device, state }) => (
          <SensorRow
            device={device}
            state={state}
            onPress={
              isManaging && state
                ? () =>
                    openDetail({
                      href: `/manager/sensors/${device.id}?kind=${state.kind}`,
                      element: <SensorPage id={device.id} kind={state.kind} />,
                    })
                : undefined
            }
          />
        )}
        emptyState={{
          icon: 'thermometer-outline',
          title: t('sensors.empty'),
          text: t('sensors.emptyText'),
          action: isManaging
            ? { label: t('vehicles.title'), onPress: () => router.setParams({ section: 'vehicles' }) }
            : undefined,
        }}
        onRefresh={() => sync.pullNow()}
      />
    </>
  );
}
