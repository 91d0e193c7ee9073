import { tzOffset } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS, parseTimeRange, toTimestamp, type Interval, type TimeRange } from './durations';

// Memoized because each offset lookup calls Intl, which is slow on Hermes.
const dayCache = new Map<string, Interval>();

/** Returns the offset of `timezone` from UTC at `epochMs`; negative in the Americas. */
export function getUtcOffsetMinutes(epochMs: number, timezone: string): number {
  const offsetMinutes = tzOffset(timezone, new Date(epochMs));
  if (Number.isNaN(offsetMinutes)) throw new RangeError(`timezone must be an IANA name, received "${timezone}"`);
  return offsetMinutes;
}

/** Returns the calendar date (YYYY-MM-DD) of `epochMs` in `timezone`. */
export function getLogDate(epochMs: number, timezone: string): string {
  const utcDate = toTimestamp(epochMs).slice(0, 10);
  const { startMs, endMs } = getDayInterval(utcDate, timezone);
  if (epochMs < startMs) return addDays(utcDate, -1);
  return epochMs < endMs ? utcDate : addDays(utcDate, 1);
}

export function addDays(date: string, dayCount: number): string {
  return toTimestamp(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

/** A day that the later month does not have becomes that month's last day. */
export function addMonths(date: string, monthCount: number): string {
  const start = new Date(date);
  const monthIndex = start.getUTCMonth() + monthCount;
  const sameDayMs = Date.UTC(start.getUTCFullYear(), monthIndex, start.getUTCDate());
  const lastDayMs = Date.UTC(start.getUTCFullYear(), monthIndex + 1, 0);
  return toTimestamp(Math.min(sameDayMs, lastDayMs)).slice(0, 10);
}

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / DAY_MS;
}

function findMidnightMs(date: string, timezone: string): number {
  const utcMidnightMs = Date.parse(date);
  const estimateMs = utcMidnightMs - getUtcOffsetMinutes(utcMidnightMs, timezone) * MINUTE_MS;
  return utcMidnightMs - getUtcOffsetMinutes(estimateMs, timezone) * MINUTE_MS;
}

export function getDayStartMs(date: string, timezone: string): number {
  return getDayInterval(date, timezone).startMs;
}

/** Returns the interval from the start of `firstDate` to the end of `lastDate`. */
export function getDateRangeInterval(firstDate: string, lastDate: string, timezone: string): Interval {
  return { startMs: getDayStartMs(firstDate, timezone), endMs: getDayInterval(lastDate, timezone).endMs };
}

/** Returns the whole log days that `range` touches. A check of their certification needs all of their events. */
export function expandToLogDays(range: TimeRange, timezone: string): Interval {
  const { startMs, endMs } = parseTimeRange(range);
  return getDateRangeInterval(getLogDate(startMs, timezone), getLogDate(endMs, timezone), timezone);
}

/** Returns the log day of `date`. It lasts 23 or 25 hours when daylight saving starts or ends. */
export function getDayInterval(date: string, timezone: string): Readonly<Interval> {
  const cacheKey = `${timezone} ${date}`;
  const day = dayCache.get(cacheKey) ?? {
    startMs: findMidnightMs(date, timezone),
    endMs: findMidnightMs(addDays(date, 1), timezone),
  };
  dayCache.set(cacheKey, day);
  return day;
}

/** Lists the dates from `firstDate` to `lastDate`, inclusive. */
export function listDates(firstDate: string, lastDate: string): string[] {
  const dates: string[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}

/** Returns the Monday and the Sunday of the week of `date`. */
export function getWeekRange(date: string): { firstDate: string; lastDate: string } {
  const firstDate = addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
  return { firstDate, lastDate: addDays(firstDate, 6) };
}
