import {
  DUTY_STATUSES,
  isDefined,
  listDrives,
  toTimestamp,
  UNASSIGNED_HISTORY_MS,
  type Drive,
  type DutyEvent,
  type TimeRange,
  type UnassignedDrive,
  type UnidentifiedDrive,
} from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { isAmong, matchAny } from '../../infrastructure/database/expressions';
import { readPage, type Page } from '../../infrastructure/database/pagination';
import { requireRow } from '../../infrastructure/database/refusals';
import { checkNewDrives } from '../../safety/dvirs/announceUnsafeDriving';
import { convertRowToEvent, insertEvents } from '../duty-log/eventQueries';
import { announceMalfunctions } from '../malfunctions/announceMalfunctions';

const MAX_RECENT_DRIVES = 500;

/** Stores the events of the unidentified driver profile, and a row for each driving period that they complete. */
export async function storeUnassignedEvents(
  transaction: Database,
  companyId: string,
  events: DutyEvent[],
): Promise<void> {
  const newEvents = await insertEvents(transaction, companyId, 0, events);
  await checkNewDrives(transaction, companyId, newEvents);
  await announceMalfunctions(transaction, companyId, newEvents);

  const periodIds = events.map(({ drivingPeriodId }) => drivingPeriodId).filter(isDefined);
  if (periodIds.length === 0) return;

  const rows = await transaction
    .selectFrom('dutyEvents')
    .select(['recorded', 'recordState'])
    .where('drivingPeriodId', 'in', periodIds)
    .where('driverId', 'is', null)
    .where('companyId', '=', companyId)
    .execute();
  for (const drive of listDrives(rows.map(convertRowToEvent))) {
    await transaction
      .insertInto('unassignedDrives')
      .values({ ...drive, companyId, points: JSON.stringify(drive.points), state: 'open', annotation: '' })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export function lockDriveIfUnassigned(
  transaction: Database,
  companyId: string,
  id: string,
): Promise<UnassignedDrive | undefined> {
  return transaction
    .selectFrom('unassignedDrives')
    .selectAll()
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .forUpdate()
    .executeTakeFirst();
}

export async function lockUnassignedDrive(
  transaction: Database,
  companyId: string,
  id: string,
): Promise<UnassignedDrive> {
  return requireRow(await lockDriveIfUnassigned(transaction, companyId, id), `unassigned drive ${id}`);
}

export function listUnassignedDrives(
  database: Database,
  companyId: string,
  state: UnassignedDrive['state'],
  offset: number,
): Promise<Page<UnassignedDrive & { declinedDriverIds: string[] }>> {
  const declinedDriverIds = sql<string[]>`ARRAY(
    SELECT DISTINCT driver_id::text FROM duty_events
    WHERE status = 'DRIVE_DECLINED' AND recorded ->> 'annotatedEventId' = unassigned_drives.id::text
      AND company_id = ${companyId} AND driver_id IS NOT NULL)`;
  return readPage(
    database
      .selectFrom('unassignedDrives')
      .selectAll()
      .select(declinedDriverIds.as('declinedDriverIds'))
      .where('companyId', '=', companyId)
      .where('state', '=', state)
      .orderBy('startAt', 'desc')
      .orderBy('id'),
    offset,
  );
}

export function listRecentUnassignedDrives(
  database: Database,
  companyId: string,
  nowMs: number,
  vehicleIds?: string[],
): Promise<UnassignedDrive[]> {
  return database
    .selectFrom('unassignedDrives')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('endAt', '>', toTimestamp(nowMs - UNASSIGNED_HISTORY_MS))
    .where(isAmong('vehicleId', vehicleIds))
    .orderBy('endAt', 'desc')
    .limit(MAX_RECENT_DRIVES)
    .execute();
}

/** Marks `drive` as claimed and its statuses as replaced or, with a null `driverId`, undoes that. */
export async function saveDriveClaimant(
  transaction: Database,
  { id, vehicleId }: Drive,
  driverId: string | null,
): Promise<void> {
  await transaction
    .updateTable('unassignedDrives')
    .set(driverId ? { state: 'claimed', driverId } : { state: 'open', driverId, annotation: '' })
    .where('id', '=', id)
    .execute();
  await transaction
    .updateTable('dutyEvents')
    .set({ recordState: driverId ? 'inactive_changed' : 'active' })
    .where('drivingPeriodId', '=', id)
    .where('driverId', 'is', null)
    .where('vehicleId', '=', vehicleId)
    .$if(driverId !== null, (query) => query.where('status', 'in', DUTY_STATUSES))
    .execute();
}

export function convertToUnidentifiedDrive(drive: UnassignedDrive): UnidentifiedDrive {
  return { ...drive, explanation: drive.state === 'annotated' ? drive.annotation : '' };
}

export async function listUnidentifiedDrives(
  database: Database,
  vehicleIds: string[],
  { startAt, endAt }: TimeRange,
): Promise<UnidentifiedDrive[]> {
  const drives = await database
    .selectFrom('unassignedDrives')
    .selectAll()
    .where('vehicleId', '=', matchAny(vehicleIds))
    .where('endAt', '>', startAt)
    .where('startAt', '<', endAt)
    .where('state', '!=', 'claimed')
    .execute();
  return drives.map(convertToUnidentifiedDrive);
}
