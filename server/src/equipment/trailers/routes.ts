import { trailerRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { listTrailerLocations } from './queries';
import { createTrailer, editTrailer } from './saveTrailer';

export function registerTrailerRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
  registerRoute(app, trailerRoutes.create, ({ caller, body }) =>
    database.transaction().execute((transaction) => createTrailer(transaction, caller.companyId, body)),
  );

  registerRoute(app, trailerRoutes.update, ({ caller, params, body }) =>
    database.transaction().execute((transaction) => editTrailer(transaction, caller.companyId, params.id, body)),
  );

  registerRoute(app, trailerRoutes.listLocations, async ({ caller }) => ({
    items: await listTrailerLocations(database, caller.companyId),
    nextOffset: null,
  }));
}
