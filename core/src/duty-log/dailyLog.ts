import { listAdjacentPairs, sumBy } from '../collections';
import { isPlausibleDistance } from '../geo';
import type { StatusInterval } from '../hos/types';
import type { DayHours, DutyEvent, DutyStatus } from '../schemas';
import {
  getDayInterval,
  getDurationMs,
  getOverlapMs,
  MINUTE_MS,
  toTimeRange,
  type Calendar,
  type Interval,
} from '../time';
import { isOwnEvent } from './importedEvents';
import { resolveEvents } from './resolveEvents';
import {
  buildTimeline,
  compareEvents,
  filterEventsWithin,
  filterStatusesInRange,
  listOverriddenStatuses,
  type StatusEvent,
} from './timeline';

/** The rows of the 24-hour grid, from the top. */
export const GRID_ROWS = ['OFF', 'SB', 'D', 'ON'] as const;
export type GridRow = (typeof GRID_ROWS)[number];

/** The part of one status that lies within a day. */
export interface LogEntry extends StatusInterval {
  event: StatusEvent;
}

export interface DailyLog extends Interval {
  date: string;
  /** The first entry can belong to an event of an earlier day. */
  entries: LogEntry[];
  /** Every event dated within the day, of any status and record state, in order. */
  events: DutyEvent[];
  /** The statuses that were chosen on another phone while the truck was moving. */
  overriddenStatuses: StatusEvent[];

  totalsMs: Record<GridRow, number>;
  drivenMiles: number;
  /** Set when the day, or its first part, comes from another ELD. */
  importedDay: DutyEvent['importedDay'];
}

export function getGridRow(status: DutyStatus): GridRow {
  if (status === 'PC') return 'OFF';
  return status === 'YM' ? 'ON' : status;
}

export function sumByGridRow(intervals: StatusInterval[]): Record<GridRow, number> {
  const totalsMs = { OFF: 0, SB: 0, D: 0, ON: 0 };
  for (const interval of intervals) totalsMs[getGridRow(interval.status)] += getDurationMs(interval);
  return totalsMs;
}

/** Rounds to whole minutes that add up to the rounded sum. Driving is rounded to the nearest, and the rest by remainder. */
export function roundGridTotals(totalsMs: Record<GridRow, number>): Record<GridRow, number> {
  const getRemainderMs = (row: GridRow): number => totalsMs[row] % MINUTE_MS;
  const roundedUpCount = Math.floor(sumBy([...GRID_ROWS], getRemainderMs) / MINUTE_MS);
  const otherRows = GRID_ROWS.filter((row) => row !== 'D').sort(
    (left, right) => getRemainderMs(right) - getRemainderMs(left),
  );
  const roundingOrder: GridRow[] = getRemainderMs('D') >= MINUTE_MS / 2 ? ['D', ...otherRows] : [...otherRows, 'D'];
  const roundedTotalsMs = { ...totalsMs };
  for (const row of GRID_ROWS) roundedTotalsMs[row] -= getRemainderMs(row);
  for (const row of roundingOrder.slice(0, roundedUpCount)) roundedTotalsMs[row] += MINUTE_MS;
  return roundedTotalsMs;
}

/** Lists the parts of the statuses that lie within `day`. The last status ends at `nowMs`. */
export function listLogEntries(timeline: StatusEvent[], day: Interval, nowMs: number): LogEntry[] {
  return timeline.flatMap((event, index) => {
    const nextEvent = timeline[index + 1];
    const startMs = Date.parse(event.startAt);
    const endMs = Math.min(nextEvent ? Date.parse(nextEvent.startAt) : Infinity, Math.max(nowMs, startMs));
    const overlapsDay = startMs < day.endMs && (endMs > day.startMs || startMs === day.startMs);
    const isPlaceholder = event.importEnd === 'gap' || (event.importEnd === 'resumption' && endMs === startMs);
    return overlapsDay && !isPlaceholder
      ? [{ event, status: event.status, startMs: Math.max(startMs, day.startMs), endMs: Math.min(endMs, day.endMs) }]
      : [];
  });
}

/** Sums the odometer increases during a D entry. An increase across a day's end is divided in proportion to time. */
function sumEntryMiles(entry: LogEntry, timeline: StatusEvent[], events: DutyEvent[]): number {
  const { vehicleId, startAt } = entry.event;
  const endAt = timeline[timeline.indexOf(entry.event) + 1]?.startAt;
  const readings = events
    .filter((event) => event.startAt >= startAt && (!endAt || event.startAt <= endAt) && event.vehicleId === vehicleId)
    .filter((event) => event.importId === entry.event.importId)
    .sort(compareEvents)
    .flatMap((event) => {
      // A file without power-up records has only the miles since a power-up.
      const miles = isOwnEvent(event) ? event.odometer : (event.odometer ?? event.accumulatedMiles);
      return miles === null ? [] : [{ atMs: Date.parse(event.startAt), miles }];
    });

  let totalMiles = 0;
  for (const [reading, next] of listAdjacentPairs(readings)) {
    const miles = next.miles - reading.miles;
    const interval = { startMs: reading.atMs, endMs: next.atMs };
    const overlapMs = getOverlapMs(interval, entry);
    if (overlapMs > 0 && isPlausibleDistance(miles, getDurationMs(interval)))
      totalMiles += (miles * overlapMs) / getDurationMs(interval);
  }
  return totalMiles;
}

function sumDrivenMiles(entries: LogEntry[], timeline: StatusEvent[], events: DutyEvent[]): number {
  const drivingEntries = entries.filter(({ status }) => status === 'D');
  return Math.round(sumBy(drivingEntries, (entry) => sumEntryMiles(entry, timeline, events)));
}

/** Builds the log of `date` up to `nowMs`. `events` must include the last status before that day. */
export function buildDailyLog(storedEvents: DutyEvent[], date: string, calendar: Calendar, nowMs: number): DailyLog {
  const events = resolveEvents(storedEvents);
  const day = getDayInterval(date, calendar);
  const timeline = buildTimeline(events);
  const entries = listLogEntries(timeline, day, nowMs);
  const dayEvents = filterEventsWithin(events, day).sort(compareEvents);

  return {
    date,
    ...day,
    entries,
    events: dayEvents,
    overriddenStatuses: filterEventsWithin(listOverriddenStatuses(storedEvents), day),

    totalsMs: sumByGridRow(entries),
    drivenMiles: sumDrivenMiles(entries, timeline, events),
    importedDay: dayEvents.find(({ importedDay, recordState }) => importedDay && recordState === 'active')?.importedDay,
  };
}

/** True when none of the day's entries was recorded here. */
export function isWhollyImported({ importedDay, entries }: DailyLog): boolean {
  return (
    importedDay !== undefined &&
    !entries.some(({ event, startMs }) => isOwnEvent(event) && Date.parse(event.startAt) === startMs)
  );
}

/** Lists the totals of `buildDailyLog` for those of `dates` that have a log. */
export function listDayHours(events: DutyEvent[], dates: string[], calendar: Calendar, nowMs: number): DayHours[] {
  const timeline = buildTimeline(events);
  return dates.flatMap((date) => {
    const day = getDayInterval(date, calendar);
    const entries = listLogEntries(filterStatusesInRange(timeline, toTimeRange(day)), day, nowMs);
    if (entries.length === 0) return [];
    const totalsMs = roundGridTotals(sumByGridRow(entries));
    return {
      date,
      drivingMinutes: totalsMs.D / MINUTE_MS,
      onDutyMinutes: (totalsMs.D + totalsMs.ON) / MINUTE_MS,
      miles: sumDrivenMiles(entries, timeline, events),
    };
  });
}
