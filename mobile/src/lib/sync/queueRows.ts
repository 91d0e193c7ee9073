import type { RefusedRecord } from '@dutyline/core';
import type { SqlValue } from '../../adapters/types';
import type { SqlReader, Transaction } from '../database/LocalDatabase';
import {
  QUEUE_BY_KIND,
  QUEUE_NAMES,
  type PayloadByKind,
  type QueuedRecord,
  type QueueName,
  type QueueRow,
  type RecordKind,
} from './queuedRecords';

const MAX_LISTED_FAILURES = 200;

export interface QueueCounts {
  localCount: number;
  failedCount: number;
}

export function getQueueTopic(queue: QueueName): string {
  return `sync_queue.${queue}`;
}

export const FAILED_ROWS_TOPIC = 'sync_queue.failed';
export const QUEUE_TOPICS = QUEUE_NAMES.map(getQueueTopic);

function writeQueueRows(
  transaction: Transaction,
  kind: RecordKind,
  statement: string,
  parameters: SqlValue[],
): Promise<void> {
  return transaction.writeRows(getQueueTopic(QUEUE_BY_KIND[kind]), statement, parameters);
}

async function selectQueueRows<Kind extends RecordKind>(
  reader: SqlReader,
  condition: string,
  parameters: SqlValue[],
  limit = -1,
): Promise<QueueRow<Kind>[]> {
  const rows = await reader.selectRows<Omit<QueueRow<Kind>, 'payload'> & { payload: string }>(
    `SELECT seq, kind, owner_id AS ownerId, record_id AS recordId, occurred_at AS occurredAt, payload, state,
       error_code AS errorCode, error_message AS errorMessage
     FROM sync_queue WHERE ${condition} ORDER BY seq LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }));
}

export function enqueueRecord<Kind extends RecordKind>(
  transaction: Transaction,
  { kind, ownerId, recordId, occurredAt, payload }: QueuedRecord<Kind>,
): Promise<void> {
  return writeQueueRows(
    transaction,
    kind,
    'INSERT INTO sync_queue (queue, kind, owner_id, record_id, occurred_at, payload) VALUES (?, ?, ?, ?, ?, ?)',
    [QUEUE_BY_KIND[kind], kind, ownerId, recordId, occurredAt, JSON.stringify(payload)],
  );
}

export function deleteQueueRow(transaction: Transaction, row: QueueRow): Promise<void> {
  return writeQueueRows(transaction, row.kind, 'DELETE FROM sync_queue WHERE seq = ?', [row.seq]);
}

export async function markRowFailed(
  transaction: Transaction,
  row: QueueRow,
  { code, message }: RefusedRecord,
): Promise<void> {
  await writeQueueRows(transaction, row.kind, "UPDATE sync_queue SET state = 'failed' WHERE seq = ?", [row.seq]);
  await transaction.writeRows(
    FAILED_ROWS_TOPIC,
    'UPDATE sync_queue SET error_code = ?, error_message = ? WHERE seq = ?',
    [code, message, row.seq],
  );
}

export function retryFailedRow(transaction: Transaction, row: QueueRow): Promise<void> {
  return writeQueueRows(
    transaction,
    row.kind,
    "UPDATE sync_queue SET state = 'local', error_code = NULL, error_message = NULL WHERE seq = ?",
    [row.seq],
  );
}

/** Owners of claims and transfers come last, because those depend on the unassigned events in the ELD unit's queue. */
export async function listPendingOwnerIds(reader: SqlReader, queue: QueueName): Promise<string[]> {
  const rows = await reader.selectRows<{ ownerId: string }>(
    "SELECT owner_id AS ownerId FROM sync_queue WHERE queue = ? AND state = 'local' GROUP BY owner_id ORDER BY max(kind IN ('logEdit', 'transfer'))",
    [queue],
  );
  return rows.map((row) => row.ownerId);
}

const PENDING_CONDITION = "queue = ? AND state = 'local' AND owner_id = ?";

export async function findNextKind(
  reader: SqlReader,
  queue: QueueName,
  ownerId: string,
): Promise<RecordKind | undefined> {
  return (await selectQueueRows(reader, PENDING_CONDITION, [queue, ownerId], 1))[0]?.kind;
}

/** Lists the next batch. In the duty log it stops at a row of another kind; elsewhere the kinds are independent. */
export async function listNextRows(
  reader: SqlReader,
  ownerId: string,
  kind: RecordKind,
  limit: number,
): Promise<QueueRow[]> {
  const queue = QUEUE_BY_KIND[kind];
  if (queue !== 'dutyLog')
    return selectQueueRows(reader, `${PENDING_CONDITION} AND kind = ?`, [queue, ownerId, kind], limit);

  const rows = await selectQueueRows(reader, PENDING_CONDITION, [queue, ownerId], limit);
  const otherKindIndex = rows.findIndex((row) => row.kind !== kind);
  return otherKindIndex === -1 ? rows : rows.slice(0, otherKindIndex);
}

export function listFailedRows(reader: SqlReader, ownerId: string): Promise<QueueRow[]> {
  return selectQueueRows(reader, "state = 'failed' AND owner_id = ?", [ownerId], MAX_LISTED_FAILURES);
}

/** Lists the owner's local and failed records of one kind. */
export function listUnsyncedRows<Kind extends RecordKind>(
  reader: SqlReader,
  ownerId: string,
  kind: Kind,
): Promise<QueueRow<Kind>[]> {
  return selectQueueRows(reader, 'queue = ? AND owner_id = ? AND kind = ?', [QUEUE_BY_KIND[kind], ownerId, kind]);
}

export function listUnsyncedStates(
  reader: SqlReader,
  ownerId: string,
  kind: RecordKind,
): Promise<Pick<QueueRow, 'recordId' | 'state'>[]> {
  return reader.selectRows(
    'SELECT record_id AS recordId, state FROM sync_queue WHERE queue = ? AND owner_id = ? AND kind = ?',
    [QUEUE_BY_KIND[kind], ownerId, kind],
  );
}

/** Lists the records of one kind that wait for upload: one owner's, or with a null `ownerId` everyone's. */
export async function listLocalPayloads<Kind extends RecordKind>(
  reader: SqlReader,
  ownerId: string | null,
  kind: Kind,
): Promise<PayloadByKind[Kind][]> {
  const rows = await selectQueueRows<Kind>(
    reader,
    "queue = ? AND state = 'local' AND owner_id = coalesce(?, owner_id) AND kind = ?",
    [QUEUE_BY_KIND[kind], ownerId, kind],
  );
  return rows.map(({ payload }) => payload);
}

/** Returns the earliest time among the owner's local events and edits after `afterSeq`, or null. */
export async function findEarliestPendingTime(
  reader: SqlReader,
  ownerId: string,
  afterSeq: number,
): Promise<string | null> {
  const [row] = await reader.selectRows<{ occurredAt: string | null }>(
    `SELECT min(occurred_at) AS occurredAt FROM sync_queue
     WHERE queue = 'dutyLog' AND state = 'local' AND owner_id = ? AND seq > ? AND kind IN ('event', 'logEdit')`,
    [ownerId, afterSeq],
  );
  return row?.occurredAt ?? null;
}

export async function countQueueRows(
  reader: SqlReader,
  ownerId: string,
  queues: readonly QueueName[] = QUEUE_NAMES,
): Promise<QueueCounts> {
  const [counts] = await reader.selectRows<QueueCounts>(
    `SELECT count(*) FILTER (WHERE state = 'local') AS localCount, count(*) FILTER (WHERE state = 'failed') AS failedCount
     FROM sync_queue WHERE queue IN (SELECT value FROM json_each(?)) AND owner_id = ?`,
    [JSON.stringify(queues), ownerId],
  );
  return counts ?? { localCount: 0, failedCount: 0 };
}
