import { parseTimeRange, stopRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getVehicle } from '../../equipment/vehicles/queries';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { applyNewPositions } from '../../mileage/tracks/updateMileage';
import { readStops } from './readStops';
import { deleteSite, listAllSites, listSites, saveSite } from './sites';

export function registerStopRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
  registerRoute(app, stopRoutes.list, async ({ caller: { companyId }, params, query }) => {
    const vehicle = await getVehicle(database, companyId, params.id);
    await applyNewPositions(database, companyId);
    const sites = await listAllSites(database, companyId);
    return {
      items: await readStops(database, vehicle.id, parseTimeRange(query), sites, clock.now()),
      nextOffset: null,
    };
  });

  registerRoute(app, stopRoutes.listSites, ({ caller, query }) => listSites(database, caller.companyId, query.offset));

  registerCommand(app, stopRoutes.saveSite, ({ caller, body }) => saveSite(database, caller.companyId, body));

  registerCommand(app, stopRoutes.deleteSite, ({ caller, params }) =>
    deleteSite(database, caller.companyId, params.id),
  );
}
