import { getDateRangeInterval, toTimeRange, transferRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getCompany } from '../../accounts/companies/queries';
import { getAccessibleDriver, getOwnershipFilter } from '../../accounts/users/access';
import { getVehicle } from '../../equipment/vehicles/queries';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { sendCsv } from '../../infrastructure/http/sendCsv';
import { createTransfer, resolveCompanyDateRange } from './createTransfer';
import { generateOutputFile, generateVehicleOutputFile } from './generateOutputFile';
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
    const range = await resolveCompanyDateRange(dependencies, driver.companyId, query);
    const file = await generateOutputFile(dependencies, driver, range, '');
    return query.format === 'json' ? file : sendCsv(reply, `${file.fileName}.csv`, file.text);
  });

  registerRoute(app, transferRoutes.getVehicleOutputFile, async ({ caller, params, query }, reply) => {
    const vehicle = await getVehicle(database, caller.companyId, params.id);
    const range = await resolveCompanyDateRange(dependencies, caller.companyId, query);
    const file = await generateVehicleOutputFile(dependencies, vehicle, range, '');
    return query.format === 'json' ? file : sendCsv(reply, `${file.fileName}.csv`, file.text);
  });

  registerRoute(app, transferRoutes.getReportRecords, async ({ caller, params, query: { firstDate, lastDate } }) => {
    const driver = await getAccessibleDriver(database, caller, params.id);
    const { timezone } = await getCompany(database, caller.companyId);
    return readDriverRecords(database, driver, getDateRangeInterval(firstDate, lastDate, timezone));
  });

  registerRoute(app, transferRoutes.getAuditSubjects, async ({ caller, query: { firstDate, lastDate } }) => {
    const { id, timezone } = await getCompany(database, caller.companyId);
    return listAuditSubjects(database, id, toTimeRange(getDateRangeInterval(firstDate, lastDate, timezone)));
  });
}
