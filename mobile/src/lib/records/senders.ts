import {
  deviceRoutes,
  dvirRoutes,
  fuelReceiptSchema,
  logEditRoutes,
  mediaRoutes,
  receiptFieldsSchema,
  receiptRoutes,
  type BatchResult,
  type DutyEvent,
  type DvirWithDefects,
  type LogEdit,
  type Pairing,
} from '@dutyline/core';
import type { z } from 'zod';
import { isFinalRefusal } from '../../api/errors';
import type { OutgoingRecord, Upload, UploadContext } from './types';

type Sender<Payload> = Pick<Upload<Payload>, 'maxBatchSize' | 'sendRecords'>;

/** The success of `sendPayloads` accepts every record. */
export function createBatchSender<Payload>(
  maxBatchSize: number,
  sendPayloads: (payloads: Payload[], context: UploadContext<Payload>) => Promise<unknown>,
): Sender<Payload> {
  return {
    maxBatchSize,
    async sendRecords(records, context) {
      await sendPayloads(
        records.map(({ payload }) => payload),
        context,
      );
      return acceptAll(records);
    },
  };
}

/** Sends one record per request. */
export function createRecordSender<Payload>(
  sendRecord: (record: OutgoingRecord<Payload>, context: UploadContext<Payload>) => Promise<unknown>,
): Sender<Payload> {
  return {
    maxBatchSize: 1,
    async sendRecords(records, context) {
      for (const record of records) await sendRecord(record, context);
      return acceptAll(records);
    },
  };
}

function acceptAll(records: OutgoingRecord<unknown>[]): BatchResult {
  return { acceptedIds: records.map(({ recordId }) => recordId), refused: [] };
}

/** `effects` are the events that the edit adds or changes. */
export interface QueuedLogEdit {
  edit: LogEdit;
  effects: DutyEvent[];
}

/** A refusal is not final while the server lacks earlier events of the driver or, for a claim, of the vehicle. */
export async function sendLogEdit(
  { payload: { edit } }: OutgoingRecord<QueuedLogEdit>,
  context: UploadContext<QueuedLogEdit>,
): Promise<void> {
  try {
    await context.sendRequest(logEditRoutes.upload, { body: edit });
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    const vehicleId = edit.kind === 'claim' ? edit.change.events[0]?.vehicleId : undefined;
    for (const ownerId of vehicleId ? [context.ownerId, vehicleId] : [context.ownerId]) {
      if (await context.hasEarlierEvents(ownerId))
        throw new Error(`edit ${edit.id} must wait for the events of ${ownerId}`, { cause: error });
    }
    throw error;
  }
}

export async function sendDvirs(reports: DvirWithDefects[], context: UploadContext<DvirWithDefects>): Promise<void> {
  const [firstReport] = reports;
  if (firstReport && reports.length === 1) {
    await context.saveServerCopies([await context.sendRequest(dvirRoutes.create, { body: firstReport })]);
  } else {
    const { dvirs } = await context.sendRequest(dvirRoutes.createMany, { body: { reports } });
    await context.saveServerCopies(dvirs);
  }
  // The queue rows keep the reports' defects in effect until the feed has brought them.
  await context.pullChanges();
}

/** An edit has the `original` values that its form showed. */
export const queuedReceiptSchema = fuelReceiptSchema.extend({ original: receiptFieldsSchema.optional() });
export type QueuedReceipt = z.infer<typeof queuedReceiptSchema>;

export async function sendReceipt(
  { payload }: OutgoingRecord<QueuedReceipt>,
  context: UploadContext<QueuedReceipt>,
): Promise<void> {
  const receipt = payload.deleted
    ? await context.sendRequest(receiptRoutes.delete, { params: payload })
    : await context.sendRequest(receiptRoutes.save, { body: payload });
  await context.saveServerCopies([receipt]);
}

export async function sendPairing(
  { payload }: OutgoingRecord<Pairing>,
  context: UploadContext<Pairing>,
): Promise<void> {
  const { token } = await context.sendRequest(deviceRoutes.pair, { body: payload });
  await context.saveToken(payload.vehicleId, token);
  // The queue row keeps the unit paired until the feed lists it.
  await context.pullChanges();
}

export async function sendPhoto(
  { recordId: key }: OutgoingRecord<null>,
  { sendRequest, photoFiles, hasUnsentDocuments }: UploadContext<null>,
): Promise<void> {
  // Version 1.0 deleted the file after its upload, so a row that it left behind can have none.
  if (photoFiles.findPhotoUri(key) === null) return;
  const canBeNamedLater = await hasUnsentDocuments();
  try {
    await sendRequest(mediaRoutes.upload, { query: { key }, body: photoFiles.buildUploadForm(key) });
  } catch (error) {
    // The server takes a deactivated user's photo only after the record that names it.
    if (canBeNamedLater && isFinalRefusal(error) && error.code === 'recorded_after_deactivation')
      throw new Error(`photo ${key} must wait for its record`, { cause: error });
    throw error;
  }
}
