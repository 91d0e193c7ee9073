import { areArraysEqual } from '../collections';
import { isDutyStatus, type Certification, type DateRange } from '../schemas';
import type { LogSettings } from '../settings';
import { addDays, getDayInterval, getLogDate, listDates, toTimestamp, type Calendar } from '../time';
import { isOwnEvent, listImportedDates } from './importedEvents';
import { filterLogRequiredDates } from './shortHaul';
import { buildTimeline, compareEvents, filterEventsWithin, type StatusEvent, type TimelineEvent } from './timeline';

/** 49 CFR 395.8(a)(2)(ii) gives a driver 13 days to submit a log, so the app reminds for two weeks. */
const REMINDER_DAY_COUNT = 14;

type DayContent = Pick<Certification, 'openingStatus' | 'eventIds'>;

/** Lists what a certification covers: this ELD's own timeline, then the corrections of the load. */
function listCertifiedEvents(events: TimelineEvent[]): TimelineEvent[] {
  return [
    ...buildTimeline(events.filter(isOwnEvent)),
    ...events.filter(({ status }) => status === 'LOAD_CORRECTION').sort(compareEvents),
  ];
}

export function getDayContent(certifiedEvents: TimelineEvent[], date: string, calendar: Calendar): DayContent {
  const day = getDayInterval(date, calendar);
  const dayStartAt = toTimestamp(day.startMs);
  const openingEvent = certifiedEvents.findLast(
    (event): event is StatusEvent<TimelineEvent> => event.startAt <= dayStartAt && isDutyStatus(event.status),
  );
  return {
    openingStatus: openingEvent?.status ?? null,
    eventIds: filterEventsWithin(certifiedEvents, day).map(({ id }) => id),
  };
}

export function isSameDayContent(left: DayContent, right: DayContent): boolean {
  return left.openingStatus === right.openingStatus && areArraysEqual(left.eventIds, right.eventIds);
}

export function listCertifications(events: TimelineEvent[], date: string): Certification[] {
  return events.flatMap(({ certification }) => (certification?.date === date ? certification : []));
}

export function buildCertification(events: TimelineEvent[], date: string, calendar: Calendar): Certification {
  return {
    date,
    count: listCertifications(events, date).length + 1,
    ...getDayContent(listCertifiedEvents(events), date, calendar),
  };
}

/** A certification holds while the day still has the content that the driver agreed to. */
export function filterUncertifiedDates(events: TimelineEvent[], dates: string[], calendar: Calendar): string[] {
  const certifiedEvents = listCertifiedEvents(events);
  const certificationEvents = events.filter(({ certification }) => certification);
  const importedDates = listImportedDates(events, calendar);
  return dates.filter((date) => {
    const content = getDayContent(certifiedEvents, date, calendar);
    const hasLog = content.eventIds.length > 0 || (content.openingStatus !== null && !importedDates.includes(date));
    return (
      hasLog &&
      !listCertifications(certificationEvents, date).some((certification) => isSameDayContent(certification, content))
    );
  });
}

/** Returns the completed days for which a missing certification is reported. */
export function getReminderRange(today: string): DateRange {
  return { firstDate: addDays(today, -REMINDER_DAY_COUNT), lastDate: addDays(today, -1) };
}

/** `events` must cover `getReminderRange`. */
export function listWaitingDates(events: TimelineEvent[], settings: LogSettings, nowMs: number): string[] {
  const { firstDate, lastDate } = getReminderRange(getLogDate(nowMs, settings));
  const dates = filterLogRequiredDates(events, listDates(firstDate, lastDate), settings, nowMs);
  return filterUncertifiedDates(events, dates, settings);
}
