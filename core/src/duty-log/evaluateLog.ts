import { buildHosLog, evaluateHos, findHoursReturnMs, getHosState } from '../hos';
import type { HosResult } from '../hos/types';
import type { DriverSummary } from '../schemas';
import type { LogSettings } from '../settings';
import { DAY_MS, toTimestamp } from '../time';
import { listWaitingDates } from './certification';
import { buildHosInput } from './hosInput';
import { findStatusAt, type StatusEvent, type TimelineEvent } from './timeline';

/** The history that the clocks depend on: the 8 days of a cycle, and a restart that ends within them. */
export const HOS_LOOKBACK_MS = 10 * DAY_MS;

export interface LogEvaluation<Event extends TimelineEvent> extends HosResult {
  /** Undefined until the driver's first duty status. */
  currentEvent: StatusEvent<Event> | undefined;
}

export function evaluateLog<Event extends TimelineEvent>(
  events: Event[],
  settings: LogSettings,
  atMs: number,
): LogEvaluation<Event> {
  const input = buildHosInput(events, settings, atMs);
  const result = evaluateHos(input);
  // What happened under another ELD was reported there.
  const violations = result.violations.filter(({ startedAt }) => !findStatusAt(input.events, startedAt)?.importId);
  return { ...result, violations, currentEvent: findStatusAt(input.events, input.evaluatedAt) };
}

/** `events` must cover `getReminderRange` and the time since. */
export function summarizeLog(
  events: TimelineEvent[],
  settings: LogSettings,
  nowMs: number,
): Omit<DriverSummary, 'driver' | 'lastSyncedAt' | 'vehicleId' | 'town' | 'findingCount'> {
  const input = buildHosInput(events, settings, nowMs);
  const hos = getHosState(buildHosLog(input));
  const { remainingMs, usage } = hos;
  const currentStatus = findStatusAt(input.events, input.evaluatedAt) ?? null;
  const hoursReturnMs = currentStatus && findHoursReturnMs(hos, currentStatus.status, nowMs);
  return {
    currentStatus,
    hoursReturnAt: hoursReturnMs ? toTimestamp(hoursReturnMs) : null,
    remainingMs,
    cycleRule: usage.rules.cycleRule,
    exemptions: usage.rules.exemptions,
    exceptions: usage.exceptions,
    uncertifiedDates: listWaitingDates(events, settings, nowMs),
  };
}
