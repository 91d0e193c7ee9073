import type { CycleRule } from '../schemas';
import { addDays, getDayInterval, getLogDate, listDates, type Interval } from '../time';
import { CYCLE_LIMITS } from './limits';
import { findIntervalIndex, getTotalsAt, type Segments } from './segments';
import type { CycleUsage, HosSettings, RecapDay } from './types';

function getCycleRuleAt({ cycleRule, previousCycleRules }: HosSettings, atMs: number): CycleRule {
  return previousCycleRules?.find(({ endedAt }) => atMs < Date.parse(endedAt))?.cycleRule ?? cycleRule;
}

function sumOnDutyMs(segments: Segments, startMs: number, endMs: number): number {
  return Math.max(0, getTotalsAt(segments, endMs).onDutyMs - getTotalsAt(segments, startMs).onDutyMs);
}

/** `days` are the log days that `segments` cover. */
export function getCycleUsage(segments: Segments, days: Interval[], settings: HosSettings, atMs: number): CycleUsage {
  const { limitMs, dayCount } = CYCLE_LIMITS[getCycleRuleAt(settings, atMs)];
  const oldestDay = days[Math.max(0, findIntervalIndex(days, atMs) - (dayCount - 1))];
  const startMs = Math.max(getTotalsAt(segments, atMs).lastRestartEndMs, oldestDay?.startMs ?? -Infinity);
  return { startMs, onDutyMs: sumOnDutyMs(segments, startMs, atMs), limitMs };
}

/** Lists the days of the cycle that ends at `atMs`, oldest first. */
export function listRecapDays(segments: Segments, cycle: CycleUsage, settings: HosSettings, atMs: number): RecapDay[] {
  const { dayCount } = CYCLE_LIMITS[getCycleRuleAt(settings, atMs)];
  const today = getLogDate(atMs, settings.timezone);
  return listDates(addDays(today, 1 - dayCount), today).map((date) => {
    const { startMs, endMs } = getDayInterval(date, settings.timezone);
    const onDutyMs = sumOnDutyMs(segments, Math.max(startMs, cycle.startMs), Math.min(endMs, atMs));
    return { date, onDutyMs, returnDate: addDays(date, dayCount) };
  });
}
