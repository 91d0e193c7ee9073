import { isPlausibleDistance, MAX_TRUCK_SPEED_MPH, ODOMETER_TOLERANCE_MILES } from '../geo';
import type { EngineSample, StoredEngineRecord } from '../protocols';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import type { EngineState } from './engineState';
import type { Transition } from './transition';

// 49 CFR 395 Appendix A 7.43 and 7.19. The server would refuse an event with a larger value.
const MAX_ODOMETER = 9_999_999;
const MAX_ENGINE_HOURS = 99_999;

const SPEED_TOLERANCE_MPH = 15;
/** An emergency stop. */
const MAX_SPEED_CHANGE_MPH_PER_SECOND = 15;
/** The highest speed limit in the US. A jump past it must last for HIGH_SPEED_CONFIRMATION_MS. */
const HIGH_SPEED_MPH = 85;
const HIGH_SPEED_CONFIRMATION_MS = 15 * SECOND_MS;

/** The relative error of a distance that is derived from speed samples. */
const ESTIMATE_TOLERANCE = 0.2;
/** An odometer that disagrees with the speed for this long is accepted, as after a repair. */
const ODOMETER_CONFIRMATION_MS = 2 * MINUTE_MS;
const ENGINE_HOURS_TOLERANCE = 0.25;

/** Returns `sample` without totals that are out of range. A unit that has lost a total reports 0. */
export function removeInvalidTotals<Sample extends EngineSample>(sample: Sample): Sample {
  const { odometer = 0, engineHours = 0 } = sample;
  return {
    ...sample,
    odometer: odometer > 0 && odometer <= MAX_ODOMETER ? odometer : undefined,
    engineHours: engineHours > 0 && engineHours <= MAX_ENGINE_HOURS ? engineHours : undefined,
  };
}

export function isSpeedPossible(speedMph: number): boolean {
  return speedMph >= 0 && speedMph <= MAX_TRUCK_SPEED_MPH;
}

/** Returns false for an impossible speed, and for a sudden change until a later sample confirms it. */
export function acceptSpeed({ state: { engine }, nowMs }: Transition, speedMph: number): boolean {
  if (!isSpeedPossible(speedMph)) return false;
  const changeMph = speedMph - engine.lastSpeedMph;
  const elapsedSeconds = (nowMs - engine.lastSampleMs) / SECOND_MS;
  const isSpeedSpike = Math.abs(changeMph) > SPEED_TOLERANCE_MPH + MAX_SPEED_CHANGE_MPH_PER_SECOND * elapsedSeconds;
  const isHighJump = speedMph > HIGH_SPEED_MPH && changeMph > SPEED_TOLERANCE_MPH;

  if (isSpeedSpike || isHighJump) {
    const { suspectSpeed } = engine;
    if (!suspectSpeed || Math.abs(speedMph - suspectSpeed.speedMph) > SPEED_TOLERANCE_MPH) {
      engine.suspectSpeed = { speedMph, sinceMs: nowMs };
      return false;
    }
    if (isHighJump && nowMs - suspectSpeed.sinceMs < HIGH_SPEED_CONFIRMATION_MS) return false;
  }
  engine.suspectSpeed = null;
  return true;
}

/** Returns true when an odometer that the engine had reported is stuck or missing. */
export function isOdometerLost({ odometerReading, milesSinceReading }: EngineState): boolean {
  return odometerReading !== null && milesSinceReading > ODOMETER_TOLERANCE_MILES;
}

export function addEstimatedMiles(engine: EngineState, miles: number): void {
  engine.milesSinceReading += miles;
  if (engine.odometerReading !== null) engine.odometer = engine.odometerReading + engine.milesSinceReading;
  else if (engine.odometer !== null) engine.odometer += miles;
}

/** A total can be compared with the previous one only while the engine has run and reported without a break. */
function isReportingContinuously({ hasData, isOn }: EngineState): boolean {
  return hasData && isOn;
}

function isOdometerExpected(engine: EngineState, reading: number): boolean {
  if (engine.odometerReading === null || !isReportingContinuously(engine)) return true;
  const expectedReading = engine.odometerReading + engine.milesSinceReading;
  return (
    Math.abs(reading - expectedReading) <= ODOMETER_TOLERANCE_MILES + engine.milesSinceReading * ESTIMATE_TOLERANCE
  );
}

function applyOdometerReading({ state: { engine }, nowMs }: Transition, reading: number): void {
  if (reading === engine.odometerReading) {
    engine.suspectOdometerSinceMs = null;
    if (!isOdometerLost(engine)) engine.odometer = reading;
    return;
  }
  if (!isOdometerExpected(engine, reading)) {
    engine.suspectOdometerSinceMs ??= nowMs;
    if (nowMs - engine.suspectOdometerSinceMs < ODOMETER_CONFIRMATION_MS) return;
  }
  engine.odometer = reading;
  engine.odometerReading = reading;
  engine.milesSinceReading = 0;
  engine.suspectOdometerSinceMs = null;
}

function applyEngineHoursReading(engine: EngineState, reading: number): void {
  const isComparable = engine.engineHours !== null && isReportingContinuously(engine);
  if (!isComparable || Math.abs(reading - (engine.engineHours ?? 0)) <= ENGINE_HOURS_TOLERANCE)
    engine.engineHours = reading;
}

/** Advances the totals by speed and running time, then takes the credible ones of `sample`. Returns the miles driven. */
export function updateTotals(transition: Transition, sample: EngineSample): number {
  const { engine } = transition.state;
  const elapsedHours = isReportingContinuously(engine) ? (transition.nowMs - engine.lastSampleMs) / HOUR_MS : 0;
  const miles = engine.lastSpeedMph * elapsedHours;
  addEstimatedMiles(engine, miles);
  if (engine.engineHours !== null) engine.engineHours += elapsedHours;

  if (sample.odometer !== undefined) applyOdometerReading(transition, sample.odometer);
  if (sample.engineHours !== undefined) applyEngineHoursReading(engine, sample.engineHours);
  engine.powerUpOdometer ??= engine.odometer;
  engine.powerUpEngineHours ??= engine.engineHours;
  return miles;
}

/** Returns the distance between two readings, or null when their odometers are absent or implausible. */
export function measureMiles(start: StoredEngineRecord, end: StoredEngineRecord): number | null {
  if (start.odometer === undefined || end.odometer === undefined) return null;
  const miles = end.odometer - start.odometer;
  return isPlausibleDistance(miles, end.atMs - start.atMs) ? miles : null;
}

/** Returns how long the engine ran between two readings, or null without engine hours. */
export function measureRunningMs(start: StoredEngineRecord, end: StoredEngineRecord): number | null {
  if (start.engineHours === undefined || end.engineHours === undefined) return null;
  return Math.round((end.engineHours - start.engineHours) * HOUR_MS);
}
