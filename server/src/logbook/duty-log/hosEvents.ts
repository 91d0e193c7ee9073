import {
  buildHosInput,
  CLAIM_STATUSES,
  DUTY_STATUSES,
  HOS_EXCEPTIONS,
  HOS_LOOKBACK_MS,
  toTimestamp,
  type DutyStatus,
  type EventStatus,
  type HosInput,
  type TimelineEvent,
} from '@dutyline/core';
import { sql } from 'kysely';
import type { DriverWithSettings } from '../../accounts/users/driverSettings';
import type { Database } from '../../infrastructure/database/connection';
import { IS_IN_EFFECT } from '../../infrastructure/database/dutyStatuses';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import { FORMATTED_START_AT, selectLastClaims, TIMELINE_COLUMNS } from './eventQueries';

const OTHER_HOS_STATUSES: EventStatus[] = [...HOS_EXCEPTIONS, ...CLAIM_STATUSES, 'PRIOR_DUTY', 'IMPORTED_DAY'];

/** One JSON value for each driver is several times faster to receive than its rows. */
async function listStatuses(
  database: Database,
  driverIds: string[],
  sinceAt: string,
): Promise<{ driverId: string; statuses: [DutyStatus, string][] }[]> {
  const isStatusInEffect = sql`driver_id = drivers.driver_id AND status = ANY (${DUTY_STATUSES}) AND ${IS_IN_EFFECT}`;
  const { rows } = await sql<{ driverId: string; statuses: [DutyStatus, string][] }>`
    SELECT driver_id, to_json(ARRAY(
      SELECT ARRAY[status, ${FORMATTED_START_AT}] FROM duty_events
      WHERE ${isStatusInEffect} AND start_at >= coalesce(
        (SELECT start_at FROM duty_events WHERE ${isStatusInEffect} AND start_at <= ${sinceAt} ORDER BY start_at DESC LIMIT 1),
        ${sinceAt})
      ORDER BY start_at, seq, id)) AS statuses
    FROM unnest(${driverIds}::uuid[]) AS drivers (driver_id)`.execute(database);
  return rows;
}

/** Lists only what the clocks depend on. Its statuses are already those in effect, and have no ids. */
export async function listHosEvents(
  database: Database,
  driverIds: string[],
  sinceMs: number,
): Promise<Map<string, TimelineEvent[]>> {
  const sinceAt = toTimestamp(sinceMs);
  const eventsByDriverId = new Map<string, TimelineEvent[]>();
  for (const { driverId, statuses } of await listStatuses(database, driverIds, sinceAt)) {
    eventsByDriverId.set(
      driverId,
      statuses.map(([status, startAt], index) => ({
        id: '',
        // Negative, so that a status precedes a claim of the same instant.
        seq: index - statuses.length,
        status,
        startAt,
        recordState: 'active',
        drivingPeriodId: null,
        certification: null,
        priorDuty: null,
      })),
    );
  }
  const { rows: otherEvents } = await sql<TimelineEvent & { driverId: string }>`
    SELECT events.* FROM unnest(${driverIds}::uuid[]) AS drivers (id)
    CROSS JOIN LATERAL (
      SELECT ${TIMELINE_COLUMNS} FROM duty_events
      WHERE driver_id = drivers.id AND status = ANY (${OTHER_HOS_STATUSES}) AND start_at >= ${sinceAt}
      UNION ALL (${selectLastClaims(TIMELINE_COLUMNS, sql`drivers.id`, sinceAt)})) AS events`.execute(database);
  for (const event of otherEvents) eventsByDriverId.get(event.driverId)?.push(event);
  return eventsByDriverId;
}

/** Lists the present HOS input of each driver. */
export async function listHosInputs(
  database: Database,
  drivers: DriverWithSettings[],
  nowMs: number,
): Promise<{ driver: UserRow; input: HosInput }[]> {
  const driverIds = drivers.map(({ driver }) => driver.id);
  const eventsByDriverId = await listHosEvents(database, driverIds, nowMs - HOS_LOOKBACK_MS);
  return drivers.map(({ driver, settings }) => ({
    driver,
    input: buildHosInput(eventsByDriverId.get(driver.id) ?? [], settings, nowMs),
  }));
}
