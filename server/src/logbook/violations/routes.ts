import { violationRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { acknowledgeViolation } from './acknowledgeViolation';
import { listCompanyViolations } from './queries';

export function registerViolationRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerRoute(app, violationRoutes.list, ({ caller, query }) =>
    listCompanyViolations(dependencies.database, caller.companyId, query.state, query.offset),
  );
  registerCommand(app, violationRoutes.acknowledge, ({ caller, params }) =>
    acknowledgeViolation(dependencies, caller, params.id),
  );
}
