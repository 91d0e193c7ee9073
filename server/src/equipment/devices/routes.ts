import { deviceRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { getAsset } from '../vehicles/queries';
import { listPairedDevices, updateDevice } from './queries';
import { renewUnitToken, savePairing } from './savePairing';

export function registerDeviceRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;
  registerRoute(app, deviceRoutes.list, async ({ caller: { companyId }, params }) => {
    const vehicle = await getAsset(database, companyId, params.id);
    return { items: await listPairedDevices(database, companyId, [vehicle.id]), nextOffset: null };
  });
  registerRoute(app, deviceRoutes.pair, ({ caller, body }) => savePairing(dependencies, caller, body));
  registerRoute(app, deviceRoutes.renewUnitToken, ({ caller, body }) => renewUnitToken(dependencies, caller, body));

  registerCommand(app, deviceRoutes.rename, async ({ caller, params, body }) => {
    await updateDevice(database, caller.companyId, params.id, body);
  });

  registerCommand(app, deviceRoutes.unpair, async ({ caller, params }) => {
    await updateDevice(database, caller.companyId, params.id, { isPaired: false });
  });
}
