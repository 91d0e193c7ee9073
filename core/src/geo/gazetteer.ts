import anyAscii from 'any-ascii';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { compareText } from '../collections';
import { getBearingDegrees, getCoordinates, getDistanceMiles, type Coordinates } from './coordinates';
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

/** Returns the nearest US or Canadian town of more than 5,000 people, anywhere or in `onlyJurisdiction`. */
export function findNearestTown(point: Coordinates, onlyJurisdiction?: string): NearestTown {
  const isCandidate = (index: number): boolean => !onlyJurisdiction || towns[index]?.[1] === onlyJurisdiction;
  const [nearestIndex = -1] = around(townIndex, point.lon, point.lat, 1, Infinity, isCandidate);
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

function normalizeTownName(text: string): string {
  return anyAscii(text)
    .toLowerCase()
    .replace(/\bsaint\b/g, 'st')
    .replace(/\bft\b/g, 'fort')
    .replace(/[^a-z]/g, '');
}

let townSearchKeys: string[] | undefined;

function getTownSearchKeys(): string[] {
  townSearchKeys ??= towns.map(([name, jurisdiction]) => normalizeTownName(`${name} ${jurisdiction}`));
  return townSearchKeys;
}

/** Lists the towns whose name, followed by their state's code, starts with `text`. Shorter names are first. */
export function searchTowns(text: string): (Coordinates & { name: string })[] {
  const searchKey = normalizeTownName(text);
  if (searchKey === '') return [];
  const keys = getTownSearchKeys();
  return towns
    .filter((_town, index) => keys[index]?.startsWith(searchKey))
    .map(([name, jurisdiction, lat, lon]) => ({ name: `${name}, ${jurisdiction}`, lat, lon }))
    .sort((left, right) => left.name.length - right.name.length || compareText(left.name, right.name));
}

/** Names the town of a log event or, without coordinates, returns what the driver typed. */
export function formatEventTown(event: { lat: number | null; lon: number | null; locationText: string }): string {
  const coordinates = getCoordinates(event);
  return coordinates ? formatTown(coordinates) : event.locationText;
}
