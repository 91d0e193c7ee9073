import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

/** Sends a file in place of the route's JSON. `fileName` must not contain user text. */
async function sendDownload(
  reply: FastifyReply,
  contentType: string,
  fileName: string,
  content: string | Readable,
): Promise<never> {
  return (await reply
    .type(contentType)
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(content)) as never;
}

export function sendCsv(reply: FastifyReply, fileName: string, content: string | Readable): Promise<never> {
  return sendDownload(reply, 'text/csv; charset=utf-8', fileName, content);
}

export function sendZip(reply: FastifyReply, fileName: string, content: Readable): Promise<never> {
  return sendDownload(reply, 'application/zip', fileName, content);
}
