import {
  buildHosInput,
  DAY_MS,
  estimateDrivingMs,
  estimateRoadMiles,
  getCoordinates,
  HOUR_MS,
  MINUTE_MS,
  planTrip,
  roundUpToMinute,
  type NamedLocation,
  type TripPlan,
  type TripRequest,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  FieldPair,
  FormFooter,
  FormTextField,
  ModalSheet,
  ScreenLayout,
  SegmentedControl,
  TownField,
} from '../../src/components/common';
import { OptionalTimeField } from '../../src/components/planner/OptionalTimeField';
import { TripPlanList } from '../../src/components/planner/TripPlanList';
import { useAccount } from '../../src/hooks/useAccount';
import { useCurrentFix } from '../../src/hooks/useCurrentFix';
import { useRecentLog } from '../../src/hooks/useDriverLog';
import { useLogSettings } from '../../src/hooks/useLogSettings';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useServices } from '../../src/hooks/useServices';
import { readRecentLog } from '../../src/lib/duty-log/readDriverLog';
import { buildTypedDurationSchema, buildTypedNumberSchema } from '../../src/utils/typedNumbers';

const MAX_DRIVING_MS = 200 * HOUR_MS;
const sharedFields = {
  hours: z.string(),
  miles: z.string(),
  speedMph: z.string(),
  stopsMs: buildTypedDurationSchema(0, DAY_MS),
};

const schema = z
  .discriminatedUnion('basis', [
    z.object({
      ...sharedFields,
      basis: z.literal('hours'),
      hours: buildTypedDurationSchema(MINUTE_MS, MAX_DRIVING_MS),
    }),
    z.object({
      ...sharedFields,
      basis: z.literal('miles'),
      miles: buildTypedNumberSchema(z.number().min(1).max(5000)),
      speedMph: buildTypedNumberSchema(z.number().min(25).max(85)),
    }),
  ])
  .transform((fields): TripRequest => ({
    stopsMs: fields.stopsMs,
    drivingMs: fields.basis === 'hours' ? fields.hours : estimateDrivingMs(fields.miles, fields.speedMph),
  }));

export default function PlannerScreen(): ReactNode {
  const { t } = useTranslation();
  const { clock, database } = useServices();
  const { user } = useAccount();
  const settings = useLogSettings();
  const [deadlineMs, setDeadlineMs] = useState<number | null>(null);
  const [departureMs, setDepartureMs] = useState<number | null>(null);
  const [destination, setDestination] = useState<NamedLocation | null>(null);
  const fix = useCurrentFix().data;
  const lastLocatedEvent = useRecentLog().data?.events.findLast(({ lat }) => lat !== null);
  const origin = fix ?? (lastLocatedEvent && getCoordinates(lastLocatedEvent));
  const [plans, setPlans] = useState<TripPlan[] | null>(null);
  const form = useSchemaForm({
    schema,
    defaultValues: { basis: 'miles', hours: '', miles: '', speedMph: '55', stopsMs: '' },
    async onSubmit(request) {
      const { events } = await readRecentLog(database, user.id, clock.now());
      setPlans(
        planTrip(buildHosInput(events, settings, roundUpToMinute(clock.now())), request, departureMs ?? undefined),
      );
    },
  });
  const { control } = form;
  const basis = form.watch('basis');

  return (
    <ScreenLayout
      title={t('planner.title')}
      subtitle={t('planner.subtitle')}
      footer={<FormFooter form={form} submitLabel={t('planner.plan')} />}
    >
      <SegmentedControl
        options={[
          { value: 'miles', label: t('planner.byMiles') },
          { value: 'hours', label: t('planner.byHours') },
        ]}
        value={basis}
        onChange={(value) => form.reset({ ...form.getValues(), basis: value })}
      />
      {basis === 'miles' && origin && (
        <TownField
          label={t('dispatch.destination')}
          value={destination}
          hint={destination ? t('dispatch.estimateHint') : undefined}
          onChange={(town) => {
            setDestination(town);
            form.setValue('miles', String(estimateRoadMiles(origin, town)), { shouldValidate: true });
          }}
        />
      )}
      {basis === 'hours' ? (
        <FormTextField control={control} name="hours" label={t('planner.hours')} inputMode="decimal" />
      ) : (
        <FieldPair>
          <FormTextField control={control} name="miles" label={t('planner.miles')} inputMode="decimal" />
          <FormTextField control={control} name="speedMph" label={t('planner.speed')} inputMode="decimal" />
        </FieldPair>
      )}
      <FormTextField
        control={control}
        name="stopsMs"
        label={t('planner.stops')}
        hint={t('planner.stopsHint')}
        placeholder="0"
        inputMode="decimal"
      />
      <OptionalTimeField
        title={t('planner.leavesLater')}
        label={t('planner.startTime')}
        dateLabel={t('planner.startDate')}
        valueMs={departureMs}
        initialLeadMs={HOUR_MS}
        onChange={setDepartureMs}
      />
      <OptionalTimeField
        title={t('planner.hasDeadline')}
        label={t('planner.deadline')}
        dateLabel={t('planner.deadlineDate')}
        valueMs={deadlineMs}
        initialLeadMs={DAY_MS}
        onChange={setDeadlineMs}
      />
      {plans && (
        <ModalSheet title={t('planner.result')} onClose={() => setPlans(null)}>
          <TripPlanList plans={plans} deadlineMs={deadlineMs} />
        </ModalSheet>
      )}
    </ScreenLayout>
  );
}
