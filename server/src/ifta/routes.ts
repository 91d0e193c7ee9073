import {
  FUEL_TYPES,
  getLogDate,
  getQuarterRange,
  iftaReturnSchema,
  iftaRoutes,
  RefusalError,
  toTimestamp,
} from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getCompany } from '../companies/queries';
import { createCsvStream } from '../csv/writeCsv';
import type { Database } from '../database/connection';
import { requireRow } from '../database/refusals';
import type { ServerDependencies } from '../dependencies';
import { isReceiptInQuarter } from '../fuel-receipts/queries';
import { registerRoute } from '../http/registerRoute';
import { sendCsv } from '../http/sendCsv';
import { updateMileage } from '../mileage/updateMileage';
import { getVehicle } from '../vehicles/queries';
import { buildReport } from './buildReport';
import { saveRates } from './rates';
import { readRateMatrix } from './readRateMatrix';
import { listReportRows } from './reportCsv';

async function fileReturn(transaction: Database, companyId: string, quarter: string, nowMs: number): Promise<void> {
  const { timezone } = await getCompany(transaction, companyId);
  if (getLogDate(nowMs, timezone) <= getQuarterRange(quarter).lastDate)
    throw new RefusalError('quarter_not_ended', `${quarter} has not ended`);

  const report = await buildReport(transaction, companyId, quarter);
  if (report.filedAt) return;
  if (report.totalTax === null || report.unallocatedMiles.length > 0)
    throw new RefusalError('return_incomplete', `${quarter} has a missing rate, no MPG, or unallocated miles`);
  await transaction
    .insertInto('iftaFilings')
    .values({ companyId, quarter, filedAt: toTimestamp(nowMs), filedReturn: iftaReturnSchema.parse(report) })
    .execute();
  await transaction
    .updateTable('fuelReceipts')
    .set({ isLocked: true })
    .where(isReceiptInQuarter(companyId, quarter))
    .execute();
}

export function registerIftaRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
  registerRoute(app, iftaRoutes.getReport, async ({ caller: { companyId }, query: { quarter, format } }, reply) => {
    await updateMileage(database, companyId);
    const report = await buildReport(database, companyId, quarter);
    return format === 'csv'
      ? sendCsv(reply, `ifta-${quarter}.csv`, createCsvStream(listReportRows(database, companyId, report)))
      : report;
  });

  registerRoute(app, iftaRoutes.file, async ({ caller: { companyId }, body }) => {
    await updateMileage(database, companyId);
    // One snapshot, so that exactly the receipts in the frozen return are locked.
    await database
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((transaction) => fileReturn(transaction, companyId, body.quarter, clock.now()));
    return {};
  });

  registerRoute(app, iftaRoutes.saveRate, async ({ caller, body }) => {
    await saveRates(database, caller.companyId, [body]);
    return {};
  });

  registerRoute(app, iftaRoutes.importRates, async ({ caller, body }) => {
    const { quarter, rates } = readRateMatrix(body.text, getLogDate(clock.now(), 'UTC'));
    await saveRates(database, caller.companyId, rates);
    return { quarter, jurisdictionCount: rates.length / FUEL_TYPES.length };
  });

  registerRoute(app, iftaRoutes.addAdjustment, async ({ caller: { companyId }, body }) => {
    await getVehicle(database, companyId, body.vehicleId);
    await database
      .insertInto('mileageAdjustments')
      .values({ ...body, companyId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return {};
  });

  registerRoute(app, iftaRoutes.deleteAdjustment, async ({ caller, params: { id } }) => {
    requireRow(
      await database
        .deleteFrom('mileageAdjustments')
        .where('id', '=', id)
        .where('companyId', '=', caller.companyId)
        .returning('id')
        .executeTakeFirst(),
      `adjustment ${id}`,
    );
    return {};
  });
}
