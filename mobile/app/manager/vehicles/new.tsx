import { vehicleRoutes } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VehicleForm } from '../../../src/components/assets/VehicleForm';
import { useMutationSender } from '../../../src/hooks/useServerQuery';
import { useServices } from '../../../src/hooks/useServices';
import { useActiveVehicles } from '../../../src/hooks/useVehicles';

export default function NewVehicleScreen(): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  // One id for every attempt, so that a retry after a lost response adds no second vehicle.
  const [id] = useState(useServices().adapters.createUuid);
  const baseJurisdiction = useActiveVehicles()[0]?.baseJurisdiction ?? '';
  return (
    <VehicleForm
      title={t('vehicles.add')}
      defaultValues={{
        unitNumber: '',
        vin: '',
        plate: '',
        baseJurisdiction,
        fuelType: 'diesel',
        isIftaQualified: true,
      }}
      onSave={(fields) => sendMutation(vehicleRoutes.create, { body: { ...fields, id } })}
    />
  );
}
