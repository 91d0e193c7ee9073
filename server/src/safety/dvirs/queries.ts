import { attachDefects, readStoredDvir, type Defect, type DvirWithDefects } from '@dutyline/core';
import { getOwnershipFilter } from '../../accounts/users/access';
import type { Database } from '../../infrastructure/database/connection';
import { isAmong, matchAny } from '../../infrastructure/database/expressions';
import { readPage, type Page } from '../../infrastructure/database/pagination';
import type { UserCaller } from '../../infrastructure/http/callers';

const MAX_SNAPSHOT_DEFECTS = 2000;

/** Lists the defects that are open or that wait for the next driver's review, unsafe ones first. */
export function listUnreviewedDefects(database: Database, companyId: string, vehicleIds?: string[]): Promise<Defect[]> {
  return database
    .selectFrom('defects')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('review', 'is', null)
    .where(isAmong('vehicleId', vehicleIds))
    .orderBy('isUnsafe', 'desc')
    .orderBy('reportedAt', 'desc')
    .orderBy('id')
    .limit(MAX_SNAPSHOT_DEFECTS)
    .execute();
}

export async function listDvirs(
  database: Database,
  caller: UserCaller,
  filter: { id?: string; vehicleId?: string; driverId?: string },
  offset = 0,
): Promise<Page<DvirWithDefects>> {
  const { items, nextOffset } = await readPage(
    database
      .selectFrom('dvirs')
      .select('recorded')
      .where((where) => where.and({ ...filter, ...getOwnershipFilter(caller) }))
      .orderBy('signedAt', 'desc')
      .orderBy('id'),
    offset,
  );
  const defects = await database
    .selectFrom('defects')
    .selectAll()
    .where('dvirId', '=', matchAny(items.map(({ recorded }) => recorded.id)))
    .orderBy('id')
    .execute();
  return { items: items.map(({ recorded }) => attachDefects(readStoredDvir(recorded), defects)), nextOffset };
}
