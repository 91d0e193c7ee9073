import { addDays, buildTimeline, getLogDate, listDates, type DutyEvent } from '@dutyline/core';

const PRIOR_DAY_COUNT = 7;

/** Lists those of the 7 days before `today` that precede the driver's first status, newest first. */
export function listPriorDates(events: DutyEvent[], today: string, timezone: string): string[] {
  const [firstStatus] = buildTimeline(events);
  const firstLogDate = firstStatus ? getLogDate(Date.parse(firstStatus.startAt), timezone) : today;
  return listDates(addDays(today, -PRIOR_DAY_COUNT), addDays(firstLogDate, -1)).reverse();
}
