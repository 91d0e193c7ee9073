import { sumBy } from '../collections';
import { getDurationMs, MINUTE_MS, SECOND_MS, toTimestamp, type Interval } from './durations';

// 49 CFR 395 Appendix A 4.6.1.3: an error of over 10 minutes from UTC is a timing malfunction.
export const MAX_CLOCK_ERROR_MS = 10 * MINUTE_MS;

/** A smaller difference from the server is measurement noise. */
const NOISE_MS = SECOND_MS;
/** A clock drifts less than this in a week. Such a correction is applied gradually, so that time never goes back. */
const MAX_DRIFT_MS = MINUTE_MS;
const DRIFT_CORRECTION_RATE = 0.01;
/** A smaller error after a reboot is treated as drift, and leaves the records as they are. */
const MAX_ESTIMATE_ERROR_MS = 5 * SECOND_MS;

/** The phone's two clocks at one instant. */
export interface ClockReading {
  /** Epoch time, which the user can set. */
  wallMs: number;
  /** Time since the phone booted, sleep included. */
  elapsedMs: number;
}

/** App time is `appMs` plus the time that has elapsed since this reading. */
export interface ClockAnchor extends ClockReading {
  appMs: number;
  /** The part of a small correction that is not applied yet. */
  pendingDriftMs: number;
  /** The times without a running clock whose length the server has not confirmed, oldest first. */
  estimatedGaps: Interval[];
}

/** A change of app time, and the gaps whose estimated length was wrong. */
export interface ClockCorrection {
  correctionMs: number;
  gaps: (Interval & { changeMs: number })[];
}

function getAppliedDriftMs({ pendingDriftMs, elapsedMs }: ClockAnchor, presentElapsedMs: number): number {
  const limitMs = Math.floor(Math.max(0, presentElapsedMs - elapsedMs) * DRIFT_CORRECTION_RATE);
  return Math.max(-limitMs, Math.min(limitMs, pendingDriftMs));
}

export function getAppTime(anchor: ClockAnchor, elapsedMs: number): number {
  return anchor.appMs + (elapsedMs - anchor.elapsedMs) + getAppliedDriftMs(anchor, elapsedMs);
}

/** Returns an equivalent anchor at a later `reading` of the same boot. */
export function advanceAnchor(anchor: ClockAnchor, reading: ClockReading): ClockAnchor {
  return {
    ...reading,
    appMs: getAppTime(anchor, reading.elapsedMs),
    pendingDriftMs: anchor.pendingDriftMs - getAppliedDriftMs(anchor, reading.elapsedMs),
    estimatedGaps: anchor.estimatedGaps,
  };
}

export function createFirstAnchor(reading: ClockReading): ClockAnchor {
  return {
    ...reading,
    appMs: reading.wallMs,
    pendingDriftMs: 0,
    estimatedGaps: [{ startMs: 0, endMs: reading.wallMs }],
  };
}

/** Returns the anchor of a process that starts at `reading`, given the last one that was stored. */
export function resumeAnchor(stored: ClockAnchor, reading: ClockReading): ClockAnchor {
  const sameBootAnchor = advanceAnchor(stored, reading);
  const wallEstimateMs = stored.appMs + (reading.wallMs - stored.wallMs);
  const estimatedBootMs = wallEstimateMs - reading.elapsedMs;
  const hasRebooted = reading.elapsedMs < stored.elapsedMs || estimatedBootMs > stored.appMs;
  if (!hasRebooted && Math.abs(wallEstimateMs - sameBootAnchor.appMs) <= MAX_DRIFT_MS) return sameBootAnchor;

  // A changed wall clock can hide a reboot, so the server must confirm that case too.
  const estimateMs = hasRebooted ? wallEstimateMs : sameBootAnchor.appMs;
  // Time never goes back. The added millisecond tells on which side of the gap a record was made.
  const appMs = estimateMs < stored.appMs ? stored.appMs + 1 : estimateMs;
  const estimatedGaps = [...stored.estimatedGaps, { startMs: stored.appMs, endMs: appMs }];
  return { ...reading, appMs, pendingDriftMs: 0, estimatedGaps };
}

/** Attributes `correctionMs` to the latest gap. What would make its length negative goes to the gaps before it. */
function distributeCorrection(estimatedGaps: Interval[], correctionMs: number): ClockCorrection['gaps'] {
  const gaps: ClockCorrection['gaps'] = [];
  let remainingMs = correctionMs;
  for (const gap of [...estimatedGaps].reverse()) {
    const changeMs = Math.max(remainingMs, -getDurationMs(gap));
    gaps.unshift({ ...gap, changeMs });
    remainingMs -= changeMs;
  }
  return gaps;
}

/**
 * Compares `anchor` with the server's time at the same instant. Returns null when the server alone contradicts a
 * confirmed anchor, because then the server is wrong.
 */
export function applyServerTime(
  anchor: ClockAnchor,
  serverMs: number,
): { anchor: ClockAnchor; correction: ClockCorrection | null } | null {
  const correctionMs = serverMs - anchor.appMs;
  const isConfirmed = anchor.estimatedGaps.length === 0;
  if (Math.abs(correctionMs) <= (isConfirmed ? MAX_DRIFT_MS : MAX_ESTIMATE_ERROR_MS)) {
    const pendingDriftMs = Math.abs(correctionMs) > NOISE_MS ? correctionMs : 0;
    return { anchor: { ...anchor, pendingDriftMs, estimatedGaps: [] }, correction: null };
  }

  const doesWallClockAgree = Math.abs(serverMs - anchor.wallMs) <= MAX_DRIFT_MS;
  if (isConfirmed && !doesWallClockAgree) return null;

  // What no gap explains makes time jump past recorded events, unless it is small enough to be applied gradually.
  const gaps = distributeCorrection(anchor.estimatedGaps, correctionMs);
  const unexplainedMs = correctionMs - sumBy(gaps, ({ changeMs }) => changeMs);
  const pendingDriftMs = Math.abs(unexplainedMs) <= MAX_CLOCK_ERROR_MS ? unexplainedMs : 0;
  return {
    anchor: { ...anchor, appMs: serverMs - pendingDriftMs, pendingDriftMs, estimatedGaps: [] },
    correction: pendingDriftMs === correctionMs ? null : { correctionMs: correctionMs - pendingDriftMs, gaps },
  };
}

/** Converts an app time from before `correction`. Order is kept, and so is every duration that spans no gap. */
export function correctTime(atMs: number, { gaps }: ClockCorrection): number {
  let correctedMs = atMs;
  for (const { startMs, endMs, changeMs } of gaps) {
    if (atMs >= endMs) correctedMs += changeMs;
    else if (atMs > startMs) correctedMs += Math.min(0, endMs + changeMs - atMs);
  }
  return correctedMs;
}

export function correctTimestamp(timestamp: string, correction: ClockCorrection): string {
  return toTimestamp(correctTime(Date.parse(timestamp), correction));
}

/** The first correction after installing is none, because nothing was recorded before it. */
export function isTimingMalfunction({ correctionMs, gaps }: ClockCorrection): boolean {
  return Math.abs(correctionMs) > MAX_CLOCK_ERROR_MS && gaps[0]?.startMs !== 0;
}
