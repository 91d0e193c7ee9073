import type { Conversation, Message, User } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../infrastructure/database/connection';
import { readPage, type Page } from '../infrastructure/database/pagination';
import type { UserCaller } from '../infrastructure/http/callers';

const IS_UNREAD_BY_OFFICE = sql<boolean>`is_from_driver AND read_at IS NULL`;

export function listMessages(database: Database, driverId: string, offset: number): Promise<Page<Message>> {
  return readPage(
    database.selectFrom('messages').selectAll().where('driverId', '=', driverId).orderBy('seq', 'desc'),
    offset,
  );
}

/** An owner's own conversation belongs to their driver's side. */
export async function listConversations(
  database: Database,
  { companyId, user }: UserCaller,
  offset: number,
): Promise<Page<Conversation>> {
  const query = database
    .selectFrom('users')
    .crossJoinLateral((join) =>
      join
        .selectFrom('messages')
        .selectAll()
        .whereRef('driverId', '=', 'users.id')
        .orderBy('seq', 'desc')
        .limit(1)
        .as('latest'),
    )
    .selectAll('latest')
    .select(
      sql<number>`(SELECT count(*) FROM messages WHERE company_id = ${companyId} AND driver_id = users.id AND ${IS_UNREAD_BY_OFFICE})`.as(
        'unreadCount',
      ),
    )
    .where('users.companyId', '=', companyId)
    .where('users.id', '!=', user.id)
    .orderBy('latest.seq', 'desc');
  const { items, nextOffset } = await readPage(query, offset);
  return { items: items.map(({ unreadCount, ...lastMessage }) => ({ lastMessage, unreadCount })), nextOffset };
}

export async function countUnreadMessages(database: Database, manager: User): Promise<number> {
  const { messageCount } = await database
    .selectFrom('messages')
    .select(({ fn }) => fn.countAll<number>().as('messageCount'))
    .where('companyId', '=', manager.companyId)
    .where('driverId', '!=', manager.id)
    .where(IS_UNREAD_BY_OFFICE)
    .executeTakeFirstOrThrow();
  return messageCount;
}
