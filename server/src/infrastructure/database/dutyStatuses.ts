import { DUTY_STATUSES } from '@dutyline/core';
import { sql, type RawBuilder } from 'kysely';

export const IS_IN_EFFECT = sql`record_state = 'active' AND NOT EXISTS (SELECT FROM overridden_statuses WHERE event_id = id)`;

/** A subquery of a driver's status event at an instant. */
export function selectStatusAt(driverId: RawBuilder<unknown>, at: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    SELECT id, driver_id, vehicle_id, status, start_at FROM duty_events AS statuses
    WHERE statuses.driver_id = ${driverId} AND start_at <= ${at} AND ${IS_IN_EFFECT} AND status = ANY (${DUTY_STATUSES})
    ORDER BY start_at DESC, seq DESC LIMIT 1`;
}
