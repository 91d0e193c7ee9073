import type { Language, Role } from '@dutyline/core';
import type { Generated, GeneratedAlways, Selectable, Updateable } from 'kysely';
import type { Database } from '../database/connection';

export interface UserTable {
  id: Generated<string>;
  companyId: string;
  role: Role;
  email: string;
  passwordHash: string;
  resetCodeHash: string | null;
  resetCodeExpiresAt: string | null;
  inspectionPin: string | null;
  tokenVersion: Generated<number>;
  firstName: string;
  lastName: string;
  eldUsername: string;
  supportUsername: string | null;
  licenseNumber: string | null;
  licenseState: string | null;
  language: Generated<Language>;
  exemptFlag: Generated<boolean>;
  exemptReason: string | null;
  allowsPersonalConveyance: Generated<boolean>;
  allowsYardMoves: Generated<boolean>;
  deactivatedAt: string | null;
  active: GeneratedAlways<boolean>;
  logRevision: Generated<number>;
  backOfficeSequenceId: Generated<number>;
  lastSyncedAt: string | null;
  violationsEvaluatedAt: string | null;
}

/** A superset of `User`. Response schemas remove the other columns. */
export type UserRow = Selectable<UserTable>;

export function findUser(database: Database, companyId: string, userId: string): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
}

export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function listUsers(database: Database, companyId: string, roles: readonly Role[]): Promise<UserRow[]> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('role', 'in', roles)
    .orderBy('firstName')
    .orderBy('lastName')
    .execute();
}

export function updateUser(database: Database, userId: string, changes: Updateable<UserTable>): Promise<UserRow> {
  return database.updateTable('users').set(changes).where('id', '=', userId).returningAll().executeTakeFirstOrThrow();
}
