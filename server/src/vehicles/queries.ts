import type { Vehicle } from '@dutyline/core';
import type { Database } from '../database/connection';
import { mapConstraintErrors, requireRow } from '../database/refusals';

export type VehicleTable = Vehicle;

const CODE_BY_CONSTRAINT = {
  vehicles_pkey: 'id_in_use',
  vehicles_unit_number: 'unit_number_in_use',
  vehicles_vin: 'vin_in_use',
} as const;

export function findVehicle(database: Database, companyId: string, vehicleId: string): Promise<Vehicle | undefined> {
  return database
    .selectFrom('vehicles')
    .selectAll()
    .where('id', '=', vehicleId)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
}

export async function getVehicle(database: Database, companyId: string, vehicleId: string): Promise<Vehicle> {
  return requireRow(await findVehicle(database, companyId, vehicleId), `vehicle ${vehicleId}`);
}

/** Includes deleted vehicles. */
export function listVehicles(database: Database, companyId: string): Promise<Vehicle[]> {
  return database.selectFrom('vehicles').selectAll().where('companyId', '=', companyId).orderBy('unitNumber').execute();
}

export function insertVehicle(database: Database, vehicle: Vehicle): Promise<Vehicle> {
  return mapConstraintErrors(
    database.insertInto('vehicles').values(vehicle).returningAll().executeTakeFirstOrThrow(),
    CODE_BY_CONSTRAINT,
  );
}

export function updateVehicle(
  database: Database,
  companyId: string,
  vehicleId: string,
  changes: Partial<Vehicle>,
): Promise<Vehicle | undefined> {
  return mapConstraintErrors(
    database
      .updateTable('vehicles')
      .set(changes)
      .where('id', '=', vehicleId)
      .where('companyId', '=', companyId)
      .returningAll()
      .executeTakeFirst(),
    CODE_BY_CONSTRAINT,
  );
}
