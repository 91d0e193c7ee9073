import { safetyRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getCompanyTimeRange } from '../../accounts/companies/queries';
import { getOwnershipFilter } from '../../accounts/users/access';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { correctEventDriver } from './eventDrivers';
import { addDriverComment, reviewSafetyEvent } from './eventNotes';
import { getSafetyEvent, listSafetyEvents, listSafetyRates } from './queries';
import { storeSpeedTrace } from './speedTraces';
import { storeSafetyReport } from './storeSafetyReport';

export function registerSafetyEventRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;
  registerCommand(app, safetyRoutes.report, ({ caller, body }) => storeSafetyReport(dependencies, caller, body));
  registerRoute(app, safetyRoutes.list, async ({ caller, query: { offset, firstDate, lastDate, ...filter } }) => {
    const range = await getCompanyTimeRange(database, caller.companyId, { firstDate, lastDate });
    const reader = getOwnershipFilter(caller);
    return listSafetyEvents(database, reader, { ...filter, ...reader }, offset, range);
  });
  registerRoute(app, safetyRoutes.listRates, async ({ caller: { companyId }, query }) => ({
    rates: await listSafetyRates(database, companyId, await getCompanyTimeRange(database, companyId, query)),
  }));
  registerCommand(app, safetyRoutes.addSpeedTrace, ({ caller, body }) => storeSpeedTrace(database, caller, body));

  registerRoute(app, safetyRoutes.get, ({ caller, params }) => {
    const reader = getOwnershipFilter(caller);
    return getSafetyEvent(database, reader, { ...params, ...reader });
  });

  registerRoute(app, safetyRoutes.review, ({ caller, params, body }) =>
    reviewSafetyEvent(dependencies, caller.user, params.id, body),
  );

  registerRoute(app, safetyRoutes.correctDriver, ({ caller, params, body }) =>
    correctEventDriver(database, caller, params.id, body.driverId),
  );

  registerRoute(app, safetyRoutes.comment, ({ caller, params, body }) =>
    addDriverComment(dependencies, caller.user, params.id, body.driverComment),
  );
}
