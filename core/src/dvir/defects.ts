import { mergeById } from '../collections';
import type { Defect, DefectAnswer, Dvir, DvirWithDefects } from '../schemas';

function createDefect(
  { id: dvirId, vehicleId, signedAt }: Dvir,
  { part, note, isUnsafe }: Pick<Defect, 'part' | 'note' | 'isUnsafe'>,
): Defect {
  return {
    id: `${dvirId}_${part}`,
    dvirId,
    vehicleId,
    part,
    note,
    isUnsafe,
    reportedAt: signedAt,
    state: 'open',
    certification: null,
    review: null,
  };
}

function applyAnswer(defect: Defect, answer: DefectAnswer, dvir: Dvir): Defect[] {
  const signature = { signerId: dvir.driverId, signerName: dvir.driverName, signedAt: dvir.signedAt, note: '' };

  if (defect.certification) {
    if (dvir.signedAt < defect.certification.signedAt) return [];
    // The driver's phone was offline at the sign-off, and the driver found the defect after it.
    if (answer === 'still_there') return [createDefect(dvir, defect)];
    return defect.review ? [] : [{ ...defect, review: signature }];
  }

  const isCleared = answer === 'repaired' || (answer === 'not_needed' && !defect.isUnsafe);
  return isCleared ? [{ ...defect, state: answer, certification: signature, review: signature }] : [];
}

/** Lists the defects that `dvir` reports, and those of `defects` that its answers change. */
export function listDefectChanges(defects: Defect[], dvir: Dvir): Defect[] {
  const answeredDefects = dvir.defectAnswers.flatMap(({ defectId, answer }) => {
    const defect = defects.find(({ id, vehicleId }) => id === defectId && vehicleId === dvir.vehicleId);
    return defect ? applyAnswer(defect, answer, dvir) : [];
  });
  return mergeById(
    answeredDefects,
    dvir.items.filter(({ ok }) => !ok).map((item) => createDefect(dvir, item)),
  );
}

/** Adds to `dvir` those of `defects` that it reported, and their combined state. */
export function attachDefects(dvir: Dvir, allDefects: Defect[]): DvirWithDefects {
  const defects = allDefects.filter(({ dvirId }) => dvirId === dvir.id);
  const defectState = (['open', 'repaired', 'not_needed'] as const).find((state) =>
    defects.some((defect) => defect.state === state),
  );
  return { ...dvir, defects, defectState: defectState ?? 'none' };
}

export function blocksDriving({ isUnsafe, state }: Defect): boolean {
  return isUnsafe && state === 'open';
}

/** Shared by the phone's and the server's alert, so that the driver sees one a day. */
export function getUnsafeDrivingKey(defectId: string, driverId: string | null, date: string): string {
  return `${defectId}_${driverId}_${date}`;
}
