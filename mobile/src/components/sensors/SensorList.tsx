import { compareText, compareTrueFirst, groupBy, hasSensorAlert, type SensorKind } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFleet } from '../../hooks/useCompanyState';
import { useOpenDetail } from '../../hooks/useDetailPane';
import { useSensorStates } from '../../hooks/useSensorStates';
import { useServices } from '../../hooks/useServices';
import { RecordList } from '../common';
import { StaleDataNotice } from '../sync/StaleDataNotice';
import { SensorPage } from './SensorPage';
import { SensorRow } from './SensorRow';

/** Every sensor for a manager, or those of `assetIds` for a driver. Those with an alert come first. */
export function SensorList({ assetIds }: { assetIds?: string[] }): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { devices } = useFleet();
  const openDetail = useOpenDetail();
  const isManaging = assetIds === undefined;
  const statesById = groupBy(useSensorStates(), ({ deviceId }) => deviceId);
  const visibleSensors = devices.filter(
    ({ type, vehicleId }) => type === 'sensor' && (isManaging || assetIds.includes(vehicleId)),
  );
  const rows = visibleSensors.flatMap((device) => {
    // A sensor without a reading has one row without a state.
    const sensorStates = statesById.get(device.id) ?? [undefined];
    return sensorStates.map((state) => ({ device, state }));
  });
  rows.sort(
    (left, right) =>
      compareTrueFirst(hasSensorAlert(left.state), hasSensorAlert(right.state)) ||
      compareText(left.device.vehicleId, right.device.vehicleId) ||
      compareText(left.device.name, right.device.name),
  );

  const openSensor = (id: string, kind: SensorKind | undefined): void =>
    openDetail({
      href: kind ? `/manager/sensors/${id}?kind=${kind}` : `/manager/sensors/${id}`,
      element: <SensorPage id={id} kind={kind} />,
    });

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
            onPress={isManaging ? () => openSensor(device.id, state?.kind) : undefined}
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
