import { getDistanceMiles, HOUR_MS, MINUTE_MS, MOTION_THRESHOLD_MPH } from '@dutyline/core';
import type { StoredPosition } from '../../infrastructure/database/tables/mileage';
import type { Fix } from './splitLeg';

const MAX_PLAUSIBLE_MPH = 150;
export const DISTANCE_TOLERANCE_MILES = 1;
/** A smaller distance between two stopped fixes counts only when the vehicle drives on from there. */
const MAX_DRIFT_MILES = 3;
/** After a longer silence the route is unknown. */
const MAX_FIX_INTERVAL_MS = 65 * MINUTE_MS;
/** How much longer than its speeds allow, and than the direct line, a path is before it counts as a spike. */
const SPIKE_FACTOR = 1.05;

export type TrackFix = Fix & StoredPosition;

function getElapsedMs(from: { at: string }, to: { at: string }): number {
  return Date.parse(to.at) - Date.parse(from.at);
}

export function getMaxMiles(from: { at: string }, to: { at: string }): number {
  return DISTANCE_TOLERANCE_MILES + (getElapsedMs(from, to) / HOUR_MS) * MAX_PLAUSIBLE_MPH;
}

export function isReachable(from: TrackFix, to: TrackFix): boolean {
  return getDistanceMiles(from, to) <= getMaxMiles(from, to);
}

export function isSilence(from: { at: string }, to: { at: string }): boolean {
  return getElapsedMs(from, to) > MAX_FIX_INTERVAL_MS;
}

function areStopped(from: TrackFix, to: TrackFix): boolean {
  return Math.max(from.speedMph, to.speedMph) < MOTION_THRESHOLD_MPH;
}

export function isParked(from: TrackFix, to: TrackFix): boolean {
  const hasSameOdometer = to.odometer !== null && to.odometer === from.odometer;
  return areStopped(from, to) && (hasSameOdometer || getDistanceMiles(from, to) < MAX_DRIFT_MILES);
}

/** True when a receiver without a signal repeats its last coordinates while the vehicle moves. */
export function isFrozen(from: TrackFix, to: TrackFix): boolean {
  return to.speedMph >= MOTION_THRESHOLD_MPH && to.lat === from.lat && to.lon === from.lon;
}

/** True when the vehicle went from `before` to `after` without passing through `middle`. */
export function isSpike(before: TrackFix, middle: TrackFix, after: TrackFix): boolean {
  const outwardMiles = getDistanceMiles(before, middle);
  const directMiles = getDistanceMiles(before, after);
  if (areStopped(before, after)) {
    const hasReturned = directMiles < outwardMiles / 2;
    return hasReturned && (areStopped(before, middle) || outwardMiles < MAX_DRIFT_MILES);
  }
  const highestMph = Math.max(before.speedMph, middle.speedMph, after.speedMph);
  const drivableMiles = (highestMph * getElapsedMs(before, after)) / HOUR_MS;
  const pathMiles = outwardMiles + getDistanceMiles(middle, after);
  return pathMiles > SPIKE_FACTOR * Math.max(drivableMiles, directMiles);
}
