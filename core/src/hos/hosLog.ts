import { getLastItem } from '../collections';
import type { DutyStatus, HosException, PriorDutyDay } from '../schemas';
import {
  getDayInterval,
  getIntervalAt,
  getLogDayAt,
  parseInstant,
  type Interval,
  type LogCalendar,
  type LogDay,
} from '../time';
import { addSegmentToRests, type Rest } from './rests';
import { buildRulePeriods, type RulePeriods } from './rulePeriods';
import { buildFirstSegment, buildNextSegment, type Segments } from './segments';
import type { HosInput } from './types';

/** An HosInput, indexed so that the clocks at any instant take a few binary searches. */
export interface HosLog {
  calendar: LogCalendar;
  rulePeriods: RulePeriods;
  claims: { exception: HosException; claimedMs: number }[];
  /** The days from before the log that have on-duty time. */
  priorDays: (PriorDutyDay & Interval)[];
  segments: Segments;
  /** Those that are long enough for a split, and the one in progress. */
  rests: Rest[];
  /** The log days that `segments` cover. */
  days: [LogDay, ...LogDay[]];
  endMs: number;
}

function pushStatus(log: HosLog, status: DutyStatus, endMs: number): void {
  const { calendar, rulePeriods, segments, rests, days } = log;
  while (log.endMs < endMs) {
    const rules = getIntervalAt(rulePeriods, log.endMs);
    const segment = buildNextSegment(getLastItem(segments), status, Math.min(endMs, rules.endMs), rules);
    segments.push(segment);
    addSegmentToRests(rests, segment);
    log.endMs = segment.endMs;
  }
  while (getLastItem(days).endMs <= endMs) days.push(getLogDayAt(getLastItem(days).endMs, calendar));
}

export function buildHosLog(input: HosInput): HosLog {
  const { events, exceptionClaims = [], priorDuty = [] } = input;
  const endMs = parseInstant('evaluatedAt', input.evaluatedAt);
  const changes = events
    .map(({ status, startAt }) => ({ status, startMs: parseInstant('startAt', startAt) }))
    .filter(({ startMs }) => startMs < endMs)
    .sort((left, right) => left.startMs - right.startMs);
  const firstSegment = buildFirstSegment(changes[0]?.startMs ?? endMs);
  const log: HosLog = {
    calendar: input,
    rulePeriods: buildRulePeriods(input),
    claims: exceptionClaims
      .map(({ exception, claimedAt }) => ({ exception, claimedMs: parseInstant('claimedAt', claimedAt) }))
      .filter(({ claimedMs }) => claimedMs <= endMs),
    priorDays: priorDuty
      .filter(({ onDutyMs }) => onDutyMs > 0)
      .map((day) => ({ ...day, ...getDayInterval(day.date, input) })),
    segments: [firstSegment],
    rests: [],
    days: [getLogDayAt(firstSegment.endMs, input)],
    endMs: firstSegment.endMs,
  };
  addSegmentToRests(log.rests, firstSegment);
  changes.forEach(({ status }, index) => pushStatus(log, status, changes[index + 1]?.startMs ?? endMs));
  return log;
}

/** Returns a copy of `log` that continues with `durationMs` of `status`. */
export function extendLog(log: HosLog, status: DutyStatus, durationMs: number): HosLog {
  const { calendar, rulePeriods, claims, priorDays, segments, rests, days, endMs } = log;
  const extendedLog: HosLog = {
    calendar,
    rulePeriods,
    claims,
    priorDays,
    segments: [...segments],
    rests: [...rests],
    days: [...days],
    endMs,
  };
  pushStatus(extendedLog, status, log.endMs + durationMs);
  return extendedLog;
}
