import {
  DRIVING_ROLES,
  getDateRangeInterval,
  getFullName,
  listDates,
  listDayHours,
  listImportedDates,
  type DateRange,
  type DriverDayHours,
} from '@dutyline/core';
import { getCompany } from '../../accounts/companies/queries';
import { listUsers } from '../../accounts/users/queries';
import { formatCsvNumber, type CsvRow } from '../../infrastructure/csv/writeCsv';
import type { Page } from '../../infrastructure/database/pagination';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { listDriverEvents } from '../duty-log/eventQueries';

const DRIVER_DAYS_PER_PAGE = 1000;

async function listDriverHours(
  { database, clock }: ServerDependencies,
  driverId: string,
  { firstDate, lastDate }: DateRange,
  timezone: string,
): Promise<DriverDayHours[]> {
  const events = await listDriverEvents(database, driverId, getDateRangeInterval(firstDate, lastDate, timezone));
  const importedDates = listImportedDates(events, timezone);
  const days = listDayHours(events, listDates(firstDate, lastDate), timezone, clock.now());
  return days.map((day) => ({ ...day, driverId, isImported: importedDates.includes(day.date) }));
}

/** Reads the days that have a log. `offset` counts drivers, so that no driver's days are on two pages. */
export async function readHoursPage(
  dependencies: ServerDependencies,
  companyId: string,
  range: DateRange,
  offset: number,
): Promise<Page<DriverDayHours>> {
  const { timezone } = await getCompany(dependencies.database, companyId);
  const drivers = await listUsers(dependencies.database, companyId, DRIVING_ROLES);
  const items: DriverDayHours[] = [];
  for (const [index, driver] of drivers.slice(offset).entries()) {
    if (items.length >= DRIVER_DAYS_PER_PAGE) return { items, nextOffset: offset + index };
    items.push(...(await listDriverHours(dependencies, driver.id, range, timezone)));
  }
  return { items, nextOffset: null };
}

export async function* listHoursRows(
  dependencies: ServerDependencies,
  companyId: string,
  range: DateRange,
): AsyncIterable<CsvRow> {
  yield [
    'Driver',
    'ELD username',
    'Date',
    'Driving hours',
    'On-duty hours including driving',
    'Driving minutes',
    'On-duty minutes including driving',
    'Miles',
    'Imported',
  ];
  const { timezone } = await getCompany(dependencies.database, companyId);
  for (const driver of await listUsers(dependencies.database, companyId, DRIVING_ROLES)) {
    const days = await listDriverHours(dependencies, driver.id, range, timezone);
    for (const { date, drivingMinutes, onDutyMinutes, miles, isImported } of days) {
      yield [
        getFullName(driver),
        driver.eldUsername,
        date,
        formatCsvNumber(drivingMinutes / 60, 2),
        formatCsvNumber(onDutyMinutes / 60, 2),
        drivingMinutes,
        onDutyMinutes,
        miles,
        isImported ? 'Yes' : 'No',
      ];
    }
  }
}
