import { UNIDENTIFIED_USERNAME } from '../accounts';
import { compareText } from '../collections';
import {
  buildTimeline,
  compareEvents,
  convertEventTimezone,
  filterEventsWithin,
  findStatusAt,
  getAppliedRules,
  isOwnEvent,
  listExceptionClaims,
  resolveEvents,
  type AppliedRules,
} from '../duty-log';
import {
  isDutyStatus,
  type Company,
  type DateRange,
  type DutyEvent,
  type UnidentifiedDrive,
  type User,
} from '../schemas';
import type { LogSettings } from '../settings';
import {
  getDateRangeInterval,
  getDayRule,
  getLogDate,
  getOverlapMs,
  parseTimeRange,
  toTimestamp,
  type DayRule,
  type Interval,
} from '../time';

/** With a null `id`, the unidentified driver profile. */
export interface ReportDriver extends Pick<
  User,
  'firstName' | 'lastName' | 'eldUsername' | 'licenseState' | 'licenseNumber'
> {
  id: string | null;
}

export interface ReportRecords {
  /** The driver's events, including the status in effect at the start of the range. */
  events: DutyEvent[];
  /** The events of other drivers and of the unidentified profile, on the driver's vehicles and phones. */
  vehicleEvents: DutyEvent[];
  /** The unclaimed drives of those vehicles. */
  drives?: UnidentifiedDrive[];
}

export interface ReportSource extends ReportRecords, DateRange {
  driver: ReportDriver;
  company: Company;
  settings: LogSettings;
  nowMs: number;
}

/** What applies at the end of the range. Each value is the latest event that has it. */
export interface CurrentValues {
  vehicle: DutyEvent | undefined;
  /** Has the co-driver, the trailers and the shipping document. */
  load: DutyEvent | undefined;
  location: DutyEvent | undefined;
  totals: DutyEvent | undefined;
}

/** The one model that the officer's view, the PDF, the output file and inspection readiness render. Lists are oldest first. */
export interface EldReport extends Required<ReportSource> {
  /** Those of `events` that belong to the range, as the views present them. */
  rangeEvents: DutyEvent[];
  current: CurrentValues;
  interval: Interval;
  /** That of the last day. A file has one time zone, so every event is converted to this one. */
  dayRule: DayRule;
  appliedRules: AppliedRules;
}

export const UNIDENTIFIED_DRIVER: ReportDriver = {
  id: null,
  firstName: 'Driver',
  lastName: 'Unidentified',
  eldUsername: UNIDENTIFIED_USERNAME,
  licenseState: null,
  licenseNumber: null,
};

function filterRangeEvents(
  events: DutyEvent[],
  { firstDate, lastDate, settings }: ReportSource,
  interval: Interval,
): DutyEvent[] {
  const openingEvent = findStatusAt(buildTimeline(events), toTimestamp(interval.startMs));
  const includedEvents = new Set([
    openingEvent,
    ...filterEventsWithin(events, interval),
    ...listExceptionClaims(events, settings, interval),
  ]);
  const certifiesRange = ({ certification }: DutyEvent): boolean =>
    certification !== null && certification.date >= firstDate && certification.date <= lastDate;
  return events.filter((event) => includedEvents.has(event) || certifiesRange(event));
}

function findCurrentValues(events: DutyEvent[], { endMs }: Interval): CurrentValues {
  const recordedEvents = events.filter(
    ({ edit, status, startAt }) => edit === null && status !== 'LOCATION_ENTRY' && Date.parse(startAt) < endMs,
  );
  const vehicle = events.findLast(({ vehicleId, recordState }) => vehicleId !== null && recordState === 'active');
  // An event that is recorded away from the vehicle has no position, which says nothing about the vehicle's.
  const isLocated = ({ locationSource, status }: DutyEvent): boolean =>
    locationSource !== 'none' || isDutyStatus(status) || status === 'INTERMEDIATE';
  return {
    vehicle,
    load: recordedEvents.at(-1),
    location: recordedEvents.findLast(isLocated),
    totals: recordedEvents.findLast(({ odometer, vehicleId }) => odometer !== null && vehicleId === vehicle?.vehicleId),
  };
}

export function buildEldReport(source: ReportSource): EldReport {
  const { driver, company, settings, firstDate, lastDate, nowMs, drives = [] } = source;
  const interval = getDateRangeInterval(firstDate, lastDate, settings);
  const dayRule = getDayRule(getLogDate(Math.min(nowMs, interval.endMs - 1), settings), settings);
  const convertEvents = (storedEvents: DutyEvent[]): DutyEvent[] =>
    storedEvents.map((event) => convertEventTimezone(event, dayRule.timezone)).sort(compareEvents);
  const events = convertEvents(source.events);
  const vehicleEvents = convertEvents(source.vehicleEvents);
  const rangeEvents = filterRangeEvents(resolveEvents(events), source, interval);

  return {
    driver,
    company,
    settings,
    interval,
    dayRule,
    appliedRules: getAppliedRules(events, settings, interval, nowMs),
    firstDate,
    lastDate,
    nowMs,
    events,
    vehicleEvents,
    rangeEvents,
    drives: drives
      .filter((drive) => getOverlapMs(parseTimeRange(drive), interval) > 0)
      .sort((left, right) => compareText(left.startAt, right.startAt)),
    current: findCurrentValues(driver.id === null ? vehicleEvents : rangeEvents.filter(isOwnEvent), interval),
  };
}
