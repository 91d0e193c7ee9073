import {
  applyChange,
  buildDailyLog,
  buildTimeline,
  DAY_MS,
  editIntentSchema,
  getDayInterval,
  getFullName,
  HOUR_MS,
  MINUTE_MS,
  planEdit,
  timestampSchema,
  toTimeRange,
  type Calendar,
  type DutyEvent,
  type EditIntent,
  type LogChange,
  type User,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { navigateBack } from '../../hooks/useDetailPane';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { buildValidChange } from '../../lib/log-edits/recordLogEdit';
import { catchRefusal } from '../../utils/catchRefusal';
import { ConfirmSheet, FormScreen, FormTextField, PresetChips } from '../common';
import { StatusPicker } from '../status/StatusPicker';
import { ChangePreviewView } from './ChangePreviewView';
import type { EditTarget } from './editTarget';
import { PeriodFields } from './PeriodFields';

const ANNOTATION_PRESETS = ['forgot', 'wrongStatus', 'wrongTime', 'phoneDied'] as const;

interface LogEditFormProps {
  /** `edit` for the driver's own log, `propose` for a manager. */
  mode: 'edit' | 'propose';
  driver: User;
  events: DutyEvent[];
  date: string;
  target: EditTarget;
  onSave: (intent: EditIntent) => Promise<unknown>;
}

function buildDefaultIntent({ events, date, target }: LogEditFormProps, calendar: Calendar, nowMs: number): EditIntent {
  const timeline = buildTimeline(events);
  const event = timeline.find(({ id }) => id === target.eventId);
  const texts = { manualLocation: '', note: event?.note ?? '', annotation: '' };
  const startAt = event?.startAt ?? timestampSchema.safeParse(target.startAt).data;
  if (startAt) {
    const endAt = timeline.find((next) => next.startAt > startAt)?.startAt ?? null;
    return { ...texts, eventId: event?.id ?? null, status: event?.status ?? 'OFF', startAt, endAt };
  }

  const day = getDayInterval(date, calendar);
  // A new period is one hour in the middle of the grid, where both handles can be dragged, or the last hour.
  const middleOfDayMs = day.startMs + DAY_MS / 2;
  const currentMinuteMs = Math.floor(nowMs / MINUTE_MS) * MINUTE_MS;
  const endMs = Math.min(middleOfDayMs + HOUR_MS, currentMinuteMs);
  return {
    ...texts,
    eventId: null,
    status: 'ON',
    ...toTimeRange({ startMs: Math.max(day.startMs, endMs - HOUR_MS), endMs }),
  };
}

export function LogEditForm(props: LogEditFormProps): ReactNode {
  const { mode, driver, events, date, onSave } = props;
  const { t } = useTranslation();
  const services = useServices();
  const { company } = useAccount();
  const nowMs = useNow();
  const settings = useLogSettings();
  const [defaultValues] = useState(() => buildDefaultIntent(props, settings, nowMs));
  const [review, setReview] = useState<{ intent: EditIntent; change: LogChange } | null>(null);

  const buildChange = (intent: EditIntent): LogChange =>
    buildValidChange(services, { user: driver, company }, events, {
      planChange: (log, nowAt) => planEdit(log, intent, nowAt),
    }).change;
  const form = useSchemaForm({
    schema: editIntentSchema,
    defaultValues,
    onSubmit: async (intent) => setReview({ intent, change: buildChange(intent) }),
  });
  const saveEdit = async (intent: EditIntent): Promise<void> => {
    await onSave(intent);
    form.reset(intent);
    navigateBack();
  };

  const draft = form.watch();
  const hasValidPeriod = draft.endAt === null || draft.startAt < draft.endAt;
  const { result: change, refusal } = catchRefusal(() => (hasValidPeriod ? buildChange(draft) : undefined));

  return (
    <FormScreen
      title={t(draft.eventId === null ? 'edits.insertTitle' : 'edits.changeTitle')}
      subtitle={mode === 'propose' ? getFullName(driver) : undefined}
      form={{
        ...form,
        hasUnsavedInput: form.formState.isDirty && !review,
        submission: { ...form.submission, error: form.formState.isDirty || form.submission.error ? refusal : null },
      }}
      submitLabel={t('edits.review')}
    >
      <PeriodFields
        form={form}
        events={events}
        log={buildDailyLog(change ? applyChange(events, change) : events, date, settings, nowMs)}
      />
      <StatusPicker
        value={draft.status}
        onChange={(status) => form.setValue('status', status, { shouldDirty: true })}
      />
      <FormTextField control={form.control} name="annotation" label={t('edits.annotation')} />
      <PresetChips
        presets={ANNOTATION_PRESETS.map((preset) => t(`edits.presets.${preset}`))}
        onSelect={(preset) => form.setValue('annotation', preset, { shouldValidate: true })}
      />
      <FormTextField
        control={form.control}
        name="manualLocation"
        label={t('status.location')}
        placeholder={t(draft.eventId === null ? 'status.locationPlaceholder' : 'edits.keepLocation')}
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('status.note')}
        placeholder={t('status.optionalNote')}
      />
      {review && (
        <ConfirmSheet
          title={t('edits.review')}
          text={t(`edits.${mode}.text`)}
          confirmLabel={t(`edits.${mode}.confirm`)}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={() => saveEdit({ ...review.intent, expectedEventIds: review.change.expectedEventIds })}
          onClose={() => setReview(null)}
        >
          <ChangePreviewView events={events} change={review.change} />
        </ConfirmSheet>
      )}
    </FormScreen>
  );
}
