import { driverRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getAccessibleDriver } from '../../accounts/users/access';
import { requireRow } from '../../infrastructure/database/refusals';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { searchDrivers } from './searchDrivers';
import { summarizeDrivers } from './summarizeDrivers';

export function registerDriverRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  registerRoute(app, driverRoutes.list, async ({ caller, query }) => {
    const { items, nextOffset } = await searchDrivers(dependencies, caller.companyId, query, query.offset);
    return { items: await summarizeDrivers(dependencies, caller.companyId, items), nextOffset };
  });

  registerRoute(app, driverRoutes.get, async ({ caller, params }) => {
    const driver = await getAccessibleDriver(database, caller, params.id);
    const [summary] = await summarizeDrivers(dependencies, caller.companyId, [driver]);
    return requireRow(summary, `driver ${params.id}`);
  });
}
