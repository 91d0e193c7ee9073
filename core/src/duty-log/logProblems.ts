import type { DutyEvent } from '../schemas';
import type { LogSettings } from '../settings';
import { selectUncertifiedDates } from './certification';
import { buildDailyLog, isWhollyImported } from './dailyLog';
import { listMissingLoadFields } from './dayLoad';
import { filterEventsForDay } from './filterEventsForDay';
import { listMissingLocations } from './resolveEvents';
import { filterLogRequiredDates } from './shortHaul';
import { selectEventsWithin } from './timeline';

export interface IncompleteDay {
  date: string;
  fields: ('trailers' | 'shippingDocument' | 'location')[];
}

export interface LogProblems {
  uncertifiedDates: string[];
  incompleteDays: IncompleteDay[];
}

/** Checks completed days, for the driver's inspection readiness and for the fleet's worklist. */
export function findLogProblems(
  events: DutyEvent[],
  dates: string[],
  settings: LogSettings,
  nowMs: number,
): LogProblems {
  const requiredDates = filterLogRequiredDates(events, dates, settings, nowMs);
  const unlocatedEvents = listMissingLocations(events);
  const incompleteDays: IncompleteDay[] = [];
  for (const date of requiredDates) {
    const day = buildDailyLog(filterEventsForDay(events, date, settings), date, settings, nowMs);
    if (isWhollyImported(day)) continue;
    const fields: IncompleteDay['fields'] = listMissingLoadFields(day);
    if (selectEventsWithin(unlocatedEvents, day).length > 0) fields.push('location');
    if (fields.length > 0) incompleteDays.push({ date, fields });
  }
  return { uncertifiedDates: selectUncertifiedDates(events, requiredDates, settings), incompleteDays };
}
