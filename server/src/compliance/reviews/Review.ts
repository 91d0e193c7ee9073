import { addDays, DAY_MS, getLogDate, type Calendar, type FindingDraft } from '@dutyline/core';

/** Every review covers at least the time in which a day becomes overdue for certification. */
export const MIN_REVIEWED_MS = 2 * DAY_MS;

export interface ReviewRequest {
  sinceMs: number;
  nowMs: number;
  /** False for a review that only the passing of time has made due. */
  hasNewRecords: boolean;
}

/** The result of checking one driver or truck. */
export interface Review {
  findings: FindingDraft[];
  /** An open finding from this date on that is not among `findings` is resolved. */
  firstDate: string;
  /** The next review starts at this time at the latest, because the days after it are not settled. */
  lastRecordMs: number;
  /** Infinity when only a new record can change the findings. */
  nextReviewMs: number;
}

/** A record can affect a finding of the previous day, when their shift started then. */
export function getFirstReviewedDate(sinceMs: number, calendar: Calendar): string {
  return addDays(getLogDate(sinceMs, calendar), -1);
}
