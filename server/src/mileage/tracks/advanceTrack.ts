import {
  getDistanceMiles,
  getLogDate,
  HOUR_MS,
  MINUTE_MS,
  MOTION_THRESHOLD_MPH,
  sumBy,
  type Trip,
} from '@dutyline/core';
import type { StoredPosition } from '../../infrastructure/database/tables/mileage';
import { findJurisdiction } from '../jurisdictions/jurisdictions';
import { extendTrip } from './extendTrip';
import { mergeEntries, splitLeg, type Fix, type MileageEntry } from './splitLeg';

const MAX_PLAUSIBLE_MPH = 150;
const DISTANCE_TOLERANCE_MILES = 1;
/** The wander of a parked vehicle's fixes. */
const MAX_DRIFT_MILES = 0.1;
/** After a longer silence the route is unknown, so the odometer's miles are left for the manager to allocate. */
const MAX_FIX_INTERVAL_MS = 65 * MINUTE_MS;
const MAX_DETOUR_MILES = 20;
const MIN_UNALLOCATED_MILES = 3;
/** Bounds the state of a vehicle that has stopped reporting its odometer. */
const MAX_UNSCALED_ENTRIES = 50;

type TrackFix = Fix & StoredPosition;

interface OdometerBaseline extends Pick<StoredPosition, 'at' | 'isFromTracker'> {
  odometer: number;
  /** The GPS miles that were counted since this reading. The next reading scales them. */
  unscaledEntries: MileageEntry[];
}

/** What the calculation remembers between two positions of one vehicle. It is plain JSON. */
export interface TrackState {
  /** The last plausible fix. */
  lastFix?: TrackFix;
  /** The previous fix, if it was out of reach of `lastFix`. */
  outlier?: TrackFix;
  baseline?: OdometerBaseline;
  trip?: Trip;
}

interface TrackStep {
  state: TrackState;
  entries: MileageEntry[];
  isImplausible: boolean;
}

const sumMiles = (entries: MileageEntry[]): number => sumBy(entries, ({ miles }) => miles);
const scaleEntries = (entries: MileageEntry[], factor: number): MileageEntry[] =>
  entries.map((entry) => ({ ...entry, miles: entry.miles * factor }));
const getElapsedMs = (from: { at: string }, to: { at: string }): number => Date.parse(to.at) - Date.parse(from.at);

function getMaxMiles(from: { at: string }, to: { at: string }): number {
  return DISTANCE_TOLERANCE_MILES + (getElapsedMs(from, to) / HOUR_MS) * MAX_PLAUSIBLE_MPH;
}

function isReachable(from: TrackFix | undefined, to: TrackFix): from is TrackFix {
  return from !== undefined && getDistanceMiles(from, to) <= getMaxMiles(from, to);
}

function isParked(from: TrackFix, to: TrackFix): boolean {
  return Math.max(from.speedMph, to.speedMph) < MOTION_THRESHOLD_MPH && getDistanceMiles(from, to) < MAX_DRIFT_MILES;
}

/** Returns the entries that bring the total since `baseline` to `odometerMiles`. */
function scaleToOdometer(
  { unscaledEntries }: OdometerBaseline,
  legEntries: MileageEntry[],
  odometerMiles: number,
  isAfterSilence: boolean,
  endOfLeg: MileageEntry,
): MileageEntry[] {
  const gpsEntries = [...unscaledEntries, ...legEntries];
  const gpsMiles = sumMiles(gpsEntries);
  const uncountedMiles = odometerMiles - sumMiles(unscaledEntries);
  const isRouteUnknown = isAfterSilence || odometerMiles > 2 * gpsMiles + MAX_DETOUR_MILES;
  if (isRouteUnknown && uncountedMiles >= MIN_UNALLOCATED_MILES)
    return [{ ...endOfLeg, jurisdiction: null, miles: uncountedMiles }];
  if (gpsMiles === 0) return [{ ...endOfLeg, miles: odometerMiles }];
  return mergeEntries([...scaleEntries(gpsEntries, odometerMiles / gpsMiles), ...scaleEntries(unscaledEntries, -1)]);
}

/** Counts a leg by the odometer when it has a new, consistent reading, and otherwise by GPS. */
function measureLeg(
  { baseline, lastFix }: TrackState,
  fix: TrackFix,
  legEntries: MileageEntry[],
  timezone: string,
): { entries: MileageEntry[]; baseline?: OdometerBaseline } {
  const { odometer, at, isFromTracker, jurisdiction } = fix;
  const isOtherSource = baseline !== undefined && baseline.isFromTracker !== isFromTracker;
  const isAfterSilence = lastFix !== undefined && getElapsedMs(lastFix, fix) > MAX_FIX_INTERVAL_MS;
  // The vehicle was towed or ferried.
  if (isAfterSilence && odometer === baseline?.odometer) return { entries: [], baseline };

  if (odometer === null || odometer === baseline?.odometer || (isOtherSource && isFromTracker)) {
    const unscaledEntries = mergeEntries([...(baseline?.unscaledEntries ?? []), ...legEntries]);
    return {
      entries: legEntries,
      baseline:
        baseline && unscaledEntries.length <= MAX_UNSCALED_ENTRIES ? { ...baseline, unscaledEntries } : undefined,
    };
  }

  const nextBaseline = { odometer, at, isFromTracker, unscaledEntries: [] };
  if (!baseline || isOtherSource) return { entries: legEntries, baseline: nextBaseline };

  // A reading that falls, stalls or leaps is from a replaced or faulty unit. It only starts a new baseline.
  const odometerMiles = odometer - baseline.odometer;
  const minMiles = Math.max(0, sumMiles([...baseline.unscaledEntries, ...legEntries]) / 2 - DISTANCE_TOLERANCE_MILES);
  if (odometerMiles < minMiles || odometerMiles > getMaxMiles(baseline, fix))
    return {
      entries: sumMiles(legEntries) < MIN_UNALLOCATED_MILES && odometerMiles < 0 ? [] : legEntries,
      baseline: nextBaseline,
    };

  const endOfLeg = { date: getLogDate(Date.parse(at), timezone), jurisdiction, miles: 0 };
  return {
    entries: scaleToOdometer(baseline, legEntries, odometerMiles, isAfterSilence, endOfLeg),
    baseline: nextBaseline,
  };
}

/** Adds the next position in time. Folding a vehicle's positions with it gives the same result however they arrived. */
export function advanceTrack(state: TrackState, position: StoredPosition, timezone: string): TrackStep {
  const { lastFix, outlier } = state;
  const fix = { ...position, jurisdiction: findJurisdiction(position) ?? null };
  if (fix.jurisdiction === null) return { state, entries: [], isImplausible: true };

  // Two fixes that agree with each other outvote `lastFix`. The jump to them is not a distance.
  const origin = [lastFix, outlier].find((candidate) => isReachable(candidate, fix));
  if (lastFix && !origin) return { state: { ...state, outlier: fix }, entries: [], isImplausible: true };

  const legEntries = origin && !isParked(origin, fix) ? splitLeg(origin, fix, timezone) : [];
  const { entries, baseline } = measureLeg(state, fix, legEntries, timezone);
  const trip = origin && sumMiles(entries) !== 0 ? extendTrip(state.trip, origin, fix, entries) : state.trip;
  return { state: { lastFix: fix, baseline, trip }, entries, isImplausible: false };
}
