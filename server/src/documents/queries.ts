import { convertReceiptToDocument, type DateRange, type SupportingDocument } from '@dutyline/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../infrastructure/database/connection';
import { isAmong, matchAny } from '../infrastructure/database/expressions';
import { readPage, type Page } from '../infrastructure/database/pagination';

export interface DocumentFilter extends Partial<DateRange> {
  companyId: string;
  driverId?: string;
  type?: SupportingDocument['type'];
  search: string;
  includesFuel: boolean;
}

/** The driver who entered a row of `fuel_receipts`, or else the last one whose log names its truck by the end of its date. */
export const RECEIPT_DRIVER_ID = sql<string | null>`coalesce(
  (SELECT id FROM users WHERE id = purchaser_id AND role = 'driver'),
  (SELECT driver_id FROM duty_events
   WHERE vehicle_id = fuel_receipts.vehicle_id AND driver_id IS NOT NULL AND record_state = 'active'
     AND start_at < (fuel_receipts.date + 1)::timestamp AT TIME ZONE (SELECT timezone FROM companies WHERE id = fuel_receipts.company_id)
   ORDER BY start_at DESC LIMIT 1))`;

function listDocumentIds(database: Database, filter: DocumentFilter, offset: number): Promise<Page<{ id: string }>> {
  const { companyId, driverId, type, search, includesFuel, firstDate = '-infinity', lastDate = 'infinity' } = filter;
  const isInRange = sql<boolean>`company_id = ${companyId} AND date BETWEEN ${firstDate} AND ${lastDate}`;
  const matchSearch = (columns: RawBuilder<unknown>): RawBuilder<boolean> =>
    search === ''
      ? sql`true`
      : sql`
    strpos(normalize_shipment_number(concat(${columns}, (SELECT unit_number FROM vehicles WHERE id = vehicle_id))),
      normalize_shipment_number(${search})) > 0`;

  const documents = database
    .selectFrom('documents')
    .select(['id', 'date', 'at'])
    .where(isInRange)
    .where((where) => where.and({ driverId, isWithdrawn: false }))
    .where(isAmong('type', type && [type]))
    .where(matchSearch(sql`shipping_document, note, location ->> 'name'`));
  const receipts = database
    .selectFrom('fuelReceipts')
    .select(['id', 'date', 'updatedAt as at'])
    .where(sql.lit(includesFuel && (type ?? 'fuel') === 'fuel'))
    .where(isInRange)
    .where('deleted', '=', false)
    .$if(driverId !== undefined, (query) => query.where(sql<boolean>`${RECEIPT_DRIVER_ID} = ${driverId}`))
    .where(matchSearch(sql`seller, jurisdiction`));
  return readPage(documents.unionAll(receipts).orderBy('date', 'desc').orderBy('at', 'desc').orderBy('id'), offset);
}

export async function listDocuments(
  database: Database,
  filter: DocumentFilter,
  offset: number,
): Promise<Page<SupportingDocument>> {
  const { items, nextOffset } = await listDocumentIds(database, filter, offset);
  const ids = items.map(({ id }) => id);
  const isListed = sql<boolean>`company_id = ${filter.companyId} AND id = ${matchAny(ids)}`;
  const documents: SupportingDocument[] = await database.selectFrom('documents').selectAll().where(isListed).execute();
  if (filter.includesFuel) {
    const receipts = await database
      .selectFrom('fuelReceipts')
      .selectAll()
      .select(RECEIPT_DRIVER_ID.as('driverId'))
      .where(isListed)
      .execute();
    documents.push(...receipts.map((receipt) => convertReceiptToDocument(receipt, receipt.driverId)));
  }
  return { items: documents.sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id)), nextOffset };
}
