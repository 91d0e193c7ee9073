import {
  CYCLE_RULES,
  HOUR_MS,
  isStatusAllowed,
  joinDetails,
  joinLines,
  listClocks,
  MAX_FULL_LOG_DAY_COUNT,
  RULE_SETS,
  TIMEZONES,
  type CycleRule,
  type DayRule,
  type DriverRules,
  type Formatter,
  type User,
} from '@dutyline/core';
import isDeepEqual from 'fast-deep-equal';
import type { TFunction } from 'i18next';
import type { Option } from '../../utils/Option';

export function formatRuleSet(t: TFunction, cycleRule: CycleRule): string {
  const { family, limitMs, dayCount } = RULE_SETS[cycleRule];
  const cycle = t('rules.cycle', { hours: limitMs.cycle / HOUR_MS, dayCount });
  return family === 'property' ? cycle : joinDetails(t(`rules.families.${family}`), cycle);
}

function describeRuleSet(t: TFunction, cycleRule: CycleRule): string {
  const { family, limitMs, resetMs, dayCount } = RULE_SETS[cycleRule];
  const limits = listClocks(limitMs)
    .filter(({ clock }) => clock !== 'cycle' && clock !== 'break')
    .map(
      ({ clock, durationMs }) => `${t(`hos.clocks.${clock}`)} ${t('format.hours', { hours: durationMs / HOUR_MS })}`,
    );
  const hasTwoCycles = Object.values(RULE_SETS).some((other) => other.family === family && other.dayCount !== dayCount);
  return joinLines(
    joinDetails(
      family === 'property' && t('rules.families.property'),
      ...limits,
      t('hos.rests.reset', { hours: resetMs / HOUR_MS }),
    ),
    hasTwoCycles && t(dayCount === 8 ? 'rules.forDailyCarriers' : 'rules.forOtherCarriers'),
  );
}

export function formatTerminalName(t: TFunction, name: string): string {
  return name === '' ? t('terminals.main') : name;
}

export function describeDayRule(t: TFunction, formatter: Formatter, { timezone, dayStartMinute = 0 }: DayRule): string {
  const knownZone = TIMEZONES.find((candidate) => candidate === timezone);
  return joinDetails(
    knownZone && t(`timezones.${knownZone}`),
    dayStartMinute > 0 && t('terminals.dayStartsAt', { time: formatter.formatTimeOfDay(dayStartMinute) }),
  );
}

export function describeShortHaul(t: TFunction, { location, radiusAirMiles }: NonNullable<User['shortHaul']>): string {
  return t('shortHaul.area', { miles: radiusAirMiles, town: location.name });
}

export function describeEmergency(
  t: TFunction,
  formatter: Formatter,
  { reference, endAt }: NonNullable<User['emergency']>,
): string {
  return joinDetails(reference, t('rules.until', { time: formatter.formatDateTime(endAt) }));
}

function describeRules(t: TFunction, formatter: Formatter, rules: DriverRules): string[] {
  const { shortHaul, emergency, exemptFlag, exemptReason } = rules;
  const formatSetting = (name: string, value: string | null): string =>
    t('rules.setting', { name, value: value || t('rules.none') });
  const describeStatus = (status: 'PC' | 'YM'): string =>
    t(isStatusAllowed(status, rules) ? 'home.statusAllowed' : 'home.statusNotAllowed', { status });
  return [
    formatSetting(
      t('terminals.home'),
      joinDetails(rules.terminalName, rules.terminalAddress, describeDayRule(t, formatter, rules)),
    ),
    formatSetting(t('rules.ruleSet'), formatRuleSet(t, rules.cycleRule)),
    formatSetting(t('rules.otherRuleSets'), rules.otherCycleRules.map((rule) => formatRuleSet(t, rule)).join('; ')),
    describeStatus('PC'),
    describeStatus('YM'),
    formatSetting(t('exemptions.SHORT_HAUL.title'), shortHaul && describeShortHaul(t, shortHaul)),
    formatSetting(
      t('exemptions.title'),
      rules.allowedExemptions.map((exemption) => t(`exemptions.${exemption}.title`)).join(', '),
    ),
    formatSetting(t('exemptions.EMERGENCY.title'), emergency && describeEmergency(t, formatter, emergency)),
    formatSetting(t('exempt.title'), exemptFlag ? exemptReason : null),
  ];
}

/** Describes the new value of each setting that differs. */
export function describeRuleChanges(
  t: TFunction,
  formatter: Formatter,
  previous: DriverRules,
  current: DriverRules,
): string[] {
  if (isDeepEqual(previous, current)) return [];
  const previousLines = describeRules(t, formatter, previous);
  return describeRules(t, formatter, current).filter((line) => !previousLines.includes(line));
}

export function describeFullLogDays(t: TFunction, dayCount: number): string {
  return joinDetails(
    t('shortHaul.fullLogDays', { dayCount }),
    dayCount > MAX_FULL_LOG_DAY_COUNT && t('shortHaul.eldRequired'),
  );
}

export function listRuleSetOptions(t: TFunction, cycleRules: readonly CycleRule[] = CYCLE_RULES): Option<CycleRule>[] {
  return cycleRules.map((value) => ({ value, label: formatRuleSet(t, value), detail: describeRuleSet(t, value) }));
}
