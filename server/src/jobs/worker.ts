import { addAbortListener } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@dutyline/core';
import { Logger, run, type RunnerOptions, type Task } from 'graphile-worker';
import { sql } from 'kysely';
import { sendResetCodeJob } from '../auth/passwordRoutes';
import { deleteExpiredRateLimitsJob } from '../auth/rateLimit';
import type { ServerDependencies } from '../dependencies';
import { deleteAbandonedUploadsJob } from '../media/routes';
import { updateMileageJob } from '../mileage/jobs';
import { emailNotificationJob, relayNotificationJob } from '../notifications/jobs';
import { transferSelfTestJob } from '../regulator/selfTest';
import { forwardSupportRequestJob } from '../support/routes';
import { retryTransferJob } from '../transfers/submitTransfer';
import type { Job } from './jobQueue';

/** Without it, the queue waits 4 hours for a job whose instance was killed or lost the database. */
const releaseAbandonedJobsJob: Job<unknown> = {
  name: 'releaseAbandonedJobs',
  maxAttemptCount: 1,
  async run({ database }) {
    await sql`
      SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
      FROM graphile_worker.jobs WHERE locked_at < now() - interval '10 minutes'`.execute(database);
  },
};

const PERIODIC_JOBS = [
  releaseAbandonedJobsJob,
  deleteExpiredRateLimitsJob,
  deleteAbandonedUploadsJob,
  transferSelfTestJob,
  updateMileageJob,
];
const JOBS: Job<unknown>[] = [
  ...PERIODIC_JOBS,
  emailNotificationJob,
  relayNotificationJob,
  retryTransferJob,
  sendResetCodeJob,
  forwardSupportRequestJob,
];
const CRONTAB = PERIODIC_JOBS.map(({ name }) => `*/5 * * * * ${name} ?max=1`).join('\n');
const CONCURRENCY = 4;
const RESTART_DELAY_MS = 2 * SECOND_MS;

const errorLogger = new Logger(() => (level, message) => {
  if (level === 'error') console.error(`job worker: ${message}`);
});

export function buildWorkerOptions(dependencies: ServerDependencies): RunnerOptions {
  const tasks = JOBS.map((job): [string, Task] => [
    job.name,
    (payload, helpers) => job.run(dependencies, payload, helpers.job.attempts >= job.maxAttemptCount),
  ]);
  return {
    connectionString: dependencies.databaseUrl,
    taskList: Object.fromEntries(tasks),
    concurrency: CONCURRENCY,
    maxPoolSize: CONCURRENCY + 1,
    logger: errorLogger,
    noHandleSignals: true,
  };
}

async function runUntilStopped(dependencies: ServerDependencies, signal: AbortSignal): Promise<void> {
  const runner = await run({
    ...buildWorkerOptions(dependencies),
    crontab: CRONTAB,
    // With batching, a failure to store a job's result stops the runner. Without it, that failure ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const subscription = addAbortListener(signal, () => void runner.stop());
  await runner.promise.finally(() => subscription[Symbol.dispose]());
}

/** Runs jobs until `signal` aborts, and starts again after a database outage. Any number of instances can share the queue. */
export async function runWorker(dependencies: ServerDependencies, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await runUntilStopped(dependencies, signal).catch((error: Error) =>
      console.error(`job worker stopped: ${error.message}`),
    );
    if (!signal.aborted) await setTimeout(RESTART_DELAY_MS);
  }
}
