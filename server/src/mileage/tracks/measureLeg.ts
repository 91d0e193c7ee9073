import { getLogDate, getQuarter } from '@dutyline/core';
import type { MileageNoteTable, StoredPosition } from '../../infrastructure/database/tables/mileage';
import { DISTANCE_TOLERANCE_MILES, getMaxMiles, isSilence, type TrackFix } from './fixFilters';
import { mergeEntries, negateEntries, sumMiles, type MileageEntry } from './mileageEntries';

const MAX_DETOUR_MILES = 20;
const MIN_UNALLOCATED_MILES = 3;
/** Fewer GPS miles are too few to say where the odometer's miles were driven. */
const MIN_SCALED_MILES = 0.001;
/** Bounds the state of a vehicle that has stopped reporting its odometer. */
const MAX_UNSCALED_ENTRIES = 50;

export interface OdometerBaseline extends Pick<StoredPosition, 'at' | 'isFromTracker'> {
  odometer: number;
  /** The time of the last fix that repeated this reading. */
  repeatedAt?: string;
  /** The GPS miles that were counted since this reading. The next reading scales them. */
  unscaledEntries: MileageEntry[];
  /** Those of them during which the odometer was seen to stand still, as on a ferry. */
  stationaryMiles?: number;
}

interface Leg {
  from: TrackFix;
  to: TrackFix;
  gpsEntries: MileageEntry[];
}

interface MeasuredLeg {
  entries: MileageEntry[];
  baseline?: OdometerBaseline;
  note?: MileageNoteTable;
}

/** True when the odometer was read at both ends of a short leg. */
function isOdometerObserved({ from, to }: Leg): boolean {
  return from.odometer !== null && to.odometer !== null && !isSilence(from, to);
}

function measureByGps(baseline: OdometerBaseline, leg: Leg): MeasuredLeg {
  const { from, to, gpsEntries } = leg;
  const isRepeated = to.odometer === baseline.odometer;
  const wasTowed = isRepeated && isSilence(from, to);
  const entries = wasTowed ? [] : gpsEntries;
  const unscaledEntries = mergeEntries([...baseline.unscaledEntries, ...entries]);
  if (unscaledEntries.length > MAX_UNSCALED_ENTRIES) return { entries };

  const nextBaseline = { ...baseline, unscaledEntries };
  if (isRepeated) nextBaseline.repeatedAt = to.at;
  if (isRepeated && isOdometerObserved(leg))
    nextBaseline.stationaryMiles = (baseline.stationaryMiles ?? 0) + sumMiles(entries);
  return { entries, baseline: nextBaseline };
}

/** A reading that decreases, jumps, or lacks miles that were driven without it is from a replaced or faulty unit. */
function isConsistentIncrease(baseline: OdometerBaseline, leg: Leg, odometerMiles: number): boolean {
  const earlierMiles = sumMiles(baseline.unscaledEntries) - (baseline.stationaryMiles ?? 0);
  const unobservedMiles = earlierMiles + (isOdometerObserved(leg) ? 0 : sumMiles(leg.gpsEntries));
  const minMiles = Math.max(0, unobservedMiles / 2 - DISTANCE_TOLERANCE_MILES);
  return odometerMiles >= minMiles && odometerMiles <= getMaxMiles(baseline, leg.to);
}

/** Returns the entries that bring the total since `baseline` to `odometerMiles`. */
function measureByOdometer(baseline: OdometerBaseline, leg: Leg, odometerMiles: number, timezone: string): MeasuredLeg {
  const { vehicleId, at, jurisdiction } = leg.to;
  const date = getLogDate(Date.parse(at), timezone);
  const buildNote = (kind: MileageNoteTable['kind'], miles: number): MileageNoteTable => {
    const firstDate = getLogDate(Date.parse(baseline.repeatedAt ?? baseline.at), timezone);
    return { vehicleId, at, kind, firstDate, lastDate: date, miles };
  };

  if (!isConsistentIncrease(baseline, leg, odometerMiles)) {
    const isReplacedInPlace = odometerMiles < 0 && sumMiles(leg.gpsEntries) < MIN_UNALLOCATED_MILES;
    const isJump = Math.abs(odometerMiles) >= MIN_UNALLOCATED_MILES;
    return {
      entries: isReplacedInPlace ? [] : leg.gpsEntries,
      note: isJump ? buildNote('odometerJump', odometerMiles) : undefined,
    };
  }

  const gpsEntries = [...baseline.unscaledEntries, ...leg.gpsEntries];
  const gpsMiles = sumMiles(gpsEntries);
  const uncountedMiles = odometerMiles - sumMiles(baseline.unscaledEntries);
  const isRouteUnknown = isSilence(leg.from, leg.to) || odometerMiles > 2 * gpsMiles + MAX_DETOUR_MILES;
  if (isRouteUnknown && uncountedMiles >= MIN_UNALLOCATED_MILES) {
    const note = buildNote('sharedGap', uncountedMiles);
    return {
      entries: [{ date, jurisdiction: null, miles: uncountedMiles, estimatedMiles: 0 }],
      note: getQuarter(note.firstDate) === getQuarter(date) ? undefined : note,
    };
  }

  const scaledEntries =
    gpsMiles < MIN_SCALED_MILES
      ? [{ date, jurisdiction, miles: odometerMiles, estimatedMiles: 0 }]
      : gpsEntries.map((entry) => ({ ...entry, miles: (entry.miles * odometerMiles) / gpsMiles, estimatedMiles: 0 }));
  return { entries: mergeEntries([...scaledEntries, ...negateEntries(baseline.unscaledEntries)]) };
}

/** Counts a leg by the odometer when it has a new, consistent reading, and otherwise by GPS. */
export function measureLeg(baseline: OdometerBaseline | undefined, leg: Leg, timezone: string): MeasuredLeg {
  const { odometer, at, isFromTracker } = leg.to;
  if (odometer === null) return baseline ? measureByGps(baseline, leg) : { entries: leg.gpsEntries };

  const nextBaseline = { odometer, at, isFromTracker, unscaledEntries: [] };
  // The engine's odometer takes precedence over a tracker's.
  if (!baseline || (baseline.isFromTracker && !isFromTracker))
    return { entries: leg.gpsEntries, baseline: nextBaseline };
  if (odometer === baseline.odometer || isFromTracker !== baseline.isFromTracker) return measureByGps(baseline, leg);
  return { ...measureByOdometer(baseline, leg, odometer - baseline.odometer, timezone), baseline: nextBaseline };
}
