import {
  DIAGNOSTIC,
  getOperator,
  isVehicleRolling,
  needsPcConfirmation,
  STOP_DEADLINE_MS,
  type DutyProfile,
  type DutyState,
  type DutyStatus,
  type FaultCode,
  type TrackedEquipment,
} from '@dutyline/core';

/** The part of the duty state that screens show. An ordinary engine sample does not change it. */
export interface DutyView {
  /** Null while nobody is logged in. */
  operatorId: string | null;
  operatorStatus: DutyStatus | null;
  /** True in D or YM, unless the driver's other phone has recorded that status. */
  isOperatingHere: boolean;
  isEngineOn: boolean;
  isMoving: boolean;
  /** True at any speed above 0 mph. */
  isRolling: boolean;
  /** True while the vehicle is stopped in D. */
  isStoppedInDriving: boolean;
  /** Set while the stop prompt shows: the time at which ON is recorded. */
  stopDeadlineMs: number | null;
  needsPcConfirmation: boolean;
  /** The ELD's faults, and the operator's own diagnostic. */
  activeFaults: FaultCode[];
  coDriverFaults: FaultCode[];
  equipment: TrackedEquipment;
  /** Set until a driver who took over the phone has confirmed the equipment. */
  unconfirmedTrailerNumbers: string | null;
  hasVinMismatch: boolean;
}

function listFaults({ activeFaults }: DutyState, profile: DutyProfile | undefined): FaultCode[] {
  return profile?.hasMissingData ? [...activeFaults, DIAGNOSTIC.missingData] : activeFaults;
}

export function buildDutyView(state: DutyState): DutyView {
  const { driver, status, isStatusRecordedHere, isStopPromptVisible, stopTimerStartMs } = getOperator(state);
  return {
    operatorId: driver?.id ?? null,
    operatorStatus: status,
    isOperatingHere: isStatusRecordedHere && (status === 'D' || status === 'YM'),
    isEngineOn: state.engine.isOn,
    isMoving: state.engine.isMoving,
    isRolling: isVehicleRolling(state),
    isStoppedInDriving: stopTimerStartMs !== null,
    stopDeadlineMs: isStopPromptVisible && stopTimerStartMs !== null ? stopTimerStartMs + STOP_DEADLINE_MS : null,
    needsPcConfirmation: needsPcConfirmation(state),
    activeFaults: listFaults(state, state.profiles[0]),
    coDriverFaults: listFaults(state, state.profiles[1]),
    unconfirmedTrailerNumbers: state.unconfirmedTrailerNumbers,
    equipment: state.equipment,
    hasVinMismatch: state.engine.vin !== null && state.engine.vin !== state.equipment.vehicle?.vin,
  };
}
