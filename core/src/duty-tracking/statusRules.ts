import type { EventDraft } from '../duty-log';
import type { DutyStatus } from '../schemas';
import { setFault } from './faults';
import { createDutyProfile, getOperator, type DutyProfile, type TrackedDriver } from './state';
import { INTERMEDIATE_INTERVAL_MS, STOP_DEADLINE_MS, STOP_PROMPT_MS } from './thresholds';
import { emitEvent, getValidFix, type Transition } from './transition';

export function resetStopTimer(profile: DutyProfile, startMs: number | null = null): void {
  profile.stopTimerStartMs = startMs;
  profile.isStopPromptVisible = false;
}

/** Records a status. It carries the id of the driving period that it ends, if there is one. */
export function changeStatus(
  transition: Transition,
  profile: DutyProfile,
  status: DutyStatus,
  atMs: number,
  fields: Partial<EventDraft> = {},
): void {
  emitEvent(transition, profile, status, atMs, fields);
  profile.status = status;
  profile.drivingPeriodId = fields.drivingPeriodId ?? null;
  profile.lastLoggedMs = atMs;
  profile.needsPcConfirmation = false;
  resetStopTimer(profile);
}

/** 49 CFR 395 Appendix A 4.4.1.1 and 4.5.1.2, for a sample in motion. */
export function applyMotionRules(transition: Transition): void {
  const { state, nowMs } = transition;
  const operator = getOperator(state);
  const hasSpecialStatus = operator.status === 'YM' || (operator.status === 'PC' && !operator.needsPcConfirmation);
  if (!hasSpecialStatus && operator.drivingPeriodId === null) {
    changeStatus(transition, operator, 'D', nowMs, { drivingPeriodId: transition.createId() });
    if (!getValidFix(state)) setFault(transition, '3', true);
  }
  resetStopTimer(operator);

  const intermediateDueMs = Math.max(operator.lastLoggedMs + INTERMEDIATE_INTERVAL_MS, state.engine.movingSinceMs);
  if (nowMs >= intermediateDueMs) {
    emitEvent(transition, operator, 'INTERMEDIATE', intermediateDueMs);
    operator.lastLoggedMs = intermediateDueMs;
  }
}

/** 4.4.1.2: the prompt after 5 minutes stopped in D, and ON one minute later. */
export function applyStopDeadlines(transition: Transition): void {
  const operator = getOperator(transition.state);
  const startMs = operator.stopTimerStartMs;
  if (startMs === null) return;
  if (transition.nowMs >= startMs + STOP_DEADLINE_MS)
    changeStatus(transition, operator, 'ON', startMs + STOP_DEADLINE_MS);
  else operator.isStopPromptVisible = transition.nowMs >= startMs + STOP_PROMPT_MS;
}

/** 4.3.2.2.2(e): a power cycle ends YM, and PC continues only if the driver confirms it. */
export function applyPowerCycleRules(transition: Transition, shutDownMs: number): void {
  const operator = getOperator(transition.state);
  const wasSelectedWhileOff = operator.lastLoggedMs > shutDownMs;
  if (wasSelectedWhileOff) return;
  if (operator.status === 'YM') changeStatus(transition, operator, 'ON', transition.nowMs);
  if (operator.status === 'PC') operator.needsPcConfirmation = true;
}

/** Records the logout of each driver whose session has ended, unless their driving period continues. */
export function completeLogouts(transition: Transition): void {
  const { state, nowMs } = transition;
  for (const profile of state.profiles.filter(
    ({ isLogoutPending, drivingPeriodId, stopTimerStartMs }) =>
      isLogoutPending && drivingPeriodId === null && stopTimerStartMs === null,
  )) {
    emitEvent(transition, profile, 'LOGOUT', nowMs);
    state.profiles = state.profiles.filter((other) => other !== profile);
  }
}

/** Records logins and logouts, and hands the vehicle to the first of `drivers` unless it is moving (4.1.4(b)). */
export function changeDrivers(transition: Transition, drivers: TrackedDriver[]): void {
  const { state, nowMs } = transition;
  if (drivers.length > 0 && state.profiles.length === 0 && state.unidentifiedProfile.status === 'D') {
    changeStatus(transition, state.unidentifiedProfile, 'ON', nowMs);
  }

  for (const profile of state.profiles) {
    const driver = drivers.find(({ id }) => id === profile.driver?.id);
    profile.driver = driver ?? profile.driver;
    profile.isLogoutPending = driver === undefined;
  }
  for (const driver of drivers.filter(({ id }) => !state.profiles.some((profile) => profile.driver?.id === id))) {
    const profile = createDutyProfile(driver);
    state.profiles.push(profile);
    emitEvent(transition, profile, 'LOGIN', nowMs);
  }

  const operator = getOperator(state);
  const nextOperator = state.profiles.find((profile) => profile.driver?.id === drivers[0]?.id);
  if (!nextOperator || nextOperator === operator || state.engine.isMoving) return;
  if (operator.status === 'D' || operator.status === 'YM')
    changeStatus(transition, operator, 'ON', nowMs, { origin: 'driver' });
  state.profiles = [nextOperator, ...state.profiles.filter((profile) => profile !== nextOperator)];
}
