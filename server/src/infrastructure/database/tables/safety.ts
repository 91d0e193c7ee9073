import type {
  Defect,
  DefectSignature,
  Dvir,
  DvirHeader,
  ExcursionState,
  SafetyEvent,
  SafetyNote,
  SafetyReport,
  SensorReading,
  SensorState,
  SpeedTrace,
  StoredDvir,
  Thresholds,
} from '@dutyline/core';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

export interface DvirTable extends Pick<Dvir, 'id' | 'vehicleId' | 'driverId' | 'signedAt'> {
  companyId: string;
  recorded: StoredDvir;
  header: DvirHeader;
  trailerIds: string[];
}

export interface DefectTable extends Omit<Defect, 'laterReports' | 'earlierCertifications'> {
  companyId: string;
  laterReports: ColumnType<Defect['laterReports'], string, string>;
  earlierCertifications: ColumnType<DefectSignature[], string, string>;
}

export interface SafetyEventTable extends SafetyReport {
  companyId: string;
  driverId: string | null;
  state: Generated<SafetyEvent['state']>;
  isDriverCorrected: Generated<boolean>;
  formerDriverIds: Generated<string[]>;
  isFromCamera: Generated<boolean>;
  mergedId: string | null;
}

export interface SafetyNoteTable extends SafetyNote {
  seq: GeneratedAlways<number>;
  companyId: string;
  eventId: string;
  driverId: string | null;
}

export interface LimitChange {
  changedAt: string;
  authorId: string;
  previous: Thresholds;
}

/** Until the first reading, `at` is the epoch. */
export interface SensorStateTable extends Omit<SensorState, 'isSilent'>, ExcursionState {
  isSilent: Generated<boolean>;
  limitChanges: ColumnType<LimitChange[], never, string>;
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

export interface SpeedTraceTable {
  companyId: string;
  eventId: string;
  uploaderId: string;
  samples: ColumnType<SpeedTrace['samples'], string, never>;
}
