import type { Fleet, SensorKind, SensorReading, SensorState, Thresholds } from '../schemas';
import { MINUTE_MS } from '../time';

/** An excursion ends this far inside the range or after this long in it, so that a value that oscillates alerts once. */
const RECOVERY_MS = 15 * MINUTE_MS;
const HYSTERESIS: Record<SensorKind, number> = { temp: 2, tire_pressure: 3, door: 0 };

export function convertToFahrenheit(celsius: number): number {
  return Number((celsius * 1.8 + 32).toFixed(3));
}

/** Returns the minimum or maximum that `value` is beyond, or null. */
export function findPassedThreshold({ minimum, maximum }: Thresholds, value: number): number | null {
  if (minimum !== null && value < minimum) return minimum;
  return maximum !== null && value > maximum ? maximum : null;
}

export interface ExcursionState {
  isInExcursion: boolean;
  /** During an excursion, the time from which every reading has been within the limits. */
  inRangeSince: string | null;
}

export const NO_EXCURSION: ExcursionState = { isInExcursion: false, inRangeSince: null };

export function advanceExcursion(
  state: ExcursionState,
  limits: Thresholds,
  { kind, at, value }: SensorReading,
): ExcursionState {
  if (findPassedThreshold(limits, value) !== null) return { isInExcursion: true, inRangeSince: null };
  if (!state.isInExcursion) return NO_EXCURSION;
  const minimum = limits.minimum ?? -Infinity;
  const maximum = limits.maximum ?? Infinity;
  const margin = Math.min(HYSTERESIS[kind], (maximum - minimum) / 4);
  const isWellInside = value >= minimum + margin && value <= maximum - margin;
  const inRangeSince = state.inRangeSince ?? at;
  const hasRecovered = isWellInside || Date.parse(at) - Date.parse(inRangeSince) >= RECOVERY_MS;
  return hasRecovered ? NO_EXCURSION : { isInExcursion: true, inRangeSince };
}

/** Shared by the phone's and the server's alert, so that the driver sees one. */
export function getExcursionKey({ deviceId, kind, at, minimum, maximum }: SensorReading & Thresholds): string {
  return `${deviceId}_${kind}_${at}_${minimum}_${maximum}`;
}

export function findSensorLimits(fleet: Fleet, deviceId: string, kind: SensorKind): Thresholds {
  const limits = [...fleet.sensorReadings, ...fleet.pendingSensorLimits].find(
    (sensor) => sensor.deviceId === deviceId && sensor.kind === kind,
  );
  return { minimum: limits?.minimum ?? null, maximum: limits?.maximum ?? null };
}

export function getExcursionMessageKey({
  kind,
  isInExcursion,
}: Pick<SensorState, 'kind' | 'isInExcursion'>): 'doorOpened' | 'doorClosed' | 'excursionStarted' | 'excursionEnded' {
  if (kind === 'door') return isInExcursion ? 'doorOpened' : 'doorClosed';
  return isInExcursion ? 'excursionStarted' : 'excursionEnded';
}

export function hasSensorAlert(state: SensorState | undefined): boolean {
  return state !== undefined && (state.isInExcursion || state.isSilent);
}
