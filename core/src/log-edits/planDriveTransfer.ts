import { buildTimeline, findStatusAt, isAutomaticDriving, type DrivingPeriod, type EventContext } from '../duty-log';
import { getCoordinates } from '../geo';
import { RefusalError, type Drive, type DutyEvent, type EventStatus } from '../schemas';
import { copyEvent, type ChangePlan } from './buildLogChange';

/** Plans the addition of `drive` to a log. Afterwards the driver is in the status that the log had at that time. */
export function planDriveAddition(
  events: DutyEvent[],
  drive: Drive,
  vehicle: EventContext['vehicle'],
  annotation: string,
): ChangePlan {
  const { id: drivingPeriodId, startAt, endAt, points } = drive;
  const timeline = buildTimeline(events);
  const eventAtEnd = findStatusAt(timeline, endAt);
  // Where the log already has a status at that instant, only the end of automatic driving is marked.
  const closingStatus = eventAtEnd?.startAt === endAt ? 'ENGINE_DATA_GAP' : (eventAtEnd?.status ?? 'OFF');
  const getStatus = (index: number): EventStatus => {
    if (index === 0) return 'D';
    return index === points.length - 1 ? closingStatus : 'INTERMEDIATE';
  };

  return {
    annotation,
    endAt,
    replacedEvents: timeline.filter((event) => event.startAt >= startAt && event.startAt < endAt),
    plannedEvents: points.map(({ lat, lon, ...point }, index) => ({
      ...point,
      status: getStatus(index),
      coordinates: getCoordinates({ lat, lon }),
      drivingPeriodId,
      vehicle,
    })),
  };
}

/** Plans the removal of a driving period that the co-driver has accepted. A co-driver in the seat is on duty. */
export function planDriveRemoval(events: DutyEvent[], { id, endAt }: DrivingPeriod, annotation: string): ChangePlan {
  const replacedEvents = events.filter(
    ({ drivingPeriodId, recordState, status }) =>
      drivingPeriodId === id && recordState === 'active' && (status === 'D' || status === 'INTERMEDIATE'),
  );
  const drivingEvent = replacedEvents.find(isAutomaticDriving);
  if (!drivingEvent) throw new RefusalError('edit_outdated', `driving period ${id} is no longer in the log`);
  return { annotation, endAt, replacedEvents, plannedEvents: [copyEvent(drivingEvent, 'ON', drivingEvent.startAt)] };
}
