import { RefusalError, toTimestamp, type RouteBody, type TableImport, type tableImportRoutes } from '@dutyline/core';
import { lockCompany } from '../accounts/companies/queries';
import type { Database } from '../infrastructure/database/connection';
import { readPage, type Page } from '../infrastructure/database/pagination';
import { mapConstraintErrors, requireRow } from '../infrastructure/database/refusals';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../infrastructure/http/callers';
import { IMPORTERS } from './importers';
import { saveLayout } from './layouts';
import { previewImport, type ImportFile } from './previewImport';

type ImportRequest = Pick<RouteBody<typeof tableImportRoutes.create>, 'id' | 'fileName' | 'expectedRowCount'>;

/** Locks the company too, so that its imports and undos run one at a time. */
async function lockImport(transaction: Database, companyId: string, id: string): Promise<TableImport | undefined> {
  await lockCompany(transaction, companyId);
  return transaction
    .selectFrom('tableImports')
    .selectAll()
    .where((where) => where.and({ id, companyId }))
    .executeTakeFirst();
}

/** Saves all of the file's valid rows, or none. */
export function saveImport(
  dependencies: ServerDependencies,
  caller: UserCaller,
  file: ImportFile,
  { id, fileName, expectedRowCount }: ImportRequest,
): Promise<TableImport> {
  const { companyId, user } = caller;
  return dependencies.database.transaction().execute(async (transaction) => {
    const storedImport = await lockImport(transaction, companyId, id);
    if (storedImport) return storedImport;

    const { rows, columns, saveRows } = await previewImport(dependencies, caller, file, transaction);
    if (!saveRows || columns.some(({ use }) => use === null))
      throw new RefusalError(
        'columns_not_chosen',
        'options.columns must name each missing field and each column that the preview left open',
      );
    if (expectedRowCount !== undefined && rows.length !== expectedRowCount)
      throw new RefusalError(
        'import_outdated',
        `expectedRowCount is ${expectedRowCount}, but the file now gives ${rows.length} rows`,
      );

    const values = {
      id,
      companyId,
      authorId: user.id,
      kind: file.kind,
      fileName,
      importedAt: toTimestamp(dependencies.clock.now()),
      recordCount: rows.length,
    };
    const tableImport = await mapConstraintErrors(
      transaction.insertInto('tableImports').values(values).returningAll().executeTakeFirstOrThrow(),
      { table_imports_pkey: 'id_in_use' },
    );
    await saveRows(id);
    await saveLayout(transaction, companyId, file.kind, file.table, file.options);
    return tableImport;
  });
}

export function undoImport(
  { database, clock }: ServerDependencies,
  companyId: string,
  id: string,
): Promise<TableImport> {
  return database.transaction().execute(async (transaction) => {
    const tableImport = requireRow(await lockImport(transaction, companyId, id), `import ${id}`);
    if (tableImport.undoneAt) return tableImport;
    const undoneAt = toTimestamp(clock.now());
    const keptCount = await IMPORTERS[tableImport.kind].undoImport(transaction, companyId, id, undoneAt);
    return transaction
      .updateTable('tableImports')
      .set({ undoneAt, keptCount })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export function listImports(database: Database, companyId: string, offset: number): Promise<Page<TableImport>> {
  const query = database.selectFrom('tableImports').selectAll().where('companyId', '=', companyId);
  return readPage(query.orderBy('importedAt', 'desc').orderBy('id'), offset);
}
