import { DAY_MS, sensorRoutes, toTimestamp } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { getSensor, listReadingsSince, saveThresholds } from './queries';
import { storeReadings } from './storeReadings';

export function registerSensorRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;
  registerCommand(app, sensorRoutes.upload, ({ caller, body }) => storeReadings(dependencies, caller, body.readings));
  registerRoute(app, sensorRoutes.listReadings, async ({ caller, params }) => {
    const sensor = await getSensor(database, caller, params.id);
    return { readings: await listReadingsSince(database, sensor.id, params.kind, toTimestamp(clock.now() - DAY_MS)) };
  });
  registerCommand(app, sensorRoutes.setThresholds, async ({ caller, params, body }) => {
    const sensor = await getSensor(database, caller, params.id);
    await saveThresholds(database, sensor.id, params.kind, body);
  });
}
