import { apiKeyRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { createApiKey, listApiKeys, revokeApiKey } from './apiKeys';

export function registerApiKeyRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;
  registerRoute(app, apiKeyRoutes.create, ({ caller, body }) => createApiKey(dependencies, caller.user, body));
  registerRoute(app, apiKeyRoutes.list, ({ caller, query }) => listApiKeys(database, caller.companyId, query.offset));
  registerCommand(app, apiKeyRoutes.revoke, ({ caller, params }) =>
    revokeApiKey(database, caller.companyId, params.id),
  );
}
