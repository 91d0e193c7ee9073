import {
  CLAIMABLE_EXEMPTIONS,
  isRestStatus,
  type ClaimableExemption,
  type CycleRule,
  type PreviousCycleRule,
} from '../schemas';
import { getPermissionEndMs, listAllowedCycleRules, type LogSettings } from '../settings';
import { toTimestamp, type Interval } from '../time';
import { buildTimeline, compareEvents, type TimelineEvent } from './timeline';

/** The time for which a driver's claim holds. An open one ends at Infinity. */
export interface ClaimedPeriod<Event extends TimelineEvent> extends Interval {
  exemption: ClaimableExemption;
  event: Event;
}

function listClaimEvents<Event extends TimelineEvent>(events: Event[]): Event[] {
  return events.filter(({ claim, recordState }) => claim && recordState === 'active').sort(compareEvents);
}

/** A driver's choice of rule set holds until the manager withdraws it or changes the driver's usual one. */
export function buildCycleRuleHistory(
  events: TimelineEvent[],
  { periods }: LogSettings,
): { cycleRule: CycleRule; previousCycleRules: PreviousCycleRule[] } {
  const choices = listClaimEvents(events).filter(({ status }) => status === 'RULE_SET_CHANGE');
  const previousCycleRules: PreviousCycleRule[] = [];
  let defaultRule = periods[0].rules.cycleRule;
  let cycleRule = defaultRule;
  const changeRule = (nextRule: CycleRule, atMs: number): void => {
    if (nextRule !== cycleRule) previousCycleRules.push({ cycleRule, endedAt: toTimestamp(atMs) });
    cycleRule = nextRule;
  };

  for (const { startMs, endMs, rules } of periods) {
    const allowedRules = listAllowedCycleRules(rules);
    if (rules.cycleRule !== defaultRule || !allowedRules.includes(cycleRule)) changeRule(rules.cycleRule, startMs);
    defaultRule = rules.cycleRule;
    for (const { claim, startAt } of choices) {
      const choiceMs = Date.parse(startAt);
      const chosenRule = allowedRules.find((rule) => rule === claim);
      if (chosenRule && startMs <= choiceMs && choiceMs < endMs) changeRule(chosenRule, choiceMs);
    }
  }
  return { cycleRule, previousCycleRules };
}

/** Returns the end of the uninterrupted permission that a claim at `startMs` has. */
function findAllowedUntilMs({ periods }: LogSettings, exemption: ClaimableExemption, startMs: number): number {
  let untilMs = startMs;
  for (const period of periods) {
    if (period.startMs <= untilMs)
      untilMs = Math.max(untilMs, Math.min(period.endMs, getPermissionEndMs(period.rules, exemption)));
  }
  return untilMs;
}

/** Lists each claim until its end event or the end of its permission. Waiting at a well also ends with the rest. */
export function listClaimedPeriods<Event extends TimelineEvent>(
  events: Event[],
  settings: LogSettings,
): ClaimedPeriod<Event>[] {
  const claimEvents = listClaimEvents(events);
  if (claimEvents.length === 0) return [];
  const workEvents = buildTimeline(events).filter(({ status }) => !isRestStatus(status));
  const getEventMs = (event: TimelineEvent | undefined): number => (event ? Date.parse(event.startAt) : Infinity);

  return claimEvents.flatMap((event, index) => {
    const exemption = CLAIMABLE_EXEMPTIONS.find((candidate) => candidate === event.claim);
    if (!exemption || event.status !== 'EXEMPTION_START') return [];
    const startMs = getEventMs(event);
    const nextEvent = claimEvents.slice(index + 1).find(({ claim }) => claim === exemption);
    const nextWork =
      exemption === 'WELL_WAITING' ? workEvents.find((work) => compareEvents(work, event) > 0) : undefined;
    const endMs = Math.min(
      getEventMs(nextEvent),
      getEventMs(nextWork),
      findAllowedUntilMs(settings, exemption, startMs),
    );
    return startMs < endMs ? [{ exemption, event, startMs, endMs }] : [];
  });
}

export function findOpenClaim<Event extends TimelineEvent>(
  events: Event[],
  settings: LogSettings,
  exemption: ClaimableExemption,
  nowMs: number,
): ClaimedPeriod<Event> | undefined {
  return listClaimedPeriods(events, settings).find((period) => period.exemption === exemption && period.endMs > nowMs);
}
