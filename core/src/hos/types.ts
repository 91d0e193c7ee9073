import type { CycleRule, DutyStatus, HosException, PreviousCycleRule, PriorDutyDay } from '../schemas';
import type { Interval } from '../time';

export type ClockName = 'drive' | 'window' | 'break' | 'cycle';
export type ClockValues = Record<ClockName, number>;
export type HosRule = 'drive11' | 'window14' | 'break30' | 'cycle';

export interface StatusChange {
  status: DutyStatus;
  startAt: string;
}

export interface StatusInterval extends Interval {
  status: DutyStatus;
}

/** The company settings that the clocks depend on. */
export interface HosSettings {
  cycleRule: CycleRule;
  timezone: string;
  previousCycleRules?: PreviousCycleRule[];
}

export interface HosInput extends HosSettings {
  /** In any order. Of two events with equal `startAt`, the later element applies. */
  events: StatusChange[];
  evaluatedAt: string;
  exceptionClaims?: { exception: HosException; claimedAt: string }[];
  priorDuty?: PriorDutyDay[];
}

export interface HosViolation {
  rule: HosRule;
  startedAt: string;
}

/** The basis of the drive and window clocks. */
export interface ShiftUsage {
  /** The end of the last 10-hour reset, or of the first period of a split sleeper pair. */
  calculationPointMs: number;
  /** The end of the last 10-hour reset. */
  resetEndMs: number;
  drivingMs: number;
  windowMs: number;
  /** The split sleeper period that does not count against the window. */
  excludedRest: Interval | null;
}

export interface BreakUsage {
  lastBreakEndMs: number;
  drivingMs: number;
}

export interface CycleUsage {
  /** The end of the last 34-hour restart or the start of the cycle's oldest day, whichever is later. */
  startMs: number;
  onDutyMs: number;
  limitMs: number;
}

/** The on-duty time of `date` leaves the cycle total at the start of `returnDate`. */
export interface RecapDay {
  date: string;
  onDutyMs: number;
  returnDate: string;
}

export interface HosUsage {
  shift: ShiftUsage;
  break: BreakUsage;
  cycle: CycleUsage;
  /** The exceptions that are claimed for this shift. */
  exceptions: HosException[];
}

export interface HosResult {
  /** Each floored at 0. */
  remainingMs: ClockValues;
  limitMs: ClockValues;
  violations: HosViolation[];
  usage: HosUsage;
  recap: RecapDay[];
  /** Consecutive OFF, SB and PC time up to `evaluatedAt`. */
  currentRestMs: number;
  /** Consecutive time in any status but D up to `evaluatedAt`. */
  currentNonDrivingMs: number;
}
