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

export function clampInterval(interval: Interval, bounds: Interval): Interval {
  return { startMs: Math.max(interval.startMs, bounds.startMs), endMs: Math.min(interval.endMs, bounds.endMs) };
}

export function getOverlapMs(left: Interval, right: Interval): number {
  return Math.max(0, getDurationMs(clampInterval(left, right)));
}

export function roundUpToMinute(valueMs: number): number {
  return Math.ceil(valueMs / MINUTE_MS) * MINUTE_MS;
}

/** An interval in the form that records use. */
export interface TimeRange {
  startAt: string;
  endAt: string;
}

export function parseTimeRange({ startAt, endAt }: TimeRange): Interval {
  return { startMs: Date.parse(startAt), endMs: Date.parse(endAt) };
}

export function toTimeRange({ startMs, endMs }: Interval): TimeRange {
  return { startAt: toTimestamp(startMs), endAt: toTimestamp(endMs) };
}
