import { createHash, sign } from 'node:crypto';
import {
  buildOutputFile,
  getDateRangeInterval,
  selectEventsWithin,
  toTimeRange,
  type DateRange,
  type DutyEvent,
  type EventStatus,
  type Interval,
  type OutputFile,
  type User,
} from '@dutyline/core';
import { getCompany } from '../../accounts/companies/queries';
import type { Database } from '../../infrastructure/database/connection';
import { matchAny } from '../../infrastructure/database/expressions';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { convertRowToEvent, listDriverEvents } from '../duty-log/eventQueries';

/** Keeps an exported file well-formed until the operator has registered with FMCSA. */
const UNREGISTERED = { registrationId: '0000', identifier: 'DUTYLN' };
const VEHICLE_EVENT_STATUSES: EventStatus[] = ['D', 'POWER_UP', 'SHUT_DOWN', 'MALFUNCTION', 'MALFUNCTION_CLEARED'];

/** The ELD authentication value: an RSA signature with SHA-256 or, without a key, the bare digest. */
function signRecords(text: string, privateKey: string | undefined): string {
  const bytes = privateKey ? sign('sha256', Buffer.from(text), privateKey) : createHash('sha256').update(text).digest();
  return bytes.toString('hex').toUpperCase();
}

async function listOtherVehicleEvents(
  database: Database,
  driverId: string,
  events: DutyEvent[],
  interval: Interval,
): Promise<DutyEvent[]> {
  const { startAt, endAt } = toTimeRange(interval);
  const vehicleIds = new Set(selectEventsWithin(events, interval).flatMap(({ vehicleId }) => vehicleId ?? []));
  const rows = await database
    .selectFrom('dutyEvents')
    .select(['recorded', 'recordState'])
    .where('vehicleId', '=', matchAny([...vehicleIds]))
    .where('startAt', '>=', startAt)
    .where('startAt', '<', endAt)
    .where((where) =>
      where('driverId', 'is', null).or(where('driverId', '!=', driverId).and('status', 'in', VEHICLE_EVENT_STATUSES)),
    )
    .orderBy('startAt')
    .execute();
  return rows.map(convertRowToEvent);
}

export async function generateOutputFile(
  { database, clock, regulator }: ServerDependencies,
  driver: User,
  { firstDate, lastDate }: DateRange,
  comment: string,
): Promise<OutputFile> {
  const company = await getCompany(database, driver.companyId);
  const interval = getDateRangeInterval(firstDate, lastDate, company.timezone);
  const events = await listDriverEvents(database, driver.id, interval);
  const vehicleEvents = await listOtherVehicleEvents(database, driver.id, events, interval);
  const userIds = new Set(
    [...events, ...vehicleEvents].flatMap(({ driverId, authorId, coDriverId }) =>
      [driverId, authorId, coDriverId].filter((id) => id !== null),
    ),
  );
  const users = await database
    .selectFrom('users')
    .selectAll()
    .where('companyId', '=', company.id)
    .where('id', '=', matchAny([driver.id, ...userIds]))
    .execute();

  return buildOutputFile({
    driver,
    company,
    users,
    events,
    vehicleEvents,
    firstDate,
    lastDate,
    comment,
    nowMs: clock.now(),
    registration: regulator?.registration ?? UNREGISTERED,
    signRecords: (text) => signRecords(text, regulator?.privateKey),
  });
}
