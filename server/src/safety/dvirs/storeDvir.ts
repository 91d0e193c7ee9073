import {
  assertNotInFuture,
  assertRecordedWhileActive,
  blocksDriving,
  buildDvirHeader,
  getFullName,
  listDefectChanges,
  listDefectNotes,
  RefusalError,
  splitTrailerNumbers,
  type Defect,
  type Dvir,
  type DvirHeader,
  type DvirReport,
  type DvirWithDefects,
  type Trailer,
} from '@dutyline/core';
import { getCompany } from '../../accounts/companies/queries';
import { findTrailerByNumber } from '../../equipment/trailers/queries';
import { resolveTrailerId } from '../../equipment/trailers/saveTrailer';
import { assertVehiclesWritable } from '../../equipment/vehicles/access';
import { getAsset, listVehicles, lockVehicle } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { notifyManagers } from '../../notifications/notifyUsers';
import { announceUnsafeDriving } from './announceUnsafeDriving';
import { listDvirs } from './queries';
import { recordRepair, saveDefect } from './saveDefect';

/** Keeps the phone's copy of the names, and gives each trailer the id under which the server knows it. */
async function resolveHeader(transaction: Database, companyId: string, report: DvirReport): Promise<DvirHeader> {
  const numbers = splitTrailerNumbers(report.trailerNumbers);
  const trailers: Trailer[] = [];
  for (const number of numbers) {
    const trailer = await findTrailerByNumber(transaction, companyId, number);
    if (trailer) trailers.push(trailer);
  }
  const vehicles = await listVehicles(transaction, companyId, [report.vehicleId]);
  const present = buildDvirHeader(await getCompany(transaction, companyId), { vehicles, trailers }, report, () =>
    crypto.randomUUID(),
  );
  const header: DvirHeader = { ...(report.header ?? present), trailers: [] };
  for (const presentTrailer of present.trailers) {
    const trailer =
      report.header?.trailers.find(({ unitNumber }) => unitNumber === presentTrailer.unitNumber) ?? presentTrailer;
    header.trailers.push({ ...trailer, id: await resolveTrailerId(transaction, companyId, trailer) });
  }
  return header;
}

async function applyDefectChange(
  transaction: Database,
  companyId: string,
  dvir: Dvir,
  defect: Defect,
  previous: Defect | undefined,
): Promise<void> {
  const { id, vehicleId, certification } = defect;
  await saveDefect(transaction, companyId, defect);
  const notifyAboutDefect = async (key: 'unsafeDefect' | 'repairedByDriver', note: string): Promise<void> =>
    notifyManagers(transaction, companyId, {
      key,
      values: { driverName: dvir.driverName, asset: await getAsset(transaction, companyId, vehicleId), note },
      deduplicationKey: `${id}_${dvir.id}`,
      subject: { kind: 'defect', id },
    });

  if (certification && defect.state === 'repaired' && previous?.state === 'open') {
    await recordRepair(transaction, companyId, defect, certification, null);
    if (defect.needsManagerCheck)
      await notifyAboutDefect('repairedByDriver', certification.repairedBy || dvir.driverName);
  }
  if (blocksDriving(defect) && !(previous && blocksDriving(previous))) {
    await notifyAboutDefect('unsafeDefect', listDefectNotes(defect).join('; '));
    await announceUnsafeDriving(transaction, companyId, [vehicleId], dvir.signedAt);
  }
}

/** Stores a new report with its effects on the defects of its truck and trailers. A repeated id changes nothing. */
async function storeDvir(transaction: Database, companyId: string, report: Dvir): Promise<void> {
  const { id, vehicleId, driverId, signedAt } = report;
  const header = await resolveHeader(transaction, companyId, report);
  const trailerIds = header.trailers.map((trailer) => trailer.id);
  const isNew = await transaction
    .insertInto('dvirs')
    .values({ id, companyId, vehicleId, trailerIds, driverId, signedAt, header, recorded: report })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isNew) return;

  const assetIds = [vehicleId, ...trailerIds].sort();
  // Serializes two reports of one defect.
  for (const assetId of assetIds) await lockVehicle(transaction, companyId, assetId);
  const defects = await transaction
    .selectFrom('defects')
    .selectAll()
    .where('vehicleId', 'in', assetIds)
    .orderBy('reportedAt', 'desc')
    .forNoKeyUpdate()
    .execute();
  const dvir = { ...report, header };
  for (const defect of listDefectChanges(defects, dvir)) {
    const previous = defects.find((candidate) => candidate.id === defect.id);
    await applyDefectChange(transaction, companyId, dvir, defect, previous);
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
