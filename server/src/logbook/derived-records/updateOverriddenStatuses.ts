import {
  buildTimeline,
  filterEventsWithin,
  isDutyStatus,
  listOverriddenStatuses,
  TIMELINE_MARGIN_MS,
  type DutyEvent,
  type TimelineEvent,
} from '@dutyline/core';
import { matchAny } from '../../infrastructure/database/expressions';
import type { LogTransaction } from '../duty-log/changeDriverLog';
import { listDriverTimeline } from '../duty-log/eventQueries';

/** Stores and returns the statuses around `changedEvents` that have no effect, so that SQL agrees with the timeline. */
export async function updateOverriddenStatuses(
  { transaction, driver }: LogTransaction,
  changedEvents: DutyEvent[],
): Promise<TimelineEvent[]> {
  const changeTimesMs = changedEvents
    .filter(({ status, drivingPeriodId }) => isDutyStatus(status) || drivingPeriodId !== null)
    .map(({ startAt }) => Date.parse(startAt));
  if (changeTimesMs.length === 0) return [];

  const interval = { startMs: Math.min(...changeTimesMs), endMs: Math.max(...changeTimesMs) };
  const events = await listDriverTimeline(transaction, driver.id, interval);
  const overriddenEvents = listOverriddenStatuses(events);
  const overriddenIds = overriddenEvents.map(({ id }) => id);
  const effectiveIds = filterEventsWithin(buildTimeline(events), {
    ...interval,
    endMs: interval.endMs + TIMELINE_MARGIN_MS,
  }).map(({ id }) => id);

  await transaction.deleteFrom('overriddenStatuses').where('eventId', '=', matchAny(effectiveIds)).execute();
  if (overriddenIds.length > 0) {
    await transaction
      .insertInto('overriddenStatuses')
      .values(overriddenIds.map((eventId) => ({ eventId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return overriddenEvents;
}
