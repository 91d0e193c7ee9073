import { JURISDICTION_NAMES, vehicleRoutes } from '@dutyline/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BadgeButton,
  Button,
  ConfirmSheet,
  LinkRow,
  ListCard,
  navigateBack,
  ScreenLayout,
  ValueRow,
} from '../../../../src/components/common';
import { VehicleDevices } from '../../../../src/components/devices/VehicleDevices';
import { StaleDataNotice } from '../../../../src/components/sync/StaleDataNotice';
import { COLOR } from '../../../../src/constants/theme';
import { useMutationSender } from '../../../../src/hooks/useServerQuery';
import { useVehicle } from '../../../../src/hooks/useVehicles';

export default function VehicleScreen(): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const { id } = useLocalSearchParams<{ id: string }>();
  const vehicle = useVehicle(id);
  const [isDeleting, setIsDeleting] = useState(false);
  if (!vehicle) return <Redirect href="/" />;

  const { unitNumber, vin, plate, baseJurisdiction } = vehicle;
  const deleteVehicle = async (): Promise<void> => {
    await sendMutation(vehicleRoutes.delete, { params: { id } });
    navigateBack();
  };
  return (
    <ScreenLayout
      title={t('vehicles.truck', { unitNumber })}
      headerAction={
        <BadgeButton
          icon="create-outline"
          color={COLOR.accent}
          label={t('common.edit')}
          onPress={() => router.push(`/manager/vehicles/${id}/edit`)}
        />
      }
    >
      <StaleDataNotice />
      <ListCard>
        <ValueRow label={t('vehicles.vin')} value={vin} />
        <ValueRow label={t('vehicles.plate')} value={plate} />
        <ValueRow
          label={t('vehicles.baseJurisdiction')}
          value={JURISDICTION_NAMES[baseJurisdiction] ?? baseJurisdiction}
        />
      </ListCard>
      <ListCard>
        <LinkRow icon="clipboard-outline" title={t('dvir.title')} href={`/manager/vehicles/${id}/dvirs`} />
      </ListCard>
      <VehicleDevices vehicleId={id} />
      <Button variant="destructive" label={t('vehicles.delete')} onPress={() => setIsDeleting(true)} />
      {isDeleting && (
        <ConfirmSheet
          title={t('vehicles.deleteTitle', { unitNumber })}
          text={t('vehicles.deleteText')}
          confirmLabel={t('vehicles.delete')}
          isDestructive
          onConfirm={deleteVehicle}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </ScreenLayout>
  );
}
