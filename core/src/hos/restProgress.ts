import type { DutyStatus } from '../schemas';
import { BREAK_MS, isRestStatus, RESET_MS, RESTART_MS } from './limits';
import type { HosResult } from './types';

export interface PendingRest {
  kind: 'break' | 'reset' | 'restart';
  requiredMs: number;
  remainingMs: number;
}

/** Lists the rests that restore time if the driver stays in `currentStatus`, shortest first. */
export function listPendingRests(hos: HosResult, currentStatus: DutyStatus): PendingRest[] {
  const rests: PendingRest[] = [];
  if (currentStatus !== 'D' && hos.usage.break.drivingMs > 0) {
    rests.push({ kind: 'break', requiredMs: BREAK_MS, remainingMs: BREAK_MS - hos.currentNonDrivingMs });
  }
  if (isRestStatus(currentStatus)) {
    rests.push({ kind: 'reset', requiredMs: RESET_MS, remainingMs: RESET_MS - hos.currentRestMs });
    rests.push({ kind: 'restart', requiredMs: RESTART_MS, remainingMs: RESTART_MS - hos.currentRestMs });
  }
  return rests.filter(({ remainingMs }) => remainingMs > 0);
}
