import { MINUTE_MS } from '@dutyline/core';
import type { i18n as I18n } from 'i18next';
import { createStore } from 'zustand/vanilla';
import type { AppAdapters } from '../../adapters/types';
import { RetryingTask } from '../../utils/RetryingTask';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import type { EngineLink } from '../engine-link/EngineLink';

interface LocationDependencies {
  adapters: Pick<AppAdapters, 'clock' | 'location' | 'logger'>;
  dutyTracker: DutyTracker;
  engineLink: EngineLink;
  i18n: I18n;
}

/** Runs location updates, which also keep the app alive in the background, only while the phone works for a truck. */
export class LocationTracker {
  readonly store = createStore(() => ({ hasStartFailed: false }));
  private isTracking: boolean | undefined;

  private readonly task: RetryingTask;

  constructor(private readonly dependencies: LocationDependencies) {
    // Starting fails without permission, and on Android while the app is in the background.
    this.task = new RetryingTask(dependencies.adapters, {
      description: 'updating location tracking',
      operation: () => this.updateTracking(),
      intervalMs: MINUTE_MS,
    });
  }

  startTracking(): void {
    const { adapters, dutyTracker, engineLink } = this.dependencies;
    adapters.location.subscribeToFixes(
      (coordinates) => void dutyTracker.observeInput({ type: 'locationFix', coordinates }),
    );
    adapters.clock.subscribeToTicks(() => void this.task.runIfDue());
    dutyTracker.store.subscribe(() => void this.retryNow());
    engineLink.store.subscribe(() => void this.retryNow());
    void this.retryNow();
  }

  /** Call it when a permission may have changed. */
  retryNow(): Promise<void> {
    return this.task.forceRun();
  }

  private async updateTracking(): Promise<void> {
    const { adapters, dutyTracker, engineLink } = this.dependencies;
    const { operatorStatus, isOperatingHere } = dutyTracker.store.getState();
    const { unit, isConnected } = engineLink.store.getState();
    // On duty with a paired unit, the process must stay alive to reconnect when the driver returns to the cab.
    const shouldTrack = isConnected || isOperatingHere || (operatorStatus === 'ON' && unit !== undefined);
    if (shouldTrack === this.isTracking) return;
    if (shouldTrack) await this.startUpdates();
    else await adapters.location.stopUpdates();
    this.isTracking = shouldTrack;
  }

  private async startUpdates(): Promise<void> {
    const { adapters, i18n } = this.dependencies;
    try {
      await adapters.location.startUpdates({ title: i18n.t('eld.service.title'), body: i18n.t('eld.service.body') });
      this.store.setState({ hasStartFailed: false });
    } catch (error) {
      this.store.setState({ hasStartFailed: true });
      throw error;
    }
  }
}
