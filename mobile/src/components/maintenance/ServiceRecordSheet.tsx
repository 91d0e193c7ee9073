import {
  maintenanceRoutes,
  newServiceRecordSchema,
  serviceCostSchema,
  type Asset,
  type Maintenance,
  type NewServiceRecord,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useLogDate';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMutationSender } from '../../hooks/useServerQuery';
import { useServices } from '../../hooks/useServices';
import { allowEmptyText, buildTypedNumberSchema } from '../../utils/typedNumbers';
import { DeleteButton, FieldPair, FormDateField, FormSheet, FormTextField, showToast } from '../common';
import { formatServicePoint, typedServicePointSchema } from './servicePointFields';

const schema = newServiceRecordSchema.extend({
  ...typedServicePointSchema.shape,
  cost: allowEmptyText(buildTypedNumberSchema(serviceCostSchema)),
});

interface ServiceRecordSheetProps {
  asset: Asset;
  maintenance: Maintenance;
  /** With an `id`, the sheet corrects that record. */
  initial?: Partial<NewServiceRecord>;
  onClose: () => void;
}

export function ServiceRecordSheet({ asset, maintenance, initial = {}, onClose }: ServiceRecordSheetProps): ReactNode {
  const { t } = useTranslation();
  const { createUuid } = useServices().adapters;
  const sendMutation = useMutationSender();
  const { id: storedId } = initial;
  const service = maintenance.services.find(({ id }) => id === initial.scheduleId);
  const isTruck = asset.kind === 'truck';
  const form = useSchemaForm({
    schema: schema
      .refine(({ odometer }) => odometer !== null || !service?.intervalMiles, { path: ['odometer'], error: 'required' })
      .refine(({ engineHours }) => engineHours !== null || !service?.intervalEngineHours, {
        path: ['engineHours'],
        error: 'required',
      }),
    defaultValues: {
      id: createUuid(),
      vehicleId: asset.id,
      scheduleId: null,
      name: '',
      performedBy: '',
      note: '',
      ...initial,
      ...formatServicePoint({ ...maintenance, date: useToday(), ...initial }),
      cost: initial.cost?.toFixed(2) ?? '',
    },
    async onSubmit(body) {
      await sendMutation(maintenanceRoutes.saveRecord, { body });
      showToast(t('maintenance.saved'));
      onClose();
    },
  });
  const { control } = form;
  return (
    <FormSheet title={t('maintenance.log')} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <FormTextField control={control} name="name" label={t('maintenance.work')} />
      <FormTextField control={control} name="performedBy" label={t('maintenance.performedBy')} autoCapitalize="words" />
      <FieldPair>
        <FormDateField control={control} name="date" label={t('fuel.date')} />
        <FormTextField
          control={control}
          name="cost"
          label={t('maintenance.cost')}
          placeholder={t('common.optional')}
          inputMode="decimal"
        />
      </FieldPair>
      <FieldPair>
        <FormTextField
          control={control}
          name="odometer"
          label={t(isTruck ? 'pairing.odometer' : 'trailers.towedMiles')}
          inputMode="decimal"
        />
        {isTruck && (
          <FormTextField control={control} name="engineHours" label={t('pairing.engineHours')} inputMode="decimal" />
        )}
      </FieldPair>
      <FormTextField control={control} name="note" label={t('status.note')} placeholder={t('common.optional')} />
      {storedId && (
        <DeleteButton
          title={t('vehicles.deleteTitle', { name: initial.name })}
          text={t('maintenance.deleteRecordText')}
          onDelete={() => sendMutation(maintenanceRoutes.deleteRecord, { params: { id: storedId } }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
