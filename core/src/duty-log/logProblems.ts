import { splitIntoChunks } from '../collections';
import type { DutyEvent } from '../schemas';
import type { LogSettings } from '../settings';
import { filterUncertifiedDates } from './certification';
import { buildDailyLog, isWhollyImported } from './dailyLog';
import { listMissingLoadFields } from './dayLoad';
import { filterEventsForDates } from './filterEventsForDates';
import { listMissingLocations } from './resolveEvents';
import { filterLogRequiredDates } from './shortHaul';
import { filterEventsWithin } from './timeline';

export interface IncompleteDay {
  date: string;
  fields: ('trailers' | 'shippingDocument' | 'location')[];
}

export interface LogProblems {
  uncertifiedDates: string[];
  incompleteDays: IncompleteDay[];
}

const DAYS_PER_CHUNK = 14;

function listIncompleteDays(
  events: DutyEvent[],
  dates: string[],
  settings: LogSettings,
  nowMs: number,
): IncompleteDay[] {
  const unlocatedEvents = listMissingLocations(events);
  const incompleteDays: IncompleteDay[] = [];
  for (const date of dates) {
    const day = buildDailyLog(filterEventsForDates(events, [date], settings), date, settings, nowMs);
    if (isWhollyImported(day)) continue;
    const fields: IncompleteDay['fields'] = listMissingLoadFields(day);
    if (filterEventsWithin(unlocatedEvents, day).length > 0) fields.push('location');
    if (fields.length > 0) incompleteDays.push({ date, fields });
  }
  return incompleteDays;
}

/** Checks completed days, for the driver's inspection readiness and for the fleet's worklist. */
export function findLogProblems(
  events: DutyEvent[],
  dates: string[],
  settings: LogSettings,
  nowMs: number,
): LogProblems {
  const requiredDates = filterLogRequiredDates(events, dates, settings, nowMs);
  const problems: LogProblems = { uncertifiedDates: [], incompleteDays: [] };
  for (const chunk of splitIntoChunks(requiredDates, DAYS_PER_CHUNK)) {
    const chunkEvents = filterEventsForDates(events, chunk, settings);
    problems.uncertifiedDates.push(...filterUncertifiedDates(chunkEvents, chunk, settings));
    problems.incompleteDays.push(...listIncompleteDays(chunkEvents, chunk, settings, nowMs));
  }
  return problems;
}
