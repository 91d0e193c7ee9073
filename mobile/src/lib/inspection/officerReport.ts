import {
  formatFileDateTime,
  formatFileEngineHours,
  formatFileMiles,
  formatGeoLocation,
  formatRecordName,
  formatSequenceId,
  getUtcOffsetMinutes,
  isDutyStatus,
  isHosException,
  isMalfunction,
  planDriveAddition,
  selectUncertifiedDates,
  type DailyLog,
  type Drive,
  type DutyEvent,
  type FaultCode,
  type User,
} from '@dutyline/core';
import { formatClock, FULL_DATE, joinDetails } from '../../utils/formatters';
import type { DocumentContext, Fact } from '../pdf/html';
import { translatePresetNote } from './presetNotes';

/** What the officer's view and the log PDF show. `t` and `formatter` are English. */
export interface ReportContext extends DocumentContext {
  driver: User;
  /** Those of the whole range. */
  events: DutyEvent[];
  nowMs: number;
}

export interface EventLine {
  id: string;
  time: string;
  name: string;
  location: string;
  miles: string;
  engineHours: string;
  origin: string;
  /** Record numbers, state and annotations. */
  details: string;
}

/** Lists the faults that were active at any time of the day. */
function listDayFaults(events: DutyEvent[], day: DailyLog): FaultCode[] {
  const latestByCode = new Map(
    events.filter(({ startAt }) => Date.parse(startAt) < day.startMs).map((event) => [event.faultCode, event]),
  );
  const faultEvents = [
    ...[...latestByCode.values()].filter(({ status }) => !status.endsWith('_CLEARED')),
    ...day.events,
  ];
  return [...new Set(faultEvents.flatMap(({ faultCode }) => (faultCode ? [faultCode as FaultCode] : [])))];
}

/** The daily header of 49 CFR 395 Appendix A 4.8.1.3(b). */
export function listHeaderFacts(
  day: DailyLog,
  { t, formatter, account: { company }, eldRegistration, driver, events, nowMs }: ReportContext,
): Fact[] {
  const dayEvents = day.events.filter(({ recordState }) => recordState === 'active');
  const sourceEvents = dayEvents.length > 0 ? dayEvents : day.entries.map(({ event }) => event);
  const listValues = (field: 'unitNumber' | 'vin' | 'trailerNumbers' | 'shippingDocument' | 'coDriverName'): string =>
    [...new Set(sourceEvents.map((event) => event[field]))].filter(Boolean).join(', ');
  const formatReadings = (field: 'odometer' | 'engineHours', maximumFractionDigits: number): string => {
    const readings = sourceEvents
      .flatMap((event) => event[field] ?? [])
      .map((value) => formatter.formatNumber(value, { maximumFractionDigits }));
    return [...new Set([readings[0], readings.at(-1)])].join(' – ');
  };
  const faults = listDayFaults(events, day);
  const formatFaults = (codes: FaultCode[]): string => codes.map((code) => t(`faults.${code}.title`)).join(', ');
  const formatBoolean = (value: boolean): string => t(value ? 'officer.yes' : 'officer.no');

  const valueByField = {
    driver: formatRecordName(driver),
    license: `${driver.licenseState} ${driver.licenseNumber}`,
    coDriver: listValues('coDriverName'),
    carrier: company.name,
    dotNumber: company.dotNumber,
    dayStart: `00:00, UTC−${-getUtcOffsetMinutes(day.endMs - 1, company.timezone) / 60}`,
    truck: listValues('unitNumber'),
    trailer: listValues('trailerNumbers'),
    shippingDocument: listValues('shippingDocument'),
    odometer: formatReadings('odometer', 0),
    engineHours: formatReadings('engineHours', 1),
    miles: formatter.formatNumber(day.drivenMiles),
    onDuty: formatClock(day.totalsMs.D + day.totalsMs.ON),
    certified: formatBoolean(
      day.entries.length > 0 && selectUncertifiedDates(events, [day.date], company.timezone).length === 0,
    ),
    exempt: driver.exemptFlag ? joinDetails(formatBoolean(true), driver.exemptReason) : formatBoolean(false),
    malfunctions: formatFaults(faults.filter(isMalfunction)),
    diagnostics: formatFaults(faults.filter((code) => !isMalfunction(code))),
    unidentified: formatBoolean(faults.includes('5')),
    exceptions: dayEvents
      .filter(({ status }) => isHosException(status))
      .map(({ status }) => t(`officer.events.${status}`))
      .join(', '),
    recordDate: formatter.formatDate(day.date, FULL_DATE),
    displayDate: formatter.formatDate(formatter.getLogDate(nowMs), FULL_DATE),
    location: sourceEvents.findLast(({ locationText }) => locationText)?.locationText ?? '',
    eldIdentifier: eldRegistration
      ? `${eldRegistration.identifier} (${eldRegistration.registrationId})`
      : t('officer.notRegistered'),
    provider: eldRegistration?.providerName ?? t('common.appName'),
    vin: listValues('vin'),
  };
  return (Object.keys(valueByField) as (keyof typeof valueByField)[]).map((field) => [
    t(`officer.header.${field}`),
    valueByField[field] || t('officer.none'),
  ]);
}

function formatEventTime(event: Pick<DutyEvent, 'startAt' | 'utcOffsetMinutes'>): string {
  const [, time] = formatFileDateTime(event);
  return `${time.slice(0, 2)}:${time.slice(2, 4)}`;
}

/** The detail list of 4.8.1.3(b): values since power-up for duty events, and totals for the others. */
export function listEventLines(day: DailyLog, { t }: ReportContext): EventLine[] {
  return day.events
    .filter(({ status, regulatoryRows }) => regulatoryRows.length > 0 || isHosException(status))
    .map((event) => {
      const { id, status, recordState, regulatoryRows, certification, faultCode, edit, note } = event;
      const isDutyRecord = isDutyStatus(status) || status === 'INTERMEDIATE';
      const rowTexts = regulatoryRows.map((row) =>
        t('officer.row', { sequenceId: formatSequenceId(row), type: row.eventType, code: row.eventCode }),
      );
      return {
        id,
        time: formatEventTime(event),
        name: t(`officer.events.${status}`),
        location: status === 'INTERMEDIATE' ? '' : event.locationText,
        miles: formatFileMiles(isDutyRecord ? event.accumulatedMiles : event.odometer),
        engineHours: formatFileEngineHours(isDutyRecord ? event.elapsedEngineHours : event.engineHours),
        origin: status === 'LOGIN' || status === 'LOGOUT' ? event.eldUsername : t(`officer.origins.${event.origin}`),
        details: joinDetails(
          ...rowTexts,
          t(`officer.recordStates.${recordState}`),
          certification?.date,
          faultCode && t(`faults.${faultCode as FaultCode}.title`),
          translatePresetNote(note),
          edit && translatePresetNote(edit.annotation),
        ),
      };
    });
}

export function listUnidentifiedLines(drives: Drive[], { t, formatter, account }: ReportContext): EventLine[] {
  return drives.flatMap((drive) =>
    planDriveAddition([], drive, null, '').plannedEvents.map(
      ({ status, startAt, coordinates, accumulatedMiles = null, elapsedEngineHours = null }) => ({
        id: `${drive.id} ${startAt}`,
        time: formatEventTime({
          startAt,
          utcOffsetMinutes: getUtcOffsetMinutes(Date.parse(startAt), account.company.timezone),
        }),
        name: startAt === drive.endAt ? t('officer.drivingEnded') : t(`officer.events.${status}`),
        location: coordinates ? formatGeoLocation(coordinates) : '',
        miles: formatFileMiles(accumulatedMiles),
        engineHours: formatFileEngineHours(elapsedEngineHours),
        origin: t('officer.origins.auto'),
        details: formatter.formatDate(formatter.getLogDate(startAt)),
      }),
    ),
  );
}
