import { toTimestamp, type DocumentFields, type SupportingDocument } from '@dutyline/core';
import type { Transaction } from '../database/LocalDatabase';
import { enqueuePhotos } from '../media/photos';
import type { EnqueueDependencies } from '../records/enqueueNow';
import { enqueueRecord } from '../records/queueRows';

function enqueueDocument(
  transaction: Transaction,
  ownerId: string,
  document: SupportingDocument,
  nowMs: number,
): Promise<void> {
  return enqueueRecord(transaction, {
    kind: 'document',
    ownerId,
    recordId: document.id,
    occurredAt: toTimestamp(nowMs),
    payload: document,
  });
}

/** A stored document never changes, so a correction withdraws `previous` and adds a new one. */
export function saveDocument(
  { adapters, clock, database }: EnqueueDependencies,
  ownerId: string,
  fields: DocumentFields & { date: string },
  previous?: SupportingDocument,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await enqueueDocument(
      transaction,
      ownerId,
      { ...fields, id: adapters.createUuid(), isWithdrawn: false },
      clock.now(),
    );
    if (previous) await enqueueDocument(transaction, ownerId, { ...previous, isWithdrawn: true }, clock.now());
    const newKeys = fields.photoKeys.filter((key) => !previous?.photoKeys.includes(key));
    await enqueuePhotos(transaction, ownerId, newKeys, toTimestamp(clock.now()));
  });
}

export function withdrawDocument(
  { clock, database }: EnqueueDependencies,
  ownerId: string,
  document: SupportingDocument,
): Promise<void> {
  return database.runTransaction((transaction) =>
    enqueueDocument(transaction, ownerId, { ...document, isWithdrawn: true }, clock.now()),
  );
}
