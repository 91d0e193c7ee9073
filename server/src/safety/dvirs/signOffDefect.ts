import {
  blocksDriving,
  getFullName,
  RefusalError,
  replaceCertification,
  toTimestamp,
  type Defect,
  type dvirRoutes,
  type RouteBody,
} from '@dutyline/core';
import { sql } from 'kysely';
import { findAssetDriverId } from '../../equipment/assignments/findAssetDriverId';
import { getAsset } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';
import { requireRow } from '../../infrastructure/database/refusals';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { notifyUserById } from '../../notifications/notifyUsers';
import { recordRepair, saveDefect } from './saveDefect';

type SignOff = RouteBody<typeof dvirRoutes.signOff>;

/** Removes the repair that a driver recorded, which the manager's sign-off replaces. */
function removeLastRepair(transaction: Database, { id: defectId, vehicleId }: Defect): Promise<unknown> {
  const lastSeq = transaction
    .selectFrom('serviceRecords')
    .select('seq')
    .where((where) => where.and({ vehicleId, defectId }))
    .orderBy('seq', 'desc')
    .limit(1);
  return transaction
    .deleteFrom('serviceRecords')
    .where('vehicleId', '=', vehicleId)
    .where('seq', '=', lastSeq)
    .execute();
}

/** Tells the driver who reported the defect, and the driver whom it blocks now. */
async function announceSignOff(transaction: Database, companyId: string, defect: Defect, note: string): Promise<void> {
  const { id, dvirId, vehicleId, earlierCertifications } = defect;
  const asset = await getAsset(transaction, companyId, vehicleId);
  const report = await transaction
    .selectFrom('dvirs')
    .select('driverId')
    .where('id', '=', dvirId)
    .executeTakeFirstOrThrow();
  for (const driverId of [report.driverId, await findAssetDriverId(transaction, companyId, asset)]) {
    await notifyUserById(transaction, companyId, driverId, {
      key: 'defectSignedOff',
      values: { asset, note },
      deduplicationKey: `${id}_signedOff_${earlierCertifications.length}`,
      subject: { kind: 'ownDefect', id },
    });
  }
}

export function signOffDefect(
  { database, clock }: ServerDependencies,
  { user, companyId }: UserCaller,
  id: string,
  { state, note, repairedBy, cost }: SignOff,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const row = await transaction
      .selectFrom('defects')
      .selectAll()
      .where('companyId', '=', companyId)
      .where(sql<boolean>`(id = ${id} OR later_reports @> ${JSON.stringify([{ defectId: id }])})`)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const defect = requireRow(row, `defect ${id}`);
    const { certification: previous } = defect;
    if (previous && !defect.needsManagerCheck) {
      const isRepeat = previous.signerId === user.id && previous.note === note && defect.state === state;
      if (isRepeat) return;
      throw new RefusalError('already_signed_off', `defect ${id} was signed off at ${previous.signedAt}`);
    }

    const certification = {
      signerId: user.id,
      signerName: getFullName(user),
      signedAt: toTimestamp(clock.now()),
      note,
      repairedBy: repairedBy || previous?.repairedBy,
    };
    await saveDefect(transaction, companyId, replaceCertification(defect, state, certification));
    if (previous) await removeLastRepair(transaction, defect);
    const repairedAt = previous?.signedAt ?? certification.signedAt;
    if (state === 'repaired')
      await recordRepair(transaction, companyId, defect, { ...certification, signedAt: repairedAt }, cost);
    if (blocksDriving(defect)) await announceSignOff(transaction, companyId, defect, note);
  });
}
