import { findingRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getOwnershipFilter } from '../../accounts/users/access';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { runCompanyReviews } from '../reviews/runDueReviews';
import { decideFindings } from './decideFindings';
import { listFindings } from './queries';
import { remindDrivers } from './remindDrivers';

export function registerFindingRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerRoute(app, findingRoutes.list, async ({ caller, query: { offset, ...filter } }) => {
    await runCompanyReviews(dependencies, caller.companyId);
    return listFindings(dependencies.database, { ...filter, ...getOwnershipFilter(caller) }, offset);
  });

  registerCommand(app, findingRoutes.decide, ({ caller, body }) => decideFindings(dependencies, caller.user, body));

  registerRoute(app, findingRoutes.remind, async ({ caller, body }) => ({
    driverCount: await remindDrivers(dependencies, caller.user, body.findingIds),
  }));
}
