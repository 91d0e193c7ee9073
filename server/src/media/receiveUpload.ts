import { RefusalError } from '@dutyline/core';
import type { FastifyRequest } from 'fastify';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import { assertDeviceType, type Caller } from '../infrastructure/http/callers';
import { assertSizeAllowed, getMaxBytes } from '../infrastructure/media-store/MediaStore';
import { isNamedByRecord, saveMedia } from './queries';

/** Allows for the multipart headers when Content-Length is compared with a file's limit. */
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const MISSING_FILE_MESSAGE = 'the body must be multipart/form-data with one file';

/** Reports a body that ends early as the client's error. */
async function* readUpload(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
  try {
    yield* chunks;
  } catch (error) {
    throw new RefusalError('invalid_request', 'the multipart body ended before the file did', { cause: error });
  }
}

export async function receiveUpload(
  { database, mediaStore }: ServerDependencies,
  caller: Caller,
  key: string,
  request: FastifyRequest,
): Promise<void> {
  assertDeviceType(caller, ['dashcam']);
  if (caller.kind !== 'device' && !caller.user.active && !(await isNamedByRecord(database, caller.user.id, key)))
    throw new RefusalError('recorded_after_deactivation', `no record of the deactivated caller names key ${key}`);
  await mediaStore.assertAvailable();
  const part = await request.file().catch((error: unknown) => {
    throw new RefusalError('invalid_request', MISSING_FILE_MESSAGE, { cause: error });
  });
  if (!part) throw new RefusalError('invalid_request', MISSING_FILE_MESSAGE);
  const maxBytes = getMaxBytes(part.mimetype);
  assertSizeAllowed(Number(request.headers['content-length']) - MULTIPART_OVERHEAD_BYTES, maxBytes);
  await mediaStore.receiveFile(readUpload(part.file), maxBytes, (file) =>
    database.transaction().execute((transaction) => saveMedia(transaction, caller, key, file)),
  );
}
