import { accountAccessRoutes, companyRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { listAccountEvents } from '../history/accountEvents';
import { getAdministeredUser } from '../users/access';
import { correctIdentity, issueResetCode } from './managerActions';

export function registerAccountRecoveryRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  registerRoute(app, companyRoutes.correctIdentity, ({ caller, params, body }) =>
    correctIdentity(dependencies, caller, params.id, body),
  );

  registerRoute(app, companyRoutes.issueResetCode, ({ caller, params }) =>
    issueResetCode(dependencies, caller, params.id),
  );

  registerRoute(app, accountAccessRoutes.listHistory, async ({ caller, params, query }) => {
    const user = await getAdministeredUser(database, caller, params.id);
    return listAccountEvents(database, user.id, query.offset);
  });
}
