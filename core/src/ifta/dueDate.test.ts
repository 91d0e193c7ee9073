import { expect, it } from 'vitest';
import { getDueDate } from './dueDate';

it.each([
  ['2027-Q1', '2027-04-30'],
  ['2026-Q3', '2026-11-02'],
  ['2026-Q4', '2027-02-01'],
])('makes %s due on %s', (quarter, dueDate) => {
  expect(getDueDate(quarter)).toBe(dueDate);
});
