import {
  assertNotInFuture,
  assertRecordedWhileActive,
  compareText,
  groupBy,
  isExcursion,
  MINUTE_MS,
  SENSOR_UNITS,
  toTimestamp,
  type SensorKind,
  type SensorReading,
  type SensorState,
} from '@dutyline/core';
import { sql } from 'kysely';
import { selectVehicleDriver } from '../../equipment/assignments/statusExpressions';
import { markDeviceSeen } from '../../equipment/devices/queries';
import { getVehicle } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';
import type { DeviceRow } from '../../infrastructure/database/tables/equipment';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { getDeactivatedAt, type Caller } from '../../infrastructure/http/callers';
import { notifyManagers, notifyUserById } from '../../notifications/notifyUsers';
import { getSensor } from './queries';

/** A reading dated further ahead would stay the latest one, so it is refused. */
const MAX_READING_LEAD_MS = 10 * MINUTE_MS;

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
  await notifyUserById(transaction, companyId, rows[0]?.driverId ?? null, {
    ...notice,
    subject: { kind: 'ownSensor', id: deviceId },
  });
  await notifyManagers(transaction, companyId, { ...notice, subject: { kind: 'sensor', id: deviceId } });
}

/** Stores one sensor's readings of one kind. Only those after its latest reading change its state. */
async function storeSensorReadings(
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

export function storeReadings(
  { database, clock }: ServerDependencies,
  caller: Caller,
  readings: SensorReading[],
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    for (const { at } of readings) {
      assertNotInFuture(at, clock.now(), MAX_READING_LEAD_MS);
      assertRecordedWhileActive(at, getDeactivatedAt(caller));
    }
    // Sorted, so that concurrent uploads lock the sensors in the same order.
    readings.sort((left, right) => compareText(left.deviceId + left.kind, right.deviceId + right.kind));
    for (const [deviceId, deviceReadings] of groupBy(readings, (reading) => reading.deviceId)) {
      const device = await getSensor(transaction, caller, deviceId);
      for (const [kind, group] of groupBy(deviceReadings, (reading) => reading.kind))
        await storeSensorReadings(transaction, device, kind, group);
    }
  });
}
