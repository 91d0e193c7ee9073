import { MINUTE_MS, sumBy, toTimestamp } from '@dutyline/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { advanceTrack } from './advanceTrack';

const MILES_PER_DEGREE = 69.093;
const START = { lat: 33, lon: -98, atMs: Date.parse('2026-08-03T12:00Z') };

/** Each sample has its true `mile` north of the start, and the error of its fix in miles. */
function foldSamples(samples, hasOdometer) {
  let state = {};
  return samples.flatMap(({ minute, mile, speedMph, north = 0, east = 0 }) => {
    const position = {
      vehicleId: 'truck',
      at: toTimestamp(START.atMs + minute * MINUTE_MS),
      lat: START.lat + (mile + north) / MILES_PER_DEGREE,
      lon: START.lon + east / MILES_PER_DEGREE,
      speedMph,
      odometer: hasOdometer ? 1000 + mile : null,
      isFromTracker: false,
    };
    const step = advanceTrack(state, position, 'America/Chicago');
    state = step.state;
    return step.entries;
  });
}

const countMiles = (samples, hasOdometer) => sumBy(foldSamples(samples, hasOdometer), ({ miles }) => miles);

/** Appends a fix every 15 minutes. */
function appendStop(samples, fixCount, getFault) {
  const { minute, mile } = samples.at(-1);
  for (let index = 1; index <= fixCount; index += 1)
    samples.push({ minute: minute + 15 * index, mile, speedMph: 0, ...getFault(index) });
}

/** Appends a fix a minute at 60 mph. The last one is at the destination and has no fault. */
function appendDrive(samples, miles, getFault = () => ({})) {
  const { minute, mile } = samples.at(-1);
  for (let index = 1; index < miles; index += 1)
    samples.push({ minute: minute + index, mile: mile + index, speedMph: 60, ...getFault(index) });
  samples.push({ minute: minute + miles, mile: mile + miles, speedMph: 0 });
}

const createSamples = () => [{ minute: 0, mile: 0, speedMph: 0 }];

const STOP_FAULTS = {
  wander: (index, size) => ({ north: Math.sin(index * 7) * size * 0.02, east: Math.cos(index * 3) * size * 0.02 }),
  drift: (index, size) => ({ east: index % 8 >= 5 ? size * 0.05 : 0 }),
  driftWithSpeed: (index, size) => (index % 8 === 4 ? { east: size * 0.05, speedMph: 9 } : {}),
  distantFix: (index, size) => ({ east: index % 8 === 4 ? size * 4 : 0 }),
  distantFixes: (index, size) => ({ east: index % 8 === 3 || index % 8 === 4 ? size * 4 : 0 }),
};

const DRIVE_FAULTS = {
  noise: (index) => ({ north: Math.sin(index * 7) * 0.01, east: Math.cos(index * 3) * 0.01 }),
  sidewaysSpike: (index, size) => ({ east: index % 10 === 5 ? size * 0.5 : 0 }),
  backwardSpike: (index, size) => ({ north: index % 10 === 5 ? -size * 0.5 : 0 }),
  frozenFix: (index, size) => ({ north: index > 3 && index <= 3 + size ? 3 - index : 0 }),
  outsideEveryState: (index) => ({ east: index % 10 === 5 ? 3000 : 0 }),
};

const legArbitrary = fc.record({
  stopFixCount: fc.integer({ min: 1, max: 20 }).map((count) => count * 8),
  stopFault: fc.constantFrom(...Object.keys(STOP_FAULTS)),
  miles: fc.integer({ min: 20, max: 150 }),
  driveFault: fc.constantFrom(...Object.keys(DRIVE_FAULTS)),
  faultSize: fc.integer({ min: 1, max: 10 }),
});

describe.each([
  ['with an odometer', true, 0.0001],
  ['without an odometer', false, 0.01],
])('%s', (_name, hasOdometer, tolerance) => {
  it('counts 20 miles for 48 parked hours with drift, then a drive of 20', () => {
    const samples = createSamples();
    appendStop(samples, 192, (index) => ({ north: index % 8 === 4 ? 0.2 : 0 }));
    appendDrive(samples, 20);

    expect(countMiles(samples, hasOdometer)).toBeCloseTo(20, 1);
  });

  it('counts the driven miles of random trips with GPS faults', () => {
    const property = fc.property(fc.array(legArbitrary, { minLength: 1, maxLength: 4 }), (legs) => {
      const samples = createSamples();
      for (const { stopFixCount, stopFault, miles, driveFault, faultSize } of legs) {
        appendStop(samples, stopFixCount, (index) => STOP_FAULTS[stopFault](index, faultSize));
        appendDrive(samples, miles, (index) => DRIVE_FAULTS[driveFault](index, faultSize));
      }
      appendStop(samples, 1, () => ({}));

      expect(Math.abs(countMiles(samples, hasOdometer) / samples.at(-1).mile - 1)).toBeLessThan(tolerance);
    });

    fc.assert(property, { seed: 540, numRuns: 300 });
  });

  it('marks the miles as estimated only if they come from GPS alone', () => {
    const samples = createSamples();
    appendDrive(samples, 20);

    const estimatedMiles = sumBy(foldSamples(samples, hasOdometer), (entry) => entry.estimatedMiles);

    expect(estimatedMiles).toBeCloseTo(hasOdometer ? 0 : 20, 1);
  });
});

it('takes back the miles of a ferry once the odometer moves again', () => {
  const samples = createSamples();
  for (let minute = 1; minute <= 60; minute += 1) samples.push({ minute, mile: 0, north: minute / 2, speedMph: 30 });
  samples.push({ minute: 61, mile: 1, north: 30, speedMph: 60 });

  expect(countMiles(samples, true)).toBeCloseTo(1);
});
