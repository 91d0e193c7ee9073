import { deviceRoutes, violationRoutes } from '@dutyline/core';
import type { RequestSender } from '../../api/sendRequest';
import { saveViolation } from '../alerts/violationRows';
import type { BaseServices } from '../appServices';
import { createEventUploader, sendEventBatch } from '../duty-log/eventUploader';
import type { QueueRow, RecordKind } from './queuedRecords';
import type { Uploader, Uploaders } from './uploadQueue';

/** Builds the uploader of a kind that is sent one record per request. A response with status 200 accepts the record. */
function uploadSingly<Kind extends RecordKind>(
  uploadRow: (row: QueueRow<Kind>, sendRequest: RequestSender) => Promise<unknown>,
): Uploader<Kind> {
  return {
    maxBatchSize: 1,
    async uploadRows(rows, sendRequest) {
      for (const row of rows) await uploadRow(row, sendRequest);
      return { acceptedIds: rows.map((row) => row.recordId), refused: [] };
    },
  };
}

export function createUploaders(services: BaseServices): Uploaders {
  return {
    event: createEventUploader(services),
    watermark: uploadSingly(({ ownerId, seq }, sendRequest) => sendEventBatch(services, sendRequest, ownerId, seq, [])),
    acknowledgement: {
      ...uploadSingly(({ recordId }, sendRequest) =>
        sendRequest(violationRoutes.acknowledge, { params: { id: recordId }, body: {} }),
      ),
      saveAcceptedRow: (transaction, { payload }) => saveViolation(transaction, payload),
    },
    pairing: uploadSingly(async ({ payload }, sendRequest) => {
      const { token } = await sendRequest(deviceRoutes.pair, { body: payload });
      await services.tokens.saveToken(payload.vehicleId, token);
    }),
  };
}
