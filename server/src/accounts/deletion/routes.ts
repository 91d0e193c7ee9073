import { profileRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand } from '../../infrastructure/http/registerRoute';
import { deleteAccount } from './deleteAccount';

export function registerAccountDeletionRoute(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerCommand(app, profileRoutes.delete, ({ caller, body }) =>
    deleteAccount(dependencies, caller.user, body.password),
  );
}
