import {
  assertNotInFuture,
  assertRecordedWhileActive,
  compareText,
  DAY_MS,
  groupBy,
  MINUTE_MS,
  sensorRoutes,
  toTimestamp,
} from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { getDeactivatedAt, type Caller } from '../auth/authentication';
import type { Database } from '../database/connection';
import { requireRow } from '../database/refusals';
import type { ServerDependencies } from '../dependencies';
import type { DeviceRow } from '../devices/queries';
import { registerRoute } from '../http/registerRoute';
import { storeReadings } from './queries';

/** A reading dated further ahead would stay the latest one, so it is refused. */
const MAX_READING_LEAD_MS = 10 * MINUTE_MS;

export function registerSensorRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
  /** Also finds an unpaired sensor, whose readings an offline phone can still hold. */
  async function getSensor(connection: Database, caller: Caller, id: string): Promise<DeviceRow> {
    const filter = {
      id,
      companyId: caller.companyId,
      vehicleId: caller.kind === 'device' ? caller.device.vehicleId : undefined,
    };
    return requireRow(
      await connection
        .selectFrom('devices')
        .selectAll()
        .where('type', '=', 'sensor')
        .where((where) => where.and(filter))
        .executeTakeFirst(),
      `sensor ${id}`,
    );
  }

  registerRoute(app, sensorRoutes.upload, ({ caller, body: { readings } }) =>
    database.transaction().execute(async (transaction) => {
      for (const { at } of readings) {
        assertNotInFuture(at, clock.now(), MAX_READING_LEAD_MS);
        assertRecordedWhileActive(at, getDeactivatedAt(caller));
      }
      // Sorted, so that concurrent uploads lock the sensors in the same order.
      readings.sort((left, right) => compareText(left.deviceId + left.kind, right.deviceId + right.kind));
      for (const [deviceId, deviceReadings] of groupBy(readings, (reading) => reading.deviceId)) {
        const device = await getSensor(transaction, caller, deviceId);
        for (const [kind, group] of groupBy(deviceReadings, (reading) => reading.kind))
          await storeReadings(transaction, device, kind, group);
      }
      return {};
    }),
  );

  registerRoute(app, sensorRoutes.listReadings, async ({ caller, params: { id, kind } }) => {
    await getSensor(database, caller, id);
    const minute = sql`date_trunc('minute', at)`;
    return {
      readings: await database
        .selectFrom('sensorReadings')
        .distinctOn(minute)
        .select(['at', 'value'])
        .where('deviceId', '=', id)
        .where('kind', '=', kind)
        .where('at', '>=', toTimestamp(clock.now() - DAY_MS))
        .orderBy(minute)
        .orderBy('at', 'desc')
        .execute(),
    };
  });

  registerRoute(app, sensorRoutes.setThresholds, async ({ caller, params: { id, kind }, body }) => {
    await getSensor(database, caller, id);
    requireRow(
      await database
        .updateTable('sensorStates')
        .set(body)
        .where('deviceId', '=', id)
        .where('kind', '=', kind)
        .returning('kind')
        .executeTakeFirst(),
      `a ${kind} reading of sensor ${id}`,
    );
    return {};
  });
}
