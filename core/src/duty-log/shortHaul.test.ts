import { expect, it } from 'vitest';
import {
  buildClaimEvent,
  buildLogSettings,
  buildStatusEvents,
  getMinuteTimestamp,
  LOG_START_AT,
} from '../testing/logBuilders';
import { listWaitingDates } from './certification';
import { evaluateLog } from './evaluateLog';
import { countFullLogDays } from './shortHaul';
import { listTimeCards } from './timeCards';

const settings = buildLogSettings({
  shortHaul: { location: { name: 'Marion, IL', lat: 37.73, lon: -88.93 }, radiusAirMiles: 150 },
});
const NOW_MS = Date.parse('2027-01-16T12:00Z');
const buildShifts = (...shiftMinutes) =>
  buildStatusEvents(
    shiftMinutes.flatMap((minutes) => [
      ['ON', minutes],
      ['OFF', 2880 - minutes],
    ]),
  );
const listCards = (events) =>
  listTimeCards(events, settings, { firstDate: '2027-01-01', lastDate: '2027-01-16' }, NOW_MS);

it('gives a shift with a lunch break one time card', () => {
  const events = buildStatusEvents([
    ['ON', 240],
    ['OFF', 60],
    ['D', 300],
    ['OFF', 600],
  ]);

  expect(listCards(events)).toMatchObject([
    { reportedAt: LOG_START_AT, releasedAt: getMinuteTimestamp(600), onDutyMinutes: 540 },
  ]);
});

it.each([
  [840, null],
  [841, 'hours'],
])('gives a shift of %d minutes the full-log reason %s', (minutes, reason) => {
  expect(listCards(buildShifts(minutes))[0].fullLogReason).toBe(reason);
});

it('needs a full log only for the shift that left the radius', () => {
  const events = [...buildShifts(600, 600), buildClaimEvent('EXEMPTION_END', 'SHORT_HAUL', 200)];

  expect(listCards(events).map(({ fullLogReason }) => fullLogReason)).toEqual(['radius', null]);
});

it('restores the break for a shift that left the radius', () => {
  const events = [
    ...buildStatusEvents([
      ['D', 540],
      ['OFF', 600],
    ]),
    buildClaimEvent('EXEMPTION_END', 'SHORT_HAUL', 200),
  ];

  expect(evaluateLog(events, settings, NOW_MS).violations).toMatchObject([{ rule: 'break30' }]);
});

it('counts the full-log days up to each card', () => {
  expect(listCards(buildShifts(900, 600, 900)).map(({ fullLogDayCount }) => fullLogDayCount)).toEqual([1, 1, 2]);
});

it('stops counting a full-log day after 30 days', () => {
  expect(countFullLogDays(['2027-01-01', '2027-01-02'], '2027-01-31')).toBe(1);
});

it('asks for the certification of full-log days only', () => {
  expect(listWaitingDates(buildShifts(600, 900, 600), settings, NOW_MS)).toEqual(['2027-01-06']);
});
