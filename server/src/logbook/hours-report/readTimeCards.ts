import {
  formatLocalTime,
  getDayRule,
  getFullName,
  getTimeCardInterval,
  hasUsedShortHaul,
  listTimeCards,
  type DateRange,
  type TimeCard,
} from '@dutyline/core';
import type { DriverWithSettings } from '../../accounts/users/driverSettings';
import { formatCsvNumber, type CsvRow } from '../../infrastructure/csv/writeCsv';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { listDriverTimeline } from '../duty-log/eventQueries';

const FULL_LOG_REASONS = { radius: 'Left the radius', hours: 'Over 14 hours' };

export async function listDriverTimeCards(
  { database, clock }: ServerDependencies,
  { driver, settings }: DriverWithSettings,
  range: DateRange,
): Promise<(TimeCard & { driverId: string })[]> {
  if (!hasUsedShortHaul(settings)) return [];
  const events = await listDriverTimeline(database, driver.id, getTimeCardInterval(range, settings));
  return listTimeCards(events, settings, range, clock.now()).map((card) => ({ ...card, driverId: driver.id }));
}

export async function* listTimeCardRows(
  dependencies: ServerDependencies,
  drivers: DriverWithSettings[],
  range: DateRange,
): AsyncIterable<CsvRow> {
  yield [
    'Driver',
    'ELD username',
    'Date',
    'Reported',
    'Released',
    'Time zone',
    'On-duty hours',
    'On-duty hours in the previous 7 days',
    'Full log needed',
    'Full-log days in 30',
  ];
  for (const { driver, settings } of drivers) {
    for (const card of await listDriverTimeCards(dependencies, { driver, settings }, range)) {
      const { timezone } = getDayRule(card.date, settings);
      yield [
        getFullName(driver),
        driver.eldUsername,
        card.date,
        formatLocalTime(Date.parse(card.reportedAt), timezone),
        card.releasedAt && formatLocalTime(Date.parse(card.releasedAt), timezone),
        timezone,
        formatCsvNumber(card.onDutyMinutes / 60, 2),
        formatCsvNumber(card.previousSevenDayMinutes / 60, 2),
        card.fullLogReason ? FULL_LOG_REASONS[card.fullLogReason] : 'No',
        card.fullLogDayCount,
      ];
    }
  }
}
