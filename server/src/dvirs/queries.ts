import { attachDefects, type Defect, type Dvir, type DvirWithDefects } from '@dutyline/core';
import type { UserCaller } from '../auth/authentication';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import { readPage, type Page } from '../database/pagination';
import { getOwnershipFilter } from '../drivers/access';

const MAX_SNAPSHOT_DEFECTS = 2000;

export interface DvirTable extends Pick<Dvir, 'id' | 'vehicleId' | 'driverId' | 'signedAt'> {
  companyId: string;
  recorded: Dvir;
}

export interface DefectTable extends Defect {
  companyId: string;
}

/** Lists the defects that are open or that wait for the next driver's review, unsafe ones first. */
export function listUnreviewedDefects(database: Database, companyId: string): Promise<Defect[]> {
  return database
    .selectFrom('defects')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('review', 'is', null)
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
  return { items: items.map(({ recorded }) => attachDefects(recorded, defects)), nextOffset };
}
