import type { EventDraft } from '../duty-log';
import type { FaultCode } from '../eld-fields';
import type { Coordinates } from '../geo';
import type { EngineSample, StoredEngineRecord } from '../protocols';
import type { DutyStatus, HosExemption } from '../schemas';
import type { TrackedEquipment } from './state';
import type { StatusSelection } from './statusChange';
import type { TrackedDriver } from './trackedDriver';

/** A driver's present state by the stored log, which an edit or another phone can change. */
export interface LoggedState {
  driverId: string;
  status: DutyStatus;
  startMs: number;
  drivingPeriodId: string | null;
  isRecordedHere: boolean;
  equipment: TrackedEquipment;
  hasMissingDataDiagnostic: boolean;
  hasMissingLocations: boolean;
}

export type DutyInput =
  | { type: 'tick' }
  /** With `isTimeEstimated`, the app may have been stopped for longer than the clock says. */
  | { type: 'processStarted'; isTimeEstimated?: boolean }
  | { type: 'engineSample'; sample: EngineSample }
  /** `sample` is the engine's state at the end of the download. */
  | { type: 'storedRecords'; records: StoredEngineRecord[]; sample?: EngineSample }
  /** The latest totals of `vehicleId` that another phone has recorded. */
  | { type: 'readingShared'; vehicleId: string; reading: StoredEngineRecord }
  /** `ageMs` is the time since the fix was measured. */
  | { type: 'locationFix'; coordinates: Coordinates; ageMs?: number }
  /** The totals confirmed at pairing. They are the baseline for a vehicle that does not report them. */
  | { type: 'odometerEntered'; odometer: number; engineHours: number }
  | { type: 'unitUnpaired' }
  | { type: 'equipmentSelected'; equipment: TrackedEquipment }
  /** The selected vehicle's record has changed, or with null it does not belong to the signed-in company. */
  | { type: 'vehicleUpdated'; vehicle: TrackedEquipment['vehicle'] }
  | { type: 'faultChanged'; code: FaultCode; isActive: boolean }
  /** The drivers who are signed in, with the one who drives first. */
  | { type: 'driversChanged'; drivers: TrackedDriver[] }
  | { type: 'logChanged'; log: LoggedState }
  /** With `isRepeat`, the selection only confirms the present status. */
  | { type: 'statusSelected'; driverId: string; selection: StatusSelection; isRepeat?: boolean }
  /** Records the present position, totals and equipment, for a report. */
  | { type: 'readingRequested'; driverId: string }
  /** The vehicle has left the area in which the driver's exemption holds. */
  | { type: 'radiusLeft'; driverId: string; exemption: HosExemption }
  | { type: 'drivingConfirmed' }
  | { type: 'personalConveyanceConfirmed' }
  /** Events that change no duty state, such as certifications. */
  | { type: 'eventsEntered'; driverId: string; drafts: (Pick<EventDraft, 'status'> & Partial<EventDraft>)[] };
