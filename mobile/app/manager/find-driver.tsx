import { DAY_MS, estimateRoadMiles, HOUR_MS, roundUpToHour, stopRoutes } from '@dutyline/core';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField, FormFooter, FormTextField, FormTownField, ScreenLayout } from '../../src/components/common';
import { CandidateList } from '../../src/components/dispatch/CandidateList';
import { loadFormSchema, type LoadDetails } from '../../src/components/dispatch/loadForm';
import { OptionalTimeField } from '../../src/components/planner/OptionalTimeField';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useServerQuery } from '../../src/hooks/useServerQuery';
import { useServices } from '../../src/hooks/useServices';

export default function FindDriverScreen(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const sites = useServerQuery(stopRoutes.listSites, { query: {} }).data?.items;
  const [load, setLoad] = useState<LoadDetails | null>(null);
  const form = useSchemaForm({
    schema: loadFormSchema,
    defaultValues: {
      pickupMs: roundUpToHour(clock.now() + 4 * HOUR_MS),
      destination: null,
      loadedMiles: '',
      loadingMs: '1',
      deadlineMs: null,
    },
    onSubmit: async (fields) => setLoad(fields),
  });
  const { control, setValue } = form;
  const [pickup, destination, pickupMs, deadlineMs] = form.watch(['pickup', 'destination', 'pickupMs', 'deadlineMs']);
  const estimatedMiles = pickup && destination ? estimateRoadMiles(pickup, destination) : null;
  useEffect(() => {
    if (estimatedMiles !== null) setValue('loadedMiles', String(estimatedMiles), { shouldValidate: true });
  }, [estimatedMiles, setValue]);
  usePreventRemove(load !== null, () => setLoad(null));

  if (load)
    return (
      <ScreenLayout scrolls={false} title={t('dispatch.title')}>
        <CandidateList load={load} />
      </ScreenLayout>
    );
  return (
    <ScreenLayout
      title={t('dispatch.title')}
      subtitle={t('dispatch.subtitle')}
      footer={<FormFooter form={form} submitLabel={t('dispatch.search')} />}
    >
      <FormTownField control={control} name="pickup" label={t('dispatch.pickup')} suggestions={sites} />
      <DateTimeField
        label={t('dispatch.pickupTime')}
        dateLabel={t('fuel.date')}
        valueMs={pickupMs}
        onSelect={(valueMs) => setValue('pickupMs', valueMs)}
      />
      <FormTownField control={control} name="destination" label={t('dispatch.destination')} suggestions={sites} />
      <FormTextField
        control={control}
        name="loadedMiles"
        label={t('dispatch.loadedMiles')}
        hint={destination ? t('dispatch.estimateHint') : undefined}
        inputMode="decimal"
      />
      <FormTextField control={control} name="loadingMs" label={t('dispatch.loadingHours')} inputMode="decimal" />
      <OptionalTimeField
        title={t('planner.hasDeadline')}
        label={t('planner.deadline')}
        dateLabel={t('planner.deadlineDate')}
        valueMs={deadlineMs}
        initialLeadMs={pickupMs - clock.now() + DAY_MS}
        onChange={(valueMs) => setValue('deadlineMs', valueMs)}
      />
    </ScreenLayout>
  );
}
