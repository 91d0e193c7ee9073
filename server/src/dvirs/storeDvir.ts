import { blocksDriving, listDefectChanges, type Dvir } from '@dutyline/core';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import { notifyManagers } from '../notifications/notifyUsers';
import { getVehicle } from '../vehicles/queries';
import { announceUnsafeDriving } from './announceUnsafeDriving';

/** Stores a new report with its effects on the vehicle's defects. A repeated id changes nothing. */
export async function storeDvir(transaction: Database, companyId: string, dvir: Dvir): Promise<void> {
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
      path: '/manager/defects',
    });
    await announceUnsafeDriving(transaction, companyId, [{ vehicleId, startAt: signedAt }]);
  }
}
