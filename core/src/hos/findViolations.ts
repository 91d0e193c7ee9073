import type { HosRule } from '../schemas';
import { getIntervalAt, toTimestamp } from '../time';
import { getAvailableMs, getClockRule, listClocks } from './clocks';
import type { HosLog } from './hosLog';
import type { HosUsage, HosViolation, StatusInterval } from './types';
import { getRemainingMs, getUsageAt } from './usage';

/** Divides the segments at the start of each log day, where the cycle can regain hours. */
function listStatusIntervals({ segments, days }: HosLog): StatusInterval[] {
  const intervals: StatusInterval[] = [];
  for (const { status, startMs, endMs } of segments.slice(1)) {
    for (let partStartMs = startMs; partStartMs < endMs;) {
      const partEndMs = Math.min(endMs, getIntervalAt(days, partStartMs).endMs);
      intervals.push({ status, startMs: partStartMs, endMs: partEndMs });
      partStartMs = partEndMs;
    }
  }
  return intervals;
}

function filterExhaustedRules(rules: HosRule[], usage: HosUsage): HosRule[] {
  const exhaustedRules = listClocks(getRemainingMs(usage))
    .filter(({ durationMs }) => durationMs === 0)
    .map(({ clock }) => getClockRule(usage.rules.ruleSet, clock));
  return rules.filter((rule) => exhaustedRules.includes(rule));
}

/** Returns one violation for each time that driving continues with a clock at 0, until that clock is positive again. */
export function findViolations(log: HosLog): HosViolation[] {
  const violations: { rule: HosRule; startMs: number }[] = [];
  let exceededRules: HosRule[] = [];
  let previousStartMs = -Infinity;

  for (const { status, startMs, endMs } of listStatusIntervals(log)) {
    if (status !== 'D' && exceededRules.length === 0) continue;
    const usage = getUsageAt(log, startMs);
    if (exceededRules.length > 0) {
      exceededRules = filterExhaustedRules(exceededRules, usage);
      // Where a pair's short period counts against the window, that window can reopen and close within one rest.
      const { pairedAtMs } = usage.shift;
      if (pairedAtMs !== null && pairedAtMs > previousStartMs)
        exceededRules = filterExhaustedRules(exceededRules, getUsageAt(log, pairedAtMs));
    }
    previousStartMs = startMs;

    const remainingMs = getRemainingMs(usage);
    if (status !== 'D' || usage.rules.isSuspended || startMs + getAvailableMs(remainingMs) >= endMs) continue;
    for (const { clock, durationMs } of listClocks(remainingMs)) {
      const rule = getClockRule(usage.rules.ruleSet, clock);
      if (startMs + durationMs >= endMs || exceededRules.includes(rule)) continue;
      exceededRules.push(rule);
      violations.push({ rule, startMs: startMs + durationMs });
    }
  }
  return violations
    .sort((left, right) => left.startMs - right.startMs)
    .map(({ rule, startMs }) => ({ rule, startedAt: toTimestamp(startMs) }));
}

/** Sums the driving from the start of a violation until its clock is positive again. */
export function sumDrivingOverLimitMs(log: HosLog, { rule, startedAt }: HosViolation): number {
  const violationMs = Date.parse(startedAt);
  let drivingMs = 0;
  for (const { status, startMs, endMs } of listStatusIntervals(log)) {
    if (endMs <= violationMs) continue;
    if (startMs > violationMs && filterExhaustedRules([rule], getUsageAt(log, startMs)).length === 0) break;
    if (status === 'D') drivingMs += endMs - Math.max(startMs, violationMs);
  }
  return drivingMs;
}
