import type { Coordinates } from '../geo';
import { RefusalError } from '../schemas';
import {
  applyEngineOutage,
  applyEngineSample,
  applyProcessStart,
  applySampleTimeout,
  resetEngine,
} from './engineRules';
import { clearEndedMalfunctions, setFault } from './faults';
import { getOperator, type DutyInput, type DutyProfile, type DutyState, type PendingEvent } from './state';
import type { StatusSelection } from './statusChange';
import { applyStopDeadlines, changeDrivers, changeStatus, completeLogouts, resetStopTimer } from './statusRules';
import { importStoredRecords } from './storedDriving';
import { emitEvent, type Transition } from './transition';

function getProfile({ profiles }: DutyState, driverId: string): DutyProfile {
  const profile = profiles.find(({ driver }) => driver?.id === driverId);
  if (!profile) throw new RefusalError('unauthorized', `driverId ${driverId} is not logged in`);
  return profile;
}

function applyFix(transition: Transition, { lat, lon }: Coordinates): void {
  Object.assign(transition.state, { lastFix: { lat, lon }, milesSinceFix: 0 });
  setFault(transition, '3', false);
}

function applyStatusSelection(
  transition: Transition,
  profile: DutyProfile,
  { status, coordinates, manualLocation, note }: StatusSelection,
): void {
  if (transition.state.engine.isMoving && profile === getOperator(transition.state)) {
    throw new RefusalError('vehicle_moving', 'the status of the operator cannot change while the vehicle is in motion');
  }
  if (coordinates) applyFix(transition, coordinates);
  if (status === 'D' && profile.drivingPeriodId !== null) return resetStopTimer(profile, transition.nowMs);
  changeStatus(transition, profile, status, transition.nowMs, {
    origin: 'driver',
    note,
    manualLocation,
    coordinates: coordinates ?? undefined,
  });
  setFault(transition, '3', false);
}

function adoptLog(
  state: DutyState,
  { driverId, status, startMs, equipment }: DutyInput & { type: 'logChanged' },
): void {
  const profile = state.profiles.find(({ driver }) => driver?.id === driverId);
  if (profile && !state.hasSelectedEquipment) state.equipment = equipment;
  if (!profile || profile.status === status || profile.drivingPeriodId !== null) return;
  Object.assign(profile, { status, lastLoggedMs: startMs, needsPcConfirmation: false });
  resetStopTimer(profile);
}

function applyInput(transition: Transition, input: DutyInput): void {
  const { state, nowMs } = transition;
  const operator = getOperator(state);
  switch (input.type) {
    case 'tick':
      return;
    case 'processStarted':
      return applyProcessStart(transition);
    case 'engineSample':
      return applyEngineSample(transition, input.sample);
    case 'storedRecords':
      return importStoredRecords(transition, input.records);
    case 'locationFix':
      return applyFix(transition, input.coordinates);
    case 'odometerEntered':
      state.engine.odometer = input.odometer;
      state.engine.engineHours ??= input.engineHours;
      return;
    case 'unitUnpaired':
      return resetEngine(transition);
    case 'equipmentSelected':
      if (input.equipment.vehicle?.id !== state.equipment.vehicle?.id) resetEngine(transition);
      state.equipment = input.equipment;
      state.hasSelectedEquipment = true;
      return;
    case 'faultChanged':
      return setFault(transition, input.code, input.isActive);
    case 'driversChanged':
      return changeDrivers(transition, input.drivers);
    case 'logChanged':
      return adoptLog(state, input);
    case 'statusSelected':
      return applyStatusSelection(transition, getProfile(state, input.driverId), input.selection);
    case 'drivingConfirmed':
      if (operator.isStopPromptVisible) resetStopTimer(operator, nowMs);
      return;
    case 'personalConveyanceConfirmed':
      operator.needsPcConfirmation = false;
      return;
    case 'eventsEntered':
      return input.drafts.forEach((draft) =>
        emitEvent(transition, getProfile(state, input.driverId), draft.status, nowMs, {
          origin: 'driver',
          drivingPeriodId: null,
          ...draft,
        }),
      );
  }
}

/**
 * Applies one input at `nowMs`, and returns the next state and the events to record. Every input first settles the
 * deadlines that have passed, dating each event at its deadline, so the result does not depend on timers.
 */
export function reduceDutyState(
  state: DutyState,
  input: DutyInput,
  context: Pick<Transition, 'nowMs' | 'createId'>,
): { state: DutyState; events: PendingEvent[] } {
  const transition: Transition = { ...context, state: JSON.parse(JSON.stringify(state)), events: [] };
  applySampleTimeout(transition);
  applyStopDeadlines(transition);
  applyEngineOutage(transition);
  completeLogouts(transition);
  applyInput(transition, input);
  completeLogouts(transition);
  clearEndedMalfunctions(transition);
  return { state: transition.state, events: transition.events };
}
