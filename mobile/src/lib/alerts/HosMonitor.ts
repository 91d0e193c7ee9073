import {
  evaluateLog,
  findOpenShortHaulShift,
  getLogSettings,
  listUpcomingLimits,
  MINUTE_MS,
  SECOND_MS,
  toTimestamp,
  type Account,
  type HosViolation,
  type ShortHaulShift,
  type User,
} from '@dutyline/core';
import isDeepEqual from 'fast-deep-equal';
import type { i18n as I18n } from 'i18next';
import type { AppAdapters, LocalNotification, ScheduledNotification } from '../../adapters/types';
import { RetryingTask } from '../../utils/RetryingTask';
import type { LocalDatabase } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';
import { DRIVER_LOG_TOPICS, readRecentLog } from '../duty-log/readDriverLog';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import { enqueueRecord } from '../records/queueRows';
import type { Session } from '../session/Session';
import { listDriverAccounts } from '../session/sessionState';
import type { AppClock } from '../time/AppClock';
import {
  buildFullLogNotice,
  buildHosWarnings,
  buildReturnWarnings,
  buildViolationNotice,
  NEAR_LIMIT_MS,
} from './hosWarnings';

interface MonitorDependencies {
  adapters: Pick<AppAdapters, 'clock' | 'createUuid' | 'lifecycle' | 'logger' | 'notifications'>;
  clock: AppClock;
  database: LocalDatabase;
  dutyTracker: DutyTracker;
  i18n: I18n;
  session: Session;
}

/** Finds the changes that come from time alone, such as a completed split sleeper pair. */
const REVIEW_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_WARNING_ERROR_MS = 10 * SECOND_MS;

/** Reschedules the local warnings when the log changes, and tells the server as soon as the violations change. */
export class HosMonitor {
  readonly task: RetryingTask;
  private nextLimitMs = Infinity;
  /** The system delivers scheduled warnings by the wall clock, so they move when this changes. */
  private wallOffsetMs = 0;
  private isStoppedNearLimit = false;
  private scheduledIds = new Set<string>();
  private readonly noticeListeners = new Set<(notice: LocalNotification) => void>();

  constructor(private readonly dependencies: MonitorDependencies) {
    this.task = new RetryingTask(dependencies.adapters, {
      description: 'reviewing the hours',
      operation: () => this.reviewLogs(),
      intervalMs: REVIEW_INTERVAL_MS,
    });
  }

  startMonitoring(): void {
    const { adapters, clock, database, dutyTracker, session } = this.dependencies;
    adapters.clock.subscribeToTicks(() => {
      const hasWallClockChanged =
        Math.abs(adapters.clock.now() - clock.now() - this.wallOffsetMs) > MAX_WARNING_ERROR_MS;
      return hasWallClockChanged || clock.now() > this.nextLimitMs ? this.task.requestRun() : this.task.runIfDue();
    });
    // A warning that was scheduled before the user allowed exact alarms stays inexact until it is scheduled again.
    adapters.lifecycle.subscribeToActivations(() => void this.task.requestRun());
    database.subscribeToTopics(DRIVER_LOG_TOPICS, () => void this.task.requestRun());
    session.store.subscribe(() => void this.task.requestRun());
    dutyTracker.store.subscribe(({ isStoppedInDriving }, previous) => {
      if (isStoppedInDriving !== previous.isStoppedInDriving) void this.task.requestRun();
    });
    this.dependencies.i18n.on('languageChanged', () => void this.task.requestRun());
  }

  /** Calls `listener` with a notice that could not be scheduled, as when a drive starts past a limit. */
  subscribeToNotices(listener: (notice: LocalNotification) => void): void {
    this.noticeListeners.add(listener);
  }

  private async reviewLogs(): Promise<void> {
    const { adapters, clock, session } = this.dependencies;
    const state = session.store.getState();
    this.nextLimitMs = Infinity;
    const warningsByDriver = await Promise.all(listDriverAccounts(state).map((account) => this.reviewLog(account)));
    const warnings = warningsByDriver.flat();
    this.wallOffsetMs = adapters.clock.now() - clock.now();
    const futureWarnings = warnings
      .filter(({ atMs }) => atMs > clock.now())
      .map((warning) => ({ ...warning, atMs: warning.atMs + this.wallOffsetMs }));
    this.scheduledIds = new Set(futureWarnings.map(({ id }) => id));
    await adapters.notifications.replaceScheduled(state.isInspecting ? [] : futureWarnings);
  }

  private async reviewLog({ user, company }: Account): Promise<ScheduledNotification[]> {
    const { database, clock, dutyTracker, i18n } = this.dependencies;
    const { events, hasHistory } = await database.runTransaction((reader) =>
      readRecentLog(reader, user.id, clock.now()),
    );
    if (!hasHistory) return [];
    const settings = getLogSettings({ user, company });

    const nowMs = clock.now();
    const { violations, currentEvent } = evaluateLog(events, settings, nowMs);
    // From 1 ms earlier, so that a limit reached at this instant still triggers the review that finds its violation.
    const limits = listUpcomingLimits(events, settings, nowMs - 1);
    this.nextLimitMs = Math.min(this.nextLimitMs, ...limits.map(({ atMs }) => atMs));
    // A drive that starts past a limit has no violation at its first instant.
    if (currentEvent?.status === 'D' && Date.parse(currentEvent.startAt) === nowMs) this.nextLimitMs = nowMs;

    const shift = findOpenShortHaulShift(events, settings, nowMs);
    const mustReturn = shift?.isOnDuty && shift.fullLogReason === null;
    if (mustReturn) this.nextLimitMs = Math.min(this.nextLimitMs, shift.returnByMs);

    try {
      await this.reportViolations(user, violations);
      if (shift) await this.reportFullLog(user, shift);
    } catch (error) {
      // A full disk must not cancel the warnings.
      this.dependencies.adapters.logger.logError('queueing a watermark failed', error);
    }

    const { operatorId, isStoppedInDriving } = dutyTracker.store.getState();
    const isStopped = isStoppedInDriving && operatorId === user.id;
    if (operatorId === user.id)
      this.announceStopNearLimit(user, isStopped && limits.some(({ atMs }) => atMs - nowMs <= NEAR_LIMIT_MS));
    const warnings = buildHosWarnings(i18n.t, user, { status: currentEvent?.status, isStopped }, limits);
    return mustReturn ? [...warnings, ...buildReturnWarnings(i18n.t, user, shift)] : warnings;
  }

  /** Stores what is reported and queues an empty batch, whose watermark lets the server see it too. */
  private queueWatermark(driver: User, storedReport: StoredValue<string>, report: string): Promise<void> {
    const { adapters, database, clock } = this.dependencies;
    return database.runTransaction(async (transaction) => {
      await storedReport.write(transaction, report);
      await enqueueRecord(transaction, {
        kind: 'watermark',
        ownerId: driver.id,
        recordId: adapters.createUuid(),
        occurredAt: toTimestamp(clock.now()),
        payload: null,
      });
    });
  }

  private async reportFullLog(driver: User, shift: ShortHaulShift): Promise<void> {
    const { database, i18n } = this.dependencies;
    if (shift.fullLogReason === null) return;
    const notice = buildFullLogNotice(i18n.t, driver, shift);
    const storedNoticeId = new StoredValue<string>(`reportedFullLog.${driver.id}`);
    if ((await storedNoticeId.read(database)) === notice.id) return;
    const wasDelivered = shift.fullLogReason === 'hours' && this.scheduledIds.has(notice.id);
    if (!wasDelivered) this.noticeListeners.forEach((listener) => listener(notice));
    await this.queueWatermark(driver, storedNoticeId, notice.id);
  }

  private async reportViolations(driver: User, violations: HosViolation[]): Promise<void> {
    const { database } = this.dependencies;
    const storedViolations = new StoredValue<string>(`reportedViolations.${driver.id}`);
    const reportedViolations: HosViolation[] = JSON.parse((await storedViolations.read(database)) ?? '[]');
    if (isDeepEqual(violations, reportedViolations)) return;

    for (const violation of violations) {
      if (!reportedViolations.some((reported) => isDeepEqual(reported, violation)))
        this.announceViolation(driver, violation);
    }
    await this.queueWatermark(driver, storedViolations, JSON.stringify(violations));
  }

  private announceStopNearLimit(driver: User, isStoppedNearLimit: boolean): void {
    const { t } = this.dependencies.i18n;
    const isNewStop = isStoppedNearLimit && !this.isStoppedNearLimit;
    this.isStoppedNearLimit = isStoppedNearLimit;
    if (!isNewStop) return;
    const notice = {
      id: 'stoppedNearLimit',
      title: t('warnings.stoppedTitle'),
      body: t('warnings.stoppedBody', { name: driver.firstName }),
    };
    this.noticeListeners.forEach((listener) => listener({ ...notice, subject: { kind: 'hours', id: driver.id } }));
  }

  private announceViolation(driver: User, violation: HosViolation): void {
    const { clock, i18n } = this.dependencies;
    const notice = buildViolationNotice(i18n.t, driver, violation);
    const hasJustStarted = clock.now() - Date.parse(violation.startedAt) <= REVIEW_INTERVAL_MS;
    if (hasJustStarted && !this.scheduledIds.has(notice.id))
      this.noticeListeners.forEach((listener) => listener(notice));
  }
}
