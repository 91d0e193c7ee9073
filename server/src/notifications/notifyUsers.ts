import { canManage, MANAGING_ROLES, MINUTE_MS, SECOND_MS, type NotificationSubject, type User } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../infrastructure/database/connection';
import { enqueueJob } from '../infrastructure/jobs/jobQueue';
import { formatMessage, type MessageKey, type MessageValues } from '../locales';
import { emailNotificationJob, relayNotificationJob } from './jobs';

/** The payload is the id of a user who has a new notification. */
export const NOTIFICATION_CHANNEL = 'user_notifications';

/** An open app confirms receipt well within this time. */
const RELAY_DELAY_MS = 3 * SECOND_MS;
const EMAIL_DELAY_MS = 2 * MINUTE_MS;

const MAINTENANCE_SUBJECTS: NotificationSubject['kind'][] = ['defect', 'service', 'ownAccount'];

interface Notice {
  key: MessageKey;
  values: MessageValues;
  /** A user gets at most one notification with this key. */
  deduplicationKey: string;
  subject: NotificationSubject;
}

/** Stores a notification. Delivery starts when `database`, normally a transaction, commits. */
export async function notifyUser(
  database: Database,
  user: User,
  { key, values, deduplicationKey, subject }: Notice,
): Promise<void> {
  if (!user.active || (user.accessLevel === 'maintenance' && !MAINTENANCE_SUBJECTS.includes(subject.kind))) return;
  const notification = await database
    .insertInto('notifications')
    .values({ userId: user.id, deduplicationKey, subject, ...formatMessage(user.language, key, values) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!notification) return;

  await sql`SELECT pg_notify(${NOTIFICATION_CHANNEL}, ${user.id})`.execute(database);
  await enqueueJob(database, relayNotificationJob, notification, { delayMs: RELAY_DELAY_MS });
  if (canManage(user.role)) await enqueueJob(database, emailNotificationJob, notification, { delayMs: EMAIL_DELAY_MS });
}

export async function notifyUserById(
  database: Database,
  companyId: string,
  userId: string | null,
  notice: Notice,
): Promise<void> {
  if (userId === null) return;
  const user = await database
    .selectFrom('users')
    .selectAll()
    .where((where) => where.and({ id: userId, companyId }))
    .executeTakeFirst();
  if (user) await notifyUser(database, user, notice);
}

export async function notifyManagers(database: Database, companyId: string, notice: Notice): Promise<void> {
  const managers = await database
    .selectFrom('users')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('role', 'in', MANAGING_ROLES)
    .execute();
  for (const manager of managers) await notifyUser(database, manager, notice);
}
