import { isEmptyObject, resolveEdit, type RouteBody, type Vehicle, type vehicleRoutes } from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { findVehicle, insertVehicle, lockVehicle, updateVehicle } from './queries';

export function editVehicle(
  database: Database,
  companyId: string,
  vehicleId: string,
  { original, ...fields }: RouteBody<typeof vehicleRoutes.update>,
): Promise<Vehicle> {
  return database.transaction().execute(async (transaction) => {
    const vehicle = await lockVehicle(transaction, companyId, vehicleId);
    const changes = resolveEdit(vehicle, original, fields);
    return isEmptyObject(changes) ? vehicle : updateVehicle(transaction, companyId, vehicleId, changes);
  });
}

/** A repeat with the same id applies the values that differ from the previous request's, and keeps later edits. */
export async function createVehicle(
  database: Database,
  companyId: string,
  { id, ...fields }: RouteBody<typeof vehicleRoutes.create>,
): Promise<Vehicle> {
  const vehicle = await findVehicle(database, companyId, id);
  if (!vehicle) return insertVehicle(database, { ...fields, id, companyId, deleted: false, createdFields: fields });
  await editVehicle(database, companyId, id, { ...fields, original: vehicle.createdFields ?? fields });
  return updateVehicle(database, companyId, id, { createdFields: fields });
}
