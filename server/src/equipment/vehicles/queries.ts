import { vehicleSchema, type Vehicle } from '@dutyline/core';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { isAmong } from '../../infrastructure/database/expressions';
import { mapConstraintErrors, requireRow } from '../../infrastructure/database/refusals';
import type { VehicleTable } from '../../infrastructure/database/tables/equipment';

const CODE_BY_CONSTRAINT = {
  vehicles_pkey: 'id_in_use',
  vehicles_unit_number: 'unit_number_in_use',
  vehicles_vin: 'vin_in_use',
} as const;

export type AssetRow = Selectable<VehicleTable>;

export function findAsset(database: Database, companyId: string, assetId: string): Promise<AssetRow | undefined> {
  return database
    .selectFrom('vehicles')
    .selectAll()
    .where('id', '=', assetId)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
}

/** Returns a truck or a trailer. */
export async function getAsset(database: Database, companyId: string, assetId: string): Promise<AssetRow> {
  return requireRow(await findAsset(database, companyId, assetId), `vehicle ${assetId}`);
}

/** Returns a truck. */
export async function getVehicle(database: Database, companyId: string, vehicleId: string): Promise<Vehicle> {
  const asset = await findAsset(database, companyId, vehicleId);
  return requireRow(asset?.kind === 'truck' ? asset : undefined, `vehicle ${vehicleId}`);
}

/** Lists the company's trucks, or those of `vehicleIds`. It includes deleted ones. */
export function listVehicles(database: Database, companyId: string, vehicleIds?: string[]): Promise<Vehicle[]> {
  return database
    .selectFrom('vehicles')
    .select(vehicleSchema.keyof().options)
    .where(isAmong('id', vehicleIds))
    .where('companyId', '=', companyId)
    .where('kind', '=', 'truck')
    .orderBy('unitNumber')
    .execute();
}

export function insertVehicle(database: Database, vehicle: Insertable<VehicleTable>): Promise<AssetRow> {
  return mapConstraintErrors(
    database.insertInto('vehicles').values(vehicle).returningAll().executeTakeFirstOrThrow(),
    CODE_BY_CONSTRAINT,
  );
}

export async function countVehicles(database: Database, companyId: string): Promise<number> {
  const { vehicleCount } = await database
    .selectFrom('vehicles')
    .select(({ fn }) => fn.countAll<number>().as('vehicleCount'))
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  return vehicleCount;
}

export async function lockVehicle(transaction: Database, companyId: string, vehicleId: string): Promise<AssetRow> {
  const vehicle = await transaction
    .selectFrom('vehicles')
    .selectAll()
    .where('id', '=', vehicleId)
    .where('companyId', '=', companyId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireRow(vehicle, `vehicle ${vehicleId}`);
}

export async function updateVehicle(
  database: Database,
  companyId: string,
  vehicleId: string,
  changes: Updateable<VehicleTable>,
): Promise<AssetRow> {
  const update = database
    .updateTable('vehicles')
    .set(changes)
    .where('id', '=', vehicleId)
    .where('companyId', '=', companyId)
    .returningAll()
    .executeTakeFirst();
  return requireRow(await mapConstraintErrors(update, CODE_BY_CONSTRAINT), `vehicle ${vehicleId}`);
}
