import {
  assertNotInFuture,
  assertRecordedWhileActive,
  receiptRoutes,
  RefusalError,
  toTimestamp,
  type FuelReceipt,
} from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { readPage } from '../database/pagination';
import { requireRow } from '../database/refusals';
import type { ServerDependencies } from '../dependencies';
import { registerRoute } from '../http/registerRoute';
import { getVehicle } from '../vehicles/queries';
import { importReceipts } from './importReceipts';
import { isReceiptInQuarter, lockReceipt } from './queries';

function assertUnlocked({ id, isLocked }: FuelReceipt): void {
  if (isLocked) throw new RefusalError('quarter_filed', `receipt ${id} is part of a filed return`);
}

export function registerFuelReceiptRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  registerRoute(app, receiptRoutes.save, ({ caller, body: { updatedAt = toTimestamp(clock.now()), ...body } }) =>
    database.transaction().execute(async (transaction) => {
      const { companyId, user } = caller;
      assertNotInFuture(updatedAt, clock.now());
      assertRecordedWhileActive(updatedAt, user.deactivatedAt);
      const vehicle = await getVehicle(transaction, companyId, body.vehicleId);
      const fields = { ...body, updatedAt, fuelType: body.fuelType ?? vehicle.fuelType };
      const inserted = await transaction
        .insertInto('fuelReceipts')
        .values({ ...fields, companyId, purchaserId: user.id })
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
      if (inserted) return inserted;

      const stored = await lockReceipt(transaction, caller, body.id);
      if (!stored) throw new RefusalError('id_in_use', `id ${body.id} belongs to another user's receipt`);
      const isRepeat = updatedAt < stored.updatedAt || (updatedAt === stored.updatedAt && stored.isLocked);
      if (isRepeat || stored.deleted) return stored;
      assertUnlocked(stored);
      return transaction
        .updateTable('fuelReceipts')
        .set(fields)
        .where('id', '=', body.id)
        .returningAll()
        .executeTakeFirstOrThrow();
    }),
  );

  registerRoute(app, receiptRoutes.delete, ({ caller, params: { id } }) =>
    database.transaction().execute(async (transaction) => {
      assertUnlocked(requireRow(await lockReceipt(transaction, caller, id), `receipt ${id}`));
      return transaction
        .updateTable('fuelReceipts')
        .set({ deleted: true, updatedAt: toTimestamp(clock.now()) })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow();
    }),
  );

  registerRoute(app, receiptRoutes.listQuarter, ({ caller, query }) =>
    readPage(
      database
        .selectFrom('fuelReceipts')
        .selectAll()
        .where(isReceiptInQuarter(caller.companyId, query.quarter))
        .orderBy('date', 'desc')
        .orderBy('id'),
      query.offset,
    ),
  );

  registerRoute(app, receiptRoutes.listOwn, ({ caller, query }) =>
    readPage(
      database
        .selectFrom('fuelReceipts')
        .selectAll()
        .where('purchaserId', '=', caller.user.id)
        .orderBy('updatedAt', 'desc')
        .orderBy('id'),
      query.offset,
    ),
  );

  registerRoute(app, receiptRoutes.import, ({ caller, body }) => importReceipts(dependencies, caller, body));
}
