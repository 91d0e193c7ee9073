import { dutyLogRoutes, splitIntoChunks, toTimestamp, type BatchResult, type DutyEvent } from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import { describeFailure, isFinalRefusal, ResponseFormatError } from '../../api/errors';
import type { RequestSender } from '../../api/sendRequest';
import type { LocalDatabase } from '../database/LocalDatabase';
import { readEventCounters } from '../duty-log/eventCounters';
import { savePulledRecords } from '../records/pulledRecords';
import { countQueueRows, deleteQueueRow, markRowFailed, type QueueRow } from '../records/queueRows';
import { getUpload, parsePayload, type PayloadByKind, type QueuedKind } from '../records/recordKinds';
import type { UploadContext } from '../records/types';
import { getFeedCursor } from '../session/feedCursor';
import type { TokenStore } from '../session/TokenStore';
import type { AppClock } from '../time/AppClock';
import type { ChangeFeed } from './ChangeFeed';
import { readCheckpoint } from './checkpoints';
import { findEarliestPendingTime, hasPendingEventsBefore } from './pendingRows';
import { saveSentRecord } from './sentRecords';

export interface UploadDependencies {
  adapters: Pick<AppAdapters, 'httpClient' | 'logger' | 'photoFiles'>;
  clock: AppClock;
  database: LocalDatabase;
  tokens: TokenStore;
  feed: ChangeFeed;
  requestPull(): void;
}

/** Rows of one owner and one kind. */
export interface Batch {
  kind: QueuedKind;
  ownerId: string;
  rows: QueueRow[];
  sendRequest: RequestSender;
}

async function sendEvents(
  { clock, database }: UploadDependencies,
  { ownerId, rows, sendRequest }: Batch,
  events: DutyEvent[],
): Promise<BatchResult> {
  // The clock is read before the queue, so that an event recorded in between is not before the watermark.
  const nowAt = toTimestamp(clock.now());
  const syncWatermarkAt = (await findEarliestPendingTime(database, ownerId, rows)) ?? nowAt;
  const { installationId } = await readEventCounters(database);
  return sendRequest(dutyLogRoutes.uploadEvents, { body: { installationId, syncWatermarkAt, events } });
}

function buildContext(dependencies: UploadDependencies, batch: Batch): UploadContext<PayloadByKind[QueuedKind]> {
  const { adapters, database, tokens, feed } = dependencies;
  const { kind, ownerId, rows, sendRequest } = batch;
  const firstSeq = Math.min(...rows.map(({ seq }) => seq));
  return {
    ownerId,
    sendRequest,
    photoFiles: adapters.photoFiles,
    sendEvents: (events) => sendEvents(dependencies, batch, events),
    hasEarlierEvents: async (eventOwnerId) =>
      (await hasPendingEventsBefore(database, eventOwnerId, firstSeq)) &&
      (await tokens.readToken(eventOwnerId)) !== null,
    hasUnsentDocuments: async () => (await countQueueRows(database, ownerId, ['documents'])).localCount > 0,
    saveServerCopies: (records) =>
      database.runTransaction((transaction) => savePulledRecords(transaction, kind, ownerId, records)),
    saveToken: (tokenOwnerId, token) => tokens.saveToken(tokenOwnerId, token),
    pullChanges: () => feed.pullChanges(),
    async requestPullIfBehind(logRevision) {
      const cursor = await getFeedCursor(ownerId).read(database);
      if (cursor?.logRevision !== logRevision) dependencies.requestPull();
    },
  };
}

/** When the API refuses a whole request, its halves are sent apart, so that only the invalid rows fail. */
async function sendBatch(dependencies: UploadDependencies, batch: Batch): Promise<BatchResult> {
  const { kind, rows } = batch;
  const records = rows.map(({ recordId, payloadJson }) => ({ recordId, payload: parsePayload(kind, payloadJson) }));
  try {
    return await getUpload(kind).sendRecords(records, buildContext(dependencies, batch));
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    if (rows.length === 1)
      return { acceptedIds: [], refused: rows.map(({ recordId }) => ({ ...describeFailure(error), id: recordId })) };
    const results: BatchResult[] = [];
    for (const half of splitIntoChunks(rows, Math.ceil(rows.length / 2)))
      results.push(await sendBatch(dependencies, { ...batch, rows: half }));
    return {
      acceptedIds: results.flatMap((result) => result.acceptedIds),
      refused: results.flatMap((result) => result.refused),
    };
  }
}

/** Sends the rows, and stores which the server accepted and which it refused. Rejects if a row must be sent again. */
export async function uploadBatch(dependencies: UploadDependencies, batch: Batch): Promise<void> {
  const { adapters, clock, database } = dependencies;
  const { kind, rows } = batch;
  const upload = getUpload(kind);
  const result = await sendBatch(dependencies, batch);
  const acceptedIds = new Set(result.acceptedIds);
  const refusalById = new Map(result.refused.map((refusal) => [refusal.id, refusal]));
  for (const refusal of result.refused) adapters.logger.logError(`the server refused a ${kind}`, refusal);

  await database.runTransaction(async (transaction) => {
    const { requestCount } = await readCheckpoint(transaction);
    for (const row of rows) {
      const refusal = refusalById.get(row.recordId);
      if (refusal) {
        await markRowFailed(transaction, row, refusal);
      } else if (acceptedIds.has(row.recordId)) {
        if (!upload.isSentOnce) await saveSentRecord(transaction, row, requestCount, toTimestamp(clock.now()));
        await deleteQueueRow(transaction, row);
        await upload.saveAccepted?.(transaction, parsePayload(kind, row.payloadJson));
      }
    }
  });

  const unansweredRow = rows.find(({ recordId }) => !acceptedIds.has(recordId) && !refusalById.has(recordId));
  if (unansweredRow) throw new ResponseFormatError(`the batch result does not name recordId ${unansweredRow.recordId}`);
}
