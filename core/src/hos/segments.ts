import { isRestStatus, type DutyStatus } from '../schemas';
import { getIntervalAt, type Interval } from '../time';
import { BREAK_MS, RESTART_MS } from './ruleSets';
import type { RulePeriod } from './types';

/** Running totals and latest rests at one instant. */
interface LogTotals {
  drivingMs: number;
  onDutyMs: number;
  /** Elapsed time that counts against a shift's window. */
  windowMs: number;
  lastDrivingEndMs: number;
  lastOnDutyEndMs: number;
  lastBreakEndMs: number;
}

/** An interval with one status, within one rule period. */
export interface Segment extends Interval {
  status: DutyStatus;
  /** Such time uses no clock. Work in it is still no rest. */
  isAgricultural: boolean;
  isWaitingAtWell: boolean;
  totalsAtStart: LogTotals;
  totalsAtEnd: LogTotals;
}

export type Segments = [Segment, ...Segment[]];

function advanceTotals(segment: Segment, atMs: number): LogTotals {
  const { status, startMs, isAgricultural, isWaitingAtWell, totalsAtStart: totals } = segment;
  if (atMs <= startMs) return totals;
  const isDriving = status === 'D';
  const isOnDuty = !isRestStatus(status);
  const countedMs = isAgricultural ? 0 : atMs - startMs;
  const lastDrivingEndMs = isDriving ? atMs : totals.lastDrivingEndMs;
  return {
    drivingMs: totals.drivingMs + (isDriving ? countedMs : 0),
    onDutyMs: totals.onDutyMs + (isOnDuty ? countedMs : 0),
    windowMs: totals.windowMs + (isWaitingAtWell ? 0 : countedMs),
    lastDrivingEndMs,
    lastOnDutyEndMs: isOnDuty ? atMs : totals.lastOnDutyEndMs,
    lastBreakEndMs: atMs - lastDrivingEndMs >= BREAK_MS ? atMs : totals.lastBreakEndMs,
  };
}

export function getTotalsAt(segments: Segments, atMs: number): LogTotals {
  // The planner mostly asks about the end of the log.
  const lastSegment = segments.at(-1);
  if (atMs === lastSegment?.endMs) return lastSegment.totalsAtEnd;
  return advanceTotals(getIntervalAt(segments, atMs), atMs);
}

function buildSegment(
  status: DutyStatus,
  { startMs, endMs }: Interval,
  exemptions: RulePeriod['exemptions'],
  totalsAtStart: LogTotals,
): Segment {
  const segment = {
    status,
    startMs,
    endMs,
    isAgricultural: exemptions.includes('AGRICULTURAL'),
    isWaitingAtWell: exemptions.includes('WELL_SERVICE') && exemptions.includes('WELL_WAITING') && isRestStatus(status),
    totalsAtStart,
    totalsAtEnd: totalsAtStart,
  };
  segment.totalsAtEnd = advanceTotals(segment, endMs);
  return segment;
}

/** The driver is assumed fully rested at `endMs`, where the log starts. */
export function buildFirstSegment(endMs: number): Segment {
  const startMs = endMs - RESTART_MS;
  const totalsAtStart = {
    drivingMs: 0,
    onDutyMs: 0,
    windowMs: 0,
    lastDrivingEndMs: startMs,
    lastOnDutyEndMs: startMs,
    lastBreakEndMs: startMs,
  };
  return buildSegment('OFF', { startMs, endMs }, [], totalsAtStart);
}

export function buildNextSegment(
  previous: Segment,
  status: DutyStatus,
  endMs: number,
  { exemptions }: RulePeriod,
): Segment {
  return buildSegment(status, { startMs: previous.endMs, endMs }, exemptions, previous.totalsAtEnd);
}
