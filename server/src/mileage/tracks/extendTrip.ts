import { groupBy, HOUR_MS, MINUTE_MS, roundCoordinates, sumBy, type Coordinates, type Trip } from '@dutyline/core';
import type { StoredPosition } from '../../infrastructure/database/tables/mileage';
import type { MileageEntry } from './splitLeg';

/** A longer stop ends a trip. */
const MAX_STOP_MS = 30 * MINUTE_MS;
/** Converts a leg's miles to the longest time that they can plausibly have taken. */
const SLOW_TRAFFIC_MPH = 30;

/** Returns the coordinates that a manager may see: one decimal during personal conveyance. */
export function getDisclosedCoordinates(position: Coordinates & { isPersonal: boolean }): Coordinates {
  return roundCoordinates(position, position.isPersonal ? 1 : 5);
}

/** Adds a leg to `trip`, or starts the next trip after a stop or a change of driver. */
export function extendTrip(
  trip: Trip | undefined,
  from: StoredPosition,
  to: StoredPosition,
  entries: MileageEntry[],
): Trip {
  const hasOtherDriver = Boolean(trip?.driverId && to.driverId && trip.driverId !== to.driverId);
  const hasStopped = (sinceAt: string): boolean =>
    Date.parse(to.at) - Date.parse(sinceAt) >
    MAX_STOP_MS + (sumBy(entries, ({ miles }) => miles) / SLOW_TRAFFIC_MPH) * HOUR_MS;
  const continued = trip && !hasOtherDriver && !hasStopped(trip.endAt) ? trip : undefined;
  const startAt = continued?.startAt ?? (hasStopped(from.at) || from.at === trip?.startAt ? to.at : from.at);

  const parts = [
    ...(continued?.byJurisdiction ?? []),
    ...entries.map(({ jurisdiction: code, miles }) => ({ code, miles })),
  ];
  return {
    id: `${to.vehicleId}_${Date.parse(startAt)}`,
    vehicleId: to.vehicleId,
    driverId: continued?.driverId ?? to.driverId,
    startAt,
    endAt: to.at,
    origin: continued?.origin ?? getDisclosedCoordinates(from),
    destination: getDisclosedCoordinates(to),
    miles: sumBy(parts, ({ miles }) => miles),
    byJurisdiction: [...groupBy(parts, ({ code }) => code)].map(([code, group]) => ({
      code,
      miles: sumBy(group, ({ miles }) => miles),
    })),
  };
}
