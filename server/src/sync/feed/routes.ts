import { feedRoute, snapshotRoute } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { readFeedPage } from './readFeedPage';
import { readSnapshot } from './readSnapshot';

export function registerFeedRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerRoute(app, snapshotRoute, ({ caller, query }) => readSnapshot(dependencies, caller, query.maxVehicleCount));
  registerRoute(app, feedRoute, ({ caller, query }) => readFeedPage(dependencies, caller, query));
}
