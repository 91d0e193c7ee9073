import type { EventDraft } from '../duty-log';
import { isSpecialStatus, type DutyStatus } from '../schemas';
import { toTimestamp } from '../time';
import { raiseMissingData } from './faults';
import { getOperator, type DutyProfile } from './state';
import { INTERMEDIATE_INTERVAL_MS, STOP_DEADLINE_MS, STOP_PROMPT_MS } from './thresholds';
import { emitEvent, getValidFix, type Transition } from './transition';

export function resetStopTimer(profile: DutyProfile, startMs: number | null = null): void {
  profile.stopTimerStartMs = startMs;
  profile.isStopPromptVisible = false;
}

/** Puts `profile` in `status` without recording an event. */
export function enterStatus(profile: DutyProfile, status: DutyStatus, atMs: number): void {
  profile.status = status;
  profile.statusSinceMs = atMs;
  profile.lastLoggedMs = atMs;
  profile.drivingPeriodId = null;
  profile.competingStatusMs = null;
  profile.hasPassedPowerCycle = false;
  resetStopTimer(profile);
}

/** Records a status. It carries the id of the driving period that it ends, if there is one. */
export function changeStatus(
  transition: Transition,
  profile: DutyProfile,
  status: DutyStatus,
  atMs: number,
  fields: Partial<EventDraft> = {},
): void {
  const { lastMotionMs } = transition.state.engine;
  const stoppedAt =
    profile.stopTimerStartMs === null ? null : toTimestamp(Math.max(lastMotionMs, profile.statusSinceMs));
  emitEvent(transition, profile, status, atMs, { drivingPeriodId: profile.drivingPeriodId, stoppedAt, ...fields });
  enterStatus(profile, status, atMs);
  profile.drivingPeriodId = fields.drivingPeriodId ?? null;
  profile.isStatusRecordedHere = true;
  if (fields.origin !== 'driver' && !getValidFix(transition.state, atMs)) raiseMissingData(transition, profile);
}

/** Ends automatic driving at `atMs`. The status stays, and the driver can edit the time that follows. */
export function endDrivingPeriod(transition: Transition, profile: DutyProfile, atMs: number): void {
  const { drivingPeriodId } = profile;
  if (drivingPeriodId !== null) emitEvent(transition, profile, 'ENGINE_DATA_GAP', atMs, { drivingPeriodId });
  profile.drivingPeriodId = null;
  profile.competingStatusMs = null;
}

/** 49 CFR 395 Appendix A 4.4.1.1 and 4.5.1.2, for a sample in motion. */
export function applyMotionRules(transition: Transition): void {
  const { state, nowMs } = transition;
  const operator = getOperator(state);
  const hasSpecialStatus = isSpecialStatus(operator.status) && !operator.hasPassedPowerCycle;
  if (!hasSpecialStatus && operator.drivingPeriodId === null)
    changeStatus(transition, operator, 'D', nowMs, { drivingPeriodId: transition.createId() });
  resetStopTimer(operator);

  const intermediateDueMs = Math.max(operator.lastLoggedMs + INTERMEDIATE_INTERVAL_MS, state.engine.movingSinceMs);
  if (nowMs >= intermediateDueMs) {
    emitEvent(transition, operator, 'INTERMEDIATE', intermediateDueMs);
    operator.lastLoggedMs = intermediateDueMs;
  }
}

/** Records the hourly location of D without engine data. The hours in which the app was not running get none. */
export function applyUnlinkedIntermediates(transition: Transition): void {
  const { state, nowMs } = transition;
  const operator = getOperator(state);
  const isStopped = operator.stopTimerStartMs !== null;
  if (state.engine.hasData || operator.status !== 'D' || !operator.isStatusRecordedHere || isStopped) return;

  for (
    let dueMs = operator.lastLoggedMs + INTERMEDIATE_INTERVAL_MS;
    dueMs <= nowMs;
    dueMs += INTERMEDIATE_INTERVAL_MS
  ) {
    if (dueMs <= state.processStartMs) continue;
    emitEvent(transition, operator, 'INTERMEDIATE', dueMs);
    operator.lastLoggedMs = dueMs;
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

/** Without engine data nothing shows that the vehicle is still stopped, so D then lasts until the driver ends it. */
export function confirmDriving({ state, nowMs }: Transition, profile: DutyProfile): void {
  resetStopTimer(profile, state.engine.hasData ? nowMs : null);
}

/** Settles a status that another phone has recorded during automatic driving. It holds only if no motion followed it. */
export function resolveCompetingStatus(transition: Transition): void {
  const { state, nowMs } = transition;
  const operator = getOperator(state);
  const { competingStatusMs, drivingPeriodId } = operator;
  if (competingStatusMs === null) return;

  if (state.engine.lastMotionMs > competingStatusMs) {
    emitEvent(transition, operator, 'ENGINE_READING', state.engine.lastMotionMs, { drivingPeriodId });
    operator.competingStatusMs = null;
  } else if (!state.engine.isMoving) {
    endDrivingPeriod(transition, operator, Math.min(competingStatusMs, nowMs));
  }
}
