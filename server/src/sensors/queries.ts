import {
  compareText,
  isExcursion,
  SENSOR_UNITS,
  toTimestamp,
  type SensorKind,
  type SensorReading,
  type SensorState,
} from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { markDeviceSeen, type DeviceRow } from '../devices/queries';
import { selectVehicleDriver } from '../duty-log/statusExpressions';
import { notifyManagers, notifyUserById } from '../notifications/notifyUsers';
import { getVehicle } from '../vehicles/queries';

export interface SensorReadingTable extends SensorReading {
  threshold: number | null;
}

export function listSensorStates(database: Database, companyId: string): Promise<SensorState[]> {
  return database
    .selectFrom('sensorStates')
    .innerJoin('devices', 'devices.id', 'deviceId')
    .selectAll('sensorStates')
    .where('companyId', '=', companyId)
    .where('isPaired', '=', true)
    .orderBy('deviceId')
    .orderBy('kind')
    .execute();
}

async function announceExcursion(
  transaction: Database,
  { companyId, vehicleId, name, serial }: DeviceRow,
  { deviceId, kind, at, value, isInExcursion }: SensorState,
): Promise<void> {
  const { unitNumber } = await getVehicle(transaction, companyId, vehicleId);
  const keys =
    kind === 'door' ? (['doorClosed', 'doorOpened'] as const) : (['excursionEnded', 'excursionStarted'] as const);
  const notice = {
    key: isInExcursion ? keys[1] : keys[0],
    values: { unitNumber, sensorName: name || serial, value: Number(value.toFixed(1)), unit: SENSOR_UNITS[kind] },
    deduplicationKey: `${deviceId}_${kind}_${at}`,
  };
  const { rows } = await selectVehicleDriver(sql`${vehicleId}::uuid`).execute(transaction);
  await notifyUserById(transaction, companyId, rows[0]?.driverId ?? null, { ...notice, path: '/driver/sensors' });
  await notifyManagers(transaction, companyId, { ...notice, path: '/manager/fleet?section=sensors' });
}

/** Stores one sensor's readings of one kind. Only those after its latest reading change its state. */
export async function storeReadings(
  transaction: Database,
  device: DeviceRow,
  kind: SensorKind,
  readings: SensorReading[],
): Promise<void> {
  // The update changes nothing. It locks the existing row and returns it.
  let state = await transaction
    .insertInto('sensorStates')
    .values({ deviceId: device.id, kind, at: toTimestamp(0), value: 0, isInExcursion: false })
    .onConflict((conflict) => conflict.columns(['deviceId', 'kind']).doUpdateSet({ kind }))
    .returningAll()
    .executeTakeFirstOrThrow();

  const getPassedThreshold = (value: number): number | null => {
    const nearestAllowed = Math.min(state.maximum ?? Infinity, Math.max(state.minimum ?? -Infinity, value));
    return nearestAllowed === value ? null : nearestAllowed;
  };
  await transaction
    .insertInto('sensorReadings')
    .values(readings.map((reading) => ({ ...reading, threshold: getPassedThreshold(reading.value) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  for (const reading of [...readings].sort((left, right) => compareText(left.at, right.at))) {
    if (reading.at <= state.at) continue;
    const wasInExcursion = state.isInExcursion;
    state = { ...state, ...reading, isInExcursion: isExcursion(state, reading.value) };
    if (state.isInExcursion !== wasInExcursion) await announceExcursion(transaction, device, state);
  }
  await transaction
    .updateTable('sensorStates')
    .set(state)
    .where('deviceId', '=', device.id)
    .where('kind', '=', kind)
    .execute();
  await markDeviceSeen(transaction, device.id, state.at);
}
