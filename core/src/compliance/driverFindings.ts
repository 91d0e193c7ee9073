import { buildHosInput, buildTimeline, isOwnEvent, listLogEntries, listShifts } from '../duty-log';
import { buildHosLog, RULE_SETS } from '../hos';
import { isOffOrSleeper, type FindingKind } from '../schemas';
import { getRulesAt } from '../settings';
import { getLogDayAt } from '../time';
import { listCredentialFindings } from './credentials';
import { listDocumentFindings } from './documentFindings';
import { listInspectionFindings } from './inspectionFindings';
import {
  CERTIFICATION_GRACE_MS,
  getOfflineDeadlineMs,
  listDayFindings,
  listOfflineFindings,
  listViolationFindings,
} from './logFindings';
import { listPersonalConveyanceFindings } from './personalConveyanceFindings';
import type { DriverRecords, FindingDraft } from './types';
import { listYardMoveFindings } from './yardMoveFindings';

/** These describe the present. Each review checks them whatever its first date is. */
export const UNDATED_FINDING_KINDS: FindingKind[] = [
  'malfunction',
  'expiring_credential',
  'device_offline',
  'unassigned_driving',
];

const RULES_FOR_EVERY_DRIVER = [listViolationFindings, listInspectionFindings, listCredentialFindings];
const RULES_FOR_ELD_USERS = [
  listDayFindings,
  listOfflineFindings,
  listPersonalConveyanceFindings,
  listYardMoveFindings,
  listDocumentFindings,
];

export function listDriverFindings(records: DriverRecords): FindingDraft[] {
  const { events, settings, completeUntilMs, nowMs } = records;
  const timeline = buildTimeline(events);
  const lastStatus = timeline.at(-1)?.status;
  const knownUntilMs = isOffOrSleeper(lastStatus) ? nowMs : Math.min(nowMs, completeUntilMs);
  const entries = listLogEntries(timeline, { startMs: 0, endMs: Infinity }, knownUntilMs).filter(({ event }) =>
    isOwnEvent(event),
  );
  const hosLog = buildHosLog(buildHosInput(records.hosEvents, settings, knownUntilMs));
  const review = { ...records, entries, knownUntilMs, hosLog };
  return [
    ...RULES_FOR_EVERY_DRIVER.flatMap((listFindings) => listFindings(review)),
    ...RULES_FOR_ELD_USERS.flatMap((listFindings) => listFindings(review)).filter(
      ({ at }) => !getRulesAt(settings, Date.parse(at)).exemptFlag,
    ),
  ];
}

/** Returns the next time at which the driver's findings can change without a new record. */
export function getNextDriverReviewMs(records: DriverRecords): number {
  const { events, settings, nowMs } = records;
  const today = getLogDayAt(nowMs, settings);
  const lastShift = listShifts(events, settings, nowMs).at(-1);
  const shiftEndMs = lastShift ? lastShift.endMs + RULE_SETS[lastShift.cycleRule].resetMs : Infinity;
  const timesMs = [today.endMs, today.startMs + CERTIFICATION_GRACE_MS, shiftEndMs, getOfflineDeadlineMs(records)];
  return Math.min(...timesMs.filter((timeMs) => timeMs > nowMs));
}
