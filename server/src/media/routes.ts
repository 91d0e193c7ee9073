import { canManage, MAX_CLIP_BYTES, mediaRoutes, RefusalError } from '@dutyline/core';
import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { assertDeviceType, type Caller, type UserCaller } from '../auth/authentication';
import type { Database } from '../database/connection';
import { requireRow } from '../database/refusals';
import type { ServerDependencies } from '../dependencies';
import { registerRoute } from '../http/registerRoute';
import type { Job } from '../jobs/jobQueue';
import { assertSizeAllowed, getMaxBytes, type ReceivedFile } from './MediaStore';

/** Allows for the multipart headers when Content-Length is compared with a file's limit. */
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

export interface MediaTable {
  companyId: string;
  key: string;
  uploaderId: string;
  contentType: string;
}

export const deleteAbandonedUploadsJob: Job<unknown> = {
  name: 'deleteAbandonedUploads',
  maxAttemptCount: 1,
  run: ({ mediaStore }) => mediaStore.deleteAbandonedFiles(),
};

/** The first upload of a key wins, so a repeated upload cannot replace a photo. */
async function saveMedia(
  transaction: Database,
  caller: Caller,
  key: string,
  { contentType, saveAs }: ReceivedFile,
): Promise<void> {
  const { companyId } = caller;
  const uploaderId = caller.kind === 'device' ? caller.device.id : caller.user.id;
  const isNew = await transaction
    .insertInto('media')
    .values({ companyId, key, uploaderId, contentType })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  if (isNew) await saveAs(companyId, key);
}

function findReadableMedia(
  database: Database,
  { companyId, user }: UserCaller,
  key: string,
): Promise<MediaTable | undefined> {
  return database
    .selectFrom('media')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('key', '=', key)
    .$if(!canManage(user.role), (query) =>
      query.where(
        sql<boolean>`(uploader_id = ${user.id} OR key IN (SELECT clip_key FROM safety_events WHERE driver_id = ${user.id}))`,
      ),
    )
    .executeTakeFirst();
}

export async function registerMediaRoutes(
  app: FastifyInstance,
  { database, mediaStore }: ServerDependencies,
): Promise<void> {
  await app.register(multipart, { limits: { files: 1, fields: 4, fieldSize: 1024, fileSize: MAX_CLIP_BYTES + 1 } });
  await app.register(staticFiles, {
    root: mediaStore.directory,
    serve: false,
    cacheControl: false,
    contentType: false,
  });

  registerRoute(app, mediaRoutes.upload, async ({ caller, query: { key = crypto.randomUUID() } }, { request }) => {
    assertDeviceType(caller, ['dashcam']);
    const part = await request.file().catch(() => undefined);
    if (!part) throw new RefusalError('invalid_request', 'the body must be multipart/form-data with one file');

    const maxBytes = getMaxBytes(part.mimetype);
    assertSizeAllowed(Number(request.headers['content-length']) - MULTIPART_OVERHEAD_BYTES, maxBytes);
    await mediaStore.receiveFile(readUpload(part.file), maxBytes, (file) =>
      database.transaction().execute((transaction) => saveMedia(transaction, caller, key, file)),
    );
    return { key };
  });

  registerRoute(app, mediaRoutes.download, async ({ caller, params: { key } }, reply) => {
    const { contentType } = requireRow(await findReadableMedia(database, caller, key), `media ${key}`);
    return reply
      .type(contentType)
      .headers({ 'cache-control': 'private, max-age=86400', 'x-content-type-options': 'nosniff' })
      .sendFile(`${caller.companyId}/${key}`);
  });
}

/** Reports a body that ends early as the client's error. */
async function* readUpload(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
  try {
    yield* chunks;
  } catch {
    throw new RefusalError('invalid_request', 'the multipart body ended before the file did');
  }
}
