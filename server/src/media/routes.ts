import { MAX_CLIP_BYTES, mediaRoutes } from '@dutyline/core';
import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { requireRow } from '../infrastructure/database/refusals';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../infrastructure/http/registerRoute';
import { findReadableMedia } from './queries';
import { receiveUpload } from './receiveUpload';

export async function registerMediaRoutes(app: FastifyInstance, dependencies: ServerDependencies): Promise<void> {
  const { database, mediaStore } = dependencies;
  await app.register(multipart, { limits: { files: 1, fields: 4, fieldSize: 1024, fileSize: MAX_CLIP_BYTES + 1 } });
  await app.register(staticFiles, {
    root: mediaStore.directory,
    serve: false,
    cacheControl: false,
    contentType: false,
  });

  registerRoute(app, mediaRoutes.upload, async ({ caller, query: { key = crypto.randomUUID() } }, { request }) => {
    await receiveUpload(dependencies, caller, key, request);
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
