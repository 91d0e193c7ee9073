import { applyDeadlines } from './applyDeadlines';
import { applyProcessStart, stopExpectingData, trackLoggedMove } from './dataGaps';
import {
  applyEnteredEvents,
  applyEnteredTotals,
  applyFix,
  applyStatusSelection,
  recordRadiusExit,
  recordReading,
} from './driverEntries';
import { applyLoggedState, changeDrivers, completeLogouts } from './driverRules';
import { applyEngineSample } from './engineRules';
import { applyEquipmentSelection, applyVehicleUpdate } from './equipmentRules';
import { clearEndedFaults, clearFault, raiseFault } from './faults';
import type { DutyInput } from './inputs';
import { confirmSpecialStatus } from './specialStatusRules';
import { getOperator, type DutyState, type PendingEvent } from './state';
import { applyUnlinkedIntermediates, confirmDriving } from './statusRules';
import { importStoredRecords } from './storedRecords';
import type { Transition } from './transition';
import { applySharedReading, reviewEndedGaps } from './unrecordedDriving';

function applyInput(transition: Transition, input: DutyInput): void {
  const operator = getOperator(transition.state);
  switch (input.type) {
    case 'tick':
      return;
    case 'processStarted':
      return applyProcessStart(transition, input.isTimeEstimated ?? false);
    case 'engineSample':
      return applyEngineSample(transition, input.sample);
    case 'storedRecords':
      return importStoredRecords(transition, input.records, input.sample);
    case 'readingShared':
      return applySharedReading(transition, input.vehicleId, input.reading);
    case 'locationFix':
      return applyFix(transition, input.coordinates, input.ageMs);
    case 'odometerEntered':
      return applyEnteredTotals(transition.state, input);
    case 'unitUnpaired':
      return stopExpectingData(transition);
    case 'equipmentSelected':
      return applyEquipmentSelection(transition, input.equipment);
    case 'vehicleUpdated':
      return applyVehicleUpdate(transition, input.vehicle);
    case 'faultChanged':
      return input.isActive ? raiseFault(transition, input.code) : clearFault(transition, input.code);
    case 'driversChanged':
      return changeDrivers(transition, input.drivers);
    case 'logChanged':
      return applyLoggedState(transition, input.log);
    case 'statusSelected':
      return applyStatusSelection(transition, input);
    case 'radiusLeft':
      return recordRadiusExit(transition, input);
    case 'readingRequested':
      return recordReading(transition, input.driverId);
    case 'drivingConfirmed':
      if (operator.isStopPromptVisible) confirmDriving(transition, operator);
      return;
    case 'personalConveyanceConfirmed':
      if (operator.status === 'PC') confirmSpecialStatus(transition, operator);
      return;
    case 'eventsEntered':
      return applyEnteredEvents(transition, input);
  }
}

/**
 * Applies one input at `nowMs`, and returns the next state and the events to record. Every input first settles the
 * deadlines that have passed, so the result does not depend on timers.
 */
export function reduceDutyState(
  state: DutyState,
  input: DutyInput,
  context: Pick<Transition, 'nowMs' | 'createId'>,
): { state: DutyState; events: PendingEvent[] } {
  const transition: Transition = { ...context, state: JSON.parse(JSON.stringify(state)), events: [] };
  applyDeadlines(transition);
  applyInput(transition, input);
  completeLogouts(transition);
  applyUnlinkedIntermediates(transition);
  trackLoggedMove(transition);
  reviewEndedGaps(transition);
  clearEndedFaults(transition);
  return { state: transition.state, events: transition.events };
}
