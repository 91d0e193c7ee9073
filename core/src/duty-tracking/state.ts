import { isDefined } from '../collections';
import type { EventContext, EventDraft } from '../duty-log';
import type { FaultCode } from '../eld-fields';
import type { Coordinates } from '../geo';
import type { DutyStatus, Vehicle } from '../schemas';
import { createEngineState, type EngineState } from './engineState';
import type { TrackedDriver } from './trackedDriver';

/** The duty state of one driver, or of the unidentified driver profile when `driver` is null. */
export interface DutyProfile {
  driver: TrackedDriver | null;
  status: DutyStatus | null;
  /** When the status was chosen or last confirmed. */
  statusSinceMs: number;
  /** False when the status comes from the driver's other phone, which then also ends it. */
  isStatusRecordedHere: boolean;
  /** Set while automatic driving is being recorded. */
  drivingPeriodId: string | null;
  /** The time of a status that another phone has recorded during that driving period. */
  competingStatusMs: number | null;
  /** The time of the last status change or intermediate log. */
  lastLoggedMs: number;
  /** When the vehicle stopped in D, or when the driver last confirmed D. */
  stopTimerStartMs: number | null;
  isStopPromptVisible: boolean;
  /** True when a power cycle has followed `statusSinceMs`. */
  hasPassedPowerCycle: boolean;
  /** The missing data diagnostic, which belongs to one driver. */
  hasMissingData: boolean;
  /** True when the driver signed out in motion. The logout follows that driving period. */
  isLogoutPending: boolean;
}

export interface TrackedEquipment {
  vehicle: Pick<Vehicle, 'id' | 'companyId' | 'unitNumber' | 'vin'> | null;
  trailerNumbers: string;
  shippingDocument: string;
}

/**
 * Everything that the ELD persists across a process restart. It is plain JSON, in which every field whose name
 * ends in `Ms` is an instant; a clock correction relies on that.
 */
export interface DutyState {
  /** The drivers who are logged in. Motion is recorded for the first one. */
  profiles: DutyProfile[];
  unidentifiedProfile: DutyProfile;
  equipment: TrackedEquipment;
  /** Until it is true, the equipment follows the driver's log from their previous phone. */
  hasSelectedEquipment: boolean;
  /** The drivers to whom the trailers and the shipment of `equipment` belong. */
  loadDriverIds: string[];
  /** The previous driver's trailers, while the present driver has not confirmed the equipment. */
  unconfirmedTrailerNumbers: string | null;
  /** Of the selected vehicle. */
  engine: EngineState;
  /** Of the vehicles that were selected before, latest first. */
  otherEngines: { vehicleId: string; engine: EngineState }[];
  lastFix: Coordinates | null;
  lastFixMs: number;
  milesSinceFix: number;
  /** The ELD's own malfunctions and diagnostics. */
  activeFaults: FaultCode[];
  processStartMs: number;
}

/** An event to record. The caller adds the time zone and the record numbers. */
export interface PendingEvent extends Pick<EventContext, 'driver' | 'vehicle' | 'previousStatus'> {
  draft: EventDraft;
}

export const NO_EQUIPMENT: TrackedEquipment = { vehicle: null, trailerNumbers: '', shippingDocument: '' };

export function createDutyProfile(driver: TrackedDriver | null): DutyProfile {
  return {
    driver,
    status: null,
    statusSinceMs: 0,
    isStatusRecordedHere: true,
    drivingPeriodId: null,
    competingStatusMs: null,
    lastLoggedMs: 0,
    stopTimerStartMs: null,
    isStopPromptVisible: false,
    hasPassedPowerCycle: false,
    hasMissingData: false,
    isLogoutPending: false,
  };
}

export function createDutyState(): DutyState {
  return {
    profiles: [],
    unidentifiedProfile: createDutyProfile(null),
    equipment: NO_EQUIPMENT,
    hasSelectedEquipment: false,
    loadDriverIds: [],
    unconfirmedTrailerNumbers: null,
    engine: createEngineState(),
    otherEngines: [],
    lastFix: null,
    lastFixMs: 0,
    milesSinceFix: 0,
    activeFaults: [],
    processStartMs: 0,
  };
}

/** Returns the profile that motion is recorded for. */
export function getOperator(state: DutyState): DutyProfile {
  return state.profiles[0] ?? state.unidentifiedProfile;
}

export function findProfile({ profiles }: DutyState, driverId: string): DutyProfile | undefined {
  return profiles.find(({ driver }) => driver?.id === driverId);
}

export function listLoggedInIds({ profiles }: Pick<DutyState, 'profiles'>): string[] {
  return profiles.map(({ driver }) => driver?.id).filter(isDefined);
}

/** Returns true while ending the session or the engine link would leave a drive unfinished. */
export function isRecordingDrive(state: DutyState): boolean {
  const operator = getOperator(state);
  return state.engine.isMoving || (operator.status === 'D' && operator.isStatusRecordedHere);
}

/** Returns true while the driver is logged in, or the unit's stored records can still add to their log. */
export function canRecordForDriver(state: DutyState, driverId: string): boolean {
  const unsettledMoves = state.engine.gaps.filter(({ isReviewed }) => !isReviewed).flatMap(({ moves }) => moves);
  return (
    findProfile(state, driverId) !== undefined ||
    unsettledMoves.some(({ driver, drivingPeriodId }) => driver.id === driverId && drivingPeriodId !== null)
  );
}
