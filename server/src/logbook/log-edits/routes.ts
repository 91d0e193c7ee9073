import { logEditRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getAccessibleDriver } from '../../accounts/users/access';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { changeDriverLog } from '../duty-log/changeDriverLog';
import { listVisibleRequests } from '../edit-requests/queries';
import { withdrawEditRequest } from '../edit-requests/withdrawEditRequest';
import { applyLogEdit } from './applyLogEdit';
import { createProposal } from './createProposal';

export function registerLogEditRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerCommand(app, logEditRoutes.upload, ({ caller, body }) =>
    changeDriverLog(dependencies, caller.user.id, (log) => applyLogEdit(log, caller, body)),
  );
  registerRoute(app, logEditRoutes.propose, async ({ caller, body: { id, driverId, intent } }) => {
    await getAccessibleDriver(dependencies.database, caller, driverId);
    return changeDriverLog(dependencies, driverId, (log) => createProposal(log, caller.user, id, intent));
  });

  registerRoute(app, logEditRoutes.listPending, ({ caller, query: { offset, ...filter } }) =>
    listVisibleRequests(dependencies.database, caller, filter, offset),
  );

  registerCommand(app, logEditRoutes.withdraw, ({ caller, params }) =>
    withdrawEditRequest(dependencies, caller, params.id),
  );
}
