import {
  clampInterval,
  findNearestBoundaryMs,
  getOverlapMs,
  HOUR_MS,
  MINUTE_MS,
  toTimestamp,
  type DailyLog,
  type DutyEvent,
  type EditIntent,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { DateTimeField, ListCard, SwitchRow } from '../common';
import { GridCard } from '../grid/GridCard';
import { GridHandle } from './GridHandle';

const DRAG_STEP_MS = 5 * MINUTE_MS;
const DRAG_SNAP_MS = 12 * MINUTE_MS;

interface PeriodFieldsProps {
  form: SchemaForm<EditIntent>;
  events: DutyEvent[];
  /** The day as it would be after the edit. */
  log: DailyLog;
}

/** The start and end of an edit, as handles on the grid and as time fields. */
export function PeriodFields({ form, events, log }: PeriodFieldsProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const [startAt, endAt] = form.watch(['startAt', 'endAt']);
  const period = { startMs: Date.parse(startAt), endMs: endAt === null ? nowMs : Date.parse(endAt) };

  // A status change has seconds that neither control can express, so a nearby time means that change.
  const setTime = (name: 'startAt' | 'endAt', atMs: number, stepMs: number, snapMs: number): void => {
    const roundedMs = Math.floor(atMs / stepMs) * stepMs;
    const snappedMs = findNearestBoundaryMs(events, roundedMs + stepMs / 2, snapMs) ?? roundedMs;
    form.setValue(name, toTimestamp(snappedMs), { shouldDirty: true });
    void form.trigger('endAt');
  };
  const dragTime = (name: 'startAt' | 'endAt', atMs: number): void =>
    setTime(name, Math.min(nowMs, atMs), DRAG_STEP_MS, DRAG_SNAP_MS);
  // A picked time can be in the future until the date is picked too.
  const pickTime = (name: 'startAt' | 'endAt', atMs: number): void => setTime(name, atMs, MINUTE_MS, MINUTE_MS / 2 - 1);

  const setIsOngoing = (isOngoing: boolean): void => {
    const defaultEndAt = toTimestamp(Math.min(nowMs, period.startMs + HOUR_MS));
    form.setValue('endAt', isOngoing ? null : defaultEndAt, { shouldValidate: true });
  };

  return (
    <>
      <GridCard
        day={log}
        entries={log.entries}
        highlight={getOverlapMs(period, log) > 0 ? clampInterval(period, log) : undefined}
        renderOverlay={(width) => (
          <>
            <GridHandle
              day={log}
              width={width}
              atMs={period.startMs}
              edge="top"
              onDrag={(atMs) => dragTime('startAt', atMs)}
            />
            {endAt !== null && (
              <GridHandle
                day={log}
                width={width}
                atMs={period.endMs}
                edge="bottom"
                onDrag={(atMs) => dragTime('endAt', atMs)}
              />
            )}
          </>
        )}
      />
      <DateTimeField
        label={t('edits.start')}
        dateLabel={t('edits.startDate')}
        valueMs={period.startMs}
        maximumMs={nowMs}
        onSelect={(atMs) => pickTime('startAt', atMs)}
      />
      {endAt !== null && (
        <DateTimeField
          label={t('edits.end')}
          dateLabel={t('edits.endDate')}
          valueMs={period.endMs}
          maximumMs={nowMs}
          errorCode={form.formState.errors.endAt?.message}
          onSelect={(atMs) => pickTime('endAt', atMs)}
        />
      )}
      {form.watch('eventId') === null && (
        <ListCard>
          <SwitchRow title={t('edits.untilNow')} value={endAt === null} onChange={setIsOngoing} />
        </ListCard>
      )}
    </>
  );
}
