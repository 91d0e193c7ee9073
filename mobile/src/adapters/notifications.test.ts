import { MINUTE_MS, SECOND_MS } from '@dutyline/core';
import * as Notifications from 'expo-notifications';
import { createNativeNotifications, getNativePushToken } from './notifications';
import { FakeClock } from './testing/FakeClock';
import { FakeLogger } from './testing/FakeLogger';
import { flushPromises } from './testing/flushPromises';
import type { LocalNotifications } from './types';

/** The requests that the system has not delivered, by identifier. */
const mockPendingRequests = new Map<string | undefined, Notifications.NotificationRequestInput>();
let mockLastResponse: object | null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(
    async (request) => request.trigger.date && mockPendingRequests.set(request.identifier, request),
  ),
  getAllScheduledNotificationsAsync: async () => [...mockPendingRequests.values()],
  cancelScheduledNotificationAsync: async (identifier: string) => mockPendingRequests.delete(identifier),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const WARNING = { id: 'drive-30', title: '30 minutes left', body: 'Plan your stop.' };

let clock: FakeClock;
let notifications: LocalNotifications;

beforeEach(() => {
  jest.clearAllMocks();
  mockPendingRequests.clear();
  mockLastResponse = null;
  clock = new FakeClock();
  notifications = createNativeNotifications(clock, new FakeLogger());
});

function listRequests() {
  return jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.map(([request]) => request);
}

function scheduleWarning(delayMs: number) {
  return notifications.replaceScheduled([{ ...WARNING, atMs: clock.now() + delayMs }]);
}

it('presents an alert with sound, also during a Focus', async () => {
  await notifications.present(WARNING);

  expect(listRequests()).toMatchObject([{ content: { sound: true, interruptionLevel: 'timeSensitive' } }]);
});

it('presents a silent notification without sound or interruption', async () => {
  await notifications.present({ ...WARNING, isSilent: true });

  expect(listRequests()).toMatchObject([{ content: { sound: false, interruptionLevel: 'passive' } }]);
});

it('posts to the channels that it creates', async () => {
  await notifications.createChannels({ alerts: 'Alerts', silent: 'Silent' });
  const createdChannels = jest
    .mocked(Notifications.setNotificationChannelAsync)
    .mock.calls.map(([channelId]) => ({ channelId }));

  await notifications.present(WARNING);
  await notifications.present({ ...WARNING, isSilent: true });

  expect(listRequests().map(({ trigger }) => trigger)).toEqual(createdChannels);
});

it('schedules an imminent warning 2 s ahead, because iOS refuses a past date', async () => {
  await scheduleWarning(1);

  expect(listRequests()).toMatchObject([{ trigger: { type: 'date', date: clock.now() + 2 * SECOND_MS } }]);
});

it('cancels a future warning that an earlier process scheduled', async () => {
  await scheduleWarning(MINUTE_MS);

  await createNativeNotifications(clock, new FakeLogger()).replaceScheduled([]);

  expect(mockPendingRequests.size).toBe(0);
});

it('does not cancel a warning that is due and not yet delivered', async () => {
  await scheduleWarning(MINUTE_MS);
  clock.advanceTime(MINUTE_MS);

  await notifications.replaceScheduled([]);

  expect(mockPendingRequests.has(WARNING.id)).toBe(true);
});

it('presents an overdue warning in place of its late alarm', async () => {
  await scheduleWarning(MINUTE_MS);

  clock.advanceTime(2 * MINUTE_MS);
  await flushPromises();

  expect(listRequests().at(-1)?.trigger).toEqual({ channelId: 'alerts' });
  expect(mockPendingRequests.size).toBe(0);
});

it('does not repeat a warning that the system delivered', async () => {
  await scheduleWarning(MINUTE_MS);
  mockPendingRequests.clear();

  clock.advanceTime(2 * MINUTE_MS);
  await flushPromises();

  expect(listRequests()).toHaveLength(1);
});

it('reports the tap that launched the app only once', () => {
  const subject = { kind: 'editRequest', id: 'request-id' };
  mockLastResponse = { notification: { request: { content: { data: { subject } } } } };
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[subject]]);
});

it('converts the native push token', async () => {
  const token = 'ab'.repeat(32);
  jest.mocked(Notifications.getDevicePushTokenAsync).mockResolvedValue({ type: 'ios', data: token });

  expect(await getNativePushToken()).toEqual({ platform: 'ios', token });
});

it('gives the reason for which there is no push token in a build without push credentials', async () => {
  jest.mocked(Notifications.getDevicePushTokenAsync).mockRejectedValue(new Error('FirebaseApp is not initialized'));

  await expect(getNativePushToken()).rejects.toThrow('not initialized');
});
