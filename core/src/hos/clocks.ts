import type { ClockName, ClockValues, HosRule } from '../schemas';
import type { RuleSet } from './ruleSets';

const CLOCK_NAMES = ['drive', 'window', 'onDuty', 'break', 'cycle'] as const;

const PROPERTY_RULES: Record<ClockName, HosRule> = {
  drive: 'drive11',
  window: 'window14',
  onDuty: 'onDuty',
  break: 'break30',
  cycle: 'cycle',
};
const OTHER_RULES: Record<ClockName, HosRule> = { ...PROPERTY_RULES, drive: 'drive', window: 'window' };

/** Returns the rule that driving with `clock` at 0 violates. */
export function getClockRule({ family }: RuleSet, clock: ClockName): HosRule {
  return family === 'property' ? PROPERTY_RULES[clock] : OTHER_RULES[clock];
}

/** Lists the clocks that apply, in display order. */
export function listClocks(values: ClockValues): { clock: ClockName; durationMs: number }[] {
  return CLOCK_NAMES.flatMap((clock) => {
    const durationMs = values[clock];
    return durationMs === undefined ? [] : [{ clock, durationMs }];
  });
}

/** Returns the time available to drive. */
export function getAvailableMs(remainingMs: ClockValues): number {
  const { drive, window = Infinity, onDuty = Infinity, break: untilBreak = Infinity, cycle } = remainingMs;
  return Math.min(drive, window, onDuty, untilBreak, cycle);
}

/** Returns the time available to drive, if the driver takes each break that is due. */
export function getAvailableWithBreaksMs(remainingMs: ClockValues): number {
  return getAvailableMs({ ...remainingMs, break: undefined });
}

export function findLimitingClock(remainingMs: ClockValues): ClockName {
  const availableMs = getAvailableMs(remainingMs);
  return CLOCK_NAMES.find((clock) => remainingMs[clock] === availableMs) ?? 'drive';
}

export const CLOCK_BY_RULE: Record<HosRule, ClockName> = {
  drive11: 'drive',
  drive: 'drive',
  window14: 'window',
  window: 'window',
  onDuty: 'onDuty',
  break30: 'break',
  cycle: 'cycle',
};
