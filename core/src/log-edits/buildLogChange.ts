import { getFullName } from '../accounts';
import { areArraysEqual } from '../collections';
import {
  buildTimeline,
  createDutyEvent,
  filterStatusesInRange,
  findStatusAt,
  isAutomaticDriving,
  type EventContext,
  type EventCounters,
  type EventDraft,
} from '../duty-log';
import { getCoordinates } from '../geo';
import {
  isDutyStatus,
  MAX_CHANGED_EVENTS,
  RefusalError,
  type DutyEvent,
  type DutyStatus,
  type LogChange,
  type User,
} from '../schemas';

export interface PlannedEvent extends Omit<EventDraft, 'id' | 'origin'> {
  vehicle: EventContext['vehicle'];
}

/** A change before its events have ids, record numbers and an author. */
export interface ChangePlan {
  annotation: string;
  endAt: string;
  /** Those of the change that the author reviewed. */
  expectedEventIds?: string[];
  replacedEvents: DutyEvent[];
  /** In time order. */
  plannedEvents: PlannedEvent[];
}

export interface ChangeContext
  extends
    Pick<EventContext, 'driver' | 'timezone' | 'counters'>,
    Pick<DutyEvent, 'origin' | 'recordState' | 'recordedAt'> {
  editId: string;
  author: Pick<User, 'id' | 'firstName' | 'lastName' | 'eldUsername'>;
  createId: () => string;
}

/** Plans `status` at `startAt` with the vehicle and location of `source`. Engine values hold only at their own time. */
export function copyEvent(source: DutyEvent, status: DutyStatus, startAt: string): PlannedEvent {
  const {
    vehicleId,
    unitNumber,
    vin,
    isVinFromEngine,
    coDriverId,
    coDriverName,
    trailerNumbers,
    shippingDocument,
    note,
  } = source;
  const { odometer, engineHours, accumulatedMiles, elapsedEngineHours } = source;
  const drivingPeriodId = status === 'D' && isAutomaticDriving(source) ? source.drivingPeriodId : null;
  return {
    status,
    startAt,
    note,
    coDriverId,
    coDriverName,
    trailerNumbers,
    shippingDocument,
    isVinFromEngine,
    vehicle: vehicleId === null ? null : { id: vehicleId, unitNumber, vin },
    coordinates: getCoordinates(source),
    manualLocation: source.locationText,
    ...(startAt === source.startAt && { drivingPeriodId, odometer, engineHours, accumulatedMiles, elapsedEngineHours }),
  };
}

/** Builds the records of `plan` against the log `events`, and the counters for the next record. */
export function buildLogChange(
  events: DutyEvent[],
  { annotation, endAt, expectedEventIds: reviewedEventIds, replacedEvents, plannedEvents }: ChangePlan,
  context: ChangeContext,
): { change: LogChange; counters: EventCounters } {
  const { editId, author, origin, recordState, recordedAt, createId } = context;
  const replacedEventIds = replacedEvents.map(({ id }) => id);
  const edit = {
    id: editId,
    annotation,
    authorName: getFullName(author),
    authorUsername: author.eldUsername,
    replacedEventIds,
  };
  const timeline = buildTimeline(events);
  const keptEvents = timeline.filter(({ id }) => !replacedEventIds.includes(id));
  let previousStatus = findStatusAt(keptEvents, plannedEvents[0]?.startAt ?? endAt)?.status;
  let { counters } = context;

  const newEvents = plannedEvents.map(({ vehicle, ...fields }) => {
    const created = createDutyEvent(
      { ...fields, id: createId(), authorId: author.id, origin, recordState, recordedAt, edit },
      { ...context, vehicle, previousStatus, counters },
    );
    counters = created.counters;
    if (isDutyStatus(fields.status)) previousStatus = fields.status;
    return created.event;
  });

  const times = [endAt, ...[...newEvents, ...replacedEvents].map(({ startAt }) => startAt)].sort();
  const range = { startAt: times[0] ?? endAt, endAt: times.at(-1) ?? endAt };
  const expectedEvents = filterStatusesInRange(timeline, range);
  const expectedEventIds = expectedEvents.map(({ id }) => id);
  if (reviewedEventIds && !areArraysEqual(reviewedEventIds, expectedEventIds))
    throw new RefusalError('edit_outdated', `the log from ${range.startAt} to ${range.endAt} has changed`);
  if (expectedEventIds.length > MAX_CHANGED_EVENTS) {
    throw new RefusalError(
      'edit_too_large',
      `a change can cover at most ${MAX_CHANGED_EVENTS} statuses, received ${expectedEventIds.length}`,
    );
  }
  const openingStatus = expectedEvents.find(({ startAt }) => startAt < range.startAt)?.status;
  return { change: { ...range, expectedEventIds, openingStatus, replacedEventIds, events: newEvents }, counters };
}
