import { describe, expect, it } from 'vitest';
import { buildLog, getMinuteTimestamp, LOG_START_AT } from '../testing/logBuilders';
import { HOUR_MS } from '../time';
import { listClocks } from './clocks';
import { evaluateHos } from './evaluateHos';
import { listPendingRests } from './restProgress';
import { RULE_SETS } from './ruleSets';

const evaluate = (cycleRule, segments, fields = {}) => evaluateHos({ ...buildLog(segments), cycleRule, ...fields });
const listRules = ({ violations }) => violations.map(({ rule }) => rule);
const claimFromStart = (...exemptions) => ({
  exemptionPeriods: exemptions.map((exemption) => ({ exemption, startAt: LOG_START_AT })),
});
const FULL_CYCLE = Array.from({ length: 5 }, () => [
  ['OFF', 600],
  ['ON', 840],
]).flat();

describe('rule sets', () => {
  it.each([
    ['US70_8', { drive: 11, window: 14, break: 8, cycle: 70 }],
    ['US_PASSENGER60_7', { drive: 10, onDuty: 15, cycle: 60 }],
    ['ALASKA80_8', { drive: 15, onDuty: 20, cycle: 80 }],
    ['TEXAS70_7', { drive: 12, onDuty: 15, cycle: 70 }],
    ['CALIFORNIA80_8', { drive: 12, window: 16, cycle: 80 }],
    ['FLORIDA70_7', { drive: 12, window: 16, cycle: 70 }],
  ])('gives %s only its own clocks', (cycleRule, expectedHours) => {
    const clocks = listClocks(evaluate(cycleRule, [['OFF', 60]]).remainingMs);

    expect(Object.fromEntries(clocks.map(({ clock, durationMs }) => [clock, durationMs / HOUR_MS]))).toEqual(
      expectedHours,
    );
  });

  it('does not count time off against the on-duty limit', () => {
    expect(
      listRules(
        evaluate('TEXAS70_7', [
          ['ON', 420],
          ['OFF', 180],
          ['D', 480],
        ]),
      ),
    ).toEqual([]);
  });

  it('reports driving past the on-duty limit', () => {
    expect(
      listRules(
        evaluate('TEXAS70_7', [
          ['ON', 420],
          ['D', 481],
        ]),
      ),
    ).toEqual(['onDuty']);
  });

  it('gives a passenger driver no restart', () => {
    expect(evaluate('US_PASSENGER70_8', [...FULL_CYCLE, ['OFF', 2040]]).remainingMs.cycle).toBe(0);
  });

  it.each([
    ['SB', 6],
    ['OFF', 2],
  ])('after %s 4 h and SB 4 h, leaves a passenger driver %d hours', (status, hours) => {
    expect(
      evaluate('US_PASSENGER70_8', [
        ['D', 240],
        [status, 240],
        ['D', 240],
        ['SB', 240],
      ]).remainingMs.drive,
    ).toBe(hours * HOUR_MS);
  });

  it("counts a California pair's short period against the window", () => {
    expect(
      evaluate('CALIFORNIA80_8', [
        ['D', 240],
        ['SB', 480],
        ['D', 240],
        ['OFF', 120],
      ]).remainingMs.window,
    ).toBe(10 * HOUR_MS);
  });

  it('does not take a Texas reset for a federal one after a change of rule set', () => {
    const previousCycleRules = [{ cycleRule: 'TEXAS70_7', endedAt: getMinuteTimestamp(1200) }];

    expect(
      listRules(
        evaluate(
          'US70_8',
          [
            ['D', 720],
            ['OFF', 480],
            ['D', 10],
          ],
          { previousCycleRules },
        ),
      ),
    ).toEqual(['drive11', 'window14']);
  });

  it('ignores the 16-hour exception under a state rule set', () => {
    const exceptionClaims = [{ exception: 'SIXTEEN_HOUR', claimedAt: LOG_START_AT }];

    expect(evaluate('FLORIDA70_7', [['ON', 60]], { exceptionClaims }).limitMs.window).toBe(16 * HOUR_MS);
  });
});

describe('exemptions', () => {
  it.each(['SHORT_HAUL', 'BREAK_EXEMPT'])('needs no break under %s', (exemption) => {
    expect(listRules(evaluate('US70_8', [['D', 600]], claimFromStart(exemption)))).toEqual([]);
  });

  it('keeps the driving limit under short haul', () => {
    expect(listRules(evaluate('US70_8', [['D', 661]], claimFromStart('SHORT_HAUL')))).toEqual(['drive11']);
  });

  it('restores the break for a short-haul shift that passes 14 hours', () => {
    expect(
      listRules(
        evaluate(
          'US70_8',
          [
            ['D', 600],
            ['ON', 241],
          ],
          claimFromStart('SHORT_HAUL'),
        ),
      ),
    ).toEqual(['break30']);
  });

  it.each([
    [1440, 70],
    [1439, 0],
  ])('after %d minutes off, gives a construction driver a cycle of %d hours', (minutes, hours) => {
    expect(
      evaluate('US70_8', [...FULL_CYCLE, ['OFF', minutes]], claimFromStart('CONSTRUCTION_RESTART')).remainingMs.cycle,
    ).toBe(hours * HOUR_MS);
  });

  it('uses no clock for agricultural driving', () => {
    expect(evaluate('US70_8', [['D', 900]], claimFromStart('AGRICULTURAL')).remainingMs).toEqual(
      RULE_SETS.US70_8.limitMs,
    );
  });

  it('keeps waiting at a well outside the window', () => {
    expect(
      evaluate(
        'US70_8',
        [
          ['D', 60],
          ['OFF', 90],
        ],
        claimFromStart('WELL_SERVICE', 'WELL_WAITING'),
      ).remainingMs.window,
    ).toBe(13 * HOUR_MS);
  });

  it('reports driving from the end of an emergency, whose hours count', () => {
    const exemptionPeriods = [{ exemption: 'EMERGENCY', startAt: LOG_START_AT, endAt: getMinuteTimestamp(720) }];

    expect(evaluate('US70_8', [['D', 730]], { exemptionPeriods }).violations).toContainEqual({
      rule: 'drive11',
      startedAt: getMinuteTimestamp(720),
    });
  });
});

it("counts a new driver's restart from the end of the last day that they entered", () => {
  const hos = evaluate('US70_8', [['OFF', 240]], { priorDuty: [{ date: '2027-01-03', onDutyMs: 14 * HOUR_MS }] });

  expect(listPendingRests(hos, 'OFF')).toMatchObject([{ kind: 'restart', remainingMs: 24 * HOUR_MS }]);
});
