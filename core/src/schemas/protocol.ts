import { z } from 'zod';
import { parseOrRefuse } from './errors';
import { idSchema, timestampSchema } from './fields';
import { defineRoute } from './routeContract';

export const APP_VERSION_HEADER = 'dutyline-app-version';
export const appVersionSchema = z.string().regex(/^\d+\.\d+\.\d+$/, 'must be a version such as 1.1.0');

export function isOlderVersion(version: string, otherVersion: string): boolean {
  return version.localeCompare(otherVersion, 'en', { numeric: true }) < 0;
}

/** The request header with the phone's checkpoint, as `<id>:<request count>`. */
export const CHECKPOINT_HEADER = 'dutyline-checkpoint';
/** The response header with the request count that the database has for that checkpoint. */
export const REQUEST_COUNT_HEADER = 'dutyline-request-count';

/** Identifies the server history that a phone has seen: the number of requests that the server completed for it. */
const checkpointSchema = z.object({ id: idSchema, requestCount: z.int().min(0) });
export type Checkpoint = z.infer<typeof checkpointSchema>;

export function formatCheckpoint({ id, requestCount }: Checkpoint): string {
  return `${id}:${requestCount}`;
}

export function parseCheckpoint(text: string): Checkpoint {
  const [id, requestCount] = text.split(':');
  return parseOrRefuse(checkpointSchema, { id, requestCount: Number(requestCount) });
}

export const healthRoute = defineRoute({
  method: 'GET',
  path: '/health',
  summary: 'Check that the server can reach its database and store media',
  access: 'public',
  response: z.object({
    status: z.literal('ok'),
    /** Present while the server's clock disagrees with PostgreSQL's or with the phones'. */
    clockWarning: z.string().optional(),
  }),
});

export const timeRoute = defineRoute({
  method: 'GET',
  path: '/time',
  summary: "Read the server's time",
  access: 'public',
  response: z.object({ serverTime: timestampSchema }),
});
