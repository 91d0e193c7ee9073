import { attachDefects, readStoredDvir, type Defect, type DvirWithDefects, type TimeRange } from '@dutyline/core';
import { sql } from 'kysely';
import { getOwnershipFilter } from '../../accounts/users/access';
import type { Database } from '../../infrastructure/database/connection';
import { isAmong, isWithin, matchAny } from '../../infrastructure/database/expressions';
import { readPage, type Page } from '../../infrastructure/database/pagination';
import type { UserCaller } from '../../infrastructure/http/callers';

const MAX_SNAPSHOT_DEFECTS = 2000;

/** Lists the defects that wait for a repair, a driver's review or a manager's check, unsafe ones first. */
export function listUnreviewedDefects(database: Database, companyId: string, vehicleIds?: string[]): Promise<Defect[]> {
  return database
    .selectFrom('defects')
    .selectAll()
    .where('companyId', '=', companyId)
    .where((where) => where('review', 'is', null).or('needsManagerCheck', '=', true))
    .where(sql<boolean>`NOT (SELECT deleted FROM vehicles WHERE vehicles.id = vehicle_id)`)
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
  { vehicleId, range, ...filter }: { id?: string; vehicleId?: string; driverId?: string; range?: TimeRange },
  offset = 0,
): Promise<Page<DvirWithDefects>> {
  const { items, nextOffset } = await readPage(
    database
      .selectFrom('dvirs')
      .select(['recorded', 'header', 'vehicleId', 'trailerIds'])
      .$if(vehicleId !== undefined, (query) =>
        query.where(sql<boolean>`(vehicle_id = ${vehicleId} OR trailer_ids @> ARRAY[${vehicleId}::uuid])`),
      )
      .where((where) => where.and({ ...filter, ...getOwnershipFilter(caller) }))
      .where(range ? isWithin('signedAt', range) : sql.lit(true))
      .orderBy('signedAt', 'desc')
      .orderBy('id'),
    offset,
  );
  const defects = await database
    .selectFrom('defects')
    .selectAll()
    .where('vehicleId', '=', matchAny(items.flatMap((item) => [item.vehicleId, ...item.trailerIds])))
    .where(sql<boolean>`(dvir_id = ${matchAny(items.map(({ recorded }) => recorded.id))} OR later_reports != '[]')`)
    .orderBy('id')
    .execute();
  return {
    items: items.map(({ recorded, header }) => attachDefects({ ...readStoredDvir(recorded), header }, defects)),
    nextOffset,
  };
}
