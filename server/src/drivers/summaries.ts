import { evaluateLog, HOS_LOOKBACK_MS, type DriverSummary } from '@dutyline/core';
import { getCompany } from '../companies/queries';
import type { ServerDependencies } from '../dependencies';
import { listTimelineEvents } from '../duty-log/eventQueries';
import type { UserRow } from '../users/queries';

/** Computes the present status and remaining hours of each driver from the events uploaded so far. */
export async function summarizeDrivers(
  { database, clock }: ServerDependencies,
  companyId: string,
  drivers: UserRow[],
): Promise<DriverSummary[]> {
  const nowMs = clock.now();
  const company = await getCompany(database, companyId);
  const driverIds = drivers.map((driver) => driver.id);
  const eventsByDriverId = await listTimelineEvents(database, driverIds, {
    startMs: nowMs - HOS_LOOKBACK_MS,
    endMs: nowMs,
  });
  return drivers.map((driver) => {
    const { currentEvent, remainingMs } = evaluateLog(eventsByDriverId.get(driver.id) ?? [], company, nowMs);
    return { driver, currentStatus: currentEvent ?? null, remainingMs, lastSyncedAt: driver.lastSyncedAt };
  });
}
