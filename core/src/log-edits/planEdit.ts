import {
  buildTimeline,
  findStatusAt,
  isAutomaticDriving,
  listDrivingPeriods,
  resolveEvents,
  type StatusEvent,
} from '../duty-log';
import { EVENT_TYPE } from '../eld-fields';
import { isMovingStatus, isSpecialStatus, RefusalError, type DutyEvent, type EditIntent } from '../schemas';
import { copyEvent, type ChangePlan, type PlannedEvent } from './buildLogChange';

type PartialPlan = Pick<ChangePlan, 'replacedEvents' | 'plannedEvents'>;

const NO_CHANGE: PartialPlan = { replacedEvents: [], plannedEvents: [] };

/** Plans ON for the time that a shortened entry leaves next to driving, because no edit adds driving unasked. */
function planFiller(target: StatusEvent, startAt: string): PartialPlan {
  if (target.status === 'ON')
    throw new RefusalError('edit_adds_driving', `the time from ${startAt} must have a status other than ON`);
  return { replacedEvents: [], plannedEvents: [{ ...copyEvent(target, 'ON', startAt), note: '' }] };
}

/** Plans the time before an entry whose start moves later. Normally the previous status lasts longer. */
function planLaterStart(timeline: StatusEvent[], target: StatusEvent): PartialPlan {
  const previousEvent = timeline[timeline.indexOf(target) - 1];
  return isMovingStatus(previousEvent?.status) && target.status !== 'D'
    ? planFiller(target, target.startAt)
    : NO_CHANGE;
}

/** Plans the time after an entry that ends sooner. Normally the next status starts sooner. */
function planEarlierEnd(target: StatusEvent, nextEvent: StatusEvent, endAt: string): PartialPlan {
  if (isMovingStatus(nextEvent.status)) return planFiller(target, endAt);
  return { replacedEvents: [nextEvent], plannedEvents: [copyEvent(nextEvent, nextEvent.status, endAt)] };
}

/** Plans the status that follows the edited period. */
function planEnd(
  timeline: StatusEvent[],
  editedEvent: PlannedEvent,
  { eventId, status, endAt }: EditIntent,
): PartialPlan {
  if (endAt === null) return NO_CHANGE;
  const eventAtEnd = findStatusAt(timeline, endAt);
  if (!eventAtEnd)
    return { replacedEvents: [], plannedEvents: [{ ...editedEvent, status: 'OFF', startAt: endAt, note: '' }] };

  const nextEvent = timeline[timeline.indexOf(eventAtEnd) + 1];
  if (eventAtEnd.id === eventId && eventAtEnd.status === status && nextEvent)
    return planEarlierEnd(eventAtEnd, nextEvent, endAt);

  const plannedEvents = [copyEvent(eventAtEnd, eventAtEnd.status, endAt)];
  if (eventAtEnd.startAt < endAt) return { replacedEvents: [], plannedEvents };
  // The event after PC or YM carries the output file row that ends it, so it is recorded again with that row.
  const needsClearingRow =
    isSpecialStatus(status) &&
    !eventAtEnd.regulatoryRows.some(({ eventType }) => eventType === EVENT_TYPE.specialStatus);
  return needsClearingRow || eventAtEnd.id === eventId ? { replacedEvents: [eventAtEnd], plannedEvents } : NO_CHANGE;
}

/** Plans manual D wherever the edit continues automatic driving, so that the added time is not shown as the truck's. */
function planAddedDriving(
  timeline: StatusEvent[],
  coveredEvents: StatusEvent[],
  { status, startAt, note }: EditIntent,
): PlannedEvent[] {
  if (status !== 'D') return [];
  return coveredEvents
    .filter((event) => {
      const previousEvent = timeline[timeline.indexOf(event) - 1];
      return event.startAt > startAt && previousEvent !== undefined && isAutomaticDriving(previousEvent);
    })
    .map((event) => ({ ...copyEvent(event, 'D', event.startAt), note }));
}

function findTarget(timeline: StatusEvent[], { eventId, endAt }: EditIntent): StatusEvent | undefined {
  if (eventId === null) return undefined;
  const target = timeline.find(({ id }) => id === eventId);
  if (!target) throw new RefusalError('edit_outdated', `eventId ${eventId} is not an active status`);
  if (endAt === null && target !== timeline.at(-1))
    throw new RefusalError('edit_outdated', `eventId ${eventId} is no longer in effect`);
  return target;
}

/** Plans `intent`. `assertChangeValid` decides whether the result is allowed. */
export function planEdit(events: DutyEvent[], intent: EditIntent, nowAt: string): ChangePlan {
  const { status, startAt, endAt, manualLocation, note, annotation, expectedEventIds } = intent;
  if ((endAt ?? startAt) > nowAt)
    throw new RefusalError('edit_in_future', `startAt and endAt must not be after ${nowAt}`);
  const timeline = buildTimeline(resolveEvents(events));
  const target = findTarget(timeline, intent);

  const source = target ?? findStatusAt(timeline, startAt);
  const editedEvent: PlannedEvent = {
    ...(source ? copyEvent(source, status, startAt) : { status, startAt, vehicle: null }),
    ...(manualLocation !== '' && { manualLocation, coordinates: undefined }),
    note,
  };

  // Another status from a later time leaves the entry as it is until then. The same status moves the entry's start.
  const startsLater = target !== undefined && startAt > target.startAt;
  const endsBeforeTarget = target !== undefined && endAt !== null && endAt < target.startAt;
  const replacedTarget = (startsLater && status !== target.status) || endsBeforeTarget ? undefined : target;
  const isInPeriod = (event: StatusEvent): boolean =>
    event.startAt >= startAt && (endAt === null || event.startAt < endAt);
  const isKeptDriving = (event: StatusEvent): boolean =>
    status === 'D' && isAutomaticDriving(event) && event.startAt > startAt;
  const coveredEvents = timeline.filter(
    (event) => (event === replacedTarget || isInPeriod(event)) && !isKeptDriving(event),
  );

  const start = startsLater && replacedTarget ? planLaterStart(timeline, replacedTarget) : NO_CHANGE;
  const end = planEnd(timeline, editedEvent, intent);
  return {
    annotation,
    expectedEventIds,
    endAt: endAt ?? nowAt,
    replacedEvents: [...new Set([...coveredEvents, ...end.replacedEvents])],
    plannedEvents: [
      ...start.plannedEvents,
      editedEvent,
      ...planAddedDriving(timeline, coveredEvents.filter(isInPeriod), intent),
      ...end.plannedEvents,
    ],
  };
}

/** Returns the status change or end of automatic driving that is nearest to `atMs` within `toleranceMs`, if any. */
export function findNearestBoundaryMs(events: DutyEvent[], atMs: number, toleranceMs: number): number | undefined {
  const statusStartsMs = buildTimeline(events).map(({ startAt }) => Date.parse(startAt));
  const driveEndsMs = listDrivingPeriods(events).map(({ endAt }) => Date.parse(endAt));
  const getDistanceMs = (boundaryMs: number): number => Math.abs(boundaryMs - atMs);
  const [nearestMs] = [...statusStartsMs, ...driveEndsMs]
    .filter((boundaryMs) => getDistanceMs(boundaryMs) <= toleranceMs)
    .sort((left, right) => getDistanceMs(left) - getDistanceMs(right));
  return nearestMs;
}
