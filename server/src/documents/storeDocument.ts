import {
  assertNotInFuture,
  assertRecordedWhileActive,
  getLogDate,
  RefusalError,
  toTimestamp,
  type documentRoutes,
  type RouteBody,
  type SupportingDocument,
} from '@dutyline/core';
import { sql } from 'kysely';
import { getAccessibleDriver } from '../accounts/users/access';
import { readLogSettings } from '../accounts/users/driverSettings';
import { saveShipmentUses } from '../equipment/assignments/saveShipmentUses';
import { assertVehiclesWritable } from '../equipment/vehicles/access';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../infrastructure/http/callers';

export async function storeDocument(
  dependencies: ServerDependencies,
  caller: UserCaller,
  document: RouteBody<typeof documentRoutes.save>,
): Promise<SupportingDocument> {
  const { database, clock } = dependencies;
  const { companyId, user } = caller;
  const { id, driverId, vehicleId, at, shippingDocument } = document;
  assertNotInFuture(at, clock.now());
  assertRecordedWhileActive(at, user.deactivatedAt);
  const driver = await getAccessibleDriver(database, caller, driverId);
  await assertVehiclesWritable(database, caller, vehicleId ? [vehicleId] : []);
  const date = getLogDate(Date.parse(at), await readLogSettings(database, driver));

  return database.transaction().execute(async (transaction) => {
    const storedDocument = await transaction
      .insertInto('documents')
      .values({ ...document, companyId, date, authorId: user.id, receivedAt: toTimestamp(clock.now()) })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet({ isWithdrawn: sql`documents.is_withdrawn OR excluded.is_withdrawn` })
          .where('documents.driverId', '=', driverId),
      )
      .returningAll()
      .executeTakeFirst();
    if (!storedDocument) throw new RefusalError('id_in_use', `id ${id} belongs to another driver's document`);
    await saveShipmentUses(transaction, driver, [{ shippingDocument, startAt: at }]);
    return storedDocument;
  });
}
