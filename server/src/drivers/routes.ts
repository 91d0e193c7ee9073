import { DRIVER_PAGE_SIZE, driverRoutes, DRIVING_ROLES } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { requireRow } from '../database/refusals';
import type { ServerDependencies } from '../dependencies';
import { registerRoute } from '../http/registerRoute';
import type { UserRow } from '../users/queries';
import { getAccessibleDriver } from './access';
import { summarizeDrivers } from './summaries';

/** Returns one row more than a page, which shows that another page follows. */
function searchDrivers(database: Database, companyId: string, search: string, offset: number): Promise<UserRow[]> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('role', 'in', DRIVING_ROLES)
    .where(sql`strpos(lower(first_name || ' ' || last_name), lower(${search}))`, '>', 0)
    .orderBy('active', 'desc')
    .orderBy('firstName')
    .orderBy('lastName')
    .orderBy('id')
    .offset(offset)
    .limit(DRIVER_PAGE_SIZE + 1)
    .execute();
}

export function registerDriverRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  registerRoute(app, driverRoutes.list, async ({ caller, query: { search, offset } }) => {
    const drivers = await searchDrivers(database, caller.companyId, search, offset);
    return {
      drivers: await summarizeDrivers(dependencies, caller.companyId, drivers.slice(0, DRIVER_PAGE_SIZE)),
      nextOffset: drivers.length > DRIVER_PAGE_SIZE ? offset + DRIVER_PAGE_SIZE : null,
    };
  });

  registerRoute(app, driverRoutes.get, async ({ caller, params }) => {
    const driver = await getAccessibleDriver(database, caller, params.id);
    const [summary] = await summarizeDrivers(dependencies, caller.companyId, [driver]);
    return requireRow(summary, `driver ${params.id}`);
  });
}
