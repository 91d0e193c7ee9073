import { compareText, getLastItem, isEmptyObject, pickChangedFields } from '../collections';
import type { ClaimableExemption, Company, CycleRule, DriverSettings, Terminal, User } from '../schemas';
import { getIntervalAt, getLogDate, type Interval, type LogCalendar } from '../time';
import { getValuesAt, listCompanyChanges } from './settingChanges';
import { getTerminal } from './terminals';

/** What applies to one driver, from the settings of their company, their terminal and their account. */
export interface DriverRules
  extends Omit<DriverSettings, 'terminalId' | 'cycleRule'>, Pick<Terminal, 'timezone' | 'dayStartMinute'> {
  cycleRule: CycleRule;
  terminalName: string;
  terminalAddress: string;
}

export interface SettingsPeriod extends Interval {
  rules: DriverRules;
  /** Who made the change that starts the period. */
  authorName: string;
}

/** A driver's log days and rules through all time. */
export interface LogSettings extends LogCalendar {
  periods: [SettingsPeriod, ...SettingsPeriod[]];
}

type DatedDriverSettings = DriverSettings & Pick<User, 'settingChanges'>;

interface SettingSources {
  user: DatedDriverSettings;
  company: Company;
}

/** The unidentified driver profile has them too. */
export const NEW_DRIVER_SETTINGS: DatedDriverSettings = {
  allowsPersonalConveyance: true,
  allowsYardMoves: true,
  exemptFlag: false,
  exemptReason: null,
  terminalId: null,
  cycleRule: null,
  otherCycleRules: [],
  shortHaul: null,
  allowedExemptions: [],
  emergency: null,
  settingChanges: [],
};

function resolveRulesAt(account: SettingSources, atMs: number): DriverRules {
  const company = getValuesAt(account.company, listCompanyChanges(account.company), atMs);
  const user = getValuesAt(account.user, account.user.settingChanges, atMs);
  const currentTerminal = getTerminal(account.company, user.terminalId);
  const terminal = getValuesAt(currentTerminal, currentTerminal.settingChanges, atMs);
  return {
    terminalName: terminal.name,
    terminalAddress: terminal.address,
    timezone: terminal.timezone,
    dayStartMinute: terminal.dayStartMinute,
    cycleRule: user.cycleRule ?? company.cycleRule,
    otherCycleRules: user.otherCycleRules,
    allowsPersonalConveyance: company.allowsPersonalConveyance && user.allowsPersonalConveyance,
    allowsYardMoves: company.allowsYardMoves && user.allowsYardMoves,
    exemptFlag: user.exemptFlag,
    exemptReason: user.exemptReason,
    shortHaul: user.shortHaul,
    allowedExemptions: user.allowedExemptions,
    emergency: user.emergency,
  };
}

/** The day on which the time zone or the start of the day changes keeps its end, so the change applies from the next. */
function buildCalendar(periods: LogSettings['periods']): LogCalendar {
  const [{ rules: firstRules }] = periods;
  let calendar: Required<LogCalendar> = {
    timezone: firstRules.timezone,
    dayStartMinute: firstRules.dayStartMinute,
    previousDayRules: [],
  };
  for (const {
    startMs,
    rules: { timezone, dayStartMinute },
  } of periods) {
    const { previousDayRules, ...endedRule } = calendar;
    if (timezone === endedRule.timezone && dayStartMinute === endedRule.dayStartMinute) continue;
    const lastDate = getLogDate(startMs, calendar);
    const wasNeverInEffect = previousDayRules.at(-1)?.lastDate === lastDate;
    calendar = {
      timezone,
      dayStartMinute,
      previousDayRules: wasNeverInEffect ? previousDayRules : [...previousDayRules, { ...endedRule, lastDate }],
    };
  }
  return calendar;
}

export function getLogSettings(account: SettingSources): LogSettings {
  const { user, company } = account;
  const changes = [
    ...listCompanyChanges(company),
    ...company.terminals.flatMap(({ settingChanges }) => settingChanges),
    ...user.settingChanges,
  ].sort((left, right) => compareText(left.changedAt, right.changedAt));
  const periods: LogSettings['periods'] = [
    { startMs: -Infinity, endMs: Infinity, rules: resolveRulesAt(account, -Infinity), authorName: '' },
  ];
  for (const { changedAt, authorName } of changes) {
    const startMs = Date.parse(changedAt);
    const previous = getLastItem(periods);
    const rules = resolveRulesAt(account, startMs);
    if (isEmptyObject(pickChangedFields(previous.rules, rules))) continue;
    previous.endMs = startMs;
    periods.push({ startMs, endMs: Infinity, rules, authorName });
  }
  return { ...buildCalendar(periods), periods };
}

export function getRulesAt({ periods }: LogSettings, atMs: number): DriverRules {
  return getIntervalAt(periods, atMs).rules;
}

export function listAllowedCycleRules({ cycleRule, otherCycleRules }: DriverRules): CycleRule[] {
  return [cycleRule, ...otherCycleRules.filter((otherRule) => otherRule !== cycleRule)];
}

/** Returns until when `rules` allow a claim of `exemption`. */
export function getPermissionEndMs(
  { allowedExemptions, emergency }: DriverRules,
  exemption: ClaimableExemption,
): number {
  if (exemption === 'EMERGENCY') return emergency ? Date.parse(emergency.endAt) : -Infinity;
  const isAllowed = allowedExemptions.includes(exemption === 'WELL_WAITING' ? 'WELL_SERVICE' : exemption);
  return isAllowed ? Infinity : -Infinity;
}
