import { expect, it } from 'vitest';
import { SECOND_MS } from '../time';
import { advanceExcursion } from './excursions';
import { HarshBrakeDetector } from './HarshBrakeDetector';

function countHarshBrakes(speedsMph) {
  const detector = new HarshBrakeDetector();
  return speedsMph.filter((speedMph, second) => detector.addSample({ atMs: second * SECOND_MS, speedMph })).length;
}

it.each([
  ['one for a stop at 7 mph a second', [60, 60, 53, 46, 39, 32], 1],
  ['none for a stop at 6 mph a second', [60, 60, 54, 48, 42, 36], 0],
  ['none for samples 62, 100, 62', [62, 62, 100, 62, 62], 0],
  ['none for one high sample', [62, 62, 75, 62, 62], 0],
  ['none for one low sample', [62, 62, 50, 62, 62], 0],
])('counts harsh brakes: %s', (_name, speedsMph, expectedCount) => {
  expect(countHarshBrakes(speedsMph)).toBe(expectedCount);
});

it('ends an excursion within a range that is narrower than the hysteresis', () => {
  const state = advanceExcursion({ isInExcursion: true }, { minimum: 34, maximum: 36 }, { kind: 'temp', value: 35 });

  expect(state.isInExcursion).toBe(false);
});
