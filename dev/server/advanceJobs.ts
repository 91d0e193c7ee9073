import type { Database } from '@dutyline/server/src/infrastructure/database/connection';
import { sql } from 'kysely';

/** Makes waiting jobs due `durationMs` sooner, because the job queue runs on PostgreSQL's clock. */
export async function advanceJobs(database: Database, durationMs: number): Promise<void> {
  await sql`
    SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at := run_at - ${durationMs} * interval '1 millisecond')
    FROM graphile_worker.jobs WHERE run_at > now()`.execute(database);
}
