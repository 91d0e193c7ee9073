import { ALL_ROLES, canManage, RefusalError, toTimestamp } from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { lockCompany } from '../companies/queries';
import { assertPasswordCorrect } from '../sign-in/passwordChanges';
import { deleteSessions, listUsers, lockUser, revokeGrants, updateUser } from '../users/queries';

/** A company that still has active users keeps a manager. The lock serializes two managers' deletions. */
async function assertManagerRemains(transaction: Database, user: UserRow): Promise<void> {
  await lockCompany(transaction, user.companyId);
  const companyUsers = await listUsers(transaction, user.companyId, ALL_ROLES);
  const otherUsers = companyUsers.filter(({ id, active }) => active && id !== user.id);
  if (otherUsers.length > 0 && !otherUsers.some(({ role, accessLevel }) => canManage(role) && accessLevel === 'full'))
    throw new RefusalError('last_manager', 'the caller is the only manager of a company with active drivers');
}

/** Erases the user's address, credentials and messages. Records that the carrier must keep stay, with their name. */
export async function deleteAccount(dependencies: ServerDependencies, user: UserRow, password: string): Promise<void> {
  const { database, clock } = dependencies;
  await assertPasswordCorrect(dependencies, user, password);

  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, user.companyId, user.id);
    if (canManage(user.role)) {
      await assertManagerRemains(transaction, user);
      await revokeGrants(transaction, user);
    }
    // Like a deactivated user's, the tokens can still upload what another phone recorded earlier.
    await updateUser(transaction, user.id, {
      isDeleted: true,
      deactivatedAt: toTimestamp(clock.now()),
      email: '',
      phoneNumber: '',
      passwordHash: '',
      resetCodeHash: null,
      inspectionPin: null,
    });
    await deleteSessions(transaction, user.id);
    await transaction.deleteFrom('notifications').where('userId', '=', user.id).execute();
    await transaction
      .deleteFrom('supportRequests')
      .where('replyAddress', '=', user.email)
      .where('state', '=', 'forwarded')
      .execute();
  });
}
