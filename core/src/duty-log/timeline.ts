import { compareText } from '../collections';
import { isDutyStatus, type DutyEvent, type DutyStatus } from '../schemas';
import { DAY_MS, toTimeRange, type Interval, type TimeRange } from '../time';

/** The fields of an event that decide its effect on the timeline, the clocks and certification. */
export type TimelineEvent = Pick<
  DutyEvent,
  | 'id'
  | 'seq'
  | 'status'
  | 'startAt'
  | 'recordState'
  | 'drivingPeriodId'
  | 'certification'
  | 'priorDuty'
  | 'importId'
  | 'claim'
>;

export type StatusEvent<Event extends TimelineEvent = DutyEvent> = Event & { status: DutyStatus };

/** Driving time that engine samples back. Nobody can shorten or relabel it. */
export interface DrivingPeriod {
  id: string;
  startAt: string;
  endAt: string;
}

/** A query for a time range reads this much further on each side, so that it cuts no driving period in two. */
export const TIMELINE_MARGIN_MS = DAY_MS;

/** Orders by `startAt`, then `seq`. The id breaks a tie between installations, so upload order never matters. */
export function compareEvents(left: TimelineEvent, right: TimelineEvent): number {
  return compareText(left.startAt, right.startAt) || left.seq - right.seq || compareText(left.id, right.id);
}

export function isActiveStatusEvent<Event extends TimelineEvent>(event: Event): event is StatusEvent<Event> {
  return event.recordState === 'active' && isDutyStatus(event.status);
}

export function isAutomaticDriving(event: TimelineEvent): boolean {
  return event.status === 'D' && event.drivingPeriodId !== null;
}

/**
 * Lists the periods of automatic driving in start order. A period lasts from its active D event to the latest event
 * with its id. A replaced event still counts, so editing the event that ended a period does not move the period's end.
 */
export function listDrivingPeriods(events: TimelineEvent[]): DrivingPeriod[] {
  const periodById = new Map<string, DrivingPeriod>();
  for (const { drivingPeriodId: id, status, recordState, startAt } of [...events].sort(compareEvents)) {
    if (id === null || recordState === 'pending_edit' || recordState === 'rejected') continue;
    const period = periodById.get(id);
    if (period) period.endAt = startAt;
    else if (status === 'D' && recordState === 'active') periodById.set(id, { id, startAt, endAt: startAt });
  }
  return [...periodById.values()];
}

/** Returns the status events that are in effect, in order. A status inside automatic driving has no effect. */
export function buildTimeline<Event extends TimelineEvent>(events: Event[]): StatusEvent<Event>[] {
  const periods = listDrivingPeriods(events).values();
  let period = periods.next().value;

  const timeline: StatusEvent<Event>[] = [];
  for (const event of events.filter(isActiveStatusEvent).sort(compareEvents)) {
    while (period && period.endAt <= event.startAt) period = periods.next().value;
    const isInsidePeriod = period !== undefined && period.startAt <= event.startAt;
    if (!isInsidePeriod || isAutomaticDriving(event)) timeline.push(event);
  }
  return timeline;
}

/** Returns the element of `timeline` that is in effect at `timestamp`. */
export function findStatusAt<Event extends { startAt: string }>(
  timeline: Event[],
  timestamp: string,
): Event | undefined {
  return timeline.findLast((event) => event.startAt <= timestamp);
}

/** Returns the elements of `timeline` that are in effect at any instant from `startAt` to `endAt`, both included. */
export function filterStatusesInRange<Event extends { startAt: string }>(
  timeline: Event[],
  { startAt, endAt }: TimeRange,
): Event[] {
  const openingAt = findStatusAt(timeline, startAt)?.startAt ?? startAt;
  return timeline.filter((event) => event.startAt >= openingAt && event.startAt <= endAt);
}

/** Returns the events that are dated within `interval`. */
export function filterEventsWithin<Event extends { startAt: string }>(events: Event[], interval: Interval): Event[] {
  const { startAt, endAt } = toTimeRange(interval);
  return events.filter((event) => event.startAt >= startAt && event.startAt < endAt);
}

/** Lists the active statuses that have no effect, because they lie inside automatic driving. */
export function listOverriddenStatuses<Event extends TimelineEvent>(events: Event[]): StatusEvent<Event>[] {
  const effectiveEvents = new Set(buildTimeline(events));
  return events.filter(isActiveStatusEvent).filter((event) => !effectiveEvents.has(event));
}
