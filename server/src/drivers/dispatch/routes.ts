import { dispatchRoute } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { KeyedQueue } from '../../infrastructure/concurrency/KeyedQueue';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { rankCandidates } from './rankCandidates';

export function registerDispatchRoute(app: FastifyInstance, dependencies: ServerDependencies): void {
  // A company's rankings run in turn, so that it cannot occupy the server.
  const queue = new KeyedQueue();

  registerRoute(app, dispatchRoute, ({ caller: { companyId }, body }) =>
    queue.runTask(companyId, () => rankCandidates(dependencies, companyId, body, body.offset)),
  );
}
