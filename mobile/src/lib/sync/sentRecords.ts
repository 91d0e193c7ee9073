import { DAY_MS, toTimestamp } from '@dutyline/core';
import type { PhotoFiles } from '../../adapters/types';
import type { LocalDatabase, Transaction } from '../database/LocalDatabase';
import { getQueueTopic, type QueueRow } from '../records/queueRows';
import { getUpload, parsePayload, type QueuedKind } from '../records/recordKinds';
import { QUEUE_NAMES } from '../records/types';

// Accepted queue rows, kept so that they can be sent again if the server is restored from a backup.

const RETENTION_MS = 30 * DAY_MS;
const TOPIC = 'sent_records';
const QUEUE_COLUMNS = 'seq, queue, kind, owner_id, record_id, occurred_at, payload';

/** Copies a queue row. The server has it for certain once its request count is above `requestCount`. */
export function saveSentRecord(
  transaction: Transaction,
  row: QueueRow,
  requestCount: number,
  sentAt: string,
): Promise<void> {
  return transaction.writeRows(
    TOPIC,
    `INSERT INTO sent_records SELECT ${QUEUE_COLUMNS}, ?, ? FROM sync_queue WHERE seq = ?`,
    [requestCount, sentAt, row.seq],
  );
}

/** Returns to their positions in the queues all records that a server with `serverRequestCount` can lack. */
export async function requeueSentRecords(transaction: Transaction, serverRequestCount: number): Promise<void> {
  const dutyLogRows = await transaction.selectRows<{ kind: QueuedKind; payload: string }>(
    "SELECT kind, payload FROM sent_records WHERE queue = 'dutyLog' AND request_count >= ? ORDER BY seq DESC",
    [serverRequestCount],
  );
  for (const { kind, payload } of dutyLogRows)
    await getUpload(kind).revertAccepted?.(transaction, parsePayload(kind, payload));

  for (const queue of QUEUE_NAMES) {
    await transaction.writeRows(
      getQueueTopic(queue),
      `INSERT INTO sync_queue (${QUEUE_COLUMNS}) SELECT ${QUEUE_COLUMNS} FROM sent_records WHERE queue = ? AND request_count >= ?`,
      [queue, serverRequestCount],
    );
  }
  await transaction.writeRows(TOPIC, 'DELETE FROM sent_records WHERE request_count >= ?', [serverRequestCount]);
}

/** Call it with a new checkpoint, to which the stored request counts do not apply. */
export function resetSentRequestCounts(transaction: Transaction): Promise<void> {
  return transaction.writeRows(TOPIC, 'UPDATE sent_records SET request_count = 0');
}

/** Deletes the records that were sent more than 30 days ago, with their photo files. */
export async function deleteExpiredSentRecords(
  database: LocalDatabase,
  photoFiles: PhotoFiles,
  nowMs: number,
): Promise<void> {
  const expiredBefore = toTimestamp(nowMs - RETENTION_MS);
  const expiredRows = await database.selectRows<{ kind: QueuedKind; recordId: string }>(
    'SELECT kind, record_id AS recordId FROM sent_records WHERE sent_at < ?',
    [expiredBefore],
  );
  if (expiredRows.length === 0) return;
  for (const { kind, recordId } of expiredRows) {
    if (kind === 'photo') photoFiles.deletePhoto(recordId);
  }
  await database.runTransaction((transaction) =>
    transaction.writeRows(TOPIC, 'DELETE FROM sent_records WHERE sent_at < ?', [expiredBefore]),
  );
}
