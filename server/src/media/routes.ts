import { MAX_CLIP_BYTES, mediaRoutes, RefusalError } from '@dutyline/core';
import multipart from '@fastify/multipart';
import send from '@fastify/send';
import type { FastifyInstance } from 'fastify';
import { requireRow } from '../infrastructure/database/refusals';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../infrastructure/http/registerRoute';
import { findReadableMedia } from './queries';
import { receiveUpload } from './receiveUpload';

export async function registerMediaRoutes(app: FastifyInstance, dependencies: ServerDependencies): Promise<void> {
  const { database, mediaStore } = dependencies;
  await app.register(multipart, { limits: { files: 1, fields: 4, fieldSize: 1024, fileSize: MAX_CLIP_BYTES + 1 } });

  registerRoute(app, mediaRoutes.upload, async ({ caller, query: { key = crypto.randomUUID() } }, { request }) => {
    await receiveUpload(dependencies, caller, key, request);
    return { key };
  });

  registerRoute(app, mediaRoutes.download, async ({ caller, params: { key } }, reply) => {
    const { contentType } = requireRow(await findReadableMedia(database, caller, key), `media ${key}`);
    const file = await send(reply.request.raw, `${caller.companyId}/${key}`, {
      root: mediaStore.directory,
      cacheControl: false,
      contentType: false,
    });
    if (file.statusCode === 404) throw new RefusalError('media_unavailable', `the file of media ${key} is missing`);
    const cacheControl = file.type === 'file' ? 'private, max-age=86400' : 'no-store';
    return reply
      .status(file.statusCode)
      .headers({
        'content-type': contentType,
        ...file.headers,
        'cache-control': cacheControl,
        'x-content-type-options': 'nosniff',
      })
      .send(file.stream);
  });
}
