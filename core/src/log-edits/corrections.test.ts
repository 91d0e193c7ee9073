import { describe, expect, it } from 'vitest';
import { buildTimeline, isAutomaticDriving } from '../duty-log';
import {
  applyEdit,
  applyPlan,
  buildPlannedChange,
  buildShift,
  formatTimeline,
  planMinuteEdit,
  TEST_PERIOD_ID,
  TEST_TIMEZONE,
} from '../testing/editBuilders';
import { buildDutyEvent, getMinuteTimestamp } from '../testing/logBuilders';
import { getDayInterval } from '../time';
import { listEditHistory } from './editHistory';
import { planDriveClaim } from './planDriveTransfer';
import { isChangeOutdated } from './validateChange';

const events = buildShift();

describe('an entry next to driving', () => {
  it('keeps its status until the time from which the driver chose another', () => {
    expect(formatTimeline(applyEdit(events, events[2], 'SB', 200, 240))).toBe('ON@0 D@60 ON@180 SB@200 OFF@240');
  });

  it('keeps its status after the time until which the driver chose another', () => {
    expect(formatTimeline(applyEdit(events, events[0], 'OFF', 0, 30))).toBe('OFF@0 ON@30 D@60 ON@180 OFF@240');
  });

  it('cannot give its time to that driving', () => {
    expect(() => applyEdit(events, events[2], 'ON', 200, 240)).toThrow(
      expect.objectContaining({ code: 'edit_adds_driving' }),
    );
  });
});

it('records added driving as an entry of its own', () => {
  const drivingEvents = buildTimeline(applyEdit(events, events[1], 'D', 60, 200)).filter(
    ({ status }) => status === 'D',
  );

  expect(drivingEvents.map(isAutomaticDriving)).toEqual([true, false]);
});

describe('a planned change', () => {
  const change = buildPlannedChange(events, planMinuteEdit(events, null, 'ON', 500, 560));

  it('stays valid after an edit of another part of the same entry', () => {
    expect(isChangeOutdated(applyEdit(events, null, 'SB', 300, 400), change)).toBe(false);
  });

  it('is outdated after an edit of the status that it interrupts', () => {
    expect(isChangeOutdated(applyEdit(events, null, 'SB', 300, 600), change)).toBe(true);
  });

  it('is outdated when an entry was added since its author reviewed it', () => {
    const changedEvents = applyEdit(events, null, 'SB', 510, 520);
    const plan = { ...planMinuteEdit(changedEvents, null, 'ON', 500, 560), expectedEventIds: change.expectedEventIds };

    expect(() => buildPlannedChange(changedEvents, plan)).toThrow(expect.objectContaining({ code: 'edit_outdated' }));
  });
});

describe('a claim', () => {
  function buildTestDrive(...minutes) {
    const points = minutes.map((minute) => ({ startAt: getMinuteTimestamp(minute), lat: null, lon: null }));
    return { id: crypto.randomUUID(), startAt: points[0].startAt, endAt: points.at(-1).startAt, points };
  }
  const applyClaim = (log, drive) => applyPlan(log, planDriveClaim(log, drive, null, 'Mine'), drive);

  it('does not copy an intermediate log', () => {
    expect(applyClaim(events, buildTestDrive(300, 360, 380)).filter(({ status }) => status === 'INTERMEDIATE')).toEqual(
      [],
    );
  });

  it('can end where automatic driving starts', () => {
    expect(formatTimeline(applyClaim(events, buildTestDrive(30, 60)))).toBe('ON@0 D@30 D@60 ON@180 OFF@240');
  });

  it('locks only its motion when it lies in the D that a link loss left', () => {
    const gap = buildDutyEvent({
      status: 'ENGINE_DATA_GAP',
      startAt: getMinuteTimestamp(70),
      drivingPeriodId: TEST_PERIOD_ID,
      seq: 2,
    });
    const claimedLog = applyClaim([...events.slice(0, 2), gap], buildTestDrive(70, 90));

    expect(formatTimeline(applyEdit(claimedLog, null, 'OFF', 90, null))).toBe('ON@0 D@60 D@70 OFF@90');
  });
});

describe('the edit history', () => {
  const listDayHistory = (log, date) => listEditHistory(log, getDayInterval(date, TEST_TIMEZONE));

  it('has the status that an inserted period interrupted', () => {
    expect(listDayHistory(applyEdit(events, null, 'ON', 300, 400), '2027-01-04')).toMatchObject([
      { interruptedEvent: { status: 'OFF' } },
    ]);
  });

  it('has the change of an overnight entry on the second day too', () => {
    expect(listDayHistory(applyEdit(events, events[3], 'SB', 240, null), '2027-01-05')).toHaveLength(1);
  });

  it('does not have an edit on the day after it ended', () => {
    expect(listDayHistory(applyEdit(events, null, 'ON', 300, 400), '2027-01-05')).toEqual([]);
  });
});
