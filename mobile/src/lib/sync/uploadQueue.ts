import { splitIntoChunks, type BatchResult } from '@dutyline/core';
import { ConnectionError, isFinalRefusal } from '../../api/errors';
import type { RequestSender } from '../../api/sendRequest';
import type { BaseServices } from '../appServices';
import type { LocalDatabase, Transaction } from '../database/LocalDatabase';
import { ANONYMOUS_OWNER_ID, type QueueName, type QueueRow, type RecordKind } from './queuedRecords';
import { deleteQueueRow, findNextKind, listNextRows, listPendingOwnerIds, markRowFailed } from './queueRows';

/** How one kind of record reaches the server. */
export interface Uploader<Kind extends RecordKind = RecordKind> {
  maxBatchSize: number;
  uploadRows(rows: QueueRow<Kind>[], sendRequest: RequestSender, ownerId: string): Promise<BatchResult>;
  /** Runs in the transaction that removes an accepted row from the queue. */
  saveAcceptedRow?(transaction: Transaction, row: QueueRow<Kind>): Promise<void>;
}

export type Uploaders = { [Kind in RecordKind]: Uploader<Kind> };

/** When the API refuses a whole request, its halves are sent apart, so that only the invalid rows fail. */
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
    for (const half of splitIntoChunks(rows, Math.ceil(rows.length / 2)))
      results.push(await sendBatch(uploader, half, sendRequest, ownerId));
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
  while (ownerId === ANONYMOUS_OWNER_ID || (await tokens.readToken(ownerId)) !== null) {
    const kind = await findNextKind(database, queue, ownerId);
    if (!kind) return;

    const uploader: Uploader = uploaders[kind];
    const rows = await listNextRows(database, ownerId, kind, uploader.maxBatchSize);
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
