import { formatRecordName } from '../accounts';
import { isForeignRecord, isWhollyImported, roundGridTotals } from '../duty-log';
import {
  DIAGNOSTIC,
  formatFileEngineHours,
  formatFileMiles,
  formatSequenceId,
  isMalfunction,
  type FaultCode,
} from '../eld-fields';
import { describeShortHaulShift, EXEMPTION_NAMES } from '../eld-output-file';
import { isLoadEvent, type EldReport, type ReportDay } from '../eld-report';
import { formatClock, FULL_DATE, joinDetails } from '../formatting';
import { formatGeoLocation, getCoordinates } from '../geo';
import { RULE_SETS } from '../hos';
import { hasDeclinedDrive } from '../log-edits';
import { isCycleRule, isDutyStatus, type CycleRule, type HosExemption, type UnidentifiedDrive } from '../schemas';
import { getRulesAt } from '../settings';
import { listDistinctTexts, translatePresetNote } from '../text';
import { formatLocalTime, getDayRule, getUtcOffsetMinutes, type Calendar } from '../time';
import type { DocumentContext, LabeledValue } from './html';

/** What the officer's view and the log PDF show. `t` and `formatter` are English. */
export interface ReportContext extends DocumentContext {
  report: EldReport;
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

function formatHourAndMinute(epochMs: number, calendar: Calendar): string {
  return formatLocalTime(epochMs, calendar).slice(-'HH:MM'.length);
}

/** The daily header of 49 CFR 395 Appendix A 4.8.1.3(b). */
export function listHeaderValues(
  day: ReportDay,
  { t, formatter, eldRegistration, report: { driver, company, settings, nowMs } }: ReportContext,
): LabeledValue[] {
  const { vehicles, faults, appliedRules } = day;
  const dayRule = getDayRule(day.date, settings);
  const { terminalName, terminalAddress } = getRulesAt(settings, day.startMs);
  const exemptReasons = listDistinctTexts(appliedRules.eldExemptions.map(({ reason }) => translatePresetNote(reason)));
  const exceptionNames = [
    ...day.exceptionClaims.map(({ status }) => t(`officer.events.${status}`)),
    ...appliedRules.shortHaulShifts.map(describeShortHaulShift),
    ...appliedRules.claimedPeriods.map(({ exemption }) => EXEMPTION_NAMES[exemption]),
  ];
  const formatRanges = (field: 'odometerRange' | 'engineHoursRange', maximumFractionDigits: number): string => {
    const texts = vehicles.map((vehicle) => {
      const rangeText = listDistinctTexts(
        vehicle[field].map((value) => formatter.formatNumber(value, { maximumFractionDigits })),
      ).join(' – ');
      return vehicles.length > 1 && rangeText !== '' ? `${vehicle.unitNumber}: ${rangeText}` : rangeText;
    });
    return listDistinctTexts(texts).join('; ');
  };
  const formatFaults = (codes: FaultCode[]): string => codes.map((code) => t(`faults.${code}.title`)).join(', ');
  const formatBoolean = (value: boolean): string => t(value ? 'officer.yes' : 'officer.no');
  const totalsMs = roundGridTotals(day.totalsMs);

  const { importedDay } = day;
  const ownEldText = eldRegistration
    ? `${eldRegistration.identifier} (${eldRegistration.registrationId})`
    : t('officer.notRegistered');
  const combineSources = (importedText: string | undefined, ownText: string): string =>
    listDistinctTexts([importedText, isWhollyImported(day) ? '' : ownText]).join('; ');
  const hoursBehindUtc = -getUtcOffsetMinutes(day.endMs - 1, dayRule.timezone) / 60;
  const valueByField = {
    driver: formatRecordName(driver),
    license: `${driver.licenseState} ${driver.licenseNumber}`,
    coDriver: day.coDriverNames.join('; '),
    carrier: combineSources(importedDay?.carrierName, company.name),
    dotNumber: combineSources(importedDay?.dotNumber, company.dotNumber),
    terminal: joinDetails(terminalName, terminalAddress),
    rules: listDistinctTexts(appliedRules.cycleRules.map(({ cycleRule }) => RULE_SETS[cycleRule].name)).join('; '),
    dayStart: `${formatHourAndMinute(day.startMs, dayRule.timezone)}, UTC−${hoursBehindUtc}`,
    truck: vehicles.map(({ unitNumber }) => unitNumber).join(', '),
    trailer: day.trailerNumbers.join(', '),
    shippingDocument: day.shippingDocuments.join(', '),
    odometer: formatRanges('odometerRange', 0),
    engineHours: formatRanges('engineHoursRange', 1),
    miles: formatter.formatNumber(day.drivenMiles),
    onDuty: formatClock(totalsMs.D + totalsMs.ON),
    certified: formatBoolean(day.isCertified),
    exempt: joinDetails(formatBoolean(appliedRules.eldExemptions.length > 0), ...exemptReasons),
    malfunctions: formatFaults(faults.filter(isMalfunction)),
    diagnostics: formatFaults(faults.filter((code) => !isMalfunction(code))),
    unidentified: formatBoolean(faults.includes(DIAGNOSTIC.unidentifiedDriving)),
    exceptions: listDistinctTexts(exceptionNames).join(', '),
    recordDate: formatter.formatDate(day.date, FULL_DATE),
    displayDate: formatter.formatDate(formatter.getCalendarDate(nowMs), FULL_DATE),
    location: day.locationText,
    eldIdentifier: combineSources(
      importedDay && `${importedDay.eldIdentifier} (${importedDay.registrationId})`,
      ownEldText,
    ),
    provider: combineSources(
      importedDay && t('officer.importedFrom', importedDay),
      eldRegistration?.providerName ?? t('common.appName'),
    ),
    vin: vehicles.map(({ vin }) => vin).join(', '),
  };
  const fields = (Object.keys(valueByField) as (keyof typeof valueByField)[]).filter(
    (field) => field !== 'terminal' || valueByField.terminal !== '',
  );
  return fields.map((field) => [t(`officer.header.${field}`), valueByField[field] || t('officer.none')]);
}

function formatEventTime(startAt: string, { settings }: EldReport): string {
  return formatHourAndMinute(Date.parse(startAt), settings);
}

function getClaimName(claim: CycleRule | HosExemption): string {
  return isCycleRule(claim) ? RULE_SETS[claim].name : EXEMPTION_NAMES[claim];
}

/** The detail list of 4.8.1.3(b): values since power-up for duty events, and totals for the others. */
export function listEventLines(day: ReportDay, { t, formatter, report }: ReportContext): EventLine[] {
  return day.listedEvents.map((event) => {
    const { id, status, startAt, recordState, regulatoryRows, certification, faultCode, edit, note } = event;
    const isDutyRecord = isDutyStatus(status) || status === 'INTERMEDIATE';
    const eventDate = formatter.getCalendarDate(startAt);
    const rowTexts = regulatoryRows.map(
      (row) => `Seq. ${formatSequenceId(row)}, type ${row.eventType}, code ${row.eventCode}`,
    );
    return {
      id,
      time: formatEventTime(startAt, report),
      name: t(`officer.events.${status}`),
      location: status === 'INTERMEDIATE' ? '' : event.locationText,
      miles: formatFileMiles(isDutyRecord ? event.accumulatedMiles : event.odometer),
      engineHours: formatFileEngineHours(isDutyRecord ? event.elapsedEngineHours : event.engineHours),
      origin: status === 'LOGIN' || status === 'LOGOUT' ? event.eldUsername : t(`officer.origins.${event.origin}`),
      details: joinDetails(
        eventDate !== day.date && formatter.formatDate(eventDate),
        ...rowTexts,
        isForeignRecord(event) && day.importedDay && t('officer.importedFrom', day.importedDay),
        t(`officer.recordStates.${recordState}`),
        certification?.date,
        event.claim && getClaimName(event.claim),
        faultCode && t(`faults.${faultCode as FaultCode}.title`),
        isLoadEvent(event) && joinDetails(event.trailerNumbers, event.shippingDocument),
        translatePresetNote(note),
        edit && translatePresetNote(edit.annotation),
      ),
    };
  });
}

function listDriveLines(drive: UnidentifiedDrive, { t, formatter, report }: ReportContext): EventLine[] {
  const notes = [
    translatePresetNote(drive.explanation),
    hasDeclinedDrive(report.events, drive.id) && t('officer.declined'),
  ];
  return drive.points.map((point, index) => {
    const coordinates = getCoordinates(point);
    const isStart = index === 0;
    const laterName = index === drive.points.length - 1 ? t('officer.drivingEnded') : t('officer.events.INTERMEDIATE');
    return {
      id: `${drive.id} ${index}`,
      time: formatEventTime(point.startAt, report),
      name: isStart ? t('officer.events.D') : laterName,
      location: coordinates ? formatGeoLocation(coordinates) : '',
      miles: formatFileMiles(point.accumulatedMiles),
      engineHours: formatFileEngineHours(point.elapsedEngineHours),
      origin: t('officer.origins.auto'),
      details: joinDetails(formatter.formatDate(formatter.getCalendarDate(point.startAt)), ...(isStart ? notes : [])),
    };
  });
}

export function listUnidentifiedLines(context: ReportContext): EventLine[] {
  return context.report.drives.flatMap((drive) => listDriveLines(drive, context));
}
