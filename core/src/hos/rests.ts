import { isRestStatus } from '../schemas';
import { getDurationMs, type Interval } from '../time';
import { MIN_SPLIT_PERIOD_MS, type SplitRule } from './ruleSets';
import type { Segment } from './segments';

/** Consecutive time in OFF, SB and PC. */
export interface Rest extends Interval {
  sleepers: Interval[];
  /** Consecutive time in SB or waiting at a well. */
  wellRests: Interval[];
}

/** A possible member of a split sleeper pair. */
export interface SplitPeriod extends Interval {
  isLong: boolean;
}

function appendInterval(intervals: Interval[], { startMs, endMs }: Interval): Interval[] {
  const previous = intervals.at(-1);
  if (previous?.endMs !== startMs) return [...intervals, { startMs, endMs }];
  return [...intervals.slice(0, -1), { startMs: previous.startMs, endMs }];
}

/** Adds the log's next segment to `rests`. It changes no element, so copies of the array can share them. */
export function addSegmentToRests(rests: Rest[], segment: Segment): void {
  const openRest = rests[rests.length - 1]?.endMs === segment.startMs ? rests.pop() : undefined;
  if (!isRestStatus(segment.status)) {
    if (openRest && getDurationMs(openRest) >= MIN_SPLIT_PERIOD_MS) rests.push(openRest);
    return;
  }
  const sleepers = openRest?.sleepers ?? [];
  const wellRests = openRest?.wellRests ?? [];
  const isSleeper = segment.status === 'SB';
  rests.push({
    startMs: openRest?.startMs ?? segment.startMs,
    endMs: segment.endMs,
    sleepers: isSleeper ? appendInterval(sleepers, segment) : sleepers,
    wellRests: isSleeper || segment.isWaitingAtWell ? appendInterval(wellRests, segment) : wellRests,
  });
}

/** Returns true when `interval` had lasted `durationMs` by `atMs`. */
export function hasLasted({ startMs, endMs }: Interval, durationMs: number, atMs = Infinity): boolean {
  return Math.min(endMs, atMs) - startMs >= durationMs;
}

function truncatePeriod({ startMs, endMs }: Interval, atMs: number, isLong: boolean): SplitPeriod {
  return { startMs, endMs: Math.min(endMs, atMs), isLong };
}

/** Lists the parts of `rest` that count as SB under `split`. */
export function listSleepers({ sleepers, wellRests }: Rest, split: SplitRule): Interval[] {
  return split.acceptsWaiting ? wellRests : sleepers;
}

/**
 * Lists the periods that `rest` had at `atMs`. In a split with a long period, a reset is one period. A shorter rest is
 * a short period as a whole, and its SB interval alone is the long one.
 */
export function listSplitPeriods(rest: Rest, split: SplitRule, resetMs: number, atMs = Infinity): SplitPeriod[] {
  const { longSleeperMs } = split;
  if (longSleeperMs === undefined) {
    return listSleepers(rest, split)
      .filter((sleeper) => hasLasted(sleeper, MIN_SPLIT_PERIOD_MS, atMs))
      .map((sleeper) => truncatePeriod(sleeper, atMs, false));
  }
  if (!hasLasted(rest, MIN_SPLIT_PERIOD_MS, atMs)) return [];
  const longSleeper = rest.sleepers.find((sleeper) => hasLasted(sleeper, longSleeperMs, atMs));
  if (!longSleeper) return [truncatePeriod(rest, atMs, false)];
  if (hasLasted(rest, resetMs, atMs)) return [truncatePeriod(rest, atMs, true)];
  return [truncatePeriod(rest, atMs, false), truncatePeriod(longSleeper, atMs, true)];
}

/** Returns the shortest rest that pairs with `first`. OFF means that any rest status counts. */
export function getSecondPeriodRule(
  first: SplitPeriod,
  split: SplitRule,
): { status: 'SB' | 'OFF'; requiredMs: number } {
  const missingMs = Math.max(MIN_SPLIT_PERIOD_MS, split.totalMs - getDurationMs(first));
  if (first.isLong) return { status: 'OFF', requiredMs: missingMs };
  return { status: 'SB', requiredMs: Math.max(missingMs, split.longSleeperMs ?? 0) };
}

export function isSplitPair(first: SplitPeriod, second: SplitPeriod, split: SplitRule): boolean {
  const hasRequiredSleeper = split.longSleeperMs === undefined || first.isLong || second.isLong;
  return (
    hasRequiredSleeper &&
    first.endMs < second.startMs &&
    hasLasted(second, getSecondPeriodRule(first, split).requiredMs)
  );
}
