import type { ExemptionPeriod, HosInput, OpenTimeRange } from '../hos';
import { isHosException, type PriorDutyDay } from '../schemas';
import type { LogSettings } from '../settings';
import { toTimestamp, type Calendar, type Interval } from '../time';
import { listImportedDates } from './importedEvents';
import { buildCycleRuleHistory, listClaimedPeriods } from './ruleClaims';
import { listShortHaulShifts } from './shortHaul';
import { buildTimeline, compareEvents, type StatusEvent, type TimelineEvent } from './timeline';

function toOpenTimeRange({ startMs, endMs }: Interval): OpenTimeRange {
  return { startAt: toTimestamp(Math.max(0, startMs)), endAt: endMs === Infinity ? undefined : toTimestamp(endMs) };
}

function subtractInterval(intervals: Interval[], removed: Interval): Interval[] {
  return intervals
    .flatMap(({ startMs, endMs }) => [
      { startMs, endMs: Math.min(endMs, removed.startMs) },
      { startMs: Math.max(startMs, removed.endMs), endMs },
    ])
    .filter(({ startMs, endMs }) => startMs < endMs);
}

/** Short haul applies while it is turned on, apart from each shift that broke one of its conditions. */
function listShortHaulPeriods(events: TimelineEvent[], settings: LogSettings, nowMs: number): ExemptionPeriod[] {
  let intervals: Interval[] = settings.periods.filter(({ rules }) => rules.shortHaul);
  for (const { startMs, endMs, hasEnded, fullLogReason } of listShortHaulShifts(events, settings, nowMs)) {
    if (fullLogReason) intervals = subtractInterval(intervals, { startMs, endMs: hasEnded ? endMs : Infinity });
  }
  return intervals.map((interval) => ({ exemption: 'SHORT_HAUL', ...toOpenTimeRange(interval) }));
}

/** Lists the driver's latest entry of hours from before the log, without the days that were imported since. */
export function listPriorDutyDays(events: TimelineEvent[], calendar: Calendar): PriorDutyDay[] {
  const entries = events.filter((event) => event.priorDuty).sort(compareEvents);
  const priorDuty = entries.at(-1)?.priorDuty ?? [];
  const importedDates = listImportedDates(events, calendar);
  return priorDuty.filter(({ date }) => !importedDates.includes(date));
}

/** Converts stored events of any status and record state to the input of `evaluateHos`. */
export function buildHosInput<Event extends TimelineEvent>(
  events: Event[],
  settings: LogSettings,
  atMs: number,
): Omit<HosInput, 'events'> & { events: StatusEvent<Event>[] } {
  const { periods, ...calendar } = settings;
  const claimedPeriods = listClaimedPeriods(events, settings).map((period) => ({
    exemption: period.exemption,
    ...toOpenTimeRange(period),
  }));
  return {
    ...calendar,
    ...buildCycleRuleHistory(events, settings),
    events: buildTimeline(events),
    evaluatedAt: toTimestamp(atMs),
    exceptionClaims: events.flatMap(({ status, startAt }) =>
      isHosException(status) ? [{ exception: status, claimedAt: startAt }] : [],
    ),
    exemptionPeriods: [...claimedPeriods, ...listShortHaulPeriods(events, settings, atMs)],
    eldExemptPeriods: periods.filter(({ rules }) => rules.exemptFlag).map(toOpenTimeRange),
    priorDuty: listPriorDutyDays(events, settings),
  };
}
