import type { i18n as I18n } from 'i18next';
import { createStore } from 'zustand/vanilla';
import type { AppAdapters } from '../../adapters/types';
import { runInBackground } from '../../utils/logging';
import { RetryingTask } from '../../utils/RetryingTask';
import type { LocalDatabase } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import type { EngineLink } from '../engine-link/EngineLink';
import { planBackgroundWork, type BackgroundPlan } from './planBackgroundWork';

interface ServiceDependencies {
  adapters: Pick<AppAdapters, 'clock' | 'lifecycle' | 'location' | 'logger'>;
  database: LocalDatabase;
  dutyTracker: DutyTracker;
  engineLink: EngineLink;
  i18n: I18n;
}

export interface BackgroundStatus {
  state: 'stopped' | 'running' | 'failed';
  /** The driver's choice. It lasts until the truck next moves with this phone linked. */
  isTurnedOff: boolean;
}

const storedIsTurnedOff = new StoredValue<boolean>('isBackgroundRecordingOff');

/** Keeps the process alive and ticking with the screen off, and uses GPS only while the truck can move. */
export class BackgroundService {
  readonly store = createStore<BackgroundStatus>(() => ({ state: 'stopped', isTurnedOff: false }));
  private readonly task: RetryingTask;
  /** What the system is known to be doing. */
  private appliedPlan: Partial<BackgroundPlan> = {};

  constructor(private readonly dependencies: ServiceDependencies) {
    this.task = new RetryingTask(dependencies.adapters, {
      description: 'updating the background service',
      operation: () => this.applyPlan(),
    });
  }

  async startService(): Promise<void> {
    const { adapters, database, dutyTracker, engineLink } = this.dependencies;
    this.store.setState({ isTurnedOff: (await storedIsTurnedOff.read(database)) ?? false });
    adapters.clock.subscribeToTicks(() => void this.task.runIfDue());
    adapters.lifecycle.subscribeToActivations(() => void this.restartService());
    engineLink.store.subscribe(() => void this.task.forceRun());
    dutyTracker.store.subscribe(({ isMoving }) => {
      if (isMoving && this.store.getState().isTurnedOff)
        runInBackground(adapters.logger, 'turning the background service on', this.setTurnedOff(false));
      void this.task.forceRun();
    });
    void this.task.forceRun();
  }

  /** Starts everything again, because the system can have ended it or a permission can have changed. */
  restartService(): Promise<void> {
    this.appliedPlan = {};
    return this.task.forceRun();
  }

  async setTurnedOff(isTurnedOff: boolean): Promise<void> {
    this.store.setState({ isTurnedOff });
    await this.task.forceRun();
    await this.dependencies.database.runTransaction((transaction) => storedIsTurnedOff.write(transaction, isTurnedOff));
  }

  private async applyPlan(): Promise<void> {
    const { adapters, dutyTracker, engineLink } = this.dependencies;
    const { unit, isConnected } = engineLink.store.getState();
    const { needsService, needsGps } = planBackgroundWork({
      ...dutyTracker.store.getState(),
      isPaired: unit !== undefined,
      isConnected,
      isTurnedOff: this.store.getState().isTurnedOff,
    });
    const { appliedPlan } = this;

    // GPS is switched also when the service cannot start, because the process can keep running without it.
    try {
      if (needsService !== appliedPlan.needsService) await this.switchService(needsService);
      appliedPlan.needsService = needsService;
    } catch (error) {
      appliedPlan.needsService = undefined;
      this.store.setState({ state: needsService ? 'failed' : 'stopped' });
      throw error;
    } finally {
      if (needsGps !== appliedPlan.needsGps) await adapters.location.setHighAccuracy(needsGps);
      appliedPlan.needsGps = needsGps;
    }
  }

  private async switchService(isEnabled: boolean): Promise<void> {
    const { adapters, i18n } = this.dependencies;
    adapters.lifecycle.setWakeUpsEnabled(isEnabled);
    if (isEnabled)
      await adapters.location.startUpdates({ title: i18n.t('eld.service.title'), body: i18n.t('eld.service.body') });
    else await adapters.location.stopUpdates();
    this.store.setState({ state: isEnabled ? 'running' : 'stopped' });
  }
}
