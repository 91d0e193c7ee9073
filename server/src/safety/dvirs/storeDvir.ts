import {
  assertNotInFuture,
  assertRecordedWhileActive,
  blocksDriving,
  getFullName,
  listDefectChanges,
  RefusalError,
  type Dvir,
  type DvirReport,
  type DvirWithDefects,
} from '@dutyline/core';
import { assertVehiclesWritable } from '../../equipment/vehicles/access';
import { getVehicle } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';
import { matchAny } from '../../infrastructure/database/expressions';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { notifyManagers } from '../../notifications/notifyUsers';
import { announceUnsafeDriving } from './announceUnsafeDriving';
import { listDvirs } from './queries';

/** Stores a new report with its effects on the vehicle's defects. A repeated id changes nothing. */
async function storeDvir(transaction: Database, companyId: string, dvir: Dvir): Promise<void> {
  const { id, vehicleId, driverId, signedAt, driverName } = dvir;
  const isNew = await transaction
    .insertInto('dvirs')
    .values({ id, companyId, vehicleId, driverId, signedAt, recorded: dvir })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isNew) return;

  const answeredDefects = await transaction
    .selectFrom('defects')
    .selectAll()
    .where('vehicleId', '=', vehicleId)
    .where('id', '=', matchAny(dvir.defectAnswers.map(({ defectId }) => defectId)))
    .orderBy('id')
    .forUpdate()
    .execute();
  const changedDefects = listDefectChanges(answeredDefects, dvir);
  for (const defect of changedDefects) {
    const { state, certification, review } = defect;
    await transaction
      .insertInto('defects')
      .values({ ...defect, companyId })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ state, certification, review }))
      .execute();
  }

  for (const defect of changedDefects.filter(blocksDriving)) {
    const { unitNumber } = await getVehicle(transaction, companyId, vehicleId);
    await notifyManagers(transaction, companyId, {
      key: 'unsafeDefect',
      values: { driverName, unitNumber, note: defect.note },
      deduplicationKey: defect.id,
      subject: { kind: 'defect', id: defect.id },
    });
    await announceUnsafeDriving(transaction, companyId, [{ vehicleId, startAt: signedAt }]);
  }
}

export async function acceptReport(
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
