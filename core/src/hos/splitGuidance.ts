import type { DutyStatus } from '../schemas';
import { getDurationMs, toTimestamp, type Interval } from '../time';
import { LONG_SPLIT_MS, RESET_MS, SHORT_SPLIT_MS } from './limits';
import { isReset, listRests } from './rests';
import { buildSegments, getSegmentAt, getTotalsAt } from './segments';
import type { HosInput } from './types';

/** The rest that completes a split sleeper pair. */
interface SecondSplitRest {
  firstRest: Interval;
  /** OFF means that any rest status counts. */
  status: 'SB' | 'OFF';
  requiredMs: number;
  /** Less than `requiredMs` while that rest is in progress. */
  remainingMs: number;
}

/** Returns the shortest rest that pairs with the shift's last completed rest, if that one can be half of a pair. */
export function findSecondSplitRest({ events, evaluatedAt }: HosInput): SecondSplitRest | undefined {
  const nowMs = Date.parse(evaluatedAt);
  const segments = buildSegments(events, nowMs);
  const lastRest = listRests(segments).findLast(({ endMs }) => endMs < nowMs);
  const restedMs = nowMs - getTotalsAt(segments, nowMs).lastOnDutyEndMs;
  if (!lastRest || isReset(lastRest) || restedMs >= RESET_MS) return undefined;

  const current = getSegmentAt(segments, nowMs);
  const elapsedMs = { OFF: restedMs, SB: current.status === 'SB' ? getDurationMs(current) : 0 };
  const firstRest = lastRest.longSleeper ?? lastRest;
  const status = lastRest.longSleeper ? 'OFF' : 'SB';
  const requiredMs = Math.max(status === 'SB' ? LONG_SPLIT_MS : SHORT_SPLIT_MS, RESET_MS - getDurationMs(firstRest));
  const remainingMs = requiredMs - elapsedMs[status];
  return remainingMs > 0 ? { firstRest, status, requiredMs, remainingMs } : undefined;
}

/** Returns `log` continued by `durationMs` of `status`. */
export function extendLog(log: HosInput, status: DutyStatus, durationMs: number): HosInput {
  return {
    ...log,
    events: [...log.events, { status, startAt: log.evaluatedAt }],
    evaluatedAt: toTimestamp(Date.parse(log.evaluatedAt) + durationMs),
  };
}
