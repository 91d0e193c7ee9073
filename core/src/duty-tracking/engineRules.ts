import { DIAGNOSTIC, MALFUNCTION } from '../eld-fields';
import type { EngineSample } from '../protocols';
import { MINUTE_MS, SECOND_MS } from '../time';
import { closeDataGap, markStopped, stopExpectingData } from './dataGaps';
import { clearFault, continueOutage, raiseFault } from './faults';
import { acceptSpeed, isOdometerLost, removeInvalidTotals, updateTotals } from './sampleValidation';
import { applyPowerCycleRules, expireForbiddenStatus, markPowerCycle } from './specialStatusRules';
import { getOperator } from './state';
import { applyMotionRules, resolveCompetingStatus } from './statusRules';
import { MAX_MILES_SINCE_FIX, MOTION_THRESHOLD_MPH, SILENT_BUS_MS, STOP_THRESHOLD_MS } from './thresholds';
import { emitEvent, type Transition } from './transition';

/** A wheel speed sensor reports a lower speed for a stationary vehicle. */
const MIN_SPEED_MPH = 0.5;
/** A stopped vehicle whose engine speed is absent for this long has its ignition off. */
const MISSING_RPM_MS = 30 * SECOND_MS;
/** The same for a vehicle that never reports one. It is longer than a stop in traffic. */
const UNSUPPORTED_RPM_MS = 15 * MINUTE_MS;

function recordPowerUp(transition: Transition): void {
  const { state, nowMs } = transition;
  const { engine } = state;
  if (engine.isOn) return;
  engine.isOn = true;
  engine.powerUpOdometer = engine.odometer;
  engine.powerUpEngineHours = engine.engineHours;
  emitEvent(transition, getOperator(state), 'POWER_UP', nowMs);
  expireForbiddenStatus(state);
}

function recordShutDown(transition: Transition): void {
  const { state, nowMs } = transition;
  if (!state.engine.isOn) return;
  state.engine.isOn = false;
  markStopped(transition, state.engine.zeroSpeedSinceMs ?? nowMs);
  emitEvent(transition, getOperator(state), 'SHUT_DOWN', nowMs);
  markPowerCycle(state, nowMs);
}

function applySpeed(transition: Transition, speedMph: number): void {
  const { state, nowMs } = transition;
  const { engine } = state;
  engine.zeroSpeedSinceMs = speedMph === 0 ? (engine.zeroSpeedSinceMs ?? nowMs) : null;
  if (speedMph >= MOTION_THRESHOLD_MPH && !engine.isMoving) {
    engine.isMoving = true;
    engine.movingSinceMs = nowMs;
  }
  if (engine.isMoving && speedMph > 0) engine.lastMotionMs = nowMs;
  // A driver who signed out in PC or YM must choose it again after someone else has driven.
  if (engine.isMoving && state.profiles.length === 0) markPowerCycle(state, nowMs);

  const stoppedSinceMs = engine.zeroSpeedSinceMs ?? nowMs;
  if (engine.isMoving && nowMs - stoppedSinceMs < STOP_THRESHOLD_MS) applyMotionRules(transition);
  else markStopped(transition, stoppedSinceMs);
}

/** The unit answers, but the engine does not. For a vehicle last seen stopped, that means the ignition is off. */
function applySilentBus(transition: Transition): void {
  const { engine } = transition.state;
  if (engine.lastSpeedMph >= MOTION_THRESHOLD_MPH || transition.nowMs - engine.lastSampleMs < SILENT_BUS_MS) return;
  recordShutDown(transition);
  stopExpectingData(transition);
}

function isIgnitionOff({ state: { engine }, nowMs }: Transition, { speedMph, engineRpm }: EngineSample): boolean {
  if (speedMph === undefined || engine.lastSpeedMph > 0) return false;
  if (engineRpm !== undefined) return engineRpm === 0;
  return nowMs - engine.lastRunningMs >= (engine.hasReportedRpm ? MISSING_RPM_MS : UNSUPPORTED_RPM_MS);
}

/** 49 CFR 395 Appendix A 4.6.1.2 and 4.6.1.4: counts driving without an odometer or without a position. */
function monitorSources(transition: Transition, miles: number): void {
  const { state } = transition;
  state.milesSinceFix += miles;
  if (isOdometerLost(state.engine)) raiseFault(transition, DIAGNOSTIC.engineSync);
  else clearFault(transition, DIAGNOSTIC.engineSync);
  if (miles === 0) return;
  if (isOdometerLost(state.engine)) continueOutage(transition, MALFUNCTION.engineSync);
  if (state.milesSinceFix > MAX_MILES_SINCE_FIX) continueOutage(transition, MALFUNCTION.positioning);
}

function applyValidSample(transition: Transition, sample: EngineSample): void {
  const { state, nowMs } = transition;
  const { engine } = state;
  const { speedMph = 0, engineRpm = 0 } = sample;
  closeDataGap(transition, sample);
  const miles = updateTotals(transition, sample);
  engine.hasData = true;
  engine.vin = sample.vin ?? engine.vin;
  monitorSources(transition, miles);
  engine.lastSampleMs = nowMs;
  engine.lastSpeedMph = speedMph < MIN_SPEED_MPH ? 0 : speedMph;
  engine.isDownloading = sample.isDownloading ?? false;
  engine.hasReportedRpm ||= engineRpm > 0;

  // A hybrid can move with its engine stopped.
  if (engineRpm > 0 || speedMph >= MOTION_THRESHOLD_MPH) {
    engine.lastRunningMs = nowMs;
    recordPowerUp(transition);
    applyPowerCycleRules(transition);
  }
  if (sample.speedMph !== undefined) applySpeed(transition, engine.lastSpeedMph);
  resolveCompetingStatus(transition);
  if (isIgnitionOff(transition, sample)) recordShutDown(transition);
}

export function applyEngineSample(transition: Transition, sample: EngineSample): void {
  if (sample.speedMph !== undefined) {
    if (acceptSpeed(transition, sample.speedMph)) applyValidSample(transition, removeInvalidTotals(sample));
  } else if (!sample.engineRpm) {
    applySilentBus(transition);
  } else if (!transition.state.engine.isOn) {
    // Only the power-up is recorded. A running engine without a speed then leads to the sample timeout.
    applyValidSample(transition, removeInvalidTotals(sample));
  }
}
