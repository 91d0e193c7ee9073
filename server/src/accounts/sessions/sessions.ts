import { DAY_MS, toTimestamp, type SessionPhone, type UserSession } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { readPage, type Page } from '../../infrastructure/database/pagination';
import { requireRow } from '../../infrastructure/database/refusals';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { assertNotSuspended } from '../companies/queries';
import { signUserToken, USER_TOKEN_LIFETIME_MS } from '../credentials/tokens';
import { recordAccountEvent } from '../history/accountEvents';
import { getAdministeredUser } from '../users/access';
import { updateUser } from '../users/queries';

/** Signs `user` in, on `phone` if the caller names one. */
export async function startSession(
  dependencies: ServerDependencies,
  user: UserRow,
  phone: SessionPhone,
): Promise<{ token: string }> {
  const { database, clock } = dependencies;
  await assertNotSuspended(database, user.companyId);
  const nowAt = toTimestamp(clock.now());
  const session = { id: crypto.randomUUID(), phoneName: phone?.name ?? '', startedAt: nowAt, lastUsedAt: nowAt };
  await database
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .where('installationId', 'is', null)
    .where('lastUsedAt', '<', toTimestamp(clock.now() - USER_TOKEN_LIFETIME_MS))
    .execute();
  await database
    .insertInto('sessions')
    .values({ ...session, userId: user.id, installationId: phone?.id })
    .onConflict((conflict) => conflict.columns(['userId', 'installationId']).doUpdateSet(session))
    .execute();
  return { token: signUserToken(dependencies, user, session.id) };
}

const TOKEN_RENEWAL_AGE_MS = DAY_MS;

/** Returns a new token of the caller's session, once theirs is a day old. An API key has no session. */
export async function renewOldToken(
  dependencies: ServerDependencies,
  { user, session }: UserCaller,
): Promise<string | undefined> {
  const { database, clock } = dependencies;
  if (!session || clock.now() - session.tokenIssuedAtMs <= TOKEN_RENEWAL_AGE_MS) return undefined;
  await database
    .updateTable('sessions')
    .set({ lastUsedAt: toTimestamp(clock.now()) })
    .where('id', '=', session.id)
    .execute();
  return signUserToken(dependencies, user, session.id);
}

export async function listSessions(
  database: Database,
  { session }: UserCaller,
  userId: string,
  offset: number,
): Promise<Page<UserSession>> {
  const page = await readPage(
    database
      .selectFrom('sessions')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('lastUsedAt', 'desc')
      .orderBy('id'),
    offset,
  );
  return { ...page, items: page.items.map((item) => ({ ...item, isCurrent: item.id === session?.id })) };
}

export function endSession({ database, clock }: ServerDependencies, caller: UserCaller, id: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const session = requireRow(
      await transaction.deleteFrom('sessions').where('id', '=', id).returningAll().executeTakeFirst(),
      `session ${id}`,
    );
    const user = await getAdministeredUser(transaction, caller, session.userId);
    await updateUser(transaction, user.id, { endedSessionIds: sql`array_append(ended_session_ids, ${id})` });
    await transaction.deleteFrom('pushTokens').where('sessionId', '=', id).where('userId', '=', user.id).execute();
    await recordAccountEvent(transaction, caller.user, user, {
      kind: 'sessionEnded',
      at: toTimestamp(clock.now()),
      detail: session.phoneName,
    });
  });
}
