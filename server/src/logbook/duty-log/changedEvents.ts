import {
  expandToLogDays,
  groupBy,
  RefusalError,
  toTimestamp,
  type ChangeContext,
  type DutyEvent,
  type EventCounters,
  type LogChange,
  type TimeRange,
  type User,
} from '@dutyline/core';
import { updateUser } from '../../accounts/users/queries';
import type { LogTransaction } from '../duty-log/changeDriverLog';
import { insertEvents, listDriverEvents } from '../duty-log/eventQueries';

export function readEventsAround(
  { transaction, driver, settings }: LogTransaction,
  range: TimeRange,
): Promise<DutyEvent[]> {
  return listDriverEvents(transaction, driver.id, expandToLogDays(range, settings));
}

/** Inserts the events of a change. Unlike an upload, it refuses an id that exists. */
export async function insertChangeEvents(
  { transaction, company, revision }: LogTransaction,
  { events }: LogChange,
): Promise<void> {
  const insertedEvents = await insertEvents(transaction, company.id, revision, events);
  if (new Set(insertedEvents.map(({ id }) => id)).size !== events.length)
    throw new RefusalError('id_in_use', 'each event of a change needs a new id');
}

export async function saveRecordStates(
  { transaction, driver, revision }: LogTransaction,
  events: DutyEvent[],
): Promise<void> {
  for (const [recordState, group] of groupBy(events, (event) => event.recordState)) {
    await transaction
      .updateTable('dutyEvents')
      .set({ recordState, revision })
      .where('driverId', '=', driver.id)
      .where(
        'id',
        'in',
        group.map(({ id }) => id),
      )
      .execute();
  }
}

/** Runs `build` with the record numbers that the server keeps for this driver's log, and stores the next ones. */
export async function numberRecords<Result extends { counters: EventCounters }>(
  { transaction, driver, company, settings, nowMs }: LogTransaction,
  build: (
    context: Pick<ChangeContext, 'timezone' | 'counters' | 'recordedAt' | 'createId'> & { driver: User },
  ) => Result,
): Promise<Result> {
  const counters = {
    installationId: company.id,
    seq: driver.backOfficeSequenceId,
    sequenceId: driver.backOfficeSequenceId,
  };
  const result = build({
    driver,
    counters,
    timezone: settings,
    recordedAt: toTimestamp(nowMs),
    createId: () => crypto.randomUUID(),
  });
  await updateUser(transaction, driver.id, { backOfficeSequenceId: result.counters.sequenceId });
  return result;
}
