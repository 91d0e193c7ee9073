import { vehicleRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { archiveAsset } from './archiveAsset';
import { updateVehicle } from './queries';
import { createVehicle, editVehicle } from './saveVehicle';

export function registerVehicleRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
  registerRoute(app, vehicleRoutes.create, ({ caller, body }) => createVehicle(database, caller.companyId, body));
  registerRoute(app, vehicleRoutes.update, ({ caller, params, body }) =>
    editVehicle(database, caller.companyId, params.id, body),
  );
  registerCommand(app, vehicleRoutes.delete, ({ caller, params }) =>
    database.transaction().execute((transaction) => archiveAsset(transaction, caller.companyId, params.id)),
  );

  registerCommand(app, vehicleRoutes.restore, async ({ caller, params }) => {
    await updateVehicle(database, caller.companyId, params.id, { deleted: false });
  });
}
