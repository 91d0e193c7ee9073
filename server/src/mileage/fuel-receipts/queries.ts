import {
  canManage,
  getQuarterRange,
  PLAUSIBLE_PRICE_PER_GALLON,
  type FuelReceipt,
  type IftaReport,
} from '@dutyline/core';
import { sql, type Insertable, type RawBuilder, type Updateable } from 'kysely';
import { isOnIftaDate } from '../../equipment/vehicles/iftaMembership';
import type { Database } from '../../infrastructure/database/connection';
import { readPage, type Page } from '../../infrastructure/database/pagination';
import type { FuelReceiptTable } from '../../infrastructure/database/tables/mileage';
import type { UserCaller } from '../../infrastructure/http/callers';

const MAX_LISTED_RECEIPTS = 100;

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

export function isReceiptOnReturn(companyId: string, quarter: string): RawBuilder<boolean> {
  return sql`${isReceiptInQuarter(companyId, quarter)} AND ${isOnIftaDate('fuel_receipts', companyId)}`;
}

/** Lists the receipts to check before filing. A duplicate repeats an earlier one's vehicle, date, jurisdiction and gallons. */
export async function listFlaggedReceipts(
  database: Database,
  companyId: string,
  quarter: string,
): Promise<Pick<IftaReport, 'duplicateReceipts' | 'implausibleReceipts' | 'undocumentedReceipts'>> {
  const listReceipts = (condition: RawBuilder<boolean>): Promise<FuelReceipt[]> =>
    database
      .selectFrom('fuelReceipts')
      .selectAll()
      .where(isReceiptOnReturn(companyId, quarter))
      .where(condition)
      .orderBy('date')
      .limit(MAX_LISTED_RECEIPTS)
      .execute();
  const { min, max } = PLAUSIBLE_PRICE_PER_GALLON;

  return {
    duplicateReceipts: await listReceipts(sql`id IN (
      SELECT unnest((array_agg(id ORDER BY updated_at, id))[2:]) FROM fuel_receipts WHERE ${isReceiptInQuarter(companyId, quarter)}
      GROUP BY vehicle_id, date, jurisdiction, round(gallons, 1) HAVING count(*) > 1)`),
    implausibleReceipts: await listReceipts(sql`amount NOT BETWEEN gallons * ${min} AND gallons * ${max}`),
    undocumentedReceipts: await listReceipts(sql`seller = '' AND photo_key IS NULL`),
  };
}

/** Resolves to undefined if the id exists. */
export function insertNewReceipt(
  database: Database,
  receipt: Insertable<FuelReceiptTable>,
): Promise<FuelReceipt | undefined> {
  return database
    .insertInto('fuelReceipts')
    .values(receipt)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updateReceipt(
  database: Database,
  id: string,
  changes: Updateable<FuelReceiptTable>,
): Promise<FuelReceipt> {
  return database
    .updateTable('fuelReceipts')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function listQuarterReceipts(
  database: Database,
  companyId: string,
  quarter: string,
  offset: number,
): Promise<Page<FuelReceipt>> {
  const query = database.selectFrom('fuelReceipts').selectAll().where(isReceiptInQuarter(companyId, quarter));
  return readPage(query.orderBy('date', 'desc').orderBy('id'), offset);
}

export function listPurchaserReceipts(
  database: Database,
  purchaserId: string,
  offset: number,
): Promise<Page<FuelReceipt>> {
  const query = database.selectFrom('fuelReceipts').selectAll().where('purchaserId', '=', purchaserId);
  return readPage(query.orderBy('updatedAt', 'desc').orderBy('id'), offset);
}
