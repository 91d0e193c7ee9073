import { dutyEventSchema, isOffOrSleeper, parseOrRefuse, RefusalError, type DutyEvent } from '../schemas';
import { DAY_MS, getLogDate, toTimestamp } from '../time';
import { assertNotImported } from './importedEvents';
import { buildTimeline, findStatusAt } from './timeline';

/** How far a record can be dated after the server's time. A phone's clock can be wrong while it is offline. */
export const MAX_CLOCK_LEAD_MS = DAY_MS;

/** How long a phone without a signal can go on recording for a driver who has been deactivated. */
const DEACTIVATION_GRACE_MS = 8 * DAY_MS;

interface UploadContext {
  /** Null when a device uploads unassigned driving. */
  driverId: string | null;
  /** The vehicles that the caller may name, deleted ones included. */
  vehicleIds: Set<string>;
  nowMs: number;
}

export function assertNotInFuture(timestamp: string, nowMs: number, maxLeadMs = MAX_CLOCK_LEAD_MS): void {
  if (Date.parse(timestamp) > nowMs + maxLeadMs)
    throw new RefusalError('event_in_future', `time ${timestamp} is more than ${maxLeadMs} ms after the server time`);
}

/** Every supported time zone is behind UTC, so a date after UTC's has not begun anywhere. */
function isFutureDate(date: string, nowMs: number): boolean {
  return date > getLogDate(nowMs, 'UTC');
}

export function assertDateNotInFuture(date: string, nowMs: number): void {
  if (isFutureDate(date, nowMs)) throw new RefusalError('date_in_future', `date ${date} is after the server's date`);
}

/** Throws unless `recordedAt` precedes the caller's deactivation. */
export function assertRecordedWhileActive(recordedAt: string, deactivatedAt: string | null): void {
  if (deactivatedAt !== null && recordedAt > deactivatedAt) {
    throw new RefusalError(
      'recorded_after_deactivation',
      `record time ${recordedAt} is after deactivatedAt ${deactivatedAt}`,
    );
  }
}

/** Returns the time until which the ELD's own records are accepted after a deactivation. */
export function getGraceEndAt(deactivatedAt: string): string {
  return toTimestamp(Date.parse(deactivatedAt) + DEACTIVATION_GRACE_MS);
}

/** After a deactivation, `log` still takes what the ELD records by itself, and the driver's entries until they rest. */
export function assertAcceptedAfterDeactivation(event: DutyEvent, log: DutyEvent[], deactivatedAt: string): void {
  const previousStatus = findStatusAt(buildTimeline(log), event.startAt)?.status ?? 'OFF';
  const continuesShift = event.origin === 'auto' || !isOffOrSleeper(previousStatus);
  const isRepeatedUpload = log.some(({ id }) => id === event.id);
  const acceptedUntilAt = continuesShift || isRepeatedUpload ? getGraceEndAt(deactivatedAt) : deactivatedAt;
  assertRecordedWhileActive(event.recordedAt, acceptedUntilAt);
  assertRecordedWhileActive(event.startAt, acceptedUntilAt);
}

/**
 * Returns `record` as an event, or throws a RefusalError. Company settings are not checked,
 * because they may have changed while the phone was offline.
 */
export function validateUploadedEvent(record: unknown, context: UploadContext): DutyEvent {
  const event = parseOrRefuse(dutyEventSchema, record);
  if (event.driverId !== context.driverId || event.authorId !== context.driverId) {
    throw new RefusalError('forbidden', `driverId and authorId must be ${context.driverId}`);
  }
  if (event.recordState !== 'active' || event.edit !== null || (event.origin !== 'auto' && event.origin !== 'driver')) {
    throw new RefusalError(
      'invalid_request',
      'recordState must be active, edit must be null, and origin must be auto or driver',
    );
  }
  assertNotImported(event);
  const isVehicleValid = event.vehicleId === null ? event.driverId !== null : context.vehicleIds.has(event.vehicleId);
  if (!isVehicleValid) {
    throw new RefusalError('unknown_vehicle', `vehicleId ${event.vehicleId} is not available to the caller`);
  }
  assertNotInFuture(event.startAt, context.nowMs);
  return event;
}
