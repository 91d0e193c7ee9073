import type { Coordinates, TimeRange, VehicleLocation } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { IS_PERSONAL_POSITION, selectVehicleDriver } from '../duty-log/statusExpressions';
import { getDisclosedCoordinates } from '../mileage/extendTrip';

const MAX_ROUTE_POINTS = 1000;

export async function listVehicleLocations(database: Database, companyId: string): Promise<VehicleLocation[]> {
  const { rows } = await sql<VehicleLocation>`
    SELECT vehicles.id AS vehicle_id, current.driver_id, current.status,
      (SELECT state -> 'lastFix' FROM track_checkpoints WHERE vehicle_id = vehicles.id ORDER BY date DESC LIMIT 1) AS position
    FROM vehicles
    LEFT JOIN LATERAL (${selectVehicleDriver(sql`vehicles.id`)}) AS current ON true
    WHERE company_id = ${companyId} AND NOT deleted`.execute(database);

  return rows.map(({ position, ...row }) => {
    const isPersonal = position?.isPersonal || row.status === 'PC';
    return {
      ...row,
      position: position && { ...position, ...getDisclosedCoordinates({ ...position, isPersonal }), isPersonal },
    };
  });
}

/** Returns the route as lines that break during personal conveyance. */
export async function readRouteLines(
  database: Database,
  vehicleId: string,
  { startAt, endAt }: TimeRange,
): Promise<Coordinates[][]> {
  const positions = await database
    .selectFrom('positions')
    .select(['lat', 'lon', IS_PERSONAL_POSITION.as('isPersonal')])
    .where('vehicleId', '=', vehicleId)
    .where('at', '>=', startAt)
    .where('at', '<=', endAt)
    .where('isImplausible', '=', false)
    .orderBy('at')
    .execute();

  const lines: Coordinates[][] = [[]];
  for (const { isPersonal, ...point } of positions) {
    if (isPersonal) lines.push([]);
    else lines.at(-1)?.push(point);
  }
  const stride = Math.ceil(positions.length / MAX_ROUTE_POINTS);
  return lines
    .filter((line) => line.length > 1)
    .map((line) => line.filter((_point, index) => index % stride === 0 || index === line.length - 1));
}
