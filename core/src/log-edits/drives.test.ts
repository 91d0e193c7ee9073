import { expect, it } from 'vitest';
import { MINUTE_MS, toTimeRange } from '../time';
import { hasUnassignedDiagnostic } from './drives';

it.each([
  { minutes: 30, wasActive: false, isActive: false },
  { minutes: 31, wasActive: false, isActive: true },
  { minutes: 16, wasActive: true, isActive: true },
  { minutes: 15, wasActive: true, isActive: false },
])(
  'diagnostic 5 goes from $wasActive to $isActive at $minutes unclaimed minutes',
  ({ minutes, wasActive, isActive }) => {
    const drive = toTimeRange({ startMs: 0, endMs: minutes * MINUTE_MS });

    expect(hasUnassignedDiagnostic([drive], wasActive)).toBe(isActive);
  },
);
