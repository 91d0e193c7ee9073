import {
  getExcursionKey,
  getExcursionMessageKey,
  MINUTE_MS,
  SENSOR_UNITS,
  toTimestamp,
  type SensorState,
} from '@dutyline/core';
import { sql, type RawBuilder } from 'kysely';
import { findAssetDriverId } from '../../equipment/assignments/findAssetDriverId';
import { selectVehicleDriver } from '../../equipment/assignments/statusExpressions';
import { IS_USE_OF_TRAILER } from '../../equipment/trailers/queries';
import { getAsset } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';
import { selectStatusAt } from '../../infrastructure/database/dutyStatuses';
import type { DeviceRow } from '../../infrastructure/database/tables/equipment';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { Job } from '../../infrastructure/jobs/jobQueue';
import type { MessageKey, MessageValues } from '../../locales';
import { notifyManagers, notifyUserById } from '../../notifications/notifyUsers';

const MAX_SILENCE_MS = 30 * MINUTE_MS;

/** Tells the managers, and the driver who has the sensor's truck or trailer. */
async function notifyAboutSensor(
  transaction: Database,
  { id, companyId, vehicleId, name, serial }: DeviceRow,
  key: MessageKey,
  deduplicationKey: string,
  values: MessageValues = {},
): Promise<void> {
  const asset = await getAsset(transaction, companyId, vehicleId);
  const notice = { key, deduplicationKey, values: { ...values, asset, sensorName: name || serial } };
  const driverId = await findAssetDriverId(transaction, companyId, asset);
  await notifyUserById(transaction, companyId, driverId, { ...notice, subject: { kind: 'ownSensor', id } });
  await notifyManagers(transaction, companyId, { ...notice, subject: { kind: 'sensor', id } });
}

/** Announces the start or the end of an excursion. An unpaired sensor's late readings alert nobody. */
export async function announceExcursion(transaction: Database, sensor: DeviceRow, state: SensorState): Promise<void> {
  if (!sensor.isPaired) return;
  const values = { value: Number(state.value.toFixed(1)), unit: SENSOR_UNITS[state.kind] };
  await notifyAboutSensor(transaction, sensor, getExcursionMessageKey(state), getExcursionKey(state), values);
}

/** True if a driver who was not resting had the row of `vehicles` at an instant. */
function wasInUse(at: string): RawBuilder<boolean> {
  const instant = sql`${at}::timestamptz`;
  return sql<boolean>`EXISTS (
    SELECT FROM (${selectVehicleDriver(sql`vehicles.id`, instant)}) AS holder WHERE status NOT IN ('OFF', 'SB')
    UNION ALL
    SELECT FROM trailer_uses CROSS JOIN LATERAL (${selectStatusAt(sql`trailer_uses.driver_id`, instant)}) AS holder
    WHERE ${IS_USE_OF_TRAILER} AND dropped_at IS NULL AND status NOT IN ('OFF', 'SB'))`;
}

/** Alerts once to each sensor with limits that has had no reading while its truck or trailer was in use. */
export async function announceSilentSensors({ database, clock }: ServerDependencies): Promise<void> {
  const silentSince = toTimestamp(clock.now() - MAX_SILENCE_MS);
  const { rows } = await sql<DeviceRow & Pick<SensorState, 'kind' | 'at'>>`
    SELECT devices.*, sensor_states.kind, sensor_states.at FROM sensor_states
    JOIN devices ON devices.id = device_id AND is_paired
    JOIN vehicles ON vehicles.id = devices.vehicle_id
    WHERE NOT is_silent AND coalesce(minimum, maximum) IS NOT NULL AND sensor_states.at <= ${silentSince}
      AND ${wasInUse(silentSince)} AND ${wasInUse(toTimestamp(clock.now()))}`.execute(database);
  for (const { kind, at, ...sensor } of rows) {
    await database.transaction().execute(async (transaction) => {
      const isStillSilent = await transaction
        .updateTable('sensorStates')
        .set({ isSilent: true })
        .where((where) => where.and({ deviceId: sensor.id, kind, at }))
        .returning('kind')
        .executeTakeFirst();
      if (isStillSilent) await notifyAboutSensor(transaction, sensor, 'sensorSilent', `${sensor.id}_silent_${at}`);
    });
  }
}

export const announceSilentSensorsJob: Job<unknown> = {
  name: 'announceSilentSensors',
  maxAttemptCount: 1,
  run: announceSilentSensors,
};
