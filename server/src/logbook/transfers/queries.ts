import { DUTY_STATUSES, type RouteResponse, type TimeRange, type Transfer, type transferRoutes } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { readPage, type Page } from '../../infrastructure/database/pagination';

export function listTransfers(
  database: Database,
  filter: { companyId: string; driverId?: string },
  offset: number,
): Promise<Page<Transfer>> {
  const query = database
    .selectFrom('transfers')
    .selectAll()
    .where((where) => where.and(filter));
  return readPage(query.orderBy('requestedAt', 'desc').orderBy('id'), offset);
}

export async function listAuditSubjects(
  database: Database,
  companyId: string,
  { startAt, endAt }: TimeRange,
): Promise<RouteResponse<typeof transferRoutes.getAuditSubjects>> {
  const drivers = await sql<{ id: string }>`
    SELECT id FROM users WHERE company_id = ${companyId} AND EXISTS (
      SELECT FROM duty_events
      WHERE driver_id = users.id AND start_at < ${endAt} AND record_state = 'active' AND status = ANY (${DUTY_STATUSES}))`.execute(
    database,
  );
  const uses = await sql<{ vehicleId: string; driverId: string | null }>`
    SELECT DISTINCT vehicle_id, driver_id FROM vehicles JOIN duty_events ON vehicle_id = vehicles.id
    WHERE vehicles.company_id = ${companyId} AND start_at >= ${startAt} AND start_at < ${endAt}
      AND record_state = 'active' AND status = ANY (${DUTY_STATUSES})`.execute(database);
  return { loggedDriverIds: drivers.rows.map(({ id }) => id), vehicleUses: uses.rows };
}
