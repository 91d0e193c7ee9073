import { compareText, groupBy, type ReceiptFields, type SkippedRow } from '@dutyline/core';
import type { IdentifiedPurchase } from './identifyPurchases';

/** A receipt that is stored, or that the import adds. */
export interface LedgerEntry {
  id: string;
  fields: ReceiptFields;
  importKey: string | null;
  refundKey: string | null;
  isLocked: boolean;
  /** The row of this file that adds it. */
  purchase?: IdentifiedPurchase;
  /** The row of this file that refunds it. */
  refund?: IdentifiedPurchase;
}

/** A refund without a quantity is matched by its amount. */
function canRefund({ fields: refund }: IdentifiedPurchase, { fields, refundKey }: LedgerEntry): boolean {
  const hasSameSize = refund.gallons > 0 ? fields.gallons === refund.gallons : fields.amount === refund.amount;
  return refundKey === null && hasSameSize && fields.jurisdiction === refund.jurisdiction && fields.date <= refund.date;
}

/** Adds the new purchases to `storedEntries`, and marks for each new refund the latest purchase that it fits. */
export function reconcilePurchases(
  purchases: IdentifiedPurchase[],
  storedEntries: LedgerEntry[],
): { entries: LedgerEntry[]; skippedRows: SkippedRow[] } {
  const storedKeys = new Set(storedEntries.flatMap(({ importKey, refundKey }) => [importKey, refundKey]));
  const entries = storedEntries.map((entry) => ({ ...entry }));
  const refunds: IdentifiedPurchase[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const purchase of purchases) {
    const { row, key, fields, isRefund } = purchase;
    if (storedKeys.has(key)) skippedRows.push(row.buildSkip('already_imported'));
    else if (isRefund) refunds.push(purchase);
    else entries.push({ id: crypto.randomUUID(), fields, importKey: key, refundKey: null, isLocked: false, purchase });
  }

  const oldestFirst = [...entries].sort((left, right) => compareText(left.fields.date, right.fields.date));
  const entriesByVehicleId = groupBy(oldestFirst, ({ fields }) => fields.vehicleId);
  for (const refund of refunds) {
    const candidates = (entriesByVehicleId.get(refund.fields.vehicleId) ?? []).filter((entry) =>
      canRefund(refund, entry),
    );
    const entry = candidates.findLast(({ fields }) => fields.amount === refund.fields.amount) ?? candidates.at(-1);
    if (!entry || entry.isLocked) {
      skippedRows.push(refund.row.buildSkip(entry ? 'refund_of_filed_purchase' : 'unmatched_refund'));
      continue;
    }
    entry.refund = refund;
    entry.refundKey = refund.key;
    if (entry.purchase) skippedRows.push(entry.purchase.row.buildSkip('refunded'), refund.row.buildSkip('refunded'));
  }
  return { entries, skippedRows };
}
