import { sumBy } from '../collections';
import type { CycleRule, PriorDutyDay } from '../schemas';
import { addDays, getDayInterval, getDayStartMs, getLogDate, listDates, type Interval } from '../time';
import { CYCLE_LIMITS, RESTART_MS } from './limits';
import { findIntervalIndex, getTotalsAt, type Segments } from './segments';
import type { CycleUsage, HosInput, HosSettings, RecapDay } from './types';

function getCycleRuleAt({ cycleRule, previousCycleRules }: HosSettings, atMs: number): CycleRule {
  return previousCycleRules?.find(({ endedAt }) => atMs < Date.parse(endedAt))?.cycleRule ?? cycleRule;
}

function sumOnDutyMs(segments: Segments, startMs: number, endMs: number): number {
  return Math.max(0, getTotalsAt(segments, endMs).onDutyMs - getTotalsAt(segments, startMs).onDutyMs);
}

/** Lists the days from before the log that count at `atMs`. Only a restart that began after them removes them. */
function listCountedPriorDays(
  segments: Segments,
  { priorDuty = [], timezone }: HosInput,
  dayCount: number,
  atMs: number,
): PriorDutyDay[] {
  const workedDays = priorDuty.filter(({ onDutyMs }) => onDutyMs > 0);
  const isBeforeRestart = ({ date }: PriorDutyDay): boolean =>
    getDayInterval(date, timezone).endMs + RESTART_MS <= getTotalsAt(segments, atMs).lastRestartEndMs;
  return workedDays.every(isBeforeRestart)
    ? []
    : workedDays.filter(({ date }) => atMs < getDayStartMs(addDays(date, dayCount), timezone));
}

/** `days` are the log days that `segments` cover. */
export function getCycleUsage(segments: Segments, days: Interval[], input: HosInput, atMs: number): CycleUsage {
  const { limitMs, dayCount } = CYCLE_LIMITS[getCycleRuleAt(input, atMs)];
  const oldestDay = days[Math.max(0, findIntervalIndex(days, atMs) - (dayCount - 1))];
  const startMs = Math.max(getTotalsAt(segments, atMs).lastRestartEndMs, oldestDay?.startMs ?? -Infinity);
  const priorMs = sumBy(listCountedPriorDays(segments, input, dayCount, atMs), (day) => day.onDutyMs);
  return { startMs, onDutyMs: priorMs + sumOnDutyMs(segments, startMs, atMs), limitMs };
}

/** Lists the days of the cycle that ends at `atMs`, oldest first. */
export function listRecapDays(segments: Segments, cycle: CycleUsage, input: HosInput, atMs: number): RecapDay[] {
  const { dayCount } = CYCLE_LIMITS[getCycleRuleAt(input, atMs)];
  const today = getLogDate(atMs, input.timezone);
  const priorDays = listCountedPriorDays(segments, input, dayCount, atMs);
  return listDates(addDays(today, 1 - dayCount), today).map((date) => {
    const { startMs, endMs } = getDayInterval(date, input.timezone);
    const priorMs = priorDays.find((day) => day.date === date)?.onDutyMs ?? 0;
    const onDutyMs = priorMs + sumOnDutyMs(segments, Math.max(startMs, cycle.startMs), Math.min(endMs, atMs));
    return { date, onDutyMs, returnDate: addDays(date, dayCount) };
  });
}
