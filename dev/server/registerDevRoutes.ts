import { MANAGING_ROLES, messageRoutes, toTimestamp } from '@dutyline/core';
import { signUserToken } from '@dutyline/server/src/accounts/credentials/tokens';
import { requireRow } from '@dutyline/server/src/infrastructure/database/refusals';
import type { ServerDependencies } from '@dutyline/server/src/infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '@dutyline/server/src/infrastructure/http/registerRoute';
import { findLastLinkedEvent } from '@dutyline/server/src/logbook/duty-log/eventQueries';
import type { AxiosInstance } from 'axios';
import type { FastifyInstance } from 'fastify';
import { createApiCaller } from '../api/testAccounts';
import { buildMessage } from '../api/testRecords';
import { devRoutes } from '../devRoutes';
import { createTestDriver } from '../seed/createTestDriver';
import { CRUISE_SPEED_MPH } from '../seed/schedule';
import { simulateDashcam } from '../simulators/simulateDashcam';
import { buildStateOutlines } from './stateOutlines';

/** Serves what the simulator panel and the stand-ins need. `httpClient` calls this same server. */
export function registerDevRoutes(
  app: FastifyInstance,
  dependencies: ServerDependencies,
  httpClient: AxiosInstance,
  databaseId: string,
): void {
  const { database, clock } = dependencies;
  registerRoute(app, devRoutes.getState, async () => ({ databaseId }));
  registerRoute(app, devRoutes.getOutlines, async () => ({ lines: buildStateOutlines() }));
  registerRoute(app, devRoutes.createTestDriver, () => createTestDriver(httpClient, clock.now()));

  registerRoute(app, devRoutes.getTruckState, async ({ params: { id } }) => {
    const vehicle = requireRow(
      await database.selectFrom('vehicles').selectAll().where('id', '=', id).executeTakeFirst(),
      `vehicle ${id}`,
    );
    const event = await findLastLinkedEvent(database, id);
    const position = await database
      .selectFrom('latestPositions')
      .select(['lat', 'lon'])
      .where('vehicleId', '=', id)
      .executeTakeFirst();
    return {
      unitNumber: vehicle.unitNumber,
      vin: vehicle.vin,
      coordinates: position,
      odometer: event?.odometer ?? undefined,
      engineHours: event?.engineHours ?? undefined,
    };
  });

  registerRoute(app, devRoutes.sendOfficeMessage, async ({ body: { driverId, kind, text } }) => {
    const manager = await database
      .selectFrom('users')
      .innerJoin('users as drivers', 'drivers.companyId', 'users.companyId')
      .selectAll('users')
      .where('drivers.id', '=', driverId)
      .where('users.role', '=', 'manager')
      .where('users.accessLevel', '=', 'full')
      .executeTakeFirst();
    const token = signUserToken(dependencies, requireRow(manager, `a manager of driver ${driverId}`));
    const message = { ...buildMessage(driverId, text, toTimestamp(clock.now())), kind };
    return createApiCaller(httpClient, token).send(messageRoutes.send, { body: { messages: [message] } });
  });

  registerRoute(app, devRoutes.postCameraEvent, async ({ body }) => {
    const manager = await database
      .selectFrom('users')
      .innerJoin('vehicles', 'vehicles.companyId', 'users.companyId')
      .selectAll('users')
      .where('vehicles.id', '=', body.vehicleId)
      .where('role', 'in', MANAGING_ROLES)
      .executeTakeFirst();
    const token = signUserToken(dependencies, requireRow(manager, `vehicle ${body.vehicleId}`));
    return simulateDashcam(createApiCaller(httpClient, token), {
      ...body,
      at: toTimestamp(clock.now()),
      speedMph: CRUISE_SPEED_MPH,
    });
  });
}
