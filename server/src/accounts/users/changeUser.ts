import {
  isEmptyObject,
  RefusalError,
  resolveEdit,
  toTimestamp,
  type profileRoutes,
  type RouteBody,
  type UserSettings,
} from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { mapConstraintErrors, requireRow } from '../../infrastructure/database/refusals';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { findUser, updateUser } from './queries';

export async function changeProfile(
  database: Database,
  user: UserRow,
  { original, ...profile }: RouteBody<typeof profileRoutes.update>,
): Promise<UserRow> {
  const changes = resolveEdit(user, original, profile);
  if (isEmptyObject(changes)) return user;
  return mapConstraintErrors(updateUser(database, user.id, changes), { users_license: 'license_in_use' });
}

export async function changeUserSettings(
  { database, clock }: ServerDependencies,
  caller: UserCaller,
  userId: string,
  changes: Partial<UserSettings>,
): Promise<UserRow> {
  const user = requireRow(await findUser(database, caller.companyId, userId), `user ${userId}`);
  const { active = user.active, ...settings } = changes;
  if (user.isDeleted) throw new RefusalError('account_deleted', `user ${userId} has deleted their account`);
  if (!active && user.id === caller.user.id)
    throw new RefusalError('cannot_deactivate_self', 'id must not be the id of the caller');
  if (!active && user.role === 'owner') throw new RefusalError('forbidden', 'an owner cannot be deactivated');
  if (settings.exemptFlag && !settings.exemptReason)
    throw new RefusalError('annotation_length', 'exemptReason is required with exemptFlag');
  const deactivatedAt = active ? null : (user.deactivatedAt ?? toTimestamp(clock.now()));
  return updateUser(database, user.id, { ...settings, deactivatedAt });
}
