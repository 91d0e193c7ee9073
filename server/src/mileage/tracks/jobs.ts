import { SECOND_MS } from '@dutyline/core';
import { sql } from 'kysely';
import { enqueueJob, type Job } from '../../infrastructure/jobs/jobQueue';
import { includeMisdatedPositions } from './includeMisdatedPositions';
import { updateMileage } from './updateMileage';

export const MILEAGE_JOB_DELAY_MS = 5 * SECOND_MS;

/** A run that would overlap another is postponed, so that a backlog cannot occupy every worker. */
export const updateMileageJob: Job<unknown> = {
  name: 'updateMileage',
  maxAttemptCount: 3,
  run: ({ database, clock }) =>
    database.transaction().execute(async (lockTransaction) => {
      const { hasLock } = await lockTransaction
        .selectNoFrom(sql<boolean>`pg_try_advisory_xact_lock(hashtext('mileage job'))`.as('hasLock'))
        .executeTakeFirstOrThrow();
      if (!hasLock)
        return enqueueJob(lockTransaction, updateMileageJob, {}, { delayMs: MILEAGE_JOB_DELAY_MS, isUnique: true });
      await includeMisdatedPositions(database, clock.now());
      await updateMileage(database);
    }),
};
