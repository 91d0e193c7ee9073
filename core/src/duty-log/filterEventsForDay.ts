import { isDutyStatus, type DutyEvent } from '../schemas';
import { getDayInterval, toTimeRange, toTimestamp, type Calendar } from '../time';
import { TIMELINE_MARGIN_MS } from './timeline';

/** Returns the events that the log of `date` depends on, so that work on each day of a long range stays proportional to the day. */
export function filterEventsForDay(events: DutyEvent[], date: string, calendar: Calendar): DutyEvent[] {
  const day = getDayInterval(date, calendar);
  const dayStartAt = toTimestamp(day.startMs);
  let openingAt = '';
  for (const { startAt, status, recordState } of events) {
    if (openingAt < startAt && startAt <= dayStartAt && recordState === 'active' && isDutyStatus(status))
      openingAt = startAt;
  }
  const range = toTimeRange({
    startMs: Date.parse(openingAt || dayStartAt) - TIMELINE_MARGIN_MS,
    endMs: day.endMs + TIMELINE_MARGIN_MS,
  });
  return events.filter(({ startAt, claim, faultCode, certification }) => {
    const canStillApply = Boolean(claim) || faultCode !== null;
    return certification?.date === date || (startAt < range.endAt && (canStillApply || startAt >= range.startAt));
  });
}
