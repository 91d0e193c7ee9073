import {
  sensorStateSchema,
  toTimestamp,
  type RouteResponse,
  type SensorKind,
  type SensorLimits,
  type sensorRoutes,
  type SensorState,
} from '@dutyline/core';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { isAmong } from '../../infrastructure/database/expressions';
import { requireRow } from '../../infrastructure/database/refusals';
import type { DeviceRow } from '../../infrastructure/database/tables/equipment';
import type { SensorStateTable } from '../../infrastructure/database/tables/safety';
import type { Caller } from '../../infrastructure/http/callers';

/** The time of a sensor's state until its first reading. */
export const NO_READING_AT = toTimestamp(0);

export function listSensorStates(database: Database, companyId: string, vehicleIds?: string[]): Promise<SensorState[]> {
  return database
    .selectFrom('sensorStates')
    .innerJoin('devices', 'devices.id', 'deviceId')
    .select(sensorStateSchema.keyof().options)
    .where('companyId', '=', companyId)
    .where('isPaired', '=', true)
    .where(isAmong('vehicleId', vehicleIds))
    .orderBy('deviceId')
    .orderBy('kind')
    .execute();
}

/** Also finds an unpaired sensor, whose readings an offline phone can still hold. */
export async function getSensor(database: Database, caller: Caller, id: string): Promise<DeviceRow> {
  const vehicleId = caller.kind === 'device' ? caller.device.vehicleId : undefined;
  const sensor = await database
    .selectFrom('devices')
    .selectAll()
    .where((where) => where.and({ id, vehicleId, companyId: caller.companyId, type: 'sensor' }))
    .executeTakeFirst();
  return requireRow(sensor, `sensor ${id}`);
}

export function listFormerSensors(
  database: Database,
  vehicleId: string,
): Promise<RouteResponse<typeof sensorRoutes.listFormer>['items']> {
  return database
    .selectFrom('sensorStates')
    .innerJoin('devices', 'devices.id', 'deviceId')
    .select(['id', 'kind', 'at', sql<string>`coalesce(nullif(name, ''), serial)`.as('name')])
    .where((where) => where.and({ vehicleId, isPaired: false }))
    .where('at', '>', NO_READING_AT)
    .orderBy('at', 'desc')
    .execute();
}

/** Creates the state if it is missing. The update changes nothing; it locks the existing row and returns it. */
export function lockSensorState(
  transaction: Database,
  deviceId: string,
  kind: SensorKind,
): Promise<Selectable<SensorStateTable>> {
  return transaction
    .insertInto('sensorStates')
    .values({ deviceId, kind, at: NO_READING_AT, value: 0, isInExcursion: false })
    .onConflict((conflict) => conflict.columns(['deviceId', 'kind']).doUpdateSet({ kind }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateSensorState(
  transaction: Database,
  { deviceId, kind }: SensorLimits,
  changes: Updateable<SensorStateTable>,
): Promise<void> {
  await transaction
    .updateTable('sensorStates')
    .set(changes)
    .where((where) => where.and({ deviceId, kind }))
    .execute();
}
