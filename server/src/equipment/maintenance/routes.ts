import { maintenanceRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { createCsvStream } from '../../infrastructure/csv/writeCsv';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { sendCsv } from '../../infrastructure/http/downloads';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { getAsset } from '../vehicles/queries';
import { deleteSchedule, deleteServiceRecord, saveSchedule, saveServiceRecord } from './changeMaintenance';
import { listMaintenanceRows } from './maintenanceCsv';
import { readMaintenance, reviewServices } from './reviewServices';

export function registerMaintenanceRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  registerRoute(app, maintenanceRoutes.get, async ({ caller: { companyId }, params, query }, reply) => {
    const asset = await getAsset(database, companyId, params.id);
    const maintenance = await readMaintenance(dependencies, companyId, asset);
    if (query.format === 'json') return maintenance;
    return sendCsv(reply, 'maintenance.csv', createCsvStream(listMaintenanceRows(asset, maintenance)));
  });

  registerRoute(app, maintenanceRoutes.listDue, async ({ caller }) => {
    const services = await reviewServices(dependencies, caller.companyId);
    return { items: services.filter(({ state }) => state !== 'ok'), nextOffset: null };
  });

  registerCommand(app, maintenanceRoutes.saveSchedule, ({ caller, body }) =>
    saveSchedule(dependencies, caller.companyId, body),
  );

  registerCommand(app, maintenanceRoutes.deleteSchedule, ({ caller, params }) =>
    deleteSchedule(database, caller.companyId, params.id),
  );

  registerCommand(app, maintenanceRoutes.saveRecord, ({ caller, body }) =>
    saveServiceRecord(dependencies, caller.user, body),
  );

  registerCommand(app, maintenanceRoutes.deleteRecord, ({ caller, params }) =>
    deleteServiceRecord(dependencies, caller.companyId, params.id),
  );
}
