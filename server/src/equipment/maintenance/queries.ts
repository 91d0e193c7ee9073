import {
  PAGE_SIZE,
  type ManagerAlerts,
  type MeterReading,
  type ScheduledService,
  type ServiceRecord,
  type ServiceSchedule,
} from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { IS_USE_OF_TRAILER } from '../trailers/queries';

/**
 * Reads the newest recorded totals. A typed odometer counts when the engine's is more than a day older, and a wired
 * tracker's, which need not agree with the dash, only when there is no other.
 */
export async function readMeters(database: Database, assetIds: string[]): Promise<Map<string, MeterReading>> {
  const { rows } = await sql<MeterReading & { id: string }>`
    SELECT vehicles.id, engine.engine_hours,
      CASE kind WHEN 'trailer' THEN coalesce(towed_miles, 0) ELSE newest.odometer END AS odometer
    FROM vehicles
    LEFT JOIN trailer_uses ON ${IS_USE_OF_TRAILER}
    LEFT JOIN LATERAL (
      SELECT start_at, (recorded ->> 'odometer')::float8 AS odometer, (recorded ->> 'engineHours')::float8 AS engine_hours
      FROM (SELECT start_at, recorded FROM duty_events WHERE vehicle_id = vehicles.id ORDER BY start_at DESC LIMIT 30) AS recent
      WHERE recorded ->> 'odometer' IS NOT NULL ORDER BY start_at DESC LIMIT 1
    ) AS engine ON true
    LEFT JOIN LATERAL (
      SELECT odometer FROM (
        SELECT engine.start_at AS at, engine.odometer, false AS is_from_tracker
        UNION ALL (
          SELECT signed_at - interval '1 day', (recorded ->> 'odometer')::float8, false FROM dvirs
          WHERE vehicle_id = vehicles.id AND recorded ->> 'odometer' IS NOT NULL ORDER BY signed_at DESC LIMIT 1
        )
        UNION ALL
        SELECT at, odometer, is_from_tracker FROM positions
        WHERE vehicle_id = vehicles.id AND at = (SELECT odometer_at FROM latest_positions WHERE vehicle_id = vehicles.id)
      ) AS readings
      WHERE odometer IS NOT NULL ORDER BY is_from_tracker, at DESC LIMIT 1
    ) AS newest ON true
    WHERE vehicles.id = ANY (${assetIds})`.execute(database);
  return new Map(rows.map(({ id, ...reading }) => [id, reading]));
}

export interface StoredSchedule extends ServiceSchedule, Pick<ScheduledService, 'state' | 'hasRecord'> {
  companyId: string;
  timezone: string;
}

/** `lastService` is the newest of the schedule's own and those in the history. Without `vehicleId`, archived assets are omitted. */
export async function listSchedules(
  database: Database,
  companyId: string,
  vehicleId?: string,
): Promise<StoredSchedule[]> {
  const { rows } = await sql<StoredSchedule>`
    SELECT schedules.*, timezone, latest.point IS NOT NULL AS has_record, coalesce(latest.point, last_service) AS last_service
    FROM service_schedules AS schedules
    JOIN companies ON companies.id = schedules.company_id
    JOIN vehicles ON vehicles.id = vehicle_id
    LEFT JOIN LATERAL (
      SELECT json_build_object('date', date, 'odometer', odometer, 'engineHours', engine_hours) AS point FROM service_records
      WHERE vehicle_id = schedules.vehicle_id AND schedule_id = schedules.id ORDER BY date DESC, seq DESC LIMIT 1
    ) AS latest ON latest.point ->> 'date' >= last_service ->> 'date'
    WHERE schedules.company_id = ${companyId} AND ${vehicleId ? sql`vehicle_id = ${vehicleId}` : sql`NOT deleted`}
    ORDER BY unit_number, schedules.name`.execute(database);
  return rows;
}

export function listServiceRecords(database: Database, vehicleId: string): Promise<ServiceRecord[]> {
  return database
    .selectFrom('serviceRecords')
    .selectAll()
    .where('vehicleId', '=', vehicleId)
    .orderBy('date', 'desc')
    .orderBy('seq', 'desc')
    .execute();
}

/** Lists one page of the stored states, overdue ones first. */
export function listDueServices(database: Database, companyId: string): Promise<ManagerAlerts['dueServices']> {
  return database
    .selectFrom('serviceSchedules')
    .select(['id', 'vehicleId', 'name', 'state'])
    .where('companyId', '=', companyId)
    .where('state', '!=', 'ok')
    .orderBy((order) => order('state', '=', 'overdue'), 'desc')
    .orderBy('id')
    .limit(PAGE_SIZE)
    .execute();
}
