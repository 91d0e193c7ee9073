import { MAX_PHOTO_BYTES, RefusalError } from '@dutyline/core';
import type { AppAdapters, PhotoSource } from '../../adapters/types';
import type { Transaction } from '../database/LocalDatabase';
import { enqueueRecord } from '../records/queueRows';

/** Takes or picks a photo and keeps a copy until it is uploaded. Resolves to its media key, or null if cancelled. */
export async function addPhoto(
  { camera, photoFiles, createUuid }: AppAdapters,
  source: PhotoSource,
): Promise<string | null> {
  const photo = await camera.capturePhoto(source);
  if (!photo) return null;
  if (photo.sizeBytes > MAX_PHOTO_BYTES)
    throw new RefusalError(
      'photo_too_large',
      `sizeBytes must be at most ${MAX_PHOTO_BYTES}, received ${photo.sizeBytes}`,
    );

  const key = createUuid();
  await photoFiles.importPhoto(photo.uri, key);
  return key;
}

export async function enqueuePhotos(
  transaction: Transaction,
  ownerId: string,
  keys: string[],
  occurredAt: string,
): Promise<void> {
  for (const key of keys)
    await enqueueRecord(transaction, { kind: 'photo', ownerId, recordId: key, occurredAt, payload: null });
}
