import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { getBearingDegrees, getDistanceMiles, type Coordinates } from './coordinates';
// Contains data from GeoNames (https://www.geonames.org), licensed under CC BY 4.0; filtered and reformatted.
import townRows from './towns-over-5000.json';

type TownRow = [name: string, jurisdiction: string, lat: number, lon: number];

const COMPASS_POINTS = [
  'N',
  'NNE',
  'NE',
  'ENE',
  'E',
  'ESE',
  'SE',
  'SSE',
  'S',
  'SSW',
  'SW',
  'WSW',
  'W',
  'WNW',
  'NW',
  'NNW',
] as const;
type CompassPoint = (typeof COMPASS_POINTS)[number];

interface NearestTown {
  name: string;
  /** The town's state or province, which can differ from that of the point. */
  jurisdiction: string;
  /** Rounded to whole miles. */
  distanceMiles: number;
  /** From the town to the point. */
  direction: CompassPoint;
}

// 49 CFR 395 Appendix A 7.29 allows two digits.
const MAX_STATED_MILES = 99;

const towns = townRows as TownRow[];
const townIndex = new KDBush(towns.length);
for (const [, , lat, lon] of towns) townIndex.add(lon, lat);
townIndex.finish();

/** Returns the nearest US or Canadian town of more than 5,000 people. */
export function findNearestTown(point: Coordinates): NearestTown {
  const [nearestIndex = -1] = around(townIndex, point.lon, point.lat, 1);
  const town = towns[nearestIndex];
  if (!town) throw new RangeError('point must have a finite lat and lon');
  const [name, jurisdiction, lat, lon] = town;
  const compassIndex = Math.round((getBearingDegrees({ lat, lon }, point) / 360) * COMPASS_POINTS.length);
  return {
    name,
    jurisdiction,
    distanceMiles: Math.round(getDistanceMiles({ lat, lon }, point)),
    direction: COMPASS_POINTS[compassIndex] ?? 'N',
  };
}

/** Formats `point` as 49 CFR 395 Appendix A 7.29 prescribes, for example "5mi NE IL Chicago". */
export function formatGeoLocation(point: Coordinates): string {
  const { name, jurisdiction, distanceMiles, direction } = findNearestTown(point);
  return distanceMiles === 0
    ? `${jurisdiction} ${name}`
    : `${Math.min(distanceMiles, MAX_STATED_MILES)}mi ${direction} ${jurisdiction} ${name}`;
}

/** Names the nearest town, for example "Effingham, IL". */
export function formatTown(point: Coordinates): string {
  const { name, jurisdiction } = findNearestTown(point);
  return `${name}, ${jurisdiction}`;
}
