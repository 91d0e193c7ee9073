import { expect, it } from 'vitest';
import { planBackgroundWork } from './planBackgroundWork';

const PARKED = { isOperatingHere: false, isEngineOn: false, isPaired: true, isConnected: true, isTurnedOff: false };

it('keeps the service without GPS through a rest', () => {
  expect(planBackgroundWork(PARKED)).toEqual({ needsService: true, needsGps: false });
});

it('starts GPS with the engine', () => {
  expect(planBackgroundWork({ ...PARKED, isEngineOn: true }).needsGps).toBe(true);
});

it('runs nothing for a resting driver without a unit', () => {
  expect(planBackgroundWork({ ...PARKED, isPaired: false })).toEqual({ needsService: false, needsGps: false });
});

it('records a drive although the service was turned off', () => {
  expect(planBackgroundWork({ ...PARKED, isTurnedOff: true, isOperatingHere: true }).needsService).toBe(true);
});
