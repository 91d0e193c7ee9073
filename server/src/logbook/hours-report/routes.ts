import { hoursReportRoute } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { createCsvStream } from '../../infrastructure/csv/writeCsv';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { sendCsv } from '../../infrastructure/http/sendCsv';
import { listHoursRows, readHoursPage } from './readHours';

export function registerHoursReportRoute(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerRoute(app, hoursReportRoute, ({ caller: { companyId }, query }, reply) => {
    if (query.format === 'json') return readHoursPage(dependencies, companyId, query, query.offset);
    const rows = listHoursRows(dependencies, companyId, query);
    return sendCsv(reply, `hours-${query.firstDate}-${query.lastDate}.csv`, createCsvStream(rows));
  });
}
