import type { DutyStatus } from '../schemas';
import type { Interval } from '../time';
import { BREAK_MS, isRestStatus, RESTART_MS } from './limits';
import type { StatusChange } from './types';

/** Running totals and latest rests at one instant. */
interface LogTotals {
  drivingMs: number;
  onDutyMs: number;
  lastDrivingEndMs: number;
  lastOnDutyEndMs: number;
  lastBreakEndMs: number;
  lastRestartEndMs: number;
}

/** A maximal interval of one status. */
export interface Segment extends Interval {
  status: DutyStatus;
  totalsAtStart: LogTotals;
}

export type Segments = [Segment, ...Segment[]];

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

function advanceTotals({ status, startMs, totalsAtStart: totals }: Segment, atMs: number): LogTotals {
  if (atMs <= startMs) return totals;
  const isDriving = status === 'D';
  const isOnDuty = !isRestStatus(status);
  const lastDrivingEndMs = isDriving ? atMs : totals.lastDrivingEndMs;
  const lastOnDutyEndMs = isOnDuty ? atMs : totals.lastOnDutyEndMs;
  return {
    drivingMs: totals.drivingMs + (isDriving ? atMs - startMs : 0),
    onDutyMs: totals.onDutyMs + (isOnDuty ? atMs - startMs : 0),
    lastDrivingEndMs,
    lastOnDutyEndMs,
    lastBreakEndMs: atMs - lastDrivingEndMs >= BREAK_MS ? atMs : totals.lastBreakEndMs,
    lastRestartEndMs: atMs - lastOnDutyEndMs >= RESTART_MS ? atMs : totals.lastRestartEndMs,
  };
}

export function getSegmentAt(segments: Segments, atMs: number): Segment {
  return segments[findIntervalIndex(segments, atMs)] ?? segments[0];
}

export function getTotalsAt(segments: Segments, atMs: number): LogTotals {
  return advanceTotals(getSegmentAt(segments, atMs), atMs);
}

/** Converts `events` to contiguous segments up to `endMs`. The driver is assumed fully rested before the first event. */
export function buildSegments(events: StatusChange[], endMs: number): Segments {
  const changes = events
    .map(({ status, startAt }) => ({ status, startMs: parseInstant('startAt', startAt) }))
    .filter(({ startMs }) => startMs < endMs)
    .sort((left, right) => left.startMs - right.startMs);

  const originMs = (changes[0]?.startMs ?? endMs) - RESTART_MS;
  let current: Segment = {
    status: 'OFF',
    startMs: originMs,
    endMs,
    totalsAtStart: {
      drivingMs: 0,
      onDutyMs: 0,
      lastDrivingEndMs: originMs,
      lastOnDutyEndMs: originMs,
      lastBreakEndMs: originMs,
      lastRestartEndMs: originMs,
    },
  };
  const segments: Segments = [current];
  changes.forEach(({ status, startMs }, index) => {
    const isSuperseded = changes[index + 1]?.startMs === startMs;
    if (isSuperseded || status === current.status) return;
    current.endMs = startMs;
    current = { status, startMs, endMs, totalsAtStart: advanceTotals(current, startMs) };
    segments.push(current);
  });
  return segments;
}

export function parseInstant(parameterName: string, timestamp: string): number {
  const epochMs = Date.parse(timestamp);
  if (Number.isNaN(epochMs)) throw new RangeError(`${parameterName} must be an ISO 8601 time, received "${timestamp}"`);
  return epochMs;
}
