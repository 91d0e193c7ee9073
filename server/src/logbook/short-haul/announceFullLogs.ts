import {
  countFullLogDays,
  DAY_MS,
  FULL_LOG_PERIOD_DAY_COUNT,
  getFullLogKey,
  getFullName,
  listFullLogDates,
  listShortHaulShifts,
} from '@dutyline/core';
import { notifyManagers, notifyUser } from '../../notifications/notifyUsers';
import type { LogTransaction } from '../duty-log/changeDriverLog';
import { listDriverTimeline } from '../duty-log/eventQueries';

/** A phone can be offline for the days of a cycle. Older shifts are only in the report. */
const MAX_SHIFT_AGE_MS = 8 * DAY_MS;

/** Tells the driver and the managers, once, about each short-haul shift that needed a full log by `completeUntilAt`. */
export async function announceFullLogs(
  { transaction, driver, settings }: LogTransaction,
  completeUntilAt: string,
): Promise<void> {
  const endMs = Date.parse(completeUntilAt);
  const sinceMs = endMs - MAX_SHIFT_AGE_MS;
  if (!settings.periods.some((period) => period.rules.shortHaul && period.endMs > sinceMs)) return;

  const startMs = sinceMs - FULL_LOG_PERIOD_DAY_COUNT * DAY_MS;
  const events = await listDriverTimeline(transaction, driver.id, { startMs, endMs });
  const fullLogDates = listFullLogDates(events, settings, endMs);
  for (const shift of listShortHaulShifts(events, settings, endMs)) {
    if (shift.fullLogReason === null || shift.endMs < sinceMs) continue;
    const notice = {
      key: shift.fullLogReason === 'radius' ? 'shortHaulRadius' : 'shortHaulHours',
      values: { driverName: getFullName(driver), dayCount: countFullLogDays(fullLogDates, shift.date) },
      deduplicationKey: getFullLogKey(driver.id, shift),
    } as const;
    await notifyUser(transaction, driver, { ...notice, subject: { kind: 'ownLog', id: driver.id, date: shift.date } });
    await notifyManagers(transaction, driver.companyId, {
      ...notice,
      subject: { kind: 'driverLog', id: driver.id, date: shift.date },
    });
  }
}
