import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@dutyline/core';
import { KeyedQueue } from '../../infrastructure/concurrency/KeyedQueue';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { includeMisdatedPositions } from './includeMisdatedPositions';
import { applyNewPositions, updateMileage } from './updateMileage';

const REPORT_TIMEOUT_MS = 3 * SECOND_MS;

/** One update at a time for each company, so that its waiting requests hold no database connection. */
const companyQueue = new KeyedQueue();

/** Resolves when the company's miles and trips include every stored position. For a filing or an export. */
export function completeMileage({ database, clock }: ServerDependencies, companyId: string): Promise<void> {
  return companyQueue.runTask(companyId, async () => {
    await includeMisdatedPositions(database, clock.now());
    await updateMileage(database, companyId);
  });
}

/** Like `completeMileage`, but resolves to false, and lets the work continue, when a recalculation takes long. */
export async function tryCompleteMileage(dependencies: ServerDependencies, companyId: string): Promise<boolean> {
  await applyNewPositions(dependencies.database, companyId);
  const completion = completeMileage(dependencies, companyId).then(
    () => true,
    (error: Error) => {
      dependencies.logger.error({ error, companyId }, 'updating the mileage failed');
      return false;
    },
  );
  return Promise.race([completion, setTimeout(REPORT_TIMEOUT_MS, false, { ref: false })]);
}
