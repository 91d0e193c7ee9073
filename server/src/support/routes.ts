import { supportRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../infrastructure/http/registerRoute';
import { getSupportChannels } from './channels';
import { createSupportRequest, getSupportRequestState } from './supportRequests';

export function registerSupportRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerRoute(app, supportRoutes.getChannels, async () => getSupportChannels(dependencies));
  registerRoute(app, supportRoutes.getState, ({ params }) => getSupportRequestState(dependencies.database, params.id));
  registerRoute(app, supportRoutes.create, ({ body, ip }) => createSupportRequest(dependencies, body, ip));
}
