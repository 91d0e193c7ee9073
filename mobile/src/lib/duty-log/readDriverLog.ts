import { HOS_LOOKBACK_MS, mergeById, type DutyEvent, type Interval, type SyncState } from '@dutyline/core';
import type { SqlReader } from '../database/LocalDatabase';
import { getQueueTopic, listLocalPayloads, listUnsyncedStates } from '../sync/queueRows';
import { DUTY_EVENTS_TOPIC, listStoredEvents } from './eventRows';
import { getLogCursor } from './pullLogChanges';

export const DRIVER_LOG_TOPICS = [DUTY_EVENTS_TOPIC, getQueueTopic('dutyLog')];

export interface DriverLog {
  events: DutyEvent[];
  /** An event without an entry is synced. */
  syncStateById: Partial<Record<string, SyncState>>;
}

/** Unsent edits are applied here, not in the table, so one that the server refuses leaves no trace in the log. */
export async function readDriverLog(reader: SqlReader, driverId: string, interval: Interval): Promise<DriverLog> {
  const editedEvents = (await listLocalPayloads(reader, driverId, 'logEdit')).flatMap(({ effects }) => effects);
  const editedIds = editedEvents.map(({ id }) => id);
  const storedEvents = await listStoredEvents(reader, driverId, interval, editedIds);
  const unsyncedRows = await listUnsyncedStates(reader, driverId, 'event');
  return {
    events: mergeById(storedEvents, editedEvents),
    syncStateById: Object.fromEntries([
      ...editedIds.map((id) => [id, 'local']),
      ...unsyncedRows.map((row) => [row.recordId, row.state]),
    ]),
  };
}

export interface RecentLog {
  events: DutyEvent[];
  /** False on a new phone until its first pull completes. */
  hasHistory: boolean;
}

/** Reads the events that the clocks at `nowMs` depend on. */
export async function readRecentLog(reader: SqlReader, driverId: string, nowMs: number): Promise<RecentLog> {
  const cursor = await getLogCursor(driverId).read(reader);
  const { events } = await readDriverLog(reader, driverId, { startMs: nowMs - HOS_LOOKBACK_MS, endMs: nowMs });
  return { events, hasHistory: cursor?.hasHistory ?? false };
}
