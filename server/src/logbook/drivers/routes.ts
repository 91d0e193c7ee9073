import { driverRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getAccessibleDriver } from '../../accounts/users/access';
import { searchDrivers } from '../../accounts/users/queries';
import { requireRow } from '../../infrastructure/database/refusals';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { summarizeDrivers } from './summaries';

export function registerDriverRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  registerRoute(app, driverRoutes.list, async ({ caller, query: { search, offset } }) => {
    const { items, nextOffset } = await searchDrivers(database, caller.companyId, search, offset);
    return { items: await summarizeDrivers(dependencies, caller.companyId, items), nextOffset };
  });

  registerRoute(app, driverRoutes.get, async ({ caller, params }) => {
    const driver = await getAccessibleDriver(database, caller, params.id);
    const [summary] = await summarizeDrivers(dependencies, caller.companyId, [driver]);
    return requireRow(summary, `driver ${params.id}`);
  });
}
