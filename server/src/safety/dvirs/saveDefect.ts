import { getLogDate, listDefectNotes, type Defect, type DefectSignature } from '@dutyline/core';
import { getCompany } from '../../accounts/companies/queries';
import { readMeters } from '../../equipment/maintenance/queries';
import type { Database } from '../../infrastructure/database/connection';

export async function saveDefect(transaction: Database, companyId: string, defect: Defect): Promise<void> {
  const changes = {
    state: defect.state,
    isUnsafe: defect.isUnsafe,
    certification: defect.certification,
    review: defect.review,
    needsManagerCheck: defect.needsManagerCheck,
    laterReports: JSON.stringify(defect.laterReports),
    earlierCertifications: JSON.stringify(defect.earlierCertifications),
  };
  await transaction
    .insertInto('defects')
    .values({ ...defect, ...changes, companyId })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
    .execute();
}

/** Adds a repair to the history of the defect's truck or trailer. */
export async function recordRepair(
  transaction: Database,
  companyId: string,
  defect: Defect,
  { signerName, signedAt, note, repairedBy }: DefectSignature,
  cost: number | null,
): Promise<void> {
  const { id: defectId, vehicleId, part } = defect;
  const { timezone } = await getCompany(transaction, companyId);
  await transaction
    .insertInto('serviceRecords')
    .values({
      ...(await readMeters(transaction, [vehicleId])).get(vehicleId),
      id: crypto.randomUUID(),
      companyId,
      vehicleId,
      defectId,
      part,
      name: listDefectNotes(defect).join('; '),
      date: getLogDate(Date.parse(signedAt), timezone),
      performedBy: repairedBy || signerName,
      recordedBy: signerName,
      note,
      cost,
    })
    .execute();
}
