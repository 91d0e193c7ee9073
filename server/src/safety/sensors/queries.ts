import {
  parseOrRefuse,
  resolveEdit,
  thresholdsSchema,
  type RouteBody,
  type SensorKind,
  type SensorReading,
  type sensorRoutes,
  type SensorState,
} from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { isAmong } from '../../infrastructure/database/expressions';
import { requireRow } from '../../infrastructure/database/refusals';
import type { DeviceRow } from '../../infrastructure/database/tables/equipment';
import type { Caller } from '../../infrastructure/http/callers';

export function listSensorStates(database: Database, companyId: string, vehicleIds?: string[]): Promise<SensorState[]> {
  return database
    .selectFrom('sensorStates')
    .innerJoin('devices', 'devices.id', 'deviceId')
    .selectAll('sensorStates')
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

/** Lists the last reading of each minute from `sinceAt` on. */
export function listReadingsSince(
  database: Database,
  deviceId: string,
  kind: SensorKind,
  sinceAt: string,
): Promise<Pick<SensorReading, 'at' | 'value'>[]> {
  const minute = sql`date_trunc('minute', at)`;
  return database
    .selectFrom('sensorReadings')
    .distinctOn(minute)
    .select(['at', 'value'])
    .where('deviceId', '=', deviceId)
    .where('kind', '=', kind)
    .where('at', '>=', sinceAt)
    .orderBy(minute)
    .orderBy('at', 'desc')
    .execute();
}

export function saveThresholds(
  database: Database,
  deviceId: string,
  kind: SensorKind,
  { original, ...thresholds }: RouteBody<typeof sensorRoutes.setThresholds>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const row = await transaction
      .selectFrom('sensorStates')
      .selectAll()
      .where((where) => where.and({ deviceId, kind }))
      .forUpdate()
      .executeTakeFirst();
    const state = requireRow(row, `a ${kind} reading of sensor ${deviceId}`);
    const merged = parseOrRefuse(thresholdsSchema, { ...state, ...resolveEdit(state, original, thresholds) });
    await transaction
      .updateTable('sensorStates')
      .set(merged)
      .where((where) => where.and({ deviceId, kind }))
      .execute();
  });
}
