import { defineRoute, healthRoute, timeRoute, toTimestamp } from '@dutyline/core';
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

export function registerSystemRoutes(
  app: FastifyInstance,
  { database, clock, clockMonitor, mediaStore }: ServerDependencies,
): void {
  registerRoute(app, healthRoute, async () => {
    await pingDatabase(database);
    await mediaStore.assertAvailable();
    return { status: 'ok' as const, clockWarning: await clockMonitor.checkClock() };
  });

  registerRoute(app, timeRoute, async () => ({ serverTime: toTimestamp(clock.now()) }));

  registerRoute(app, openApiRoute, async () => app.swagger());
}
