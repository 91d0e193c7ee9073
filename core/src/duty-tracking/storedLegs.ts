import type { StoredEngineRecord } from '../protocols';
import { HOUR_MS, MINUTE_MS } from '../time';
import { isSpeedPossible, measureMiles, measureRunningMs } from './sampleValidation';
import { ENGINE_HOURS_RESOLUTION_MS, MOTION_THRESHOLD_MPH } from './thresholds';

/** A unit stores a record every few minutes in motion, so a longer interval next to a live sample is not its own. */
const MAX_RECORD_INTERVAL_MS = 10 * MINUTE_MS;

/** The time between two consecutive readings. */
export interface Leg {
  start: StoredEngineRecord;
  end: StoredEngineRecord;
  hasMotion: boolean;
}

export interface PowerChange {
  isOn: boolean;
  record: StoredEngineRecord;
}

/** Prefers the odometer, because a record's own speed says nothing about the hours until the next record. */
function hasMotionBetween(start: StoredEngineRecord, end: StoredEngineRecord): boolean {
  const { speedMph = 0 } = start;
  const startsInMotion = speedMph >= MOTION_THRESHOLD_MPH && isSpeedPossible(speedMph);
  const miles = measureMiles(start, end);
  if (miles === null) return startsInMotion;

  const thresholdMiles = (MOTION_THRESHOLD_MPH * (end.atMs - start.atMs)) / HOUR_MS;
  // The odometer counts whole kilometres, so it need not change between records that are minutes apart.
  const isShortInterval = thresholdMiles < 1;
  return miles > thresholdMiles || (isShortInterval && startsInMotion);
}

/** Lists the legs between the ordered `records` of a gap and the live samples on both sides of it. */
export function listLegs(
  gapStart: StoredEngineRecord,
  records: StoredEngineRecord[],
  gapEnd: StoredEngineRecord | null,
): Leg[] {
  const readings = gapEnd ? [gapStart, ...records, gapEnd] : [gapStart, ...records];
  return readings.flatMap((start, index) => {
    const end = readings[index + 1];
    if (!end || end.atMs <= start.atMs) return [];
    const isUnobserved = (start === gapStart || end === gapEnd) && end.atMs - start.atMs > MAX_RECORD_INTERVAL_MS;
    return [{ start, end, hasMotion: !isUnobserved && hasMotionBetween(start, end) }];
  });
}

function interpolateValue(start: number | undefined, end: number | undefined, fraction: number): number | undefined {
  return start === undefined || end === undefined ? undefined : start + (end - start) * fraction;
}

/** Splits the leg that contains `atMs` in two. */
export function splitLegs(legs: Leg[], atMs: number): Leg[] {
  return legs.flatMap((leg) => {
    const { start, end } = leg;
    if (atMs <= start.atMs || atMs >= end.atMs) return [leg];
    const fraction = (atMs - start.atMs) / (end.atMs - start.atMs);
    const boundary = {
      atMs,
      odometer: interpolateValue(start.odometer, end.odometer, fraction),
      engineHours: interpolateValue(start.engineHours, end.engineHours, fraction),
      coordinates: fraction < 0.5 ? start.coordinates : end.coordinates,
    };
    return [
      { ...leg, end: boundary },
      { ...leg, start: boundary },
    ];
  });
}

/** Groups ordered legs of motion into drives. A stop of `minStopMs` or more separates two drives. */
export function groupDrives(legs: Leg[], minStopMs: number): Leg[][] {
  const drives: Leg[][] = [];
  let previousEndMs = -Infinity;
  for (const leg of legs) {
    if (leg.start.atMs - previousEndMs >= minStopMs) drives.push([]);
    drives.at(-1)?.push(leg);
    previousEndMs = leg.end.atMs;
  }
  return drives;
}

/** Derives the ignition changes from the engine hours, because the units' reason codes are not published. */
export function listPowerChanges(legs: Leg[], wasEngineOn: boolean): PowerChange[] {
  const changes: PowerChange[] = [];
  const addChange = (isOn: boolean, record: StoredEngineRecord): void => {
    if (isOn !== (changes.at(-1)?.isOn ?? wasEngineOn)) changes.push({ isOn, record });
  };
  for (const { start, end, hasMotion } of legs) {
    const runningMs = measureRunningMs(start, end);
    if (hasMotion) addChange(true, start);
    else if (runningMs === null) continue;
    else if (end.atMs - start.atMs - runningMs > ENGINE_HOURS_RESOLUTION_MS) addChange(false, start);
    else if (runningMs > 0) addChange(true, start);
  }
  return changes;
}
