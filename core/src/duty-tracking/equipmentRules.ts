import type { Combination } from '../equipment';
import { RefusalError } from '../schemas';
import { stopExpectingData } from './dataGaps';
import { createEngineState, getOpenGap } from './engineState';
import { markPowerCycle } from './specialStatusRules';
import { listLoggedInIds, NO_EQUIPMENT, type DutyState, type TrackedEquipment } from './state';
import { emitEvent, type Transition } from './transition';

const MAX_OTHER_ENGINE_COUNT = 10;

/** Keeps what is known about the present vehicle, and continues with what is known about `vehicle`. */
function changeVehicle(transition: Transition, vehicle: TrackedEquipment['vehicle']): void {
  const { state, nowMs } = transition;
  const previousVehicle = state.equipment.vehicle;
  if (vehicle?.id !== previousVehicle?.id) {
    stopExpectingData(transition);
    for (const move of getOpenGap(state.engine)?.moves ?? []) move.endMs ??= nowMs;

    const knownEngine = state.otherEngines.find(({ vehicleId }) => vehicleId === vehicle?.id);
    const otherEngines = state.otherEngines.filter((other) => other !== knownEngine);
    if (previousVehicle) otherEngines.unshift({ vehicleId: previousVehicle.id, engine: state.engine });
    state.otherEngines = otherEngines.slice(0, MAX_OTHER_ENGINE_COUNT);
    state.engine = knownEngine?.engine ?? createEngineState();
    state.engine.lastPowerCycleMs = nowMs;
    // PC and YM were chosen for the previous vehicle.
    if (previousVehicle) markPowerCycle(state, nowMs);
  }
  state.equipment = { ...state.equipment, vehicle };
}

export function applyEquipmentSelection(transition: Transition, equipment: TrackedEquipment): void {
  const { state, nowMs } = transition;
  const previous = state.equipment;
  const isOtherVehicle = equipment.vehicle?.id !== previous.vehicle?.id;
  if (isOtherVehicle && state.engine.isMoving)
    throw new RefusalError('vehicle_moving', 'the vehicle cannot change while it is in motion');
  const isOtherLoad =
    equipment.trailerNumbers !== previous.trailerNumbers || equipment.shippingDocument !== previous.shippingDocument;
  const isConfirmation = state.unconfirmedTrailerNumbers !== null;

  changeVehicle(transition, equipment.vehicle);
  state.equipment = equipment;
  state.hasSelectedEquipment = true;
  state.unconfirmedTrailerNumbers = null;
  if (isOtherLoad) state.loadDriverIds = listLoggedInIds(state);
  if (!isOtherVehicle && !isOtherLoad && !isConfirmation) return;
  for (const profile of state.profiles) emitEvent(transition, profile, 'EQUIPMENT_CHANGE', nowMs, { origin: 'driver' });
}

export function applyVehicleUpdate(transition: Transition, vehicle: TrackedEquipment['vehicle']): void {
  const { state } = transition;
  if (vehicle) {
    if (vehicle.id === state.equipment.vehicle?.id) changeVehicle(transition, vehicle);
    return;
  }
  changeVehicle(transition, null);
  state.equipment = NO_EQUIPMENT;
  state.hasSelectedEquipment = false;
  state.unconfirmedTrailerNumbers = null;
}

/** Call it before a login. A co-driver shares the load; anyone else starts without it and must confirm the truck. */
export function reassignEquipment(state: DutyState, driverId: string): void {
  if (state.loadDriverIds.includes(driverId)) return;
  const isCoDriver = state.profiles.some(({ isLogoutPending }) => !isLogoutPending);
  if (!isCoDriver) {
    const { vehicle, trailerNumbers } = state.equipment;
    if (vehicle) state.unconfirmedTrailerNumbers ??= trailerNumbers;
    state.equipment = { ...NO_EQUIPMENT, vehicle };
    state.loadDriverIds = [];
  }
  state.loadDriverIds.push(driverId);
}

/** Takes from the operator's log what has not been chosen on this phone. */
export function applyLoggedEquipment(transition: Transition, equipment: TrackedEquipment): void {
  const { state } = transition;
  if (!state.hasSelectedEquipment && !state.engine.hasData) {
    changeVehicle(transition, equipment.vehicle);
    state.equipment = equipment;
    state.unconfirmedTrailerNumbers = null;
  } else if (state.unconfirmedTrailerNumbers !== null) {
    state.equipment = { ...state.equipment, shippingDocument: equipment.shippingDocument };
  }
}

export function getCombination({ vehicle, trailerNumbers }: TrackedEquipment): Combination {
  return { vehicleId: vehicle?.id ?? null, trailerNumbers };
}
