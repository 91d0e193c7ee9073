import { formatTown, type SafetyEvent, type SafetyFilter, type SafetyRate, type TimeRange } from '@dutyline/core';
import { sql, type RawBuilder, type Updateable } from 'kysely';
import { selectOperatorAt } from '../../equipment/assignments/statusExpressions';
import type { Database } from '../../infrastructure/database/connection';
import { matchAny } from '../../infrastructure/database/expressions';
import { readPage, type Page } from '../../infrastructure/database/pagination';
import { requireRow } from '../../infrastructure/database/refusals';
import type { SafetyEventTable } from '../../infrastructure/database/tables/safety';

/** A rate over fewer miles is mostly chance. */
const MIN_RATE_MILES = 10;
const MAX_RATE_COUNT = 20;

/** Where the camera sent no location or speed, those of the vehicle's last position before the event apply. */
export async function listSafetyEvents(
  database: Database,
  filter: SafetyFilter & { companyId: string; id?: string },
  offset = 0,
  range?: TimeRange,
): Promise<Page<SafetyEvent>> {
  const withFallback = (
    column: string,
  ): RawBuilder<number | null> => sql`coalesce(${sql.ref(`safetyEvents.${column}`)}, (
    SELECT ${sql.ref(`positions.${column}`)} FROM positions
    WHERE vehicle_id = safety_events.vehicle_id AND NOT is_implausible
      AND at BETWEEN safety_events.at - interval '2 minutes' AND safety_events.at
    ORDER BY at DESC LIMIT 1))`;

  let query = database
    .selectFrom('safetyEvents')
    .select(['id', 'vehicleId', 'driverId', 'type', 'at', 'clipKey', 'state', 'coachingNote', 'driverComment'])
    .select([withFallback('lat').as('lat'), withFallback('lon').as('lon'), withFallback('speedMph').as('speedMph')])
    .select(
      sql<boolean>`EXISTS (SELECT FROM media WHERE company_id = safety_events.company_id AND key = clip_key)`.as(
        'hasClip',
      ),
    )
    .where((where) => where.and(filter));
  if (range) query = query.where('at', '>=', range.startAt).where('at', '<', range.endAt);

  const { items, nextOffset } = await readPage(query.orderBy('at', 'desc').orderBy('id'), offset);
  return {
    nextOffset,
    items: items.map(({ lat, lon, ...event }) => ({
      ...event,
      town: lat === null || lon === null ? null : formatTown({ lat, lon }),
    })),
  };
}

/** Attributes the vehicles' events from `sinceAt` on. It runs again when a log arrives later than the camera's report. */
export async function attributeSafetyEvents(database: Database, vehicleIds: string[], sinceAt: string): Promise<void> {
  const driverId = sql<
    string | null
  >`(SELECT driver_id FROM (${selectOperatorAt(sql`safety_events.vehicle_id`, sql`safety_events.at`)}) AS operator)`;
  await database
    .updateTable('safetyEvents')
    .set({ driverId })
    .where('vehicleId', '=', matchAny(vehicleIds))
    .where('at', '>=', sinceAt)
    .where('driverId', 'is distinct from', driverId)
    .execute();
}

export async function listSafetyRates(
  database: Database,
  companyId: string,
  { startAt, endAt }: TimeRange,
): Promise<SafetyRate[]> {
  const { rows } = await sql<SafetyRate>`
    SELECT *, 1000 * event_count / miles AS events_per_thousand_miles
    FROM (
      SELECT driver_id, sum(miles) AS miles FROM trips
      WHERE company_id = ${companyId} AND start_at >= ${startAt} AND start_at < ${endAt} AND driver_id IS NOT NULL
      GROUP BY driver_id HAVING sum(miles) >= ${MIN_RATE_MILES}
    ) AS distances
    CROSS JOIN LATERAL (
      SELECT count(*) AS event_count FROM safety_events
      WHERE driver_id = distances.driver_id AND at >= ${startAt} AND at < ${endAt} AND state != 'dismissed'
    ) AS counts
    ORDER BY events_per_thousand_miles DESC, miles DESC LIMIT ${MAX_RATE_COUNT}`.execute(database);
  return rows;
}

interface EventFilter {
  companyId: string;
  id: string;
  driverId?: string;
}

export async function getSafetyEvent(database: Database, filter: EventFilter): Promise<SafetyEvent> {
  const { items } = await listSafetyEvents(database, filter);
  return requireRow(items[0], `safety event ${filter.id}`);
}

export async function updateSafetyEvent(
  database: Database,
  filter: EventFilter,
  changes: Updateable<SafetyEventTable>,
): Promise<SafetyEvent> {
  await database
    .updateTable('safetyEvents')
    .set(changes)
    .where((where) => where.and(filter))
    .execute();
  return getSafetyEvent(database, filter);
}
