import type { CycleRule, DutyStatus } from '../schemas';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { ClockName, ClockValues, HosRule } from './types';

// 49 CFR 395.3
export const DRIVE_LIMIT_MS = 11 * HOUR_MS;
export const WINDOW_LIMIT_MS = 14 * HOUR_MS;
export const DRIVE_BEFORE_BREAK_MS = 8 * HOUR_MS;
export const BREAK_MS = 30 * MINUTE_MS;
export const RESET_MS = 10 * HOUR_MS;
export const RESTART_MS = 34 * HOUR_MS;

// 49 CFR 395.1(g)(1)(ii)
export const SHORT_SPLIT_MS = 2 * HOUR_MS;
export const LONG_SPLIT_MS = 7 * HOUR_MS;

// 49 CFR 395.1(b)(1) and 395.1(o)
export const EXCEPTION_EXTENSION_MS = 2 * HOUR_MS;

export const CYCLE_LIMITS: Record<CycleRule, { limitMs: number; dayCount: number }> = {
  US70_8: { limitMs: 70 * HOUR_MS, dayCount: 8 },
  US60_7: { limitMs: 60 * HOUR_MS, dayCount: 7 },
};

export const CLOCK_NAMES: readonly ClockName[] = ['drive', 'window', 'break', 'cycle'];

export const RULE_BY_CLOCK: Record<ClockName, HosRule> = {
  drive: 'drive11',
  window: 'window14',
  break: 'break30',
  cycle: 'cycle',
};

export function isRestStatus(status: DutyStatus): boolean {
  return status === 'OFF' || status === 'SB' || status === 'PC';
}

/** Returns the clock with the least time left, which is the time available to drive. */
export function findLimitingClock(remainingMs: ClockValues): ClockName {
  return CLOCK_NAMES.reduce((limiting, clock) => (remainingMs[clock] < remainingMs[limiting] ? clock : limiting));
}
