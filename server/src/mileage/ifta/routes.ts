import { FUEL_TYPES, getLogDate, iftaRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { createCsvStream } from '../../infrastructure/csv/writeCsv';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { sendCsv } from '../../infrastructure/http/sendCsv';
import { updateMileage } from '../tracks/updateMileage';
import { deleteAdjustment, saveAdjustment } from './adjustments';
import { buildReport } from './buildReport';
import { fileReturn } from './fileReturn';
import { saveRates } from './rates';
import { readRateMatrix } from './readRateMatrix';
import { listReportRows } from './reportCsv';

export function registerIftaRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;
  registerRoute(app, iftaRoutes.getReport, async ({ caller: { companyId }, query: { quarter, format } }, reply) => {
    await updateMileage(database, companyId);
    const report = await buildReport(database, companyId, quarter);
    if (format === 'json') return report;
    return sendCsv(reply, `ifta-${quarter}.csv`, createCsvStream(listReportRows(database, companyId, report)));
  });
  registerCommand(app, iftaRoutes.file, ({ caller, body }) => fileReturn(dependencies, caller.companyId, body.quarter));
  registerCommand(app, iftaRoutes.saveRate, ({ caller, body }) => saveRates(database, caller.companyId, [body]));
  registerRoute(app, iftaRoutes.importRates, async ({ caller, body }) => {
    const { quarter, rates } = readRateMatrix(body.text, getLogDate(clock.now(), 'UTC'));
    await saveRates(database, caller.companyId, rates);
    return { quarter, jurisdictionCount: rates.length / FUEL_TYPES.length };
  });
  registerCommand(app, iftaRoutes.addAdjustment, ({ caller, body }) =>
    saveAdjustment(database, caller.companyId, body),
  );
  registerCommand(app, iftaRoutes.deleteAdjustment, ({ caller, params }) =>
    deleteAdjustment(database, caller.companyId, params.id),
  );
}
