export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The half-open interval [startMs, endMs) in epoch milliseconds. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export function getDurationMs({ startMs, endMs }: Interval): number {
  return endMs - startMs;
}

/** Converts epoch milliseconds to the ISO 8601 UTC form that records use. That form sorts as text. */
export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
