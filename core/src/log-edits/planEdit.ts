import { buildTimeline, findStatusAt, isAutomaticDriving, listDrivingPeriods, type StatusEvent } from '../duty-log';
import { isSpecialStatus, RefusalError, type DutyEvent, type EditIntent } from '../schemas';
import { copyEvent, type ChangePlan, type PlannedEvent } from './buildLogChange';

type PartialPlan = Pick<ChangePlan, 'replacedEvents' | 'plannedEvents'>;

/** Plans the status that follows the edited period. */
function planEnd(
  timeline: StatusEvent[],
  editedEvent: PlannedEvent,
  { eventId, status, endAt }: EditIntent,
): PartialPlan {
  if (endAt === null) return { replacedEvents: [], plannedEvents: [] };

  const eventAtEnd = findStatusAt(timeline, endAt);
  if (!eventAtEnd)
    return { replacedEvents: [], plannedEvents: [{ ...editedEvent, status: 'OFF', startAt: endAt, note: '' }] };

  const index = timeline.indexOf(eventAtEnd);
  const nextEvent = timeline[index + 1];
  if (eventAtEnd.id === eventId && nextEvent) {
    // The edited event ends sooner, so the next one starts sooner. Automatic driving gets a manual D before it.
    return {
      replacedEvents: isAutomaticDriving(nextEvent) ? [] : [nextEvent],
      plannedEvents: [copyEvent(nextEvent, nextEvent.status, endAt)],
    };
  }

  const plannedEvents = [copyEvent(eventAtEnd, eventAtEnd.status, endAt)];
  if (eventAtEnd.startAt < endAt) return { replacedEvents: [], plannedEvents };

  // The event after PC or YM carries the output file row that ends it, so it is recorded again with that row.
  const needsClearingRow = isSpecialStatus(status) && !isSpecialStatus(timeline[index - 1]?.status);
  return needsClearingRow ? { replacedEvents: [eventAtEnd], plannedEvents } : { replacedEvents: [], plannedEvents: [] };
}

/** Plans `intent`. `assertChangeValid` decides whether the result is allowed. */
export function planEdit(events: DutyEvent[], intent: EditIntent, nowAt: string): ChangePlan {
  const { eventId, status, startAt, endAt, manualLocation, note, annotation } = intent;
  if ((endAt ?? startAt) > nowAt)
    throw new RefusalError('edit_in_future', `startAt and endAt must not be after ${nowAt}`);

  const timeline = buildTimeline(events);
  const target = timeline.find(({ id }) => id === eventId);
  if (eventId !== null && !target)
    throw new RefusalError('edit_outdated', `eventId ${eventId} is not an active status`);

  const source = target ?? findStatusAt(timeline, startAt);
  const editedEvent: PlannedEvent = {
    ...(source ? copyEvent(source, status, startAt) : { status, startAt, vehicle: null }),
    ...(manualLocation !== '' && { manualLocation, coordinates: undefined }),
    note,
  };

  const isInPeriod = (event: StatusEvent): boolean =>
    event.startAt >= startAt && (endAt === null || event.startAt < endAt);
  const isKeptDriving = (event: StatusEvent): boolean =>
    status === 'D' && isAutomaticDriving(event) && event.startAt > startAt;
  const coveredEvents = timeline.filter((event) => (event === target || isInPeriod(event)) && !isKeptDriving(event));
  const end = planEnd(timeline, editedEvent, intent);

  return {
    annotation,
    endAt: endAt ?? nowAt,
    replacedEvents: [...coveredEvents, ...end.replacedEvents],
    plannedEvents: [editedEvent, ...end.plannedEvents],
  };
}

/** Returns the status change or end of automatic driving that is nearest to `atMs` within `toleranceMs`, if any. */
export function findNearestBoundaryMs(events: DutyEvent[], atMs: number, toleranceMs: number): number | undefined {
  return [
    ...buildTimeline(events).map(({ startAt }) => startAt),
    ...listDrivingPeriods(events).map(({ endAt }) => endAt),
  ]
    .map(Date.parse)
    .filter((boundaryMs) => Math.abs(boundaryMs - atMs) <= toleranceMs)
    .sort((left, right) => Math.abs(left - atMs) - Math.abs(right - atMs))[0];
}
