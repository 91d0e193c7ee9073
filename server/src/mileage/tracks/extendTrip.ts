import { groupBy, HOUR_MS, MINUTE_MS, sumBy, type Trip } from '@dutyline/core';
import { getDisclosedCoordinates } from '../../equipment/assignments/privatePeriods';
import type { StoredPosition } from '../../infrastructure/database/tables/mileage';
import { sumMiles, type MileageEntry } from './mileageEntries';

/** A longer stop ends a trip. */
const MAX_STOP_MS = 30 * MINUTE_MS;
/** Converts a leg's miles to the longest time that they can plausibly have taken. */
const SLOW_TRAFFIC_MPH = 30;

function addEntries(trip: Trip, entries: MileageEntry[]): Trip {
  const parts = [...trip.byJurisdiction, ...entries.map(({ jurisdiction: code, miles }) => ({ code, miles }))];
  return {
    ...trip,
    miles: sumBy(parts, ({ miles }) => miles),
    estimatedMiles: (trip.estimatedMiles ?? 0) + sumBy(entries, ({ estimatedMiles }) => estimatedMiles),
    byJurisdiction: [...groupBy(parts, ({ code }) => code)].map(([code, group]) => ({
      code,
      miles: sumBy(group, ({ miles }) => miles),
    })),
  };
}

/** Adds a leg to `trip`, or starts the next trip after a stop or a change of driver. Miles without GPS are a trip of their own. */
export function extendTrip(
  trip: Trip | undefined,
  from: StoredPosition,
  to: StoredPosition,
  entries: MileageEntry[],
): Trip {
  const legMiles = sumMiles(entries);
  const end = { endAt: to.at, destination: getDisclosedCoordinates(to) };
  // Negative miles correct those that the trip has already.
  if (trip && legMiles < 0) return addEntries({ ...trip, destination: end.destination }, entries);

  const hasStopped = (sinceAt: string): boolean =>
    Date.parse(to.at) - Date.parse(sinceAt) > MAX_STOP_MS + (legMiles / SLOW_TRAFFIC_MPH) * HOUR_MS;
  const isGap = entries.some(({ jurisdiction }) => jurisdiction === null);
  const followsGap = trip?.byJurisdiction.some(({ code }) => code === null);
  const hasOtherDriver = Boolean(trip?.driverId && to.driverId && trip.driverId !== to.driverId);
  if (trip && !isGap && !followsGap && !hasOtherDriver && !hasStopped(trip.endAt))
    return addEntries({ ...trip, ...end, driverId: trip.driverId ?? to.driverId }, entries);

  const startsAtLegEnd = (!isGap && hasStopped(from.at)) || from.at === trip?.startAt;
  const startAt = startsAtLegEnd ? to.at : from.at;
  const nextTrip = {
    id: `${to.vehicleId}_${Date.parse(startAt)}`,
    vehicleId: to.vehicleId,
    driverId: isGap ? null : to.driverId,
    startAt,
    origin: getDisclosedCoordinates(from),
    ...end,
    miles: 0,
    byJurisdiction: [],
  };
  return addEntries(nextTrip, entries);
}
