import { evaluateHos, type HosResult, type HosSettings } from '../hos';
import { DAY_MS, toTimestamp } from '../time';
import { buildTimeline, findStatusAt, type StatusEvent, type TimelineEvent } from './timeline';

/** The history that the clocks depend on: the 8 days of a cycle, and a restart that ends within them. */
export const HOS_LOOKBACK_MS = 10 * DAY_MS;

export interface LogEvaluation<Event extends TimelineEvent> extends HosResult {
  /** Undefined until the driver's first duty status. */
  currentEvent: StatusEvent<Event> | undefined;
}

/** Evaluates the hours of service at `atMs` from stored events of any status and record state. */
export function evaluateLog<Event extends TimelineEvent>(
  events: Event[],
  settings: HosSettings,
  atMs: number,
): LogEvaluation<Event> {
  const timeline = buildTimeline(events);
  const evaluatedAt = toTimestamp(atMs);
  return {
    ...evaluateHos({ ...settings, events: timeline, evaluatedAt }),
    currentEvent: findStatusAt(timeline, evaluatedAt),
  };
}
