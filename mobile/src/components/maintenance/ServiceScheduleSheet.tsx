import {
  maintenanceRoutes,
  serviceIntervalsSchema,
  serviceScheduleSchema,
  type Asset,
  type MeterReading,
  type ScheduledService,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useToday } from '../../hooks/useLogDate';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMutationSender } from '../../hooks/useServerQuery';
import { useServices } from '../../hooks/useServices';
import { allowEmptyText, buildTypedNumberSchema } from '../../utils/typedNumbers';
import { AppText, ChipRow, DeleteButton, FieldPair, FormDateField, FormSheet, FormTextField, Notice } from '../common';
import { formatServicePoint, typedServicePointSchema } from './servicePointFields';

const { shape } = serviceIntervalsSchema;
const schema = z
  .object({
    id: z.string(),
    vehicleId: z.string(),
    name: z.string(),
    intervalMiles: allowEmptyText(buildTypedNumberSchema(shape.intervalMiles.unwrap())),
    intervalEngineHours: allowEmptyText(buildTypedNumberSchema(shape.intervalEngineHours.unwrap())),
    intervalMonths: allowEmptyText(buildTypedNumberSchema(shape.intervalMonths.unwrap())),
    lastService: typedServicePointSchema,
  })
  .pipe(serviceScheduleSchema);

/** The annual inspection is that of 49 CFR 396.17. The other intervals are only starting values. */
const PRESETS = [
  { name: 'annual', miles: '', months: '12' },
  { name: 'oil', miles: '25000', months: '' },
  { name: 'brakes', miles: '', months: '3' },
  { name: 'tires', miles: '50000', months: '' },
] as const;

interface ServiceScheduleSheetProps {
  asset: Asset;
  meters: MeterReading;
  /** Without it, the sheet adds a service. */
  service?: ScheduledService;
  onClose: () => void;
}

export function ServiceScheduleSheet({ asset, meters, service, onClose }: ServiceScheduleSheetProps): ReactNode {
  const { t } = useTranslation();
  const { createUuid } = useServices().adapters;
  const sendMutation = useMutationSender();
  const today = useToday();
  const isTruck = asset.kind === 'truck';
  const form = useSchemaForm({
    schema,
    defaultValues: {
      id: service?.id ?? createUuid(),
      vehicleId: asset.id,
      name: service?.name ?? '',
      intervalMiles: String(service?.intervalMiles ?? ''),
      intervalEngineHours: String(service?.intervalEngineHours ?? ''),
      intervalMonths: String(service?.intervalMonths ?? ''),
      lastService: formatServicePoint(service?.lastService ?? { ...meters, date: today }),
    },
    onSubmit: (body) => sendMutation(maintenanceRoutes.saveSchedule, { body }).then(onClose),
  });
  const { control, setValue } = form;

  const applyPreset = ({ name, miles, months }: (typeof PRESETS)[number]): void => {
    setValue('name', t(`maintenance.presets.${name}`));
    setValue('intervalMiles', miles);
    setValue('intervalMonths', months);
    form.clearErrors();
  };
  const presetOptions = PRESETS.filter(({ name }) => isTruck || name !== 'oil').map((preset) => ({
    value: preset,
    label: t(`maintenance.presets.${preset.name}`),
  }));

  return (
    <FormSheet
      title={service?.name ?? t('maintenance.add')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label={t('maintenance.work')} />
      {!service && <ChipRow options={presetOptions} onSelect={applyPreset} />}
      <FieldPair>
        <FormTextField control={control} name="intervalMiles" label={t('maintenance.everyMiles')} inputMode="numeric" />
        <FormTextField
          control={control}
          name="intervalMonths"
          label={t('maintenance.everyMonths')}
          inputMode="numeric"
        />
      </FieldPair>
      {isTruck && (
        <FormTextField
          control={control}
          name="intervalEngineHours"
          label={t('maintenance.everyHours')}
          inputMode="numeric"
        />
      )}
      <AppText variant="detail">{t('maintenance.intervalText')}</AppText>
      {service?.hasRecord ? (
        form.formState.errors.lastService && <Notice tone="error" text={t('maintenance.recordLacksReading')} />
      ) : (
        <>
          <FormDateField control={control} name="lastService.date" label={t('maintenance.lastDone')} />
          <FieldPair>
            <FormTextField
              control={control}
              name="lastService.odometer"
              label={t(isTruck ? 'maintenance.odometerThen' : 'trailers.towedMiles')}
              inputMode="decimal"
            />
            {isTruck && (
              <FormTextField
                control={control}
                name="lastService.engineHours"
                label={t('maintenance.hoursThen')}
                inputMode="decimal"
              />
            )}
          </FieldPair>
        </>
      )}
      {service && (
        <DeleteButton
          title={t('vehicles.deleteTitle', { name: service.name })}
          text={t('maintenance.deleteText')}
          onDelete={() => sendMutation(maintenanceRoutes.deleteSchedule, { params: service }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
