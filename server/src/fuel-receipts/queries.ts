import { canManage, getQuarterRange, type FuelReceipt } from '@dutyline/core';
import { sql, type Generated, type RawBuilder } from 'kysely';
import type { UserCaller } from '../auth/authentication';
import type { Database } from '../database/connection';

const MAX_LISTED_DUPLICATES = 100;

export interface FuelReceiptTable extends Omit<FuelReceipt, 'isLocked' | 'deleted'> {
  companyId: string;
  importKey: string | null;
  isLocked: Generated<boolean>;
  deleted: Generated<boolean>;
}

/** Locks a receipt that the caller may change: any of the company's for a manager, and their own for a driver. */
export function lockReceipt(
  transaction: Database,
  { companyId, user }: UserCaller,
  id: string,
): Promise<FuelReceipt | undefined> {
  return transaction
    .selectFrom('fuelReceipts')
    .selectAll()
    .where((where) => where.and({ id, companyId, purchaserId: canManage(user.role) ? undefined : user.id }))
    .forUpdate()
    .executeTakeFirst();
}

export function isReceiptInQuarter(companyId: string, quarter: string): RawBuilder<boolean> {
  const { firstDate, lastDate } = getQuarterRange(quarter);
  return sql`fuel_receipts.company_id = ${companyId} AND date BETWEEN ${firstDate} AND ${lastDate} AND NOT fuel_receipts.deleted`;
}

/** Lists the receipts that repeat an earlier one's vehicle, date, jurisdiction and gallons. */
export async function listDuplicateReceipts(
  database: Database,
  companyId: string,
  quarter: string,
): Promise<FuelReceipt[]> {
  const { rows } = await sql<FuelReceipt>`
    SELECT * FROM fuel_receipts WHERE id IN (
      SELECT unnest((array_agg(id ORDER BY updated_at, id))[2:]) FROM fuel_receipts WHERE ${isReceiptInQuarter(companyId, quarter)}
      GROUP BY vehicle_id, date, jurisdiction, round(gallons, 1) HAVING count(*) > 1
    ) ORDER BY date LIMIT ${MAX_LISTED_DUPLICATES}`.execute(database);
  return rows;
}
