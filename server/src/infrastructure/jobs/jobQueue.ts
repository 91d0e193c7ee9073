import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { ServerDependencies } from '../dependencies/ServerDependencies';

export interface Job<Payload> {
  name: string;
  /** A run that throws is retried with exponential backoff, up to this many attempts. */
  maxAttemptCount: number;
  run(dependencies: ServerDependencies, payload: Payload, isLastAttempt: boolean): Promise<void>;
}

/**
 * Adds a job. Inside a transaction, the job exists only if that transaction commits.
 * With `isUnique`, the call has no effect while the job of an earlier call with `isUnique` is waiting.
 */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  { delayMs = 0, isUnique = false } = {},
): Promise<void> {
  await sql`
    SELECT FROM graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      run_at := now() + ${delayMs} * interval '1 millisecond',
      max_attempts := ${job.maxAttemptCount},
      job_key := ${isUnique ? job.name : null}, job_key_mode := 'preserve_run_at'
    )`.execute(database);
}

/** Without it, the queue waits 4 hours for a job whose instance was killed or lost the database. */
export const releaseAbandonedJobsJob: Job<unknown> = {
  name: 'releaseAbandonedJobs',
  maxAttemptCount: 1,
  async run({ database }) {
    await sql`
      SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
      FROM graphile_worker.jobs WHERE locked_at < now() - interval '10 minutes'`.execute(database);
  },
};
