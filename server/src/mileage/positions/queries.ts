import type { Coordinates, TimeRange, Trip, VehicleLocation } from '@dutyline/core';
import { sql } from 'kysely';
import { IS_PERSONAL_POSITION, selectVehicleDriver } from '../../equipment/assignments/statusExpressions';
import type { Database } from '../../infrastructure/database/connection';
import { readPage, type Page } from '../../infrastructure/database/pagination';
import { getDisclosedCoordinates } from '../tracks/extendTrip';

const MAX_ROUTE_POINTS = 1000;

export async function listVehicleLocations(database: Database, companyId: string): Promise<VehicleLocation[]> {
  const { rows } = await sql<Omit<VehicleLocation, 'position'>>`
    SELECT vehicles.id AS vehicle_id, current.driver_id, current.status
    FROM vehicles
    LEFT JOIN LATERAL (${selectVehicleDriver(sql`vehicles.id`)}) AS current ON true
    WHERE company_id = ${companyId} AND kind = 'truck' AND NOT deleted`.execute(database);
  const positions = await database
    .selectFrom('latestPositions')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .select(['vehicleId', 'at', 'lat', 'lon', 'speedMph', 'isPersonal'])
    .where('companyId', '=', companyId)
    .execute();
  const positionByVehicleId = new Map(positions.map((position) => [position.vehicleId, position]));
  return rows.map((row) => {
    const position = positionByVehicleId.get(row.vehicleId);
    if (!position) return { ...row, position: null };
    const isPersonal = position.isPersonal || row.status === 'PC';
    return { ...row, position: { ...position, ...getDisclosedCoordinates({ ...position, isPersonal }), isPersonal } };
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

/** Lists the trips that started within a range, newest first. */
export async function listTrips(
  database: Database,
  filter: { companyId: string; vehicleId?: string },
  { startAt, endAt }: TimeRange,
  offset: number,
): Promise<Page<Trip>> {
  const query = database
    .selectFrom('trips')
    .select('trip')
    .where((where) => where.and(filter))
    .$if(!filter.vehicleId, (trips) =>
      trips.where(sql<boolean>`(SELECT kind FROM vehicles WHERE id = vehicle_id) = 'truck'`),
    )
    .where('startAt', '>=', startAt)
    .where('startAt', '<', endAt)
    .orderBy('startAt', 'desc')
    .orderBy('vehicleId');
  const { items, nextOffset } = await readPage(query, offset);
  return { items: items.map(({ trip }) => trip), nextOffset };
}
