import type { NotificationSubject } from '@dutyline/core';
import type {
  DeviceClock,
  LocalNotification,
  LocalNotifications,
  ScheduledNotification,
  Unsubscribe,
} from '@dutyline/mobile/src/adapters/types';
import { createStore } from 'zustand/vanilla';

/** The phone's notification centre. */
export class SimulatedNotifications implements LocalNotifications {
  /** Oldest first. As on a phone, a notification replaces an earlier one with its id. */
  readonly store = createStore<{ delivered: ScheduledNotification[] }>(() => ({ delivered: [] }));
  private scheduled: ScheduledNotification[] = [];
  private readonly tapListeners = new Set<(subject: NotificationSubject | undefined) => void>();

  constructor(private readonly clock: DeviceClock) {
    clock.subscribeToTicks(() => this.deliverDue());
  }

  async createChannels(): Promise<void> {
    // Channels exist only on Android.
  }

  async present(notification: LocalNotification): Promise<void> {
    this.store.setState(({ delivered }) => ({
      delivered: [...delivered.filter(({ id }) => id !== notification.id), { atMs: this.clock.now(), ...notification }],
    }));
  }

  async replaceScheduled(notifications: ScheduledNotification[]): Promise<void> {
    this.deliverDue();
    this.scheduled = notifications;
  }

  async dismissAll(): Promise<void> {
    this.store.setState({ delivered: [] });
  }

  subscribeToTaps(listener: (subject: NotificationSubject | undefined) => void): Unsubscribe {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  tapNotification(subject: NotificationSubject | undefined): void {
    this.tapListeners.forEach((listener) => listener(subject));
  }

  private deliverDue(): void {
    const nowMs = this.clock.now();
    for (const notification of this.scheduled.filter(({ atMs }) => atMs <= nowMs)) void this.present(notification);
    this.scheduled = this.scheduled.filter(({ atMs }) => atMs > nowMs);
  }
}
