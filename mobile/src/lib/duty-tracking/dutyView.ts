import {
  getOperator,
  STOP_DEADLINE_MS,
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
  isMoving: boolean;
  /** Set while the stop prompt shows: the time at which ON is recorded. */
  stopDeadlineMs: number | null;
  needsPcConfirmation: boolean;
  activeFaults: FaultCode[];
  equipment: TrackedEquipment;
  hasVinMismatch: boolean;
}

export function buildDutyView(state: DutyState): DutyView {
  const { driver, status, isStopPromptVisible, stopTimerStartMs, needsPcConfirmation } = getOperator(state);
  return {
    operatorId: driver?.id ?? null,
    operatorStatus: status,
    isMoving: state.engine.isMoving,
    stopDeadlineMs: isStopPromptVisible && stopTimerStartMs !== null ? stopTimerStartMs + STOP_DEADLINE_MS : null,
    needsPcConfirmation,
    activeFaults: state.activeFaults,
    equipment: state.equipment,
    hasVinMismatch: state.engine.vin !== null && state.engine.vin !== state.equipment.vehicle?.vin,
  };
}
