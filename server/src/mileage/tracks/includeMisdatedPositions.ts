import { DAY_MS, toTimestamp } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';

/** How long after its date a position can still be admitted, which covers the correction of a clock that far behind. */
const ADMISSION_PERIOD_MS = 31 * DAY_MS;
const COLUMNS = sql`vehicle_id, at, lat, lon, speed_mph, heading, odometer, driver_id, is_personal, is_from_tracker`;

/**
 * A position that arrives dated in the future is set aside, but it can be the server's clock that is wrong. Once its
 * time has come, it counts, unless the vehicle has other positions from just after it.
 */
export async function includeMisdatedPositions(database: Database, nowMs: number): Promise<void> {
  const isDue = sql`NOT is_reviewed AND at BETWEEN ${toTimestamp(nowMs - ADMISSION_PERIOD_MS)} AND ${toTimestamp(nowMs)}`;
  const months = await sql<{
    at: string;
  }>`SELECT min(at) AS at FROM misdated_positions WHERE ${isDue} GROUP BY date_trunc('month', at, 'UTC')`.execute(
    database,
  );
  if (months.rows.length === 0) return;

  for (const { at } of months.rows) await sql`SELECT create_position_partition(${at})`.execute(database);
  await sql`
    WITH due AS (
      UPDATE misdated_positions SET is_reviewed = true WHERE ${isDue} RETURNING *
    ), admitted AS (
      INSERT INTO positions (${COLUMNS}) SELECT ${COLUMNS} FROM due
      WHERE NOT EXISTS (
        SELECT FROM positions WHERE vehicle_id = due.vehicle_id AND at BETWEEN due.at AND due.at + interval '15 minutes'
      )
      ON CONFLICT DO NOTHING RETURNING vehicle_id, at
    )
    INSERT INTO pending_mileage
    SELECT company_id, vehicle_id, min(at) FROM admitted JOIN vehicles ON vehicles.id = vehicle_id GROUP BY 1, 2`.execute(
    database,
  );
}
