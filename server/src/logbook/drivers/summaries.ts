import { DAY_MS, getLogDate, getLogSettings, getReminderRange, summarizeLog, type DriverSummary } from '@dutyline/core';
import { getCompany } from '../../accounts/companies/queries';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { listTimelineEvents } from '../duty-log/eventQueries';

/** Computes the present status and remaining hours of each driver from the events uploaded so far. */
export async function summarizeDrivers(
  { database, clock }: ServerDependencies,
  companyId: string,
  drivers: UserRow[],
): Promise<DriverSummary[]> {
  const nowMs = clock.now();
  const company = await getCompany(database, companyId);
  const driverIds = drivers.map((driver) => driver.id);
  // Two days earlier than in UTC covers the log days of every terminal.
  const startMs = Date.parse(getReminderRange(getLogDate(nowMs, 'UTC')).firstDate) - 2 * DAY_MS;
  const eventsByDriverId = await listTimelineEvents(database, driverIds, { startMs, endMs: nowMs });

  return drivers.map((driver) => ({
    driver,
    lastSyncedAt: driver.lastSyncedAt,
    ...summarizeLog(eventsByDriverId.get(driver.id) ?? [], getLogSettings({ user: driver, company }), nowMs),
  }));
}
