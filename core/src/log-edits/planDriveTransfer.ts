import {
  buildTimeline,
  findStatusAt,
  isAutomaticDriving,
  type DrivingPeriod,
  type EventContext,
  type StatusEvent,
} from '../duty-log';
import { getCoordinates } from '../geo';
import {
  isDutyStatus,
  isOffOrSleeper,
  RefusalError,
  type Drive,
  type DutyEvent,
  type DutyStatus,
  type EventStatus,
} from '../schemas';
import { copyEvent, type ChangePlan } from './buildLogChange';
import { findClosingEvent } from './drives';

/** Lists the events that end an added drive. Afterwards the driver is in the status that the log had at that time. */
function listClosingStatuses(eventAtEnd: StatusEvent | undefined, endAt: string): EventStatus[] {
  if (!eventAtEnd) return ['OFF'];
  if (eventAtEnd.startAt === endAt) return ['ENGINE_DATA_GAP'];
  // That D outlasted its own driving period, and this drive shows when the vehicle stopped.
  if (isAutomaticDriving(eventAtEnd)) return ['ON'];
  // D with the period's id would open the period again.
  return eventAtEnd.status === 'D' ? ['ENGINE_DATA_GAP', 'D'] : [eventAtEnd.status];
}

/** Plans the addition of `drive`, with its intermediate logs, to a log. */
export function planDriveAddition(
  events: DutyEvent[],
  drive: Drive,
  vehicle: EventContext['vehicle'],
  annotation: string,
): ChangePlan {
  const { id, startAt, endAt, points } = drive;
  const timeline = buildTimeline(events);
  const listStatuses = (pointIndex: number): EventStatus[] => {
    if (pointIndex === 0) return ['D'];
    return pointIndex === points.length - 1
      ? listClosingStatuses(findStatusAt(timeline, endAt), endAt)
      : ['INTERMEDIATE'];
  };
  return {
    annotation,
    endAt,
    replacedEvents: timeline.filter((event) => event.startAt >= startAt && event.startAt < endAt),
    plannedEvents: points.flatMap(({ lat, lon, ...point }, pointIndex) =>
      listStatuses(pointIndex).map((status, statusIndex) => ({
        ...point,
        status,
        coordinates: getCoordinates({ lat, lon }),
        drivingPeriodId: statusIndex === 0 ? id : null,
        vehicle,
      })),
    ),
  };
}

/** Plans the addition of an unidentified drive. Its intermediate logs stay in the unidentified profile. */
export function planDriveClaim(
  events: DutyEvent[],
  drive: Drive,
  vehicle: EventContext['vehicle'],
  annotation: string,
): ChangePlan {
  const points = [...drive.points.slice(0, 1), ...drive.points.slice(-1)];
  return planDriveAddition(events, { ...drive, points }, vehicle, annotation);
}

function filterPeriodEvents(
  events: DutyEvent[],
  { id }: DrivingPeriod,
): { openingEvent: DutyEvent; drivingEvents: DutyEvent[] } {
  const drivingEvents = events.filter(
    ({ drivingPeriodId, recordState, status }) =>
      drivingPeriodId === id && recordState === 'active' && (status === 'D' || status === 'INTERMEDIATE'),
  );
  const openingEvent = drivingEvents.find(isAutomaticDriving);
  if (!openingEvent) throw new RefusalError('edit_outdated', `driving period ${id} is no longer in the log`);
  return { openingEvent, drivingEvents };
}

/** Returns the OFF or SB that `drivingEvent` interrupted, if any. */
export function findInterruptedRest(events: DutyEvent[], drivingEvent: DutyEvent): DutyStatus | undefined {
  const status = buildTimeline(events).findLast(({ startAt }) => startAt < drivingEvent.startAt)?.status;
  return isOffOrSleeper(status) ? status : undefined;
}

/**
 * Plans the removal of a driving period that the co-driver has accepted. A co-driver in the seat is on duty. With
 * `restoresRest`, the rest before the period continues instead, also through the automatic ON that ended it.
 */
export function planDriveRemoval(
  events: DutyEvent[],
  period: DrivingPeriod,
  annotation: string,
  restoresRest = false,
): ChangePlan {
  const { openingEvent, drivingEvents } = filterPeriodEvents(events, period);
  const restStatus = restoresRest ? findInterruptedRest(events, openingEvent) : undefined;
  const closingEvent = findClosingEvent(events, period);
  const isAutomaticOn =
    closingEvent?.status === 'ON' && closingEvent.origin === 'auto' && closingEvent.recordState === 'active';
  return {
    annotation,
    endAt: period.endAt,
    replacedEvents: restStatus && isAutomaticOn ? [...drivingEvents, closingEvent] : drivingEvents,
    plannedEvents: [copyEvent(openingEvent, restStatus ?? 'ON', openingEvent.startAt)],
  };
}

/** Plans the return of a claimed drive, which gives the log the statuses that it had before the claim. */
export function planDriveReturn(events: DutyEvent[], period: DrivingPeriod, annotation: string): ChangePlan {
  const { openingEvent, drivingEvents } = filterPeriodEvents(events, period);
  const timeline = buildTimeline(events);
  const claim = events.findLast(
    ({ drivingPeriodId, origin, recordState }) =>
      drivingPeriodId === period.id && origin === 'unassigned' && recordState !== 'rejected',
  )?.edit;

  const restoredEvents = events.flatMap((event) => {
    const wasReplaced = claim?.replacedEventIds.includes(event.id);
    if (!wasReplaced || !isDutyStatus(event.status)) return [];
    return [copyEvent(event, event.status, event.startAt)];
  });
  if (restoredEvents[0]?.startAt !== period.startAt) {
    const previousEvent = timeline.findLast(({ startAt }) => startAt < period.startAt);
    restoredEvents.unshift(copyEvent(previousEvent ?? openingEvent, previousEvent?.status ?? 'OFF', period.startAt));
  }
  const closingEvents = timeline.filter(({ edit, startAt }) => startAt === period.endAt && edit?.id === claim?.id);
  return {
    annotation,
    endAt: period.endAt,
    replacedEvents: [...drivingEvents, ...closingEvents],
    plannedEvents: restoredEvents,
  };
}
