import { canDrive, canManage, toTimestamp, type FeedPage, type FeedQuery } from '@dutyline/core';
import { renewOldToken } from '../../accounts/sessions/sessions';
import { markUserSynced } from '../../accounts/users/queries';
import { filterWritableVehicleIds } from '../../equipment/vehicles/access';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { findLastLinkedEvent } from '../../logbook/duty-log/eventQueries';
import { listFleetChanges, readFleetUpdate } from './fleetChanges';
import { readLogPage } from './readLogPage';
import { readAccount, readManagerAlerts, readServerInfo } from './sections';

export async function readFeedPage(
  dependencies: ServerDependencies,
  caller: UserCaller,
  requestedQuery: FeedQuery,
): Promise<FeedPage> {
  const { database, clock } = dependencies;
  const { user } = caller;
  if (requestedQuery.phoneTimeMs !== undefined)
    dependencies.clockMonitor.recordPhoneTime(user.id, requestedQuery.phoneTimeMs);
  const [vehicleId] = await filterWritableVehicleIds(database, caller, [requestedQuery.vehicleId]);
  const query = { ...requestedQuery, vehicleId };
  if (canDrive(user.role)) await markUserSynced(database, user.id, toTimestamp(clock.now()));

  const changes = await listFleetChanges(dependencies, caller, query);
  const hasAccountChanged = changes.some(({ kind, subjectId }) => kind === 'company' || subjectId === user.id);
  const haveAlertsChanged = changes.some(({ kind }) => kind === 'alerts');
  const { log, cursor: logCursor } = await readLogPage(database, user, query);
  return {
    account: hasAccountChanged ? await readAccount(database, caller) : undefined,
    fleet: await readFleetUpdate(dependencies, caller, changes, query),
    alerts: haveAlertsChanged && canManage(user.role) ? await readManagerAlerts(dependencies, caller) : undefined,
    log,
    vehicleReading: vehicleId ? await findLastLinkedEvent(database, vehicleId) : undefined,
    serverInfo: await readServerInfo(dependencies),
    cursor: {
      ...logCursor,
      fleetRevision: changes.at(-1)?.revision ?? query.fleetRevision,
      pulledVehicleId: query.vehicleId,
    },
    hasMore: changes.length === query.limit || logCursor.logRevision !== user.logRevision,
    serverTime: toTimestamp(clock.now()),
    renewedToken: await renewOldToken(dependencies, caller),
  };
}
