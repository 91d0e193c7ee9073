import { DAY_MS, formatClock, listPriorDutyDays, type DutyEvent } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText, FormScreen, FormTextField, QueryScreen } from '../../src/components/common';
import { EntryGuard } from '../../src/components/status/EntryGuard';
import { useAccount } from '../../src/hooks/useAccount';
import { navigateBack } from '../../src/hooks/useDetailPane';
import { useRecentLog } from '../../src/hooks/useDriverLog';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useLogToday } from '../../src/hooks/useLogDate';
import { useLogSettings } from '../../src/hooks/useLogSettings';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useServices } from '../../src/hooks/useServices';
import { listPriorDates } from '../../src/lib/duty-log/priorDates';
import { buildTypedDurationSchema } from '../../src/utils/typedNumbers';

const schema = z.object({
  days: z.array(z.object({ date: z.string(), onDutyMs: buildTypedDurationSchema(0, DAY_MS) })),
});

function PriorDutyForm({ events }: { events: DutyEvent[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { dutyTracker } = useServices();
  const { user } = useAccount();
  const settings = useLogSettings();
  const today = useLogToday();
  // The form's values are bound to these dates by index, so the dates must not change at midnight.
  const [dates] = useState(() => listPriorDates(events, today, settings));
  const priorDuty = listPriorDutyDays(events, settings);
  const textByDate = Object.fromEntries(priorDuty.map(({ date, onDutyMs }) => [date, formatClock(onDutyMs)]));

  const form = useSchemaForm({
    schema,
    defaultValues: { days: dates.map((date) => ({ date, onDutyMs: textByDate[date] ?? '' })) },
    async onSubmit({ days }) {
      await dutyTracker.performAction({
        type: 'eventsEntered',
        driverId: user.id,
        drafts: [{ status: 'PRIOR_DUTY', priorDuty: days }],
      });
      navigateBack();
    },
  });

  return (
    <FormScreen title={t('priorDuty.title')} form={form} submitLabel={t('common.save')}>
      <AppText variant="detail">{t('priorDuty.instructions')}</AppText>
      {dates.map((date, index) => (
        <FormTextField
          key={date}
          control={form.control}
          name={`days.${index}.onDutyMs`}
          label={formatter.formatDate(date)}
          placeholder="0"
          inputMode="decimal"
        />
      ))}
    </FormScreen>
  );
}

export default function PriorDutyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <EntryGuard onCancel={navigateBack}>
      <QueryScreen title={t('priorDuty.title')} query={useRecentLog()}>
        {({ events }) => <PriorDutyForm events={events} />}
      </QueryScreen>
    </EntryGuard>
  );
}
