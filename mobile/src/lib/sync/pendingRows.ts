import type { SqlReader } from '../database/LocalDatabase';
import { selectQueueRows, type QueueRow } from '../records/queueRows';
import { getUpload, type QueuedKind } from '../records/recordKinds';
import type { QueueName } from '../records/types';

/** Rows that are sent in order. In the duty log these are all rows of one owner; elsewhere those of one kind. */
export interface RowSequence {
  queue: QueueName;
  ownerId: string;
  kind: QueuedKind | null;
}

/** These depend on the unassigned events in an ELD unit's queue. */
const DEPENDENT_KINDS: QueuedKind[] = ['logEdit', 'transfer'];

export async function listPendingSequences(reader: SqlReader, queue: QueueName): Promise<RowSequence[]> {
  const groups = await reader.selectRows<{ ownerId: string; kind: QueuedKind }>(
    `SELECT owner_id AS ownerId, kind FROM sync_queue WHERE queue = ? AND state = 'local'
     GROUP BY owner_id, kind ORDER BY min(seq)`,
    [queue],
  );
  if (queue !== 'dutyLog') return groups.map((group) => ({ ...group, queue }));

  const dependentOwnerIds = groups.filter(({ kind }) => DEPENDENT_KINDS.includes(kind)).map(({ ownerId }) => ownerId);
  const otherOwnerIds = groups.map(({ ownerId }) => ownerId).filter((ownerId) => !dependentOwnerIds.includes(ownerId));
  const orderedOwnerIds = new Set([...otherOwnerIds, ...dependentOwnerIds]);
  return [...orderedOwnerIds].map((ownerId) => ({ queue, ownerId, kind: null }));
}

/** Lists the next rows after `afterSeq` that have one kind and fit in `maxBytes`. The first row always fits. */
export async function listNextBatch(
  reader: SqlReader,
  { queue, ownerId, kind }: RowSequence,
  afterSeq: number,
  maxBytes: number,
): Promise<QueueRow[]> {
  const condition = "queue = ? AND state = 'local' AND owner_id = ? AND kind = coalesce(?, kind) AND seq > ?";
  const parameters = [queue, ownerId, kind, afterSeq];
  const [firstRow] = await selectQueueRows(reader, condition, parameters, 1);
  if (!firstRow) return [];
  if (firstRow.isolatedFailureCount > 0) return [firstRow];

  const batch: QueueRow[] = [];
  let byteCount = 0;
  for (const row of await selectQueueRows(reader, condition, parameters, getUpload(firstRow.kind).maxBatchSize)) {
    byteCount += row.payloadJson.length;
    if (row.kind !== firstRow.kind || (batch.length > 0 && byteCount > maxBytes)) break;
    batch.push(row);
  }
  return batch;
}

/** Returns the earliest time among the owner's local events and edits that are not in `batch`, or null. */
export async function findEarliestPendingTime(
  reader: SqlReader,
  ownerId: string,
  batch: QueueRow[],
): Promise<string | null> {
  const [row] = await reader.selectRows<{ occurredAt: string | null }>(
    `SELECT min(occurred_at) AS occurredAt FROM sync_queue
     WHERE queue = 'dutyLog' AND state = 'local' AND owner_id = ? AND kind IN ('event', 'logEdit')
       AND seq NOT IN (SELECT value FROM json_each(?))`,
    [ownerId, JSON.stringify(batch.map(({ seq }) => seq))],
  );
  return row?.occurredAt ?? null;
}

export async function hasPendingEventsBefore(reader: SqlReader, ownerId: string, seq: number): Promise<boolean> {
  const condition = "queue = 'dutyLog' AND state = 'local' AND owner_id = ? AND kind = 'event' AND seq < ?";
  return (await selectQueueRows(reader, condition, [ownerId, seq], 1)).length > 0;
}
