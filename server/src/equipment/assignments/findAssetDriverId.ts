import type { Asset } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { selectVehicleDriver } from './statusExpressions';

/** Finds the driver who has a truck or a trailer now. */
export async function findAssetDriverId(
  database: Database,
  companyId: string,
  { id, kind, unitNumber }: Asset,
): Promise<string | null> {
  if (kind === 'truck') {
    const { rows } = await selectVehicleDriver(sql`${id}::uuid`).execute(database);
    return rows[0]?.driverId ?? null;
  }
  const use = await database
    .selectFrom('trailerUses')
    .select('driverId')
    .where((where) => where.and({ companyId, trailerNumber: unitNumber, droppedAt: null }))
    .executeTakeFirst();
  return use?.driverId ?? null;
}
