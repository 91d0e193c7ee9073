import {
  assertNotInFuture,
  assertRecordedWhileActive,
  dvirRoutes,
  getFullName,
  RefusalError,
  toTimestamp,
} from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { requireRow } from '../database/refusals';
import type { ServerDependencies } from '../dependencies';
import { registerRoute } from '../http/registerRoute';
import { notifyUserById } from '../notifications/notifyUsers';
import { assertVehiclesWritable } from '../vehicles/access';
import { listDvirs } from './queries';
import { storeDvir } from './storeDvir';

export function registerDvirRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
  registerRoute(app, dvirRoutes.create, async ({ caller, body }) => {
    const { user, companyId } = caller;
    assertNotInFuture(body.signedAt, clock.now());
    assertRecordedWhileActive(body.signedAt, user.deactivatedAt);
    await assertVehiclesWritable(database, caller, [body.vehicleId]);
    await database
      .transaction()
      .execute((transaction) =>
        storeDvir(transaction, companyId, { ...body, driverId: user.id, driverName: getFullName(user) }),
      );

    const [dvir] = (await listDvirs(database, caller, { id: body.id, driverId: user.id })).items;
    if (!dvir) throw new RefusalError('id_in_use', `id ${body.id} belongs to another driver's report`);
    return dvir;
  });

  registerRoute(app, dvirRoutes.list, ({ caller, query: { offset, ...filter } }) =>
    listDvirs(database, caller, filter, offset),
  );

  registerRoute(app, dvirRoutes.get, async ({ caller, params }) =>
    requireRow((await listDvirs(database, caller, params)).items[0], `DVIR ${params.id}`),
  );

  registerRoute(app, dvirRoutes.signOff, ({ caller: { user, companyId }, params: { id }, body: { state, note } }) =>
    database.transaction().execute(async (transaction) => {
      const { driverId, unitNumber, isUnsafe } = requireRow(
        await transaction
          .selectFrom('defects')
          .innerJoin('dvirs', 'dvirs.id', 'dvirId')
          .innerJoin('vehicles', 'vehicles.id', 'defects.vehicleId')
          .select(['driverId', 'unitNumber', 'isUnsafe'])
          .where('defects.id', '=', id)
          .where('defects.companyId', '=', companyId)
          .executeTakeFirst(),
        `defect ${id}`,
      );
      const certification = {
        signerId: user.id,
        signerName: getFullName(user),
        signedAt: toTimestamp(clock.now()),
        note,
      };
      await transaction
        .updateTable('defects')
        .set({ state, certification })
        .where('id', '=', id)
        .where('state', '=', 'open')
        .execute();
      if (isUnsafe)
        await notifyUserById(transaction, companyId, driverId, {
          key: 'defectSignedOff',
          values: { unitNumber, note },
          deduplicationKey: `${id}_signedOff`,
          path: '/driver/dvir',
        });
      return {};
    }),
  );
}
