import { malfunctionRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { listMalfunctions } from './queries';

export function registerMalfunctionRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
  registerRoute(app, malfunctionRoutes.list, ({ caller, query }) =>
    listMalfunctions(database, caller.companyId, query.offset),
  );
}
