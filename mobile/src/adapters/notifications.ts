import { notificationSubjectSchema, pushTokenSchema, SECOND_MS, type PushToken } from '@dutyline/core';
import * as Notifications from 'expo-notifications';
import { runInBackground, type Logger } from '../utils/logging';
import type { DeviceClock, LocalNotification, LocalNotifications, ScheduledNotification } from './types';

const OVERDUE_MS = 5 * SECOND_MS;

function getChannelId({ isSilent }: LocalNotification): string {
  return isSilent ? 'silent' : 'alerts';
}

/** Only the notifications of `replaceScheduled` have `atMs`. */
function buildContent(
  { title, body, subject, isSilent }: LocalNotification,
  atMs = 0,
): Notifications.NotificationContentInput {
  return {
    title,
    body,
    sound: !isSilent,
    // At the default level, iOS withholds a notification during a Focus and for the scheduled summary.
    interruptionLevel: isSilent ? 'passive' : 'timeSensitive',
    data: { subject, isSilent: Boolean(isSilent), atMs },
  };
}

async function postNotification(notification: LocalNotification, atMs?: number): Promise<void> {
  const channelId = getChannelId(notification);
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: buildContent(notification, atMs),
    trigger:
      atMs === undefined
        ? { channelId }
        : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: atMs, channelId },
  });
}

async function scheduleAfterDelay(notification: LocalNotification, delayMs: number): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: buildContent(notification),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: delayMs / SECOND_MS,
      channelId: getChannelId(notification),
    },
  });
  await Notifications.dismissNotificationAsync(notification.id);
}

/** Without the exact alarm permission, Android can deliver a scheduled notification up to an hour late. */
async function presentIfUndelivered(notifications: ScheduledNotification[]): Promise<void> {
  const pendingIds = (await Notifications.getAllScheduledNotificationsAsync()).map((request) => request.identifier);
  for (const notification of notifications.filter(({ id }) => pendingIds.includes(id))) {
    await Notifications.cancelScheduledNotificationAsync(notification.id);
    await postNotification(notification);
  }
}

/** Rejects in a build without push credentials. */
export async function getNativePushToken(): Promise<PushToken> {
  const nativeToken = await Notifications.getDevicePushTokenAsync();
  return pushTokenSchema.parse({ platform: nativeToken.type, token: nativeToken.data });
}

export function createNativeNotifications(clock: DeviceClock, logger: Logger): LocalNotifications {
  let scheduled: ScheduledNotification[] = [];

  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldSetBadge: false,
      shouldPlaySound: !request.content.data?.isSilent,
    }),
  });
  clock.subscribeToTicks(() => {
    const overdue = scheduled.filter(({ atMs }) => atMs + OVERDUE_MS < clock.now());
    if (overdue.length === 0) return;
    scheduled = scheduled.filter((notification) => !overdue.includes(notification));
    runInBackground(logger, 'presenting overdue notifications', presentIfUndelivered(overdue));
  });

  return {
    async createChannels(names) {
      await Notifications.setNotificationChannelAsync('alerts', {
        name: names.alerts,
        importance: Notifications.AndroidImportance.HIGH,
      });
      await Notifications.setNotificationChannelAsync('silent', {
        name: names.silent,
        importance: Notifications.AndroidImportance.LOW,
        sound: null,
      });
    },
    present: (notification) => postNotification(notification),
    async replaceScheduled(notifications) {
      for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (Number(content.data?.atMs) > clock.now()) await Notifications.cancelScheduledNotificationAsync(identifier);
      }
      scheduled = [...scheduled.filter(({ atMs }) => atMs <= clock.now()), ...notifications];
      for (const notification of notifications)
        await postNotification(notification, Math.max(notification.atMs, clock.now() + 2 * SECOND_MS));
    },
    scheduleAfterDelay,
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToTaps(listener) {
      const handleResponse = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(notificationSubjectSchema.safeParse(response.notification.request.content.data?.subject).data);
      };
      // The tap that launched the app precedes this subscription.
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
