import { groupBy, listAdjacentPairs, sumBy } from '../collections';
import { buildTimeline, listLogEntries, type LogEntry } from '../duty-log';
import { MAX_TRUCK_SPEED_MPH } from '../geo';
import {
  isMovingStatus,
  type Device,
  type Drive,
  type DutyEvent,
  type Malfunction,
  type UnassignedDrive,
} from '../schemas';
import {
  DAY_MS,
  getLogDate,
  getOverlapMs,
  HOUR_MS,
  MINUTE_MS,
  parseTimeRange,
  toTimeRange,
  toTimestamp,
  type Calendar,
  type TimeRange,
} from '../time';
import { listOdometerReadings, type OdometerReading } from './odometerReadings';
import type { FindingDraft } from './types';

/** 49 CFR 395.34(d)(1) allows a carrier 8 days to repair a malfunction. */
export const REPAIR_PERIOD_MS = 8 * DAY_MS;
/** A tracker reports every 15 minutes, also while parked. */
const TRACKER_TIMEOUT_MS = DAY_MS;
/** Below 5 mph a truck moves without a status change. */
const ODOMETER_GAP_MILES = 5;
/** A driver whose last or next use of the truck is further away than this is no likelier than any other. */
const MAX_SUGGESTION_DISTANCE_MS = 3 * DAY_MS;

export function buildMalfunctionFinding(
  { id, driverId, vehicleId, startAt, faultCode }: Malfunction,
  noticeAt: string | null,
  calendar: Calendar,
): FindingDraft {
  const startMs = Date.parse(startAt);
  return {
    key: id,
    driverId,
    vehicleId,
    date: getLogDate(startMs, calendar),
    at: startAt,
    evidence: { kind: 'malfunction', faultCode, repairDueAt: toTimestamp(startMs + REPAIR_PERIOD_MS), noticeAt },
  };
}

/** Lists the statuses of each driver of one truck, and of its unidentified profile. Each driver's last one has no end. */
export function listTruckEntries(truckEvents: DutyEvent[]): LogEntry[] {
  return [...groupBy(truckEvents, ({ driverId }) => driverId).values()].flatMap((events) =>
    listLogEntries(buildTimeline(events), { startMs: 0, endMs: Infinity }, Infinity),
  );
}

/** `truckEvents` are one truck's, by every driver and in order. A gap names no driver, because another phone can still explain it. */
export function listOdometerFindings(truckEvents: DutyEvent[], calendar: Calendar): FindingDraft[] {
  const moves = listTruckEntries(truckEvents).filter(({ status }) => isMovingStatus(status));
  const readings = listOdometerReadings(truckEvents);
  const sumLoggedMs = (from: OdometerReading, to: OdometerReading): number => {
    const interval = parseTimeRange({ startAt: from.startAt, endAt: to.startAt });
    return sumBy(moves, (move) => getOverlapMs(move, interval));
  };
  const isGap = (from: OdometerReading, to: OdometerReading): boolean =>
    to.odometer - from.odometer > ODOMETER_GAP_MILES + (MAX_TRUCK_SPEED_MPH * sumLoggedMs(from, to)) / HOUR_MS;
  // A phone without engine data can repeat an old value. The rise after it only returns to the earlier readings.
  const followsStaleReading = (from: OdometerReading, to: OdometerReading): boolean =>
    readings.some(
      (earlier) =>
        earlier.startAt < to.startAt &&
        from.odometer < earlier.odometer &&
        earlier.odometer <= to.odometer &&
        !isGap(earlier, to),
    );

  return listAdjacentPairs(readings)
    .filter(([from, to]) => isGap(from, to) && !followsStaleReading(from, to))
    .map(([from, to]) => ({
      key: to.id,
      driverId: null,
      vehicleId: to.vehicleId,
      date: getLogDate(Date.parse(to.startAt), calendar),
      at: to.startAt,
      evidence: {
        kind: 'odometer_gap',
        startAt: from.startAt,
        startOdometer: from.odometer,
        endOdometer: to.odometer,
        loggedMinutes: Math.round(sumLoggedMs(from, to) / MINUTE_MS),
      },
    }));
}

export function getTrackerDeadlineMs({ type, lastSeenAt }: Device): number {
  return type === 'tracker' && lastSeenAt ? Date.parse(lastSeenAt) + TRACKER_TIMEOUT_MS : Infinity;
}

/** A parked truck's ELD unit is silent too, so it counts as offline only when someone has driven without it since. */
function isUnitOffline({ type, lastSeenAt }: Device, truckEvents: DutyEvent[]): boolean {
  const lastUse = truckEvents.findLast(
    ({ status, odometer, edit }) => edit === null && (status === 'D' || odometer !== null),
  );
  const isManualDriving = lastUse?.odometer === null && lastUse.drivingPeriodId === null;
  return type === 'eld' && isManualDriving && lastUse.startAt > (lastSeenAt ?? '');
}

export function listDeviceFindings(
  devices: Device[],
  truckEvents: DutyEvent[],
  calendar: Calendar,
  nowMs: number,
): FindingDraft[] {
  return devices.flatMap((device): FindingDraft[] => {
    const { vehicleId, type, lastSeenAt } = device;
    const isOffline = nowMs >= getTrackerDeadlineMs(device) || isUnitOffline(device, truckEvents);
    if (!isOffline || lastSeenAt === null) return [];
    return [
      {
        key: `${type} ${lastSeenAt}`,
        driverId: null,
        vehicleId,
        date: getLogDate(Date.parse(lastSeenAt), calendar),
        at: lastSeenAt,
        evidence: { kind: 'device_offline', device: type === 'eld' ? 'eld' : 'tracker' },
      },
    ];
  });
}

export function getSuggestionRange(drive: Drive): TimeRange {
  const { startMs, endMs } = parseTimeRange(drive);
  return toTimeRange({ startMs: startMs - MAX_SUGGESTION_DISTANCE_MS, endMs: endMs + MAX_SUGGESTION_DISTANCE_MS });
}

/** Suggests the driver whose use of the truck is nearest in time to the drive. */
export function buildUnassignedFinding(
  drive: UnassignedDrive,
  truckUses: { driverId: string; startAt: string }[],
  calendar: Calendar,
): FindingDraft {
  const { startMs, endMs } = parseTimeRange(drive);
  const getDistanceMs = ({ startAt }: { startAt: string }): number =>
    Math.max(startMs - Date.parse(startAt), Date.parse(startAt) - endMs);
  const [nearestUse] = [...truckUses].sort((left, right) => getDistanceMs(left) - getDistanceMs(right));
  return {
    key: drive.id,
    driverId: drive.driverId,
    vehicleId: drive.vehicleId,
    date: getLogDate(startMs, calendar),
    at: drive.startAt,
    evidence: { kind: 'unassigned_driving', drive, suggestedDriverId: nearestUse?.driverId ?? null },
  };
}
