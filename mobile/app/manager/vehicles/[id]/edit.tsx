import { vehicleRoutes } from '@dutyline/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VehicleForm } from '../../../../src/components/vehicles/VehicleForm';
import { useMutationSender } from '../../../../src/hooks/useServerQuery';
import { useVehicle } from '../../../../src/hooks/useVehicles';

export default function EditVehicleScreen(): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const { id } = useLocalSearchParams<{ id: string }>();
  const vehicle = useVehicle(id);
  if (!vehicle) return <Redirect href="/" />;
  return (
    <VehicleForm
      title={t('vehicles.edit')}
      defaultValues={vehicle}
      onSave={(body) => sendMutation(vehicleRoutes.update, { params: { id }, body })}
    />
  );
}
