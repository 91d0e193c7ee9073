import { vehicleRoutes, type Vehicle, type VehicleFields } from '@dutyline/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VehicleForm } from '../../../../src/components/assets/VehicleForm';
import { useConcurrentEdit } from '../../../../src/hooks/useConcurrentEdit';
import { useMutationSender } from '../../../../src/hooks/useServerQuery';
import { useVehicle } from '../../../../src/hooks/useVehicles';

function EditVehicleForm({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const saveEdit = useConcurrentEdit<VehicleFields>(vehicle);
  return (
    <VehicleForm
      title={t('vehicles.edit')}
      defaultValues={vehicle}
      onSave={(fields) => saveEdit(fields, (body) => sendMutation(vehicleRoutes.update, { params: vehicle, body }))}
    />
  );
}

export default function EditVehicleScreen(): ReactNode {
  const vehicle = useVehicle(useLocalSearchParams<{ id: string }>().id);
  return vehicle ? <EditVehicleForm vehicle={vehicle} /> : <Redirect href="/" />;
}
