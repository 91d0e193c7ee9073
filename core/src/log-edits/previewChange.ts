import {
  buildTimeline,
  evaluateLog,
  filterUncertifiedDates,
  getDayContent,
  HOS_LOOKBACK_MS,
  isSameDayContent,
} from '../duty-log';
import type { HosViolation } from '../hos/types';
import type { ClockValues, DutyEvent, LogChange } from '../schemas';
import type { LogSettings } from '../settings';
import { getLogDate, listDates, parseTimeRange, type Calendar, type Interval } from '../time';
import { applyChange } from './changeEffects';

interface ChangePreview {
  eventsAfter: DutyEvent[];
  changedDates: string[];
  /** The changed days that are certified now. */
  recertifyDates: string[];
  remainingBeforeMs: ClockValues;
  remainingAfterMs: ClockValues;
  addedViolations: HosViolation[];
  removedViolations: HosViolation[];
}

/** Lists the parts of a log that a preview needs: `changed` with the HOS lookback on each side, and the history of the present clocks. */
export function listPreviewIntervals(changed: Interval, nowMs: number): Interval[] {
  const paddedInterval = { startMs: changed.startMs - HOS_LOOKBACK_MS, endMs: changed.endMs + HOS_LOOKBACK_MS };
  const recent = { startMs: nowMs - HOS_LOOKBACK_MS, endMs: nowMs };
  return paddedInterval.endMs < recent.startMs ? [paddedInterval, recent] : [{ ...paddedInterval, endMs: nowMs }];
}

export function listChangedDates(events: DutyEvent[], change: LogChange, calendar: Calendar): string[] {
  const { startMs, endMs } = parseTimeRange(change);
  const before = buildTimeline(events);
  const after = buildTimeline(applyChange(events, change));
  return listDates(getLogDate(startMs, calendar), getLogDate(endMs, calendar)).filter(
    (date) => !isSameDayContent(getDayContent(before, date, calendar), getDayContent(after, date, calendar)),
  );
}

function subtractViolations(violations: HosViolation[], others: HosViolation[]): HosViolation[] {
  return violations.filter(
    ({ rule, startedAt }) => !others.some((other) => other.rule === rule && other.startedAt === startedAt),
  );
}

/** `events` must cover `listPreviewIntervals`. */
export function previewChange(
  events: DutyEvent[],
  change: LogChange,
  settings: LogSettings,
  nowMs: number,
): ChangePreview {
  const eventsAfter = applyChange(events, change);
  const before = evaluateLog(events, settings, nowMs);
  const after = evaluateLog(eventsAfter, settings, nowMs);
  const changedDates = listChangedDates(events, change, settings);
  const uncertifiedDates = filterUncertifiedDates(events, changedDates, settings);
  return {
    eventsAfter,
    changedDates,
    recertifyDates: changedDates.filter((date) => !uncertifiedDates.includes(date)),
    remainingBeforeMs: before.remainingMs,
    remainingAfterMs: after.remainingMs,
    addedViolations: subtractViolations(after.violations, before.violations),
    removedViolations: subtractViolations(before.violations, after.violations),
  };
}
