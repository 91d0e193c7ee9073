import {
  isOffOrSleeper,
  MOTION_THRESHOLD_MPH,
  toTimestamp,
  type Coordinates,
  type TimeRange,
  type VehicleLocation,
} from '@dutyline/core';
import { sql } from 'kysely';
import { getDisclosedCoordinates, readDisclosedPositions } from '../../equipment/assignments/privatePeriods';
import { selectVehicleDriver } from '../../equipment/assignments/statusExpressions';
import type { Database } from '../../infrastructure/database/connection';
import { isAmong } from '../../infrastructure/database/expressions';
import { readPositions } from './readPositions';

const MAX_ROUTE_POINTS = 1000;

export async function listVehicleLocations(
  database: Database,
  companyId: string,
  vehicleIds?: string[],
): Promise<VehicleLocation[]> {
  const driverQuery = sql<Omit<VehicleLocation, 'position'> & { statusAt: string | null }>`
    SELECT vehicles.id AS vehicle_id, current.driver_id, current.status, current.start_at AS status_at,
      coalesce(current.recorded ->> 'trailerNumbers', '') AS trailer_numbers,
      coalesce(current.recorded ->> 'shippingDocument', '') AS shipping_document
    FROM vehicles
    LEFT JOIN LATERAL (${selectVehicleDriver(sql`vehicles.id`)}) AS current ON true
    WHERE company_id = ${companyId} AND kind = 'truck' AND NOT deleted AND ${isAmong('vehicles.id', vehicleIds)}`;
  const [{ rows }, positionByVehicleId] = await Promise.all([
    driverQuery.execute(database),
    readDisclosedPositions(database, companyId, 'truck', vehicleIds),
  ]);
  return rows.map(({ statusAt, ...row }) => {
    const latest = positionByVehicleId.get(row.vehicleId);
    if (!latest) return { ...row, position: null };
    const isPersonal = latest.isPersonal || row.status === 'PC';
    const position = { ...latest, ...getDisclosedCoordinates({ ...latest, isPersonal }), isPersonal };

    const stoppedAt = isPersonal ? null : latest.stoppedAt;
    const isResting = isOffOrSleeper(row.status);
    const hasMovedSince = latest.speedMph >= MOTION_THRESHOLD_MPH && latest.at > (statusAt ?? '');
    if (isResting && hasMovedSince)
      return { vehicleId: row.vehicleId, driverId: null, status: null, position, stoppedAt };
    return { ...row, position, stoppedAt };
  });
}

/** Returns the route as lines that break during personal conveyance. */
export async function readRouteLines(
  database: Database,
  vehicleId: string,
  { startAt, endAt }: TimeRange,
): Promise<Coordinates[][]> {
  const range = { startAt, endAt: toTimestamp(Date.parse(endAt) + 1) };
  const positions = (await readPositions(database, vehicleId, range)).filter(({ isImplausible }) => !isImplausible);

  const lines: Coordinates[][] = [[]];
  for (const { isPersonal, lat, lon } of positions) {
    if (isPersonal) lines.push([]);
    else lines.at(-1)?.push({ lat, lon });
  }
  const stride = Math.ceil(positions.length / MAX_ROUTE_POINTS);
  return lines
    .filter((line) => line.length > 1)
    .map((line) => line.filter((_point, index) => index % stride === 0 || index === line.length - 1));
}
