import { buildPushMessage, type DutyStatus, type PushMessage, type PushToken } from '@dutyline/core';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../infrastructure/database/connection';
import { selectStatusAt } from '../infrastructure/database/dutyStatuses';
import type { NotificationTable } from '../infrastructure/database/tables/sync';

const PAGE_ROW_COUNT = 200;

export function findUnreceivedNotification(
  database: Database,
  id: string,
): Promise<(Selectable<NotificationTable> & { email: string }) | undefined> {
  return database
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('notifications')
    .select('email')
    .where('notifications.id', '=', id)
    .where('isReceived', '=', false)
    .where('active', '=', true)
    .executeTakeFirst();
}

/** Lists the oldest page. */
export async function listUnreceivedMessages(database: Database, userId: string): Promise<PushMessage[]> {
  const rows = await database
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .where('isReceived', '=', false)
    .orderBy('seq')
    .limit(PAGE_ROW_COUNT)
    .execute();
  return rows.map(buildPushMessage);
}

export async function markNotificationReceived(database: Database, userId: string, id: string): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ isReceived: true })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .execute();
}

/** A phone's token belongs to the user who signed in last, so that nobody gets another user's messages. */
export async function savePushToken(
  database: Database,
  userId: string,
  sessionId: string,
  { platform, token }: PushToken,
): Promise<void> {
  await database
    .insertInto('pushTokens')
    .values({ userId, sessionId, platform, token })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ userId, sessionId }))
    .execute();
}

export async function deletePushToken(database: Database, userId: string, { token }: PushToken): Promise<void> {
  await database.deleteFrom('pushTokens').where('token', '=', token).where('userId', '=', userId).execute();
}

export async function findCurrentStatus(database: Database, driverId: string): Promise<DutyStatus | undefined> {
  const { rows } = await sql<{ status: DutyStatus }>`${selectStatusAt(sql`${driverId}`, sql`'infinity'`)}`.execute(
    database,
  );
  return rows[0]?.status;
}
