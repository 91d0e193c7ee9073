import type { FuelReceipt, IftaRate, IftaReturn, MileageAdjustment, MileageGap, Position, Trip } from '@dutyline/core';
import type { Generated } from 'kysely';

export interface StoredPosition extends Position {
  driverId: string | null;
  /** A wired tracker's odometer need not agree with the engine's. */
  isFromTracker: boolean;
}

export interface PositionTable extends StoredPosition {
  isImplausible: Generated<boolean>;
}

export interface PendingMileageTable {
  companyId: string;
  vehicleId: string;
  fromAt: string;
}

export interface DailyMileageTable {
  vehicleId: string;
  date: string;
  /** Empty for miles without GPS. */
  jurisdiction: string;
  checkpointDate: string;
  miles: number;
  /** The part of `miles` that no odometer confirms. */
  estimatedMiles: number;
}

/** What an odometer did between two readings. The mileage job writes it. */
export interface MileageNoteTable extends MileageGap {
  vehicleId: string;
  at: string;
  /** A shared gap holds miles without GPS from more than one quarter. A jump's miles do not count. */
  kind: 'sharedGap' | 'odometerJump';
}

export interface PastIftaPeriodTable {
  vehicleId: string;
  firstDate: string;
  /** The first date after the period. */
  endDate: string;
  wasQualified: boolean;
  endedBy: string;
}

export interface TripTable extends Pick<Trip, 'vehicleId' | 'driverId' | 'startAt' | 'miles'> {
  companyId: string;
  trip: Trip;
}

/** Each vehicle's last plausible position. The mileage job writes it. */
export interface LatestPositionTable extends Pick<
  Position,
  'vehicleId' | 'at' | 'lat' | 'lon' | 'speedMph' | 'isPersonal'
> {
  /** The time of the last position that had a new odometer reading. */
  odometerAt: string | null;
  stoppedAt: string | null;
}

export interface FuelReceiptTable extends Omit<FuelReceipt, 'isLocked' | 'deleted'> {
  companyId: string;
  importKey: string | null;
  importId: string | null;
  /** The key and the import of the row that refunded it. */
  refundKey: string | null;
  refundImportId: string | null;
  isLocked: Generated<boolean>;
  deleted: Generated<boolean>;
}

export interface IftaRateTable extends IftaRate {
  companyId: string;
}

export interface MileageAdjustmentTable extends MileageAdjustment {
  companyId: string;
  isLocked: Generated<boolean>;
}

export interface IftaFilingTable {
  companyId: string;
  quarter: string;
  filedAt: string;
  filedReturn: IftaReturn;
}
