import { canManage, type FeedQuery, type FleetUpdate } from '@dutyline/core';
import { listTrailers, selectHookedTrailerIds } from '../../equipment/trailers/queries';
import { listVehicles } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';
import type { FleetChangeTable } from '../../infrastructure/database/tables/sync';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { listVisibleDrivers, readEquipmentState, selectRecentVehicleIds } from './sections';

export type FleetChange = Pick<FleetChangeTable, 'kind' | 'subjectId' | 'revision'>;

/** A driver's phone gets these for the whole company, and other kinds only for its own user and their recent vehicles. */
const COMPANY_WIDE_KINDS: FleetChange['kind'][] = ['company', 'vehicle', 'unsafeDefect', 'sharedEquipment'];

export async function readFleetRevision(database: Database, companyId: string): Promise<number> {
  const row = await database
    .selectFrom('fleetChanges')
    .select('revision')
    .where('companyId', '=', companyId)
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.revision ?? 0;
}

/** Lists the oldest changes after the cursor that concern the caller. */
export function listFleetChanges(
  { database, clock }: ServerDependencies,
  { companyId, user }: UserCaller,
  { fleetRevision, vehicleId, limit }: FeedQuery,
): Promise<FleetChange[]> {
  const ownSubjectIds = vehicleId ? [user.id, vehicleId] : [user.id];
  const recentVehicleIds = selectRecentVehicleIds(database, user.id, clock.now());
  return database
    .selectFrom('fleetChanges')
    .select(['kind', 'subjectId', 'revision'])
    .where('companyId', '=', companyId)
    .where('revision', '>', fleetRevision)
    .$if(!canManage(user.role), (query) =>
      query.where((where) =>
        where('kind', 'in', COMPANY_WIDE_KINDS)
          .or('subjectId', 'in', ownSubjectIds)
          .or('subjectId', 'in', recentVehicleIds)
          .or('subjectId', 'in', selectHookedTrailerIds(user.id)),
      ),
    )
    .orderBy('revision')
    .limit(limit)
    .execute();
}

function listSubjectIds(changes: FleetChange[], ...kinds: FleetChange['kind'][]): string[] {
  return changes.filter(({ kind }) => kinds.includes(kind)).map(({ subjectId }) => subjectId);
}

/** Reads the present state of each changed subject, and of a vehicle that the phone has just selected. */
export async function readFleetUpdate(
  dependencies: ServerDependencies,
  caller: UserCaller,
  changes: FleetChange[],
  { vehicleId, pulledVehicleId }: FeedQuery,
): Promise<FleetUpdate | undefined> {
  const { database } = dependencies;
  const vehicleIds = listSubjectIds(changes, 'vehicle');
  const userIds = listSubjectIds(changes, 'user');
  const equipmentVehicleIds = listSubjectIds(changes, 'equipment', 'unsafeDefect', 'sharedEquipment');
  if (vehicleId && vehicleId !== pulledVehicleId) {
    vehicleIds.push(vehicleId);
    equipmentVehicleIds.push(vehicleId);
  }
  if (vehicleIds.length + userIds.length + equipmentVehicleIds.length === 0) return undefined;
  return {
    ...(await readEquipmentState(dependencies, caller, equipmentVehicleIds, vehicleId)),
    equipmentVehicleIds,
    vehicles: await listVehicles(database, caller.companyId, vehicleIds),
    trailers: await listTrailers(database, caller.companyId, vehicleIds),
    drivers: await listVisibleDrivers(database, caller, userIds),
  };
}
