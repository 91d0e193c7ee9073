import {
  addDays,
  compareEvents,
  DUTY_STATUSES,
  getUtcDate,
  readStoredEvent,
  TIMELINE_MARGIN_MS,
  toTimestamp,
  type DutyEvent,
  type Interval,
  type TimelineEvent,
} from '@dutyline/core';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { DutyEventTable } from '../../infrastructure/database/tables/logbook';

const MAX_SEARCHED_EVENT_COUNT = 100;

/** PostgreSQL formats the time, which is faster than parsing it into a Date for each of some 10,000 rows. */
export const FORMATTED_START_AT = sql`to_char(start_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
export const TIMELINE_COLUMNS = sql`
  driver_id, id, seq, status, ${FORMATTED_START_AT} AS start_at, record_state, driving_period_id,
  certification, prior_duty, import_id, claim`;

type EventRow = Pick<Selectable<DutyEventTable>, 'recorded' | 'recordState'>;

export function convertRowToEvent({ recorded, recordState }: EventRow): DutyEvent {
  return { ...readStoredEvent(recorded), recordState };
}

/** Inserts the events whose ids are new, and returns them. */
export async function insertEvents(
  database: Database,
  companyId: string,
  revision: number,
  events: DutyEvent[],
): Promise<DutyEvent[]> {
  if (events.length === 0) return [];
  const rows = events.map((event) => {
    const { id, driverId, vehicleId, seq, status, startAt, drivingPeriodId, recordState } = event;
    return {
      id,
      companyId,
      driverId,
      vehicleId,
      seq,
      status,
      startAt,
      drivingPeriodId,
      recordState,
      revision,
      certification: event.certification && JSON.stringify(event.certification),
      priorDuty: event.priorDuty && JSON.stringify(event.priorDuty),
      importId: event.importId ?? null,
      claim: event.claim ?? null,
      recorded: JSON.stringify(event),
    };
  });
  const insertedRows = await database
    .insertInto('dutyEvents')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  const insertedIds = new Set(insertedRows.map((row) => row.id));
  return events.filter((event) => insertedIds.has(event.id));
}

/** Returns those of `eventIds` that are stored for the driver, or as the company's unassigned driving. */
export async function filterStoredEventIds(
  database: Database,
  companyId: string,
  driverId: string | null,
  eventIds: string[],
): Promise<Set<string>> {
  if (eventIds.length === 0) return new Set();
  const rows = await database
    .selectFrom('dutyEvents')
    .select('id')
    .where('id', 'in', eventIds)
    .where('companyId', '=', companyId)
    .where('driverId', 'is not distinct from', driverId)
    .execute();
  return new Set(rows.map((row) => row.id));
}

/** Selects `columns` of the last event about each rule set and exemption before `beforeAt`. It can still be in effect. */
export function selectLastClaims(
  columns: RawBuilder<unknown>,
  driverId: unknown,
  beforeAt: unknown,
): RawBuilder<EventRow> {
  return sql`
    SELECT DISTINCT ON (claim) ${columns} FROM duty_events
    WHERE driver_id = ${driverId} AND claim IS NOT NULL AND record_state = 'active' AND start_at < ${beforeAt}
    ORDER BY claim, duty_events.start_at DESC, seq DESC`;
}

export async function listLastClaims(database: Database, driverId: string, beforeAt: string): Promise<DutyEvent[]> {
  const { rows } = await selectLastClaims(sql`recorded, record_state`, driverId, beforeAt).execute(database);
  return rows.map(convertRowToEvent);
}

/**
 * Selects `columns` of each driver's events from the status in effect at the start of `interval` to its end, the
 * earlier claims that can still apply, and the later certifications of those days.
 */
function selectEventsAround<Row>(
  columns: RawBuilder<unknown>,
  driverIds: string[],
  interval: Interval,
): RawBuilder<Row> {
  const startAt = toTimestamp(interval.startMs);
  const endAt = toTimestamp(interval.endMs + TIMELINE_MARGIN_MS);
  const firstAt = sql`coalesce(opening.start_at, ${startAt}) - ${TIMELINE_MARGIN_MS} * interval '1 millisecond'`;
  // A log day that starts in the evening has an earlier date than its start has in UTC.
  const firstDate = addDays(getUtcDate(Date.parse(startAt)), -1);
  return sql<Row>`
    SELECT events.* FROM unnest(${driverIds}::uuid[]) AS drivers (id)
    LEFT JOIN LATERAL (
      SELECT start_at FROM duty_events
      WHERE driver_id = drivers.id AND start_at <= ${startAt} AND record_state = 'active' AND status = ANY (${DUTY_STATUSES})
      ORDER BY start_at DESC LIMIT 1
    ) AS opening ON true
    CROSS JOIN LATERAL (
      SELECT ${columns} FROM duty_events
      WHERE driver_id = drivers.id AND start_at >= ${firstAt} AND start_at < ${endAt}
      UNION ALL
      (${selectLastClaims(columns, sql`drivers.id`, firstAt)})
      UNION ALL
      SELECT ${columns} FROM duty_events
      WHERE driver_id = drivers.id AND start_at >= ${endAt} AND certification IS NOT NULL
        AND certification ->> 'date' BETWEEN ${firstDate} AND ${getUtcDate(Date.parse(endAt))}
    ) AS events`;
}

/** Lists the driver's events of `interval`, with the neighbouring ones that the timeline needs. */
export async function listDriverEvents(database: Database, driverId: string, interval: Interval): Promise<DutyEvent[]> {
  const { rows } = await selectEventsAround<EventRow>(sql`recorded, record_state`, [driverId], interval).execute(
    database,
  );
  return rows.map(convertRowToEvent).sort(compareEvents);
}

/** Like `listDriverEvents`, for several drivers and with only the fields that the clocks need. */
export async function listTimelineEvents(
  database: Database,
  driverIds: string[],
  interval: Interval,
): Promise<Map<string, TimelineEvent[]>> {
  const { rows } = await selectEventsAround<TimelineEvent & { driverId: string }>(
    TIMELINE_COLUMNS,
    driverIds,
    interval,
  ).execute(database);
  const eventsByDriverId = new Map(driverIds.map((driverId): [string, TimelineEvent[]] => [driverId, []]));
  for (const row of rows) eventsByDriverId.get(row.driverId)?.push(row);
  return eventsByDriverId;
}

export async function listDriverTimeline(
  database: Database,
  driverId: string,
  interval: Interval,
): Promise<TimelineEvent[]> {
  return (await listTimelineEvents(database, [driverId], interval)).get(driverId) ?? [];
}

export async function findDriverEvent(
  database: Database,
  driverId: string,
  eventId: string,
): Promise<DutyEvent | undefined> {
  const row = await database
    .selectFrom('dutyEvents')
    .select(['recorded', 'recordState'])
    .where('id', '=', eventId)
    .where('driverId', '=', driverId)
    .executeTakeFirst();
  return row && convertRowToEvent(row);
}

/** Finds the latest event that a phone recorded while it was linked to the vehicle's engine. */
export async function findLastLinkedEvent(database: Database, vehicleId: string): Promise<DutyEvent | undefined> {
  // PC hides the odometer, although the miles that follow are recorded.
  const { rows } = await sql<EventRow>`
    SELECT recorded, record_state FROM (
      SELECT * FROM duty_events WHERE vehicle_id = ${vehicleId}
      ORDER BY start_at DESC, seq DESC LIMIT ${MAX_SEARCHED_EVENT_COUNT}
    ) AS recent_events
    WHERE recorded ->> 'edit' IS NULL AND (recorded ->> 'odometer' IS NOT NULL OR status = 'PC')
    ORDER BY start_at DESC, seq DESC LIMIT 1`.execute(database);
  return rows[0] && convertRowToEvent(rows[0]);
}
