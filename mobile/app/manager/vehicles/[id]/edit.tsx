import {
  trailerRoutes,
  vehicleRoutes,
  type Trailer,
  type TrailerFields,
  type Vehicle,
  type VehicleFields,
} from '@dutyline/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TrailerForm } from '../../../../src/components/assets/TrailerForm';
import { VehicleForm } from '../../../../src/components/assets/VehicleForm';
import { useConcurrentEdit } from '../../../../src/hooks/useConcurrentEdit';
import { useMutationSender } from '../../../../src/hooks/useServerQuery';
import { useAsset, useVehicle } from '../../../../src/hooks/useVehicles';

function EditVehicleForm({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const saveEdit = useConcurrentEdit<VehicleFields>(vehicle);
  return (
    <VehicleForm
      hasHistory
      title={t('vehicles.edit')}
      defaultValues={vehicle}
      onSave={({ iftaEffectiveFrom, ...fields }) =>
        saveEdit(fields, (body) =>
          sendMutation(vehicleRoutes.update, { params: vehicle, body: { ...body, iftaEffectiveFrom } }),
        )
      }
    />
  );
}

function EditTrailerForm({ trailer }: { trailer: Trailer }): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const saveEdit = useConcurrentEdit<TrailerFields>(trailer);
  return (
    <TrailerForm
      title={t('trailers.edit')}
      defaultValues={trailer}
      onSave={(fields) => saveEdit(fields, (body) => sendMutation(trailerRoutes.update, { params: trailer, body }))}
    />
  );
}

export default function EditAssetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const vehicle = useVehicle(id);
  const asset = useAsset(id);
  if (!asset) return <Redirect href="/" />;
  return vehicle ? <EditVehicleForm vehicle={vehicle} /> : <EditTrailerForm trailer={asset} />;
}
