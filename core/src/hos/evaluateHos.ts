import { getDayInterval, getLogDate, listDates } from '../time';
import { getCycleUsage, listRecapDays } from './cycleUsage';
import { findViolations } from './findViolations';
import { DRIVE_BEFORE_BREAK_MS, DRIVE_LIMIT_MS, EXCEPTION_EXTENSION_MS, WINDOW_LIMIT_MS } from './limits';
import { listRests } from './rests';
import { buildSegments, getTotalsAt, parseInstant, type Segments } from './segments';
import { getShiftUsage } from './shiftUsage';
import type { BreakUsage, ClockValues, HosInput, HosResult, HosUsage } from './types';

function getBreakUsage(segments: Segments, atMs: number): BreakUsage {
  const { drivingMs, lastBreakEndMs } = getTotalsAt(segments, atMs);
  return { lastBreakEndMs, drivingMs: drivingMs - getTotalsAt(segments, lastBreakEndMs).drivingMs };
}

/** The two exceptions do not add up: with both, the window is still 16 hours. */
function getLimitMs({ exceptions, cycle }: HosUsage): ClockValues {
  return {
    drive: DRIVE_LIMIT_MS + (exceptions.includes('ADVERSE_CONDITIONS') ? EXCEPTION_EXTENSION_MS : 0),
    window: WINDOW_LIMIT_MS + (exceptions.length > 0 ? EXCEPTION_EXTENSION_MS : 0),
    break: DRIVE_BEFORE_BREAK_MS,
    cycle: cycle.limitMs,
  };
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
export function evaluateHos(input: HosInput, { skipsViolations = false } = {}): HosResult {
  const { events, timezone, previousCycleRules = [], exceptionClaims = [] } = input;
  const endMs = parseInstant('evaluatedAt', input.evaluatedAt);
  const segments = buildSegments(events, endMs);
  const rests = listRests(segments);
  const dates = listDates(getLogDate(segments[0].endMs, timezone), getLogDate(endMs, timezone));
  const days = dates.map((date) => getDayInterval(date, timezone));

  const claims = exceptionClaims
    .map(({ exception, claimedAt }) => ({ exception, claimedMs: parseInstant('claimedAt', claimedAt) }))
    .filter(({ claimedMs }) => claimedMs <= endMs);

  const getUsageAt = (atMs: number): HosUsage => {
    const shift = getShiftUsage(segments, rests, atMs);
    // A claim covers its whole shift, the part before the claim included.
    const shiftClaims = claims.filter(
      ({ claimedMs }) =>
        claimedMs >= shift.calculationPointMs && atMs >= getShiftUsage(segments, rests, claimedMs).calculationPointMs,
    );
    return {
      shift,
      break: getBreakUsage(segments, atMs),
      cycle: getCycleUsage(segments, days, input, atMs),
      exceptions: shiftClaims.map(({ exception }) => exception),
    };
  };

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
    violations: skipsViolations
      ? []
      : findViolations(segments, boundariesMs, (atMs) => getRemainingMs(getUsageAt(atMs))),
    usage,
    recap: listRecapDays(segments, usage.cycle, input, endMs),
    currentRestMs: endMs - getTotalsAt(segments, endMs).lastOnDutyEndMs,
    currentNonDrivingMs: endMs - getTotalsAt(segments, endMs).lastDrivingEndMs,
  };
}
