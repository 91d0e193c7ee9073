import { buildTimeline, findLogProblems } from '../duty-log';
import { sumDrivingOverLimitMs } from '../hos';
import { isRestStatus, type FindingEvidence } from '../schemas';
import {
  addDays,
  DAY_MS,
  getDayInterval,
  getLogDate,
  getLogDayAt,
  HOUR_MS,
  listDates,
  MINUTE_MS,
  toTimestamp,
} from '../time';
import { buildDriverFinding } from './buildDriverFinding';
import type { DriverRecords, DriverReview, FindingDraft } from './types';

/** The time in which a driver certifies a day before the office sees it. */
export const CERTIFICATION_GRACE_MS = DAY_MS;
/** A phone with a signal syncs at least every 30 minutes. */
export const PHONE_TIMEOUT_MS = 3 * HOUR_MS;

function findVehicleIdAt({ entries }: DriverReview, atMs: number): string | null {
  return entries.findLast(({ startMs }) => startMs <= atMs)?.event.vehicleId ?? null;
}

export function listViolationFindings(review: DriverReview): FindingDraft[] {
  const { violations, hosLog } = review;
  const activeViolations = violations.filter(({ state }) => state !== 'withdrawn');

  return activeViolations.map((violation) => {
    const { id, rule, startedAt, state, startedWhileStopped = false } = violation;
    return buildDriverFinding(
      review,
      id,
      { startAt: startedAt, vehicleId: findVehicleIdAt(review, Date.parse(startedAt)) },
      {
        kind: 'violation',
        rule,
        overMinutes: Math.max(1, Math.round(sumDrivingOverLimitMs(hosLog, violation) / MINUTE_MS)),
        isAcknowledged: state === 'acknowledged',
        startedWhileStopped,
      },
    );
  });
}

/** The days off after a driver's last status are certified when the driver returns, so they are not checked yet. */
function listCheckedDates({ driver, entries, firstDate, settings, completeUntilMs, nowMs }: DriverReview): string[] {
  const lastEntry = entries.at(-1);
  if (!lastEntry) return [];
  const lastContactMs = Math.max(completeUntilMs, driver.lastSyncedAt ? Date.parse(driver.lastSyncedAt) : 0);
  const checkedUntilMs = isRestStatus(lastEntry.status)
    ? getLogDayAt(lastEntry.startMs, settings).endMs
    : lastContactMs;
  return listDates(firstDate, addDays(getLogDate(Math.min(nowMs, checkedUntilMs), settings), -1));
}

export function listDayFindings(review: DriverReview): FindingDraft[] {
  const { events, settings, nowMs } = review;
  const { uncertifiedDates, incompleteDays } = findLogProblems(events, listCheckedDates(review), settings, nowMs);
  const buildDayFinding = (date: string, evidence: FindingEvidence): FindingDraft => {
    const { startMs, endMs } = getDayInterval(date, settings);
    return buildDriverFinding(
      review,
      date,
      { startAt: toTimestamp(startMs), vehicleId: findVehicleIdAt(review, endMs - 1) },
      evidence,
    );
  };
  const overdueDates = uncertifiedDates.filter(
    (date) => getDayInterval(date, settings).endMs + CERTIFICATION_GRACE_MS <= nowMs,
  );
  return [
    ...overdueDates.map((date) => buildDayFinding(date, { kind: 'uncertified_log' })),
    ...incompleteDays.map(({ date, fields }) => buildDayFinding(date, { kind: 'missing_field', fields })),
  ];
}

/** Returns when the phone counts as offline unless it syncs first, or Infinity for a driver who is not on duty. */
export function getOfflineDeadlineMs({ driver, events }: DriverRecords): number {
  const lastStatus = buildTimeline(events).at(-1);
  const isOnDuty = lastStatus !== undefined && !isRestStatus(lastStatus.status);
  return driver.active && driver.lastSyncedAt && isOnDuty
    ? Date.parse(driver.lastSyncedAt) + PHONE_TIMEOUT_MS
    : Infinity;
}

export function listOfflineFindings(review: DriverReview): FindingDraft[] {
  const {
    driver: { lastSyncedAt },
    nowMs,
  } = review;
  if (!lastSyncedAt || nowMs < getOfflineDeadlineMs(review)) return [];
  return [
    buildDriverFinding(
      review,
      lastSyncedAt,
      { startAt: lastSyncedAt, vehicleId: findVehicleIdAt(review, nowMs) },
      { kind: 'device_offline', device: 'phone' },
    ),
  ];
}
