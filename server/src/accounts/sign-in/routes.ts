import { authRoutes, profileRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { changeEmail, changePassword, requestPasswordReset, resetPassword } from './passwordChanges';
import { createCompanyWithUser, signInUser } from './signIn';

export function registerAuthRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerRoute(app, authRoutes.register, ({ body, ip }) => createCompanyWithUser(dependencies, body, ip));
  registerRoute(app, authRoutes.login, ({ body, ip }) => signInUser(dependencies, body, ip));
  registerRoute(app, profileRoutes.changePassword, ({ caller, body }) =>
    changePassword(dependencies, caller.user, body),
  );
  registerRoute(app, profileRoutes.changeEmail, ({ caller, body }) => changeEmail(dependencies, caller.user, body));

  registerCommand(app, authRoutes.requestPasswordReset, ({ body, ip }) =>
    requestPasswordReset(dependencies, body.email, ip),
  );
  registerRoute(app, authRoutes.resetPassword, ({ body, ip }) => resetPassword(dependencies, body, ip));
}
