import { ASSIGNMENT_STATUSES, DUTY_STATUSES, EQUIPMENT_USE_STATUSES, MOVING_STATUSES } from '@dutyline/core';
import { sql, type RawBuilder } from 'kysely';
import { IS_IN_EFFECT, selectStatusAt } from '../../infrastructure/database/dutyStatuses';

/** A subquery of the status event of a vehicle's operator at an instant. It has at most one row. */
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

/** Of two drivers who sign in on one phone, the second is the co-driver. */
const IS_EQUIPMENT_USE = sql`(status = ANY (${EQUIPMENT_USE_STATUSES}) OR (status = 'LOGIN' AND recorded ->> 'coDriverId' IS NULL))`;

/**
 * A subquery of the driver who had a truck at an instant, with their status and their last assignment event. It is the
 * operator, or else the last to use it. It has no row after that driver signed out or chose another truck, or
 * after unidentified driving that followed their last event.
 */
export function selectVehicleDriver(
  vehicleId: RawBuilder<unknown>,
  at: RawBuilder<unknown> = sql`'infinity'`,
): RawBuilder<{ driverId: string }> {
  return sql`
    SELECT recent_drivers.driver_id, latest.status, latest.start_at, assignment.recorded FROM (
      SELECT driver_id, max(start_at) AS last_event_at, max(start_at) FILTER (WHERE is_use) AS last_use_at FROM (
        SELECT driver_id, start_at, ${IS_EQUIPMENT_USE} AS is_use FROM duty_events AS recent
        WHERE recent.vehicle_id = ${vehicleId} AND recent.start_at <= ${at} AND record_state = 'active' AND driver_id IS NOT NULL
        ORDER BY start_at DESC LIMIT 10
      ) AS recent_events GROUP BY driver_id
    ) AS recent_drivers
    LEFT JOIN LATERAL (${selectStatusAt(sql`recent_drivers.driver_id`, at)}) AS latest ON true
    CROSS JOIN LATERAL (
      SELECT vehicle_id, status, recorded FROM duty_events AS events
      WHERE driver_id = recent_drivers.driver_id AND events.start_at BETWEEN coalesce(latest.start_at, '-infinity') AND ${at}
        AND status = ANY (${ASSIGNMENT_STATUSES}) AND (id = latest.id OR status != ALL (${DUTY_STATUSES}))
        -- A sign-in on a second phone has no truck.
        AND (vehicle_id IS NOT NULL OR status NOT IN ('LOGIN', 'LOGOUT'))
      ORDER BY start_at DESC, seq DESC LIMIT 1
    ) AS assignment
    WHERE assignment.vehicle_id = ${vehicleId} AND assignment.status != 'LOGOUT'
      AND (latest.status = 'D' OR NOT EXISTS (
        SELECT FROM duty_events AS unidentified
        WHERE unidentified.vehicle_id = ${vehicleId} AND driver_id IS NULL AND status = 'D'
          AND unidentified.start_at BETWEEN last_event_at AND ${at}))
    ORDER BY latest.status = ANY (${MOVING_STATUSES}) IS TRUE DESC, last_use_at DESC NULLS LAST, latest.status = 'ON' IS TRUE DESC, last_event_at DESC
    LIMIT 1`;
}
