import { getCycleRuleAt } from '../hos';
import type { CycleRule, DutyEvent } from '../schemas';
import type { LogSettings } from '../settings';
import type { Interval } from '../time';
import { buildCycleRuleHistory, listClaimedPeriods, type ClaimedPeriod } from './ruleClaims';
import { listShortHaulShifts, type ShortHaulShift } from './shortHaul';
import { TIMELINE_MARGIN_MS } from './timeline';

/** The rules under which a part of a log was driven. */
export interface AppliedRules {
  /** Each with the time from which it applied, in order. */
  cycleRules: { cycleRule: CycleRule; startMs: number }[];
  claimedPeriods: ClaimedPeriod<DutyEvent>[];
  shortHaulShifts: ShortHaulShift[];
  eldExemptions: (Interval & { reason: string })[];
}

export function getAppliedRules(
  events: DutyEvent[],
  settings: LogSettings,
  range: Interval,
  nowMs: number,
): AppliedRules {
  const lastMs = Math.min(range.endMs - 1, nowMs);
  const isInRange = ({ startMs, endMs }: Interval): boolean => startMs <= lastMs && endMs > range.startMs;
  const ruleHistory = buildCycleRuleHistory(events, settings);
  const changeTimesMs = ruleHistory.previousCycleRules
    .map(({ endedAt }) => Date.parse(endedAt))
    .filter((changeMs) => range.startMs < changeMs && changeMs <= lastMs);
  return {
    cycleRules: [range.startMs, ...changeTimesMs].map((startMs) => ({
      cycleRule: getCycleRuleAt(ruleHistory, startMs),
      startMs,
    })),
    claimedPeriods: listClaimedPeriods(events, settings).filter(isInRange),
    shortHaulShifts: listShortHaulShifts(events, settings, Math.min(nowMs, range.endMs + TIMELINE_MARGIN_MS)).filter(
      isInRange,
    ),
    eldExemptions: settings.periods
      .filter((period) => period.rules.exemptFlag && isInRange(period))
      .map(({ startMs, endMs, rules }) => ({ startMs, endMs, reason: rules.exemptReason ?? '' })),
  };
}
