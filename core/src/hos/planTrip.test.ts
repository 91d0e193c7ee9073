import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumBy } from '../collections';
import { logSegmentsArbitrary } from '../testing/logArbitraries';
import { buildLog, getMinuteTimestamp, LOG_START_AT } from '../testing/logBuilders';
import { getDurationMs, HOUR_MS, listDates, MINUTE_MS, toTimestamp } from '../time';
import { evaluateHos } from './evaluateHos';
import { buildHosLog } from './hosLog';
import { planTrip } from './planTrip';
import { findSecondSplitRest } from './splitGuidance';

const planHours = (segments, hours) => planTrip(buildLog(segments), { drivingMs: hours * HOUR_MS, stopsMs: 0 });
const formatSteps = ({ steps }) => steps.map((step) => `${step.status} ${getDurationMs(step) / HOUR_MS}`).join(', ');

const findGuidance = (segments, cycleRule = 'US70_8') =>
  findSecondSplitRest(buildHosLog({ ...buildLog(segments), cycleRule }));

describe('split sleeper guidance', () => {
  it('asks a passenger driver for the rest of 8 hours in the sleeper', () => {
    expect(
      findGuidance(
        [
          ['D', 300],
          ['SB', 180],
          ['D', 60],
        ],
        'US_PASSENGER70_8',
      ),
    ).toMatchObject({ status: 'SB', requiredMs: 5 * HOUR_MS });
  });

  it('asks for 8 hours in the sleeper after a 2-hour rest', () => {
    expect(
      findGuidance([
        ['D', 300],
        ['OFF', 120],
        ['D', 60],
      ]),
    ).toMatchObject({ status: 'SB', requiredMs: 8 * HOUR_MS });
  });

  it('counts a second rest that is in progress', () => {
    expect(
      findGuidance([
        ['D', 300],
        ['SB', 420],
        ['D', 60],
        ['OFF', 60],
      ]),
    ).toMatchObject({ status: 'OFF', remainingMs: 2 * HOUR_MS });
  });

  it('offers nothing after a full reset', () => {
    expect(
      findGuidance([
        ['D', 300],
        ['OFF', 600],
        ['D', 60],
      ]),
    ).toBeUndefined();
  });
});

describe('planTrip', () => {
  it('gives one plan for a trip that needs only a break', () => {
    expect(planHours([['OFF', 600]], 10).map(formatSteps)).toEqual(['D 8, OFF 0.5, D 2']);
  });

  it('finds that a split sleeper arrives sooner than a full rest', () => {
    const [earliestPlan] = planHours([['OFF', 600]], 19);

    expect(formatSteps(earliestPlan)).toBe('D 8, OFF 2, D 3, SB 8, D 8');
  });

  it('finishes a nearly complete reset before leaving', () => {
    expect(
      formatSteps(
        planHours(
          [
            ['D', 60],
            ['OFF', 540],
          ],
          8,
        )[0],
      ),
    ).toBe('OFF 1, D 8');
  });

  it('offers a restart when the cycle runs out', () => {
    const week = Array.from({ length: 5 }, () => [
      ['ON', 810],
      ['OFF', 630],
    ]).flat();

    expect(planHours(week, 20).map(({ strategy }) => strategy)).toContain('restart');
  });

  it.each([5, 25.5])('completes the split that is in progress before a trip of %d hours', (hours) => {
    const [earliestPlan] = planHours(
      [
        ['ON', 60],
        ['D', 300],
        ['SB', 420],
        ['D', 300],
        ['OFF', 150],
      ],
      hours,
    );

    expect(formatSteps(earliestPlan)).toMatch(/^OFF 0.5, D/);
  });

  it('offers no restart while the cycle has enough hours', () => {
    const plans = planHours(
      [
        ['D', 480],
        ['OFF', 540],
      ],
      10,
    );

    expect(plans.map(({ strategy }) => strategy)).toEqual(['reset']);
  });

  it("starts a new driver's restart at the end of the last day that they entered", () => {
    const priorDuty = listDates('2026-12-30', '2027-01-03').map((date) => ({ date, onDutyMs: 14 * HOUR_MS }));

    const plans = planTrip({ ...buildLog([['OFF', 240]]), priorDuty }, { drivingMs: 5 * HOUR_MS, stopsMs: 0 });

    expect(plans.map(formatSteps)).toEqual(['OFF 24, D 5']);
  });

  it('plans the 8-hour reset of the Texas rules, and no break', () => {
    const plans = planTrip(
      { ...buildLog([['OFF', 600]]), cycleRule: 'TEXAS70_7' },
      { drivingMs: 20 * HOUR_MS, stopsMs: 0 },
    );

    expect(plans.map(formatSteps)).toEqual(['D 12, OFF 8, D 8']);
  });

  it.each([
    ['SHORT_HAUL', 10, 'D 10'],
    ['SHORT_HAUL', 12, 'D 8, OFF 10, D 4'],
    ['AGRICULTURAL', 10, 'D 8, OFF 0.5, D 2'],
  ])('under %s, plans %d hours as %s', (exemption, hours, expectedSteps) => {
    const log = { ...buildLog([['OFF', 600]]), exemptionPeriods: [{ exemption, startAt: LOG_START_AT }] };

    const plans = planTrip(log, { drivingMs: hours * HOUR_MS, stopsMs: 0 });

    expect(formatSteps(plans.at(-1))).toBe(expectedSteps);
  });

  it('ends a rest on the whole minute after it is complete', () => {
    const [{ steps }] = planHours(
      [
        ['D', 60.5],
        ['OFF', 539.5],
      ],
      8,
    );

    expect(toTimestamp(steps[0].endMs)).toBe(getMinuteTimestamp(661));
  });

  const tripArbitrary = fc.record({
    drivingMs: fc.integer({ min: 1, max: 3600 }).map((minutes) => minutes * MINUTE_MS),
    stopsMs: fc.nat(8).map((hours) => hours * HOUR_MS),
  });

  it('adds no violation to a random log', () => {
    fc.assert(
      fc.property(logSegmentsArbitrary, tripArbitrary, (segments, request) => {
        const log = buildLog(segments);
        for (const { steps } of planTrip(log, request)) {
          const { violations } = evaluateHos({
            ...log,
            events: [...log.events, ...steps.map(({ status, startMs }) => ({ status, startAt: toTimestamp(startMs) }))],
            evaluatedAt: toTimestamp(steps.at(-1).endMs),
          });
          expect(violations.filter(({ startedAt }) => startedAt >= log.evaluatedAt)).toEqual([]);
        }
      }),
      { seed: 10, numRuns: 100 },
    );
  });

  it('plans exactly the requested driving time', () => {
    fc.assert(
      fc.property(logSegmentsArbitrary, tripArbitrary, (segments, request) => {
        for (const { steps } of planTrip(buildLog(segments), request))
          expect(
            sumBy(
              steps.filter(({ status }) => status === 'D'),
              getDurationMs,
            ),
          ).toBe(request.drivingMs);
      }),
      { seed: 11, numRuns: 50 },
    );
  });
});
