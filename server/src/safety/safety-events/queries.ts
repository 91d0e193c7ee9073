import {
  formatTown,
  MINUTE_MS,
  SECOND_MS,
  type SafetyEvent,
  type SafetyFilter,
  type SafetyNote,
  type SafetyRate,
  type TimeRange,
} from '@dutyline/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { isWithin, matchAny } from '../../infrastructure/database/expressions';
import { readPage, type Page } from '../../infrastructure/database/pagination';
import { requireRow } from '../../infrastructure/database/refusals';
import { selectDriverMiles } from '../../mileage/positions/tripQueries';

/** A rate over fewer miles is mostly chance. */
const MIN_RATE_MILES = 10;
const MAX_RATE_COUNT = 20;

/** A town changes slowly, but a speed from before a hard brake says nothing about it. */
const MAX_LOCATION_AGE_MS = 2 * MINUTE_MS;
const MAX_SPEED_AGE_MS = 5 * SECOND_MS;

/** The event's own value or, where the camera sent none, that of the vehicle's last position before it. */
function selectWithFallback(column: string, maxAgeMs: number): RawBuilder<number | null> {
  return sql`coalesce(${sql.ref(`safetyEvents.${column}`)}, (
    SELECT ${sql.ref(`positions.${column}`)} FROM positions
    WHERE vehicle_id = safety_events.vehicle_id AND NOT is_implausible
      AND at BETWEEN safety_events.at - ${maxAgeMs} * interval '1 millisecond' AND safety_events.at
    ORDER BY at DESC LIMIT 1))`;
}

function findLatestText(notes: SafetyNote[], kind: SafetyNote['kind']): string {
  return notes.findLast((note) => note.kind === kind)?.text ?? '';
}

/** Whose records the caller may read: the company's, or one driver's. */
interface Reader {
  companyId: string;
  driverId?: string;
}

export async function listSafetyEvents(
  database: Database,
  reader: Reader,
  filter: SafetyFilter & { id?: string },
  offset = 0,
  range?: TimeRange,
): Promise<Page<SafetyEvent>> {
  let query = database
    .selectFrom('safetyEvents')
    .select(['id', 'vehicleId', 'driverId', 'type', 'at', 'clipKey', 'state'])
    .select([
      selectWithFallback('lat', MAX_LOCATION_AGE_MS).as('lat'),
      selectWithFallback('lon', MAX_LOCATION_AGE_MS).as('lon'),
      selectWithFallback('speedMph', MAX_SPEED_AGE_MS).as('speedMph'),
      sql<boolean>`EXISTS (SELECT FROM media WHERE company_id = safety_events.company_id AND key = clip_key)`.as(
        'hasClip',
      ),
    ])
    .where((where) => where.and({ ...filter, companyId: reader.companyId }));
  if (range) query = query.where(isWithin('at', range));
  const { items, nextOffset } = await readPage(query.orderBy('at', 'desc').orderBy('id'), offset);
  const allNotes = await database
    .selectFrom('safetyNotes')
    .selectAll()
    .where((where) => where.and({ ...reader }))
    .where('eventId', '=', matchAny(items.map(({ id }) => id)))
    .orderBy('seq')
    .execute();
  return {
    nextOffset,
    items: items.map(({ lat, lon, ...event }) => {
      const notes = allNotes.filter(({ eventId }) => eventId === event.id);
      const town = lat === null || lon === null ? null : formatTown({ lat, lon });
      return {
        ...event,
        town,
        notes,
        coachingNote: findLatestText(notes, 'coaching'),
        driverComment: findLatestText(notes, 'comment'),
      };
    }),
  };
}

export async function listSafetyRates(
  database: Database,
  companyId: string,
  { startAt, endAt }: TimeRange,
): Promise<SafetyRate[]> {
  const { rows } = await sql<SafetyRate>`
    WITH distances AS MATERIALIZED (${selectDriverMiles(database, companyId, { startAt, endAt })})
    SELECT *, 1000 * event_count / miles AS events_per_thousand_miles
    FROM distances
    CROSS JOIN LATERAL (
      SELECT count(*) AS event_count FROM safety_events
      WHERE driver_id = distances.driver_id AND at >= ${startAt} AND at < ${endAt} AND state != 'dismissed'
    ) AS counts
    WHERE driver_id IS NOT NULL AND miles >= ${MIN_RATE_MILES}
    ORDER BY events_per_thousand_miles DESC, miles DESC LIMIT ${MAX_RATE_COUNT}`.execute(database);
  return rows;
}

export async function getSafetyEvent(
  database: Database,
  reader: Reader,
  filter: { id: string; driverId?: string },
): Promise<SafetyEvent> {
  const { items } = await listSafetyEvents(database, reader, filter);
  return requireRow(items[0], `safety event ${filter.id}`);
}
