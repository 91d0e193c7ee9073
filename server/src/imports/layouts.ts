import { createHash } from 'node:crypto';
import type { ImportKind, ImportLayout } from '@dutyline/core';
import type { Database } from '../infrastructure/database/connection';
import type { Table } from '../infrastructure/table-files/findTable';

function hashHeader({ header }: Table): string {
  return createHash('sha256').update(header.join('\n').toLowerCase()).digest('hex');
}

export async function findLayout(
  database: Database,
  companyId: string,
  kind: ImportKind,
  table: Table,
): Promise<ImportLayout | undefined> {
  const row = await database
    .selectFrom('importLayouts')
    .select('layout')
    .where((where) => where.and({ companyId, kind, headerHash: hashHeader(table) }))
    .executeTakeFirst();
  return row?.layout;
}

export async function saveLayout(
  database: Database,
  companyId: string,
  kind: ImportKind,
  table: Table,
  { columns, products }: ImportLayout,
): Promise<void> {
  const layout = { columns, products };
  await database
    .insertInto('importLayouts')
    .values({ companyId, kind, headerHash: hashHeader(table), layout })
    .onConflict((conflict) => conflict.constraint('import_layouts_pkey').doUpdateSet({ layout }))
    .execute();
}
