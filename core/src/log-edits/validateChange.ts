import { assertStatusAllowed, isStatusAllowed } from '../accounts';
import { areArraysEqual, isDefined } from '../collections';
import {
  assertNotImported,
  assertNotInFuture,
  buildTimeline,
  filterStatusesInRange,
  isForeignRecord,
  listDrivingPeriods,
  type DrivingPeriod,
  type TimelineEvent,
} from '../duty-log';
import {
  isDutyStatus,
  RefusalError,
  type Company,
  type DutyEvent,
  type LogChange,
  type LogEdit,
  type User,
} from '../schemas';
import { getLogSettings, getRulesAt } from '../settings';
import { applyChange } from './changeEffects';
import { findClosingEvent } from './drives';

/** An edit elsewhere in the same entry gives the opening status another event, which does not matter. */
export function isChangeOutdated(events: TimelineEvent[], change: LogChange): boolean {
  const presentEvents = filterStatusesInRange(buildTimeline(events), change);
  const openingEvent = presentEvents.find(({ startAt }) => startAt < change.startAt);
  const comparedIndex = openingEvent && openingEvent.status === change.openingStatus ? 1 : 0;
  const presentIds = presentEvents.map(({ id }) => id);
  return !areArraysEqual(presentIds.slice(comparedIndex), change.expectedEventIds.slice(comparedIndex));
}

/** Lists automatic driving, with a period that is still in progress extended to `nowAt`. */
function listProtectedPeriods(events: DutyEvent[], nowAt: string): DrivingPeriod[] {
  const latestStatus = buildTimeline(events).at(-1);
  return listDrivingPeriods(events).map((period) => {
    const isInProgress = period.id === latestStatus?.drivingPeriodId && !findClosingEvent(events, period);
    return isInProgress ? { ...period, endAt: nowAt } : period;
  });
}

function arePeriodSetsEqual(periods: DrivingPeriod[], expectedPeriods: DrivingPeriod[]): boolean {
  const isExpected = ({ id, startAt, endAt }: DrivingPeriod): boolean =>
    expectedPeriods.some((expected) => expected.id === id && expected.startAt === startAt && expected.endAt === endAt);
  return periods.length === expectedPeriods.length && periods.every(isExpected);
}

function assertDrivingPreserved(
  events: DutyEvent[],
  change: LogChange,
  nowAt: string,
  addedPeriod?: DrivingPeriod,
): void {
  const expectedPeriods = [...listDrivingPeriods(events), addedPeriod].filter(isDefined);
  const hasSamePeriods = arePeriodSetsEqual(listDrivingPeriods(applyChange(events, change)), expectedPeriods);

  const addedStatuses = change.events.filter(({ status }) => isDutyStatus(status));
  const isInterrupted = ({ id, startAt, endAt }: DrivingPeriod): boolean => {
    const overlapsAddedPeriod = addedPeriod !== undefined && addedPeriod.startAt < endAt && startAt < addedPeriod.endAt;
    const statusesInPeriod = addedStatuses.filter((event) => event.startAt >= startAt && event.startAt < endAt);
    const hasOtherStatus = statusesInPeriod.some((event) => event.status !== 'D' || event.drivingPeriodId !== id);
    return overlapsAddedPeriod || hasOtherStatus;
  };

  if (!hasSamePeriods || listProtectedPeriods(events, nowAt).some(isInterrupted)) {
    throw new RefusalError(
      'driving_protected',
      `the change from ${change.startAt} to ${change.endAt} alters automatic driving`,
    );
  }
}

/** Returns the end of each status that another ELD recorded. */
function mapImportedEnds(events: DutyEvent[]): Map<string, string | undefined> {
  const timeline = buildTimeline(events);
  const endAtById = new Map<string, string | undefined>();
  for (const [index, event] of timeline.entries()) {
    if (isForeignRecord(event)) endAtById.set(event.id, timeline[index + 1]?.startAt);
  }
  return endAtById;
}

function assertImportsPreserved(events: DutyEvent[], change: LogChange): void {
  const endsAfter = mapImportedEnds(applyChange(events, change));
  for (const [id, endAt] of mapImportedEnds(events)) {
    if (!endsAfter.has(id) || endsAfter.get(id) !== endAt)
      throw new RefusalError(
        'imported_log_protected',
        `the change from ${change.startAt} to ${change.endAt} alters imported event ${id}`,
      );
  }
}

/** Throws unless `change` fits the log `events` and leaves its imports and automatic driving as they are, apart from `addedPeriod`. */
export function assertChangeValid(
  events: DutyEvent[],
  change: LogChange,
  nowAt: string,
  addedPeriod?: DrivingPeriod,
): void {
  if (isChangeOutdated(events, change))
    throw new RefusalError('edit_outdated', `the log from ${change.startAt} to ${change.endAt} has changed`);
  if (!change.replacedEventIds.every((id) => change.expectedEventIds.includes(id)))
    throw new RefusalError('invalid_request', 'replacedEventIds must be among expectedEventIds');
  assertImportsPreserved(events, change);
  assertDrivingPreserved(events, change, nowAt, addedPeriod);
}

/** A change can add PC or YM for a time at which the carrier allowed it, or while the carrier allows it. */
export function assertStatusesAllowed(events: DutyEvent[], change: LogChange, company: Company, driver: User): void {
  const settings = getLogSettings({ user: driver, company });
  const existingStatuses = filterStatusesInRange(buildTimeline(events), change).map(({ status }) => status);
  for (const { status, startAt } of change.events) {
    if (!isDutyStatus(status) || existingStatuses.includes(status)) continue;
    const wasAllowed = isStatusAllowed(status, getRulesAt(settings, Date.parse(startAt)));
    if (!wasAllowed) assertStatusAllowed(status, company, driver);
  }
}

/** Throws unless an uploaded change consists of annotated events that name `driverId` as their author. */
export function assertDriverAuthored(
  { id, kind, change }: LogEdit & { change: LogChange },
  driverId: string,
  nowMs: number,
): void {
  const origin = kind === 'claim' ? 'unassigned' : 'driver';
  for (const event of change.events) {
    if (event.driverId !== driverId || event.authorId !== driverId)
      throw new RefusalError('forbidden', `driverId and authorId must be ${driverId}`);

    assertNotImported(event);
    const isDrivePoint = kind === 'claim' && (event.status === 'INTERMEDIATE' || event.status === 'ENGINE_DATA_GAP');
    const isInRange = event.startAt >= change.startAt && event.startAt <= change.endAt;
    const hasEditRecord = event.edit?.id === id && areArraysEqual(event.edit.replacedEventIds, change.replacedEventIds);
    if (event.origin !== origin || !hasEditRecord || !isInRange || !(isDutyStatus(event.status) || isDrivePoint)) {
      throw new RefusalError(
        'invalid_request',
        `event ${event.id} must be a duty status within the range of the change, with origin ${origin} and the edit record of ${id}`,
      );
    }
  }
  assertNotInFuture(change.endAt, nowMs);
}
