import { getLastItem } from '../collections';
import type { DutyStatus, HosExemption } from '../schemas';
import { findIntervalIndex } from '../time';
import { getAvailableMs } from './clocks';
import { buildHosLog, extendLog, type HosLog } from './hosLog';
import { SHORT_HAUL_SHIFT_MS } from './ruleSets';
import { searchTrip, type TripRequest } from './searchTrip';
import type { HosInput, StatusInterval } from './types';
import { getHosState } from './usage';

/** Simplest first. */
const REST_STRATEGIES = [
  { strategy: 'reset', hasSplit: false, hasRestart: false },
  { strategy: 'restart', hasSplit: false, hasRestart: true },
  { strategy: 'split', hasSplit: true, hasRestart: false },
  { strategy: 'splitAndRestart', hasSplit: true, hasRestart: true },
] as const;
export type RestStrategy = (typeof REST_STRATEGIES)[number]['strategy'];

/** These hold only near one location or for one load, so a plan does not rely on them. */
const LOCAL_EXEMPTIONS: HosExemption[] = ['AGRICULTURAL', 'EMERGENCY', 'WELL_WAITING'];

export interface TripPlan {
  strategy: RestStrategy;
  /** The length of the strategy's restart, or else of a reset. */
  longRestMs: number;
  steps: StatusInterval[];
  arrivalMs: number;
  /** The log with the trip added. */
  log: HosLog;
}

function endExemptions(input: HosInput, exemptions: HosExemption[]): HosInput {
  const { exemptionPeriods = [], evaluatedAt } = input;
  return {
    ...input,
    exemptionPeriods: exemptionPeriods.map((period) => {
      const isOpen = period.endAt === undefined || period.endAt > evaluatedAt;
      return isOpen && exemptions.includes(period.exemption) ? { ...period, endAt: evaluatedAt } : period;
    }),
  };
}

/** Builds the log that a trip of `onDutyMs` continues. Short haul stays only if the trip can end by its 14th hour. */
export function buildPlanningLog(input: HosInput, onDutyMs: number, departureMs = 0): HosLog {
  const buildLogWithout = (exemptions: HosExemption[]): HosLog => {
    const log = buildHosLog(endExemptions(input, exemptions));
    return departureMs > log.endMs ? extendLog(log, getWaitingStatus(log), departureMs - log.endMs) : log;
  };
  const log = buildLogWithout(LOCAL_EXEMPTIONS);
  const { usage, remainingMs } = getHosState(log);
  const fitsShift =
    onDutyMs <= getAvailableMs(remainingMs) && log.endMs + onDutyMs <= usage.shift.resetEndMs + SHORT_HAUL_SHIFT_MS;
  return fitsShift || !usage.rules.exemptions.includes('SHORT_HAUL')
    ? log
    : buildLogWithout([...LOCAL_EXEMPTIONS, 'SHORT_HAUL']);
}

/** A driver who waits stays in the sleeper berth, or else goes off duty. */
export function getWaitingStatus(log: HosLog): DutyStatus {
  return getLastItem(log.segments).status === 'SB' ? 'SB' : 'OFF';
}

/** Lists the statuses of `log` from `startMs` on. */
export function listPlanSteps(log: HosLog, startMs: number): StatusInterval[] {
  const steps: StatusInterval[] = [];
  for (const segment of log.segments.slice(findIntervalIndex(log.segments, startMs - 1) + 1)) {
    const previousStep = steps.at(-1);
    if (previousStep?.status === segment.status) previousStep.endMs = segment.endMs;
    else steps.push({ status: segment.status, startMs: segment.startMs, endMs: segment.endMs });
  }
  return steps;
}

/**
 * Plans a trip from the end of `log` that arrives before `deadlineMs`. A split or a restart is offered only where it
 * arrives sooner than every simpler plan.
 */
export function listTripPlans(log: HosLog, request: TripRequest, deadlineMs = Infinity): TripPlan[] {
  const {
    remainingMs,
    usage: { rules },
  } = getHosState(log);
  const isCycleShort = remainingMs.cycle < request.drivingMs + request.stopsMs;
  const plans: TripPlan[] = [];
  for (const { strategy, ...kinds } of REST_STRATEGIES.filter(({ hasRestart }) => isCycleShort || !hasRestart)) {
    const plan = searchTrip(log, request, kinds, Math.min(deadlineMs, ...plans.map(({ arrivalMs }) => arrivalMs)));
    if (!plan) continue;
    const longRestMs = (kinds.hasRestart ? rules.restartMs : null) ?? rules.ruleSet.resetMs;
    plans.push({
      strategy,
      longRestMs,
      steps: listPlanSteps(plan.log, log.endMs),
      arrivalMs: plan.log.endMs,
      log: plan.log,
    });
  }
  return plans.sort((left, right) => left.arrivalMs - right.arrivalMs);
}

/** Plans a trip from the end of `input`, or from a later `departureMs`, earliest arrival first. */
export function planTrip(input: HosInput, request: TripRequest, departureMs?: number): TripPlan[] {
  return listTripPlans(buildPlanningLog(input, request.drivingMs + request.stopsMs, departureMs), request);
}
