import { MINUTE_MS, SECOND_MS } from '@dutyline/core';
import { createStore } from 'zustand/vanilla';
import type { AppAdapters } from '../../adapters/types';
import { ConnectionError, describeFailure, type Failure } from '../../api/errors';
import { RetryingTask } from '../../utils/RetryingTask';
import { FAILED_ROWS_TOPIC, getQueueTopic } from '../records/queueRows';
import { QUEUE_NAMES, type QueueName } from '../records/types';
import type { Session } from '../session/Session';
import { HistoryLostError } from './checkpoints';
import { confirmClock } from './confirmClock';
import { QueueUploader, RowUploadError } from './QueueUploader';
import { recoverLostHistory } from './recoverLostHistory';
import { deleteExpiredSentRecords } from './sentRecords';
import type { UploadDependencies } from './uploadBatch';

/** The fallback for a change that no signal announced. */
const POLL_INTERVAL_MS = 30 * MINUTE_MS;
/** An upload whose response is lost causes a signal too, so retrying at every signal would loop. */
const MIN_SIGNAL_RETRY_INTERVAL_MS = 30 * SECOND_MS;

interface SyncStatus {
  /** False without a network, and after a request that did not reach the server. */
  isOnline: boolean;
  /** Why an upload or the pull fails although the server can be reached. */
  failure: Failure | null;
  lastPulledAtMs: number | null;
}

interface SyncDependencies extends Omit<UploadDependencies, 'adapters' | 'requestPull'> {
  adapters: Pick<
    AppAdapters,
    'clock' | 'connectivity' | 'httpClient' | 'lifecycle' | 'logger' | 'photoFiles' | 'pushGateway'
  >;
  session: Session;
  getSelectedVehicleId(): string | undefined;
}

/** Schedules the four upload queues and the pull of the server's changes, each with its own backoff. */
export class SyncEngine {
  readonly store = createStore<SyncStatus>(() => ({ isOnline: true, failure: null, lastPulledAtMs: null }));
  private readonly uploads: { queue: QueueName; uploader: QueueUploader; task: RetryingTask }[];
  private readonly pullTask: RetryingTask;
  private readonly failureByTask = new Map<string, Failure>();
  private lastSignalRetryMs = -Infinity;

  constructor(private readonly dependencies: SyncDependencies) {
    const uploadDependencies = { ...dependencies, requestPull: () => void this.pullTask.requestRun() };
    this.uploads = QUEUE_NAMES.map((queue) => {
      const uploader = new QueueUploader(uploadDependencies, queue, () => this.store.setState({ isOnline: true }));
      return { queue, uploader, task: this.createTask(`uploading queue ${queue}`, () => uploader.uploadRows()) };
    });
    this.pullTask = this.createTask('pulling changes', () => this.pullChanges(), POLL_INTERVAL_MS);
  }

  startSyncing(): void {
    const { adapters, database, session, tokens } = this.dependencies;
    adapters.clock.subscribeToTicks(() => void this.runDueTasks());
    adapters.connectivity.subscribe((isConnected) => this.handleNetworkChange(isConnected));
    adapters.lifecycle.subscribeToActivations(() => void this.syncNow());
    adapters.pushGateway.onChange(() => void this.handleChangeSignal());
    for (const { queue, task } of this.uploads) {
      database.subscribeToTopics([getQueueTopic(queue)], () => void task.requestRun());
      tokens.subscribeToNewTokens(() => void task.forceRun());
    }
    // An edit that the server refuses usually means that another phone changed the log.
    database.subscribeToTopics([FAILED_ROWS_TOPIC], () => void this.pullTask.requestRun());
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
    const tasks = this.listTasks();
    do {
      await Promise.all(tasks.map((task) => task.runIfDue()));
    } while (tasks.some((task) => task.isRunning()));
  }

  private listTasks(): RetryingTask[] {
    return [...this.uploads.map(({ task }) => task), this.pullTask];
  }

  private handleNetworkChange(isConnected: boolean): void {
    if (!isConnected) return this.store.setState({ isOnline: false });
    this.dependencies.feed.pageSize.resetLimit();
    for (const { uploader } of this.uploads) uploader.batchBytes.resetLimit();
    void this.syncNow();
  }

  /** A signal also proves that the server can be reached again, so the uploads need not wait for their backoff. */
  private handleChangeSignal(): Promise<void> {
    const elapsedMs = this.dependencies.adapters.clock.readElapsedMs();
    const hasRetriedRecently = elapsedMs - this.lastSignalRetryMs < MIN_SIGNAL_RETRY_INTERVAL_MS;
    if (this.store.getState().isOnline || hasRetriedRecently) return this.pullTask.requestRun();
    this.lastSignalRetryMs = elapsedMs;
    return this.syncNow();
  }

  private createTask(description: string, operation: () => Promise<void>, intervalMs?: number): RetryingTask {
    const runAndReport = async (): Promise<void> => {
      try {
        await operation();
        this.reportFailure(description, undefined);
      } catch (error) {
        if (error instanceof HistoryLostError) return this.recoverFrom(error);
        if (error instanceof ConnectionError) this.store.setState({ isOnline: false });
        else this.reportFailure(description, describeFailure(error instanceof RowUploadError ? error.cause : error));
        throw error;
      }
    };
    return new RetryingTask(this.dependencies.adapters, { description, operation: runAndReport, intervalMs });
  }

  private reportFailure(description: string, failure: Failure | undefined): void {
    if (failure) {
      this.failureByTask.set(description, failure);
      this.store.setState({ isOnline: true, failure });
    } else if (this.failureByTask.delete(description)) {
      const [remainingFailure = null] = this.failureByTask.values();
      this.store.setState({ failure: remainingFailure });
    }
  }

  private async recoverFrom(error: HistoryLostError): Promise<void> {
    const { adapters, database, feed } = this.dependencies;
    adapters.logger.logError('the server has lost history', error);
    await feed.runBetweenPages(() =>
      database.runTransaction((transaction) => recoverLostHistory(transaction, error.serverRequestCount)),
    );
    void this.syncNow();
  }

  private async pullChanges(): Promise<void> {
    const { adapters, clock, database, feed, session } = this.dependencies;
    await feed.pullChanges();
    // A phone in a truck also records with nobody signed in.
    if (!clock.isConfirmed() && this.dependencies.getSelectedVehicleId())
      await confirmClock(clock, adapters.httpClient);
    if (session.store.getState().account) this.store.setState({ isOnline: true, lastPulledAtMs: clock.now() });
    await session.deleteUnusedTokens();
    await deleteExpiredSentRecords(database, adapters.photoFiles, clock.now());
  }
}
