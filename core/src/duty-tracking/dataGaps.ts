import { DIAGNOSTIC, MALFUNCTION } from '../eld-fields';
import type { EngineSample, StoredEngineRecord } from '../protocols';
import { isSpecialStatus } from '../schemas';
import { MINUTE_MS } from '../time';
import { createDataGap, getOpenGap, type DataGap } from './engineState';
import { clearFault, continueOutage, raiseFault } from './faults';
import { measureMiles, measureRunningMs } from './sampleValidation';
import { markPowerCycle } from './specialStatusRules';
import { createDutyProfile, getOperator, type DutyState } from './state';
import { endDrivingPeriod } from './statusRules';
import { ENGINE_HOURS_RESOLUTION_MS, MAX_FIX_AGE_MS, SAMPLE_TIMEOUT_MS } from './thresholds';
import { getValidFix, type Transition } from './transition';

const MAX_GAP_COUNT = 10;
const MAX_MOVE_COUNT = 20;
/** PC or YM that was chosen this shortly before the link returned was chosen for the present move. */
const SELECTION_GRACE_MS = 5 * MINUTE_MS;
// 49 CFR 395 Appendix A 4.6.1.1: the ELD must work within 1 minute of an engine start.
const MAX_STARTUP_DELAY_MS = MINUTE_MS;

export function markStopped({ state }: Transition, sinceMs: number): void {
  const operator = getOperator(state);
  state.engine.isMoving = false;
  if (operator.status === 'D') operator.stopTimerStartMs ??= Math.max(sinceMs, operator.statusSinceMs);
}

/** Notes when the operator's own log covers the vehicle's motion, so that stored records do not report it twice. */
export function trackLoggedMove({ state, nowMs }: Transition): void {
  const gap = getOpenGap(state.engine);
  if (!gap) return;
  const { driver, status, statusSinceMs, lastLoggedMs, hasPassedPowerCycle } = getOperator(state);
  const isOperating = status === 'D' || (isSpecialStatus(status) && !hasPassedPowerCycle);

  const openMove = gap.moves.find(({ endMs }) => endMs === null);
  if (openMove) {
    const isSameDriver = openMove.driver.id === driver?.id;
    const wasChosenAgain = isSpecialStatus(status) && statusSinceMs > openMove.startMs;
    if (isSameDriver && openMove.status === status && isOperating && !wasChosenAgain) {
      openMove.lastLoggedMs = lastLoggedMs;
      return;
    }
    openMove.endMs = isSameDriver && openMove.status !== status ? Math.max(openMove.startMs, statusSinceMs) : nowMs;
  }
  if (driver && status && isOperating) {
    const move = { driver, status, drivingPeriodId: null, startMs: nowMs, endMs: null, lastLoggedMs };
    gap.moves = [...gap.moves, move].slice(-MAX_MOVE_COUNT);
  }
}

/** Starts a gap at the last sample. */
function openDataGap(transition: Transition): DataGap {
  const { state } = transition;
  const { engine } = state;
  const operator = getOperator(state);
  const { driver, drivingPeriodId, lastLoggedMs } = operator;
  const startMs = engine.lastSampleMs;
  const gap = createDataGap({
    atMs: startMs,
    speedMph: engine.lastSpeedMph,
    odometer: engine.odometer ?? undefined,
    engineHours: engine.engineHours ?? undefined,
    coordinates: state.lastFixMs <= startMs + MAX_FIX_AGE_MS ? getValidFix(state, startMs) : undefined,
  });
  gap.wasEngineOn = engine.isOn;
  if (driver && drivingPeriodId)
    gap.moves.push({ driver, status: 'D', drivingPeriodId, startMs, endMs: null, lastLoggedMs });

  if (engine.zeroSpeedSinceMs !== null) markStopped(transition, engine.zeroSpeedSinceMs);
  endDrivingPeriod(transition, operator, startMs);
  state.unidentifiedProfile = createDutyProfile(null);
  engine.hasData = false;
  engine.isMoving = false;
  engine.zeroSpeedSinceMs = null;
  engine.gaps = [...engine.gaps, gap].slice(-MAX_GAP_COUNT);
  trackLoggedMove({ ...transition, nowMs: startMs });
  return gap;
}

function reportDataLoss(transition: Transition, atMs: number): void {
  const { engine, profiles } = transition.state;
  // A driver who has signed out may take the phone out of an idling vehicle.
  const isDataExpected = engine.isOn && (engine.isMoving || profiles.length > 0);
  openDataGap(transition).isOutage = isDataExpected;
  if (isDataExpected) raiseFault(transition, DIAGNOSTIC.engineSync, atMs);
}

export function applySampleTimeout(transition: Transition): void {
  const { hasData, lastSampleMs } = transition.state.engine;
  const timeoutMs = lastSampleMs + SAMPLE_TIMEOUT_MS;
  if (hasData && transition.nowMs > timeoutMs) reportDataLoss(transition, timeoutMs);
}

/** Counts time without engine data while the engine was last known to be on. */
export function applyEngineOutage(transition: Transition): void {
  if (getOpenGap(transition.state.engine)?.isOutage) continueOutage(transition, MALFUNCTION.engineSync);
}

/** Call it when this phone is no longer expected to have the engine's data. What the vehicle does next is checked later. */
export function stopExpectingData(transition: Transition): void {
  const gap = getOpenGap(transition.state.engine) ?? openDataGap(transition);
  gap.isOutage = false;
  clearFault(transition, DIAGNOSTIC.engineSync);
}

export function applyProcessStart(transition: Transition, isTimeEstimated: boolean): void {
  const { state, nowMs } = transition;
  state.processStartMs = nowMs;
  if (isTimeEstimated && state.engine.hasData) reportDataLoss(transition, nowMs);
  // A restart in motion within the sample timeout has missed nothing.
  if (!state.engine.isMoving) markPowerCycle(state, nowMs);

  const gap = getOpenGap(state.engine);
  if (!gap) return;
  gap.wasAppStopped = true;
  if (gap.isOutage && nowMs - gap.start.atMs > MAX_STARTUP_DELAY_MS) raiseFault(transition, DIAGNOSTIC.power);
}

function hasRunThroughout({ start, wasEngineOn }: DataGap, end: StoredEngineRecord): boolean {
  const unexplainedMs = end.atMs - start.atMs - (measureRunningMs(start, end) ?? 0);
  return wasEngineOn && unexplainedMs <= ENGINE_HOURS_RESOLUTION_MS;
}

/** Treats `gap` as a power cycle at the latest time that leaves a fresh choice of PC or YM in place. */
export function markUnseenPowerCycle(state: DutyState, { start }: DataGap, endMs: number): void {
  markPowerCycle(state, Math.max(start.atMs, endMs - SELECTION_GRACE_MS));
}

/** Without a recent fix, the position is that of the gap's start, as far as the odometer allows. */
function restoreFix({ state, nowMs }: Transition, { start }: DataGap, end: StoredEngineRecord): void {
  if (nowMs - state.lastFixMs <= MAX_FIX_AGE_MS) return;
  const miles = measureMiles(start, end);
  state.lastFix = miles === null ? null : (start.coordinates ?? null);
  state.milesSinceFix += miles ?? 0;
}

/** Ends the present gap, if there is one, at `sample`. */
export function closeDataGap(transition: Transition, sample: EngineSample): void {
  const { state, nowMs } = transition;
  const gap = getOpenGap(state.engine);
  if (!gap) return;
  const end = { atMs: nowMs, speedMph: sample.speedMph, odometer: sample.odometer, engineHours: sample.engineHours };
  gap.end = end;
  restoreFix(transition, gap, end);

  const wasEngineOffThroughout = !gap.wasEngineOn && (measureRunningMs(gap.start, end) ?? 0) <= 0;
  if (wasEngineOffThroughout || hasRunThroughout(gap, end)) return;
  markUnseenPowerCycle(state, gap, nowMs);
  // Unless the unit's records have told when the engine started, this sample counts as its power-up.
  if (state.engine.lastImportedMs <= gap.start.atMs && sample.engineRpm) state.engine.isOn = false;
}
