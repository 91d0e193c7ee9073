import {
  DRIVING_ROLES,
  getDateRangeInterval,
  getLogSettings,
  type DateRange,
  type Interval,
  type LogSettings,
  type User,
} from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import { getCompany } from '../companies/queries';
import { listUsers } from './queries';

export interface DriverWithSettings {
  driver: UserRow;
  settings: LogSettings;
}

export async function readLogSettings(database: Database, user: User): Promise<LogSettings> {
  return getLogSettings({ user, company: await getCompany(database, user.companyId) });
}

/** Converts an inclusive range of the driver's log days to instants. */
export async function readLogInterval(
  database: Database,
  driver: User,
  { firstDate, lastDate }: DateRange,
): Promise<Interval> {
  return getDateRangeInterval(firstDate, lastDate, await readLogSettings(database, driver));
}

export async function listDriversWithSettings(
  database: Database,
  { companyId, driverId }: { companyId: string; driverId?: string },
): Promise<DriverWithSettings[]> {
  const company = await getCompany(database, companyId);
  const drivers = await listUsers(database, companyId, DRIVING_ROLES, driverId ? [driverId] : undefined);
  return drivers.map((driver) => ({ driver, settings: getLogSettings({ user: driver, company }) }));
}
