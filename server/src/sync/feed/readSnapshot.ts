import { canManage, EMPTY_FLEET, NO_ALERTS, toTimestamp, type Fleet, type Snapshot } from '@dutyline/core';
import { renewOldToken } from '../../accounts/sessions/sessions';
import { listTrailers } from '../../equipment/trailers/queries';
import { countVehicles, listVehicles } from '../../equipment/vehicles/queries';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { readFleetRevision } from './fleetChanges';
import { listVisibleDrivers, readAccount, readEquipmentState, readManagerAlerts, readServerInfo } from './sections';

async function readWholeFleet(dependencies: ServerDependencies, caller: UserCaller): Promise<Fleet> {
  const { database } = dependencies;
  const { companyId, user } = caller;
  const [equipmentState, vehicles, trailers, drivers] = await Promise.all([
    readEquipmentState(dependencies, caller),
    listVehicles(database, companyId),
    listTrailers(database, companyId),
    canManage(user.role) ? listVisibleDrivers(database, caller) : [user],
  ]);
  return { ...equipmentState, vehicles, trailers, drivers };
}

export async function readSnapshot(
  dependencies: ServerDependencies,
  caller: UserCaller,
  maxVehicleCount: number | undefined,
): Promise<Snapshot> {
  const { database, clock } = dependencies;
  const { companyId, user } = caller;
  const isFleetOmitted = maxVehicleCount !== undefined && (await countVehicles(database, companyId)) > maxVehicleCount;
  // Read first, so that the feed repeats a change that commits during the reads below.
  const fleetRevision = isFleetOmitted ? 0 : await readFleetRevision(database, companyId);
  const [fleet, alerts] = await Promise.all([
    isFleetOmitted ? EMPTY_FLEET : readWholeFleet(dependencies, caller),
    canManage(user.role) ? readManagerAlerts(dependencies, caller) : NO_ALERTS,
  ]);
  return {
    fleetRevision,
    ...(await readAccount(database, caller)),
    ...fleet,
    ...alerts,
    ...(await readServerInfo(dependencies)),
    serverTime: toTimestamp(clock.now()),
    renewedToken: await renewOldToken(dependencies, caller),
  };
}
