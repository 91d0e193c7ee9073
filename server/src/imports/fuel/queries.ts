import { addDays, receiptFieldsSchema, toTimestamp } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { ImportContext } from '../columns/Importer';
import type { IdentifiedPurchase } from './identifyPurchases';
import type { LedgerEntry } from './reconcilePurchases';

/** How long before its refund a purchase can be. */
const REFUND_LOOKBACK_DAYS = 92;

/** Lists the stored receipts that `purchases` can repeat or refund. A receipt that a user has deleted is not among them. */
export async function listStoredEntries(
  database: Database,
  companyId: string,
  purchases: IdentifiedPurchase[],
): Promise<LedgerEntry[]> {
  const dates = purchases.map(({ fields }) => fields.date).sort();
  const firstDate = dates[0];
  const lastDate = dates.at(-1);
  if (!firstDate || !lastDate) return [];
  const receipts = await database
    .selectFrom('fuelReceipts')
    .select([...receiptFieldsSchema.keyof().options, 'id', 'importKey', 'refundKey', 'isLocked'])
    .where('companyId', '=', companyId)
    .where('date', '>=', addDays(firstDate, -REFUND_LOOKBACK_DAYS))
    .where('date', '<=', lastDate)
    .where((where) => where('deleted', '=', false).or('refundKey', 'is not', null))
    .execute();
  return receipts.map(({ id, importKey, refundKey, isLocked, ...fields }) => ({
    id,
    importKey,
    refundKey,
    isLocked,
    fields,
  }));
}

export async function saveEntries(
  { database, caller, dependencies }: ImportContext,
  importId: string,
  entries: LedgerEntry[],
): Promise<void> {
  const updatedAt = toTimestamp(dependencies.clock.now());
  const newReceipts = entries
    .filter(({ purchase }) => purchase)
    .map(({ id, importKey, fields }) => ({ ...fields, id, importKey }));
  await sql`
    INSERT INTO fuel_receipts (
      company_id, purchaser_id, import_id, updated_at,
      id, import_key, vehicle_id, date, jurisdiction, gallons, amount, fuel_type, seller)
    SELECT ${caller.companyId}, ${caller.user.id}, ${importId}, ${updatedAt}, *
    FROM json_to_recordset(${JSON.stringify(newReceipts)}) AS (
      id uuid, "importKey" text, "vehicleId" uuid, date date, jurisdiction text, gallons numeric, amount numeric,
      "fuelType" text, seller text)`.execute(database);

  for (const { id, refundKey } of entries.filter(({ refund }) => refund)) {
    await database
      .updateTable('fuelReceipts')
      .set({ deleted: true, refundKey, refundImportId: importId, updatedAt })
      .where('id', '=', id)
      .execute();
  }
}

/** Deletes the import's receipts that no filed return counts, and restores those of others that it refunded. */
export async function undoFuelImport(
  transaction: Database,
  companyId: string,
  importId: string,
  updatedAt: string,
): Promise<number> {
  const receipts = transaction.updateTable('fuelReceipts').where('companyId', '=', companyId);
  const changes = { refundKey: null, refundImportId: null, updatedAt };
  await receipts
    .set({ ...changes, deleted: false })
    .where('refundImportId', '=', importId)
    .execute();
  await receipts
    .set({ ...changes, deleted: true })
    .where('importId', '=', importId)
    .where('isLocked', '=', false)
    .execute();

  const lockedReceipts = await transaction
    .selectFrom('fuelReceipts')
    .select('id')
    .where((where) => where.and({ companyId, importId, isLocked: true }))
    .execute();
  return lockedReceipts.length;
}
