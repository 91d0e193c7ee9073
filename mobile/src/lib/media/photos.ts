import { MAX_PHOTO_BYTES, RefusalError } from '@dutyline/core';
import type { AppAdapters, CapturedPhoto, PhotoSource } from '../../adapters/types';
import type { LocalDatabase, Transaction } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';
import { enqueueRecord } from '../records/queueRows';

/** Names the form for which a photo is taken. */
export interface PhotoTarget {
  userId: string;
  formName: string;
}

interface InterruptedCapture extends PhotoTarget {
  /** Set once the photo has been recovered. */
  key: string | null;
}

interface PhotoDependencies {
  adapters: Pick<AppAdapters, 'camera' | 'createUuid' | 'photoFiles'>;
  database: LocalDatabase;
}

/** Exists while the camera is open, because Android can end the app meanwhile. */
export const storedCapture = new StoredValue<InterruptedCapture>('photoCapture');

function saveCapture(database: LocalDatabase, capture: InterruptedCapture | null): Promise<void> {
  return database.runTransaction((transaction) => storedCapture.write(transaction, capture));
}

async function importPhoto({ adapters }: PhotoDependencies, { uri, sizeBytes }: CapturedPhoto): Promise<string> {
  if (sizeBytes > MAX_PHOTO_BYTES)
    throw new RefusalError('photo_too_large', `sizeBytes must be at most ${MAX_PHOTO_BYTES}, received ${sizeBytes}`);
  const key = adapters.createUuid();
  await adapters.photoFiles.importPhoto(uri, key);
  return key;
}

/** Takes or picks a photo and keeps a copy until it is uploaded. Resolves to its media key, or null if cancelled. */
export async function addPhoto(
  dependencies: PhotoDependencies,
  source: PhotoSource,
  target: PhotoTarget,
): Promise<string | null> {
  const { adapters, database } = dependencies;
  await saveCapture(database, { ...target, key: null });
  const photo = await adapters.camera.capturePhoto(source).finally(() => saveCapture(database, null));
  return photo && importPhoto(dependencies, photo);
}

/** Keeps the photo of a capture that outlived the app for its form. Resolves to true if there was one. */
export async function recoverPhoto(dependencies: PhotoDependencies): Promise<boolean> {
  const { adapters, database } = dependencies;
  const capture = await storedCapture.read(database);
  const photo = capture && (await adapters.camera.takePendingPhoto());
  if (!capture || !photo) return false;
  await saveCapture(database, { ...capture, key: await importPhoto(dependencies, photo) });
  return true;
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
