import {
  isAutomaticDriving,
  listDrives,
  toTimestamp,
  UNASSIGNED_HISTORY_MS,
  type DutyEvent,
  type UnassignedDrive,
} from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { isAmong } from '../../infrastructure/database/expressions';
import { readPage, type Page } from '../../infrastructure/database/pagination';
import { requireRow } from '../../infrastructure/database/refusals';
import { announceUnsafeDriving } from '../../safety/dvirs/announceUnsafeDriving';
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
  await announceUnsafeDriving(transaction, companyId, newEvents.filter(isAutomaticDriving));
  await announceMalfunctions(transaction, companyId, newEvents);

  const periodIds = events.flatMap(({ drivingPeriodId }) => drivingPeriodId ?? []);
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

export async function lockUnassignedDrive(
  transaction: Database,
  companyId: string,
  id: string,
): Promise<UnassignedDrive> {
  return requireRow(
    await transaction
      .selectFrom('unassignedDrives')
      .selectAll()
      .where('id', '=', id)
      .where('companyId', '=', companyId)
      .forUpdate()
      .executeTakeFirst(),
    `unassigned drive ${id}`,
  );
}

export function listUnassignedDrives(
  database: Database,
  companyId: string,
  state: UnassignedDrive['state'],
  offset: number,
): Promise<Page<UnassignedDrive>> {
  return readPage(
    database
      .selectFrom('unassignedDrives')
      .selectAll()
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
