import {
  canManage,
  getLogDate,
  RefusalError,
  resolveDateRange,
  SECOND_MS,
  toTimestamp,
  type DateRange,
  type RouteBody,
  type Transfer,
  type transferRoutes,
  type User,
} from '@dutyline/core';
import { getAccessibleDriver } from '../../accounts/users/access';
import { readLogSettings } from '../../accounts/users/driverSettings';
import { getVehicle } from '../../equipment/vehicles/queries';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { enqueueJob } from '../../infrastructure/jobs/jobQueue';
import { countAttempt } from '../../infrastructure/rate-limits/rateLimit';
import { attemptTransfer, retryTransferJob } from './submitTransfer';

const MAX_TRANSFERS_PER_USER = 300;

const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Fills in omitted dates with the roadside range, in the log days of `user`. */
export async function resolveLogDateRange(
  { database, clock }: ServerDependencies,
  user: User,
  dates: Partial<DateRange>,
): Promise<DateRange> {
  return resolveDateRange(dates, getLogDate(clock.now(), await readLogSettings(database, user)));
}

/** Stores a transfer with the job that retries it, and makes the first attempt. */
export async function createTransfer(
  dependencies: ServerDependencies,
  caller: UserCaller,
  request: RouteBody<typeof transferRoutes.create>,
): Promise<Transfer> {
  const { database, clock } = dependencies;
  const {
    id = crypto.randomUUID(),
    requestedAt = toTimestamp(clock.now()),
    driverId = null,
    vehicleId = null,
    ...fields
  } = request;
  const { companyId, user } = caller;
  const driver = driverId ? await getAccessibleDriver(database, caller, driverId) : undefined;
  if (vehicleId && !canManage(user.role))
    throw new RefusalError('forbidden', 'only a manager can transfer by vehicleId');
  if (vehicleId) await getVehicle(database, companyId, vehicleId);
  await countAttempt(dependencies, `transfer-user:${caller.user.id}`, MAX_TRANSFERS_PER_USER);
  const range = await resolveLogDateRange(dependencies, driver ?? user, fields);

  await database.transaction().execute(async (transaction) => {
    const isNew = await transaction
      .insertInto('transfers')
      .values({
        ...fields,
        ...range,
        id,
        companyId,
        driverId,
        vehicleId,
        requestedAt,
        requestedBy: user.id,
        state: 'queued',
        response: '',
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (isNew) return enqueueJob(transaction, retryTransferJob, { id }, { delayMs: FIRST_RETRY_DELAY_MS });
    const stored = await transaction
      .selectFrom('transfers')
      .select(['driverId', 'vehicleId'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (stored.driverId !== driverId || stored.vehicleId !== vehicleId)
      throw new RefusalError('id_in_use', `id ${id} belongs to the transfer of another driver or vehicle`);
  });
  return attemptTransfer(dependencies, id);
}
