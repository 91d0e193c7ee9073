import type { StoredEngineRecord } from '../protocols';
import type { EventStatus } from '../schemas';
import { HOUR_MS, toTimestamp } from '../time';
import { filterEngineTotals } from './engineRules';
import { INTERMEDIATE_INTERVAL_MS, MOTION_THRESHOLD_MPH } from './thresholds';
import { subtractReadings, type Transition } from './transition';

/** Prefers the odometer, because a record's own speed says nothing about the hours until the next record. */
function hasMotionBetween(record: StoredEngineRecord, next: StoredEngineRecord): boolean {
  if (record.odometer === undefined || next.odometer === undefined)
    return (record.speedMph ?? 0) >= MOTION_THRESHOLD_MPH;
  const hours = (next.atMs - record.atMs) / HOUR_MS;
  // The odometer counts whole kilometres, so it need not change between records that are minutes apart.
  const isShortInterval = hours * MOTION_THRESHOLD_MPH < 1;
  return (
    next.odometer - record.odometer > hours * MOTION_THRESHOLD_MPH ||
    (isShortInterval && (record.speedMph ?? 0) >= MOTION_THRESHOLD_MPH)
  );
}

/** Groups ordered `records` into runs of motion. */
function listDrives(records: StoredEngineRecord[]): StoredEngineRecord[][] {
  const drives: StoredEngineRecord[][] = [];
  records.forEach((record, index) => {
    const next = records[index + 1];
    if (!next || !hasMotionBetween(record, next)) return;
    const lastDrive = drives.at(-1);
    if (lastDrive?.at(-1) === record) lastDrive.push(next);
    else drives.push([record, next]);
  });
  return drives;
}

function emitDrive({ state, events, nowMs, createId }: Transition, drive: StoredEngineRecord[]): void {
  const drivingPeriodId = createId();
  const startTotals = filterEngineTotals(drive[0] ?? {});
  let lastLoggedMs = 0;

  const emitRecord = (record: StoredEngineRecord, status: EventStatus): void => {
    const totals = filterEngineTotals(record);
    lastLoggedMs = record.atMs;
    events.push({
      driver: null,
      vehicle: state.equipment.vehicle,
      previousStatus: undefined,
      draft: {
        id: createId(),
        status,
        origin: 'auto',
        startAt: toTimestamp(record.atMs),
        recordedAt: toTimestamp(nowMs),
        drivingPeriodId,
        coordinates: record.coordinates,
        ...totals,
        accumulatedMiles: subtractReadings(totals.odometer, startTotals.odometer),
        elapsedEngineHours: subtractReadings(totals.engineHours, startTotals.engineHours),
      },
    });
  };

  drive.forEach((record, index) => {
    if (index === 0) emitRecord(record, 'D');
    else if (index === drive.length - 1) emitRecord(record, 'ON');
    else if (record.atMs - lastLoggedMs >= INTERMEDIATE_INTERVAL_MS) emitRecord(record, 'INTERMEDIATE');
  });
}

/** Records the unit's stored driving as unassigned. Records that an earlier download delivered are skipped. */
export function importStoredRecords(transition: Transition, records: StoredEngineRecord[]): void {
  const { state, nowMs } = transition;
  const newRecords = records
    .filter(({ atMs }) => atMs > state.lastImportedMs)
    .map((record) => ({ ...record, atMs: Math.min(record.atMs, nowMs) }))
    .sort((left, right) => left.atMs - right.atMs);
  for (const drive of listDrives(newRecords)) emitDrive(transition, drive);
  state.lastImportedMs = newRecords.at(-1)?.atMs ?? state.lastImportedMs;
}
