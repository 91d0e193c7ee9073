import type { DutyStatus } from '../schemas';
import { getDayInterval, getLogDate } from '../time';
import { evaluateHos } from './evaluateHos';
import { isRestStatus, SHORT_SPLIT_MS } from './limits';
import { listPendingRests, type PendingRest } from './restProgress';
import { extendLog, findSecondSplitRest } from './splitGuidance';
import type { HosInput, HosResult, StatusInterval } from './types';

const REST_STRATEGIES = ['reset', 'split', 'restart'] as const;
export type RestStrategy = (typeof REST_STRATEGIES)[number];

export interface TripRequest {
  drivingMs: number;
  /** On-duty time for stops. It is planned before the driving, where it costs the most. */
  stopsMs: number;
}

export interface TripPlan {
  strategy: RestStrategy;
  steps: StatusInterval[];
  arrivalMs: number;
}

type Step = [status: DutyStatus, durationMs: number];

function completeRest(hos: HosResult, kind: PendingRest['kind']): Step {
  return ['OFF', listPendingRests(hos, 'OFF').find((rest) => rest.kind === kind)?.remainingMs ?? 0];
}

/** Chooses how to rest when a clock is at 0. `evaluateHos` then decides what that rest restores. */
function chooseRest(log: HosInput, hos: HosResult, strategy: RestStrategy, drivingLeftMs: number): Step {
  const { remainingMs, limitMs } = hos;
  const shiftLeftMs = Math.min(remainingMs.drive, remainingMs.window, remainingMs.cycle);
  if (shiftLeftMs >= drivingLeftMs || (shiftLeftMs > 0 && strategy !== 'split')) return completeRest(hos, 'break');

  const restart = listPendingRests(hos, 'OFF').find(({ kind }) => kind === 'restart');
  if (restart && strategy === 'restart' && remainingMs.cycle < Math.min(drivingLeftMs, limitMs.drive))
    return ['OFF', restart.remainingMs];

  if (remainingMs.cycle === 0) {
    const nowMs = Date.parse(log.evaluatedAt);
    const untilRecapMs = getDayInterval(getLogDate(nowMs, log.timezone), log.timezone).endMs - nowMs;
    return ['OFF', Math.min(untilRecapMs, restart?.remainingMs ?? Infinity)];
  }

  const secondRest = strategy === 'split' && findSecondSplitRest(log);
  if (secondRest) return [secondRest.status, secondRest.remainingMs];
  return shiftLeftMs > 0 ? ['OFF', SHORT_SPLIT_MS - hos.currentRestMs] : completeRest(hos, 'reset');
}

function simulateTrip(
  history: HosInput,
  { drivingMs, stopsMs }: TripRequest,
  strategy: RestStrategy,
  firstSteps: Step[],
): TripPlan {
  const steps: StatusInterval[] = [];
  let log = history;
  const addStep = ([status, durationMs]: Step): void => {
    if (durationMs === 0) return;
    const continuedStep = steps.at(-1)?.status === status ? steps.pop() : undefined;
    const startMs = continuedStep?.startMs ?? Date.parse(log.evaluatedAt);
    log = extendLog(log, status, durationMs);
    steps.push({ status, startMs, endMs: Date.parse(log.evaluatedAt) });
  };

  firstSteps.forEach(addStep);
  addStep(['ON', stopsMs]);
  for (let drivingLeftMs = drivingMs; drivingLeftMs > 0;) {
    const hos = evaluateHos(log, { skipsViolations: true });
    const availableMs = Math.min(drivingLeftMs, ...Object.values(hos.remainingMs));
    addStep(availableMs > 0 ? ['D', availableMs] : chooseRest(log, hos, strategy, drivingLeftMs));
    drivingLeftMs -= availableMs;
  }
  return { strategy, steps, arrivalMs: Date.parse(log.evaluatedAt) };
}

/** Plans a trip from the end of `log` under each rest strategy that makes a difference, earliest arrival first. */
export function planTrip(log: HosInput, request: TripRequest): TripPlan[] {
  const hos = evaluateHos(log, { skipsViolations: true });
  const plans = REST_STRATEGIES.map((strategy) => {
    const immediatePlan = simulateTrip(log, request, strategy, []);
    const presentRest = completeRest(hos, strategy === 'restart' ? 'restart' : 'reset');
    const needsRest = immediatePlan.steps.some(({ status }) => isRestStatus(status));
    if (!needsRest || hos.currentRestMs === 0 || presentRest[1] === 0) return immediatePlan;

    // Finishing a rest before leaving can arrive sooner than leaving at once.
    const restedPlan = simulateTrip(log, request, strategy, [presentRest]);
    return restedPlan.arrivalMs < immediatePlan.arrivalMs ? restedPlan : immediatePlan;
  });

  const stepLists = plans.map(({ steps }) => JSON.stringify(steps));
  return plans
    .filter(({ steps }, index) => stepLists.indexOf(JSON.stringify(steps)) === index)
    .sort((left, right) => left.arrivalMs - right.arrivalMs);
}
