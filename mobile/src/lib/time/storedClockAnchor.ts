import type { ClockAnchor } from '@dutyline/core';
import { StoredValue } from '../database/storedValues';

interface Format1Clock {
  serverOffsetMs: number;
  lastEventMs: number;
}

/** Format 1 has no elapsed time, so it resumes as after a reboot. */
function convertFormat1Clock({ serverOffsetMs, lastEventMs }: Format1Clock): ClockAnchor {
  return {
    appMs: lastEventMs,
    wallMs: lastEventMs - serverOffsetMs,
    elapsedMs: Number.MAX_SAFE_INTEGER,
    pendingDriftMs: 0,
    estimatedGaps: [],
  };
}

export const storedClockAnchor = new StoredValue('clock', {
  readStored: (stored: ClockAnchor | Format1Clock): ClockAnchor =>
    'appMs' in stored ? stored : convertFormat1Clock(stored),
});
