import { vehicleRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { requireRow } from '../database/refusals';
import type { ServerDependencies } from '../dependencies';
import { registerRoute } from '../http/registerRoute';
import { findVehicle, insertVehicle, updateVehicle } from './queries';

export function registerVehicleRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
  registerRoute(app, vehicleRoutes.create, async ({ caller: { companyId }, body }) => {
    const existingVehicle = await findVehicle(database, companyId, body.id);
    return existingVehicle ?? insertVehicle(database, { ...body, companyId, deleted: false });
  });

  registerRoute(app, vehicleRoutes.update, async ({ caller, params, body }) =>
    requireRow(await updateVehicle(database, caller.companyId, params.id, body), `vehicle ${params.id}`),
  );

  registerRoute(app, vehicleRoutes.delete, async ({ caller, params }) => {
    requireRow(await updateVehicle(database, caller.companyId, params.id, { deleted: true }), `vehicle ${params.id}`);
    return {};
  });
}
