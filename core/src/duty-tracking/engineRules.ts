import type { EngineSample } from '../protocols';
import { HOUR_MS, MINUTE_MS } from '../time';
import { recordOutage, setFault } from './faults';
import { createDutyProfile, createEngineState, getOperator } from './state';
import { applyMotionRules, applyPowerCycleRules } from './statusRules';
import {
  MAX_MILES_SINCE_FIX,
  MOTION_THRESHOLD_MPH,
  SAMPLE_TIMEOUT_MS,
  SILENT_BUS_MS,
  STOP_THRESHOLD_MS,
} from './thresholds';
import { emitEvent, type Transition } from './transition';

/** Converts miles that were driven while the phone was off to an estimate of the missed driving time. */
const ASSUMED_SPEED_MPH = 55;
// 49 CFR 395 Appendix A 4.6.1.1
const MAX_STARTUP_DELAY_MS = MINUTE_MS;
// 7.43 and 7.19. A larger reading is a fault of the unit, and the server would refuse an event that has it.
const MAX_ODOMETER = 9_999_999;
const MAX_ENGINE_HOURS = 99_999;

export function filterEngineTotals({ odometer = -1, engineHours = -1 }: EngineSample): {
  odometer: number | null;
  engineHours: number | null;
} {
  return {
    odometer: odometer >= 0 && odometer <= MAX_ODOMETER ? odometer : null,
    engineHours: engineHours >= 0 && engineHours <= MAX_ENGINE_HOURS ? engineHours : null,
  };
}

function markStopped({ state }: Transition, sinceMs: number): void {
  const operator = getOperator(state);
  state.engine.isMoving = false;
  if (operator.status === 'D') operator.stopTimerStartMs ??= Math.max(sinceMs, operator.lastLoggedMs);
}

/** Ends automatic driving at the last sample. The status stays, and the driver can edit the time that follows. */
function endEngineData(transition: Transition): void {
  const { engine } = transition.state;
  const operator = getOperator(transition.state);
  if (engine.zeroSpeedSinceMs !== null) markStopped(transition, engine.zeroSpeedSinceMs);
  if (operator.drivingPeriodId !== null) emitEvent(transition, operator, 'ENGINE_DATA_GAP', engine.lastSampleMs);
  if (operator.driver === null) Object.assign(operator, createDutyProfile(null));
  operator.drivingPeriodId = null;
  Object.assign(engine, { hasData: false, isMoving: false, zeroSpeedSinceMs: null });
}

export function applySampleTimeout(transition: Transition): void {
  const { engine } = transition.state;
  const timeoutMs = engine.lastSampleMs + SAMPLE_TIMEOUT_MS;
  if (!engine.hasData || transition.nowMs <= timeoutMs) return;
  endEngineData(transition);
  if (engine.isOn) setFault(transition, '2', true, timeoutMs);
}

/** Counts time without engine data while the engine was last known to be on. */
export function applyEngineOutage(transition: Transition): void {
  const { engine } = transition.state;
  if (engine.isOn && !engine.hasData)
    recordOutage(transition, 'E', { startMs: engine.lastSampleMs, endMs: transition.nowMs });
}

/** Reports that the app was not running while the engine was. */
export function applyProcessStart(transition: Transition): void {
  const { engine } = transition.state;
  if (engine.isOn && transition.nowMs - engine.lastSampleMs > MAX_STARTUP_DELAY_MS) setFault(transition, '1', true);
}

/** Forgets the engine after the driver leaves its vehicle or unpairs its unit. */
export function resetEngine(transition: Transition): void {
  if (transition.state.engine.hasData) endEngineData(transition);
  for (const code of ['1', '2', 'P', 'E'] as const) setFault(transition, code, false);
  Object.assign(transition.state, {
    engine: createEngineState(),
    outages: { ...transition.state.outages, P: [], E: [] },
    lastImportedMs: 0,
  });
}

function recordMissedDriving(transition: Transition, odometer: number | null): void {
  const {
    state: { engine },
    nowMs,
  } = transition;
  if (odometer === null || engine.odometer === null) return;
  const missedMs = Math.min(nowMs - engine.lastSampleMs, ((odometer - engine.odometer) / ASSUMED_SPEED_MPH) * HOUR_MS);
  if (missedMs > 0) recordOutage(transition, 'P', { startMs: nowMs - Math.round(missedMs), endMs: nowMs });
}

/** Takes the totals from the engine. Where it reports none, they advance by speed and running time. */
function updateTotals(transition: Transition, sample: EngineSample): void {
  const { state, nowMs } = transition;
  const { engine } = state;
  const { odometer, engineHours } = filterEngineTotals(sample);
  if (state.activeFaults.includes('1')) recordMissedDriving(transition, odometer);

  const elapsedHours = engine.hasData && engine.isOn ? Math.max(0, nowMs - engine.lastSampleMs) / HOUR_MS : 0;
  const miles = (sample.speedMph ?? 0) * elapsedHours;
  engine.odometer = odometer ?? (engine.odometer === null ? null : engine.odometer + miles);
  engine.engineHours = engineHours ?? (engine.engineHours === null ? null : engine.engineHours + elapsedHours);
  engine.powerUpOdometer ??= engine.odometer;
  engine.powerUpEngineHours ??= engine.engineHours;
  engine.vin = sample.vin ?? engine.vin;

  state.milesSinceFix += miles;
  if (miles > 0 && state.milesSinceFix > MAX_MILES_SINCE_FIX)
    recordOutage(transition, 'L', { startMs: engine.lastSampleMs, endMs: nowMs });
}

function setEnginePower(transition: Transition, isOn: boolean): void {
  const { state, nowMs } = transition;
  const { engine } = state;
  if (engine.isOn === isOn) return;
  engine.isOn = isOn;
  if (isOn) Object.assign(engine, { powerUpOdometer: engine.odometer, powerUpEngineHours: engine.engineHours });
  else engine.shutDownMs = nowMs;
  emitEvent(transition, getOperator(state), isOn ? 'POWER_UP' : 'SHUT_DOWN', nowMs);
  if (isOn) applyPowerCycleRules(transition, engine.shutDownMs);
}

function applySpeed(transition: Transition, speedMph: number): void {
  const {
    state: { engine },
    nowMs,
  } = transition;
  engine.zeroSpeedSinceMs = speedMph === 0 ? (engine.zeroSpeedSinceMs ?? nowMs) : null;
  if (speedMph >= MOTION_THRESHOLD_MPH && !engine.isMoving)
    Object.assign(engine, { isMoving: true, movingSinceMs: nowMs });

  const stoppedSinceMs = engine.zeroSpeedSinceMs ?? nowMs;
  if (engine.isMoving && nowMs - stoppedSinceMs < STOP_THRESHOLD_MS) applyMotionRules(transition);
  else markStopped(transition, stoppedSinceMs);
}

function clearLinkDiagnostics(transition: Transition): void {
  setFault(transition, '1', false);
  setFault(transition, '2', false);
}

/** The unit answers, but the engine does not. For a vehicle last seen stopped, that means the ignition is off. */
function applySilentBus(transition: Transition): void {
  const { engine } = transition.state;
  if (engine.lastSpeedMph >= MOTION_THRESHOLD_MPH || transition.nowMs - engine.lastSampleMs < SILENT_BUS_MS) return;
  setEnginePower(transition, false);
  clearLinkDiagnostics(transition);
}

export function applyEngineSample(transition: Transition, sample: EngineSample): void {
  const { engine } = transition.state;
  const { speedMph, engineRpm } = sample;
  if (speedMph === undefined) {
    // A running engine without a speed is a loss of engine data, which the sample timeout reports.
    if (!engineRpm) applySilentBus(transition);
    if (!engineRpm || engine.isOn) return;
  }

  updateTotals(transition, sample);
  Object.assign(engine, { hasData: true, lastSampleMs: transition.nowMs, lastSpeedMph: speedMph ?? 0 });
  clearLinkDiagnostics(transition);

  // A hybrid can move with its engine stopped.
  if (engineRpm || engine.lastSpeedMph >= MOTION_THRESHOLD_MPH) setEnginePower(transition, true);
  if (speedMph !== undefined) applySpeed(transition, speedMph);
  if (engineRpm === 0 && speedMph === 0) setEnginePower(transition, false);
}
