import { distance } from 'geokdbush';

export const KILOMETERS_PER_MILE = 1.609344;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinates {
  lat: number;
  lon: number;
}

/** Returns the great-circle distance. */
export function getDistanceMiles(from: Coordinates, to: Coordinates): number {
  return distance(from.lon, from.lat, to.lon, to.lat) / KILOMETERS_PER_MILE;
}

/** Returns the bearing in [0, 360), clockwise from north. The flat approximation suits distances under 200 miles. */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  const eastDegrees = (to.lon - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return (Math.atan2(eastDegrees, to.lat - from.lat) / RADIANS_PER_DEGREE + 360) % 360;
}

export function roundCoordinates({ lat, lon }: Coordinates, decimalCount: number): Coordinates {
  return { lat: Number(lat.toFixed(decimalCount)), lon: Number(lon.toFixed(decimalCount)) };
}

export function getCoordinates({ lat, lon }: { lat: number | null; lon: number | null }): Coordinates | undefined {
  return lat === null || lon === null ? undefined : { lat, lon };
}

/** The usual ratio of road distance to straight distance in North America. */
const ROAD_CIRCUITY = 1.2;

export function estimateRoadMiles(from: Coordinates, to: Coordinates): number {
  return Math.round(getDistanceMiles(from, to) * ROAD_CIRCUITY);
}
