import { companyRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { changeCompanySettings } from './changeCompanySettings';

export function registerCompanyRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerRoute(app, companyRoutes.update, ({ caller, body }) =>
    changeCompanySettings(dependencies, caller.user, body),
  );
}
