import { beforeEach, expect, it } from 'vitest';
import { AdaptiveLimit } from './AdaptiveLimit';

let limit;

beforeEach(() => {
  limit = new AdaptiveLimit(100, 300);
});

it.each([
  [1000, 200],
  [8000, 100],
  [13_000, 50],
])('after a request of %i ms has the limit %i', (durationMs, expectedLimit) => {
  limit.recordSuccess(durationMs);

  expect(limit.getLimit()).toBe(expectedLimit);
});

it('stays at or below maxLimit', () => {
  limit.recordSuccess(0);
  limit.recordSuccess(0);

  expect(limit.getLimit()).toBe(300);
});

it('never falls to 0', () => {
  limit.recordFailure(1);

  expect(limit.getLimit()).toBe(1);
});
