import { RefusalError, type Site } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { readPage, type Page } from '../../infrastructure/database/pagination';
import { requireRow } from '../../infrastructure/database/refusals';

export function listAllSites(database: Database, companyId: string): Promise<Site[]> {
  return database.selectFrom('sites').selectAll().where('companyId', '=', companyId).execute();
}

export function listSites(database: Database, companyId: string, offset: number): Promise<Page<Site>> {
  return readPage(
    database.selectFrom('sites').selectAll().where('companyId', '=', companyId).orderBy('name').orderBy('id'),
    offset,
  );
}

export function saveSite(database: Database, companyId: string, site: Site): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const savedSite = await transaction
      .insertInto('sites')
      .values({ ...site, companyId })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(site).where('sites.companyId', '=', companyId))
      .returning('id')
      .executeTakeFirst();
    if (!savedSite) throw new RefusalError('id_in_use', `id ${site.id} belongs to another company's site`);
    // A truck that is there now gets its detention alert by the new free time.
    await sql`
      INSERT INTO pending_reviews SELECT company_id, id FROM vehicles
      WHERE company_id = ${companyId} AND kind = 'truck' AND NOT deleted`.execute(transaction);
  });
}

export async function deleteSite(database: Database, companyId: string, id: string): Promise<void> {
  const site = await database
    .deleteFrom('sites')
    .where((where) => where.and({ id, companyId }))
    .returning('id')
    .executeTakeFirst();
  requireRow(site, `site ${id}`);
}
