import {
  DUTY_STATUSES,
  groupBy,
  MOTION_THRESHOLD_MPH,
  roundCoordinates,
  type Asset,
  type Coordinates,
  type TimeRange,
} from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { IS_IN_EFFECT } from '../../infrastructure/database/dutyStatuses';
import { isAmong } from '../../infrastructure/database/expressions';
import type { LatestPositionTable } from '../../infrastructure/database/tables/mileage';

/** The time from the start of personal conveyance until the vehicle next moves outside it. */
export interface PrivatePeriod {
  vehicleId: string;
  driverId: string;
  startAt: string;
  /** The time of the first moving position after it, or null. */
  endAt: string | null;
}

/** The PC events that name `assets`, a row of `vehicles`. */
const PERSONAL_EVENTS = sql`
  SELECT id, driver_id, vehicle_id, start_at, seq FROM duty_events
  WHERE assets.kind = 'truck' AND status = 'PC' AND vehicle_id = assets.id AND ${IS_IN_EFFECT}
  UNION ALL
  SELECT id, driver_id, vehicle_id, start_at, seq FROM duty_events
  WHERE assets.kind = 'trailer' AND status = 'PC' AND company_id = assets.company_id AND ${IS_IN_EFFECT}
    AND string_to_array(recorded ->> 'trailerNumbers', ' ') @> ARRAY[assets.unit_number]`;

/**
 * Lists the periods that start within each vehicle's range, and its last one before it. They are read from the log at
 * each request, so they do not depend on the order in which events and positions arrived.
 */
export async function listPrivatePeriods(
  database: Database,
  ranges: (TimeRange & { vehicleId: string })[],
): Promise<PrivatePeriod[]> {
  const { rows } = await sql<PrivatePeriod>`
    SELECT assets.id AS vehicle_id, personal.driver_id, personal.start_at, (
      SELECT at FROM positions
      WHERE vehicle_id = assets.id AND at >= ending.at AND speed_mph >= ${MOTION_THRESHOLD_MPH}
        AND NOT is_personal AND NOT is_implausible
      ORDER BY at LIMIT 1
    ) AS end_at
    FROM json_to_recordset(${JSON.stringify(ranges)}) AS ranges ("vehicleId" uuid, "startAt" timestamptz, "endAt" timestamptz)
    JOIN vehicles AS assets ON assets.id = "vehicleId"
    CROSS JOIN LATERAL (
      (SELECT * FROM (${PERSONAL_EVENTS}) AS earlier WHERE start_at < "startAt" ORDER BY start_at DESC LIMIT 1)
      UNION ALL
      SELECT * FROM (${PERSONAL_EVENTS}) AS within WHERE start_at BETWEEN "startAt" AND "endAt"
    ) AS personal
    CROSS JOIN LATERAL (
      SELECT least(
        (SELECT start_at FROM duty_events
         WHERE driver_id = personal.driver_id AND start_at >= personal.start_at
           AND (start_at, seq) > (personal.start_at, personal.seq) AND status = ANY (${DUTY_STATUSES}) AND ${IS_IN_EFFECT}
         ORDER BY start_at LIMIT 1),
        (SELECT start_at FROM duty_events
         WHERE vehicle_id = personal.vehicle_id AND start_at > personal.start_at
           AND status IN ('D', 'YM') AND ${IS_IN_EFFECT}
         ORDER BY start_at LIMIT 1),
        'infinity'
      ) AS at
      OFFSET 0
    ) AS ending`.execute(database);
  return rows;
}

export function isPrivateAt(periods: PrivatePeriod[], at: string): boolean {
  return periods.some(({ startAt, endAt }) => startAt <= at && (endAt === null || at < endAt));
}

/** Returns the coordinates that a manager may see: one decimal for a personal position. */
export function getDisclosedCoordinates(position: Coordinates & { isPersonal: boolean }): Coordinates {
  return roundCoordinates(position, position.isPersonal ? 1 : 5);
}

type LatestPosition = Omit<LatestPositionTable, 'odometerAt'>;

/** Reads the last position of each truck or each trailer, as a manager may see it. */
export async function readDisclosedPositions(
  database: Database,
  companyId: string,
  kind: Asset['kind'],
  vehicleIds?: string[],
): Promise<Map<string, LatestPosition>> {
  const positions = await database
    .selectFrom('latestPositions')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .select(['vehicleId', 'at', 'lat', 'lon', 'speedMph', 'isPersonal', 'stoppedAt'])
    .where(isAmong('vehicleId', vehicleIds))
    .where((where) => where.and({ companyId, kind }))
    .execute();
  const periods = await listPrivatePeriods(
    database,
    positions.map(({ vehicleId, at }) => ({ vehicleId, startAt: at, endAt: at })),
  );
  const periodsByVehicleId = groupBy(periods, ({ vehicleId }) => vehicleId);
  return new Map(
    positions.map((position) => {
      const isPersonal =
        position.isPersonal || isPrivateAt(periodsByVehicleId.get(position.vehicleId) ?? [], position.at);
      return [position.vehicleId, { ...position, ...getDisclosedCoordinates({ ...position, isPersonal }), isPersonal }];
    }),
  );
}
