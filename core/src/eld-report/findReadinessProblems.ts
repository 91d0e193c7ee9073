import { filterLogRequiredDates, findLogProblems, type LogProblems } from '../duty-log';
import type { FaultCode } from '../eld-fields';
import type { UnidentifiedDrive } from '../schemas';
import { addDays, listDates } from '../time';
import type { EldReport } from './buildEldReport';
import { buildReportDay } from './reportDay';

/** What an officer would find in a report whose last day is today. */
export interface ReadinessProblems extends LogProblems {
  missingFields: ('truck' | 'trailers' | 'shippingDocument')[];
  faults: FaultCode[];
  unexplainedDrives: UnidentifiedDrive[];
}

export function findReadinessProblems(report: EldReport): ReadinessProblems {
  const { firstDate, lastDate, current, drives, events, settings, nowMs } = report;
  const today = buildReportDay(report, lastDate);

  const missingFields: ReadinessProblems['missingFields'] = [];
  if (!current.load?.vehicleId) missingFields.push('truck');
  const needsLogToday = filterLogRequiredDates(events, [lastDate], settings, nowMs).length > 0;
  if (needsLogToday && today.trailerNumbers.length === 0) missingFields.push('trailers');
  if (needsLogToday && today.shippingDocuments.length === 0) missingFields.push('shippingDocument');
  return {
    ...findLogProblems(events, listDates(firstDate, addDays(lastDate, -1)), settings, nowMs),
    missingFields,
    faults: today.faults,
    unexplainedDrives: drives.filter(({ explanation }) => explanation === ''),
  };
}
