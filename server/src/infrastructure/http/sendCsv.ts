import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

/** Sends a CSV download in place of the route's JSON. `fileName` must not contain user text. */
export async function sendCsv(reply: FastifyReply, fileName: string, content: string | Readable): Promise<never> {
  return (await reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(content)) as never;
}
