import { DRIVING_ROLES, type Role, type User } from '@dutyline/core';
import { sql, type SelectQueryBuilder, type UpdateObject } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { isAmong } from '../../infrastructure/database/expressions';
import type { Tables } from '../../infrastructure/database/tables';
import type { UserRow } from '../../infrastructure/database/tables/accounts';

export function findUser(database: Database, companyId: string, userId: string): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
}

export function lockUser(transaction: Database, companyId: string, userId: string): Promise<UserRow | undefined> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where((where) => where.and({ id: userId, companyId }))
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Deactivated users can share an address with an active one, who is preferred. */
export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .where('isDeleted', '=', false)
    .orderBy('deactivatedAt', (order) => order.desc().nullsFirst())
    .executeTakeFirst();
}

export function listUsers(
  database: Database,
  companyId: string,
  roles: readonly Role[],
  userIds?: string[],
): Promise<UserRow[]> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('role', 'in', roles)
    .where(isAmong('id', userIds))
    .orderBy('firstName')
    .orderBy('lastName')
    .orderBy('id')
    .execute();
}

export function updateUser(
  database: Database,
  userId: string,
  changes: UpdateObject<Tables, 'users'>,
): Promise<UserRow> {
  return database.updateTable('users').set(changes).where('id', '=', userId).returningAll().executeTakeFirstOrThrow();
}

export function selectMatchingDrivers(
  database: Database,
  companyId: string,
  search: string,
): SelectQueryBuilder<Tables, 'users', UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('role', 'in', DRIVING_ROLES)
    .where(sql`strpos(lower(first_name || ' ' || last_name), lower(${search}))`, '>', 0)
    .orderBy('active', 'desc')
    .orderBy('firstName')
    .orderBy('lastName')
    .orderBy('id');
}

export async function markUserSynced(database: Database, userId: string, lastSyncedAt: string): Promise<void> {
  await database.updateTable('users').set({ lastSyncedAt }).where('id', '=', userId).execute();
}

/** Call it with each increment of `tokenVersion`, which has ended all of the user's sessions. */
export async function deleteSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
  await database.deleteFrom('pushTokens').where('userId', '=', userId).execute();
}

/** Revokes the invites and API keys with which a manager could regain access. An invite from version 1.0 has no author. */
export async function revokeGrants(transaction: Database, { id, companyId }: User): Promise<void> {
  await transaction
    .deleteFrom('invites')
    .where('companyId', '=', companyId)
    .where((where) => where('authorId', '=', id).or(where('authorId', 'is', null).and('role', '=', 'manager')))
    .execute();
  await transaction.deleteFrom('apiKeys').where('authorId', '=', id).execute();
}
