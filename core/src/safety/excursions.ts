import type { SensorKind, SensorState } from '../schemas';

/** An excursion ends only this far inside the range, so that a value that oscillates at a threshold alerts once. */
const HYSTERESIS: Record<SensorKind, number> = { temp: 2, tire_pressure: 3, door: 0 };

export function convertToFahrenheit(celsius: number): number {
  return Number((celsius * 1.8 + 32).toFixed(3));
}

/** Returns whether a sensor is in an excursion after it reads `value`. */
export function isExcursion(
  { kind, minimum, maximum, isInExcursion }: Pick<SensorState, 'kind' | 'minimum' | 'maximum' | 'isInExcursion'>,
  value: number,
): boolean {
  const [low, high] = [minimum ?? -Infinity, maximum ?? Infinity];
  const margin = isInExcursion ? Math.min(HYSTERESIS[kind], (high - low) / 4) : 0;
  return value < low + margin || value > high - margin;
}
