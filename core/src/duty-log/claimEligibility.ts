import { isDefined } from '../collections';
import { findNearestTown, getCoordinates } from '../geo';
import { getCycleRuleAt, RULE_SETS, type RuleSet } from '../hos';
import {
  CLAIMABLE_EXEMPTIONS,
  isRestStatus,
  type ClaimableExemption,
  type CycleRule,
  type DutyEvent,
  type ErrorCode,
} from '../schemas';
import { getPermissionEndMs, getRulesAt, listAllowedCycleRules, type LogSettings } from '../settings';
import { DAY_MS } from '../time';
import { evaluateLog } from './evaluateLog';
import { buildCycleRuleHistory } from './ruleClaims';
import { filterEventsWithin } from './timeline';

/** Far enough from a state's towns that the position is not just on its side of the border. */
const BORDER_MARGIN_MILES = 60;

/** After an interstate trip, the federal rules apply for the days of a cycle (49 CFR 390.3, guidance 24). */
export function findRuleSetRefusal(
  events: DutyEvent[],
  cycleRule: CycleRule,
  settings: LogSettings,
  nowMs: number,
): ErrorCode | undefined {
  if (!listAllowedCycleRules(getRulesAt(settings, nowMs)).includes(cycleRule)) return 'rule_not_allowed';
  const { intrastateJurisdiction } = RULE_SETS[cycleRule];
  if (!intrastateJurisdiction) return undefined;

  const { dayCount } = RULE_SETS[getCycleRuleAt(buildCycleRuleHistory(events, settings), nowMs)];
  const recentEvents = filterEventsWithin(events, { startMs: nowMs - dayCount * DAY_MS, endMs: nowMs + 1 });
  const workPoints = recentEvents
    .filter(({ status, recordState }) => (status === 'D' || status === 'ON') && recordState === 'active')
    .map(getCoordinates)
    .filter(isDefined);
  const hasLeftState = workPoints.some((point) => {
    const milesToTownInState = findNearestTown(point, intrastateJurisdiction).distanceMiles;
    const milesToAnyTown = findNearestTown(point).distanceMiles;
    return milesToTownInState - milesToAnyTown > BORDER_MARGIN_MILES;
  });
  return hasLeftState ? 'recent_interstate_trip' : undefined;
}

/** Lists the exemptions that the manager allows now and that the driver's present rule set has. */
export function listClaimableExemptions(
  settings: LogSettings,
  { exemptions }: RuleSet,
  nowMs: number,
): ClaimableExemption[] {
  const rules = getRulesAt(settings, nowMs);
  return CLAIMABLE_EXEMPTIONS.filter(
    (exemption) => exemptions.includes(exemption) && getPermissionEndMs(rules, exemption) > nowMs,
  );
}

export function findExemptionRefusal(
  events: DutyEvent[],
  exemption: ClaimableExemption,
  settings: LogSettings,
  nowMs: number,
): ErrorCode | undefined {
  const {
    usage: { rules },
    currentEvent,
  } = evaluateLog(events, settings, nowMs);
  if (!listClaimableExemptions(settings, rules.ruleSet, nowMs).includes(exemption)) return 'rule_not_allowed';
  const canWait = rules.exemptions.includes('WELL_SERVICE') && isRestStatus(currentEvent?.status ?? 'OFF');
  return exemption === 'WELL_WAITING' && !canWait ? 'well_waiting_unavailable' : undefined;
}
