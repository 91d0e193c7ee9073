import {
  DEVICE_TYPES,
  deviceRoutes,
  isMovingStatus,
  joinDetails,
  positionRoutes,
  TRAILER_DEVICE_TYPES,
  type Asset,
  type Device,
  type DeviceType,
} from '@dutyline/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFleet } from '../../hooks/useCompanyState';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useMutationSender, useServerQuery } from '../../hooks/useServerQuery';
import {
  ConfirmSheet,
  IconButton,
  ListCard,
  ListRow,
  NoteSheet,
  Notice,
  OptionSheet,
  RequireAccess,
  Row,
} from '../common';

const ICON_BY_TYPE = {
  eld: 'hardware-chip-outline',
  dashcam: 'videocam-outline',
  sensor: 'thermometer-outline',
  tracker: 'locate-outline',
} as const;

function VehicleInUseNotice({ vehicleId }: { vehicleId: string }): ReactNode {
  const { t } = useTranslation();
  const vehicles = useServerQuery(positionRoutes.listLatest, {}).data?.vehicles;
  const status = vehicles?.find((vehicle) => vehicle.vehicleId === vehicleId)?.status;
  return isMovingStatus(status) && <Notice tone="warning" title={t('devices.inUse')} text={t('devices.inUseText')} />;
}

export function VehicleDevices({ asset: { id: vehicleId, kind, deleted } }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sendMutation = useMutationSender();
  const nowMs = useNow();
  const storedDevices = useFleet().devices.filter((device) => device.vehicleId === vehicleId);
  // The feed does not follow the time at which a device was last seen.
  const serverDevices = useServerQuery(deviceRoutes.list, { params: { id: vehicleId } }).data?.items;
  const devices = [...(serverDevices ?? storedDevices)].sort(
    (left, right) => DEVICE_TYPES.indexOf(left.type) - DEVICE_TYPES.indexOf(right.type),
  );
  const [isChoosingType, setIsChoosingType] = useState(false);
  const [renamedDevice, setRenamedDevice] = useState<Device | null>(null);
  const [unpairedDevice, setUnpairedDevice] = useState<Device | null>(null);
  if (deleted) return null;

  const openPairing = (type: DeviceType): void =>
    router.push(
      type === 'eld' ? `/pair-unit?vehicleId=${vehicleId}` : `/manager/vehicles/${vehicleId}/pair?type=${type}`,
    );

  return (
    <ListCard title={t('devices.title')}>
      {devices.map((device) => (
        <ListRow
          key={device.id}
          icon={ICON_BY_TYPE[device.type]}
          title={device.name || t(`devices.types.${device.type}`)}
          detail={joinDetails(
            device.serial,
            device.lastSeenAt
              ? t('devices.lastSeen', { age: formatter.formatAge(device.lastSeenAt, nowMs) })
              : t('devices.neverSeen'),
            device.refusedAt && t('devices.refused'),
          )}
          trailing={
            <RequireAccess route={deviceRoutes.unpair}>
              <Row gap="xs">
                <IconButton
                  icon="create-outline"
                  label={t('devices.rename')}
                  onPress={() => setRenamedDevice(device)}
                />
                <IconButton
                  icon="unlink-outline"
                  label={t('devices.unpair')}
                  onPress={() => setUnpairedDevice(device)}
                />
              </Row>
            </RequireAccess>
          }
        />
      ))}
      <ListRow icon="add" title={t('devices.pair')} onPress={() => setIsChoosingType(true)} />
      {isChoosingType && (
        <OptionSheet
          label={t('devices.pair')}
          options={(kind === 'truck' ? DEVICE_TYPES : TRAILER_DEVICE_TYPES).map((value) => ({
            value,
            label: t(`devices.types.${value}`),
          }))}
          value={undefined}
          onChange={openPairing}
          onClose={() => setIsChoosingType(false)}
        />
      )}
      {renamedDevice && (
        <NoteSheet
          title={t('devices.rename')}
          label={t('devices.name')}
          submitLabel={t('common.save')}
          noteSchema={deviceRoutes.rename.body.shape.name}
          initialNote={renamedDevice.name}
          onSubmit={(name) => sendMutation(deviceRoutes.rename, { params: renamedDevice, body: { name } })}
          onClose={() => setRenamedDevice(null)}
        />
      )}
      {unpairedDevice && (
        <ConfirmSheet
          isDestructive
          title={t('devices.unpairTitle', { name: unpairedDevice.name || unpairedDevice.serial })}
          text={t('devices.unpairText')}
          confirmLabel={t('devices.unpair')}
          onConfirm={() => sendMutation(deviceRoutes.unpair, { params: unpairedDevice })}
          onClose={() => setUnpairedDevice(null)}
        >
          {unpairedDevice.type === 'eld' && <VehicleInUseNotice vehicleId={vehicleId} />}
        </ConfirmSheet>
      )}
    </ListCard>
  );
}
