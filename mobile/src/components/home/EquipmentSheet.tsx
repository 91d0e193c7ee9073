import { equipmentSchema } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useDutyView, useEquipment } from '../../hooks/useDutyView';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useDefaultVehicleId, useVehicleOptions } from '../../hooks/useVehicles';
import { changeEquipment } from '../../lib/duty-tracking/driverActions';
import { FormSelectField, FormSheet } from '../common';
import { UnsafeDefectNotice } from '../defects/UnsafeDefectNotice';
import { EntryGuard } from '../status/EntryGuard';
import { LoadFields } from '../vehicles/LoadFields';

export function EquipmentSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const defaultVehicleId = useDefaultVehicleId();
  const presentEquipment = useEquipment();
  const { unconfirmedTrailerNumbers } = useDutyView();
  const form = useSchemaForm({
    schema: equipmentSchema,
    defaultValues: {
      ...presentEquipment,
      vehicleId: defaultVehicleId ?? null,
      trailerNumbers: unconfirmedTrailerNumbers ?? presentEquipment.trailerNumbers,
    },
    async onSubmit(equipment) {
      await changeEquipment(services, account, equipment);
      onClose();
    },
  });
  const vehicleOptions = useVehicleOptions(form.watch('vehicleId'));
  return (
    <EntryGuard onCancel={onClose}>
      <FormSheet title={t('equipment.title')} form={form} submitLabel={t('common.save')} onClose={onClose}>
        <FormSelectField
          control={form.control}
          name="vehicleId"
          label={t('equipment.truck')}
          options={[...vehicleOptions, { value: null, label: t('equipment.noTruck') }]}
          hint={vehicleOptions.length === 0 ? t('equipment.noVehicles') : undefined}
        />
        <LoadFields control={form.control} />
        <UnsafeDefectNotice combination={form.watch()} />
      </FormSheet>
    </EntryGuard>
  );
}
