import { HOS_LOOKBACK_MS, mergeById, type DutyEvent, type Interval, type SyncState } from '@dutyline/core';
import { DUTY_EVENTS_TOPIC, listStoredEvents } from '../database/eventRows';
import type { SqlReader } from '../database/LocalDatabase';
import { getQueueTopic, listLocalPayloads, listUnsyncedStates } from '../records/queueRows';
import { getLogCompleteSince } from '../session/feedCursor';

export const DRIVER_LOG_TOPICS = [DUTY_EVENTS_TOPIC, getQueueTopic('dutyLog')];

export interface DriverLog {
  events: DutyEvent[];
  /** An event without an entry is synced. */
  syncStateById: Partial<Record<string, SyncState>>;
  /** False until the pull of the history has reached the start of the interval. */
  hasHistory: boolean;
}

/** Unsent edits are applied here, not in the table, so one that the server refuses leaves no trace in the log. */
export async function readDriverLog(reader: SqlReader, driverId: string, interval: Interval): Promise<DriverLog> {
  const editedEvents = (await listLocalPayloads(reader, driverId, 'logEdit')).flatMap(({ effects }) => effects);
  const editedIds = editedEvents.map(({ id }) => id);
  const storedEvents = await listStoredEvents(reader, driverId, interval, editedIds);
  const unsyncedRows = await listUnsyncedStates(reader, driverId, 'event');
  const completeSince = await getLogCompleteSince(driverId).read(reader);
  return {
    hasHistory: completeSince !== null && Date.parse(completeSince) <= interval.startMs,
    events: mergeById(storedEvents, editedEvents),
    syncStateById: Object.fromEntries([
      ...editedIds.map((id) => [id, 'local']),
      ...unsyncedRows.map((row) => [row.recordId, row.state]),
    ]),
  };
}

/** Reads the events that the clocks at `nowMs` depend on. */
export function readRecentLog(reader: SqlReader, driverId: string, nowMs: number): Promise<DriverLog> {
  return readDriverLog(reader, driverId, { startMs: nowMs - HOS_LOOKBACK_MS, endMs: nowMs });
}
