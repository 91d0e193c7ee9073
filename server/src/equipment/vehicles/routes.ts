import { vehicleRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { archiveAsset } from './archiveAsset';
import { updateVehicle } from './queries';
import { createVehicle, editVehicle } from './saveVehicle';

export function registerVehicleRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  registerRoute(app, vehicleRoutes.create, ({ caller, body }) => createVehicle(dependencies, caller, body));
  registerRoute(app, vehicleRoutes.update, ({ caller, params, body }) =>
    editVehicle(dependencies, caller, params.id, body),
  );
  registerCommand(app, vehicleRoutes.delete, ({ caller, params }) =>
    database.transaction().execute((transaction) => archiveAsset(transaction, caller.companyId, params.id)),
  );

  registerCommand(app, vehicleRoutes.restore, async ({ caller, params }) => {
    await updateVehicle(database, caller.companyId, params.id, { deleted: false });
  });
}
