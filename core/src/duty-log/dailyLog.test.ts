import { expect, it } from 'vitest';
import { buildDutyEvent } from '../testing/logBuilders';
import { getDurationMs, HOUR_MS } from '../time';
import { buildDailyLog } from './dailyLog';

const buildChicagoLog = (events, date, nowAt = '2028-01-01T00:00:00Z') =>
  buildDailyLog(events, date, 'America/Chicago', Date.parse(nowAt));

it('carries the last status of an earlier day over midnight', () => {
  expect(buildChicagoLog([buildDutyEvent({ status: 'SB' })], '2027-01-06').totalsMs.SB).toBe(24 * HOUR_MS);
});

it('ends the current status at the present time', () => {
  expect(buildChicagoLog([buildDutyEvent({ status: 'ON' })], '2027-01-04', '2027-01-04T14:00:00Z').totalsMs.ON).toBe(
    2 * HOUR_MS,
  );
});

it.each([
  ['PC', 'OFF'],
  ['YM', 'ON'],
])('totals %s in the %s row', (status, row) => {
  expect(buildChicagoLog([buildDutyEvent({ status })], '2027-01-04').totalsMs[row]).toBe(18 * HOUR_MS);
});

it.each([
  ['2027-03-14', 23],
  ['2027-11-07', 25],
])('gives %s a length of %i hours', (date, hourCount) => {
  expect(getDurationMs(buildChicagoLog([], date))).toBe(hourCount * HOUR_MS);
});

it('divides miles driven across midnight between the two days', () => {
  const events = [
    buildDutyEvent({ status: 'D', startAt: '2027-01-05T05:00:00.000Z', odometer: 1000 }),
    buildDutyEvent({ status: 'ON', startAt: '2027-01-05T08:00:00.000Z', odometer: 1180 }),
  ];

  expect(['2027-01-04', '2027-01-05'].map((date) => buildChicagoLog(events, date).drivenMiles)).toEqual([60, 120]);
});
