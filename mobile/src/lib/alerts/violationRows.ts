import { DAY_MS, diffViolations, mergeById, toTimestamp, type HosViolation, type Violation } from '@dutyline/core';
import type { SqlReader } from '../database/LocalDatabase';
import { listPulledRecords } from '../records/pulledRecords';
import { getQueueTopic, listLocalPayloads } from '../records/queueRows';

/** Older violations depend on events from before the recent log, so only the server's copy of them is shown. */
const LOCALLY_EVALUATED_MS = 5 * DAY_MS;

export const VIOLATION_TOPICS = ['violation', getQueueTopic('dutyLog')];

/** Reads the violations pulled from the server, with this phone's unsent acknowledgements applied. */
export async function readStoredViolations(reader: SqlReader, driverId: string): Promise<Violation[]> {
  return mergeById(
    await listPulledRecords(reader, 'violation', driverId),
    await listLocalPayloads(reader, driverId, 'acknowledgement'),
  );
}

/** Applies the phone's own evaluation to `stored`, so that the list is right offline. Newest first. */
export function mergeViolations(
  driverId: string,
  stored: Violation[],
  evaluated: HosViolation[],
  nowMs: number,
): Violation[] {
  const changes = diffViolations(driverId, stored, evaluated, toTimestamp(nowMs - LOCALLY_EVALUATED_MS));
  return mergeById(stored, changes).sort((left, right) => Date.parse(right.startedAt) - Date.parse(left.startedAt));
}
