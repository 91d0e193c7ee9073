import { expect, it } from 'vitest';
import { inferJurisdiction } from './fuelPurchases';

it('infers Illinois at Effingham', () => {
  expect(inferJurisdiction({ lat: 39.12, lon: -88.54 })).toBe('IL');
});

it('infers no state at West Memphis, 3 miles from Tennessee', () => {
  expect(inferJurisdiction({ lat: 35.15, lon: -90.13 })).toBeUndefined();
});
