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

export function roundUpToHour(valueMs: number): number {
  return Math.ceil(valueMs / HOUR_MS) * HOUR_MS;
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

export function parseInstant(parameterName: string, timestamp: string): number {
  const epochMs = Date.parse(timestamp);
  if (Number.isNaN(epochMs)) throw new RangeError(`${parameterName} must be an ISO 8601 time, received "${timestamp}"`);
  return epochMs;
}

/** Returns the index of the last of the ordered `intervals` that starts at or before `atMs`, or -1. */
export function findIntervalIndex(intervals: Interval[], atMs: number): number {
  let low = 0;
  let high = intervals.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((intervals[middle]?.startMs ?? Infinity) <= atMs) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** Returns the one of the contiguous `intervals` that contains `atMs`, or else the nearest. */
export function getIntervalAt<Item extends Interval>(intervals: [Item, ...Item[]], atMs: number): Item {
  return intervals[findIntervalIndex(intervals, atMs)] ?? intervals[0];
}
