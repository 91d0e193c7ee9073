import { expect, it } from 'vitest';
import { formatGeoLocation } from './gazetteer';

it('gives the distance and direction from the nearest town', () => {
  expect(formatGeoLocation({ lat: 39.12, lon: -88.45 })).toBe('5mi E IL Effingham');
});

it('omits distance and direction inside a town', () => {
  expect(formatGeoLocation({ lat: 39.12, lon: -88.54 })).toBe('IL Effingham');
});
