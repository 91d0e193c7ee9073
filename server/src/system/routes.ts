import { defineRoute, healthRoute } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { pingDatabase } from '../infrastructure/database/connection';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../infrastructure/http/registerRoute';

const openApiRoute = defineRoute({
  method: 'GET',
  path: '/openapi.json',
  summary: 'Read this document',
  access: 'public',
  response: z.unknown(),
});

export function registerSystemRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
  registerRoute(app, healthRoute, async () => {
    await pingDatabase(database);
    return { status: 'ok' as const };
  });

  registerRoute(app, openApiRoute, async () => app.swagger());
}
