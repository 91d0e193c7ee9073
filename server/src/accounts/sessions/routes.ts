import { accountAccessRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { getAdministeredUser } from '../users/access';
import { endSession, listSessions } from './sessions';

export function registerSessionRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  registerRoute(app, accountAccessRoutes.listSessions, async ({ caller, params, query }) => {
    const user = await getAdministeredUser(database, caller, params.id);
    return listSessions(database, caller, user.id, query.offset);
  });

  registerCommand(app, accountAccessRoutes.endSession, ({ caller, params }) =>
    endSession(dependencies, caller, params.id),
  );
}
