import { getCycleRuleAt, RULE_SETS } from '../hos';
import { isRestStatus, type CycleRule } from '../schemas';
import type { LogSettings } from '../settings';
import { toTimestamp, type Interval } from '../time';
import { buildCycleRuleHistory } from './ruleClaims';
import { buildTimeline, type TimelineEvent } from './timeline';

/** The time from the first duty after a reset to the end of the last duty before the next. */
export interface Shift extends Interval {
  onDutyMs: number;
  cycleRule: CycleRule;
  isOnDuty: boolean;
  /** True once a reset has followed. */
  hasEnded: boolean;
}

export function listOnDutyIntervals(events: TimelineEvent[], nowMs: number): (Interval & { isOpen: boolean })[] {
  const nowAt = toTimestamp(nowMs);
  const timeline = buildTimeline(events).filter(({ startAt }) => startAt <= nowAt);
  return timeline.flatMap(({ status, startAt }, index) => {
    const nextAt = timeline[index + 1]?.startAt;
    if (isRestStatus(status) || nextAt === startAt) return [];
    return [{ startMs: Date.parse(startAt), endMs: Date.parse(nextAt ?? nowAt), isOpen: nextAt === undefined }];
  });
}

export function listShifts(events: TimelineEvent[], settings: LogSettings, nowMs: number): Shift[] {
  const ruleHistory = buildCycleRuleHistory(events, settings);
  const isRestedAt = (shift: Shift, atMs: number): boolean =>
    atMs - shift.endMs >= RULE_SETS[getCycleRuleAt(ruleHistory, atMs)].resetMs;
  const shifts: Shift[] = [];
  for (const { startMs, endMs, isOpen } of listOnDutyIntervals(events, nowMs)) {
    const lastShift = shifts.at(-1);
    const continuedShift = lastShift && !isRestedAt(lastShift, startMs) ? shifts.pop() : undefined;
    shifts.push({
      startMs: continuedShift?.startMs ?? startMs,
      endMs,
      onDutyMs: (continuedShift?.onDutyMs ?? 0) + endMs - startMs,
      cycleRule: getCycleRuleAt(ruleHistory, endMs),
      isOnDuty: isOpen,
      hasEnded: true,
    });
  }
  const lastShift = shifts.at(-1);
  if (lastShift) lastShift.hasEnded = isRestedAt(lastShift, nowMs);
  return shifts;
}

/** Returns the start of the shift at `atMs` or, during a rest, of the shift before that rest. */
export function findShiftStartMs(events: TimelineEvent[], settings: LogSettings, atMs: number): number {
  return listShifts(events, settings, atMs).findLast(({ onDutyMs }) => onDutyMs > 0)?.startMs ?? atMs;
}
