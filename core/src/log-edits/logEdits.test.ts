import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildCertification,
  buildDailyLog,
  buildTimeline,
  filterStatusesInRange,
  filterUncertifiedDates,
} from '../duty-log';
import { DUTY_STATUSES, RefusalError } from '../schemas';
import {
  applyEdit,
  applyPlan,
  buildPlannedChange,
  buildShift,
  EDIT_TIME_AT,
  formatTimeline,
  planMinuteEdit,
  TEST_PERIOD_ID,
  TEST_TIMEZONE,
} from '../testing/editBuilders';
import { buildDutyEvent, getMinuteTimestamp } from '../testing/logBuilders';
import { getDayInterval } from '../time';
import { listEditHistory } from './editHistory';
import { planDriveAddition } from './planDriveTransfer';
import { assertChangeValid } from './validateChange';

const addCertification = (events, date) => [
  ...events,
  buildDutyEvent({
    status: 'CERTIFICATION',
    startAt: EDIT_TIME_AT,
    certification: buildCertification(events, date, TEST_TIMEZONE),
  }),
];

describe('an edit', () => {
  const events = buildShift();

  it('inserts a period and resumes the earlier status', () => {
    expect(formatTimeline(applyEdit(events, null, 'SB', 300, 400))).toBe('ON@0 D@60 ON@180 OFF@240 SB@300 OFF@400');
  });

  it('moves the next status when an event ends sooner', () => {
    expect(formatTimeline(applyEdit(events, events[2], 'ON', 180, 200))).toBe('ON@0 D@60 ON@180 OFF@200');
  });

  it('cannot replace an event outside its range', () => {
    const change = buildPlannedChange(events, planMinuteEdit(events, null, 'SB', 300, 400));

    expect(() => assertChangeValid(events, { ...change, replacedEventIds: [events[0].id] }, EDIT_TIME_AT)).toThrow(
      'replacedEventIds must be among expectedEventIds',
    );
  });

  it('keeps the original as inactive_changed', () => {
    expect(applyEdit(events, events[3], 'SB', 240, null)[3]).toEqual({ ...events[3], recordState: 'inactive_changed' });
  });

  it('records the row that ends PC when an event becomes PC', () => {
    const nextEvent = buildTimeline(applyEdit(events, events[2], 'PC', 180, 240)).at(-1);

    expect(nextEvent.regulatoryRows[0]).toMatchObject({ eventType: 3, eventCode: 0 });
  });

  it('appears in the history with its author and reason', () => {
    const history = listEditHistory(
      applyEdit(events, events[3], 'SB', 240, null),
      getDayInterval('2027-01-04', TEST_TIMEZONE),
    );

    expect(history).toMatchObject([
      {
        authorName: 'Maria Rivera',
        annotation: 'Correction',
        replacedEvents: [{ status: 'OFF' }],
        addedEvents: [{ status: 'SB' }],
      },
    ]);
  });

  it('cannot end in the future', () => {
    expect(() => applyEdit(events, null, 'ON', 2990, 3010)).toThrow(
      expect.objectContaining({ code: 'edit_in_future' }),
    );
  });
});

describe('automatic driving', () => {
  const events = buildShift();
  const protectedError = expect.objectContaining({ code: 'driving_protected' });

  it.each([
    ['relabelled', events[1], 'ON', 60, 180],
    ['started later', events[1], 'D', 61, 180],
    ['ended sooner', events[1], 'D', 60, 179],
    ['shortened by the event before it', events[0], 'ON', 0, 61],
    ['shortened by the event after it', events[2], 'ON', 179, 240],
    ['interrupted by an inserted period', null, 'OFF', 100, 130],
    ['covered by an inserted period', null, 'OFF', 30, 200],
  ])('cannot be %s', (_name, target, status, startMinute, endMinute) => {
    expect(() => applyEdit(events, target, status, startMinute, endMinute)).toThrow(protectedError);
  });

  it('cannot be interrupted while it is in progress', () => {
    expect(() => applyEdit(events.slice(0, 2), null, 'OFF', 100, 130)).toThrow(protectedError);
  });

  it('stays protected after an edit of its note', () => {
    expect(() => applyEdit(applyEdit(events, events[1], 'D', 60, 180), null, 'OFF', 100, 130)).toThrow(protectedError);
  });

  it('can be extended, and the extension can be edited again', () => {
    const extended = applyEdit(events, events[1], 'D', 40, 200);

    expect(formatTimeline(applyEdit(extended, null, 'ON', 180, 200))).toBe('ON@0 D@40 D@60 ON@180 ON@200 OFF@240');
  });

  it.each([
    [150, 200],
    [30, 200],
  ])('cannot be overlapped by a claimed drive from minute %i to %i', (startMinute, endMinute) => {
    const points = [startMinute, endMinute].map((minute) => ({
      startAt: getMinuteTimestamp(minute),
      lat: null,
      lon: null,
    }));
    const drive = { id: crypto.randomUUID(), startAt: points[0].startAt, endAt: points[1].startAt, points };

    expect(() => applyPlan(events, planDriveAddition(events, drive, null, 'Mine'), drive)).toThrow(protectedError);
  });
});

describe('random edits', () => {
  const editsArbitrary = fc.array(
    fc.tuple(
      fc.option(fc.nat()),
      fc.constantFrom(...DUTY_STATUSES),
      fc.integer({ min: -3, max: 30 }),
      fc.option(fc.integer({ min: 1, max: 15 })),
    ),
    { minLength: 1, maxLength: 25, size: 'max' },
  );

  /** Calls `check` with the log before and after each edit that is not refused. */
  function checkRandomEdits(check) {
    fc.assert(
      fc.property(editsArbitrary, (edits) => {
        let events = buildShift();
        for (const [targetIndex, status, startStep, stepCount] of edits) {
          const timeline = buildTimeline(events);
          const before = events;
          try {
            events = applyEdit(
              events,
              targetIndex === null ? null : timeline[targetIndex % timeline.length],
              status,
              startStep * 10,
              stepCount && (startStep + stepCount) * 10,
            );
          } catch (error) {
            if (!(error instanceof RefusalError)) throw error;
          }
          check(before, events, status);
        }
      }),
      { seed: 395, numRuns: 300 },
    );
  }

  it('never decrease automatic driving time', () => {
    checkRandomEdits((_before, after) => {
      const statuses = filterStatusesInRange(buildTimeline(after), {
        startAt: getMinuteTimestamp(60),
        endAt: getMinuteTimestamp(179.9),
      });
      expect(statuses).toMatchObject([{ status: 'D', drivingPeriodId: TEST_PERIOD_ID }]);
    });
  });

  it('add driving only when the driver chose D', () => {
    const sumDrivingMs = (events) =>
      buildDailyLog(events, '2027-01-04', TEST_TIMEZONE, Date.parse(EDIT_TIME_AT)).totalsMs.D;

    checkRandomEdits((before, after, status) => {
      if (status !== 'D') expect(sumDrivingMs(after)).toBeLessThanOrEqual(sumDrivingMs(before));
    });
  });

  it('never remove an event', () => {
    checkRandomEdits((before, after) =>
      expect(after.slice(0, before.length).map(({ id }) => id)).toEqual(before.map(({ id }) => id)),
    );
  });
});

describe('certification', () => {
  const dates = ['2027-01-04', '2027-01-05'];
  const events = dates.reduce(addCertification, buildShift());

  it('holds while the day is unchanged', () => {
    expect(filterUncertifiedDates(events, dates, TEST_TIMEZONE)).toEqual([]);
  });

  it('is required again for both days after an edit across midnight', () => {
    expect(filterUncertifiedDates(applyEdit(events, null, 'SB', 1000, 1200), dates, TEST_TIMEZONE)).toEqual(dates);
  });

  it('is required again for a day whose opening status has changed', () => {
    expect(filterUncertifiedDates(applyEdit(events, events[3], 'SB', 240, null), dates, TEST_TIMEZONE)).toEqual(dates);
  });

  it('is required again after a correction of the load', () => {
    const correction = buildDutyEvent({ status: 'LOAD_CORRECTION', startAt: getMinuteTimestamp(1079) });

    expect(filterUncertifiedDates([...events, correction], dates, TEST_TIMEZONE)).toEqual(['2027-01-04']);
  });

  it('still holds for a later day that an edit leaves as it was', () => {
    expect(filterUncertifiedDates(applyEdit(events, events[3], 'OFF', 250, null), dates, TEST_TIMEZONE)).toEqual([
      '2027-01-04',
    ]);
  });
});
