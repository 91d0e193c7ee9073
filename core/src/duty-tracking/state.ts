import type { EventContext, EventDraft } from '../duty-log';
import type { Coordinates } from '../geo';
import type { EngineSample, StoredEngineRecord } from '../protocols';
import type { DutyStatus, User, Vehicle } from '../schemas';
import type { Interval } from '../time';
import type { StatusSelection } from './statusChange';

/** The codes of 49 CFR 395 Appendix A, Table 4. */
export const MALFUNCTION_CODES = ['P', 'E', 'T', 'L', 'R', 'S'] as const;
export type FaultCode = (typeof MALFUNCTION_CODES)[number] | '1' | '2' | '3' | '4' | '5';

export function isMalfunction(code: FaultCode): boolean {
  return (MALFUNCTION_CODES as readonly string[]).includes(code);
}

export type TrackedDriver = Pick<User, 'id' | 'firstName' | 'lastName' | 'eldUsername' | 'exemptFlag'>;

/** The duty state of one driver, or of the unidentified driver profile when `driver` is null. */
export interface DutyProfile {
  driver: TrackedDriver | null;
  status: DutyStatus | null;
  /** Set while automatic driving is being recorded. */
  drivingPeriodId: string | null;
  /** The time of the last status change or intermediate log. */
  lastLoggedMs: number;
  /** When the vehicle stopped in D, or when the driver last confirmed D. */
  stopTimerStartMs: number | null;
  isStopPromptVisible: boolean;
  needsPcConfirmation: boolean;
  /** True when the driver's session ended during automatic driving. The logout follows that driving period. */
  isLogoutPending: boolean;
}

export interface EngineState {
  isOn: boolean;
  isMoving: boolean;
  /** False before the first sample and after a sample timeout. */
  hasData: boolean;
  lastSampleMs: number;
  lastSpeedMph: number;
  shutDownMs: number;
  movingSinceMs: number;
  zeroSpeedSinceMs: number | null;
  odometer: number | null;
  engineHours: number | null;
  powerUpOdometer: number | null;
  powerUpEngineHours: number | null;
  vin: string | null;
}

export interface TrackedEquipment {
  vehicle: Pick<Vehicle, 'id' | 'companyId' | 'unitNumber' | 'vin'> | null;
  trailerNumbers: string;
  shippingDocument: string;
}

/** Everything that the ELD must remember across a process restart. It is plain JSON. */
export interface DutyState {
  /** The drivers who are logged in. Motion is recorded for the first one. */
  profiles: DutyProfile[];
  unidentifiedProfile: DutyProfile;
  equipment: TrackedEquipment;
  /** Until it is true, the equipment follows the driver's log from their previous phone. */
  hasSelectedEquipment: boolean;
  engine: EngineState;
  lastFix: Coordinates | null;
  milesSinceFix: number;
  activeFaults: FaultCode[];
  /** The outages of the last 24 hours that add up to each malfunction. */
  outages: Record<'P' | 'E' | 'L', Interval[]>;
  /** The end of the last driving imported from the unit's memory. */
  lastImportedMs: number;
}

export type DutyInput =
  | { type: 'tick' }
  | { type: 'processStarted' }
  | { type: 'engineSample'; sample: EngineSample }
  | { type: 'storedRecords'; records: StoredEngineRecord[] }
  | { type: 'locationFix'; coordinates: Coordinates }
  /** The totals confirmed at pairing. They are the baseline for a vehicle that does not report them. */
  | { type: 'odometerEntered'; odometer: number; engineHours: number }
  | { type: 'unitUnpaired' }
  | { type: 'equipmentSelected'; equipment: TrackedEquipment }
  | { type: 'faultChanged'; code: FaultCode; isActive: boolean }
  /** The drivers who are signed in, with the one who drives first. */
  | { type: 'driversChanged'; drivers: TrackedDriver[] }
  /** The driver's present status by the stored log, which an edit or another phone can change. */
  | { type: 'logChanged'; driverId: string; status: DutyStatus; startMs: number; equipment: TrackedEquipment }
  | { type: 'statusSelected'; driverId: string; selection: StatusSelection }
  | { type: 'drivingConfirmed' }
  | { type: 'personalConveyanceConfirmed' }
  /** Events that change no duty state, such as certifications. */
  | { type: 'eventsEntered'; driverId: string; drafts: (Pick<EventDraft, 'status'> & Partial<EventDraft>)[] };

/** An event to record. The caller adds the time zone and the record numbers. */
export interface PendingEvent extends Pick<EventContext, 'driver' | 'vehicle' | 'previousStatus'> {
  draft: EventDraft;
}

export const NO_EQUIPMENT: TrackedEquipment = { vehicle: null, trailerNumbers: '', shippingDocument: '' };

export function createDutyProfile(driver: TrackedDriver | null): DutyProfile {
  return {
    driver,
    status: null,
    drivingPeriodId: null,
    lastLoggedMs: 0,
    stopTimerStartMs: null,
    isStopPromptVisible: false,
    needsPcConfirmation: false,
    isLogoutPending: false,
  };
}

export function createEngineState(): EngineState {
  return {
    isOn: false,
    isMoving: false,
    hasData: false,
    lastSampleMs: 0,
    lastSpeedMph: 0,
    shutDownMs: 0,
    movingSinceMs: 0,
    zeroSpeedSinceMs: null,
    odometer: null,
    engineHours: null,
    powerUpOdometer: null,
    powerUpEngineHours: null,
    vin: null,
  };
}

export function createDutyState(): DutyState {
  return {
    profiles: [],
    unidentifiedProfile: createDutyProfile(null),
    equipment: NO_EQUIPMENT,
    hasSelectedEquipment: false,
    engine: createEngineState(),
    lastFix: null,
    milesSinceFix: 0,
    activeFaults: [],
    outages: { P: [], E: [], L: [] },
    lastImportedMs: 0,
  };
}

/** Returns the profile that motion is recorded for. */
export function getOperator(state: DutyState): DutyProfile {
  return state.profiles[0] ?? state.unidentifiedProfile;
}
