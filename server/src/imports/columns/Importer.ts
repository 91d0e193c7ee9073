import type { ImportOptions, ImportPreview, ImportRow, SkippedRow } from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import type { ColumnRules } from './mapColumns';
import type { MappedTable } from './MappedRow';

export interface ImportContext {
  dependencies: ServerDependencies;
  /** The transaction, when the plan is saved. */
  database: Database;
  caller: UserCaller;
  options: ImportOptions;
}

/** What importing a file would do. */
export interface ImportPlan {
  rows: ImportRow[];
  skippedRows: SkippedRow[];
  unknownProducts?: ImportPreview['unknownProducts'];
  saveRows(importId: string): Promise<void>;
}

/** What is particular to one kind of file. */
export interface Importer extends ColumnRules {
  planImport(table: MappedTable, context: ImportContext): Promise<ImportPlan>;
  /** Resolves to the number of records that it has kept, because they are in use. */
  undoImport(transaction: Database, companyId: string, importId: string, nowAt: string): Promise<number>;
}
