import { isSpecialStatus } from '../schemas';
import { getOperator, type DutyProfile, type DutyState } from './state';
import { changeStatus } from './statusRules';
import type { Transition } from './transition';

// 49 CFR 395 Appendix A 4.3.2.2.2(e): a power cycle of the engine or the ELD ends YM, and PC unless the driver confirms it.

function hasForbiddenStatus({ driver, status }: DutyProfile): boolean {
  return status !== null && driver !== null && driver.forbiddenStatuses.includes(status);
}

export function markPowerCycle(state: DutyState, atMs: number): void {
  state.engine.lastPowerCycleMs = Math.max(state.engine.lastPowerCycleMs, atMs);
  for (const profile of state.profiles) {
    if (profile.statusSinceMs <= atMs) profile.hasPassedPowerCycle = true;
  }
}

/** A status that the carrier has turned off does not outlast a power-up, even if it was chosen with the engine off. */
export function expireForbiddenStatus(state: DutyState): void {
  const operator = getOperator(state);
  if (hasForbiddenStatus(operator)) operator.hasPassedPowerCycle = true;
}

/** Call it while the engine runs. */
export function applyPowerCycleRules(transition: Transition): void {
  const operator = getOperator(transition.state);
  if (!operator.hasPassedPowerCycle) return;
  if (operator.status === 'YM') changeStatus(transition, operator, 'ON', transition.nowMs);
  if (operator.status === 'PC' && hasForbiddenStatus(operator))
    changeStatus(transition, operator, 'OFF', transition.nowMs);
}

export function needsPcConfirmation(state: DutyState): boolean {
  const operator = getOperator(state);
  return operator.status === 'PC' && operator.hasPassedPowerCycle && state.engine.isOn && !hasForbiddenStatus(operator);
}

export function confirmSpecialStatus({ nowMs }: Transition, profile: DutyProfile): void {
  if (!isSpecialStatus(profile.status) || hasForbiddenStatus(profile)) return;
  profile.hasPassedPowerCycle = false;
  profile.statusSinceMs = nowMs;
}
