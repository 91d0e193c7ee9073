import { canManage, deviceRoutes, RefusalError } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { signDeviceToken } from '../auth/tokens';
import { mapConstraintErrors, requireRow } from '../database/refusals';
import type { ServerDependencies } from '../dependencies';
import { registerRoute } from '../http/registerRoute';
import { getVehicle } from '../vehicles/queries';

export function registerDeviceRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  registerRoute(app, deviceRoutes.pair, async ({ caller: { companyId, user }, body }) => {
    if (body.type !== 'eld' && !canManage(user.role))
      throw new RefusalError('forbidden', `a driver can pair only type eld, received ${body.type}`);
    await getVehicle(database, companyId, body.vehicleId);

    const device = await mapConstraintErrors(
      database
        .insertInto('devices')
        .values({ ...body, companyId })
        .onConflict((conflict) =>
          conflict
            .columns(['vehicleId', 'type', 'serial'])
            .where(sql<boolean>`is_paired`)
            .doUpdateSet({ bleId: sql`coalesce(excluded.ble_id, devices.ble_id)` }),
        )
        .returningAll()
        .executeTakeFirstOrThrow(),
      { devices_pkey: 'id_in_use' },
    );
    return { id: device.id, token: signDeviceToken(dependencies, device) };
  });

  registerRoute(app, deviceRoutes.unpair, async ({ caller, params }) => {
    const device = await database
      .updateTable('devices')
      .set({ isPaired: false })
      .where('id', '=', params.id)
      .where('companyId', '=', caller.companyId)
      .returning('id')
      .executeTakeFirst();
    requireRow(device, `device ${params.id}`);
    return {};
  });
}
