import { idSchema, isDefined, RefusalError } from '@dutyline/core';
import { LruMap } from 'toad-cache';
import { createRowLoader } from '../../infrastructure/database/batching';
import type { Database } from '../../infrastructure/database/connection';
import { matchAny } from '../../infrastructure/database/expressions';
import type { Caller } from '../../infrastructure/http/callers';

const MAX_CACHED_VEHICLES = 100_000;

/** Returns those of `candidateIds` that the caller may upload records for: its own for a device, the company's for a user. */
export async function filterWritableVehicleIds(
  database: Database,
  caller: Caller,
  candidateIds: unknown[],
): Promise<Set<string>> {
  if (caller.kind === 'device') return new Set([caller.device.vehicleId]);
  const vehicleIds = [...new Set(candidateIds)]
    .map((candidateId) => idSchema.safeParse(candidateId).data)
    .filter(isDefined);
  if (vehicleIds.length === 0) return new Set();
  const rows = await database
    .selectFrom('vehicles')
    .select('id')
    .where('id', 'in', vehicleIds)
    .where('companyId', '=', caller.companyId)
    .where('kind', '=', 'truck')
    .execute();
  return new Set(rows.map((row) => row.id));
}

export async function assertVehiclesWritable(database: Database, caller: Caller, vehicleIds: string[]): Promise<void> {
  const writableIds = await filterWritableVehicleIds(database, caller, vehicleIds);
  const otherId = vehicleIds.find((id) => !writableIds.has(id));
  if (otherId) throw new RefusalError('unknown_vehicle', `vehicleId ${otherId} is not available to the caller`);
}

/** Returns a function that gives the company of a vehicle. A vehicle never changes company, so the result is cached. */
export function createVehicleCompanyLookup(database: Database): (vehicleId: string) => Promise<string | undefined> {
  const companyIdByVehicleId = new LruMap<string>(MAX_CACHED_VEHICLES);
  const loadVehicle = createRowLoader((ids) =>
    database.selectFrom('vehicles').select(['id', 'companyId']).where('id', '=', matchAny(ids)).execute(),
  );

  return async (vehicleId) => {
    const companyId = companyIdByVehicleId.get(vehicleId) ?? (await loadVehicle(vehicleId))?.companyId;
    if (companyId) companyIdByVehicleId.set(vehicleId, companyId);
    return companyId;
  };
}
