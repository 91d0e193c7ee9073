import fc from 'fast-check';
import type { DutyStatus } from '../schemas';
import type { LogSegment } from './logBuilders';

function generateSegment(statuses: DutyStatus[], maxMinutes: number): fc.Arbitrary<LogSegment> {
  return fc.tuple(fc.constantFrom(...statuses), fc.integer({ min: 1, max: maxMinutes }));
}

export const logSegmentsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: generateSegment(['D'], 500), weight: 8 },
    { arbitrary: generateSegment(['ON', 'YM'], 300), weight: 4 },
    { arbitrary: generateSegment(['OFF', 'SB', 'PC'], 660), weight: 8 },
    { arbitrary: generateSegment(['OFF'], 2200), weight: 1 },
  ),
  { minLength: 1, maxLength: 50, size: 'max' },
);
