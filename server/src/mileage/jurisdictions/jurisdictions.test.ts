import { expect, it } from 'vitest';
import { findJurisdiction } from './jurisdictions';

it.each([
  ['St. Louis', 38.6247, -90.1848, 'MO'],
  ['East St. Louis', 38.6245, -90.1509, 'IL'],
  ['Detroit', 42.3314, -83.0458, 'MI'],
  ['Windsor', 42.3149, -83.0364, 'ON'],
  ['Nuevo Laredo', 27.4779, -99.5496, 'MX'],
  ['the open sea', 0, 0, undefined],
])('resolves %s', (_name, lat, lon, expected) => {
  expect(findJurisdiction({ lat, lon })).toBe(expected);
});

it('tells apart the two sides of a straight border within one grid cell', () => {
  const points = [40.9, 40.95].flatMap((lat) => [
    { lat, lon: -102.06 },
    { lat, lon: -102.04 },
  ]);

  expect(points.map(findJurisdiction)).toEqual(['CO', 'NE', 'CO', 'NE']);
});
