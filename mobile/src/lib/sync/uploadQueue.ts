import type { BatchResult } from '@dutyline/core';
import { ConnectionError, isFinalRefusal } from '../../api/errors';
import type { RequestSender } from '../../api/sendRequest';
import type { BaseServices } from '../appServices';
import type { LocalDatabase, Transaction } from '../database/LocalDatabase';
import type { QueueName, QueueRow, RecordKind } from './queuedRecords';
import { deleteQueueRow, listPendingOwnerIds, listPendingRows, markRowFailed } from './queueRows';

const MAX_ROWS_PER_READ = 1000;

/** How one kind of record reaches the server. */
export interface Uploader<Kind extends RecordKind = RecordKind> {
  maxBatchSize: number;
  uploadRows(rows: QueueRow<Kind>[], sendRequest: RequestSender, ownerId: string): Promise<BatchResult>;
  /** Runs in the transaction that removes an accepted row from the queue. */
  saveAcceptedRow?(transaction: Transaction, row: QueueRow<Kind>): Promise<void>;
}

export type Uploaders = { [Kind in RecordKind]: Uploader<Kind> };

/** Returns the leading rows of one kind, so that records arrive in `seq` order. */
function selectBatch(rows: QueueRow[], kind: RecordKind, maxBatchSize: number): QueueRow[] {
  const otherKindIndex = rows.findIndex((row) => row.kind !== kind);
  return rows.slice(0, Math.min(maxBatchSize, otherKindIndex === -1 ? rows.length : otherKindIndex));
}

/** When the API refuses a whole request, each row is sent alone, so that only the invalid ones fail. */
async function sendBatch(
  uploader: Uploader,
  rows: QueueRow[],
  sendRequest: RequestSender,
  ownerId: string,
): Promise<BatchResult> {
  try {
    return await uploader.uploadRows(rows, sendRequest, ownerId);
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    if (rows.length === 1)
      return {
        acceptedIds: [],
        refused: rows.map((row) => ({ id: row.recordId, code: error.code, message: error.message })),
      };
    const results: BatchResult[] = [];
    for (const row of rows) results.push(await sendBatch(uploader, [row], sendRequest, ownerId));
    return {
      acceptedIds: results.flatMap((result) => result.acceptedIds),
      refused: results.flatMap((result) => result.refused),
    };
  }
}

async function saveBatchResult(
  database: LocalDatabase,
  uploader: Uploader,
  rows: QueueRow[],
  result: BatchResult,
): Promise<void> {
  const acceptedIds = new Set(result.acceptedIds);
  const refusalById = new Map(result.refused.map((refusal) => [refusal.id, refusal]));
  await database.runTransaction(async (transaction) => {
    for (const row of rows) {
      const refusal = refusalById.get(row.recordId);
      if (refusal) {
        await markRowFailed(transaction, row, refusal);
      } else if (acceptedIds.has(row.recordId)) {
        await deleteQueueRow(transaction, row);
        await uploader.saveAcceptedRow?.(transaction, row);
      }
    }
  });
  const unansweredRow = rows.find(({ recordId }) => !acceptedIds.has(recordId) && !refusalById.has(recordId));
  if (unansweredRow) throw new ConnectionError(`the batch result does not name recordId ${unansweredRow.recordId}`);
}

async function uploadOwnerRows(
  { database, tokens }: BaseServices,
  uploaders: Uploaders,
  queue: QueueName,
  ownerId: string,
): Promise<void> {
  // Without a token, the rows wait for the owner's next sign-in.
  while ((await tokens.readToken(ownerId)) !== null) {
    const pendingRows = await listPendingRows(database, queue, ownerId, MAX_ROWS_PER_READ);
    const kind = pendingRows[0]?.kind;
    if (!kind) return;
    const uploader: Uploader = uploaders[kind];
    const rows = selectBatch(pendingRows, kind, uploader.maxBatchSize);
    await saveBatchResult(
      database,
      uploader,
      rows,
      await sendBatch(uploader, rows, tokens.createSender(ownerId), ownerId),
    );
  }
}

/** Uploads every local row of `queue`. One owner's failure does not delay the others; it is thrown at the end. */
export async function uploadQueue(services: BaseServices, uploaders: Uploaders, queue: QueueName): Promise<void> {
  const errors: unknown[] = [];
  for (const ownerId of await listPendingOwnerIds(services.database, queue)) {
    await uploadOwnerRows(services, uploaders, queue, ownerId).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
