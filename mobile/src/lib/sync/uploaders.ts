import {
  deviceRoutes,
  dvirRoutes,
  logEditRoutes,
  MAX_DVIR_BATCH_SIZE,
  MAX_TELEMETRY_BATCH_SIZE,
  mediaRoutes,
  positionRoutes,
  profileRoutes,
  receiptRoutes,
  safetyRoutes,
  sensorRoutes,
  supportRoutes,
  transferRoutes,
  violationRoutes,
  type DvirReport,
  type DvirWithDefects,
  type LogEdit,
} from '@dutyline/core';
import type { RequestSender } from '../../api/sendRequest';
import { getRefusalCode } from '../../utils/errorText';
import type { BaseServices } from '../appServices';
import { savePulledRecords, type PulledKind, type PulledRecordByKind } from '../database/pulledRecords';
import { saveEvent } from '../duty-log/eventRows';
import { createEventUploader, sendEventBatch } from '../duty-log/eventUploader';
import { listAccounts } from '../session/sessionState';
import type { QueueRow, RecordKind } from './queuedRecords';
import { countQueueRows } from './queueRows';
import type { Uploader, Uploaders } from './uploadQueue';

/** Builds an uploader for which the success of `upload` accepts every row. */
function uploadTogether<Kind extends RecordKind>(
  maxBatchSize: number,
  upload: (rows: QueueRow<Kind>[], sendRequest: RequestSender) => Promise<unknown>,
): Uploader<Kind> {
  return {
    maxBatchSize,
    async uploadRows(rows, sendRequest) {
      await upload(rows, sendRequest);
      return { acceptedIds: rows.map((row) => row.recordId), refused: [] };
    },
  };
}

function uploadSingly<Kind extends RecordKind>(
  uploadRow: (row: QueueRow<Kind>, sendRequest: RequestSender) => Promise<unknown>,
): Uploader<Kind> {
  return uploadTogether(1, (rows, sendRequest) => Promise.all(rows.map((row) => uploadRow(row, sendRequest))));
}

async function uploadLogEdit(
  { database, tokens }: BaseServices,
  sendRequest: RequestSender,
  edit: LogEdit,
): Promise<void> {
  try {
    await sendRequest(logEditRoutes.upload, { body: edit });
  } catch (error) {
    const vehicleId =
      edit.kind === 'claim' && getRefusalCode(error) === 'not_found' && edit.change.events[0]?.vehicleId;
    const isDriveUnsent =
      vehicleId &&
      (await countQueueRows(database, vehicleId, ['dutyLog'])).localCount > 0 &&
      (await tokens.readToken(vehicleId)) !== null;
    throw isDriveUnsent
      ? new Error(`claim ${edit.id} must wait for the unassigned events of vehicle ${vehicleId}`)
      : error;
  }
}

async function uploadDvirs(sendRequest: RequestSender, reports: DvirReport[]): Promise<DvirWithDefects[]> {
  const [firstReport] = reports;
  if (firstReport && reports.length === 1) return [await sendRequest(dvirRoutes.create, { body: firstReport })];
  return (await sendRequest(dvirRoutes.createMany, { body: { reports } })).dvirs;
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
    dvir: uploadTogether(MAX_DVIR_BATCH_SIZE, async (rows, sendRequest) => {
      const reports = rows.map(({ payload }) => payload);
      for (const dvir of await uploadDvirs(sendRequest, reports)) await saveResponse('dvir', dvir.driverId, dvir);
      // The queue rows keep the reports' defects in effect until the snapshots have them.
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
    fuelReceipt: uploadSingly(async ({ ownerId, payload }, sendRequest) => {
      const request = payload.deleted
        ? sendRequest(receiptRoutes.delete, { params: payload })
        : sendRequest(receiptRoutes.save, { body: payload });
      await saveResponse('fuelReceipt', ownerId, await request);
    }),
    position: uploadTogether(MAX_TELEMETRY_BATCH_SIZE, (rows, sendRequest) =>
      sendRequest(positionRoutes.upload, { body: { positions: rows.map(({ payload }) => payload) } }),
    ),
    safetyReport: uploadSingly(({ payload }, sendRequest) => sendRequest(safetyRoutes.report, { body: payload })),
    safetyEvent: uploadSingly(async ({ ownerId, payload }, sendRequest) =>
      saveResponse('safetyEvent', ownerId, await sendRequest(safetyRoutes.comment, { params: payload, body: payload })),
    ),
    sensorReading: uploadTogether(MAX_TELEMETRY_BATCH_SIZE, (rows, sendRequest) =>
      sendRequest(sensorRoutes.upload, { body: { readings: rows.map(({ payload }) => payload) } }),
    ),
    supportRequest: uploadSingly(async ({ ownerId, payload }, sendRequest) =>
      saveResponse('supportRequest', ownerId, {
        ...payload,
        ...(await sendRequest(supportRoutes.create, { body: payload })),
      }),
    ),
    pairing: uploadSingly(async ({ payload }, sendRequest) => {
      const { token } = await sendRequest(deviceRoutes.pair, { body: payload });
      await services.tokens.saveToken(payload.vehicleId, token);
    }),
  };
}
