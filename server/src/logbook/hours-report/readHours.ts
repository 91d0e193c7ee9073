import {
  getDateRangeInterval,
  getFullName,
  listDates,
  listDayHours,
  listImportedDates,
  type DateRange,
  type DriverDayHours,
} from '@dutyline/core';
import type { DriverWithSettings } from '../../accounts/users/driverSettings';
import { formatCsvNumber, type CsvRow } from '../../infrastructure/csv/writeCsv';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { listDriverEvents } from '../duty-log/eventQueries';

/** Lists the days that have a log. */
export async function listDriverHours(
  { database, clock }: ServerDependencies,
  { driver: { id: driverId }, settings }: DriverWithSettings,
  { firstDate, lastDate }: DateRange,
): Promise<DriverDayHours[]> {
  const events = await listDriverEvents(database, driverId, getDateRangeInterval(firstDate, lastDate, settings));
  const importedDates = listImportedDates(events, settings);
  const days = listDayHours(events, listDates(firstDate, lastDate), settings, clock.now());
  return days.map((day) => ({ ...day, driverId, isImported: importedDates.includes(day.date) }));
}

export async function* listHoursRows(
  dependencies: ServerDependencies,
  drivers: DriverWithSettings[],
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
  for (const { driver, settings } of drivers) {
    const days = await listDriverHours(dependencies, { driver, settings }, range);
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
