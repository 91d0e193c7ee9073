import type { Trip } from '@dutyline/core';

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
