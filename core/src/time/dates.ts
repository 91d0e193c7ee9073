import { getOrCreate } from '../collections';
import { DAY_MS, toTimestamp } from './durations';

// Arithmetic on dates in the form YYYY-MM-DD.

// Memoized because toISOString is the slowest step of building the clocks.
const dateByDayNumber = new Map<number, string>();

export function getUtcDate(epochMs: number): string {
  const dayNumber = Math.floor(epochMs / DAY_MS);
  return getOrCreate(dateByDayNumber, dayNumber, () => toTimestamp(epochMs).slice(0, 10));
}

/** Returns YYYY-MM of a date, or of a timestamp in UTC. */
export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addDays(date: string, dayCount: number): string {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** A day that the later month does not have becomes that month's last day. */
export function addMonths(date: string, monthCount: number): string {
  const start = new Date(date);
  const monthIndex = start.getUTCMonth() + monthCount;
  const sameDayMs = Date.UTC(start.getUTCFullYear(), monthIndex, start.getUTCDate());
  const lastDayMs = Date.UTC(start.getUTCFullYear(), monthIndex + 1, 0);
  return getUtcDate(Math.min(sameDayMs, lastDayMs));
}

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / DAY_MS;
}

/** Lists the dates from `firstDate` to `lastDate`, inclusive. */
export function listDates(firstDate: string, lastDate: string): string[] {
  const dates: string[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}

/** Returns the Monday and the Sunday of the week of `date`. */
export function getWeekRange(date: string): { firstDate: string; lastDate: string } {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  const firstDate = addDays(date, -daysSinceMonday);
  return { firstDate, lastDate: addDays(firstDate, 6) };
}
