import { getLastItem, sumBy } from '../collections';
import type { PriorDutyDay } from '../schemas';
import { addDays, countDaysBetween, findIntervalIndex, getDayInterval, getIntervalAt, listDates } from '../time';
import type { HosLog } from './hosLog';
import { hasLasted, type Rest } from './rests';
import { getTotalsAt, type Segments } from './segments';
import type { CycleUsage, HosUsage, RecapDay, RulePeriod } from './types';

/** Returns the end of the last rest that had lasted `restartMs` by `atMs`, unless it ended before `sinceMs`. */
function findRestartEndMs(rests: Rest[], restartMs: number | null, sinceMs: number, atMs: number): number | undefined {
  if (restartMs === null) return undefined;
  for (let index = findIntervalIndex(rests, atMs); index >= 0; index -= 1) {
    const rest = rests[index];
    if (!rest || rest.endMs < sinceMs) break;
    if (hasLasted(rest, restartMs, atMs)) return Math.min(rest.endMs, atMs);
  }
  return undefined;
}

/** The hours of a day from before the log are assumed to last until that day's end. */
export function getPriorDutyEndMs({ priorDays }: HosLog): number {
  return Math.max(...priorDays.map(({ endMs }) => endMs));
}

/** Lists the days from before the log that count at `atMs`. Only a restart that began after them removes them. */
function listCountedPriorDays(log: HosLog, { ruleSet, restartMs }: RulePeriod, atMs: number): PriorDutyDay[] {
  if (log.priorDays.length === 0) return log.priorDays;
  const earliestRestartEndMs = getPriorDutyEndMs(log) + (restartMs ?? 0);
  const restartEndMs = findRestartEndMs(log.rests, restartMs, earliestRestartEndMs, atMs) ?? -Infinity;
  if (restartEndMs >= earliestRestartEndMs) return [];
  const today = getIntervalAt(log.days, atMs).date;
  return log.priorDays.filter(({ date }) => countDaysBetween(date, today) < ruleSet.dayCount);
}

function sumOnDutyMs(segments: Segments, startMs: number, endMs: number): number {
  return Math.max(0, getTotalsAt(segments, endMs).onDutyMs - getTotalsAt(segments, startMs).onDutyMs);
}

export function getCycleUsage(log: HosLog, rules: RulePeriod, atMs: number): CycleUsage {
  const { segments, rests, days } = log;
  const { dayCount, limitMs } = rules.ruleSet;
  const oldestDay = days[Math.max(0, findIntervalIndex(days, atMs) - (dayCount - 1))] ?? days[0];
  const startMs = findRestartEndMs(rests, rules.restartMs, oldestDay.startMs, atMs) ?? oldestDay.startMs;
  const priorMs = sumBy(listCountedPriorDays(log, rules, atMs), (day) => day.onDutyMs);
  return { startMs, onDutyMs: priorMs + sumOnDutyMs(segments, startMs, atMs), limitMs: limitMs.cycle };
}

/** Lists the days of the cycle that ends with the log, oldest first. */
export function listRecapDays(log: HosLog, { rules, cycle }: HosUsage): RecapDay[] {
  const { dayCount } = rules.ruleSet;
  const today = getLastItem(log.days).date;
  const priorDays = listCountedPriorDays(log, rules, log.endMs);
  return listDates(addDays(today, 1 - dayCount), today).map((date) => {
    const { startMs, endMs } = getDayInterval(date, log.calendar);
    const priorMs = priorDays.find((day) => day.date === date)?.onDutyMs ?? 0;
    const onDutyMs = priorMs + sumOnDutyMs(log.segments, Math.max(startMs, cycle.startMs), Math.min(endMs, log.endMs));
    return { date, onDutyMs, returnDate: addDays(date, dayCount) };
  });
}
