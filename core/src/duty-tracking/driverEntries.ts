import type { EventDraft } from '../duty-log';
import { MALFUNCTION } from '../eld-fields';
import type { Coordinates } from '../geo';
import { isMovingStatus, RefusalError } from '../schemas';
import { HOUR_MS, toTimestamp } from '../time';
import { getOpenGap } from './engineState';
import { clearFault } from './faults';
import type { DutyInput } from './inputs';
import { confirmSpecialStatus } from './specialStatusRules';
import { findProfile, getOperator, type DutyProfile, type DutyState } from './state';
import { changeStatus, confirmDriving } from './statusRules';
import { ASSUMED_SPEED_MPH, MAX_FIX_AGE_MS } from './thresholds';
import { emitEvent, type Transition } from './transition';

/** A fix that arrives late is as far behind the vehicle as the vehicle has driven since it was measured. */
export function applyFix(transition: Transition, { lat, lon }: Coordinates, ageMs = 0): void {
  const { state, nowMs } = transition;
  const measuredMs = nowMs - ageMs;
  const isSuperseded = ageMs > 0 && measuredMs < state.lastFixMs;
  if (ageMs > MAX_FIX_AGE_MS || isSuperseded) return;

  const motionSinceFixMs = Math.min(ageMs, Math.max(0, state.engine.lastMotionMs - measuredMs));
  state.lastFix = { lat, lon };
  state.lastFixMs = measuredMs;
  state.milesSinceFix = (ASSUMED_SPEED_MPH * motionSinceFixMs) / HOUR_MS;
  clearFault(transition, MALFUNCTION.positioning);
}

/** Returns true at any speed above 0 mph, also below the threshold of motion. */
export function isVehicleRolling({ engine }: DutyState): boolean {
  return engine.isMoving || (engine.hasData && engine.lastSpeedMph > 0);
}

/** 49 CFR 395 Appendix A 4.3.2: the operator makes entries only at 0 mph. */
function getEnteringProfile(state: DutyState, driverId: string): DutyProfile {
  const profile = findProfile(state, driverId);
  if (!profile) throw new RefusalError('unauthorized', `driverId ${driverId} is not logged in`);
  if (profile === getOperator(state) && isVehicleRolling(state))
    throw new RefusalError('vehicle_moving', 'the operator cannot make an entry while the vehicle is in motion');
  return profile;
}

export function applyStatusSelection(
  transition: Transition,
  { driverId, selection, isRepeat }: DutyInput & { type: 'statusSelected' },
): void {
  const { state, nowMs } = transition;
  const { status, coordinates, manualLocation, note } = selection;
  const profile = getEnteringProfile(state, driverId);
  if (isMovingStatus(status) && profile !== getOperator(state))
    throw new RefusalError('vehicle_moving', `only the operator can select status ${status}`);
  if (coordinates) applyFix(transition, coordinates);

  const isAutomaticDriving = profile.drivingPeriodId !== null;
  if (status === profile.status && (isRepeat || isAutomaticDriving)) {
    if (status === 'D') confirmDriving(transition, profile);
    else confirmSpecialStatus(transition, profile);
    return;
  }

  // A PC event has no odometer (4.7.3(b)(2)), so the miles of the drive before it need their own reading.
  if (profile.status === 'D' && status === 'PC')
    emitEvent(transition, profile, 'ENGINE_READING', nowMs, { coordinates: undefined });
  changeStatus(transition, profile, status, nowMs, {
    origin: 'driver',
    note,
    manualLocation,
    coordinates: coordinates ?? undefined,
  });
}

/** A draft with its own `startAt` is about the past, so it gets neither the present vehicle nor its position. */
export function applyEnteredEvents(
  transition: Transition,
  { driverId, drafts }: DutyInput & { type: 'eventsEntered' },
): void {
  const { state, events, nowMs, createId } = transition;
  const profile = getEnteringProfile(state, driverId);
  for (const { startAt, ...fields } of drafts) {
    if (startAt === undefined) {
      emitEvent(transition, profile, fields.status, nowMs, { origin: 'driver', ...fields });
    } else {
      const draft: EventDraft = {
        ...fields,
        id: createId(),
        origin: 'driver',
        startAt,
        recordedAt: toTimestamp(nowMs),
      };
      events.push({ driver: profile.driver, vehicle: null, previousStatus: undefined, draft });
    }
  }
}

export function applyEnteredTotals(
  { engine }: DutyState,
  { odometer, engineHours }: DutyInput & { type: 'odometerEntered' },
): void {
  engine.odometer = odometer;
  engine.odometerReading = null;
  engine.engineHours ??= engineHours;
  const gap = getOpenGap(engine);
  if (gap) gap.wasOdometerEntered = true;
}

export function recordReading(transition: Transition, driverId: string): void {
  const profile = findProfile(transition.state, driverId);
  if (profile) emitEvent(transition, profile, 'ENGINE_READING', transition.nowMs);
}

export function recordRadiusExit(
  transition: Transition,
  { driverId, exemption }: DutyInput & { type: 'radiusLeft' },
): void {
  const profile = findProfile(transition.state, driverId);
  if (profile) emitEvent(transition, profile, 'EXEMPTION_END', transition.nowMs, { claim: exemption });
}
