import type { ClockValues, HosException } from '../schemas';
import { getIntervalAt } from '../time';
import { listClocks } from './clocks';
import { getCycleUsage, getPriorDutyEndMs } from './cycleUsage';
import type { HosLog } from './hosLog';
import { hasLasted } from './rests';
import { EXCEPTION_EXTENSION_MS, SHORT_HAUL_SHIFT_MS } from './ruleSets';
import { getTotalsAt, type Segments } from './segments';
import { getShiftUsage, listRestsUntilReset } from './shiftUsage';
import type { BreakUsage, HosState, HosUsage, RulePeriod, ShiftUsage } from './types';

function getBreakUsage(segments: Segments, atMs: number): BreakUsage {
  const { drivingMs, lastBreakEndMs } = getTotalsAt(segments, atMs);
  return { lastBreakEndMs, drivingMs: drivingMs - getTotalsAt(segments, lastBreakEndMs).drivingMs };
}

/** A claim covers its whole shift, the part before the claim included. */
function listShiftExceptions(log: HosLog, rules: RulePeriod, shift: ShiftUsage, atMs: number): HosException[] {
  const exceptions: HosException[] = [];
  for (const { exception, claimedMs } of log.claims) {
    const isInShift =
      claimedMs >= shift.calculationPointMs && atMs >= getShiftUsage(log, rules, claimedMs).calculationPointMs;
    if (isInShift && rules.ruleSet.extendedClocks[exception]) exceptions.push(exception);
  }
  return exceptions;
}

/** Short haul needs no break, but duty after its 14th hour restores the break for the whole shift. */
function isBreakWaived(
  { segments, rests, endMs }: HosLog,
  { exemptions, ruleSet }: RulePeriod,
  shift: ShiftUsage,
): boolean {
  if (exemptions.includes('BREAK_EXEMPT')) return true;
  if (!exemptions.includes('SHORT_HAUL') || exemptions.includes('WELL_SERVICE')) return false;
  const lastRest = listRestsUntilReset(rests, ruleSet.resetMs, shift.resetEndMs).at(-1);
  const shiftEndMs = lastRest && hasLasted(lastRest, ruleSet.resetMs) ? lastRest.startMs : endMs;
  const releaseDeadlineMs = Math.min(shift.resetEndMs + SHORT_HAUL_SHIFT_MS, shiftEndMs);
  return getTotalsAt(segments, shiftEndMs).onDutyMs === getTotalsAt(segments, releaseDeadlineMs).onDutyMs;
}

export function getUsageAt(log: HosLog, atMs: number): HosUsage {
  const rules = getIntervalAt(log.rulePeriods, atMs);
  const shift = getShiftUsage(log, rules, atMs);
  return {
    rules,
    shift,
    break: getBreakUsage(log.segments, atMs),
    cycle: getCycleUsage(log, rules, atMs),
    exceptions: listShiftExceptions(log, rules, shift, atMs),
    isBreakWaived: isBreakWaived(log, rules, shift),
  };
}

/** Exceptions do not add up: two of them extend a clock once. */
function getLimitMs({ rules: { ruleSet }, exceptions, isBreakWaived }: HosUsage): ClockValues {
  if (exceptions.length === 0 && !isBreakWaived) return ruleSet.limitMs;
  const limitMs = { ...ruleSet.limitMs };
  for (const { clock, durationMs } of listClocks(ruleSet.limitMs)) {
    if (exceptions.some((exception) => ruleSet.extendedClocks[exception]?.includes(clock)))
      limitMs[clock] = durationMs + EXCEPTION_EXTENSION_MS;
  }
  if (isBreakWaived) delete limitMs.break;
  return limitMs;
}

export function getRemainingMs(usage: HosUsage): ClockValues {
  const limitMs = getLimitMs(usage);
  const remainingMs: ClockValues = {
    drive: Math.max(0, limitMs.drive - usage.shift.drivingMs),
    cycle: Math.max(0, limitMs.cycle - usage.cycle.onDutyMs),
  };
  if (limitMs.window !== undefined) remainingMs.window = Math.max(0, limitMs.window - usage.shift.windowMs);
  if (limitMs.onDuty !== undefined) remainingMs.onDuty = Math.max(0, limitMs.onDuty - usage.shift.onDutyMs);
  if (limitMs.break !== undefined) remainingMs.break = Math.max(0, limitMs.break - usage.break.drivingMs);
  return remainingMs;
}

/** Returns the clocks at the end of `log`. */
export function getHosState(log: HosLog): HosState {
  const { endMs } = log;
  const usage = getUsageAt(log, endMs);
  const { lastOnDutyEndMs, lastDrivingEndMs } = getTotalsAt(log.segments, endMs);
  return {
    remainingMs: getRemainingMs(usage),
    limitMs: getLimitMs(usage),
    usage,
    currentRestMs: endMs - lastOnDutyEndMs,
    currentNonDrivingMs: endMs - lastDrivingEndMs,
    currentRestartMs: Math.max(0, endMs - Math.max(lastOnDutyEndMs, getPriorDutyEndMs(log))),
  };
}
