import { RefusalError, type Invite } from '@dutyline/core';
import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { InviteTable } from '../../infrastructure/database/tables/accounts';

export const MAX_LISTED_INVITES = 500;

export function insertInvite(database: Database, invite: Insertable<InviteTable>): Promise<Invite> {
  return database.insertInto('invites').values(invite).returningAll().executeTakeFirstOrThrow();
}

export function listPendingInvites(database: Database, companyId: string, nowAt: string): Promise<Invite[]> {
  return database
    .selectFrom('invites')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('expiresAt', '>', nowAt)
    .orderBy('expiresAt', 'desc')
    .limit(MAX_LISTED_INVITES)
    .execute();
}

/** Locks the invite, so that two concurrent transactions cannot both use it. */
export async function getPendingInvite(
  database: Database,
  code: string,
  nowAt: string,
): Promise<Selectable<InviteTable>> {
  const invite = await database
    .selectFrom('invites')
    .selectAll()
    .where('code', '=', code)
    .where('expiresAt', '>', nowAt)
    .forUpdate()
    .executeTakeFirst();
  if (!invite) throw new RefusalError('invalid_invite', 'code is unknown, used, revoked or expired');
  return invite;
}

export function deleteInvite(database: Database, companyId: string, inviteId: string): Promise<Invite | undefined> {
  return database
    .deleteFrom('invites')
    .where('id', '=', inviteId)
    .where('companyId', '=', companyId)
    .returningAll()
    .executeTakeFirst();
}
