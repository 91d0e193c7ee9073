import {
  assertDateNotInFuture,
  findArchivedAsset,
  getLogDate,
  isEmptyObject,
  RefusalError,
  resolveEdit,
  type RouteBody,
  type Vehicle,
  type vehicleRoutes,
} from '@dutyline/core';
import { getCompany } from '../../accounts/companies/queries';
import type { Database } from '../../infrastructure/database/connection';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { endIftaPeriod } from './iftaMembership';
import { findAsset, getVehicle, insertVehicle, lockVehicle, updateVehicle } from './queries';

/** A second copy would have none of the archived one's defects and history. */
export async function assertVinNotArchived(database: Database, companyId: string, vin: string): Promise<void> {
  const assets = await database
    .selectFrom('vehicles')
    .select(['id', 'vin', 'deleted'])
    .where((where) => where.and({ companyId, vin }))
    .execute();
  const archived = findArchivedAsset(assets, vin);
  if (archived)
    throw new RefusalError('vin_archived', `vin belongs to the archived vehicle ${archived.id}; restore that one`);
}

export function editVehicle(
  { database, clock }: ServerDependencies,
  { companyId, user }: UserCaller,
  vehicleId: string,
  { original, iftaEffectiveFrom, ...fields }: RouteBody<typeof vehicleRoutes.update>,
): Promise<Vehicle> {
  return database.transaction().execute(async (transaction) => {
    await lockVehicle(transaction, companyId, vehicleId);
    const vehicle = await getVehicle(transaction, companyId, vehicleId);
    const changes = resolveEdit(vehicle, original, fields);
    if (changes.isIftaQualified !== undefined) {
      const { timezone } = await getCompany(transaction, companyId);
      const effectiveFrom = iftaEffectiveFrom ?? getLogDate(clock.now(), timezone);
      assertDateNotInFuture(effectiveFrom, clock.now());
      await endIftaPeriod(transaction, vehicle, effectiveFrom, user.id);
    }
    return isEmptyObject(changes) ? vehicle : updateVehicle(transaction, companyId, vehicleId, changes);
  });
}

/** A repeat with the same id applies the values that differ from the previous request's, and keeps later edits. */
export async function createVehicle(
  dependencies: ServerDependencies,
  caller: UserCaller,
  { id, ...fields }: RouteBody<typeof vehicleRoutes.create>,
): Promise<Vehicle> {
  const { database } = dependencies;
  const { companyId } = caller;
  const vehicle = await findAsset(database, companyId, id);
  if (!vehicle) {
    await assertVinNotArchived(database, companyId, fields.vin);
    return insertVehicle(database, { ...fields, id, companyId, deleted: false, createdFields: fields });
  }
  await editVehicle(dependencies, caller, id, { ...fields, original: vehicle.createdFields ?? fields });
  return updateVehicle(database, companyId, id, { createdFields: fields });
}
