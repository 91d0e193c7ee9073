import type { SqlReader, Transaction } from '../database/LocalDatabase';
import { getPull, parsePayload, type PayloadByKind, type RecordKind } from './recordKinds';

// The phone's copies of records that the server has, kept for offline screens. The kind is the change topic.

const DEFAULT_LIST_LIMIT = 500;

export async function savePulledRecords<Kind extends RecordKind>(
  transaction: Transaction,
  kind: Kind,
  ownerId: string,
  records: PayloadByKind[Kind][],
): Promise<void> {
  const pull = getPull(kind);
  for (const record of records) {
    const values = [kind, ownerId, pull.getId(record), pull.getTime(record), JSON.stringify(record)];
    await transaction.writeRows(kind, 'INSERT OR REPLACE INTO pulled_records VALUES (?, ?, ?, ?, ?)', values);
  }
}

/** Stores one page of a user's list. */
export async function savePulledPage<Kind extends RecordKind>(
  transaction: Transaction,
  kind: Kind,
  ownerId: string,
  offset: number,
  records: PayloadByKind[Kind][],
): Promise<void> {
  if (offset === 0 && getPull(kind).canLeaveList)
    await transaction.writeRows(kind, 'DELETE FROM pulled_records WHERE kind = ? AND owner_id = ?', [kind, ownerId]);
  await savePulledRecords(transaction, kind, ownerId, records);
}

export function deletePulledRecords(transaction: Transaction, kind: RecordKind): Promise<void> {
  return transaction.writeRows(kind, 'DELETE FROM pulled_records WHERE kind = ?', [kind]);
}

/** Lists up to `limit` records, newest first. With `id`, it lists only that one. */
export async function listPulledRecords<Kind extends RecordKind>(
  reader: SqlReader,
  kind: Kind,
  ownerId: string,
  { id, limit = DEFAULT_LIST_LIMIT }: { id?: string; limit?: number } = {},
): Promise<PayloadByKind[Kind][]> {
  const rows = await reader.selectRows<{ payload: string }>(
    `SELECT payload FROM pulled_records WHERE kind = ? AND owner_id = ? AND id = coalesce(?, id)
     ORDER BY occurred_at DESC LIMIT ?`,
    [kind, ownerId, id ?? null, limit],
  );
  return rows.map(({ payload }) => parsePayload(kind, payload));
}
