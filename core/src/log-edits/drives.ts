import { isDefined, sumBy } from '../collections';
import { compareEvents, isAutomaticDriving, listDrivingPeriods, type DrivingPeriod } from '../duty-log';
import { driveSchema, isDutyStatus, type Drive, type DutyEvent } from '../schemas';
import { DAY_MS, getDurationMs, getOverlapMs, MINUTE_MS, parseTimeRange, type Interval } from '../time';

// 49 CFR 395 Appendix A 4.6.1.6(c): over 30 minutes of unidentified driving in 24 hours is a diagnostic for 8 days.
export const UNASSIGNED_HISTORY_MS = 8 * DAY_MS;
const DIAGNOSTIC_THRESHOLD_MS = 30 * MINUTE_MS;
// 49 CFR 395 Appendix A 4.6.1.6(d): the diagnostic clears when 8 days have at most 15 minutes of unidentified driving.
const DIAGNOSTIC_CLEARING_MS = 15 * MINUTE_MS;

/** Returns the event that ended `period`, or undefined while it continues. A period can resume after a data gap. */
export function findClosingEvent(events: DutyEvent[], period: DrivingPeriod): DutyEvent | undefined {
  return events.find(({ drivingPeriodId, startAt, status }) => {
    const isOpeningEvent = status === 'D' && startAt === period.startAt;
    const canClose = isDutyStatus(status) || status === 'ENGINE_DATA_GAP';
    return drivingPeriodId === period.id && startAt === period.endAt && canClose && !isOpeningEvent;
  });
}

/** Lists the completed periods of automatic driving. */
export function listDrives(events: DutyEvent[]): Drive[] {
  return listDrivingPeriods(events).flatMap((period) => {
    const periodEvents = events.filter(({ drivingPeriodId }) => drivingPeriodId === period.id).sort(compareEvents);
    const openingEvent = periodEvents.find(isAutomaticDriving);
    const closingEvent = findClosingEvent(periodEvents, period);
    if (!openingEvent?.vehicleId || !closingEvent || closingEvent.startAt <= period.startAt) return [];

    const points = [
      openingEvent,
      ...periodEvents.filter(({ status, recordState }) => status === 'INTERMEDIATE' && recordState === 'active'),
      closingEvent,
    ];
    return [driveSchema.parse({ ...period, endAt: closingEvent.startAt, vehicleId: openingEvent.vehicleId, points })];
  });
}

export function getDriveMiles({ points }: Drive): number {
  const odometers = points.map(({ odometer }) => odometer).filter(isDefined);
  return Math.max(0, (odometers.at(-1) ?? 0) - (odometers[0] ?? 0));
}

/** Returns true when one vehicle's unclaimed `drives` of the last 8 days set diagnostic 5, or keep it if `isActive`. */
export function hasUnassignedDiagnostic(drives: Drive[], isActive: boolean): boolean {
  const intervals = drives.map(parseTimeRange);
  if (isActive) return sumBy(intervals, getDurationMs) > DIAGNOSTIC_CLEARING_MS;
  const sumWithin = (window: Interval): number => sumBy(intervals, (interval) => getOverlapMs(interval, window));
  return intervals.some(({ startMs }) => sumWithin({ startMs, endMs: startMs + DAY_MS }) > DIAGNOSTIC_THRESHOLD_MS);
}

export function hasDeclinedDrive(events: DutyEvent[], driveId: string): boolean {
  return events.some(({ status, annotatedEventId }) => status === 'DRIVE_DECLINED' && annotatedEventId === driveId);
}
