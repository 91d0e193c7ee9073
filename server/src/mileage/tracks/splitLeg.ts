import { getDayStartMs, getDistanceMiles, getLogDate, toTimestamp, type Coordinates } from '@dutyline/core';
import { findJurisdiction } from '../jurisdictions/jurisdictions';
import { mergeEntries, type MileageEntry } from './mileageEntries';

const BORDER_PRECISION_MILES = 0.01;
/** A longer line is checked in the middle too, because it can cross a third jurisdiction or leave and return. */
const MAX_UNCHECKED_MILES = 5;

export interface Fix extends Coordinates {
  at: string;
  /** Null outside every jurisdiction. */
  jurisdiction: string | null;
}

function findMidpoint(from: Fix, to: Fix): Fix {
  const point = { lat: (from.lat + to.lat) / 2, lon: (from.lon + to.lon) / 2 };
  return {
    ...point,
    at: toTimestamp((Date.parse(from.at) + Date.parse(to.at)) / 2),
    jurisdiction: findJurisdiction(point) ?? from.jurisdiction,
  };
}

/** Divides the straight line between two fixes at each border and at each midnight, by bisection. */
export function splitLeg(from: Fix, to: Fix, timezone: string): MileageEntry[] {
  const miles = getDistanceMiles(from, to);
  const date = getLogDate(Date.parse(to.at), timezone);
  const isUniform =
    from.jurisdiction === to.jurisdiction &&
    miles <= MAX_UNCHECKED_MILES &&
    Date.parse(from.at) >= getDayStartMs(date, timezone);
  if (isUniform || miles <= BORDER_PRECISION_MILES)
    return [{ date, jurisdiction: to.jurisdiction, miles, estimatedMiles: miles }];

  const midpoint = findMidpoint(from, to);
  return mergeEntries([...splitLeg(from, midpoint, timezone), ...splitLeg(midpoint, to, timezone)]);
}
