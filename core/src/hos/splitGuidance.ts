import { getDurationMs } from '../time';
import type { HosLog } from './hosLog';
import { getSecondPeriodRule, listSleepers, type SplitPeriod } from './rests';
import { MIN_SPLIT_PERIOD_MS, type SplitRule } from './ruleSets';
import { listShiftPeriods } from './shiftUsage';
import type { HosUsage, RulePeriod } from './types';
import { getUsageAt } from './usage';

/** A rest that is one period of a split sleeper pair. */
interface SplitRest {
  /** OFF means that any rest status counts. */
  status: 'SB' | 'OFF';
  requiredMs: number;
  /** Less than `requiredMs` while that rest is in progress. */
  remainingMs: number;
}

interface SecondSplitRest extends SplitRest {
  firstRest: SplitPeriod;
}

/** Returns how long the driver has rested, up to the end of `log`, in a way that counts as `status`. */
function getRestedMs({ rests, endMs }: HosLog, split: SplitRule, status: SplitRest['status']): number {
  const rest = rests.at(-1);
  const interval = rest && status === 'SB' ? listSleepers(rest, split).at(-1) : rest;
  return interval?.endMs === endMs ? getDurationMs(interval) : 0;
}

/** Lists the shortest rests that can start a pair. */
export function listFirstSplitRests(log: HosLog, { splits }: RulePeriod): SplitRest[] {
  return splits.flatMap((split) => {
    const buildRest = (status: SplitRest['status'], requiredMs: number): SplitRest => ({
      status,
      requiredMs,
      remainingMs: requiredMs - getRestedMs(log, split, status),
    });
    if (split.longSleeperMs === undefined) return [buildRest('SB', MIN_SPLIT_PERIOD_MS)];
    return [buildRest('OFF', MIN_SPLIT_PERIOD_MS), buildRest('SB', split.longSleeperMs)];
  });
}

/** Lists the shortest rest that pairs with each completed period of the shift. */
export function listSecondSplitRests(log: HosLog, { rules, shift }: HosUsage): SecondSplitRest[] {
  return rules.splits.flatMap((split) =>
    listShiftPeriods(log.rests, split, rules.ruleSet.resetMs, log.endMs)
      .filter(({ startMs, endMs }) => startMs >= shift.resetEndMs && endMs < log.endMs)
      .flatMap((firstRest) => {
        const { status, requiredMs } = getSecondPeriodRule(firstRest, split);
        const restedMs = getRestedMs(log, split, status);
        const isSeparateRest = firstRest.endMs < log.endMs - restedMs;
        return isSeparateRest ? [{ firstRest, status, requiredMs, remainingMs: requiredMs - restedMs }] : [];
      }),
  );
}

/** Returns the shortest rest that pairs with the shift's last completed period, unless that pair is complete. */
export function findSecondSplitRest(log: HosLog): SecondSplitRest | undefined {
  const secondRests = listSecondSplitRests(log, getUsageAt(log, log.endMs));
  const lastStartMs = Math.max(...secondRests.map(({ firstRest }) => firstRest.startMs));
  const [shortestRest] = secondRests
    .filter(({ firstRest }) => firstRest.endMs > lastStartMs)
    .sort((left, right) => left.remainingMs - right.remainingMs);
  return shortestRest && shortestRest.remainingMs > 0 ? shortestRest : undefined;
}
