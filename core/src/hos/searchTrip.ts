import TinyQueue from 'tinyqueue';
import { HOUR_MS, MINUTE_MS } from '../time';
import { getAvailableMs } from './clocks';
import { extendLog, type HosLog } from './hosLog';
import { listRestOptions, type RestOption } from './restOptions';
import { listSecondSplitRests } from './splitGuidance';
import type { HosState } from './types';
import { getHosState } from './usage';

// The search divides a trip into stages of driving, and continues only the most promising partial plans of each.
const STAGE_COUNT = 8;
const MAX_STAGE_MS = 6 * HOUR_MS;
const LONG_TRIP_MS = 24 * HOUR_MS;
const PLANS_PER_STAGE = { shortTrip: 12, longTrip: 4 };

export interface TripRequest {
  drivingMs: number;
  /** On-duty time for stops. It is planned before the driving, where it costs the most. */
  stopsMs: number;
}

export interface RestKinds {
  /** The plan may use a split sleeper. */
  hasSplit: boolean;
  /** The plan must have a restart. Otherwise it must have none. */
  hasRestart: boolean;
}

/** A trip up to the end of `log`. `drivingMs` and `stopsMs` are what is left of it. */
export interface PartialPlan extends TripRequest {
  log: HosLog;
  hos: HosState;
  hasRestart: boolean;
  /** No continuation of this plan arrives before it. */
  earliestArrivalMs: number;
}

/** Driving beyond this shift needs a reset or the rest of a pair, and then a whole one for each further driving limit. */
export function getMinimumRestMs(
  log: HosLog,
  { remainingMs, limitMs, usage }: HosState,
  drivingMs: number,
  kinds: Pick<RestKinds, 'hasSplit'>,
): number {
  const shiftLeftMs = Math.min(remainingMs.drive, remainingMs.window ?? Infinity, remainingMs.onDuty ?? Infinity);
  if (drivingMs <= shiftLeftMs) return 0;
  const { resetMs } = usage.rules.ruleSet;
  const secondRests = kinds.hasSplit ? listSecondSplitRests(log, usage) : [];
  const laterResetCount = Math.ceil((drivingMs - shiftLeftMs) / limitMs.drive) - 1;
  return Math.min(resetMs, ...secondRests.map((rest) => rest.remainingMs)) + laterResetCount * resetMs;
}

/** Adds `rest` and then the stops, or else as much driving as the clocks allow. Returns undefined if they allow none. */
function continuePlan(plan: PartialPlan, rest: RestOption | undefined, kinds: RestKinds): PartialPlan | undefined {
  const restedLog = rest ? extendLog(plan.log, rest.status, rest.endMs - plan.log.endMs) : plan.log;
  const availableMs = getAvailableMs(rest ? getHosState(restedLog).remainingMs : plan.hos.remainingMs);
  const hasStops = plan.stopsMs > 0;
  const possibleDrivingMs = availableMs >= plan.drivingMs ? plan.drivingMs : availableMs - (availableMs % MINUTE_MS);
  if (!hasStops && possibleDrivingMs === 0) return undefined;

  const log = hasStops ? extendLog(restedLog, 'ON', plan.stopsMs) : extendLog(restedLog, 'D', possibleDrivingMs);
  const hos = getHosState(log);
  const drivingMs = hasStops ? plan.drivingMs : plan.drivingMs - possibleDrivingMs;
  const hasRestart = plan.hasRestart || rest?.kind === 'restart';
  const { restartMs, ruleSet } = hos.usage.rules;
  // The restart that is still to come takes the place of at most one reset.
  const dueRestartMs = kinds.hasRestart && !hasRestart ? (restartMs ?? Infinity) - ruleSet.resetMs : 0;
  const earliestArrivalMs = log.endMs + drivingMs + dueRestartMs + getMinimumRestMs(log, hos, drivingMs, kinds);
  const lacksRestart = drivingMs === 0 && dueRestartMs > 0;
  return lacksRestart ? undefined : { log, hos, drivingMs, stopsMs: 0, hasRestart, earliestArrivalMs };
}

function listContinuations(plan: PartialPlan, kinds: RestKinds): PartialPlan[] {
  const nonstopPlan = continuePlan(plan, undefined, kinds);
  if (nonstopPlan?.drivingMs === 0) return [nonstopPlan];
  const restedPlans = listRestOptions(plan.log, plan.hos, plan.drivingMs + plan.stopsMs, kinds.hasSplit)
    .filter(({ kind }) => kind !== 'restart' || kinds.hasRestart)
    .map((rest) => continuePlan(plan, rest, kinds));
  return [nonstopPlan, ...restedPlans].filter((continuation) => continuation !== undefined);
}

/** Finds the earliest arrival by an A* search over the rests, if it is before `deadlineMs`. */
export function searchTrip(
  log: HosLog,
  { drivingMs, stopsMs }: TripRequest,
  kinds: RestKinds,
  deadlineMs: number,
): PartialPlan | undefined {
  const emptyPlan: PartialPlan = {
    log,
    hos: getHosState(log),
    drivingMs,
    stopsMs,
    hasRestart: false,
    earliestArrivalMs: log.endMs,
  };
  const queue = new TinyQueue(
    [{ plan: emptyPlan, index: 0 }],
    (left, right) =>
      left.plan.earliestArrivalMs - right.plan.earliestArrivalMs ||
      left.plan.log.segments.length - right.plan.log.segments.length ||
      left.index - right.index,
  );
  const planCountByStage = new Map<string, number>();
  const stageMs = Math.max(HOUR_MS, Math.min(MAX_STAGE_MS, drivingMs / STAGE_COUNT));
  const maxPlanCount = drivingMs > LONG_TRIP_MS ? PLANS_PER_STAGE.longTrip : PLANS_PER_STAGE.shortTrip;
  let queuedCount = 1;

  for (let plan = queue.pop()?.plan; plan && plan.earliestArrivalMs < deadlineMs; plan = queue.pop()?.plan) {
    if (plan.drivingMs + plan.stopsMs === 0) return plan;
    const stage = `${Math.floor(plan.drivingMs / stageMs)} ${plan.hasRestart}`;
    const planCount = planCountByStage.get(stage) ?? 0;
    if (planCount === maxPlanCount && queue.length > 0) continue;
    planCountByStage.set(stage, Math.min(planCount + 1, maxPlanCount));
    for (const continuation of listContinuations(plan, kinds)) {
      queue.push({ plan: continuation, index: queuedCount });
      queuedCount += 1;
    }
  }
  return undefined;
}
