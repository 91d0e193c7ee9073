import { dutyLogRoutes, getDateRangeInterval, toTimestamp } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getCompany } from '../../accounts/companies/queries';
import { getAccessibleDriver } from '../../accounts/users/access';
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
    const { timezone } = await getCompany(database, caller.companyId);
    return {
      events: await listDriverEvents(
        database,
        driver.id,
        getDateRangeInterval(query.firstDate, query.lastDate, timezone),
      ),
    };
  });
}
