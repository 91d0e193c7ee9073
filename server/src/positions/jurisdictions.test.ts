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
