import { sumBy } from '../collections';
import type { DateRange, TimeCard } from '../schemas';
import type { LogSettings } from '../settings';
import {
  addDays,
  getDateRangeInterval,
  getDayStartMs,
  getOverlapMs,
  listDates,
  MINUTE_MS,
  toTimestamp,
  type Calendar,
  type Interval,
} from '../time';
import { listPriorDutyDays } from './hosInput';
import { listOnDutyIntervals } from './shifts';
import { countFullLogDays, getFullLogRange, listFullLogDates, listShortHaulShifts } from './shortHaul';
import { TIMELINE_MARGIN_MS, type TimelineEvent } from './timeline';

const PREVIOUS_DAY_COUNT = 7;

export function getTimeCardInterval({ firstDate, lastDate }: DateRange, calendar: Calendar): Interval {
  return getDateRangeInterval(getFullLogRange(firstDate).firstDate, lastDate, calendar);
}

/** Lists the time records of 49 CFR 395.1(e)(1)(iv). `events` must cover `getTimeCardInterval`. */
export function listTimeCards(
  events: TimelineEvent[],
  settings: LogSettings,
  range: DateRange,
  nowMs: number,
): TimeCard[] {
  const knownUntilMs = Math.min(nowMs, getTimeCardInterval(range, settings).endMs + TIMELINE_MARGIN_MS);
  const fullLogDates = listFullLogDates(events, settings, knownUntilMs);
  const onDutyIntervals = listOnDutyIntervals(events, knownUntilMs);
  const priorDays = listPriorDutyDays(events, settings);
  const sumPreviousDaysMs = (date: string): number => {
    const dates = listDates(addDays(date, -PREVIOUS_DAY_COUNT), addDays(date, -1));
    const days = {
      startMs: getDayStartMs(addDays(date, -PREVIOUS_DAY_COUNT), settings),
      endMs: getDayStartMs(date, settings),
    };
    const priorMs = sumBy(priorDays, (day) => (dates.includes(day.date) ? day.onDutyMs : 0));
    return priorMs + sumBy(onDutyIntervals, (interval) => getOverlapMs(interval, days));
  };

  return listShortHaulShifts(events, settings, knownUntilMs)
    .filter(({ date }) => range.firstDate <= date && date <= range.lastDate)
    .map(({ date, startMs, endMs, isOnDuty, onDutyMs, fullLogReason }) => ({
      date,
      reportedAt: toTimestamp(startMs),
      releasedAt: isOnDuty ? null : toTimestamp(endMs),
      onDutyMinutes: Math.round(onDutyMs / MINUTE_MS),
      previousSevenDayMinutes: Math.round(sumPreviousDaysMs(date) / MINUTE_MS),
      fullLogReason,
      fullLogDayCount: countFullLogDays(fullLogDates, date),
    }));
}
