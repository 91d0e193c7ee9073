import type { ImportKind, ImportLayout, LogImport, TableImport } from '@dutyline/core';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

export interface TableImportTable extends Omit<TableImport, 'keptCount'> {
  companyId: string;
  authorId: string;
  keptCount: Generated<number>;
}

export interface ImportLayoutTable {
  companyId: string;
  kind: ImportKind;
  headerHash: string;
  layout: ImportLayout;
}

export interface LogImportTable extends Omit<LogImport, 'days'> {
  seq: GeneratedAlways<number>;
  companyId: string;
  days: ColumnType<LogImport['days'], string, string>;
  /** The end of the file's last day. */
  endAt: string;
  originalFile: Buffer;
}
