import {
  compareText,
  listDrives,
  listDrivingPeriods,
  mergeById,
  UNASSIGNED_HISTORY_MS,
  type Drive,
  type Snapshot,
} from '@dutyline/core';
import type { SqlReader } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';
import { listStoredEvents } from '../duty-log/eventRows';
import { readDriverLog } from '../duty-log/readDriverLog';

export function getDeclinedDriveIds(driverId: string): StoredValue<string[]> {
  return new StoredValue(`declinedDriveIds.${driverId}`);
}

/** Reads a vehicle's unclaimed driving of the last 8 days, from the snapshot and from this phone's own records. */
export async function readUnclaimedDrives(
  reader: SqlReader,
  account: Snapshot,
  vehicleId: string | null,
  nowMs: number,
): Promise<Drive[]> {
  const interval = { startMs: nowMs - UNASSIGNED_HISTORY_MS, endMs: nowMs };
  const recordedDrives = listDrives(await listStoredEvents(reader, null, interval));
  const drives = mergeById(recordedDrives, account.recentUnassignedDrives).filter(
    (drive) => drive.vehicleId === vehicleId && Date.parse(drive.endAt) > interval.startMs,
  );
  if (drives.length === 0) return [];

  const { events } = await readDriverLog(reader, account.user.id, interval);
  const claimedIds = [...account.claimedDriveIds, ...listDrivingPeriods(events).map(({ id }) => id)];
  return drives
    .filter(({ id }) => !claimedIds.includes(id))
    .sort((left, right) => compareText(left.startAt, right.startAt));
}
