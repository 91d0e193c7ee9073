import {
  buildUnassignedFinding,
  getSuggestionRange,
  unassignedDriveSchema,
  type Drive,
  type FindingDraft,
} from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { selectStatusAt } from '../../infrastructure/database/dutyStatuses';

/** Lists the uses of the drive's truck by active drivers who have not declined the drive, and drove no other truck then. */
async function listCandidateUses(database: Database, drive: Drive): Promise<{ driverId: string; startAt: string }[]> {
  const { startAt, endAt } = getSuggestionRange(drive);
  const { rows } = await sql<{ driverId: string; startAt: string }>`
    SELECT driver_id, unnest(times) AS start_at
    FROM (
      SELECT driver_id, array_agg(start_at) AS times FROM duty_events
      WHERE vehicle_id = ${drive.vehicleId} AND start_at BETWEEN ${startAt} AND ${endAt} AND record_state = 'active'
      GROUP BY driver_id) AS uses
    JOIN users ON users.id = driver_id AND active
    WHERE NOT EXISTS (
        SELECT FROM duty_events
        WHERE driver_id = uses.driver_id AND status = 'DRIVE_DECLINED' AND recorded ->> 'annotatedEventId' = ${drive.id})
      AND NOT EXISTS (
        SELECT FROM edit_requests WHERE driver_id = uses.driver_id AND driving_period_id = ${drive.id} AND state = 'rejected')
      AND NOT EXISTS (
        SELECT FROM (${selectStatusAt(sql`uses.driver_id`, sql`${drive.startAt}`)}) AS concurrent
        WHERE status = 'D' AND vehicle_id != ${drive.vehicleId})`.execute(database);
  return rows;
}

export async function listUnassignedFindings(
  database: Database,
  vehicleId: string,
  timezone: string,
): Promise<FindingDraft[]> {
  const drives = await database
    .selectFrom('unassignedDrives')
    .select(unassignedDriveSchema.keyof().options)
    .where('vehicleId', '=', vehicleId)
    .where('state', 'in', ['open', 'assigned'])
    .execute();
  const findings: FindingDraft[] = [];
  for (const drive of drives)
    findings.push(buildUnassignedFinding(drive, await listCandidateUses(database, drive), timezone));
  return findings;
}
