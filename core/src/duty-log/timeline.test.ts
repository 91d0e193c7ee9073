import { expect, it } from 'vitest';
import { buildDutyEvent, getMinuteTimestamp } from '../testing/logBuilders';
import { buildTimeline } from './timeline';

const drivingPeriodId = crypto.randomUUID();
const buildEventAt = (minute, status, fields = {}) =>
  buildDutyEvent({ status, startAt: getMinuteTimestamp(minute), ...fields });
const listStatuses = (events) => buildTimeline(events).map(({ status }) => status);

it('orders events by startAt, then seq', () => {
  const events = [
    buildEventAt(5, 'SB', { seq: 2 }),
    buildEventAt(5, 'OFF', { seq: 1 }),
    buildEventAt(0, 'ON', { seq: 3 }),
  ];

  expect(listStatuses(events)).toEqual(['ON', 'OFF', 'SB']);
});

it.each(['inactive_changed', 'pending_edit', 'rejected'])('ignores an event in the state %s', (recordState) => {
  expect(listStatuses([buildEventAt(0, 'ON', { recordState })])).toEqual([]);
});

it('ignores a status inside automatic driving', () => {
  const events = [
    buildEventAt(0, 'D', { drivingPeriodId }),
    buildEventAt(60, 'ON', { drivingPeriodId }),
    buildEventAt(30, 'OFF'),
  ];

  expect(listStatuses(events)).toEqual(['D', 'ON']);
});

it('applies a status that follows a gap in engine data', () => {
  const events = [
    buildEventAt(0, 'D', { drivingPeriodId }),
    buildEventAt(20, 'ENGINE_DATA_GAP', { drivingPeriodId }),
    buildEventAt(30, 'OFF'),
    buildEventAt(600, 'ON'),
  ];

  expect(listStatuses(events)).toEqual(['D', 'OFF', 'ON']);
});
