import {
  buildTimeline,
  getDayContent,
  isOwnEvent,
  listCertifications,
  listImportedDates,
  type StatusEvent,
  type TimelineEvent,
} from '../duty-log';
import { isRestStatus } from '../schemas';
import { getDayInterval, getLogDate, listDates, type Calendar, type Interval } from '../time';

/** True when the driver has logged, certified or imported anything for `date`, or worked through it. */
function isDayInLog(
  events: TimelineEvent[],
  ownTimeline: StatusEvent<TimelineEvent>[],
  date: string,
  calendar: Calendar,
): boolean {
  const { openingStatus, eventIds } = getDayContent(ownTimeline, date, calendar);
  const isWorking = openingStatus !== null && !isRestStatus(openingStatus);
  return eventIds.length > 0 || isWorking || listCertifications(events, date).length > 0;
}

/**
 * Lists, for each day of `coverage`, the part that a file may fill: all of a day that is not in the log `events`.
 * On the day on which the driver changed from that ELD to this one, it is the time before the log's first status.
 */
export function listImportableDays(
  events: TimelineEvent[],
  coverage: Interval,
  calendar: Calendar,
): (Interval & { date: string })[] {
  const ownTimeline = buildTimeline(events.filter(isOwnEvent));
  const certificationEvents = events.filter(({ certification }) => certification);
  const importedDates = listImportedDates(events, calendar);
  const lastDate = getLogDate(coverage.endMs - 1, calendar);

  return listDates(getLogDate(coverage.startMs, calendar), lastDate).flatMap((date) => {
    if (importedDates.includes(date)) return [];
    const day = getDayInterval(date, calendar);
    const startMs = Math.max(day.startMs, coverage.startMs);
    let endMs = Math.min(day.endMs, coverage.endMs);
    if (isDayInLog(certificationEvents, ownTimeline, date, calendar)) {
      const [firstOwnStatus] = ownTimeline;
      if (date !== lastDate || !firstOwnStatus) return [];
      endMs = Math.min(endMs, Date.parse(firstOwnStatus.startAt));
    }
    return startMs < endMs ? [{ date, startMs, endMs }] : [];
  });
}

/** Joins the ordered `intervals` that touch. */
export function joinAdjacentIntervals(intervals: Interval[]): Interval[] {
  const joined: Interval[] = [];
  for (const { startMs, endMs } of intervals) {
    const previous = joined.at(-1);
    if (previous?.endMs === startMs) previous.endMs = endMs;
    else joined.push({ startMs, endMs });
  }
  return joined;
}
