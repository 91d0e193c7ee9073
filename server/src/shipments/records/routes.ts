import { shipmentRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { listShipments } from './queries';
import { readShipmentRecord } from './readShipmentRecord';

export function registerShipmentRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerRoute(app, shipmentRoutes.list, ({ caller, query }) =>
    listShipments(dependencies.database, caller.companyId, query.search, query.offset),
  );

  registerRoute(app, shipmentRoutes.get, ({ caller, query }) =>
    readShipmentRecord(dependencies, caller.companyId, query.number),
  );
}
