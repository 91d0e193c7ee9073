import { isDefined } from '../collections';
import { findTrailer, listAssetIds, splitTrailerNumbers, type Combination } from '../equipment';
import type { Defect, Dvir, DvirItem, DvirWithDefects, Trailer } from '../schemas';
import { listDistinctTexts } from '../text';

/** Returns null for the truck. A part that only a trailer has belongs to the report's only trailer. */
export function getItemTrailerNumber(
  { part, trailerNumber }: Pick<DvirItem, 'part' | 'trailerNumber'>,
  trailerNumbers: string[],
): string | null {
  if (isDefined(trailerNumber)) return trailerNumber;
  const [firstNumber = null] = trailerNumbers;
  const isOnOnlyTrailer = part === 'trailerBody' && trailerNumbers.length === 1;
  return isOnOnlyTrailer ? firstNumber : null;
}

export function listDefectNotes({ note, laterReports }: Defect): string[] {
  return listDistinctTexts([note, ...laterReports.map((report) => report.note)]);
}

/** Returns the defects of the truck and of its trailers. A trailer that is not in the fleet is known by its number. */
export function filterCombinationDefects(defects: Defect[], trailers: Trailer[], combination: Combination): Defect[] {
  const assetIds = listAssetIds(trailers, combination);
  const otherNumbers = splitTrailerNumbers(combination.trailerNumbers).filter(
    (number) => !findTrailer(trailers, number),
  );
  return defects.filter(
    ({ vehicleId, trailerNumber }) => assetIds.includes(vehicleId) || otherNumbers.includes(trailerNumber ?? ''),
  );
}

/** Returns `defect` in its present state, with the id and the description that `dvir` gave it. */
function findReportedDefect({ id: dvirId, signedAt }: Dvir, defect: Defect): Defect | undefined {
  if (defect.dvirId === dvirId) return { ...defect, laterReports: [] };
  const report = defect.laterReports.find((laterReport) => laterReport.dvirId === dvirId);
  if (!report) return undefined;
  const isConfirmation = report.defectId === defect.id;
  return isConfirmation
    ? defect
    : { ...defect, id: report.defectId, dvirId, note: report.note, reportedAt: signedAt, laterReports: [] };
}

/** Adds to `dvir` the defects that it reported or found again, and their combined state. */
export function attachDefects(dvir: Dvir, allDefects: Defect[]): DvirWithDefects {
  const defects = allDefects.map((defect) => findReportedDefect(dvir, defect)).filter(isDefined);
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

export function needsSignOff({ state, needsManagerCheck }: Defect): boolean {
  return state === 'open' || needsManagerCheck;
}
