import { safetyRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getCompanyTimeRange } from '../../accounts/companies/queries';
import { getOwnershipFilter } from '../../accounts/users/access';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { getSafetyEvent, listSafetyEvents, listSafetyRates, updateSafetyEvent } from './queries';
import { storeSafetyReport } from './storeSafetyReport';

export function registerSafetyEventRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;
  registerCommand(app, safetyRoutes.report, ({ caller, body }) => storeSafetyReport(dependencies, caller, body));
  registerRoute(app, safetyRoutes.list, async ({ caller, query: { offset, firstDate, lastDate, ...filter } }) => {
    const range = await getCompanyTimeRange(database, caller.companyId, { firstDate, lastDate });
    return listSafetyEvents(database, { ...filter, ...getOwnershipFilter(caller) }, offset, range);
  });
  registerRoute(app, safetyRoutes.listRates, async ({ caller: { companyId }, query }) => ({
    rates: await listSafetyRates(database, companyId, await getCompanyTimeRange(database, companyId, query)),
  }));
  registerRoute(app, safetyRoutes.get, ({ caller, params }) =>
    getSafetyEvent(database, { ...params, ...getOwnershipFilter(caller) }),
  );
  registerRoute(app, safetyRoutes.review, ({ caller: { companyId }, params, body }) =>
    updateSafetyEvent(database, { ...params, companyId }, body),
  );
  registerRoute(app, safetyRoutes.comment, ({ caller: { companyId, user }, params, body }) =>
    updateSafetyEvent(database, { ...params, companyId, driverId: user.id }, body),
  );
}
