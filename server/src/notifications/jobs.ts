import { pushMessageSchema, type PushMessage } from '@dutyline/core';
import type { Database } from '../database/connection';
import type { Job } from '../jobs/jobQueue';

const MAX_ATTEMPT_COUNT = 10;

function findUnreceivedNotification(
  database: Database,
  id: string,
): Promise<(PushMessage & { userId: string; email: string }) | undefined> {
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

/** Reaches a closed app through the operator's relay. */
export const relayNotificationJob: Job<{ id: string }> = {
  name: 'relayNotification',
  maxAttemptCount: MAX_ATTEMPT_COUNT,
  async run({ database, pushRelay }, { id }) {
    const notification = await findUnreceivedNotification(database, id);
    if (!notification || !pushRelay) return;
    const pushTokens = await database
      .selectFrom('pushTokens')
      .select(['platform', 'token'])
      .where('userId', '=', notification.userId)
      .execute();
    for (const pushToken of pushTokens) await pushRelay.sendPush(pushToken, pushMessageSchema.parse(notification));
  },
};

export const emailNotificationJob: Job<{ id: string }> = {
  name: 'emailNotification',
  maxAttemptCount: MAX_ATTEMPT_COUNT,
  async run({ database, mailer }, { id }) {
    const notification = await findUnreceivedNotification(database, id);
    if (notification)
      await mailer?.sendMail({
        to: notification.email,
        subject: `Dutyline: ${notification.title}`,
        text: notification.body,
      });
  },
};
