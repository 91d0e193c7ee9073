import type { EditRequest, LogChange } from '@dutyline/core';
import type { ColumnType } from 'kysely';

export interface LogEditTable {
  driverId: string;
  id: string;
}

export interface EditRequestTable extends Omit<EditRequest, 'proposed'> {
  companyId: string;
  proposed: ColumnType<LogChange, string, never>;
  revision: number;
}
