import { canDrive, canManage } from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { requireRow } from '../../infrastructure/database/refusals';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { UserCaller } from '../../infrastructure/http/callers';
import { findUser } from '../users/queries';

/** Returns the driver if the caller is that driver or manages their company; otherwise throws `not_found`. */
export async function getAccessibleDriver(database: Database, caller: UserCaller, driverId: string): Promise<UserRow> {
  const hasAccess = canManage(caller.user.role) || caller.user.id === driverId;
  const user = hasAccess ? await findUser(database, caller.companyId, driverId) : undefined;
  return requireRow(user && canDrive(user.role) ? user : undefined, `driver ${driverId}`);
}

/** Returns the column values that limit a query to the records that the caller may read. */
export function getOwnershipFilter({ companyId, user }: UserCaller): { companyId: string; driverId?: string } {
  return canManage(user.role) ? { companyId } : { companyId, driverId: user.id };
}

/** Returns the caller or, for a manager with full access, any user of the company; otherwise throws `not_found`. */
export async function getAdministeredUser(
  database: Database,
  { companyId, user }: UserCaller,
  userId: string,
): Promise<UserRow> {
  const hasAccess = user.id === userId || (canManage(user.role) && user.accessLevel === 'full');
  return requireRow(hasAccess ? await findUser(database, companyId, userId) : undefined, `user ${userId}`);
}
