import { terminalRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { deleteTerminal, saveTerminal } from './changeTerminal';

export function registerTerminalRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerRoute(app, terminalRoutes.save, ({ caller, body }) => saveTerminal(dependencies, caller.user, body));
  registerCommand(app, terminalRoutes.delete, ({ caller, params }) =>
    deleteTerminal(dependencies.database, caller.companyId, params.id),
  );
}
