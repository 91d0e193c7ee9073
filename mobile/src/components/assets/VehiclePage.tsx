import { JURISDICTION_NAMES, vehicleRoutes } from '@dutyline/core';
import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useClosePage } from '../../hooks/useDetailPane';
import { useMutationSender } from '../../hooks/useServerQuery';
import { useVehicle } from '../../hooks/useVehicles';
import { BadgeButton, Button, ConfirmSheet, LinkRow, ListCard, ScreenLayout, ValueRow } from '../common';
import { VehicleDevices } from '../devices/VehicleDevices';
import { StaleDataNotice } from '../sync/StaleDataNotice';

export function VehiclePage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const closePage = useClosePage();
  const vehicle = useVehicle(id);
  const [isDeleting, setIsDeleting] = useState(false);
  if (!vehicle) return <Redirect href="/" />;

  const { unitNumber, vin, plate, baseJurisdiction } = vehicle;
  const deleteVehicle = async (): Promise<void> => {
    await sendMutation(vehicleRoutes.delete, { params: { id } });
    closePage();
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
