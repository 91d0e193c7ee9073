import { describe, expect, it } from 'vitest';
import { findExceptionRefusal } from '../duty-log';
import {
  buildDutyEvent,
  buildLog,
  buildLogSettings,
  buildStatusEvents,
  getMinuteTimestamp,
} from '../testing/logBuilders';
import { HOUR_MS } from '../time';
import { evaluateHos } from './evaluateHos';

const claimAt = (exception, minute) => [{ exception, claimedAt: getMinuteTimestamp(minute) }];
const evaluateWithClaim = (segments, exception, minute = 400) =>
  evaluateHos({ ...buildLog(segments), exceptionClaims: claimAt(exception, minute) });

describe('adverse driving conditions', () => {
  it('make 13:00 of driving legal', () => {
    expect(
      evaluateWithClaim(
        [
          ['D', 420],
          ['OFF', 30],
          ['D', 360],
        ],
        'ADVERSE_CONDITIONS',
      ).violations,
    ).toEqual([]);
  });

  it('do not make 13:01 of driving legal', () => {
    expect(
      evaluateWithClaim(
        [
          ['D', 420],
          ['OFF', 30],
          ['D', 361],
        ],
        'ADVERSE_CONDITIONS',
      ).violations,
    ).toMatchObject([{ rule: 'drive11' }]);
  });

  it('end with the shift', () => {
    expect(
      evaluateWithClaim(
        [
          ['D', 420],
          ['OFF', 600],
          ['ON', 1],
        ],
        'ADVERSE_CONDITIONS',
      ).limitMs,
    ).toMatchObject({ drive: 11 * HOUR_MS, window: 14 * HOUR_MS });
  });

  it('do not cover an earlier shift', () => {
    const { violations } = evaluateWithClaim(
      [
        ['D', 420],
        ['OFF', 30],
        ['D', 250],
        ['OFF', 600],
        ['D', 60],
      ],
      'ADVERSE_CONDITIONS',
      1330,
    );

    expect(violations).toMatchObject([{ rule: 'drive11' }]);
  });

  it('leave the cycle and the break unchanged', () => {
    expect(evaluateWithClaim([['D', 420]], 'ADVERSE_CONDITIONS').remainingMs).toMatchObject({
      break: HOUR_MS,
      cycle: 63 * HOUR_MS,
    });
  });
});

describe('the 16-hour exception', () => {
  function findRefusal(segments, otherEvents) {
    const log = buildLog(segments);
    return findExceptionRefusal(
      [...buildStatusEvents(segments), ...otherEvents],
      'SIXTEEN_HOUR',
      buildLogSettings(),
      Date.parse(log.evaluatedAt),
    );
  }
  const firstClaim = buildDutyEvent({ status: 'SIXTEEN_HOUR', startAt: getMinuteTimestamp(60) });

  it('extends only the window', () => {
    expect(evaluateWithClaim([['ON', 420]], 'SIXTEEN_HOUR').limitMs).toMatchObject({
      drive: 11 * HOUR_MS,
      window: 16 * HOUR_MS,
    });
  });

  it.each([
    [6, 'exception_used_this_week'],
    [7, undefined],
  ])('%i days after a claim has the refusal %s', (dayCount, expectedRefusal) => {
    const workdays = Array(dayCount).fill([
      ['ON', 480],
      ['OFF', 960],
    ]);

    expect(findRefusal([...workdays.flat(), ['ON', 60]], [firstClaim])).toBe(expectedRefusal);
  });

  it('is allowed again after a restart', () => {
    expect(
      findRefusal(
        [
          ['ON', 600],
          ['OFF', 34 * 60],
          ['ON', 60],
        ],
        [firstClaim],
      ),
    ).toBeUndefined();
  });

  it('is refused when an earlier shift ended in another town', () => {
    const release = buildDutyEvent({
      status: 'OFF',
      seq: 9,
      startAt: getMinuteTimestamp(600),
      coordinates: { lat: 35.15, lon: -90.03 },
    });
    const report = buildDutyEvent({
      status: 'ON',
      seq: 9,
      startAt: getMinuteTimestamp(1440),
      coordinates: { lat: 41.85, lon: -87.65 },
    });

    expect(
      findRefusal(
        [
          ['ON', 600],
          ['OFF', 840],
          ['ON', 60],
        ],
        [release, report],
      ),
    ).toBe('not_released_at_terminal');
  });
});

describe('hours from before the log', () => {
  const priorDuty = [
    { date: '2026-12-28', onDutyMs: 10 * HOUR_MS },
    { date: '2027-01-03', onDutyMs: 12 * HOUR_MS },
  ];
  const getCycleHours = (segments) => evaluateHos({ ...buildLog(segments), priorDuty }).remainingMs.cycle / HOUR_MS;

  it('count toward the cycle', () => {
    expect(
      getCycleHours([
        ['OFF', 60],
        ['ON', 60],
      ]),
    ).toBe(47);
  });

  it('return with the daily recap', () => {
    expect(
      getCycleHours([
        ['ON', 60],
        ['OFF', 1100],
      ]),
    ).toBe(57);
  });

  it('end with a restart', () => {
    expect(
      getCycleHours([
        ['ON', 60],
        ['OFF', 34 * 60],
      ]),
    ).toBe(70);
  });
});
