import {
  addDays,
  buildTimeline,
  getLogDate,
  isOwnEvent,
  listDates,
  listImportedDates,
  type Calendar,
  type DutyEvent,
} from '@dutyline/core';

const PRIOR_DAY_COUNT = 7;

/** Lists those of the 7 days before `today` that precede the driver's first status and are not imported, newest first. */
export function listPriorDates(events: DutyEvent[], today: string, calendar: Calendar): string[] {
  const [firstStatus] = buildTimeline(events.filter(isOwnEvent));
  const firstLogDate = firstStatus ? getLogDate(Date.parse(firstStatus.startAt), calendar) : today;
  const importedDates = listImportedDates(events, calendar);
  return listDates(addDays(today, -PRIOR_DAY_COUNT), addDays(firstLogDate, -1))
    .filter((date) => !importedDates.includes(date))
    .reverse();
}
