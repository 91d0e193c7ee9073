import { sensorRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getAsset } from '../../equipment/vehicles/queries';
import { createCsvStream } from '../../infrastructure/csv/writeCsv';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { sendCsv } from '../../infrastructure/http/downloads';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { getSensor, listFormerSensors } from './queries';
import { readSensorRecord, resolvePeriod } from './readSensorRecord';
import { saveThresholds } from './saveThresholds';
import { listReadingRows } from './sensorCsv';
import { storeReadings } from './storeReadings';

export function registerSensorRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;
  registerCommand(app, sensorRoutes.upload, ({ caller, body }) => storeReadings(dependencies, caller, body.readings));
  registerRoute(app, sensorRoutes.listReadings, async ({ caller, params: { id, kind }, query }, reply) => {
    const sensor = await getSensor(database, caller, id);
    const record = await readSensorRecord(database, sensor, kind, resolvePeriod(query, clock.now()));
    if (query.format === 'json') return record;
    return sendCsv(reply, 'readings.csv', createCsvStream(listReadingRows(database, id, kind, record)));
  });

  registerRoute(app, sensorRoutes.listFormer, async ({ caller, params }) => {
    const asset = await getAsset(database, caller.companyId, params.id);
    return { items: await listFormerSensors(database, asset.id), nextOffset: null };
  });
  registerCommand(app, sensorRoutes.setThresholds, async ({ caller, params, body }) => {
    const sensor = await getSensor(database, caller, params.id);
    await saveThresholds(dependencies, caller.user, sensor, params.kind, body);
  });
}
