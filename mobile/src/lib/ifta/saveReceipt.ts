import {
  createStoredReader,
  receiptFieldsSchema,
  toTimestamp,
  type FuelReceipt,
  type ReceiptFields,
} from '@dutyline/core';
import { enqueuePhotos } from '../media/photos';
import type { EnqueueDependencies } from '../records/enqueueNow';
import { enqueueRecord } from '../records/queueRows';
import type { QueuedReceipt } from '../records/senders';

const extractReceiptFields = createStoredReader(receiptFieldsSchema);

/** Queues a new receipt, or a new version of `previous`. */
export function saveReceipt(
  { adapters, clock, database }: EnqueueDependencies,
  ownerId: string,
  fields: ReceiptFields & { deleted?: boolean },
  previous?: FuelReceipt,
): Promise<void> {
  const updatedAt = toTimestamp(Math.max(clock.now(), previous ? Date.parse(previous.updatedAt) + 1 : 0));
  const receipt: QueuedReceipt = {
    id: adapters.createUuid(),
    purchaserId: ownerId,
    isLocked: false,
    ...previous,
    deleted: false,
    ...fields,
    updatedAt,
    original: previous && extractReceiptFields(previous),
  };
  return database.runTransaction(async (transaction) => {
    await enqueueRecord(transaction, {
      kind: 'fuelReceipt',
      ownerId,
      recordId: receipt.id,
      occurredAt: updatedAt,
      payload: receipt,
    });
    if (receipt.photoKey && receipt.photoKey !== previous?.photoKey)
      await enqueuePhotos(transaction, ownerId, [receipt.photoKey], updatedAt);
  });
}
