import type { DutyEvent, TimelineEvent } from '@dutyline/core';
import type { ColumnType } from 'kysely';

export interface DutyEventTable
  extends Omit<TimelineEvent, 'certification' | 'priorDuty'>, Pick<DutyEvent, 'driverId' | 'vehicleId'> {
  companyId: string;
  certification: ColumnType<DutyEvent['certification'], string | null, never>;
  priorDuty: ColumnType<DutyEvent['priorDuty'], string | null, never>;
  /** Its `recordState` is the one at upload; the column holds the current one. */
  recorded: ColumnType<DutyEvent, string, never>;
  /** The driver's log revision at which this row last changed. */
  revision: number;
}

export interface SyncWatermarkTable {
  driverId: string;
  installationId: string;
  watermarkAt: string;
}
