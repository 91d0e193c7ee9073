import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_START_MINUTES, TIMEZONES } from '../schemas';
import { buildChangeAt, buildLogSettings, LOG_START_AT } from '../testing/logBuilders';
import { getDayInterval, getLogDate, listDates, toTimeRange } from '../time';

const DENVER = {
  id: 'denver',
  name: 'Denver',
  address: '',
  timezone: 'America/Denver',
  dayStartMinute: 720,
  settingChanges: [],
};
const getDayRange = (date, settings) => toTimeRange(getDayInterval(date, settings));

describe('a move to a terminal whose days start at noon', () => {
  const settings = buildLogSettings(
    { terminalId: DENVER.id, settingChanges: [buildChangeAt(0, { terminalId: null })] },
    { terminals: [DENVER] },
  );

  it('leaves the day of the move as it was', () => {
    expect(getDayRange('2027-01-04', settings)).toEqual(getDayRange('2027-01-04', 'America/Chicago'));
  });

  it('lengthens the next day', () => {
    expect(getDayRange('2027-01-05', settings)).toEqual({
      startAt: '2027-01-05T06:00:00.000Z',
      endAt: '2027-01-06T19:00:00.000Z',
    });
  });

  it('puts a later morning into the day before', () => {
    expect(getLogDate(Date.parse('2027-01-08T15:00Z'), settings)).toBe('2027-01-07');
  });

  it('names the author of the change', () => {
    expect(settings.periods[1].authorName).toBe('Dana Okafor');
  });
});

it("applies a change of the company's rule set only to drivers who have none of their own", () => {
  const company = { cycleRule: 'US60_7', previousCycleRules: [{ cycleRule: 'US70_8', endedAt: LOG_START_AT }] };

  expect(buildLogSettings({ cycleRule: 'TEXAS70_7' }, company).periods).toHaveLength(1);
});

it('neither loses nor repeats time through any changes of a terminal', () => {
  const dayRuleArbitrary = fc.record({
    timezone: fc.constantFrom(...TIMEZONES),
    dayStartMinute: fc.constantFrom(...DAY_START_MINUTES),
  });
  const hasContiguousDays = (changes) => {
    const settingChanges = changes
      .sort(([left], [right]) => left - right)
      .map(([minute, dayRule]) => buildChangeAt(minute, dayRule));
    const settings = buildLogSettings({ terminalId: DENVER.id }, { terminals: [{ ...DENVER, settingChanges }] });

    const days = listDates('2027-01-01', '2027-01-12').map((date) => getDayInterval(date, settings));

    expect(days.slice(1).map(({ startMs }) => startMs)).toEqual(days.slice(0, -1).map(({ endMs }) => endMs));
  };

  fc.assert(fc.property(fc.array(fc.tuple(fc.nat(5000), dayRuleArbitrary)), hasContiguousDays), {
    seed: 1,
    numRuns: 300,
  });
});
