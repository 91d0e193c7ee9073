import { violationRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { requireRow } from '../database/refusals';
import type { ServerDependencies } from '../dependencies';
import { getAccessibleDriver } from '../drivers/access';
import { changeDriverLog } from '../duty-log/changeDriverLog';
import { registerRoute } from '../http/registerRoute';
import { listCompanyViolations } from './queries';

export function registerViolationRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  registerRoute(app, violationRoutes.list, ({ caller, query }) =>
    listCompanyViolations(database, caller.companyId, query.state, query.offset),
  );

  registerRoute(app, violationRoutes.acknowledge, async ({ caller, params: { id } }) => {
    const { driverId } = requireRow(
      await database
        .selectFrom('violations')
        .select('driverId')
        .where('id', '=', id)
        .where('companyId', '=', caller.companyId)
        .executeTakeFirst(),
      `violation ${id}`,
    );
    await getAccessibleDriver(database, caller, driverId);
    await changeDriverLog(dependencies, driverId, ({ transaction, revision }) =>
      transaction
        .updateTable('violations')
        .set({ state: 'acknowledged', revision })
        .where('id', '=', id)
        .where('state', '=', 'open')
        .execute(),
    );
    return {};
  });
}
