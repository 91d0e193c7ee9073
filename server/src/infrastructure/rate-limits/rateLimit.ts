import { MINUTE_MS, RefusalError, toTimestamp } from '@dutyline/core';
import { sql } from 'kysely';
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

/** Runs `attempt` under a limit that counts only failures. Counting first keeps concurrent attempts within the limit. */
export async function limitFailures<Result>(
  dependencies: ServerDependencies,
  maxFailureCountByKey: Record<string, number>,
  attempt: () => Promise<Result>,
): Promise<Result> {
  for (const [key, maxFailureCount] of Object.entries(maxFailureCountByKey))
    await countAttempt(dependencies, key, maxFailureCount);
  const result = await attempt();
  for (const key of Object.keys(maxFailureCountByKey)) {
    await dependencies.database
      .updateTable('rateLimits')
      .set({ attemptCount: sql`attempt_count - 1` })
      .where('key', '=', key)
      .execute();
  }
  return result;
}

export const deleteExpiredRateLimitsJob: Job<unknown> = {
  name: 'deleteExpiredRateLimits',
  maxAttemptCount: 1,
  async run({ database, clock }) {
    await database.deleteFrom('rateLimits').where('expiresAt', '<', toTimestamp(clock.now())).execute();
  },
};
