import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumBy } from '../collections';
import { logSegmentsArbitrary } from '../testing/logArbitraries';
import { buildLog } from '../testing/logBuilders';
import { getDurationMs, HOUR_MS, MINUTE_MS } from '../time';
import { evaluateHos } from './evaluateHos';
import { planTrip } from './planTrip';
import { extendLog, findSecondSplitRest } from './splitGuidance';

const planHours = (segments, hours) => planTrip(buildLog(segments), { drivingMs: hours * HOUR_MS, stopsMs: 0 });
const formatSteps = ({ steps }) => steps.map((step) => `${step.status} ${getDurationMs(step) / HOUR_MS}`).join(', ');

describe('split sleeper guidance', () => {
  it('asks for 8 hours in the sleeper after a 2-hour rest', () => {
    expect(
      findSecondSplitRest(
        buildLog([
          ['D', 300],
          ['OFF', 120],
          ['D', 60],
        ]),
      ),
    ).toMatchObject({ status: 'SB', requiredMs: 8 * HOUR_MS });
  });

  it('counts a second rest that is in progress', () => {
    expect(
      findSecondSplitRest(
        buildLog([
          ['D', 300],
          ['SB', 420],
          ['D', 60],
          ['OFF', 60],
        ]),
      ),
    ).toMatchObject({ status: 'OFF', remainingMs: 2 * HOUR_MS });
  });

  it('offers nothing after a full reset', () => {
    expect(
      findSecondSplitRest(
        buildLog([
          ['D', 300],
          ['OFF', 600],
          ['D', 60],
        ]),
      ),
    ).toBeUndefined();
  });
});

describe('planTrip', () => {
  it('gives one plan for a trip that needs only a break', () => {
    expect(planHours([['OFF', 600]], 10).map(formatSteps)).toEqual(['D 8, OFF 0.5, D 2']);
  });

  it('finds that a split sleeper arrives sooner than a full rest', () => {
    expect(planHours([['OFF', 600]], 15).map(formatSteps)).toEqual([
      'D 8, OFF 2, D 3, SB 8, D 4',
      'D 8, OFF 0.5, D 3, OFF 10, D 4',
    ]);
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

    expect(planHours(week, 20)[0].strategy).toBe('restart');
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
          const { violations } = evaluateHos(
            steps.reduce((extended, step) => extendLog(extended, step.status, getDurationMs(step)), log),
          );
          expect(violations.filter(({ startedAt }) => startedAt >= log.evaluatedAt)).toEqual([]);
        }
      }),
      { seed: 10, numRuns: 200 },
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
