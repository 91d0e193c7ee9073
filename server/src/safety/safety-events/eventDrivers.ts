import { MOTION_THRESHOLD_MPH, type SafetyEvent } from '@dutyline/core';
import { sql, type RawBuilder } from 'kysely';
import { getAccessibleDriver } from '../../accounts/users/access';
import { selectVehicleDriver } from '../../equipment/assignments/statusExpressions';
import type { Database } from '../../infrastructure/database/connection';
import type { UserCaller } from '../../infrastructure/http/callers';
import { getSafetyEvent } from './queries';

/** The assignments that move an event to `driverId`, who has not been coached about it. */
function buildDriverChange(driverId: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    driver_id = ${driverId},
    former_driver_ids = array_remove(former_driver_ids || safety_events.driver_id, NULL),
    state = CASE WHEN state = 'coached' AND safety_events.driver_id != ${driverId} THEN 'new' ELSE state END`;
}

/** Attributes the vehicles' events from `sinceAt` on. It runs again when a log arrives later than the camera's report. */
export async function attributeSafetyEvents(database: Database, vehicleIds: string[], sinceAt: string): Promise<void> {
  // A resting driver can be at home, unless the truck rolls too slowly to start D.
  const driverId = sql`(
    SELECT driver_id FROM (${selectVehicleDriver(sql`safety_events.vehicle_id`, sql`safety_events.at`)}) AS holder
    WHERE status NOT IN ('OFF', 'SB') OR (speed_mph > 0 AND speed_mph < ${MOTION_THRESHOLD_MPH}))`;
  await sql`
    UPDATE safety_events SET ${buildDriverChange(driverId)}
    WHERE vehicle_id = ANY (${vehicleIds}) AND at >= ${sinceAt} AND NOT is_driver_corrected
      AND driver_id IS DISTINCT FROM ${driverId}`.execute(database);
}

export async function correctEventDriver(
  database: Database,
  caller: UserCaller,
  id: string,
  driverId: string | null,
): Promise<SafetyEvent> {
  const { companyId } = caller;
  if (driverId) await getAccessibleDriver(database, caller, driverId);
  await sql`
    UPDATE safety_events SET ${buildDriverChange(sql`${driverId}::uuid`)}, is_driver_corrected = true
    WHERE company_id = ${companyId} AND id = ${id}`.execute(database);
  return getSafetyEvent(database, { companyId }, { id });
}
