import { CLOCK_NAMES } from '../hos';
import type { ClockName, HosSettings } from '../hos/types';
import { evaluateLog } from './evaluateLog';
import type { TimelineEvent } from './timeline';

/** Enough for a cycle that regains hours at two midnights before it ends. */
const MAX_PROJECTION_COUNT = 3;

export interface UpcomingLimit {
  clock: ClockName;
  atMs: number;
}

/** Lists when each clock reaches 0 if the driver stays in the present status. A clock that does not run is omitted. */
export function listUpcomingLimits(events: TimelineEvent[], settings: HosSettings, nowMs: number): UpcomingLimit[] {
  const { remainingMs } = evaluateLog(events, settings, nowMs);
  return CLOCK_NAMES.filter((clock) => remainingMs[clock] > 0).flatMap((clock) => {
    let leftMs = remainingMs[clock];
    let atMs = nowMs;
    for (let projection = 0; projection < MAX_PROJECTION_COUNT; projection += 1) {
      atMs += leftMs;
      const projectedMs = evaluateLog(events, settings, atMs).remainingMs[clock];
      if (projectedMs === 0) return [{ clock, atMs }];
      if (projectedMs >= leftMs) break;
      leftMs = projectedMs;
    }
    return [];
  });
}
