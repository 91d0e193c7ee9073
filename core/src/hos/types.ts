import type {
  ClockValues,
  CycleRule,
  DutyStatus,
  HosException,
  HosExemption,
  HosRule,
  PreviousCycleRule,
  PriorDutyDay,
} from '../schemas';
import type { Interval, LogCalendar } from '../time';
import type { RuleSet, SplitRule } from './ruleSets';

export interface StatusChange {
  status: DutyStatus;
  startAt: string;
}

export interface StatusInterval extends Interval {
  status: DutyStatus;
}

/** Without `endAt`, it has not ended. */
export interface OpenTimeRange {
  startAt: string;
  endAt?: string;
}

export interface ExemptionPeriod extends OpenTimeRange {
  exemption: HosExemption;
}

/** One driver's settings that the clocks depend on. */
export interface HosSettings extends LogCalendar {
  cycleRule: CycleRule;
  /** Oldest first. */
  previousCycleRules?: PreviousCycleRule[];
  exemptionPeriods?: ExemptionPeriod[];
  /** The driver was exempt from using an ELD. The time counts, but driving in it is no violation. */
  eldExemptPeriods?: OpenTimeRange[];
}

/** An interval in which the rule set and the exemptions stay the same. */
export interface RulePeriod extends Interval {
  cycleRule: CycleRule;
  ruleSet: RuleSet;
  /** Those that are claimed and that the rule set has. */
  exemptions: HosExemption[];
  splits: SplitRule[];
  restartMs: number | null;
  /** True under the agricultural and emergency exemptions. */
  areLimitsWaived: boolean;
  /** True when the limits are waived, or the driver is exempt from using an ELD. No violation is then reported. */
  isSuspended: boolean;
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

/** The basis of the drive, window and on-duty clocks. */
export interface ShiftUsage {
  /** The end of the last reset, or of the first period of a split sleeper pair. */
  calculationPointMs: number;
  /** The end of the last reset. */
  resetEndMs: number;
  drivingMs: number;
  onDutyMs: number;
  windowMs: number;
  /** The split sleeper period that does not count against the window. */
  excludedRest: Interval | null;
  /** When the pair that set the calculation point was completed. */
  pairedAtMs: number | null;
}

export interface BreakUsage {
  lastBreakEndMs: number;
  drivingMs: number;
}

export interface CycleUsage {
  /** The end of the last restart or the start of the cycle's oldest day, whichever is later. */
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
  rules: RulePeriod;
  shift: ShiftUsage;
  break: BreakUsage;
  cycle: CycleUsage;
  /** The exceptions that are claimed for this shift. */
  exceptions: HosException[];
  isBreakWaived: boolean;
}

/** The clocks at the end of a log. */
export interface HosState {
  /** Each floored at 0. */
  remainingMs: ClockValues;
  limitMs: ClockValues;
  usage: HosUsage;
  /** Consecutive OFF, SB and PC time. */
  currentRestMs: number;
  /** Consecutive time in any status but D. */
  currentNonDrivingMs: number;
  /** The part of `currentRestMs` that follows the days of `priorDuty`. */
  currentRestartMs: number;
}

export interface HosResult extends HosState {
  violations: HosViolation[];
  recap: RecapDay[];
}
