import type { SqlValue } from '../../adapters/types';
import type { Failure } from '../../api/errors';
import type { SqlReader, Transaction } from '../database/LocalDatabase';
import { getUpload, parsePayload, type PayloadByKind, type QueuedKind } from './recordKinds';
import { QUEUE_NAMES, type OutgoingRecord, type QueueName } from './types';

const MAX_LISTED_FAILURES = 200;
const NO_LIMIT = -1;

interface QueuedRecord<Kind extends QueuedKind> extends OutgoingRecord<PayloadByKind[Kind]> {
  kind: Kind;
  /** The user or device whose token uploads the record. */
  ownerId: string;
  occurredAt: string;
}

/** A record is `synced` when it has no row. */
export interface QueueRow extends Omit<QueuedRecord<QueuedKind>, 'payload'> {
  seq: number;
  payloadJson: string;
  state: 'local' | 'failed';
  /** The last failure. A `local` row keeps it while it is retried. */
  errorCode: string | null;
  errorMessage: string | null;
  attemptCount: number;
  /** The attempts in which this row alone was sent, and failed although the server was healthy. */
  isolatedFailureCount: number;
}

export interface QueueCounts {
  localCount: number;
  failedCount: number;
}

export function getQueueTopic(queue: QueueName): string {
  return `sync_queue.${queue}`;
}

export function getKindTopic(kind: QueuedKind): string {
  return getQueueTopic(getUpload(kind).queue);
}

export const FAILED_ROWS_TOPIC = 'sync_queue.failed';
/** It is apart from the queues' topics, so that storing a failure starts no upload. */
const ATTEMPTS_TOPIC = 'sync_queue.attempts';
export const QUEUE_TOPICS = [...QUEUE_NAMES.map(getQueueTopic), ATTEMPTS_TOPIC];

export function selectQueueRows(
  reader: SqlReader,
  condition: string,
  parameters: SqlValue[],
  limit: number = NO_LIMIT,
): Promise<QueueRow[]> {
  return reader.selectRows(
    `SELECT seq, kind, owner_id AS ownerId, record_id AS recordId, occurred_at AS occurredAt, payload AS payloadJson,
       state, error_code AS errorCode, error_message AS errorMessage, attempt_count AS attemptCount,
       isolated_failure_count AS isolatedFailureCount
     FROM sync_queue WHERE ${condition} ORDER BY seq LIMIT ?`,
    [...parameters, limit],
  );
}

export function enqueueRecord<Kind extends QueuedKind>(
  transaction: Transaction,
  { kind, ownerId, recordId, occurredAt, payload }: QueuedRecord<Kind>,
): Promise<void> {
  return transaction.writeRows(
    getKindTopic(kind),
    'INSERT INTO sync_queue (queue, kind, owner_id, record_id, occurred_at, payload) VALUES (?, ?, ?, ?, ?, ?)',
    [getUpload(kind).queue, kind, ownerId, recordId, occurredAt, JSON.stringify(payload)],
  );
}

export function deleteQueueRow(transaction: Transaction, { kind, seq }: QueueRow): Promise<void> {
  return transaction.writeRows(getKindTopic(kind), 'DELETE FROM sync_queue WHERE seq = ?', [seq]);
}

export function saveFailedAttempt(
  transaction: Transaction,
  rows: QueueRow[],
  { code, message }: Failure,
  isIsolated: boolean,
): Promise<void> {
  return transaction.writeRows(
    ATTEMPTS_TOPIC,
    `UPDATE sync_queue SET error_code = ?, error_message = ?, attempt_count = attempt_count + 1,
       isolated_failure_count = isolated_failure_count + ?
     WHERE seq IN (SELECT value FROM json_each(?))`,
    [code, message, isIsolated ? 1 : 0, JSON.stringify(rows.map(({ seq }) => seq))],
  );
}

export async function markRowFailed(
  transaction: Transaction,
  { kind, seq }: QueueRow,
  { code, message }: Failure,
): Promise<void> {
  await transaction.writeRows(getKindTopic(kind), "UPDATE sync_queue SET state = 'failed' WHERE seq = ?", [seq]);
  await transaction.writeRows(
    FAILED_ROWS_TOPIC,
    'UPDATE sync_queue SET error_code = ?, error_message = ?, attempt_count = attempt_count + 1 WHERE seq = ?',
    [code, message, seq],
  );
}

export function retryFailedRow(transaction: Transaction, { kind, seq }: QueueRow): Promise<void> {
  return transaction.writeRows(getKindTopic(kind), "UPDATE sync_queue SET state = 'local' WHERE seq = ?", [seq]);
}

export function listFailedRows(reader: SqlReader, ownerId: string): Promise<QueueRow[]> {
  return selectQueueRows(reader, "state = 'failed' AND owner_id = ?", [ownerId], MAX_LISTED_FAILURES);
}

/** Lists the owner's local and failed records of one kind. */
export async function listUnsyncedRows<Kind extends QueuedKind>(
  reader: SqlReader,
  ownerId: string,
  kind: Kind,
): Promise<(QueueRow & { payload: PayloadByKind[Kind] })[]> {
  const rows = await selectQueueRows(reader, 'queue = ? AND owner_id = ? AND kind = ?', [
    getUpload(kind).queue,
    ownerId,
    kind,
  ]);
  return rows.map((row) => ({ ...row, payload: parsePayload(kind, row.payloadJson) }));
}

export function listUnsyncedStates(
  reader: SqlReader,
  ownerId: string,
  kind: QueuedKind,
): Promise<Pick<QueueRow, 'recordId' | 'state'>[]> {
  return reader.selectRows(
    'SELECT record_id AS recordId, state FROM sync_queue WHERE queue = ? AND owner_id = ? AND kind = ?',
    [getUpload(kind).queue, ownerId, kind],
  );
}

/** Lists the records of one kind that wait for upload: one owner's, or with a null `ownerId` everyone's. */
export async function listLocalPayloads<Kind extends QueuedKind>(
  reader: SqlReader,
  ownerId: string | null,
  kind: Kind,
): Promise<PayloadByKind[Kind][]> {
  const rows = await selectQueueRows(
    reader,
    "queue = ? AND state = 'local' AND owner_id = coalesce(?, owner_id) AND kind = ?",
    [getUpload(kind).queue, ownerId, kind],
  );
  return rows.map(({ payloadJson }) => parsePayload(kind, payloadJson));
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
