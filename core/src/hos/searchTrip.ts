import TinyQueue from 'tinyqueue';
import { HOUR_MS, MINUTE_MS } from '../time';
import { getAvailableMs } from './clocks';
import { extendLog, type HosLog } from './hosLog';
import { listRestOptions } from './restOptions';
import type { HosState } from './types';
import { getHosState } from './usage';

/** Bounds the search of a long trip: it continues only this many partial plans with the same whole hours left. */
const MAX_PLANS_PER_HOUR = 6;

export interface TripRequest {
  drivingMs: number;
  /** On-duty time for stops. It is planned before the driving, where it costs the most. */
  stopsMs: number;
}

export interface RestKinds {
  hasSplit: boolean;
  hasRestart: boolean;
}

/** A trip up to the end of `log`. `drivingMs` and `stopsMs` are what is left of it. */
export interface PartialPlan extends TripRequest {
  log: HosLog;
  hasRestart: boolean;
  /** No continuation of this plan arrives before it. */
  earliestArrivalMs: number;
}

/** Each full driving limit that is left needs a reset, or a pair of the same length, before more driving. */
function estimateArrivalMs(nowMs: number, drivingMs: number, { limitMs, usage }: HosState): number {
  const resetCount = Math.max(0, Math.ceil(drivingMs / limitMs.drive) - 1);
  return nowMs + drivingMs + resetCount * usage.rules.ruleSet.resetMs;
}

/** Adds the stops, or else as much driving as the clocks of `hos` allow. Returns undefined if they allow none. */
function addWork(plan: PartialPlan, hos: HosState): PartialPlan | undefined {
  const availableMs = getAvailableMs(hos.remainingMs);
  const hasStops = plan.stopsMs > 0;
  const possibleDrivingMs = availableMs >= plan.drivingMs ? plan.drivingMs : availableMs - (availableMs % MINUTE_MS);
  if (!hasStops && possibleDrivingMs === 0) return undefined;

  const log = hasStops ? extendLog(plan.log, 'ON', plan.stopsMs) : extendLog(plan.log, 'D', possibleDrivingMs);
  const drivingMs = hasStops ? plan.drivingMs : plan.drivingMs - possibleDrivingMs;
  return {
    log,
    drivingMs,
    stopsMs: 0,
    hasRestart: plan.hasRestart,
    earliestArrivalMs: estimateArrivalMs(log.endMs, drivingMs, hos),
  };
}

function listContinuations(plan: PartialPlan, allowed: RestKinds): PartialPlan[] {
  const hos = getHosState(plan.log);
  const nonstopPlan = addWork(plan, hos);
  if (nonstopPlan?.drivingMs === 0) return [nonstopPlan];
  const restedPlans = listRestOptions(plan.log, hos, plan.drivingMs + plan.stopsMs, allowed.hasSplit)
    .filter(({ kind }) => kind !== 'restart' || allowed.hasRestart)
    .map(({ kind, status, endMs }) => {
      const log = extendLog(plan.log, status, endMs - plan.log.endMs);
      return addWork({ ...plan, log, hasRestart: plan.hasRestart || kind === 'restart' }, getHosState(log));
    });
  return [nonstopPlan, ...restedPlans].filter((continuation) => continuation !== undefined);
}

/** Finds the earliest arrival by an A* search over the rests, if it is before `deadlineMs`. */
export function searchTrip(
  log: HosLog,
  { drivingMs, stopsMs }: TripRequest,
  allowed: RestKinds,
  deadlineMs: number,
): PartialPlan | undefined {
  const emptyPlan: PartialPlan = { log, drivingMs, stopsMs, hasRestart: false, earliestArrivalMs: log.endMs };
  const queue = new TinyQueue(
    [{ plan: emptyPlan, index: 0 }],
    (left, right) =>
      left.plan.earliestArrivalMs - right.plan.earliestArrivalMs ||
      left.plan.drivingMs - right.plan.drivingMs ||
      left.index - right.index,
  );
  const planCountByHoursLeft = new Map<number, number>();
  let queuedCount = 1;

  for (let plan = queue.pop()?.plan; plan && plan.earliestArrivalMs < deadlineMs; plan = queue.pop()?.plan) {
    if (plan.drivingMs + plan.stopsMs === 0) return plan;
    const hoursLeft = Math.floor(plan.drivingMs / HOUR_MS);
    const planCount = planCountByHoursLeft.get(hoursLeft) ?? 0;
    if (planCount === MAX_PLANS_PER_HOUR && queue.length > 0) continue;
    planCountByHoursLeft.set(hoursLeft, Math.min(planCount + 1, MAX_PLANS_PER_HOUR));
    for (const continuation of listContinuations(plan, allowed)) {
      queue.push({ plan: continuation, index: queuedCount });
      queuedCount += 1;
    }
  }
  return undefined;
}
