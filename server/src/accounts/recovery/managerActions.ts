import {
  canManage,
  createStoredReader,
  identitySchema,
  joinDetails,
  pickChangedFields,
  RefusalError,
  toTimestamp,
  type companyRoutes,
  type RouteBody,
  type User,
} from '@dutyline/core';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { recordAccountEvent } from '../history/accountEvents';
import { createResetCode, type ResetCode } from '../sign-in/passwordChanges';
import { getAccessibleDriver } from '../users/access';
import { changeProfile } from '../users/changeUser';

export function correctIdentity(
  { database, clock }: ServerDependencies,
  caller: UserCaller,
  driverId: string,
  body: RouteBody<typeof companyRoutes.correctIdentity>,
): Promise<UserRow> {
  return database.transaction().execute(async (transaction) => {
    const driver = await getAccessibleDriver(transaction, caller, driverId);
    if (driver.isDeleted) throw new RefusalError('account_deleted', `user ${driverId} has deleted their account`);
    const correctedDriver = await changeProfile(transaction, driver, body);
    if (correctedDriver === driver) return driver;

    const changes = pickChangedFields(driver, createStoredReader(identitySchema)(correctedDriver));
    const changedNames = Object.keys(changes) as (keyof typeof changes)[];
    const describeValues = (user: User): string => joinDetails(...changedNames.map((name) => user[name])) || '—';
    const detail = `${describeValues(driver)} → ${describeValues(correctedDriver)}`;
    await recordAccountEvent(transaction, caller.user, driver, {
      kind: 'identityCorrected',
      at: toTimestamp(clock.now()),
      detail,
    });
    return correctedDriver;
  });
}

/** Only for a driver, so that no manager can take over an account that also manages. */
export function issueResetCode(
  { database, clock }: ServerDependencies,
  caller: UserCaller,
  driverId: string,
): Promise<ResetCode> {
  return database.transaction().execute(async (transaction) => {
    const driver = await getAccessibleDriver(transaction, caller, driverId);
    if (canManage(driver.role)) throw new RefusalError('forbidden', `user ${driverId} is an owner`);
    if (!driver.active) throw new RefusalError('driver_deactivated', `driver ${driverId} is deactivated`);
    await recordAccountEvent(transaction, caller.user, driver, {
      kind: 'resetCodeIssued',
      at: toTimestamp(clock.now()),
      detail: '',
    });
    return createResetCode(transaction, driver.id, clock.now());
  });
}
