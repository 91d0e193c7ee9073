import { tzOffset } from '@date-fns/tz';
import { getOrCreate } from '../collections';
import { addDays, countDaysBetween, getUtcDate } from './dates';
import { DAY_MS, MINUTE_MS, parseTimeRange, toTimestamp, type Interval, type TimeRange } from './durations';

export interface DayRule {
  timezone: string;
  /** The local time at which a day starts. By default it is midnight. */
  dayStartMinute?: number;
}

/** The days of one driver's log. A day has the date on which it starts. */
export interface LogCalendar extends DayRule {
  /** Oldest first. The day after `lastDate` is longer or shorter than usual, so that no time is lost or repeated. */
  previousDayRules?: (DayRule & { lastDate: string })[];
}

/** The name of a time zone stands for its days from midnight. */
export type Calendar = LogCalendar | string;

export interface LogDay extends Interval {
  date: string;
}

// Memoized because each offset lookup calls Intl, which is slow on Hermes.
const dayCache = new Map<string, Interval>();

const offsetCache = new Map<string, number>();

function getUtcMidnightOffset(dayNumber: number, timezone: string): number {
  return getOrCreate(offsetCache, `${timezone} ${dayNumber}`, () => tzOffset(timezone, new Date(dayNumber * DAY_MS)));
}

/** Returns the offset of `timezone` from UTC at `epochMs`; negative in the Americas. */
export function getUtcOffsetMinutes(epochMs: number, timezone: string): number {
  const dayNumber = Math.floor(epochMs / DAY_MS);
  const offsetMinutes = getUtcMidnightOffset(dayNumber, timezone);
  if (Number.isNaN(offsetMinutes)) throw new RangeError(`timezone must be an IANA name, received "${timezone}"`);
  const changesThatDay = offsetMinutes !== getUtcMidnightOffset(dayNumber + 1, timezone);
  return changesThatDay ? tzOffset(timezone, new Date(epochMs)) : offsetMinutes;
}

function findDayStartMs(date: string, { timezone, dayStartMinute = 0 }: DayRule): number {
  const localMs = Date.parse(date) + dayStartMinute * MINUTE_MS;
  const estimateMs = localMs - getUtcOffsetMinutes(localMs, timezone) * MINUTE_MS;
  return localMs - getUtcOffsetMinutes(estimateMs, timezone) * MINUTE_MS;
}

function getRegularDay(date: string, rule: DayRule): Interval {
  const cacheKey = `${rule.timezone} ${rule.dayStartMinute ?? 0} ${date}`;
  return getOrCreate(dayCache, cacheKey, () => ({
    startMs: findDayStartMs(date, rule),
    endMs: findDayStartMs(addDays(date, 1), rule),
  }));
}

export function getDayRule(date: string, calendar: Calendar): DayRule {
  if (typeof calendar === 'string') return { timezone: calendar };
  return calendar.previousDayRules?.find(({ lastDate }) => date <= lastDate) ?? calendar;
}

/** Returns the log day of `date`. It lasts 23 or 25 hours when daylight saving starts or ends. */
export function getDayInterval(date: string, calendar: Calendar): Readonly<Interval> {
  const day = getRegularDay(date, getDayRule(date, calendar));
  const endedRule =
    typeof calendar === 'string' ? undefined : calendar.previousDayRules?.findLast(({ lastDate }) => lastDate < date);
  if (!endedRule) return day;

  const changeMs = getDayInterval(endedRule.lastDate, calendar).endMs;
  const isFirstDay = countDaysBetween(endedRule.lastDate, date) === 1;
  return { startMs: isFirstDay ? changeMs : Math.max(day.startMs, changeMs), endMs: Math.max(day.endMs, changeMs) };
}

export function getLogDayAt(epochMs: number, calendar: Calendar): LogDay {
  let date = getUtcDate(epochMs);
  let day = getDayInterval(date, calendar);
  while (epochMs < day.startMs || epochMs >= day.endMs) {
    date = addDays(date, epochMs < day.startMs ? -1 : 1);
    day = getDayInterval(date, calendar);
  }
  return { date, startMs: day.startMs, endMs: day.endMs };
}

/** Returns the date (YYYY-MM-DD) of the day that contains `epochMs`. */
export function getLogDate(epochMs: number, calendar: Calendar): string {
  return getLogDayAt(epochMs, calendar).date;
}

export function getTimezoneAt(epochMs: number, calendar: Calendar): string {
  return typeof calendar === 'string' ? calendar : getDayRule(getLogDate(epochMs, calendar), calendar).timezone;
}

/** Formats `epochMs` as "YYYY-MM-DD HH:MM" in the time zone of that instant. */
export function formatLocalTime(epochMs: number, calendar: Calendar): string {
  const localMs = epochMs + getUtcOffsetMinutes(epochMs, getTimezoneAt(epochMs, calendar)) * MINUTE_MS;
  return toTimestamp(localMs).slice(0, 16).replace('T', ' ');
}

/** Formats the start of the day as HH:MM. */
export function formatDayStart({ dayStartMinute = 0 }: DayRule): string {
  return toTimestamp(dayStartMinute * MINUTE_MS).slice(11, 16);
}

export function getDayStartMs(date: string, calendar: Calendar): number {
  return getDayInterval(date, calendar).startMs;
}

/** Returns the interval from the start of `firstDate` to the end of `lastDate`. */
export function getDateRangeInterval(firstDate: string, lastDate: string, calendar: Calendar): Interval {
  return { startMs: getDayStartMs(firstDate, calendar), endMs: getDayInterval(lastDate, calendar).endMs };
}

/** Returns the whole log days that `range` touches. A check of their certification needs all of their events. */
export function expandToLogDays(range: TimeRange, calendar: Calendar): Interval {
  const { startMs, endMs } = parseTimeRange(range);
  return getDateRangeInterval(getLogDate(startMs, calendar), getLogDate(endMs, calendar), calendar);
}
