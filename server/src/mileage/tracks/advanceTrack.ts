import { MOTION_THRESHOLD_MPH, trackStop, type Position, type StopStart, type Trip } from '@dutyline/core';
import type { MileageNoteTable, StoredPosition } from '../../infrastructure/database/tables/mileage';
import { findJurisdiction } from '../jurisdictions/jurisdictions';
import { extendTrip } from './extendTrip';
import { isFrozen, isParked, isReachable, isSilence, isSpike, type TrackFix } from './fixFilters';
import { measureLeg, type OdometerBaseline } from './measureLeg';
import { negateEntries, sumMiles, type MileageEntry } from './mileageEntries';
import { splitLeg } from './splitLeg';

interface GpsLeg {
  origin: TrackFix;
  entries: MileageEntry[];
}

/** The calculation's state between two positions of one vehicle. It is plain JSON. */
export interface TrackState {
  /** The last plausible fix. */
  lastFix?: TrackFix;
  /** Where the counted distance ends, if that is not at `lastFix`. */
  anchor?: TrackFix;
  /** The last leg, if GPS alone measured it. The next fix can show that it led to a spike. */
  lastLeg?: GpsLeg;
  /** The previous fix, if it was out of reach. */
  outlier?: TrackFix;
  baseline?: OdometerBaseline;
  trip?: Trip;
  stop?: StopStart;
}

interface TrackStep {
  state: TrackState;
  entries: MileageEntry[];
  note?: MileageNoteTable;
  isImplausible: boolean;
}

type GpsStep = Pick<TrackState, 'anchor' | 'lastLeg'> & { entries: MileageEntry[] };

/** Returns the GPS miles from `origin` to `fix`, less those of `lastLeg` if `origin` turns out to be a spike. */
function traceGpsLeg(lastLeg: GpsLeg | undefined, origin: TrackFix, fix: TrackFix, timezone: string): GpsStep {
  if (isFrozen(origin, fix)) return { entries: [], anchor: origin, lastLeg };
  if (lastLeg && isSpike(lastLeg.origin, origin, fix)) {
    const directStep = traceGpsLeg(undefined, lastLeg.origin, fix, timezone);
    return { ...directStep, entries: [...directStep.entries, ...negateEntries(lastLeg.entries)] };
  }
  if (isParked(origin, fix)) return { entries: [], anchor: { ...origin, at: fix.at }, lastLeg };

  const entries = splitLeg(origin, fix, timezone);
  return { entries, lastLeg: isSilence(origin, fix) ? undefined : { origin, entries } };
}

/** Finds the fix from which the vehicle can have come to `fix`. */
function findOrigin({ lastFix, anchor, lastLeg, outlier }: TrackState, fix: TrackFix): TrackFix | undefined {
  if (!lastFix) return fix;
  if (anchor && isReachable(anchor, fix)) return anchor;
  if (isReachable(lastFix, fix)) return lastFix;
  const followsSpike = !anchor && lastLeg && isReachable(lastLeg.origin, fix) && isSpike(lastLeg.origin, lastFix, fix);
  if (followsSpike) return lastFix;
  // Two consecutive fixes that agree with each other replace `lastFix`. The jump to them is not a distance.
  return outlier && isReachable(outlier, fix) ? outlier : undefined;
}

/** Where personal conveyance ended stays personal until the vehicle moves again. */
export function isStillPersonal({ isPersonal, speedMph }: Position, followsPersonal: boolean): boolean {
  return isPersonal || (followsPersonal && speedMph < MOTION_THRESHOLD_MPH);
}

/** Adds the next position in time. Folding a vehicle's positions with it gives the same result however they arrived. */
export function advanceTrack(state: TrackState, position: StoredPosition, timezone: string): TrackStep {
  const isPersonal = isStillPersonal(position, state.lastFix?.isPersonal ?? false);
  const fix = { ...position, isPersonal, jurisdiction: findJurisdiction(position) ?? null };
  if (fix.jurisdiction === null) return { state, entries: [], isImplausible: true };

  const { lastFix = fix, anchor, outlier } = state;
  const origin = findOrigin(state, fix);
  if (!origin) return { state: { ...state, outlier: fix }, entries: [], isImplausible: true };

  const isContinuous = origin === (anchor ?? lastFix);
  const gpsStep = traceGpsLeg(isContinuous ? state.lastLeg : undefined, origin, fix, timezone);
  const leg = { from: lastFix, to: fix, gpsEntries: gpsStep.entries };
  const { entries, baseline, note } = measureLeg(state.baseline, leg, timezone);

  const nextState: TrackState = { lastFix: fix, baseline, trip: state.trip, stop: trackStop(state.stop, fix) };
  if (sumMiles(entries) !== 0)
    nextState.trip = extendTrip(state.trip, origin === outlier ? outlier : lastFix, fix, entries);
  const hasNewReading = baseline?.at === fix.at;
  if (!hasNewReading) nextState.lastLeg = gpsStep.lastLeg;
  if (!hasNewReading && baseline?.repeatedAt !== fix.at) nextState.anchor = gpsStep.anchor;
  return { state: nextState, entries, note, isImplausible: false };
}
