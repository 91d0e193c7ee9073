import { companyRoutes, MANAGING_ROLES, profileRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { changeProfile, changeUserSettings } from './changeUser';
import { listUsers } from './queries';

export function registerUserRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;
  registerRoute(app, profileRoutes.update, ({ caller, body }) => changeProfile(database, caller.user, body));
  registerRoute(app, companyRoutes.listManagers, async ({ caller }) => ({
    managers: await listUsers(database, caller.companyId, MANAGING_ROLES),
  }));
  registerRoute(app, companyRoutes.updateUser, ({ caller, params, body }) =>
    changeUserSettings(dependencies, caller.user, params.id, body),
  );
}
