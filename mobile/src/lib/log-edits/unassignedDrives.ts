import {
  compareText,
  listDrives,
  listDrivingPeriods,
  mergeById,
  UNASSIGNED_HISTORY_MS,
  type Fleet,
  type UnidentifiedDrive,
} from '@dutyline/core';
import { listStoredEvents } from '../database/eventRows';
import type { SqlReader } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';
import { readDriverLog } from '../duty-log/readDriverLog';

/** Format 1 stored a driver's "Not mine" only here, not in their log. */
export function getDeclinedDriveIds(driverId: string): StoredValue<string[]> {
  return new StoredValue(`declinedDriveIds.${driverId}`);
}

/** Reads the vehicles' unclaimed driving of the last 8 days, from the server and from this phone's own records. */
export async function readVehicleDrives(
  reader: SqlReader,
  driverId: string,
  fleet: Fleet,
  vehicleIds: (string | null)[],
  nowMs: number,
): Promise<UnidentifiedDrive[]> {
  const interval = { startMs: nowMs - UNASSIGNED_HISTORY_MS, endMs: nowMs };
  const recordedDrives = listDrives(await listStoredEvents(reader, null, interval)).map((drive) => ({
    ...drive,
    explanation: '',
  }));
  const drives = mergeById(recordedDrives, fleet.recentUnassignedDrives).filter(
    (drive) => vehicleIds.includes(drive.vehicleId) && Date.parse(drive.endAt) > interval.startMs,
  );
  if (drives.length === 0) return [];

  const { events } = await readDriverLog(reader, driverId, interval);
  const claimedIds = [...fleet.claimedDriveIds, ...listDrivingPeriods(events).map(({ id }) => id)];
  return drives
    .filter(({ id }) => !claimedIds.includes(id))
    .sort((left, right) => compareText(left.startAt, right.startAt));
}

export function readUnclaimedDrives(
  reader: SqlReader,
  driverId: string,
  fleet: Fleet,
  vehicleId: string | null,
  nowMs: number,
): Promise<UnidentifiedDrive[]> {
  return readVehicleDrives(reader, driverId, fleet, [vehicleId], nowMs);
}
