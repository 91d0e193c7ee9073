import { getDurationMs, type Interval } from '../time';
import { isRestStatus, LONG_SPLIT_MS, RESET_MS, SHORT_SPLIT_MS } from './limits';
import type { Segments } from './segments';

/** At least 2 consecutive hours of OFF, SB and PC. */
export interface Rest extends Interval {
  /** The first 7 or more consecutive hours of SB within the rest. */
  longSleeper: Interval | null;
}

/** A possible member of a split sleeper pair. */
export interface SplitPeriod extends Interval {
  isLong: boolean;
}

export function isReset(rest: Interval): boolean {
  return getDurationMs(rest) >= RESET_MS;
}

export function listRests(segments: Segments): Rest[] {
  const rests: Rest[] = [];
  for (const { status, startMs, endMs } of segments) {
    if (!isRestStatus(status)) continue;
    const longSleeper = status === 'SB' && endMs - startMs >= LONG_SPLIT_MS ? { startMs, endMs } : null;
    const previous = rests.at(-1);
    if (previous?.endMs === startMs) {
      previous.endMs = endMs;
      previous.longSleeper ??= longSleeper;
    } else {
      rests.push({ startMs, endMs, longSleeper });
    }
  }
  return rests.filter((rest) => getDurationMs(rest) >= SHORT_SPLIT_MS);
}

/** Returns `rest` as it was at `atMs`, or null if it had not lasted 2 hours by then. */
export function truncateRest(rest: Rest, atMs: number): Rest | null {
  if (rest.endMs <= atMs) return rest;
  if (atMs - rest.startMs < SHORT_SPLIT_MS) return null;
  const sleeper = rest.longSleeper && { ...rest.longSleeper, endMs: Math.min(rest.longSleeper.endMs, atMs) };
  return {
    startMs: rest.startMs,
    endMs: atMs,
    longSleeper: sleeper && getDurationMs(sleeper) >= LONG_SPLIT_MS ? sleeper : null,
  };
}

/** A reset is one period. A shorter rest is a short period as a whole, and its SB interval alone is the long one. */
export function listSplitPeriods(rest: Rest): SplitPeriod[] {
  const { startMs, endMs, longSleeper } = rest;
  if (isReset(rest) || !longSleeper) return [{ startMs, endMs, isLong: longSleeper !== null }];
  return [
    { startMs, endMs, isLong: false },
    { ...longSleeper, isLong: true },
  ];
}

/** 49 CFR 395.1(g)(1)(ii) */
export function isSplitPair(first: SplitPeriod, second: SplitPeriod): boolean {
  const totalMs = getDurationMs(first) + getDurationMs(second);
  return totalMs >= RESET_MS && first.endMs < second.startMs && (first.isLong || second.isLong);
}
