import { describe, expect, it } from 'vitest';
import {
  buildChangeAt,
  buildClaimEvent,
  buildDutyEvent,
  buildLogSettings,
  buildStatusEvents,
  getMinuteTimestamp,
} from '../testing/logBuilders';
import { findRuleSetRefusal } from './claimEligibility';
import { buildCycleRuleHistory, listClaimedPeriods } from './ruleClaims';

const getMinuteMs = (minute) => Date.parse(getMinuteTimestamp(minute));

describe("a driver's choice of rule set", () => {
  const events = [buildClaimEvent('RULE_SET_CHANGE', 'TEXAS70_7', 60)];

  it('applies from its time on', () => {
    expect(buildCycleRuleHistory(events, buildLogSettings({ otherCycleRules: ['TEXAS70_7'] }))).toEqual({
      cycleRule: 'TEXAS70_7',
      previousCycleRules: [{ cycleRule: 'US70_8', endedAt: getMinuteTimestamp(60) }],
    });
  });

  it('has no effect unless the manager allows it', () => {
    expect(buildCycleRuleHistory(events, buildLogSettings()).cycleRule).toBe('US70_8');
  });

  it('ends when the manager withdraws it', () => {
    const settings = buildLogSettings({ settingChanges: [buildChangeAt(120, { otherCycleRules: ['TEXAS70_7'] })] });

    expect(buildCycleRuleHistory(events, settings).previousCycleRules.at(-1)).toEqual({
      cycleRule: 'TEXAS70_7',
      endedAt: getMinuteTimestamp(120),
    });
  });

  it.each([
    ['Oklahoma City', { lat: 35.47, lon: -97.52 }, 'recent_interstate_trip'],
    ['Farwell, Texas, whose nearest town is in New Mexico', { lat: 34.38, lon: -103.03 }, undefined],
  ])('judges a switch to the Texas rules after driving in %s', (_name, coordinates, expectedRefusal) => {
    const settings = buildLogSettings({ otherCycleRules: ['TEXAS70_7'] });

    expect(
      findRuleSetRefusal([buildDutyEvent({ status: 'D', coordinates })], 'TEXAS70_7', settings, getMinuteMs(600)),
    ).toBe(expectedRefusal);
  });
});

describe('a claimed exemption', () => {
  const findEndMs = (events, user) => listClaimedPeriods(events, buildLogSettings(user))[0]?.endMs;
  const claim = buildClaimEvent('EXEMPTION_START', 'AGRICULTURAL', 0);

  it('ends with its end event', () => {
    expect(
      findEndMs([claim, buildClaimEvent('EXEMPTION_END', 'AGRICULTURAL', 90)], { allowedExemptions: ['AGRICULTURAL'] }),
    ).toBe(getMinuteMs(90));
  });

  it('does not return when the manager allows it again', () => {
    const settingChanges = [
      buildChangeAt(60, { allowedExemptions: ['AGRICULTURAL'] }),
      buildChangeAt(120, { allowedExemptions: [] }),
    ];

    expect(findEndMs([claim], { allowedExemptions: ['AGRICULTURAL'], settingChanges })).toBe(getMinuteMs(60));
  });

  it('ends with the declaration of an emergency', () => {
    const emergency = { reference: 'EO 27-01', endAt: getMinuteTimestamp(300) };

    expect(findEndMs([buildClaimEvent('EXEMPTION_START', 'EMERGENCY', 0)], { emergency })).toBe(getMinuteMs(300));
  });

  it('ends waiting at a well when the driver goes on duty', () => {
    const events = [
      ...buildStatusEvents([
        ['OFF', 90],
        ['ON', 10],
      ]),
      buildClaimEvent('EXEMPTION_START', 'WELL_WAITING', 0),
    ];

    expect(findEndMs(events, { allowedExemptions: ['WELL_SERVICE'] })).toBe(getMinuteMs(90));
  });
});
