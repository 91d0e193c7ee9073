import type { Defect, Dvir, SafetyEvent, SafetyReport, SensorReading, StoredDvir } from '@dutyline/core';
import type { Generated } from 'kysely';

export interface DvirTable extends Pick<Dvir, 'id' | 'vehicleId' | 'driverId' | 'signedAt'> {
  companyId: string;
  recorded: StoredDvir;
}

export interface DefectTable extends Defect {
  companyId: string;
}

export interface SafetyEventTable extends SafetyReport {
  companyId: string;
  driverId: string | null;
  state: Generated<SafetyEvent['state']>;
  coachingNote: Generated<string>;
  driverComment: Generated<string>;
}

export interface SensorReadingTable extends SensorReading {
  threshold: number | null;
}

export interface MediaTable {
  companyId: string;
  key: string;
  uploaderId: string;
  contentType: string;
}
