import { DAY_MS } from '../time';
import { listRecapDays } from './cycleUsage';
import { extendLog, type HosLog } from './hosLog';
import { getWaitingStatus, listPlanSteps, listTripPlans } from './planTrip';
import { getMinimumRestMs } from './searchTrip';
import type { StatusInterval } from './types';
import { getHosState } from './usage';

export interface LoadTimes {
  emptyDrivingMs: number;
  pickupMs: number;
  loadingMs: number;
  loadedDrivingMs: number;
}

export interface LoadPlan {
  pickupArrivalMs: number;
  deliveryMs: number;
  steps: StatusInterval[];
}

function waitUntil(log: HosLog, endMs: number): HosLog {
  return endMs > log.endMs ? extendLog(log, getWaitingStatus(log), endMs - log.endMs) : log;
}

/** Returns `log` with the earliest trip added, if that ends by `latestEndMs`. */
function addEarliestTrip(log: HosLog, drivingMs: number, latestEndMs: number): HosLog | undefined {
  const [plan] = listTripPlans(log, { drivingMs, stopsMs: 0 }, latestEndMs + 1);
  return plan?.log;
}

function planFromDeparture(
  log: HosLog,
  load: LoadTimes,
  departureMs: number,
  { latestPickupMs = Infinity, latestDeliveryMs = Infinity } = {},
): LoadPlan | undefined {
  const arrivedLog = addEarliestTrip(waitUntil(log, departureMs), load.emptyDrivingMs, latestPickupMs);
  if (!arrivedLog) return undefined;
  const loadedLog = extendLog(waitUntil(arrivedLog, load.pickupMs), 'ON', load.loadingMs);
  const deliveredLog = addEarliestTrip(loadedLog, load.loadedDrivingMs, latestDeliveryMs);
  if (!deliveredLog) return undefined;
  return {
    pickupArrivalMs: arrivedLog.endMs,
    deliveryMs: deliveredLog.endMs,
    steps: listPlanSteps(deliveredLog, log.endMs),
  };
}

/** Plans the drive to a pickup and the loaded trip. Spare time is a rest before leaving or at the pickup, whichever delivers sooner. */
export function planLoad(log: HosLog, load: LoadTimes): LoadPlan {
  const earlyPlan = planFromDeparture(log, load, log.endMs);
  if (!earlyPlan) throw new RangeError(`no plan exists for load ${JSON.stringify(load)}`);
  if (earlyPlan.pickupArrivalMs >= load.pickupMs || load.emptyDrivingMs === 0) return earlyPlan;
  const latePlan = planFromDeparture(log, load, load.pickupMs - load.emptyDrivingMs, {
    latestPickupMs: load.pickupMs,
    latestDeliveryMs: earlyPlan.deliveryMs,
  });
  return latePlan ?? earlyPlan;
}

/** Estimates the result of `planLoad` from the present clocks, without a search. It decides which drivers are planned first. */
export function estimateDeliveryMs(
  log: HosLog,
  { emptyDrivingMs, pickupMs, loadingMs, loadedDrivingMs }: LoadTimes,
): number {
  const hos = getHosState(log);
  const {
    restartMs,
    ruleSet: { resetMs },
  } = hos.usage.rules;
  const drivingMs = emptyDrivingMs + loadedDrivingMs;
  const restInProgressMs = hos.currentRestMs < resetMs ? hos.currentRestMs : 0;
  const shiftRestMs = Math.max(0, getMinimumRestMs(log, hos, drivingMs, { hasSplit: false }) - restInProgressMs);
  const cycleLeftMs = hos.remainingMs.cycle + (listRecapDays(log, hos.usage)[0]?.onDutyMs ?? 0);
  const cycleRestMs = cycleLeftMs < drivingMs + loadingMs ? (restartMs ?? DAY_MS) - hos.currentRestartMs : 0;
  const loadedResetCount = Math.max(0, Math.ceil(loadedDrivingMs / hos.limitMs.drive) - 1);
  const restedTripMs = loadingMs + loadedDrivingMs + loadedResetCount * resetMs;
  const tripFromNowMs = drivingMs + loadingMs + Math.max(shiftRestMs, cycleRestMs);
  return Math.max(log.endMs + tripFromNowMs, pickupMs + restedTripMs);
}
