import {
  CHECKPOINT_HEADER,
  parseCheckpoint,
  RefusalError,
  REQUEST_COUNT_HEADER,
  type Checkpoint,
} from '@dutyline/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { incrementRequestCount, readRequestCount } from './queries';

function readCheckpoint({ caller, headers }: FastifyRequest): Checkpoint | undefined {
  const text = headers[CHECKPOINT_HEADER];
  return caller && typeof text === 'string' ? parseCheckpoint(text) : undefined;
}

/**
 * Counts each phone's completed uploads and pulls, and returns the count with each response. The count is stored
 * after the request's own commit, so a backup that has a count also has everything that the phone sent or saw up to it.
 */
export function registerCheckpoints(app: FastifyInstance, { database }: ServerDependencies): void {
  app.addHook('preHandler', async (request, reply) => {
    const checkpoint = readCheckpoint(request);
    if (!checkpoint) return;
    const storedCount = await readRequestCount(database, checkpoint.id);
    if (storedCount >= checkpoint.requestCount) return;
    // The request must not run: an event that follows lost ones would give false violations.
    void reply.header(REQUEST_COUNT_HEADER, storedCount);
    throw new RefusalError(
      'history_lost',
      `the database has request count ${storedCount}, received ${checkpoint.requestCount}`,
    );
  });

  app.addHook('preSerialization', async (request, reply) => {
    const checkpoint = reply.statusCode === 200 ? readCheckpoint(request) : undefined;
    if (checkpoint) void reply.header(REQUEST_COUNT_HEADER, await incrementRequestCount(database, checkpoint.id));
  });
}
