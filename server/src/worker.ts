import { addAbortListener } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@dutyline/core';
import { Logger, run, type RunnerOptions, type Task } from 'graphile-worker';
import { sendInviteJob } from './accounts/invites/sendInviteJob';
import { sendResetCodeJob } from './accounts/sign-in/passwordChanges';
import { queueMorningSummariesJob, sendMorningSummaryJob } from './compliance/findings/morningSummary';
import { runDueReviews } from './compliance/reviews/runDueReviews';
import { reviewServicesJob } from './equipment/maintenance/reviewServices';
import type { ServerDependencies } from './infrastructure/dependencies/ServerDependencies';
import { releaseAbandonedJobsJob, type Job } from './infrastructure/jobs/jobQueue';
import { deleteExpiredRateLimitsJob } from './infrastructure/rate-limits/rateLimit';
import { transferSelfTestJob } from './logbook/transfers/selfTest';
import { retryTransferJob } from './logbook/transfers/submitTransfer';
import { deleteAbandonedUploadsJob } from './media/jobs';
import { updateMileageJob } from './mileage/tracks/jobs';
import { emailNotificationJob, relayNotificationJob } from './notifications/jobs';
import { announceSilentSensorsJob } from './safety/sensors/sensorAlerts';
import { forwardSupportRequestJob } from './support/supportRequests';

interface JobGroup {
  jobs: Job<unknown>[];
  /** These also run every 5 minutes. */
  periodicJobs: Job<unknown>[];
}

/** Each group has its own workers, so that a service that hangs delays only the jobs that use it. */
const JOB_GROUPS: JobGroup[] = [
  { jobs: [relayNotificationJob], periodicJobs: [] },
  {
    jobs: [emailNotificationJob, sendResetCodeJob, sendInviteJob, forwardSupportRequestJob, sendMorningSummaryJob],
    periodicJobs: [queueMorningSummariesJob],
  },
  { jobs: [retryTransferJob], periodicJobs: [transferSelfTestJob] },
  {
    jobs: [],
    periodicJobs: [
      releaseAbandonedJobsJob,
      deleteExpiredRateLimitsJob,
      deleteAbandonedUploadsJob,
      updateMileageJob,
      reviewServicesJob,
      announceSilentSensorsJob,
    ],
  },
];
const ALL_JOBS = JOB_GROUPS.flatMap(({ jobs, periodicJobs }) => [...jobs, ...periodicJobs]);

/** One connection listens, and the workers share the other. A job's own queries use the request pool. */
const POOL_SIZE = 2;

const CONCURRENCY = 4;
const REVIEW_INTERVAL_MS = SECOND_MS;
const RESTART_DELAY_MS = 2 * SECOND_MS;

export function buildWorkerOptions(dependencies: ServerDependencies, jobs = ALL_JOBS): RunnerOptions {
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    (payload, helpers) => job.run(dependencies, payload, helpers.job.attempts >= job.maxAttemptCount),
  ]);
  return {
    connectionString: dependencies.databaseUrl,
    taskList: Object.fromEntries(tasks),
    concurrency: CONCURRENCY,
    maxPoolSize: POOL_SIZE,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') dependencies.logger.error(`job worker: ${message}`);
    }),
    noHandleSignals: true,
  };
}

async function runUntilStopped(
  dependencies: ServerDependencies,
  { jobs, periodicJobs }: JobGroup,
  signal: AbortSignal,
): Promise<void> {
  const runner = await run({
    ...buildWorkerOptions(dependencies, [...jobs, ...periodicJobs]),
    crontab: periodicJobs.map(({ name }) => `*/5 * * * * ${name} ?max=1\n`).join('') || '# no periodic job',
    // With batching, a failure to store a job's result stops the runner. Without it, that failure ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const subscription = addAbortListener(signal, () => void runner.stop());
  await runner.promise.finally(() => subscription[Symbol.dispose]());
}

/** Runs `task` again `delayMs` after each time that it ends or fails, until `signal` aborts. */
async function repeatTask(
  { logger }: ServerDependencies,
  signal: AbortSignal,
  delayMs: number,
  task: () => Promise<void>,
): Promise<void> {
  while (!signal.aborted) {
    await task().catch((error: Error) => logger.error({ error }, 'the job worker stopped'));
    if (!signal.aborted) await setTimeout(delayMs);
  }
}

/** Runs jobs until `signal` aborts, and starts again after a database outage. Any number of instances can share the queue. */
export async function runWorker(dependencies: ServerDependencies, signal: AbortSignal): Promise<void> {
  await Promise.all([
    ...JOB_GROUPS.map((group) =>
      repeatTask(dependencies, signal, RESTART_DELAY_MS, () => runUntilStopped(dependencies, group, signal)),
    ),
    repeatTask(dependencies, signal, REVIEW_INTERVAL_MS, () => runDueReviews(dependencies, signal)),
  ]);
}
