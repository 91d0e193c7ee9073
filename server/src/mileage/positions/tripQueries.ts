import { Readable } from 'node:stream';
import { groupBy, toTimeRange, type TimeRange, type Trip, type Vehicle } from '@dutyline/core';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { getDisclosedCoordinates, isPrivateAt, listPrivatePeriods } from '../../equipment/assignments/privatePeriods';
import { selectOperatorAt } from '../../equipment/assignments/statusExpressions';
import { listVehicles } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';
import { readPage, type Page } from '../../infrastructure/database/pagination';
import type { Tables } from '../../infrastructure/database/tables';

/** What is left of a trip whose miles turned out to be GPS faults is shorter. */
const MIN_TRIP_MILES = 0.05;
const CONCURRENT_QUERY_COUNT = 3;

interface TripRow {
  trip: Trip;
  driverId: string | null;
}

interface VehicleTrips {
  vehicle: Vehicle;
  rows: TripRow[];
}

/** The log says who drove, because a claim or a reassignment can come after the positions. */
const TRIP_DRIVER_ID = sql<string | null>`coalesce(
  (SELECT driver_id FROM (${selectOperatorAt(
    sql`trips.vehicle_id`,
    sql`trips.start_at + ((trips.trip ->> 'endAt')::timestamptz - trips.start_at) / 2`,
  )}) AS operator_at_midpoint),
  (SELECT driver_id FROM unassigned_drives AS drives
    WHERE drives.vehicle_id = trips.vehicle_id AND state = 'claimed' AND drives.end_at > trips.start_at
      AND drives.start_at + (drives.end_at - drives.start_at) / 2 BETWEEN trips.start_at AND (trips.trip ->> 'endAt')::timestamptz
    ORDER BY drives.end_at LIMIT 1),
  trips.driver_id)`;

/** Builds the query of the trips that started within a range. Without `vehicleId`, it leaves out those of trailers. */
function buildTripQuery(
  database: Database,
  filter: { companyId: string; vehicleId?: string },
  { startAt, endAt }: TimeRange,
): SelectQueryBuilder<Tables, 'trips', TripRow> {
  return database
    .selectFrom('trips')
    .select(['trip', TRIP_DRIVER_ID.as('driverId')])
    .where((where) => where.and(filter))
    .$if(!filter.vehicleId, (trips) =>
      trips.where(sql<boolean>`(SELECT kind FROM vehicles WHERE id = vehicle_id) = 'truck'`),
    )
    .where('miles', '>=', MIN_TRIP_MILES)
    .where('startAt', '>=', startAt)
    .where('startAt', '<', endAt);
}

/** Rounds the ends of trips that lie in personal conveyance, or that start where it ended. */
async function discloseTrips(database: Database, rows: TripRow[]): Promise<TripRow[]> {
  const ranges = [...groupBy(rows, ({ trip }) => trip.vehicleId)].map(([vehicleId, vehicleRows]) => {
    const timesMs = vehicleRows.flatMap(({ trip }) => [Date.parse(trip.startAt), Date.parse(trip.endAt)]);
    return { vehicleId, ...toTimeRange({ startMs: Math.min(...timesMs), endMs: Math.max(...timesMs) }) };
  });
  const periodsByVehicleId = groupBy(await listPrivatePeriods(database, ranges), ({ vehicleId }) => vehicleId);
  return rows.map(({ trip, driverId }) => {
    const periods = periodsByVehicleId.get(trip.vehicleId);
    if (!periods) return { trip, driverId };
    // A trip can be dated at its first moving position, while its origin is the position before.
    const isOriginPersonal = isPrivateAt(periods, trip.startAt) || periods.some(({ endAt }) => endAt === trip.startAt);
    const origin = getDisclosedCoordinates({ ...trip.origin, isPersonal: isOriginPersonal });
    const destination = getDisclosedCoordinates({ ...trip.destination, isPersonal: isPrivateAt(periods, trip.endAt) });
    return { trip: { ...trip, origin, destination }, driverId };
  });
}

/** Lists trips, newest first. */
export async function listTrips(
  database: Database,
  filter: { companyId: string; vehicleId?: string },
  range: TimeRange,
  offset: number,
): Promise<Page<Trip>> {
  const query = buildTripQuery(database, filter, range).orderBy('startAt', 'desc').orderBy('vehicleId');
  const { items, nextOffset } = await readPage(query, offset);
  const rows = await discloseTrips(database, items);
  return { items: rows.map(({ trip, driverId }) => ({ ...trip, driverId })), nextOffset };
}

/** Yields each truck with its trips, oldest first. */
export async function* readTripsByVehicle(
  database: Database,
  companyId: string,
  range: TimeRange,
): AsyncIterable<VehicleTrips> {
  const readVehicleTrips = async (vehicle: Vehicle): Promise<VehicleTrips> => {
    const rows = await buildTripQuery(database, { companyId, vehicleId: vehicle.id }, range)
      .orderBy('startAt')
      .execute();
    return { vehicle, rows: await discloseTrips(database, rows) };
  };
  const vehicles = await listVehicles(database, companyId);
  yield* Readable.from(vehicles).map(readVehicleTrips, { concurrency: CONCURRENT_QUERY_COUNT });
}

/** A subquery of each driver's miles in the trips that started within a range. */
export function selectDriverMiles(database: Database, companyId: string, range: TimeRange): RawBuilder<unknown> {
  const trips = buildTripQuery(database, { companyId }, range)
    .clearSelect()
    .select(['miles', TRIP_DRIVER_ID.as('driverId')]);
  return sql`SELECT driver_id, sum(miles) AS miles FROM ${trips} AS driven_trips GROUP BY driver_id`;
}
