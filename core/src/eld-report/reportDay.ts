import {
  buildDailyLog,
  compareEvents,
  filterEventsForDates,
  filterEventsWithin,
  filterUncertifiedDates,
  getAppliedRules,
  getDayLoad,
  isForeignRecord,
  isWhollyImported,
  listDescribingEvents,
  listExceptionClaims,
  type AppliedRules,
  type DailyLog,
  type DayLoad,
} from '../duty-log';
import type { FaultCode } from '../eld-fields';
import type { DutyEvent } from '../schemas';
import { listDistinctTexts } from '../text';
import type { EldReport } from './buildEldReport';
import { listDayFaults, listEldFaultEvents } from './dayFaults';

export interface DayVehicle extends Pick<DutyEvent, 'unitNumber' | 'vin'> {
  /** The day's first and last readings. Empty without one. */
  odometerRange: number[];
  engineHoursRange: number[];
}

/** One day of a report, with the daily header of 49 CFR 395 Appendix A 4.8.1.3(b). */
export interface ReportDay extends DailyLog, DayLoad {
  coDriverNames: string[];
  appliedRules: AppliedRules;
  /** The exceptions that were claimed on this day, or later for a shift of this day. */
  exceptionClaims: DutyEvent[];
  vehicles: DayVehicle[];
  locationText: string;
  faults: FaultCode[];
  isCertified: boolean;
  /** The detail list: the driver's records, and the malfunctions of the ELD under other drivers. */
  listedEvents: DutyEvent[];
}

function getReadingRange(readings: (number | null)[]): number[] {
  const knownReadings = readings.filter((reading) => reading !== null);
  return [...knownReadings.slice(0, 1), ...knownReadings.slice(-1)];
}

function listDayVehicles(day: DailyLog): DayVehicle[] {
  // An imported event names its truck only by number.
  const getVehicleKey = ({ vehicleId, unitNumber }: DutyEvent): string => vehicleId ?? unitNumber;
  const describingEvents = listDescribingEvents(day).filter((event) => getVehicleKey(event) !== '');
  const latestByKey = new Map(describingEvents.map((event) => [getVehicleKey(event), event]));
  return [...latestByKey].map(([key, { unitNumber, vin }]) => {
    const events = filterEventsWithin(describingEvents, day).filter((event) => getVehicleKey(event) === key);
    return {
      unitNumber,
      vin,
      odometerRange: getReadingRange(events.map(({ odometer }) => odometer)),
      engineHoursRange: getReadingRange(events.map(({ engineHours }) => engineHours)),
    };
  });
}

function isDayCertified({ events, settings }: EldReport, day: DailyLog): boolean {
  if (day.importedDay && isWhollyImported(day)) return day.importedDay.isCertified;
  return day.entries.length > 0 && filterUncertifiedDates(events, [day.date], settings).length === 0;
}

/** Today's header has the present values, as the output file does. Its event list has the replaced ones. */
function describeLoad(
  { current: { load }, nowMs }: EldReport,
  day: DailyLog,
): Pick<ReportDay, 'coDriverNames' | keyof DayLoad> {
  if (load && nowMs < day.endMs) {
    return {
      coDriverNames: listDistinctTexts([load.coDriverName]),
      trailerNumbers: listDistinctTexts([load.trailerNumbers]),
      shippingDocuments: listDistinctTexts([load.shippingDocument]),
    };
  }
  return {
    ...getDayLoad(day),
    coDriverNames: listDistinctTexts(listDescribingEvents(day).map(({ coDriverName }) => coDriverName)),
  };
}

export function isLoadEvent({ status, trailerNumbers, shippingDocument }: DutyEvent): boolean {
  return status === 'LOAD_CORRECTION' || (status === 'EQUIPMENT_CHANGE' && trailerNumbers + shippingDocument !== '');
}

export function buildReportDay(wholeReport: EldReport, date: string): ReportDay {
  const report = { ...wholeReport, events: filterEventsForDates(wholeReport.events, [date], wholeReport.settings) };
  const { driver, settings, events, nowMs } = report;
  const day = buildDailyLog(events, date, settings, nowMs);
  const faultEvents = listEldFaultEvents(report, day);
  const otherMalfunctions = filterEventsWithin(faultEvents, day).filter(
    ({ driverId, status }) => driverId !== driver.id && status.startsWith('MALFUNCTION'),
  );
  const importedRecords = day.events.filter((event) => isForeignRecord(event) && event.recordState === 'active');
  const ownRecords = day.events.filter((event) => event.regulatoryRows.length > 0 || isLoadEvent(event) || event.claim);
  const exceptionClaims = listExceptionClaims(events, settings, day);

  return {
    ...day,
    ...describeLoad(report, day),
    appliedRules: getAppliedRules(events, settings, day, nowMs),
    exceptionClaims,
    vehicles: listDayVehicles(day),
    locationText: listDescribingEvents(day).findLast(({ locationText }) => locationText !== '')?.locationText ?? '',
    faults: listDayFaults(faultEvents, day, nowMs),
    isCertified: isDayCertified(report, day),
    listedEvents: [...ownRecords, ...importedRecords, ...exceptionClaims, ...otherMalfunctions].sort(compareEvents),
  };
}
