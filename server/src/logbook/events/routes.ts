import { dutyLogRoutes, toTimestamp } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getAccessibleDriver } from '../../accounts/users/access';
import { readLogInterval } from '../../accounts/users/driverSettings';
import { updateUser } from '../../accounts/users/queries';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { listDriverEvents } from '../duty-log/eventQueries';
import { listLogChanges } from './listLogChanges';
import { storeEventBatch } from './storeEventBatch';

export function registerDutyLogRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  registerRoute(app, dutyLogRoutes.uploadEvents, ({ caller, body }) => storeEventBatch(dependencies, caller, body));

  registerRoute(app, dutyLogRoutes.pullChanges, async ({ caller, query }) => {
    const driver = await updateUser(database, caller.user.id, { lastSyncedAt: toTimestamp(clock.now()) });
    return listLogChanges(database, driver, query.afterRevision);
  });

  registerRoute(app, dutyLogRoutes.listEvents, async ({ caller, params, query }) => {
    const driver = await getAccessibleDriver(database, caller, params.id);

    return {
      events: await listDriverEvents(database, driver.id, await readLogInterval(database, driver, query)),
    };
  });
}
