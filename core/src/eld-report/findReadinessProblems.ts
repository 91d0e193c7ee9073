import { filterLogRequiredDates, isLoadIncomplete, isWhollyImported } from '../duty-log';
import type { FaultCode } from '../eld-fields';
import type { UnidentifiedDrive } from '../schemas';
import { addDays, listDates } from '../time';
import type { EldReport } from './buildEldReport';
import { buildReportDay } from './reportDay';

/** What an officer would find in a report whose last day is today. */
export interface ReadinessProblems {
  uncertifiedDates: string[];
  /** Past days with driving, but without a trailer or a shipping document. */
  incompleteDates: string[];
  missingFields: ('truck' | 'trailers' | 'shippingDocument')[];
  faults: FaultCode[];
  unexplainedDrives: UnidentifiedDrive[];
}

export function findReadinessProblems(report: EldReport): ReadinessProblems {
  const { firstDate, lastDate, current, drives, events, settings, nowMs } = report;
  const today = buildReportDay(report, lastDate);
  const pastDays = filterLogRequiredDates(events, listDates(firstDate, addDays(lastDate, -1)), settings, nowMs)
    .map((date) => buildReportDay(report, date))
    .filter((day) => !isWhollyImported(day));

  const missingFields: ReadinessProblems['missingFields'] = [];
  if (!current.load?.vehicleId) missingFields.push('truck');
  const needsLogToday = filterLogRequiredDates(events, [lastDate], settings, nowMs).length > 0;
  if (needsLogToday && today.trailerNumbers.length === 0) missingFields.push('trailers');
  if (needsLogToday && today.shippingDocuments.length === 0) missingFields.push('shippingDocument');
  return {
    uncertifiedDates: pastDays
      .filter(({ entries, isCertified }) => entries.length > 0 && !isCertified)
      .map(({ date }) => date),
    incompleteDates: pastDays.filter(isLoadIncomplete).map(({ date }) => date),
    missingFields,
    faults: today.faults,
    unexplainedDrives: drives.filter(({ explanation }) => explanation === ''),
  };
}
