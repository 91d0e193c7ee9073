import { defineRoute } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerDependencies } from '../dependencies';
import { registerRoute } from './registerRoute';

const healthRoute = defineRoute({
  method: 'GET',
  path: '/health',
  summary: 'Check that the server can reach its database',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});

const openApiRoute = defineRoute({
  method: 'GET',
  path: '/openapi.json',
  summary: 'Read this document',
  access: 'public',
  response: z.unknown(),
});

export function registerSystemRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
  registerRoute(app, healthRoute, async () => {
    await sql`SELECT 1`.execute(database);
    return { status: 'ok' as const };
  });

  registerRoute(app, openApiRoute, async () => app.swagger());
}
