import { getCoordinates, isDefined, type Coordinates, type DutyEvent, type VehicleLocation } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { listVehicleLocations } from '../../mileage/positions/queries';

export interface DriverLocation {
  /** The truck that the driver has now, alone or with a co-driver. */
  vehicleId: string | null;
  coordinates: Coordinates | undefined;
}

type LastEvent = Pick<DutyEvent, 'vehicleId' | 'coDriverId' | 'lat' | 'lon'> & {
  driverId: string;
  locatedAt: string | null;
};

async function listLastEvents(database: Database, driverIds: string[]): Promise<LastEvent[]> {
  const recentEvents = sql`
    SELECT vehicle_id, start_at, recorded FROM duty_events
    WHERE driver_id = drivers.id AND record_state = 'active' ORDER BY start_at DESC LIMIT 20`;
  const { rows } = await sql<LastEvent>`
    SELECT drivers.id AS driver_id, equipped.vehicle_id, equipped.recorded ->> 'coDriverId' AS co_driver_id,
      located.start_at AS located_at, (located.recorded ->> 'lat')::float8 AS lat, (located.recorded ->> 'lon')::float8 AS lon
    FROM unnest(${driverIds}::uuid[]) AS drivers (id)
    LEFT JOIN LATERAL (SELECT * FROM (${recentEvents}) AS recent WHERE vehicle_id IS NOT NULL LIMIT 1) AS equipped ON true
    LEFT JOIN LATERAL (SELECT * FROM (${recentEvents}) AS recent WHERE recorded ->> 'lat' IS NOT NULL LIMIT 1) AS located ON true`.execute(
    database,
  );
  return rows;
}

/** A driver is where their truck is, unless their log has a newer location or someone else has the truck. */
export async function readDriverLocations(
  database: Database,
  companyId: string,
  driverIds: string[],
): Promise<Map<string, DriverLocation>> {
  const lastEvents = await listLastEvents(database, driverIds);
  const trucks = await listVehicleLocations(
    database,
    companyId,
    lastEvents.map(({ vehicleId }) => vehicleId).filter(isDefined),
  );
  const truckById = new Map<string | null, VehicleLocation>(trucks.map((truck) => [truck.vehicleId, truck]));
  return new Map(
    lastEvents.map((event): [string, DriverLocation] => {
      const truck = truckById.get(event.vehicleId);
      if (!truck?.driverId || ![event.driverId, event.coDriverId].includes(truck.driverId))
        return [event.driverId, { vehicleId: null, coordinates: getCoordinates(event) }];
      const { vehicleId, position } = truck;
      return [
        event.driverId,
        {
          vehicleId,
          coordinates: position && position.at >= (event.locatedAt ?? '') ? position : getCoordinates(event),
        },
      ];
    }),
  );
}
