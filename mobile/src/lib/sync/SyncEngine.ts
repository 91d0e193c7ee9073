import { canDrive, MINUTE_MS } from '@dutyline/core';
import { createStore } from 'zustand/vanilla';
import { ConnectionError } from '../../api/errors';
import type { BaseServices } from '../appServices';
import { pullLogChanges } from '../duty-log/pullLogChanges';
import { listAccounts } from '../session/sessionState';
import { QUEUE_NAMES, type QueueName } from './queuedRecords';
import { FAILED_ROWS_TOPIC, getQueueTopic } from './queueRows';
import { RetryingTask } from './RetryingTask';
import { createUploaders } from './uploaders';
import { uploadQueue } from './uploadQueue';

const PULL_INTERVAL_MS = MINUTE_MS;

interface SyncStatus {
  /** False without a network, and after a request that did not reach the API. */
  isOnline: boolean;
  lastPulledAtMs: number | null;
}

/** Schedules the four upload queues and the pull of the server's changes, each with its own backoff. */
export class SyncEngine {
  readonly store = createStore<SyncStatus>(() => ({ isOnline: true, lastPulledAtMs: null }));
  private readonly uploadTasks = new Map<QueueName, RetryingTask>();
  private readonly pullTask: RetryingTask;

  constructor(private readonly services: BaseServices) {
    const uploaders = createUploaders(services);
    for (const queue of QUEUE_NAMES)
      this.uploadTasks.set(
        queue,
        this.createTask(() => uploadQueue(services, uploaders, queue)),
      );
    this.pullTask = this.createTask(() => this.pullChanges(), PULL_INTERVAL_MS);
  }

  startSyncing(): void {
    const { adapters, database, session, tokens } = this.services;
    adapters.clock.subscribeToTicks(() => void this.runDueTasks());
    adapters.connectivity.subscribe((isConnected) => {
      if (isConnected) void this.syncNow();
      else this.store.setState({ isOnline: false });
    });
    for (const [queue, task] of this.uploadTasks) {
      database.subscribeToTopics([getQueueTopic(queue)], () => task.requestRun());
      tokens.subscribeToNewTokens(() => task.forceRun());
    }
    // An edit that the server refuses usually means that another phone changed the log.
    database.subscribeToTopics([FAILED_ROWS_TOPIC], () => this.pullTask.requestRun());
    session.store.subscribe((state, previousState) => {
      if (state.account?.user.id !== previousState.account?.user.id) void this.syncNow();
    });
  }

  /** Uploads and pulls at once, ignoring backoff. Resolves when each has succeeded or failed. */
  async syncNow(): Promise<void> {
    await Promise.all(this.listTasks().map((task) => task.forceRun()));
  }

  pullNow(): Promise<void> {
    return this.pullTask.forceRun();
  }

  /** Starts each task whose delay has elapsed, and resolves when no task is running. */
  async runDueTasks(): Promise<void> {
    await Promise.all(this.listTasks().map((task) => task.runIfDue()));
  }

  private listTasks(): RetryingTask[] {
    return [...this.uploadTasks.values(), this.pullTask];
  }

  private createTask(operation: () => Promise<void>, intervalMs?: number): RetryingTask {
    const reportFailure = (error: unknown): never => {
      if (error instanceof ConnectionError) this.store.setState({ isOnline: false });
      throw error;
    };
    return new RetryingTask(this.services.adapters.clock, () => operation().catch(reportFailure), intervalMs);
  }

  private async pullChanges(): Promise<void> {
    const { session, database, tokens, clock } = this.services;
    for (const { user } of listAccounts(session.store.getState())) {
      await session.refreshSnapshot(user.id);
      if (canDrive(user.role)) await pullLogChanges(database, tokens.createSender(user.id), user.id);
      this.store.setState({ isOnline: true, lastPulledAtMs: clock.now() });
    }
    await session.deleteUnusedTokens();
  }
}
