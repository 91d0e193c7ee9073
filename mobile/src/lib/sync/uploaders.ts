import {
  deviceRoutes,
  dvirRoutes,
  logEditRoutes,
  mediaRoutes,
  profileRoutes,
  transferRoutes,
  violationRoutes,
  type LogEdit,
} from '@dutyline/core';
import type { RequestSender } from '../../api/sendRequest';
import { getErrorCode } from '../../utils/errorText';
import type { BaseServices } from '../appServices';
import { savePulledRecords, type PulledKind, type PulledRecordByKind } from '../database/pulledRecords';
import { saveEvent } from '../duty-log/eventRows';
import { createEventUploader, sendEventBatch } from '../duty-log/eventUploader';
import { listAccounts } from '../session/sessionState';
import type { QueueRow, RecordKind } from './queuedRecords';
import { countQueueRows } from './queueRows';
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

async function uploadLogEdit(
  { database, tokens }: BaseServices,
  sendRequest: RequestSender,
  edit: LogEdit,
): Promise<void> {
  try {
    await sendRequest(logEditRoutes.upload, { body: edit });
  } catch (error) {
    const vehicleId = edit.kind === 'claim' && getErrorCode(error) === 'not_found' && edit.change.events[0]?.vehicleId;
    const isDriveUnsent =
      vehicleId &&
      (await countQueueRows(database, vehicleId, ['dutyLog'])).localCount > 0 &&
      (await tokens.readToken(vehicleId)) !== null;
    throw isDriveUnsent
      ? new Error(`claim ${edit.id} must wait for the unassigned events of vehicle ${vehicleId}`)
      : error;
  }
}

export function createUploaders(services: BaseServices): Uploaders {
  const { adapters, database, session } = services;
  const saveResponse = <Kind extends PulledKind>(
    kind: Kind,
    ownerId: string,
    record: PulledRecordByKind[Kind],
  ): Promise<void> => database.runTransaction((transaction) => savePulledRecords(transaction, kind, ownerId, [record]));

  return {
    event: createEventUploader(services),
    watermark: uploadSingly(({ ownerId, seq }, sendRequest) => sendEventBatch(services, sendRequest, ownerId, seq, [])),
    acknowledgement: {
      ...uploadSingly(({ recordId }, sendRequest) =>
        sendRequest(violationRoutes.acknowledge, { params: { id: recordId }, body: {} }),
      ),
      saveAcceptedRow: (transaction, { payload }) =>
        savePulledRecords(transaction, 'violation', payload.driverId, [payload]),
    },
    logEdit: {
      ...uploadSingly(({ payload }, sendRequest) => uploadLogEdit(services, sendRequest, payload.edit)),
      async saveAcceptedRow(transaction, { payload }) {
        for (const event of payload.effects) await saveEvent(transaction, event);
      },
    },
    dvir: uploadSingly(async ({ ownerId, payload }, sendRequest) => {
      await saveResponse('dvir', ownerId, await sendRequest(dvirRoutes.create, { body: payload }));
      // The queue row keeps the report's defects in effect until the snapshots have them.
      for (const { user } of listAccounts(session.store.getState())) await session.refreshSnapshot(user.id);
    }),
    photo: uploadSingly(async ({ recordId: key }, sendRequest) => {
      // The file is absent only when the process ended after an earlier upload of it.
      if (adapters.photoFiles.findPhotoUri(key) === null) return;
      await sendRequest(mediaRoutes.upload, { query: { key }, body: adapters.photoFiles.buildUploadForm(key) });
      adapters.photoFiles.deletePhoto(key);
    }),
    transfer: uploadSingly(async ({ ownerId, payload }, sendRequest) =>
      saveResponse('transfer', ownerId, await sendRequest(transferRoutes.create, { body: payload })),
    ),
    profile: uploadSingly(({ payload }, sendRequest) => sendRequest(profileRoutes.update, { body: payload })),
    pairing: uploadSingly(async ({ payload }, sendRequest) => {
      const { token } = await sendRequest(deviceRoutes.pair, { body: payload });
      await services.tokens.saveToken(payload.vehicleId, token);
    }),
  };
}
