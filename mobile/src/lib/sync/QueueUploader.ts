import { healthRoute, sumBy } from '@dutyline/core';
import { describeFailure } from '../../api/errors';
import { sendRequest, type RequestSender } from '../../api/sendRequest';
import { AdaptiveLimit } from '../../utils/AdaptiveLimit';
import { saveFailedAttempt, type QueueRow } from '../records/queueRows';
import { getUpload } from '../records/recordKinds';
import { ANONYMOUS_OWNER_ID, type QueueName } from '../records/types';
import { createCheckedSender, HistoryLostError } from './checkpoints';
import { confirmClock } from './confirmClock';
import { listNextBatch, listPendingSequences, type RowSequence } from './pendingRows';
import { uploadBatch, type UploadDependencies } from './uploadBatch';

const INITIAL_BATCH_BYTES = 256 * 1024;
const MAX_BATCH_BYTES = 1024 * 1024;

/** After this many failures of one row on a healthy server, the rows behind it are sent. It is still retried. */
const MAX_BLOCKING_FAILURE_COUNT = 5;

const BEFORE_FIRST_SEQ = Number.MIN_SAFE_INTEGER;

/** A row keeps failing although the server is healthy. */
export class RowUploadError extends Error {
  constructor({ kind, recordId, attemptCount }: QueueRow, cause: unknown) {
    super(`${kind} ${recordId} has failed ${attemptCount + 1} times`, { cause });
    this.name = 'RowUploadError';
  }
}

/** Uploads one queue, in batches that adapt to the link. */
export class QueueUploader {
  readonly batchBytes = new AdaptiveLimit(INITIAL_BATCH_BYTES, MAX_BATCH_BYTES);

  constructor(
    private readonly dependencies: UploadDependencies,
    private readonly queue: QueueName,
    private readonly onServerReached: () => void,
  ) {}

  /** Uploads every local row. A failure of one owner or kind does not delay the others; it is thrown at the end. */
  async uploadRows(): Promise<void> {
    const { adapters, database } = this.dependencies;
    const errors: unknown[] = [];
    for (const sequence of await listPendingSequences(database, this.queue)) {
      try {
        await this.uploadSequence(sequence);
      } catch (error) {
        if (error instanceof HistoryLostError) throw error;
        errors.push(error);
      }
    }
    for (const error of errors.slice(1)) adapters.logger.logError(`uploading queue ${this.queue} failed`, error);
    if (errors.length > 0) throw errors[0];
  }

  private async uploadSequence(sequence: RowSequence): Promise<void> {
    const { clock, database, tokens } = this.dependencies;
    const { ownerId } = sequence;
    let afterSeq = BEFORE_FIRST_SEQ;
    let skippedRowError: RowUploadError | undefined;

    // Without a token, the rows wait for the owner's next sign-in.
    while (ownerId === ANONYMOUS_OWNER_ID || (await tokens.readToken(ownerId)) !== null) {
      const wasClockConfirmed = clock.isConfirmed();
      const sendRequest = await this.createSender(ownerId);
      const rows = await listNextBatch(database, sequence, afterSeq, this.batchBytes.getLimit());
      const [firstRow] = rows;
      if (!firstRow) break;
      if (!wasClockConfirmed && getUpload(firstRow.kind).correctTimes) {
        await confirmClock(clock, this.dependencies.adapters.httpClient);
        continue;
      }

      const startMs = clock.now();
      try {
        await uploadBatch(this.dependencies, { kind: firstRow.kind, ownerId, rows, sendRequest });
        this.batchBytes.recordSuccess(clock.now() - startMs);
        this.onServerReached();
      } catch (error) {
        if (error instanceof HistoryLostError) throw error;
        const isServerHealthy = await this.checkServerHealth();
        const isIsolated = isServerHealthy && rows.length === 1;
        await database.runTransaction((transaction) =>
          saveFailedAttempt(transaction, rows, describeFailure(error), isIsolated),
        );
        if (!isServerHealthy) throw error;

        if (isIsolated) {
          if (firstRow.isolatedFailureCount + 1 < MAX_BLOCKING_FAILURE_COUNT) throw error;
          skippedRowError ??= new RowUploadError(firstRow, error);
          afterSeq = firstRow.seq;
        } else {
          // The link is too slow for this batch, or one of its rows fails the request.
          this.batchBytes.recordFailure(sumBy(rows, ({ payloadJson }) => payloadJson.length));
        }
      }
    }
    if (skippedRowError) throw skippedRowError;
  }

  /** Telemetry is most of the server's load, so it goes without a checkpoint. The next pull covers it. */
  private async createSender(ownerId: string): Promise<RequestSender> {
    if (this.queue === 'telemetry') return this.dependencies.tokens.createSender(ownerId);
    return createCheckedSender(this.dependencies, ownerId);
  }

  private async checkServerHealth(): Promise<boolean> {
    const { httpClient, logger } = this.dependencies.adapters;
    try {
      await sendRequest(httpClient, healthRoute, {});
      return true;
    } catch (error) {
      logger.logError('the health check failed', error);
      return false;
    }
  }
}
