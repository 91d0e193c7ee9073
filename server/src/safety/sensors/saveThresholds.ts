import {
  advanceExcursion,
  isEmptyObject,
  NO_EXCURSION,
  parseOrRefuse,
  resolveEdit,
  thresholdsSchema,
  toTimestamp,
  type RouteBody,
  type SensorKind,
  type sensorRoutes,
  type User,
} from '@dutyline/core';
import type { DeviceRow } from '../../infrastructure/database/tables/equipment';
import type { LimitChange } from '../../infrastructure/database/tables/safety';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { lockSensorState, NO_READING_AT, updateSensorState } from './queries';
import { announceExcursion } from './sensorAlerts';

/** Stores the limits, and applies them to the latest reading at once. */
export function saveThresholds(
  { database, clock }: ServerDependencies,
  author: User,
  sensor: DeviceRow,
  kind: SensorKind,
  { original, ...thresholds }: RouteBody<typeof sensorRoutes.setThresholds>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const state = await lockSensorState(transaction, sensor.id, kind);
    const changes = resolveEdit(state, original, thresholds);
    if (isEmptyObject(changes)) return;
    const limits = parseOrRefuse(thresholdsSchema, { ...state, ...changes });
    const excursion = state.at === NO_READING_AT ? NO_EXCURSION : advanceExcursion(NO_EXCURSION, limits, state);
    const changedAt = toTimestamp(clock.now());
    const change: LimitChange = {
      changedAt,
      authorId: author.id,
      previous: { minimum: state.minimum, maximum: state.maximum },
    };
    await updateSensorState(transaction, state, {
      ...limits,
      ...excursion,
      limitChanges: JSON.stringify([...state.limitChanges, change]),
    });
    if (excursion.isInExcursion !== state.isInExcursion)
      await announceExcursion(transaction, sensor, { ...state, ...limits, ...excursion, at: changedAt });
  });
}
