import { getFullName, type AccountEvent, type User } from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { readPage, type Page } from '../../infrastructure/database/pagination';
import { notifyUser } from '../../notifications/notifyUsers';

/** Adds an action to the history of `user`, and tells them if someone else took it. */
export async function recordAccountEvent(
  transaction: Database,
  author: User,
  user: User,
  event: Pick<AccountEvent, 'kind' | 'at' | 'detail'>,
): Promise<void> {
  const authorName = getFullName(author);
  const { id } = await transaction
    .insertInto('accountEvents')
    .values({ ...event, userId: user.id, authorName })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (user.id === author.id) return;
  await notifyUser(transaction, user, {
    key: event.kind,
    values: { authorName },
    deduplicationKey: id,
    subject: { kind: 'ownAccount', id },
  });
}

export function listAccountEvents(database: Database, userId: string, offset: number): Promise<Page<AccountEvent>> {
  return readPage(
    database.selectFrom('accountEvents').selectAll().where('userId', '=', userId).orderBy('at', 'desc').orderBy('id'),
    offset,
  );
}
