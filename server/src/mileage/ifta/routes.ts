import { getLogDate, iftaRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { createCsvStream } from '../../infrastructure/csv/writeCsv';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { sendCsv } from '../../infrastructure/http/downloads';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { completeMileage, tryCompleteMileage } from '../tracks/awaitMileage';
import { deleteAdjustment, saveAdjustment } from './adjustments';
import { buildReport } from './buildReport';
import { fileReturn } from './fileReturn';
import { listMonthlyRows, listMonthlySummaries } from './monthlySummaries';
import { deleteRate, saveRate, saveRates } from './rates';
import { readRateMatrix } from './readRateMatrix';
import { listReportRows } from './reportCsv';

export function registerIftaRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  /** A download always waits for complete figures. */
  async function awaitMileage(companyId: string, format: 'json' | 'csv'): Promise<boolean> {
    if (format === 'json') return tryCompleteMileage(dependencies, companyId);
    await completeMileage(dependencies, companyId);
    return true;
  }
  registerRoute(app, iftaRoutes.getReport, async ({ caller: { companyId }, query: { quarter, format } }, reply) => {
    const isComplete = await awaitMileage(companyId, format);
    const report = await buildReport(database, companyId, quarter);
    if (format === 'json') return { ...report, isRecalculating: !isComplete };
    return sendCsv(reply, `ifta-${quarter}.csv`, createCsvStream(listReportRows(database, companyId, report)));
  });
  registerRoute(app, iftaRoutes.listMonths, async ({ caller: { companyId }, query: { quarter, format } }, reply) => {
    await awaitMileage(companyId, format);
    const items = await listMonthlySummaries(database, companyId, quarter);
    if (format === 'json') return { items, nextOffset: null };
    return sendCsv(reply, `ifta-months-${quarter}.csv`, createCsvStream(listMonthlyRows(items)));
  });

  registerCommand(app, iftaRoutes.file, ({ caller, body }) => fileReturn(dependencies, caller.companyId, body.quarter));
  registerCommand(app, iftaRoutes.saveRate, ({ caller, body }) => saveRate(database, caller.companyId, body));

  registerCommand(app, iftaRoutes.deleteRate, ({ caller, query }) => deleteRate(database, caller.companyId, query));
  registerRoute(app, iftaRoutes.importRates, async ({ caller, body }) => {
    const { quarter, rates } = readRateMatrix(body.text, getLogDate(clock.now(), 'UTC'));
    await saveRates(database, caller.companyId, rates);
    return { quarter, jurisdictionCount: new Set(rates.map(({ jurisdiction }) => jurisdiction)).size };
  });
  registerCommand(app, iftaRoutes.addAdjustment, ({ caller, body }) =>
    saveAdjustment(dependencies, caller.companyId, body),
  );
  registerCommand(app, iftaRoutes.deleteAdjustment, ({ caller, params }) =>
    deleteAdjustment(database, caller.companyId, params.id),
  );
}
