import { isDutyStatus, type DutyEvent } from '../schemas';
import { getDateRangeInterval, toTimeRange, toTimestamp, type Calendar } from '../time';
import { TIMELINE_MARGIN_MS } from './timeline';

/** Returns the events that the logs of the ordered `dates` depend on, so that work on a part of a long range stays small. */
export function filterEventsForDates(events: DutyEvent[], dates: string[], calendar: Calendar): DutyEvent[] {
  const firstDate = dates[0];
  const lastDate = dates.at(-1);
  if (!firstDate || !lastDate) return [];
  const interval = getDateRangeInterval(firstDate, lastDate, calendar);
  const firstAt = toTimestamp(interval.startMs);
  let openingAt = '';
  for (const { startAt, status, recordState } of events) {
    if (startAt <= firstAt && startAt > openingAt && recordState === 'active' && isDutyStatus(status))
      openingAt = startAt;
  }
  const range = toTimeRange({
    startMs: Date.parse(openingAt || firstAt) - TIMELINE_MARGIN_MS,
    endMs: interval.endMs + TIMELINE_MARGIN_MS,
  });
  return events.filter(({ startAt, claim, faultCode, certification }) => {
    if (certification && dates.includes(certification.date)) return true;
    const canStillApply = Boolean(claim) || faultCode !== null;
    return startAt < range.endAt && (canStillApply || startAt >= range.startAt);
  });
}
