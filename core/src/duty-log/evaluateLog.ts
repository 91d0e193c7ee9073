import { evaluateHos } from '../hos';
import { listRests } from '../hos/rests';
import { buildSegments, getTotalsAt } from '../hos/segments';
import { getShiftUsage } from '../hos/shiftUsage';
import type { HosInput, HosResult, HosSettings } from '../hos/types';
import { isHosException, type DriverSummary } from '../schemas';
import { DAY_MS, getLogDate, toTimestamp } from '../time';
import { listWaitingDates } from './certification';
import { listImportedDates } from './importedEvents';
import { buildTimeline, compareEvents, findStatusAt, type StatusEvent, type TimelineEvent } from './timeline';

/** The history that the clocks depend on: the 8 days of a cycle, and a restart that ends within them. */
export const HOS_LOOKBACK_MS = 10 * DAY_MS;

export interface LogEvaluation<Event extends TimelineEvent> extends HosResult {
  /** Undefined until the driver's first duty status. */
  currentEvent: StatusEvent<Event> | undefined;
}

/** Converts stored events of any status and record state to the input of `evaluateHos`. */
export function buildHosInput<Event extends TimelineEvent>(
  events: Event[],
  settings: HosSettings,
  atMs: number,
): Omit<HosInput, 'events'> & { events: StatusEvent<Event>[] } {
  const priorDutyEvent = events
    .filter(({ priorDuty }) => priorDuty)
    .sort(compareEvents)
    .at(-1);
  const importedDates = listImportedDates(events, settings.timezone);
  return {
    ...settings,
    events: buildTimeline(events),
    evaluatedAt: toTimestamp(atMs),
    exceptionClaims: events.flatMap(({ status, startAt }) =>
      isHosException(status) ? [{ exception: status, claimedAt: startAt }] : [],
    ),
    priorDuty: (priorDutyEvent?.priorDuty ?? []).filter(({ date }) => !importedDates.includes(date)),
  };
}

export function evaluateLog<Event extends TimelineEvent>(
  events: Event[],
  settings: HosSettings,
  atMs: number,
): LogEvaluation<Event> {
  const input = buildHosInput(events, settings, atMs);
  const result = evaluateHos(input);
  // What happened under another ELD was reported there.
  const violations = result.violations.filter(({ startedAt }) => !findStatusAt(input.events, startedAt)?.importId);
  return { ...result, violations, currentEvent: findStatusAt(input.events, input.evaluatedAt) };
}

/** Returns the start of the shift at `atMs` or, during a rest, of the shift before that rest. */
export function findShiftStartMs(events: TimelineEvent[], atMs: number): number {
  const segments = buildSegments(buildTimeline(events), atMs);
  return getShiftUsage(segments, listRests(segments), getTotalsAt(segments, atMs).lastOnDutyEndMs).resetEndMs;
}

/** `events` must cover `getReminderRange` and the time since. */
export function summarizeLog(
  events: TimelineEvent[],
  settings: HosSettings,
  nowMs: number,
): Omit<DriverSummary, 'driver' | 'lastSyncedAt'> {
  const input = buildHosInput(events, settings, nowMs);
  const { remainingMs, usage } = evaluateHos(input, { skipsViolations: true });
  return {
    currentStatus: findStatusAt(input.events, input.evaluatedAt) ?? null,
    remainingMs,
    exceptions: usage.exceptions,
    uncertifiedDates: listWaitingDates(events, getLogDate(nowMs, settings.timezone), settings.timezone),
  };
}
