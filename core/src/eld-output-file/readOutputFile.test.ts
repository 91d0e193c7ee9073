import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { catchRefusal } from '../../../mobile/src/utils/catchRefusal';
import { buildDailyLog, buildTimeline, findStatusAt } from '../duty-log';
import { buildEldReport, buildReportDay } from '../eld-report';
import { planDriveClaim, planEdit } from '../log-edits';
import { DUTY_STATUSES, RefusalError } from '../schemas';
import { applyPlan, buildShift } from '../testing/editBuilders';
import { buildDutyEvent, buildLogSettings, getMinuteTimestamp } from '../testing/logBuilders';
import { buildFileInput, REPORT_CO_DRIVER, REPORT_TRUCKS } from '../testing/reportBuilders';
import { listDates, MINUTE_MS } from '../time';
import { buildOutputFile } from './buildOutputFile';
import { readFileTimeline } from './readFileTimeline';
import { readOutputFile } from './readOutputFile';

describe('the reader', () => {
  const { text } = buildOutputFile(buildFileInput({ events: buildShift() }));

  it.each([
    ['CRLF', text.replaceAll('\r', '\r\n')],
    ['LF', text.replaceAll('\r', '\n')],
    ['a byte order mark', `\uFEFF${text}`],
    ['spaces and trailing commas', text.replaceAll(',', ', ').replaceAll('\r', ',,\r')],
    ['empty lines', text.replaceAll('\r', '\r\r')],
  ])('gives the same result with %s', (_variant, variantText) => {
    expect(readOutputFile(variantText)).toEqual(readOutputFile(text));
  });

  it('names a line that was altered', () => {
    expect(() => readOutputFile(text.replace('R16254870391', 'R16254870392'))).toThrow('line 2 ');
  });

  it('refuses a file from which a line was removed', () => {
    expect(() => readOutputFile(text.replace(/(ELD Event List:\r).*?\r/, '$1'))).toThrow(RefusalError);
  });
});

describe('a random log that is read back from its file', () => {
  // Each range starts at noon on the day before a change of daylight saving, or on an ordinary day.
  const RANGES = [
    { firstDate: '2026-10-31', lastDate: '2026-11-04', startAt: '2026-10-31T17:00:00.000Z' },
    { firstDate: '2027-01-04', lastDate: '2027-01-08', startAt: '2027-01-04T18:00:00.000Z' },
    { firstDate: '2027-03-13', lastDate: '2027-03-17', startAt: '2027-03-13T18:00:00.000Z' },
  ];
  // A file cannot tell the two hours from 01:00 on 1 November apart, so no time lies in the second one.
  const REPEATED_HOUR = '2026-11-01T07';

  const stepCountArbitrary = fc.integer({ min: 1, max: 20 });
  const statusArbitrary = fc.constantFrom(...DUTY_STATUSES);
  const logArbitrary = fc.record({
    range: fc.constantFrom(...RANGES),
    timezone: fc.constantFrom('America/Chicago', 'America/Phoenix'),
    entries: fc.array(
      fc.record({
        status: statusArbitrary,
        stepCount: stepCountArbitrary,
        vehicle: fc.constantFrom(...REPORT_TRUCKS),
        hasCoDriver: fc.boolean(),
      }),
      { minLength: 1, maxLength: 20, size: 'max' },
    ),
    changes: fc.array(
      fc.record({
        kind: fc.constantFrom('insert', 'change', 'claim'),
        status: statusArbitrary,
        startStep: fc.nat(200),
        stepCount: stepCountArbitrary,
      }),
      { maxLength: 8, size: 'max' },
    ),
  });

  function getStepTime({ startAt }, step) {
    return getMinuteTimestamp(step * 10, startAt).replace(REPEATED_HOUR, '2026-11-01T08');
  }

  function recordEntries({ range, entries }) {
    let step = 0;
    let previousEvent;
    return entries.map(({ status, stepCount, vehicle, hasCoDriver }, index) => {
      const closedPeriodId = previousEvent?.status === 'D' ? previousEvent.drivingPeriodId : null;
      const draft = {
        seq: index,
        status,
        startAt: getStepTime(range, step),
        drivingPeriodId: status === 'D' ? crypto.randomUUID() : closedPeriodId,
        coDriverId: hasCoDriver ? REPORT_CO_DRIVER.id : null,
      };
      step = (Date.parse(draft.startAt) - Date.parse(range.startAt)) / (10 * MINUTE_MS) + stepCount;
      previousEvent = buildDutyEvent(draft, { vehicle, previousStatus: previousEvent?.status });
      return previousEvent;
    });
  }

  function applyRandomChange(events, { kind, status, startStep, stepCount }, range, nowAt) {
    const period = { startAt: getStepTime(range, startStep), endAt: getStepTime(range, startStep + stepCount + 6) };
    if (kind === 'claim') {
      const drive = {
        ...period,
        id: crypto.randomUUID(),
        points: [period.startAt, period.endAt].map((startAt) => ({ startAt, lat: null, lon: null })),
      };
      return applyPlan(events, planDriveClaim(events, drive, REPORT_TRUCKS[0], 'Mine'), drive, nowAt);
    }
    const target = kind === 'change' ? findStatusAt(buildTimeline(events), period.startAt) : undefined;
    const intent = {
      ...period,
      eventId: target?.id ?? null,
      status,
      manualLocation: 'Marion, IL',
      note: '',
      annotation: 'Correction',
    };
    return applyPlan(events, planEdit(events, intent, nowAt), undefined, nowAt);
  }

  /** Calls `check` with each day as the screen has it, and as it is built from the file's statuses. */
  function checkRandomLogs(check) {
    const property = fc.property(logArbitrary, (log) => {
      const { range, timezone, changes } = log;
      const nowAt = getMinuteTimestamp(4 * 24 * 60, range.startAt);
      let events = recordEntries(log);
      for (const change of changes)
        events = catchRefusal(() => applyRandomChange(events, change, range, nowAt)).result ?? events;

      const input = buildFileInput({ ...range, events, nowMs: Date.parse(nowAt) });
      input.settings = buildLogSettings({}, { timezone });
      const statuses = readFileTimeline(readOutputFile(buildOutputFile(input).text), timezone);
      const fileEvents = statuses.map((status, seq) => buildDutyEvent({ ...status, seq }));
      for (const date of listDates(range.firstDate, range.lastDate))
        check(buildReportDay(buildEldReport(input), date), buildDailyLog(fileEvents, date, timezone, input.nowMs));
    });
    fc.assert(property, { seed: 4821, numRuns: 300 });
  }

  it("has the screen's timeline", () => {
    const listIntervals = ({ entries }) =>
      entries
        .filter(({ startMs, endMs }) => endMs > startMs)
        .map(({ status, startMs, endMs }) => [status, startMs, endMs]);

    checkRandomLogs((screenDay, fileDay) => expect(listIntervals(fileDay)).toEqual(listIntervals(screenDay)));
  });

  it("has the screen's totals", () => {
    checkRandomLogs((screenDay, fileDay) => expect(fileDay.totalsMs).toEqual(screenDay.totalsMs));
  });
});
