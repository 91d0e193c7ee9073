import { getDistanceMiles, type Coordinates } from '@dutyline/core';

export const TOWNS = {
  Chicago: { lat: 41.85, lon: -87.65 },
  Kankakee: { lat: 41.12, lon: -87.86 },
  Champaign: { lat: 40.12, lon: -88.28 },
  Effingham: { lat: 39.12, lon: -88.51 },
  Marion: { lat: 37.73, lon: -88.95 },
  Sikeston: { lat: 36.88, lon: -89.55 },
  Blytheville: { lat: 35.93, lon: -89.92 },
  Memphis: { lat: 35.15, lon: -90.03 },
  Joliet: { lat: 41.52, lon: -88.08 },
  Davenport: { lat: 41.58, lon: -90.58 },
  DesMoines: { lat: 41.63, lon: -93.61 },
  Omaha: { lat: 41.24, lon: -95.99 },
  Rockford: { lat: 42.27, lon: -89.0 },
  Madison: { lat: 43.07, lon: -89.33 },
  EauClaire: { lat: 44.79, lon: -91.5 },
  Minneapolis: { lat: 44.97, lon: -93.26 },
  Columbus: { lat: 39.96, lon: -83.0 },
  Indianapolis: { lat: 39.77, lon: -86.16 },
  StLouis: { lat: 38.63, lon: -90.24 },
  KansasCity: { lat: 39.09, lon: -94.55 },
  Louisville: { lat: 38.22, lon: -85.74 },
  Nashville: { lat: 36.17, lon: -86.78 },
  Gary: { lat: 41.57, lon: -87.34 },
  Dallas: { lat: 32.78, lon: -96.8 },
  OklahomaCity: { lat: 35.47, lon: -97.52 },
  Wichita: { lat: 37.69, lon: -97.33 },
} satisfies Record<string, Coordinates>;

/** Towns that a truck visits in order, on straight lines. */
export type Lane = (keyof typeof TOWNS)[];

export const CHICAGO_TO_MEMPHIS: Lane = [
  'Chicago',
  'Kankakee',
  'Champaign',
  'Effingham',
  'Marion',
  'Sikeston',
  'Blytheville',
  'Memphis',
];

function interpolateCoordinates(from: Coordinates, to: Coordinates, fraction: number): Coordinates {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lon: from.lon + (to.lon - from.lon) * fraction };
}

/** Returns the position after `miles` of driving back and forth along `waypoints`. */
export function getShuttlePosition(waypoints: Coordinates[], miles: number): Coordinates {
  const roundTrip = [...waypoints, ...waypoints.slice(0, -1).reverse()];
  const legs = roundTrip.flatMap((from, index) => {
    const to = roundTrip[index + 1];
    return to ? [{ from, to, legMiles: getDistanceMiles(from, to) }] : [];
  });
  let remainingMiles = miles % legs.reduce((total, { legMiles }) => total + legMiles, 0);
  for (const { from, to, legMiles } of legs) {
    if (remainingMiles < legMiles) return interpolateCoordinates(from, to, remainingMiles / legMiles);
    remainingMiles -= legMiles;
  }
  throw new RangeError('waypoints must contain two distinct points');
}

export function getLanePosition(lane: Lane, miles: number): Coordinates {
  return getShuttlePosition(
    lane.map((town) => TOWNS[town]),
    miles,
  );
}

/** Returns a route from `start` to the nearest town that is at least an hour away. */
export function buildRouteFrom(start: Coordinates): Coordinates[] {
  const [destination = TOWNS.Chicago] = Object.values(TOWNS)
    .filter((town) => getDistanceMiles(start, town) >= 60)
    .sort((left, right) => getDistanceMiles(start, left) - getDistanceMiles(start, right));
  return [start, destination];
}
