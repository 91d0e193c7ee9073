import {
  advanceExcursion,
  assertNotInFuture,
  assertRecordedWhileActive,
  compareText,
  findPassedThreshold,
  groupBy,
  MINUTE_MS,
  type SensorKind,
  type SensorReading,
  type Thresholds,
} from '@dutyline/core';
import { markDeviceSeen } from '../../equipment/devices/queries';
import type { Database } from '../../infrastructure/database/connection';
import type { DeviceRow } from '../../infrastructure/database/tables/equipment';
import type { LimitChange } from '../../infrastructure/database/tables/safety';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { getDeactivatedAt, type Caller } from '../../infrastructure/http/callers';
import { getSensor, lockSensorState, updateSensorState } from './queries';
import { announceExcursion } from './sensorAlerts';

/** A reading dated further ahead would stay the latest one, so it is refused. */
const MAX_READING_LEAD_MS = 10 * MINUTE_MS;

/** A sensor's first limits also apply to earlier readings that arrive after them. */
function findLimitsAt(state: Thresholds & { limitChanges: LimitChange[] }, at: string): Thresholds {
  const nextChange = state.limitChanges.find(
    ({ changedAt, previous }) => changedAt > at && (previous.minimum ?? previous.maximum) !== null,
  );
  return nextChange?.previous ?? state;
}

/** Stores one sensor's readings of one kind. Only those after its latest reading change its state. */
async function storeSensorReadings(
  transaction: Database,
  device: DeviceRow,
  kind: SensorKind,
  readings: SensorReading[],
): Promise<void> {
  let state = await lockSensorState(transaction, device.id, kind);
  await transaction
    .insertInto('sensorReadings')
    .values(
      readings.map((reading) => ({
        ...reading,
        threshold: findPassedThreshold(findLimitsAt(state, reading.at), reading.value),
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  for (const reading of [...readings].sort((left, right) => compareText(left.at, right.at))) {
    if (reading.at <= state.at) continue;
    const wasInExcursion = state.isInExcursion;
    state = { ...state, ...reading, ...advanceExcursion(state, state, reading), isSilent: false };
    if (state.isInExcursion !== wasInExcursion) await announceExcursion(transaction, device, state);
  }
  const { at, value, isInExcursion, inRangeSince, isSilent } = state;
  await updateSensorState(transaction, state, { at, value, isInExcursion, inRangeSince, isSilent });
  await markDeviceSeen(transaction, device.id, at);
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
