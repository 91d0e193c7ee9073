import { buildPushMessage, getSilenceReason } from '@dutyline/core';
import type { Job } from '../infrastructure/jobs/jobQueue';
import { findCurrentStatus, findUnreceivedNotification } from './queries';

const MAX_ATTEMPT_COUNT = 10;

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
    const message = buildPushMessage(notification);
    if (notification.subject.kind === 'ownMessage')
      message.isSilent = getSilenceReason(await findCurrentStatus(database, notification.userId)) !== null;
    for (const pushToken of pushTokens) await pushRelay.sendPush(pushToken, message);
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
