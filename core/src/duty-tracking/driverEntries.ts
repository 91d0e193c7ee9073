import { MALFUNCTION } from '../eld-fields';
import type { Coordinates } from '../geo';
import { isMovingStatus, RefusalError } from '../schemas';
import { setFault } from './faults';
import type { DutyInput } from './inputs';
import { confirmSpecialStatus } from './specialStatusRules';
import { findProfile, getOperator, type DutyProfile, type DutyState } from './state';
import { changeStatus, confirmDriving } from './statusRules';
import { emitEvent, type Transition } from './transition';

export function applyFix(transition: Transition, { lat, lon }: Coordinates): void {
  const { state, nowMs } = transition;
  state.lastFix = { lat, lon };
  state.lastFixMs = nowMs;
  state.milesSinceFix = 0;
  setFault(transition, MALFUNCTION.positioning, false);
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

export function applyEnteredEvents(
  transition: Transition,
  { driverId, drafts }: DutyInput & { type: 'eventsEntered' },
): void {
  const profile = getEnteringProfile(transition.state, driverId);
  for (const draft of drafts)
    emitEvent(transition, profile, draft.status, transition.nowMs, { origin: 'driver', ...draft });
}

export function applyEnteredTotals(
  { engine }: DutyState,
  { odometer, engineHours }: DutyInput & { type: 'odometerEntered' },
): void {
  engine.odometer = odometer;
  engine.odometerReading = null;
  engine.engineHours ??= engineHours;
}
