import { evaluateLog, listUpcomingLimits, MINUTE_MS, toTimestamp, type Account } from '@dutyline/core';
import type { i18n as I18n } from 'i18next';
import type { AppAdapters, ScheduledNotification } from '../../adapters/types';
import { RetryingTask } from '../../utils/RetryingTask';
import type { LocalDatabase } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';
import { DRIVER_LOG_TOPICS, readRecentLog } from '../duty-log/readDriverLog';
import { enqueueRecord } from '../records/queueRows';
import type { Session } from '../session/Session';
import { listDriverAccounts } from '../session/sessionState';
import type { AppClock } from '../time/AppClock';
import { buildHosWarnings } from './hosWarnings';

interface MonitorDependencies {
  adapters: Pick<AppAdapters, 'clock' | 'createUuid' | 'logger' | 'notifications'>;
  clock: AppClock;
  database: LocalDatabase;
  i18n: I18n;
  session: Session;
}

/** Finds the changes that come from time alone, such as a completed split sleeper pair. */
const REVIEW_INTERVAL_MS = 5 * MINUTE_MS;

/** Keeps the local warnings in step with the log, and tells the server as soon as the violations change. */
export class HosMonitor {
  readonly task: RetryingTask;
  private nextLimitMs = Infinity;

  constructor(private readonly dependencies: MonitorDependencies) {
    this.task = new RetryingTask(dependencies.adapters, {
      description: 'reviewing the hours',
      operation: () => this.reviewLogs(),
      intervalMs: REVIEW_INTERVAL_MS,
    });
  }

  startMonitoring(): void {
    const { adapters, clock, database, session } = this.dependencies;
    adapters.clock.subscribeToTicks(() =>
      clock.now() > this.nextLimitMs ? this.task.requestRun() : this.task.runIfDue(),
    );
    database.subscribeToTopics(DRIVER_LOG_TOPICS, () => void this.task.requestRun());
    session.store.subscribe(() => void this.task.requestRun());
    this.dependencies.i18n.on('languageChanged', () => void this.task.requestRun());
  }

  private async reviewLogs(): Promise<void> {
    const { adapters, clock, session } = this.dependencies;
    const state = session.store.getState();
    this.nextLimitMs = Infinity;
    const warnings = (await Promise.all(listDriverAccounts(state).map((account) => this.reviewLog(account)))).flat();
    const deviceOffsetMs = adapters.clock.now() - clock.now();
    const futureWarnings = warnings
      .filter(({ atMs }) => atMs > clock.now())
      .map((warning) => ({ ...warning, atMs: warning.atMs + deviceOffsetMs }));
    await adapters.notifications.replaceScheduled(state.isInspecting ? [] : futureWarnings);
  }

  private async reviewLog({ user, company }: Account): Promise<ScheduledNotification[]> {
    const { database, clock, i18n } = this.dependencies;
    const { events, hasHistory } = await database.runTransaction((reader) =>
      readRecentLog(reader, user.id, clock.now()),
    );
    if (user.exemptFlag || !hasHistory) return [];

    const nowMs = clock.now();
    const { violations, currentEvent } = evaluateLog(events, company, nowMs);
    // From 1 ms earlier, so that a limit reached at this instant still triggers the review that finds its violation.
    const limits = listUpcomingLimits(events, company, nowMs - 1);
    this.nextLimitMs = Math.min(this.nextLimitMs, ...limits.map(({ atMs }) => atMs));
    // A full disk must not cancel the warnings.
    await this.reportViolations(user.id, JSON.stringify(violations)).catch((error: unknown) =>
      this.dependencies.adapters.logger.logError('queueing a watermark failed', error),
    );
    return buildHosWarnings(i18n.t, user, currentEvent?.status, limits);
  }

  /** Queues an empty batch when the violations differ from those last reported. Its watermark lets the server see them. */
  private reportViolations(driverId: string, violationsJson: string): Promise<void> {
    const { adapters, database, clock } = this.dependencies;
    const reportedViolations = new StoredValue<string>(`reportedViolations.${driverId}`);
    return database.runTransaction(async (transaction) => {
      if (violationsJson === ((await reportedViolations.read(transaction)) ?? '[]')) return;
      await reportedViolations.write(transaction, violationsJson);
      await enqueueRecord(transaction, {
        kind: 'watermark',
        ownerId: driverId,
        recordId: adapters.createUuid(),
        occurredAt: toTimestamp(clock.now()),
        payload: null,
      });
    });
  }
}
