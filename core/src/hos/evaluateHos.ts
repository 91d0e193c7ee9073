import { getDayInterval, getLogDate, listDates } from '../time';
import { getCycleUsage, listRecapDays } from './cycleUsage';
import { findViolations } from './findViolations';
import { DRIVE_BEFORE_BREAK_MS, DRIVE_LIMIT_MS, WINDOW_LIMIT_MS } from './limits';
import { listRests } from './rests';
import { buildSegments, getTotalsAt, parseInstant, type Segments } from './segments';
import { getShiftUsage } from './shiftUsage';
import type { BreakUsage, ClockValues, HosInput, HosResult, HosUsage } from './types';

function getBreakUsage(segments: Segments, atMs: number): BreakUsage {
  const { drivingMs, lastBreakEndMs } = getTotalsAt(segments, atMs);
  return { lastBreakEndMs, drivingMs: drivingMs - getTotalsAt(segments, lastBreakEndMs).drivingMs };
}

function getLimitMs(usage: HosUsage): ClockValues {
  return { drive: DRIVE_LIMIT_MS, window: WINDOW_LIMIT_MS, break: DRIVE_BEFORE_BREAK_MS, cycle: usage.cycle.limitMs };
}

function getRemainingMs(usage: HosUsage): ClockValues {
  const limitMs = getLimitMs(usage);
  return {
    drive: Math.max(0, limitMs.drive - usage.shift.drivingMs),
    window: Math.max(0, limitMs.window - usage.shift.windowMs),
    break: Math.max(0, limitMs.break - usage.break.drivingMs),
    cycle: Math.max(0, limitMs.cycle - usage.cycle.onDutyMs),
  };
}

/** Applies the property-carrying hours-of-service rules (49 CFR 395.3 and 395.1(g)(1)) to a log. */
export function evaluateHos(input: HosInput): HosResult {
  const { events, timezone, previousCycleRules = [] } = input;
  const endMs = parseInstant('evaluatedAt', input.evaluatedAt);
  const segments = buildSegments(events, endMs);
  const rests = listRests(segments);
  const dates = listDates(getLogDate(segments[0].endMs, timezone), getLogDate(endMs, timezone));
  const days = dates.map((date) => getDayInterval(date, timezone));

  const getUsageAt = (atMs: number): HosUsage => ({
    shift: getShiftUsage(segments, rests, atMs),
    break: getBreakUsage(segments, atMs),
    cycle: getCycleUsage(segments, days, input, atMs),
  });

  const boundariesMs = [
    ...segments.map((segment) => segment.endMs),
    ...days.map((day) => day.endMs),
    ...previousCycleRules.map(({ endedAt }) => Date.parse(endedAt)),
  ]
    .filter((boundaryMs) => boundaryMs <= endMs)
    .sort((left, right) => left - right);

  const usage = getUsageAt(endMs);
  return {
    remainingMs: getRemainingMs(usage),
    limitMs: getLimitMs(usage),
    violations: findViolations(segments, boundariesMs, (atMs) => getRemainingMs(getUsageAt(atMs))),
    usage,
    recap: listRecapDays(segments, usage.cycle, input, endMs),
    currentRestMs: endMs - getTotalsAt(segments, endMs).lastOnDutyEndMs,
    currentNonDrivingMs: endMs - getTotalsAt(segments, endMs).lastDrivingEndMs,
  };
}
