import {
  buildTimeline,
  convertPositionToReading,
  DAY_MS,
  filterEventsWithin,
  listDistinctTexts,
  mergeById,
  toTimeRange,
  toTimestamp,
  type DutyEvent,
  type EventStatus,
  type Interval,
  type ReportRecords,
  type TimeRange,
  type User,
} from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { matchAny } from '../../infrastructure/database/expressions';
import { convertRowToEvent, listDriverEvents } from '../duty-log/eventQueries';
import { listUnidentifiedDrives } from '../unassigned-drives/queries';

const FAULT_STATUSES: EventStatus[] = ['MALFUNCTION', 'MALFUNCTION_CLEARED', 'DIAGNOSTIC', 'DIAGNOSTIC_CLEARED'];
const VEHICLE_EVENT_STATUSES: EventStatus[] = ['D', 'POWER_UP', 'SHUT_DOWN', ...FAULT_STATUSES];
/** How long before a range a malfunction that is still active can have started. */
const MALFUNCTION_LOOKBACK_MS = 30 * DAY_MS;

async function listVehicleEvents(
  database: Database,
  vehicleIds: string[],
  { startAt, endAt }: TimeRange,
): Promise<DutyEvent[]> {
  const rows = await database
    .selectFrom('dutyEvents')
    .select(['recorded', 'recordState'])
    .where('vehicleId', '=', matchAny(vehicleIds))
    .where('startAt', '>=', startAt)
    .where('startAt', '<', endAt)
    .where((where) => where('driverId', 'is', null).or('status', 'in', VEHICLE_EVENT_STATUSES))
    .execute();
  return rows.map(convertRowToEvent);
}

/** Lists the malfunctions of the phones that recorded `events`, in whichever vehicle they were set or cleared. */
async function listEldMalfunctions(
  database: Database,
  companyId: string,
  events: DutyEvent[],
  interval: Interval,
): Promise<DutyEvent[]> {
  const rows = await database
    .selectFrom('dutyEvents')
    .select(['recorded', 'recordState'])
    .where('companyId', '=', companyId)
    .where('status', 'in', ['MALFUNCTION', 'MALFUNCTION_CLEARED'])
    .where('startAt', '>=', toTimestamp(interval.startMs - MALFUNCTION_LOOKBACK_MS))
    .where('startAt', '<', toTimestamp(interval.endMs))
    .where(
      sql<string>`(recorded ->> 'installationId')::uuid`,
      '=',
      matchAny(listDistinctTexts(events.map(({ installationId }) => installationId))),
    )
    .execute();
  return rows.map(convertRowToEvent);
}

/** During a drive, returns the vehicle's latest position as a reading, so that the report is not an hour old. */
async function listPositionReadings(database: Database, events: DutyEvent[], interval: Interval): Promise<DutyEvent[]> {
  const lastEvent = events.findLast(({ edit }) => edit === null);
  if (!lastEvent?.vehicleId || buildTimeline(events).at(-1)?.status !== 'D') return [];
  const position = await database
    .selectFrom('positions')
    .select(['at', 'lat', 'lon', 'odometer'])
    .where('vehicleId', '=', lastEvent.vehicleId)
    .where('at', '>', lastEvent.startAt)
    .where('at', '<', toTimestamp(interval.endMs))
    .where('isFromTracker', '=', false)
    .where('isPersonal', '=', false)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return position ? [convertPositionToReading(lastEvent, position)] : [];
}

export async function readDriverRecords(
  database: Database,
  driver: User,
  interval: Interval,
): Promise<Required<ReportRecords>> {
  const events = await listDriverEvents(database, driver.id, interval);
  const rangeEvents = filterEventsWithin(events, interval).filter(({ recordState }) => recordState === 'active');
  const vehicleIds = listDistinctTexts(rangeEvents.map(({ vehicleId }) => vehicleId));
  const vehicleEvents = mergeById(
    await listVehicleEvents(database, vehicleIds, toTimeRange(interval)),
    await listEldMalfunctions(database, driver.companyId, events, interval),
  );
  return {
    events: [...events, ...(await listPositionReadings(database, events, interval))],
    vehicleEvents: vehicleEvents.filter(({ driverId }) => driverId !== driver.id),
    drives: await listUnidentifiedDrives(database, vehicleIds, toTimeRange(interval)),
  };
}

export async function readVehicleRecords(
  database: Database,
  vehicleId: string,
  interval: Interval,
): Promise<ReportRecords> {
  return {
    events: [],
    vehicleEvents: await listVehicleEvents(database, [vehicleId], toTimeRange(interval)),
    drives: await listUnidentifiedDrives(database, [vehicleId], toTimeRange(interval)),
  };
}
