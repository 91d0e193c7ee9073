import { buildHosLog, getClockRule, getHosState, listClocks, type HosState } from '../hos';
import type { ClockName, HosRule } from '../schemas';
import type { LogSettings } from '../settings';
import { buildHosInput } from './hosInput';
import type { TimelineEvent } from './timeline';

/** Enough for a cycle that regains hours on two days before it ends. */
const MAX_PROJECTION_COUNT = 3;

export interface UpcomingLimit {
  clock: ClockName;
  rule: HosRule;
  atMs: number;
}

/** Lists when each clock reaches 0 if the driver stays in the present status. A clock that does not run is omitted. */
export function listUpcomingLimits(events: TimelineEvent[], settings: LogSettings, nowMs: number): UpcomingLimit[] {
  const getStateAt = (atMs: number): HosState => getHosState(buildHosLog(buildHosInput(events, settings, atMs)));
  const runningClocks = listClocks(getStateAt(nowMs).remainingMs).filter(({ durationMs }) => durationMs > 0);

  return runningClocks.flatMap(({ clock, durationMs }) => {
    let leftMs = durationMs;
    let atMs = nowMs;
    for (let projection = 0; projection < MAX_PROJECTION_COUNT; projection += 1) {
      atMs += leftMs;
      const {
        remainingMs,
        usage: { rules },
      } = getStateAt(atMs);
      const projectedMs = remainingMs[clock] ?? Infinity;
      if (projectedMs >= leftMs || rules.isSuspended) break;
      if (projectedMs === 0) return [{ clock, rule: getClockRule(rules.ruleSet, clock), atMs }];
      leftMs = projectedMs;
    }
    return [];
  });
}
