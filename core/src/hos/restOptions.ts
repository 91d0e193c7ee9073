import { getLastItem } from '../collections';
import { getCycleUsage } from './cycleUsage';
import { extendLog, type HosLog } from './hosLog';
import { getRestEndMs, listPendingRests, type PendingRest } from './restProgress';
import { BREAK_MS, MIN_SPLIT_PERIOD_MS } from './ruleSets';
import { listFirstSplitRests, listSecondSplitRests } from './splitGuidance';
import type { HosState } from './types';

/** A rest that a plan can take, or continue, before it drives on. */
export interface RestOption {
  kind: PendingRest['kind'] | 'split' | 'recap';
  status: 'SB' | 'OFF';
  endMs: number;
}

/**
 * Lists the times at which to leave when the cycle is short: when it next regains hours, or just early enough to use
 * the present ones by then, with or without a rest on the way.
 */
function listRecapDepartures(log: HosLog, { usage, remainingMs }: HosState): number[] {
  const { rules } = usage;
  let restedLog = log;
  for (let dayIndex = 0; dayIndex < rules.ruleSet.dayCount; dayIndex += 1) {
    const dayEndMs = getLastItem(restedLog.days).endMs;
    restedLog = extendLog(restedLog, 'OFF', dayEndMs - restedLog.endMs);
    const { limitMs, onDutyMs } = getCycleUsage(restedLog, rules, dayEndMs);
    if (limitMs - onDutyMs <= remainingMs.cycle) continue;
    const nonstopDepartureMs = dayEndMs - remainingMs.cycle;
    return [dayEndMs, nonstopDepartureMs, nonstopDepartureMs - BREAK_MS, nonstopDepartureMs - MIN_SPLIT_PERIOD_MS];
  }
  return [];
}

/** Lists the rests that end when a clock gains time, shortest first. A rest of any other length only delays the trip. */
export function listRestOptions(log: HosLog, hos: HosState, onDutyLeftMs: number, usesSleeper: boolean): RestOption[] {
  const { usage, remainingMs } = hos;
  const nowMs = log.endMs;
  const isCycleShort = remainingMs.cycle < onDutyLeftMs;
  // A long rest in SB can also be the first period of a pair.
  const longRestStatus = usesSleeper ? 'SB' : 'OFF';
  const options: RestOption[] = [];
  const addOption = (kind: RestOption['kind'], status: RestOption['status'], restMs: number): void => {
    const endMs = getRestEndMs(nowMs, restMs);
    const isDuplicate = options.some((option) => option.endMs === endMs && option.status === status);
    if (restMs > 0 && !isDuplicate) options.push({ kind, status, endMs });
  };

  const pendingRests = listPendingRests(hos, 'OFF');
  for (const rest of pendingRests) {
    if (rest.kind !== 'restart' || isCycleShort)
      addOption(rest.kind, rest.kind === 'break' ? 'OFF' : longRestStatus, rest.remainingMs);
  }
  if (usesSleeper) {
    for (const rest of [...listSecondSplitRests(log, usage), ...listFirstSplitRests(log, usage.rules)])
      addOption('split', rest.status, rest.remainingMs);
  }
  if (isCycleShort) {
    const untilRestartMs = pendingRests.find(({ kind }) => kind === 'restart')?.remainingMs ?? Infinity;
    for (const departureMs of listRecapDepartures(log, hos)) {
      if (departureMs - nowMs < untilRestartMs) addOption('recap', longRestStatus, departureMs - nowMs);
    }
  }
  return options.sort((left, right) => left.endMs - right.endMs);
}
