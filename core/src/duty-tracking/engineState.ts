import type { StoredEngineRecord } from '../protocols';
import type { DutyStatus } from '../schemas';
import type { Interval } from '../time';
import type { TrackedDriver } from './trackedDriver';

export type OutageCode = 'P' | 'E' | 'L';

/** A time without engine data in which the log has the operator in D, PC or YM. */
export interface LoggedMove {
  driver: TrackedDriver;
  status: DutyStatus;
  /** The automatic driving that the gap interrupted. */
  drivingPeriodId: string | null;
  startMs: number;
  /** Null while it continues. */
  endMs: number | null;
  lastLoggedMs: number;
}

/** A time without engine data, between the last sample before it and the first one after it. */
export interface DataGap {
  start: StoredEngineRecord;
  /** Null while it continues. */
  end: StoredEngineRecord | null;
  wasEngineOn: boolean;
  /** True while the gap counts toward the engine synchronization malfunction. */
  isOutage: boolean;
  wasAppStopped: boolean;
  wasOdometerEntered: boolean;
  moves: LoggedMove[];
  /** The miles that the unit's stored records account for. */
  storedMiles: number;
  /** True after the check for unrecorded driving. */
  isReviewed: boolean;
}

/** What the ELD knows about one vehicle. */
export interface EngineState {
  isOn: boolean;
  isMoving: boolean;
  /** False before the first sample and after a sample timeout. */
  hasData: boolean;
  lastSampleMs: number;
  lastSpeedMph: number;
  /** A speed that waits for a second sample, because the truck could not have reached it so fast. */
  suspectSpeed: { speedMph: number; sinceMs: number } | null;
  movingSinceMs: number;
  lastMotionMs: number;
  zeroSpeedSinceMs: number | null;
  hasReportedRpm: boolean;
  lastRunningMs: number;
  /** The latest time at which the engine or the ELD was, or may have been, switched off. */
  lastPowerCycleMs: number;
  odometer: number | null;
  /** The last credible value from the engine. Null for a vehicle that reports none. */
  odometerReading: number | null;
  milesSinceReading: number;
  suspectOdometerSinceMs: number | null;
  engineHours: number | null;
  powerUpOdometer: number | null;
  powerUpEngineHours: number | null;
  vin: string | null;
  /** The vehicle's latest totals that another phone has recorded. */
  sharedReading: StoredEngineRecord | null;
  /** The latest gaps, oldest first. The last one continues while `hasData` is false. */
  gaps: DataGap[];
  /** True while the unit has stored records that it has not delivered yet. */
  isDownloading: boolean;
  /** The time of the last record imported from the unit's memory. */
  lastImportedMs: number;
  /** The outages of the last 24 hours that add up to each malfunction. */
  outages: Record<OutageCode, Interval[]>;
}

export function createDataGap(start: StoredEngineRecord): DataGap {
  return {
    start,
    end: null,
    wasEngineOn: false,
    isOutage: false,
    wasAppStopped: false,
    wasOdometerEntered: false,
    moves: [],
    storedMiles: 0,
    isReviewed: false,
  };
}

export function getOpenGap({ gaps }: EngineState): DataGap | undefined {
  return gaps.find(({ end }) => end === null);
}

export function createEngineState(): EngineState {
  return {
    isOn: false,
    isMoving: false,
    hasData: false,
    lastSampleMs: 0,
    lastSpeedMph: 0,
    suspectSpeed: null,
    movingSinceMs: 0,
    lastMotionMs: 0,
    zeroSpeedSinceMs: null,
    hasReportedRpm: false,
    lastRunningMs: 0,
    lastPowerCycleMs: 0,
    odometer: null,
    odometerReading: null,
    milesSinceReading: 0,
    suspectOdometerSinceMs: null,
    engineHours: null,
    powerUpOdometer: null,
    powerUpEngineHours: null,
    vin: null,
    sharedReading: null,
    gaps: [createDataGap({ atMs: 0 })],
    isDownloading: false,
    lastImportedMs: 0,
    outages: { P: [], E: [], L: [] },
  };
}
