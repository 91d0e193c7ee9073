import { RULE_SETS, SHORT_HAUL_SHIFT_MS } from '../hos';
import type { DateRange, TimeCard } from '../schemas';
import { getRulesAt, type LogSettings } from '../settings';
import { listDistinctTexts } from '../text';
import { addDays, getDayInterval, getDurationMs, getLogDate, listDates, type Calendar } from '../time';
import { listClaimedPeriods } from './ruleClaims';
import { listShifts, type Shift } from './shifts';
import { filterEventsWithin, type TimelineEvent } from './timeline';

/** 49 CFR 395.8(a)(1)(iii)(A)(1): a driver who needs a log on more than 8 days of any 30 must use an ELD. */
export const MAX_FULL_LOG_DAY_COUNT = 8;
export const FULL_LOG_PERIOD_DAY_COUNT = 30;

export interface ShortHaulShift extends Shift {
  /** The log day on which it starts. */
  date: string;
  returnByMs: number;
  /** Set when the shift broke a condition of 49 CFR 395.1(e)(1), and so needs a full log. */
  fullLogReason: TimeCard['fullLogReason'];
}

export function hasUsedShortHaul({ periods }: LogSettings): boolean {
  return periods.some(({ rules }) => rules.shortHaul !== null);
}

function findFullLogReason(shift: Shift, radiusExits: TimelineEvent[]): TimeCard['fullLogReason'] {
  if (filterEventsWithin(radiusExits, { ...shift, endMs: shift.endMs + 1 }).length > 0) return 'radius';
  return getDurationMs(shift) > SHORT_HAUL_SHIFT_MS ? 'hours' : null;
}

/** Lists the shifts for which short haul was turned on, under a rule set that has it. */
export function listShortHaulShifts(events: TimelineEvent[], settings: LogSettings, nowMs: number): ShortHaulShift[] {
  if (!hasUsedShortHaul(settings)) return [];
  const radiusExits = events.filter(({ claim, recordState }) => claim === 'SHORT_HAUL' && recordState === 'active');
  const wellServicePeriods = listClaimedPeriods(events, settings).filter(
    ({ exemption }) => exemption === 'WELL_SERVICE',
  );
  const isShortHaul = ({ endMs, cycleRule }: Shift): boolean => {
    const isEnabled = getRulesAt(settings, endMs).shortHaul !== null;
    const isInRuleSet = RULE_SETS[cycleRule].exemptions.includes('SHORT_HAUL');
    const endsInWellService = wellServicePeriods.some((period) => period.startMs <= endMs && endMs <= period.endMs);
    return isEnabled && isInRuleSet && !endsInWellService;
  };

  return listShifts(events, settings, nowMs)
    .filter(isShortHaul)
    .map((shift) => ({
      ...shift,
      date: getLogDate(shift.startMs, settings),
      returnByMs: shift.startMs + SHORT_HAUL_SHIFT_MS,
      fullLogReason: findFullLogReason(shift, radiusExits),
    }));
}

export function findOpenShortHaulShift(
  events: TimelineEvent[],
  settings: LogSettings,
  nowMs: number,
): ShortHaulShift | undefined {
  return listShortHaulShifts(events, settings, nowMs).find(({ hasEnded }) => !hasEnded);
}

function listShiftDates({ startMs, endMs }: Shift, calendar: Calendar): string[] {
  return listDates(getLogDate(startMs, calendar), getLogDate(Math.max(startMs, endMs - 1), calendar));
}

/** Returns the 30 days that end with `lastDate`. */
export function getFullLogRange(lastDate: string): DateRange {
  return { firstDate: addDays(lastDate, 1 - FULL_LOG_PERIOD_DAY_COUNT), lastDate };
}

/** Lists the days with work that was not short haul, or that broke one of its conditions. */
export function listFullLogDates(events: TimelineEvent[], settings: LogSettings, nowMs: number): string[] {
  const keptShifts = listShortHaulShifts(events, settings, nowMs).filter(({ fullLogReason }) => fullLogReason === null);
  const keptStartTimesMs = new Set(keptShifts.map(({ startMs }) => startMs));
  const loggedShifts = listShifts(events, settings, nowMs).filter(({ startMs }) => !keptStartTimesMs.has(startMs));
  return listDistinctTexts(loggedShifts.flatMap((shift) => listShiftDates(shift, settings)));
}

export function countFullLogDays(fullLogDates: string[], lastDate: string): number {
  const { firstDate } = getFullLogRange(lastDate);
  return fullLogDates.filter((date) => firstDate <= date && date <= lastDate).length;
}

/** Removes the days for which a time card is enough. They need no certification, trailer or shipping document. */
export function filterLogRequiredDates(
  events: TimelineEvent[],
  dates: string[],
  settings: LogSettings,
  nowMs: number,
): string[] {
  if (!hasUsedShortHaul(settings)) return dates;
  const fullLogDates = listFullLogDates(events, settings, nowMs);
  return dates.filter(
    (date) => fullLogDates.includes(date) || !getRulesAt(settings, getDayInterval(date, settings).endMs).shortHaul,
  );
}

/** The phone's and the server's notices about one shift share it. */
export function getFullLogKey(driverId: string, { startMs }: Shift): string {
  return `${driverId}_fullLog_${startMs}`;
}
