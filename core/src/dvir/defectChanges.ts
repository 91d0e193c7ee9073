import { isDefined, mergeById } from '../collections';
import type { Defect, DefectSignature, Dvir, DvirItem } from '../schemas';
import { getItemTrailerNumber, listDefectNotes } from './defects';

function createDefect({ id: dvirId, vehicleId, header, signedAt }: Dvir, item: DvirItem): Defect {
  const { part, note, isUnsafe } = item;
  const trailers = header?.trailers ?? [];
  const trailerNumber = getItemTrailerNumber(
    item,
    trailers.map(({ unitNumber }) => unitNumber),
  );
  const trailerIndex = trailers.findIndex(({ unitNumber }) => unitNumber === trailerNumber);
  const trailer = trailers[trailerIndex];
  return {
    id: trailer ? `${dvirId}_${part}_${trailerIndex + 1}` : `${dvirId}_${part}`,
    dvirId,
    vehicleId: trailer?.id ?? vehicleId,
    trailerNumber: trailer?.unitNumber ?? null,
    part,
    note,
    isUnsafe,
    reportedAt: signedAt,
    laterReports: [],
    state: 'open',
    certification: null,
    earlierCertifications: [],
    needsManagerCheck: false,
    review: null,
  };
}

function addLaterReport(defect: Defect, report: Defect['laterReports'][number]): Defect {
  const otherReports = defect.laterReports.filter(({ dvirId }) => dvirId !== report.dvirId);
  return { ...defect, laterReports: [...otherReports, report] };
}

/** Sets the certification, or removes it with `open`. The previous one stays on record. */
export function replaceCertification(
  defect: Defect,
  state: Defect['state'],
  certification: DefectSignature | null,
): Defect {
  const earlierCertifications = [...defect.earlierCertifications, defect.certification].filter(isDefined);
  return { ...defect, state, certification, earlierCertifications, needsManagerCheck: false };
}

function applyAnswer(defect: Defect, { answer, repairedBy = '' }: Dvir['defectAnswers'][number], dvir: Dvir): Defect {
  const signature = { signerId: dvir.driverId, signerName: dvir.driverName, signedAt: dvir.signedAt, note: '' };
  const isAfterSignOff = defect.certification !== null && dvir.signedAt >= defect.certification.signedAt;
  if (answer === 'still_there') {
    const confirmed = addLaterReport(defect, { defectId: defect.id, dvirId: dvir.id, note: '' });
    return isAfterSignOff ? { ...replaceCertification(confirmed, 'open', null), review: null } : confirmed;
  }
  if (defect.certification) return isAfterSignOff && !defect.review ? { ...defect, review: signature } : defect;
  const isCleared = answer === 'repaired' || (answer === 'not_needed' && !defect.isUnsafe);
  if (!isCleared) return defect;
  return {
    ...defect,
    state: answer,
    certification: { ...signature, repairedBy },
    needsManagerCheck: defect.isUnsafe,
    review: signature,
  };
}

/** A report that was signed before a sign-off repeats that defect only if it says nothing new. */
function isRepeatOf(defect: Defect, reported: Defect): boolean {
  if (defect.vehicleId !== reported.vehicleId || defect.part !== reported.part) return false;
  if (!defect.certification) return true;
  const isKnown = listDefectNotes(defect).includes(reported.note) && (defect.isUnsafe || !reported.isUnsafe);
  return isKnown && reported.reportedAt < defect.certification.signedAt;
}

/** Lists the defects that `dvir` adds, and those of `defects` that it changes. A part has one open defect. */
export function listDefectChanges(defects: Defect[], dvir: Dvir): Defect[] {
  const answeredDefects = dvir.defectAnswers.flatMap((answer) => {
    const defect = defects.find(
      ({ id, laterReports }) =>
        id === answer.defectId || laterReports.some(({ defectId }) => defectId === answer.defectId),
    );
    const answered = defect && applyAnswer(defect, answer, dvir);
    return answered && answered !== defect ? [answered] : [];
  });
  const presentDefects = mergeById(defects, answeredDefects);
  const reportedDefects = dvir.items
    .filter(({ ok }) => !ok)
    .map((item) => {
      const reported = createDefect(dvir, item);
      const earlier = presentDefects.find((defect) => isRepeatOf(defect, reported));
      if (!earlier) return reported;
      const repeated = addLaterReport(earlier, { defectId: reported.id, dvirId: dvir.id, note: reported.note });
      return { ...repeated, isUnsafe: earlier.isUnsafe || reported.isUnsafe };
    });
  return mergeById(answeredDefects, reportedDefects);
}
