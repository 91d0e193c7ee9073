import { ELD_GATT_PROFILES, type Advertisement } from '@dutyline/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, ScreenLayout, SelectField } from '../../src/components/common';
import { DeviceScanList } from '../../src/components/devices/DeviceScanList';
import { UnitPairingSheet } from '../../src/components/devices/UnitPairingSheet';
import { useAppArea } from '../../src/hooks/useAppArea';
import { navigateBack } from '../../src/hooks/useDetailPane';
import { useDefaultVehicleId, useVehicle, useVehicleOptions } from '../../src/hooks/useVehicles';

function isEldUnit({ serviceUuids, name }: Advertisement): boolean {
  // Some adapters advertise only their name.
  return (
    ELD_GATT_PROFILES.some(({ serviceUuid }) => serviceUuids.includes(serviceUuid)) ||
    /obd|vlink|veepeak/i.test(name ?? '')
  );
}

export default function PairUnitScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ vehicleId?: string }>();
  const defaultVehicleId = useDefaultVehicleId();
  const [vehicleId, setVehicleId] = useState(params.vehicleId ?? defaultVehicleId);
  const [advertisement, setAdvertisement] = useState<Advertisement | null>(null);
  const vehicle = useVehicle(vehicleId);
  const isManaging = useAppArea() === 'manager';
  const vehicleOptions = useVehicleOptions(vehicleId);
  return (
    <ScreenLayout title={t('pairing.title')}>
      <SelectField
        label={t('equipment.truck')}
        options={vehicleOptions}
        value={vehicleId}
        onChange={setVehicleId}
        hint={vehicleOptions.length === 0 ? t('equipment.noVehicles') : undefined}
      />
      <Notice icon="key-outline" text={t('pairing.instructions')} />
      {vehicle && !advertisement && <DeviceScanList isMatch={isEldUnit} onSelect={setAdvertisement} />}
      {vehicle && advertisement && (
        <UnitPairingSheet
          advertisement={advertisement}
          vehicle={vehicle}
          onPaired={navigateBack}
          onClose={() => setAdvertisement(null)}
        />
      )}
      {vehicle && isManaging && (
        <Button
          variant="link"
          label={t('devices.bySerial')}
          onPress={() => router.replace(`/manager/vehicles/${vehicle.id}/pair?type=eld`)}
        />
      )}
    </ScreenLayout>
  );
}
