import { notificationSubjectSchema, pushTokenSchema, SECOND_MS, type PushToken } from '@dutyline/core';
import * as Notifications from 'expo-notifications';
import { runInBackground, type Logger } from '../utils/logging';
import type { DeviceClock, LocalNotification, LocalNotifications, ScheduledNotification } from './types';

const OVERDUE_MS = 5 * SECOND_MS;

async function postNotification(
  { id, title, body, subject, isSilent }: LocalNotification,
  atMs?: number,
): Promise<void> {
  const channelId = isSilent ? 'silent' : 'alerts';
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: !isSilent,
      // At the default level, iOS withholds a notification during a Focus and for the scheduled summary.
      interruptionLevel: isSilent ? 'passive' : 'timeSensitive',
      data: { subject, isSilent: Boolean(isSilent), atMs: atMs ?? 0 },
    },
    trigger:
      atMs === undefined
        ? { channelId }
        : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: atMs, channelId },
  });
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
