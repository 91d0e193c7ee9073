import { HOUR_MS } from '../time';

/** No truck is faster, so a higher value is a fault of its source. */
export const MAX_TRUCK_SPEED_MPH = 120;

/** Covers an odometer that counts whole kilometres and is read some seconds late. */
export const ODOMETER_TOLERANCE_MILES = 2;

export function isPlausibleDistance(miles: number, durationMs: number): boolean {
  return miles >= 0 && miles <= (MAX_TRUCK_SPEED_MPH * durationMs) / HOUR_MS + ODOMETER_TOLERANCE_MILES;
}
