import { expect, it } from 'vitest';
import { evaluateService } from './serviceStatus';

const LAST_SERVICE = { date: '2026-01-31', odometer: 100_000, engineHours: 2000 };
const NO_INTERVALS = { intervalMiles: null, intervalEngineHours: null, intervalMonths: null };

function evaluate(intervals, present) {
  return evaluateService({ ...NO_INTERVALS, ...intervals, lastService: LAST_SERVICE }, { ...LAST_SERVICE, ...present });
}

it.each([
  ['2026-12-31', 'ok'],
  ['2027-01-01', 'dueSoon'],
  ['2027-01-31', 'dueSoon'],
  ['2027-02-01', 'overdue'],
])('gives an annual inspection on %s the state %s', (date, expectedState) => {
  expect(evaluate({ intervalMonths: 12 }, { date }).state).toBe(expectedState);
});

it('is due on the last day of a shorter month', () => {
  expect(evaluate({ intervalMonths: 1 }, {}).dueDate).toBe('2026-02-28');
});

it('is overdue when the first of its intervals has passed', () => {
  expect(evaluate({ intervalMiles: 25_000, intervalEngineHours: 500 }, { engineHours: 2501 }).state).toBe('overdue');
});

it('has no remaining miles without a reading', () => {
  expect(evaluate({ intervalMiles: 25_000 }, { odometer: null }).remainingMiles).toBeNull();
});
