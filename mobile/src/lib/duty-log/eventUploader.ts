import { dutyLogRoutes, MAX_EVENT_BATCH_SIZE, toTimestamp, type BatchResult, type DutyEvent } from '@dutyline/core';
import type { RequestSender } from '../../api/sendRequest';
import type { BaseServices } from '../appServices';
import { findEarliestPendingTime } from '../sync/queueRows';
import type { Uploader } from '../sync/uploadQueue';
import { readEventCounters } from './eventCounters';

/** Sends `events`, which end at queue row `lastSeq`, with the time up to which no later row changes the log. */
export async function sendEventBatch(
  { database, clock }: BaseServices,
  sendRequest: RequestSender,
  ownerId: string,
  lastSeq: number,
  events: DutyEvent[],
): Promise<BatchResult> {
  // The clock is read before the queue, so that an event recorded in between is not before the watermark.
  const nowAt = toTimestamp(clock.now());
  const syncWatermarkAt = (await findEarliestPendingTime(database, ownerId, lastSeq)) ?? nowAt;
  const { installationId } = await readEventCounters(database);
  return sendRequest(dutyLogRoutes.uploadEvents, { body: { installationId, syncWatermarkAt, events } });
}

export function createEventUploader(services: BaseServices): Uploader<'event'> {
  return {
    maxBatchSize: MAX_EVENT_BATCH_SIZE,
    uploadRows: (rows, sendRequest, ownerId) =>
      sendEventBatch(
        services,
        sendRequest,
        ownerId,
        rows.at(-1)?.seq ?? 0,
        rows.map((row) => row.payload),
      ),
  };
}
