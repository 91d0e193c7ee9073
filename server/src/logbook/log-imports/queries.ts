import type { LogImport } from '@dutyline/core';
import type { Insertable, Updateable } from 'kysely';
import { updateUser } from '../../accounts/users/queries';
import type { Database } from '../../infrastructure/database/connection';
import { readPage, type Page } from '../../infrastructure/database/pagination';
import { mapConstraintErrors, requireRow } from '../../infrastructure/database/refusals';
import type { LogImportTable } from '../../infrastructure/database/tables/imports';

const COLUMNS = ['id', 'driverId', 'authorName', 'importedAt', 'state', 'source', 'timezone', 'days'] as const;

type LogImportFilter = { companyId: string; driverId?: string };

export function findLogImport(database: Database, filter: LogImportFilter, id: string): Promise<LogImport | undefined> {
  return database
    .selectFrom('logImports')
    .select(COLUMNS)
    .where((where) => where.and({ ...filter, id }))
    .executeTakeFirst();
}

export async function getLogImport(database: Database, filter: LogImportFilter, id: string): Promise<LogImport> {
  return requireRow(await findLogImport(database, filter, id), `log import ${id}`);
}

export function listLogImports(database: Database, filter: LogImportFilter, offset: number): Promise<Page<LogImport>> {
  return readPage(
    database
      .selectFrom('logImports')
      .select(COLUMNS)
      .where((where) => where.and(filter))
      .orderBy('seq', 'desc'),
    offset,
  );
}

/** Lists the imports in a driver's log that end after `sinceAt`, oldest first. */
export function listAcceptedImports(database: Database, driverId: string, sinceAt: string): Promise<LogImport[]> {
  return database
    .selectFrom('logImports')
    .select(COLUMNS)
    .where('driverId', '=', driverId)
    .where('state', '=', 'accepted')
    .where('endAt', '>', sinceAt)
    .orderBy('seq')
    .execute();
}

export async function readOriginalFile(database: Database, id: string): Promise<string> {
  const row = await database
    .selectFrom('logImports')
    .select('originalFile')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return row.originalFile.toString();
}

async function updatePendingFlag(transaction: Database, driverId: string): Promise<void> {
  const pendingImport = await transaction
    .selectFrom('logImports')
    .select('id')
    .where('driverId', '=', driverId)
    .where('state', '=', 'pending')
    .executeTakeFirst();
  await updateUser(transaction, driverId, { hasPendingLogImport: pendingImport !== undefined });
}

export async function insertLogImport(transaction: Database, values: Insertable<LogImportTable>): Promise<LogImport> {
  const logImport = await mapConstraintErrors(
    transaction.insertInto('logImports').values(values).returning(COLUMNS).executeTakeFirstOrThrow(),
    { log_imports_pkey: 'id_in_use' },
  );
  await updatePendingFlag(transaction, logImport.driverId);
  return logImport;
}

export async function updateLogImport(
  transaction: Database,
  id: string,
  changes: Updateable<LogImportTable>,
): Promise<LogImport> {
  const logImport = await transaction
    .updateTable('logImports')
    .set(changes)
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  await updatePendingFlag(transaction, logImport.driverId);
  return logImport;
}
