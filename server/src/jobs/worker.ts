import { Logger, run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import { sendResetCodeJob } from '../auth/passwordRoutes';
import { deleteExpiredRateLimitsJob } from '../auth/rateLimit';
import type { ServerDependencies } from '../dependencies';
import { deleteAbandonedUploadsJob } from '../media/routes';
import { updateMileageJob } from '../mileage/updateMileage';
import { emailNotificationJob, relayNotificationJob } from '../notifications/jobs';
import { transferSelfTestJob } from '../regulator/selfTest';
import { forwardSupportRequestJob } from '../support/routes';
import { retryTransferJob } from '../transfers/submitTransfer';
import type { Job } from './jobQueue';

const HOURLY_JOBS = [deleteExpiredRateLimitsJob, deleteAbandonedUploadsJob, transferSelfTestJob, updateMileageJob];
const JOBS: Job<unknown>[] = [
  ...HOURLY_JOBS,
  emailNotificationJob,
  relayNotificationJob,
  retryTransferJob,
  sendResetCodeJob,
  forwardSupportRequestJob,
];
const CRONTAB = HOURLY_JOBS.map(({ name }) => `0 * * * * ${name} ?max=1`).join('\n');
const CONCURRENCY = 4;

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

/** Runs jobs until the runner is stopped. Any number of instances can share the queue. */
export function startWorker(dependencies: ServerDependencies): Promise<Runner> {
  return run({ ...buildWorkerOptions(dependencies), crontab: CRONTAB });
}
