import { vehicleRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { updateVehicle } from './queries';
import { createVehicle, editVehicle } from './saveVehicle';

export function registerVehicleRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
  registerRoute(app, vehicleRoutes.create, ({ caller, body }) => createVehicle(database, caller.companyId, body));
  registerRoute(app, vehicleRoutes.update, ({ caller, params, body }) =>
    editVehicle(database, caller.companyId, params.id, body),
  );
  registerCommand(app, vehicleRoutes.delete, async ({ caller, params }) => {
    await updateVehicle(database, caller.companyId, params.id, { deleted: true });
  });
}
