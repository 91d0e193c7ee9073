import { toTimestamp } from '../time';
import { CLOCK_NAMES, RULE_BY_CLOCK } from './limits';
import { getSegmentAt, type Segments } from './segments';
import type { ClockName, ClockValues, HosViolation } from './types';

/**
 * Returns one violation for each time that driving continues with a clock at 0, until that clock is positive again.
 * `boundariesMs` are the ordered instants at which the status changes or a clock can rise during D, then the log's end.
 */
export function findViolations(
  segments: Segments,
  boundariesMs: number[],
  getRemainingMs: (atMs: number) => ClockValues,
): HosViolation[] {
  const violations: { clock: ClockName; startMs: number }[] = [];
  const exceededClocks = new Set<ClockName>();

  boundariesMs.forEach((startMs, index) => {
    const durationMs = (boundariesMs[index + 1] ?? startMs) - startMs;
    const isDriving = getSegmentAt(segments, startMs).status === 'D';
    if (!isDriving && exceededClocks.size === 0) return;

    const remainingMs = getRemainingMs(startMs);
    for (const clock of CLOCK_NAMES) {
      if (remainingMs[clock] > 0) exceededClocks.delete(clock);
      if (isDriving && remainingMs[clock] < durationMs && !exceededClocks.has(clock)) {
        exceededClocks.add(clock);
        violations.push({ clock, startMs: startMs + remainingMs[clock] });
      }
    }
  });

  return violations
    .sort((left, right) => left.startMs - right.startMs)
    .map(({ clock, startMs }) => ({ rule: RULE_BY_CLOCK[clock], startedAt: toTimestamp(startMs) }));
}
