import { transferRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getCompanyTimeRange } from '../../accounts/companies/queries';
import { getAccessibleDriver, getOwnershipFilter } from '../../accounts/users/access';
import { readLogInterval } from '../../accounts/users/driverSettings';
import { getVehicle } from '../../equipment/vehicles/queries';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { sendCsv } from '../../infrastructure/http/downloads';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { createTransfer, resolveLogDateRange } from './createTransfer';
import { generateOutputFile, generateVehicleOutputFile, limitLongRanges } from './generateOutputFile';
import { listAuditSubjects, listTransfers } from './queries';
import { readDriverRecords } from './readReportRecords';

export function registerTransferRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;
  registerRoute(app, transferRoutes.create, ({ caller, body }) => createTransfer(dependencies, caller, body));
  registerRoute(app, transferRoutes.list, ({ caller, query: { offset, ...filter } }) =>
    listTransfers(database, { ...filter, ...getOwnershipFilter(caller) }, offset),
  );
  registerRoute(app, transferRoutes.getOutputFile, async ({ caller, params, query }, reply) => {
    const driver = await getAccessibleDriver(database, caller, params.id);
    const range = await resolveLogDateRange(dependencies, driver, query);
    const file = await generateOutputFile(dependencies, driver, range, '');
    return query.format === 'json' ? file : sendCsv(reply, `${file.fileName}.csv`, file.text);
  });

  registerRoute(app, transferRoutes.getVehicleOutputFile, async ({ caller, params, query }, reply) => {
    const vehicle = await getVehicle(database, caller.companyId, params.id);
    const range = await resolveLogDateRange(dependencies, caller.user, query);
    const file = await generateVehicleOutputFile(dependencies, vehicle, range, '');
    return query.format === 'json' ? file : sendCsv(reply, `${file.fileName}.csv`, file.text);
  });

  registerRoute(app, transferRoutes.getReportRecords, async ({ caller, params, query }) => {
    const driver = await getAccessibleDriver(database, caller, params.id);
    const interval = await readLogInterval(database, driver, query);
    return limitLongRanges(caller.companyId, query, () => readDriverRecords(database, driver, interval));
  });

  registerRoute(app, transferRoutes.getAuditSubjects, async ({ caller, query }) =>
    listAuditSubjects(database, caller.companyId, await getCompanyTimeRange(database, caller.companyId, query)),
  );
}
