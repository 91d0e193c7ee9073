import { hoursReportRoute, timeCardsRoute } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getOwnershipFilter } from '../../accounts/users/access';
import { listDriversWithSettings } from '../../accounts/users/driverSettings';
import { createCsvStream } from '../../infrastructure/csv/writeCsv';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { sendCsv } from '../../infrastructure/http/downloads';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { readDriverPage } from './driverPages';
import { listDriverHours, listHoursRows } from './readHours';
import { listDriverTimeCards, listTimeCardRows } from './readTimeCards';

export function registerHoursReportRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  registerRoute(app, hoursReportRoute, async ({ caller, query }, reply) => {
    const drivers = await listDriversWithSettings(database, { companyId: caller.companyId });
    if (query.format === 'json')
      return readDriverPage(drivers, query.offset, (driver) => listDriverHours(dependencies, driver, query));
    const rows = listHoursRows(dependencies, drivers, query);
    return sendCsv(reply, `hours-${query.firstDate}-${query.lastDate}.csv`, createCsvStream(rows));
  });

  registerRoute(app, timeCardsRoute, async ({ caller, query }, reply) => {
    const drivers = await listDriversWithSettings(database, {
      driverId: query.driverId,
      ...getOwnershipFilter(caller),
    });
    if (query.format === 'json')
      return readDriverPage(drivers, query.offset, (driver) => listDriverTimeCards(dependencies, driver, query));
    const rows = listTimeCardRows(dependencies, drivers, query);
    return sendCsv(reply, `time-cards-${query.firstDate}-${query.lastDate}.csv`, createCsvStream(rows));
  });
}
