import { isRestStatus, type DutyStatus } from '../schemas';
import { roundUpToMinute } from '../time';
import { BREAK_MS } from './ruleSets';
import type { HosState } from './types';

export interface PendingRest {
  kind: 'break' | 'reset' | 'restart';
  requiredMs: number;
  remainingMs: number;
}

/** Lists the rests that restore time if the driver stays in `currentStatus`, shortest first. */
export function listPendingRests(hos: HosState, currentStatus: DutyStatus): PendingRest[] {
  const { ruleSet, restartMs } = hos.usage.rules;
  const rests: PendingRest[] = [];
  if (currentStatus !== 'D' && hos.limitMs.break !== undefined && hos.usage.break.drivingMs > 0) {
    rests.push({ kind: 'break', requiredMs: BREAK_MS, remainingMs: BREAK_MS - hos.currentNonDrivingMs });
  }
  if (isRestStatus(currentStatus)) {
    rests.push({ kind: 'reset', requiredMs: ruleSet.resetMs, remainingMs: ruleSet.resetMs - hos.currentRestMs });
    if (restartMs !== null)
      rests.push({ kind: 'restart', requiredMs: restartMs, remainingMs: restartMs - hos.currentRestartMs });
  }
  return rests.filter(({ remainingMs }) => remainingMs > 0);
}

/** Rounds up, so that a driver who leaves at the time shown has completed the rest. */
export function getRestEndMs(nowMs: number, remainingMs: number): number {
  return roundUpToMinute(nowMs + remainingMs);
}

/** Returns when a rest in progress gives a new shift: after a reset or, with the cycle used up, after a restart. */
export function findHoursReturnMs(hos: HosState, currentStatus: DutyStatus, nowMs: number): number | undefined {
  const neededKind = hos.remainingMs.cycle === 0 ? 'restart' : 'reset';
  const rest = listPendingRests(hos, currentStatus).find(({ kind }) => kind === neededKind);
  return rest && getRestEndMs(nowMs, rest.remainingMs);
}
