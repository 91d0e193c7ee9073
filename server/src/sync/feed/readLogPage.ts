import { readStoredEditRequest, type DutyEvent, type FeedCursor, type FeedQuery, type LogPage } from '@dutyline/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import { convertRowToEvent, listLastClaims } from '../../logbook/duty-log/eventQueries';

type LogCursor = Pick<FeedCursor, 'logRevision' | 'nextLogRevision' | 'beforeAt' | 'beforeId'>;

async function listChangedEvents(
  database: Database,
  driverId: string,
  { logRevision, beforeAt, beforeId, limit }: FeedQuery,
): Promise<DutyEvent[]> {
  const rows = await database
    .selectFrom('dutyEvents')
    .select(['recorded', 'recordState'])
    .where('driverId', '=', driverId)
    .where('revision', '>', logRevision)
    .$if(beforeAt !== undefined, (query) => query.where(sql<boolean>`(start_at, id) < (${beforeAt}, ${beforeId})`))
    .orderBy('startAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map(convertRowToEvent);
}

/**
 * Reads one page of the records that changed after the cursor's revision, newest first, so that a phone has its clocks
 * before it has the whole history. Violations and requests come with the events of their time.
 */
export async function readLogPage(
  database: Database,
  driver: UserRow,
  query: FeedQuery,
): Promise<{ log?: LogPage; cursor: LogCursor }> {
  const { logRevision, nextLogRevision = driver.logRevision, beforeAt = 'infinity', limit } = query;
  if (logRevision === driver.logRevision) return { cursor: { logRevision } };

  const events = await listChangedEvents(database, driver.id, query);
  const boundaryEvent = events.length === limit ? events.at(-1) : undefined;
  const isOnPage = (timeColumn: string): RawBuilder<boolean> => sql`
    driver_id = ${driver.id} AND revision > ${logRevision}
    AND ${sql.ref(timeColumn)} >= ${boundaryEvent?.startAt ?? '-infinity'} AND ${sql.ref(timeColumn)} < ${beforeAt}`;
  const violations = await database.selectFrom('violations').selectAll().where(isOnPage('startedAt')).execute();
  const requestRows = await database.selectFrom('editRequests').selectAll().where(isOnPage('proposedAt')).execute();

  const messages = await database.selectFrom('messages').selectAll().where(isOnPage('writtenAt')).execute();
  // The clocks of the recent days also depend on a rule set or an exemption that was claimed long before.
  const earlierClaims = boundaryEvent ? await listLastClaims(database, driver.id, boundaryEvent.startAt) : [];
  const log = {
    events: [...events, ...earlierClaims],
    violations,
    editRequests: requestRows.map(readStoredEditRequest),
    messages,
  };
  if (!boundaryEvent) return { log, cursor: { logRevision: nextLogRevision } };
  return { log, cursor: { logRevision, nextLogRevision, beforeAt: boundaryEvent.startAt, beforeId: boundaryEvent.id } };
}
