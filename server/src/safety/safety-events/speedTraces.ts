import { SPEED_HISTORY_MS, toTimestamp, type EquipmentState, type SpeedTrace } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { isAmong } from '../../infrastructure/database/expressions';
import { requireRow } from '../../infrastructure/database/refusals';
import type { UserCaller } from '../../infrastructure/http/callers';

export function listSpeedRequests(
  database: Database,
  companyId: string,
  nowMs: number,
  vehicleIds?: string[],
): Promise<EquipmentState['speedRequests']> {
  return database
    .selectFrom('safetyEvents')
    .select(['id', 'vehicleId', 'at'])
    .where((where) => where.and({ companyId, type: 'collision' }))
    .where('at', '>', toTimestamp(nowMs - SPEED_HISTORY_MS))
    .where(isAmong('vehicleId', vehicleIds))
    .where(sql<boolean>`NOT EXISTS (SELECT FROM speed_traces WHERE company_id = ${companyId} AND event_id = id)`)
    .execute();
}

export async function storeSpeedTrace(
  database: Database,
  { companyId, user }: UserCaller,
  { eventId, samples }: SpeedTrace,
): Promise<void> {
  const event = await database
    .selectFrom('safetyEvents')
    .select('id')
    .where((where) => where.and({ companyId, id: eventId }))
    .where(
      sql<boolean>`EXISTS (
      SELECT FROM duty_events WHERE driver_id = ${user.id} AND vehicle_id = safety_events.vehicle_id
        AND start_at > at - ${SPEED_HISTORY_MS} * interval '1 millisecond')`,
    )
    .executeTakeFirst();
  requireRow(event, `safety event ${eventId}`);
  await database
    .insertInto('speedTraces')
    .values({ companyId, eventId, uploaderId: user.id, samples: JSON.stringify(samples) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
