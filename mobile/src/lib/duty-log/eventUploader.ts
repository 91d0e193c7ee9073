import { dutyLogRoutes, MAX_EVENT_BATCH_SIZE, toTimestamp } from '@dutyline/core';
import { findEarliestPendingTime } from '../sync/queueRows';
import type { Uploader, UploadServices } from '../sync/uploadQueue';
import { readEventCounters } from './eventCounters';

export function createEventUploader({ database, clock }: UploadServices): Uploader<'event'> {
  return {
    maxBatchSize: MAX_EVENT_BATCH_SIZE,
    async uploadRows(rows, sendRequest, ownerId) {
      // The clock is read before the queue, so that an event recorded in between is not before the watermark.
      const nowAt = toTimestamp(clock.now());
      const syncWatermarkAt = (await findEarliestPendingTime(database, ownerId, rows.at(-1)?.seq ?? 0)) ?? nowAt;
      const { installationId } = await readEventCounters(database);
      return sendRequest(dutyLogRoutes.uploadEvents, {
        body: { installationId, syncWatermarkAt, events: rows.map((row) => row.payload) },
      });
    },
  };
}
