import type {
  DrivingPoint,
  DutyEvent,
  EditIntent,
  EditRequest,
  StoredEvent,
  StoredLogChange,
  TimelineEvent,
  Transfer,
  UnassignedDrive,
  Violation,
} from '@dutyline/core';
import type { ColumnType, Generated } from 'kysely';

export interface DutyEventTable
  extends
    Omit<TimelineEvent, 'certification' | 'priorDuty' | 'importId' | 'claim'>,
    Pick<DutyEvent, 'driverId' | 'vehicleId'> {
  companyId: string;
  certification: ColumnType<DutyEvent['certification'], string | null, never>;
  priorDuty: ColumnType<DutyEvent['priorDuty'], string | null, never>;
  importId: string | null;
  claim: NonNullable<DutyEvent['claim']> | null;
  /** Its `recordState` is the one at upload; the column holds the current one. */
  recorded: ColumnType<StoredEvent, string, never>;
  /** The driver's log revision at which this row last changed. */
  revision: number;
}

export interface SyncWatermarkTable {
  driverId: string;
  installationId: string;
  watermarkAt: string;
}

export interface LogEditTable {
  driverId: string;
  id: string;
}

export interface EditRequestTable extends Omit<EditRequest, 'proposed'> {
  companyId: string;
  proposed: ColumnType<StoredLogChange, string, never>;
  /** The id that a manager's app sent. A corrected proposal has the same one. */
  proposalId: string | null;
  /** What the manager entered. */
  intent: EditIntent | null;
  revision: number;
}

export interface ViolationTable extends Violation {
  companyId: string;
  revision: number;
}

export interface UnassignedDriveTable extends Omit<UnassignedDrive, 'points'> {
  companyId: string;
  points: ColumnType<DrivingPoint[], string, never>;
}

export interface TransferTable extends Omit<Transfer, 'vehicleId' | 'completedAt'> {
  vehicleId: string | null;
  completedAt: string | null;
  requestedBy: string | null;
  companyId: string;
  leasedUntil: Generated<string>;
}

export interface TransferSelfTestTable {
  dueAt: string;
  /** Consecutive failures. */
  failureCount: number;
}
