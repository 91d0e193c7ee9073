import type { FuelReceipt, IftaRate, IftaReturn, MileageAdjustment, Position, Trip } from '@dutyline/core';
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
}

export interface FuelReceiptTable extends Omit<FuelReceipt, 'isLocked' | 'deleted'> {
  companyId: string;
  importKey: string | null;
  isLocked: Generated<boolean>;
  deleted: Generated<boolean>;
}

export interface IftaRateTable extends IftaRate {
  companyId: string;
}

export interface MileageAdjustmentTable extends MileageAdjustment {
  companyId: string;
}

export interface IftaFilingTable {
  companyId: string;
  quarter: string;
  filedAt: string;
  filedReturn: IftaReturn;
}
