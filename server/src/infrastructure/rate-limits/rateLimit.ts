import { MINUTE_MS, RefusalError, toTimestamp, type ErrorCode } from '@dutyline/core';
import { sql } from 'kysely';
import { KeyedQueue } from '../concurrency/KeyedQueue';
import type { Database } from '../database/connection';
import type { ServerDependencies } from '../dependencies/ServerDependencies';
import type { Job } from '../jobs/jobQueue';

const WINDOW_MS = 15 * MINUTE_MS;

/** Counts one attempt under `key`, and throws `rate_limited` past `maxAttemptCount` in a 15-minute window. */
export async function countAttempt(
  { database, clock }: ServerDependencies,
  key: string,
  maxAttemptCount: number,
): Promise<void> {
  const isExpired = sql`rate_limits.expires_at <= ${toTimestamp(clock.now())}`;
  const { attemptCount, expiresAt } = await database
    .insertInto('rateLimits')
    .values({ key, attemptCount: 1, expiresAt: toTimestamp(clock.now() + WINDOW_MS) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attemptCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limits.attempt_count + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE rate_limits.expires_at END`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (attemptCount > maxAttemptCount) {
    throw new RefusalError('rate_limited', `more than ${maxAttemptCount} attempts; retry after ${expiresAt}`);
  }
}

/** The refusals that tell a caller that a guess was wrong. */
const GUESS_FAILURE_CODES: ErrorCode[] = [
  'invalid_credentials',
  'wrong_password',
  'invalid_invite',
  'invalid_reset_code',
];
const attemptQueue = new KeyedQueue();

/** Runs `attempt` under limits that count only wrong guesses. The attempts of one key run in turn, so none gets past its limit. */
export function limitFailures<Result>(
  dependencies: ServerDependencies,
  maxFailureCountByKey: Record<string, number>,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const { database, clock } = dependencies;
  const [firstLimit, ...otherLimits] = Object.entries(maxFailureCountByKey);
  if (!firstLimit) return attempt();
  const [key, maxFailureCount] = firstLimit;

  return attemptQueue.runTask(key, async () => {
    const reachedLimit = await database
      .selectFrom('rateLimits')
      .select('expiresAt')
      .where('key', '=', key)
      .where('attemptCount', '>=', maxFailureCount)
      .where('expiresAt', '>', toTimestamp(clock.now()))
      .executeTakeFirst();
    if (reachedLimit)
      throw new RefusalError(
        'rate_limited',
        `${maxFailureCount} attempts have failed; retry after ${reachedLimit.expiresAt}`,
      );
    try {
      return await limitFailures(dependencies, Object.fromEntries(otherLimits), attempt);
    } catch (error) {
      if (error instanceof RefusalError && GUESS_FAILURE_CODES.includes(error.code))
        await countAttempt(dependencies, key, Infinity);
      throw error;
    }
  });
}

export async function clearAttempts(database: Database, keys: string[]): Promise<void> {
  await database.deleteFrom('rateLimits').where('key', 'in', keys).execute();
}

export const deleteExpiredRateLimitsJob: Job<unknown> = {
  name: 'deleteExpiredRateLimits',
  maxAttemptCount: 1,
  async run({ database, clock }) {
    await database.deleteFrom('rateLimits').where('expiresAt', '<', toTimestamp(clock.now())).execute();
  },
};
