import { DUTY_STATUSES, MOVING_STATUSES } from '@dutyline/core';
import { sql, type RawBuilder } from 'kysely';

const IS_IN_EFFECT = sql`record_state = 'active' AND NOT EXISTS (SELECT FROM overridden_statuses WHERE event_id = id)`;

/** A subquery of a driver's status event at an instant. */
function selectStatusAt(driverId: RawBuilder<unknown>, at: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    SELECT id, driver_id, vehicle_id, status, start_at FROM duty_events AS statuses
    WHERE statuses.driver_id = ${driverId} AND start_at <= ${at} AND ${IS_IN_EFFECT} AND status = ANY (${DUTY_STATUSES})
    ORDER BY start_at DESC, seq DESC LIMIT 1`;
}

/** A subquery of the status event of whoever was at the wheel of a vehicle at an instant. It has at most one row. */
export function selectOperatorAt(vehicleId: RawBuilder<unknown>, at: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    SELECT operator.* FROM (
      SELECT driver_id FROM duty_events AS moves
      WHERE moves.vehicle_id = ${vehicleId} AND start_at <= ${at} AND ${IS_IN_EFFECT} AND status = ANY (${MOVING_STATUSES})
      ORDER BY start_at DESC, seq DESC LIMIT 1
    ) AS last_move
    CROSS JOIN LATERAL (${selectStatusAt(sql`last_move.driver_id`, at)}) AS operator
    WHERE operator.vehicle_id = ${vehicleId} AND operator.status = ANY (${MOVING_STATUSES})`;
}

/**
 * A subquery of the present status of a vehicle's driver. Of two drivers, it is that of the one at the wheel. It has no
 * row after the driver chose another vehicle, or after unidentified driving that followed their last event.
 */
export function selectVehicleDriver(vehicleId: RawBuilder<unknown>): RawBuilder<{ driverId: string }> {
  return sql`
    SELECT latest.* FROM (
      SELECT DISTINCT driver_id FROM (
        SELECT driver_id FROM duty_events WHERE vehicle_id = ${vehicleId} ORDER BY start_at DESC LIMIT 10
      ) AS recent_events
    ) AS recent_drivers
    CROSS JOIN LATERAL (${selectStatusAt(sql`recent_drivers.driver_id`, sql`'infinity'`)}) AS latest
    CROSS JOIN LATERAL (
      SELECT vehicle_id FROM duty_events
      WHERE driver_id = latest.driver_id AND (id = latest.id OR status = 'EQUIPMENT_CHANGE') AND start_at >= latest.start_at
      ORDER BY start_at DESC, seq DESC LIMIT 1
    ) AS equipment
    WHERE equipment.vehicle_id = ${vehicleId} AND NOT EXISTS (
      SELECT FROM duty_events AS unidentified
      WHERE unidentified.vehicle_id = ${vehicleId} AND driver_id IS NULL AND status = 'D'
        AND start_at >= (SELECT max(start_at) FROM duty_events WHERE driver_id = latest.driver_id)
        AND start_at > latest.start_at)
    ORDER BY latest.status = ANY (${MOVING_STATUSES}) DESC, latest.start_at DESC LIMIT 1`;
}

/** A wired tracker cannot flag its positions, so personal conveyance is read from the log. */
export const IS_PERSONAL_POSITION = sql<boolean>`(is_personal OR (is_from_tracker AND EXISTS (
  SELECT FROM (${selectOperatorAt(sql`positions.vehicle_id`, sql`positions.at`)}) AS operator WHERE status = 'PC')))`;
