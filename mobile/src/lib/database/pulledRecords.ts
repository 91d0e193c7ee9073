import type {
  DvirWithDefects,
  EditRequest,
  FuelReceipt,
  SafetyEvent,
  SupportRequest,
  Transfer,
  Violation,
} from '@dutyline/core';
import type { SqlReader, Transaction } from './LocalDatabase';

const MAX_LISTED_RECORDS = 500;

/** The phone's copies of records that the server has, kept for offline screens. The kind is the change topic. */
export interface PulledRecordByKind {
  violation: Violation;
  editRequest: EditRequest;
  dvir: DvirWithDefects;
  supportRequest: SupportRequest;
  safetyEvent: SafetyEvent;
  fuelReceipt: FuelReceipt;
  transfer: Transfer;
}
export type PulledKind = keyof PulledRecordByKind;

const SORT_KEY_GETTERS: { [Kind in PulledKind]: (record: PulledRecordByKind[Kind]) => string } = {
  violation: ({ startedAt }) => startedAt,
  editRequest: ({ proposedAt }) => proposedAt,
  dvir: ({ signedAt }) => signedAt,
  supportRequest: ({ requestedAt }) => requestedAt,
  safetyEvent: ({ at }) => at,
  fuelReceipt: ({ date }) => date,
  transfer: ({ requestedAt }) => requestedAt,
};

export async function savePulledRecords<Kind extends PulledKind>(
  transaction: Transaction,
  kind: Kind,
  ownerId: string,
  records: PulledRecordByKind[Kind][],
): Promise<void> {
  for (const record of records) {
    await transaction.writeRows(kind, 'INSERT OR REPLACE INTO pulled_records VALUES (?, ?, ?, ?, ?)', [
      kind,
      ownerId,
      record.id,
      SORT_KEY_GETTERS[kind](record),
      JSON.stringify(record),
    ]);
  }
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
