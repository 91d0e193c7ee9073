import {
  canFileReturn,
  getLogDate,
  getQuarterRange,
  iftaReturnSchema,
  RefusalError,
  toTimestamp,
} from '@dutyline/core';
import { getCompany } from '../../accounts/companies/queries';
import type { Database } from '../../infrastructure/database/connection';
import { runSnapshotTransaction } from '../../infrastructure/database/runSnapshotTransaction';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { isReceiptOnReturn } from '../fuel-receipts/queries';
import { completeMileage } from '../tracks/awaitMileage';
import { isAdjustmentInQuarter } from './adjustments';
import { buildReport } from './buildReport';

async function saveReturnSnapshot(
  transaction: Database,
  companyId: string,
  quarter: string,
  nowMs: number,
): Promise<void> {
  const { timezone } = await getCompany(transaction, companyId);
  if (getLogDate(nowMs, timezone) <= getQuarterRange(quarter).lastDate)
    throw new RefusalError('quarter_not_ended', `${quarter} has not ended`);

  const report = await buildReport(transaction, companyId, quarter);
  if (report.filedAt) return;
  if (!canFileReturn(report))
    throw new RefusalError('return_incomplete', `${quarter} has a missing rate, no MPG, or unallocated miles`);
  await transaction
    .insertInto('iftaFilings')
    .values({ companyId, quarter, filedAt: toTimestamp(nowMs), filedReturn: iftaReturnSchema.parse(report) })
    // With this clause a concurrent filing is a serialization failure, and the next attempt finds the return filed.
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await transaction
    .updateTable('fuelReceipts')
    .set({ isLocked: true })
    .where(isReceiptOnReturn(companyId, quarter))
    .execute();
  await transaction
    .updateTable('mileageAdjustments')
    .set({ isLocked: true })
    .where(isAdjustmentInQuarter(companyId, quarter))
    .execute();
}

export async function fileReturn(dependencies: ServerDependencies, companyId: string, quarter: string): Promise<void> {
  const { database, clock } = dependencies;
  await completeMileage(dependencies, companyId);
  // One snapshot, so that exactly the receipts in the frozen return are locked.
  await runSnapshotTransaction(database, (transaction) =>
    saveReturnSnapshot(transaction, companyId, quarter, clock.now()),
  );
}
