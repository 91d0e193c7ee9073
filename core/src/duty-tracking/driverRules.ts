import { isMovingStatus, isSpecialStatus } from '../schemas';
import { applyLoggedEquipment, reassignEquipment } from './equipmentRules';
import { clearMissingData } from './faults';
import type { LoggedState } from './inputs';
import { createDutyProfile, findProfile, getOperator, type DutyProfile, type DutyState } from './state';
import { changeStatus, enterStatus } from './statusRules';
import type { TrackedDriver } from './trackedDriver';
import { emitEvent, type Transition } from './transition';

function recordCoDriverChange(transition: Transition, changedProfile: DutyProfile): void {
  for (const profile of transition.state.profiles) {
    if (profile !== changedProfile) emitEvent(transition, profile, 'CO_DRIVER_CHANGE', transition.nowMs);
  }
}

/** Records the logout of each driver who has signed out, unless their driving period continues. */
export function completeLogouts(transition: Transition): void {
  const { state, nowMs } = transition;
  for (const profile of state.profiles) {
    if (!profile.isLogoutPending || profile.drivingPeriodId !== null) continue;
    emitEvent(transition, profile, 'LOGOUT', nowMs);
    state.profiles = state.profiles.filter((other) => other !== profile);
    recordCoDriverChange(transition, profile);
  }
}

/** A driver who signs out of a stopped vehicle has stopped driving, so whoever moves it next is not in their log. */
function beginLogout(transition: Transition, profile: DutyProfile): void {
  if (profile.isLogoutPending) return;
  profile.isLogoutPending = true;
  if (profile.status === 'D' && profile.isStatusRecordedHere && !transition.state.engine.isMoving)
    changeStatus(transition, profile, 'ON', transition.nowMs);
}

function logIn(transition: Transition, driver: TrackedDriver): void {
  const { state, nowMs } = transition;
  if (state.unidentifiedProfile.status === 'D') changeStatus(transition, state.unidentifiedProfile, 'ON', nowMs);
  reassignEquipment(state, driver.id);
  const profile = createDutyProfile(driver);
  state.profiles.push(profile);
  emitEvent(transition, profile, 'LOGIN', nowMs);
  recordCoDriverChange(transition, profile);
}

/** 49 CFR 395 Appendix A 4.1.4(b): drivers swap only while the vehicle is stopped. */
function switchOperator(transition: Transition, nextOperator: DutyProfile): void {
  const { state, nowMs } = transition;
  const operator = getOperator(state);
  if (nextOperator === operator || state.engine.isMoving) return;
  if (isMovingStatus(operator.status))
    changeStatus(transition, operator, operator.status === 'PC' ? 'OFF' : 'ON', nowMs, { origin: 'driver' });
  state.profiles = [nextOperator, ...state.profiles.filter((profile) => profile !== nextOperator)];
}

/** Records logins and logouts, and makes the first of `drivers` the operator. */
export function changeDrivers(transition: Transition, drivers: TrackedDriver[]): void {
  const { state } = transition;
  for (const profile of state.profiles) {
    const driver = drivers.find(({ id }) => id === profile.driver?.id);
    if (driver) {
      profile.driver = driver;
      profile.isLogoutPending = false;
    } else {
      beginLogout(transition, profile);
    }
  }
  completeLogouts(transition);

  for (const driver of drivers) {
    if (!findProfile(state, driver.id)) logIn(transition, driver);
  }
  const nextOperator = drivers[0] && findProfile(state, drivers[0].id);
  if (nextOperator) switchOperator(transition, nextOperator);
}

/** PC and YM continue past a status that another phone records while the vehicle is in motion. */
function restoreSpecialStatus(transition: Transition, profile: DutyProfile, log: LoggedState): boolean {
  const { state } = transition;
  const { status } = profile;
  const isDuringMotion =
    profile === getOperator(state) &&
    state.engine.isMoving &&
    log.startMs >= Math.max(state.engine.movingSinceMs, profile.statusSinceMs);
  if (!status || !isSpecialStatus(status) || !isDuringMotion || log.isRecordedHere || log.status === status)
    return false;
  changeStatus(transition, profile, status, log.startMs + 1);
  return true;
}

function applyLoggedStatus({ engine }: DutyState, profile: DutyProfile, log: LoggedState): void {
  if (profile.drivingPeriodId !== null) {
    profile.competingStatusMs = log.drivingPeriodId === profile.drivingPeriodId ? null : log.startMs;
    return;
  }
  profile.isStatusRecordedHere = log.isRecordedHere;
  if (profile.status === log.status && log.startMs <= profile.statusSinceMs) return;
  enterStatus(profile, log.status, log.startMs);
  profile.hasPassedPowerCycle = log.startMs <= engine.lastPowerCycleMs;
}

/** Updates a driver's profile from their stored log. */
export function applyLoggedState(transition: Transition, log: LoggedState): void {
  const { state } = transition;
  const profile = findProfile(state, log.driverId);
  if (!profile) return;
  if (profile === getOperator(state)) applyLoggedEquipment(transition, log.equipment);
  // Only after a login. Otherwise a diagnostic that is dated after the present time would be cleared without end.
  if (profile.status === null) profile.hasMissingData = log.hasMissingDataDiagnostic;
  if (!log.hasMissingLocations) clearMissingData(transition, profile);
  if (!restoreSpecialStatus(transition, profile, log)) applyLoggedStatus(state, profile, log);
}
