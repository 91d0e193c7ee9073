import {
  assertNotInFuture,
  assertRecordedWhileActive,
  dvirRoutes,
  getFullName,
  RefusalError,
  toTimestamp,
  type DvirReport,
  type DvirWithDefects,
} from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { UserCaller } from '../auth/authentication';
import { requireRow } from '../database/refusals';
import type { ServerDependencies } from '../dependencies';
import { registerRoute } from '../http/registerRoute';
import { notifyUserById } from '../notifications/notifyUsers';
import { assertVehiclesWritable } from '../vehicles/access';
import { listDvirs } from './queries';
import { storeDvir } from './storeDvir';

async function acceptReport(
  { database, clock }: ServerDependencies,
  caller: UserCaller,
  report: DvirReport,
): Promise<DvirWithDefects> {
  const { user, companyId } = caller;
  assertNotInFuture(report.signedAt, clock.now());
  assertRecordedWhileActive(report.signedAt, user.deactivatedAt);
  await assertVehiclesWritable(database, caller, [report.vehicleId]);
  await database
    .transaction()
    .execute((transaction) =>
      storeDvir(transaction, companyId, { ...report, driverId: user.id, driverName: getFullName(user) }),
    );

  const [dvir] = (await listDvirs(database, caller, { id: report.id, driverId: user.id })).items;
  if (!dvir) throw new RefusalError('id_in_use', `id ${report.id} belongs to another driver's report`);
  return dvir;
}

export function registerDvirRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  registerRoute(app, dvirRoutes.create, ({ caller, body }) => acceptReport(dependencies, caller, body));

  registerRoute(app, dvirRoutes.createMany, async ({ caller, body }) => {
    const dvirs: DvirWithDefects[] = [];
    for (const report of body.reports) dvirs.push(await acceptReport(dependencies, caller, report));
    return { dvirs };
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
