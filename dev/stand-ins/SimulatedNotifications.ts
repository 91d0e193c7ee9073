import type { NotificationSubject } from '@dutyline/core';
import type {
  DeviceClock,
  LocalNotification,
  LocalNotifications,
  ScheduledNotification,
  Unsubscribe,
} from '@dutyline/mobile/src/adapters/types';
import { createStore } from 'zustand/vanilla';
import type { SimulatedClock } from '../simulators/SimulatedClock';

/** The phone's notification centre. */
export class SimulatedNotifications implements LocalNotifications {
  /** Oldest first. As on a phone, a notification replaces an earlier one with its id. */
  readonly store = createStore<{ delivered: ScheduledNotification[] }>(() => ({ delivered: [] }));
  private scheduled: ScheduledNotification[] = [];
  private readonly delayedById = new Map<string, { notification: LocalNotification; dueElapsedMs: number }>();
  private readonly tapListeners = new Set<(subject: NotificationSubject | undefined) => void>();

  /** The system delivers by `trueClock`, also while the app is suspended. */
  constructor(
    private readonly clock: DeviceClock,
    trueClock: SimulatedClock,
  ) {
    trueClock.subscribeToTicks(() => this.deliverDue());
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

  async scheduleAfterDelay(notification: LocalNotification, delayMs: number): Promise<void> {
    await this.cancel(notification.id);
    this.delayedById.set(notification.id, { notification, dueElapsedMs: this.clock.readElapsedMs() + delayMs });
  }

  async cancel(cancelledId: string): Promise<void> {
    const { delivered } = this.store.getState();
    this.delayedById.delete(cancelledId);
    if (delivered.some(({ id }) => id === cancelledId))
      this.store.setState({ delivered: delivered.filter(({ id }) => id !== cancelledId) });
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

    for (const { notification, dueElapsedMs } of this.delayedById.values()) {
      if (dueElapsedMs > this.clock.readElapsedMs()) continue;
      this.delayedById.delete(notification.id);
      void this.present(notification);
    }
  }
}
