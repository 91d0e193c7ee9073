import {
  DAY_MS,
  formatTown,
  getLogDate,
  getLogSettings,
  getReminderRange,
  summarizeLog,
  type DriverSummary,
} from '@dutyline/core';
import { getCompany } from '../../accounts/companies/queries';
import type { Database } from '../../infrastructure/database/connection';
import { matchAny } from '../../infrastructure/database/expressions';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { listTimelineEvents } from '../../logbook/duty-log/eventQueries';
import { readDriverLocations } from '../locations/readDriverLocations';

export async function countOpenFindings(database: Database, driverIds: string[]): Promise<Map<string | null, number>> {
  const rows = await database
    .selectFrom('findings')
    .select(({ fn }) => ['driverId', fn.countAll<number>().as('findingCount')])
    .where('driverId', '=', matchAny(driverIds))
    .where('state', '=', 'open')
    .groupBy('driverId')
    .execute();
  return new Map(rows.map(({ driverId, findingCount }) => [driverId, findingCount]));
}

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
  const [eventsByDriverId, locationByDriverId, findingCountById] = await Promise.all([
    listTimelineEvents(database, driverIds, { startMs, endMs: nowMs }),
    readDriverLocations(database, companyId, driverIds),
    countOpenFindings(database, driverIds),
  ]);

  return drivers.map((driver) => {
    const location = locationByDriverId.get(driver.id);
    return {
      driver,
      lastSyncedAt: driver.lastSyncedAt,
      vehicleId: location?.vehicleId ?? null,
      town: location?.coordinates ? formatTown(location.coordinates) : null,
      findingCount: findingCountById.get(driver.id) ?? 0,
      ...summarizeLog(eventsByDriverId.get(driver.id) ?? [], getLogSettings({ user: driver, company }), nowMs),
    };
  });
}
