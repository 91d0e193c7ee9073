import { toTimestamp, type FuelReceipt, type ReceiptFields } from '@dutyline/core';
import type { BaseServices } from '../appServices';
import { enqueuePhotos } from '../media/photos';
import { enqueueRecord } from '../sync/queueRows';

/** Queues a new receipt, or a new version of `previous`. */
export function saveReceipt(
  { adapters, clock, database }: BaseServices,
  ownerId: string,
  fields: ReceiptFields & { deleted?: boolean },
  previous?: FuelReceipt,
): Promise<void> {
  const updatedAt = toTimestamp(Math.max(clock.now(), previous ? Date.parse(previous.updatedAt) + 1 : 0));
  const receipt: FuelReceipt = {
    id: adapters.createUuid(),
    purchaserId: ownerId,
    isLocked: false,
    ...previous,
    deleted: false,
    ...fields,
    updatedAt,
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
