import { driverRoutes, DRIVING_ROLES } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { readPage, type Page } from '../database/pagination';
import { requireRow } from '../database/refusals';
import type { ServerDependencies } from '../dependencies';
import { registerRoute } from '../http/registerRoute';
import type { UserRow } from '../users/queries';
import { getAccessibleDriver } from './access';
import { summarizeDrivers } from './summaries';

function searchDrivers(database: Database, companyId: string, search: string, offset: number): Promise<Page<UserRow>> {
  const query = database
    .selectFrom('users')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('role', 'in', DRIVING_ROLES)
    .where(sql`strpos(lower(first_name || ' ' || last_name), lower(${search}))`, '>', 0)
    .orderBy('active', 'desc')
    .orderBy('firstName')
    .orderBy('lastName')
    .orderBy('id');
  return readPage(query, offset);
}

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
