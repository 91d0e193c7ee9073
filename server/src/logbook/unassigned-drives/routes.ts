import { unassignedRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { listUnassignedDrives } from './queries';
import { resolveDrive } from './resolveDrive';

export function registerUnassignedDriveRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerRoute(app, unassignedRoutes.list, ({ caller, query }) =>
    listUnassignedDrives(dependencies.database, caller.companyId, query.state, query.offset),
  );
  registerCommand(app, unassignedRoutes.resolve, ({ caller, params, body }) =>
    resolveDrive(dependencies, caller, params.id, body),
  );
}
