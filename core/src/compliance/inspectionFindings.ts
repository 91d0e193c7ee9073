import { groupBy } from '../collections';
import { listShifts, type Shift } from '../duty-log';
import type { Company, Dvir } from '../schemas';
import { getValuesAt } from '../settings';
import { getOverlapMs, HOUR_MS, toTimeRange } from '../time';
import { buildDriverFinding } from './buildDriverFinding';
import type { DriverReview, FindingDraft } from './types';

/** A report can be signed this long before the first status of its shift, or after the last. */
const SHIFT_MARGIN_MS = 3 * HOUR_MS;

const TYPES_BY_REQUIREMENT: Record<Company['requiredInspections'], Dvir['type'][]> = {
  none: [],
  pre: ['pre'],
  post: ['post'],
  both: ['pre', 'post'],
};

function listShiftFindings(review: DriverReview, shift: Shift): FindingDraft[] {
  const { company, driver, entries, inspections } = review;
  const { requiredInspections } = getValuesAt(company, company.settingChanges, shift.startMs);
  const dueTypes = TYPES_BY_REQUIREMENT[requiredInspections].filter((type) => type === 'pre' || shift.hasEnded);
  const { startAt, endAt } = toTimeRange({
    startMs: shift.startMs - SHIFT_MARGIN_MS,
    endMs: shift.endMs + SHIFT_MARGIN_MS,
  });
  const drives = entries
    .filter((entry) => entry.status === 'D' && getOverlapMs(entry, shift) > 0)
    .map(({ event }) => event);
  const signerIds = [driver.id, ...drives.map(({ coDriverId }) => coDriverId)];
  const reports = inspections.filter(
    ({ driverId, signedAt }) => signerIds.includes(driverId) && startAt <= signedAt && signedAt <= endAt,
  );

  const findings: FindingDraft[] = [];
  for (const [vehicleId, [firstDrive]] of groupBy(drives, (drive) => drive.vehicleId)) {
    if (vehicleId === null || !firstDrive) continue;
    for (const type of dueTypes) {
      if (reports.some((report) => report.vehicleId === vehicleId && report.type === type)) continue;
      findings.push(
        buildDriverFinding(review, `${firstDrive.startAt} ${type}`, firstDrive, { kind: 'missing_dvir', type }),
      );
    }
  }
  return findings;
}

/** Each truck that a shift drove needs the inspections that the company required at its start. Those of a co-driver count too. */
export function listInspectionFindings(review: DriverReview): FindingDraft[] {
  return listShifts(review.events, review.settings, review.knownUntilMs).flatMap((shift) =>
    listShiftFindings(review, shift),
  );
}
