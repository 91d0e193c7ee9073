import type { EditRequest, Violation } from '@dutyline/core';
import type { SqlReader, Transaction } from './LocalDatabase';

const MAX_LISTED_RECORDS = 500;

/** The phone's copies of records that the server has, kept for offline screens. The kind is the change topic. */
export interface PulledRecordByKind {
  violation: Violation;
  editRequest: EditRequest;
}

export type PulledKind = keyof PulledRecordByKind;

export function savePulledRecord<Kind extends PulledKind>(
  transaction: Transaction,
  kind: Kind,
  ownerId: string,
  occurredAt: string,
  record: PulledRecordByKind[Kind],
): Promise<void> {
  return transaction.writeRows(kind, 'INSERT OR REPLACE INTO pulled_records VALUES (?, ?, ?, ?, ?)', [
    kind,
    ownerId,
    record.id,
    occurredAt,
    JSON.stringify(record),
  ]);
}

/** Newest first. */
export async function listPulledRecords<Kind extends PulledKind>(
  reader: SqlReader,
  kind: Kind,
  ownerId: string,
): Promise<PulledRecordByKind[Kind][]> {
  const rows = await reader.selectRows<{ payload: string }>(
    'SELECT payload FROM pulled_records WHERE kind = ? AND owner_id = ? ORDER BY occurred_at DESC LIMIT ?',
    [kind, ownerId, MAX_LISTED_RECORDS],
  );
  return rows.map((row) => JSON.parse(row.payload));
}
