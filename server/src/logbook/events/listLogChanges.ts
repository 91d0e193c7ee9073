import { readStoredEditRequest, type LogChanges } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import { convertRowToEvent } from '../duty-log/eventQueries';

/** A page ends with the revision that contains this many events, so that no revision is cut in two. */
const PAGE_EVENT_COUNT = 1000;

export async function listLogChanges(database: Database, driver: UserRow, afterRevision: number): Promise<LogChanges> {
  const changedEvents = database
    .selectFrom('dutyEvents')
    .where('driverId', '=', driver.id)
    .where('revision', '>', afterRevision);
  const lastPageRow = await changedEvents
    .select('revision')
    .orderBy('revision')
    .offset(PAGE_EVENT_COUNT)
    .limit(1)
    .executeTakeFirst();
  const revision = Math.min(lastPageRow?.revision ?? Infinity, driver.logRevision);
  const eventRows = await changedEvents
    .select(['recorded', 'recordState'])
    .where('revision', '<=', revision)
    .orderBy('startAt')
    .orderBy('seq')
    .execute();
  const isOnPage = sql<boolean>`driver_id = ${driver.id} AND revision > ${afterRevision} AND revision <= ${revision}`;
  const violations = await database.selectFrom('violations').selectAll().where(isOnPage).execute();
  const editRequests = await database.selectFrom('editRequests').selectAll().where(isOnPage).execute();

  return {
    violations,
    editRequests: editRequests.map(readStoredEditRequest),
    revision,
    hasMore: revision < driver.logRevision,
    events: eventRows.map(convertRowToEvent),
  };
}
