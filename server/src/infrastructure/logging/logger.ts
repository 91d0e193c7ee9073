import type { FastifyBaseLogger } from 'fastify';
import { pino, type DestinationStream, type Level } from 'pino';

export type Logger = FastifyBaseLogger;

/** Returns only the stack, because the other properties of a PostgreSQL error can contain row values. */
function serializeError(error: unknown): { stack: string } {
  return { stack: error instanceof Error && error.stack ? error.stack : String(error) };
}

/** Writes JSON lines, by default to standard output. Log an error as `logger.error({ error }, 'what failed')`. */
export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
