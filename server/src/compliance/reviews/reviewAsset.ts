import {
  compareEvents,
  DAY_MS,
  getDayStartMs,
  getTrackerDeadlineMs,
  listDeviceFindings,
  listOdometerFindings,
  toTimestamp,
  type Asset,
  type Company,
  type DutyEvent,
} from '@dutyline/core';
import { sql } from 'kysely';
import { listPairedDevices } from '../../equipment/devices/queries';
import type { Database } from '../../infrastructure/database/connection';
import { convertRowToEvent } from '../../logbook/duty-log/eventQueries';
import { announceDetention } from '../../shipments/stops/announceDetention';
import { listFuelFindings } from './fuelFindings';
import { listMalfunctionFindings } from './malfunctionFindings';
import { getFirstReviewedDate, type Review, type ReviewRequest } from './Review';
import { listUnassignedFindings } from './unassignedFindings';

/** Lists the truck's events from a day before its last one that precedes `startAt`. */
async function listTruckEvents(database: Database, vehicleId: string, startAt: string): Promise<DutyEvent[]> {
  const firstAt = sql<string>`coalesce(
    (SELECT max(start_at) FROM duty_events WHERE vehicle_id = ${vehicleId} AND start_at < ${startAt}), ${startAt}) - interval '1 day'`;
  const rows = await database
    .selectFrom('dutyEvents')
    .select(['recorded', 'recordState'])
    .where('vehicleId', '=', vehicleId)
    .where('startAt', '>=', firstAt)
    .execute();
  return rows.map(convertRowToEvent).sort(compareEvents);
}

/** Checks a truck or a trailer. For a truck, it also announces detention. */
export async function reviewAsset(
  database: Database,
  company: Company,
  asset: Asset,
  { sinceMs, nowMs }: ReviewRequest,
): Promise<Review> {
  const { timezone } = company;
  const firstDate = getFirstReviewedDate(sinceMs, timezone);
  const events = await listTruckEvents(database, asset.id, toTimestamp(getDayStartMs(firstDate, timezone)));
  const devices = await listPairedDevices(database, company.id, [asset.id]);
  const findings = [
    ...listOdometerFindings(events, timezone),
    ...listDeviceFindings(devices, events, timezone, nowMs),
    ...(await listFuelFindings(database, company, asset.id, firstDate, events)),
    ...(await listUnassignedFindings(database, asset.id, timezone)),
    ...(await listMalfunctionFindings(
      database,
      { companyId: company.id, driverId: null, vehicleId: asset.id },
      timezone,
    )),
  ];
  const timesMs = [
    nowMs + DAY_MS,
    ...devices.map(getTrackerDeadlineMs),
    await announceDetention(database, company.id, asset, events, nowMs),
  ];
  return {
    findings,
    firstDate,
    lastRecordMs: Date.parse(events.at(-1)?.startAt ?? toTimestamp(nowMs)),
    nextReviewMs: asset.deleted ? Infinity : Math.min(...timesMs.filter((timeMs) => timeMs > nowMs)),
  };
}
