import {
  EVENT_TYPE,
  formatFileCoordinates,
  formatFileDate,
  formatFileDateTime,
  formatFileEngineHours,
  formatFileMiles,
  formatFileNames,
  formatFileText,
  formatFileTrailers,
  formatFileVehicle,
  formatSequenceId,
  hasRowCodes,
  isDutyRow,
  RECORD_ORIGIN_CODES,
  RECORD_STATUS_CODES,
  ROW_CODES,
} from '../eld-fields';
import type { EldReport } from '../eld-report';
import { listAnnotationLines } from './annotationLines';
import { getAuthorUsername, getVehicleKey, type FileLine, type FileRecords, type FileRow } from './fileRecords';
import { SEGMENT_TITLES } from './segmentTitles';

export type FileSegment = [title: string, lines: FileLine[]];

function formatRowCoordinates(row: FileRow): string[] {
  const hasReducedPrecision =
    row.event.status === 'PC' ||
    hasRowCodes(row, ROW_CODES.personalIntermediate, ROW_CODES.personalPowerUp, ROW_CODES.personalShutDown);
  return formatFileCoordinates(row.event, hasReducedPrecision ? 1 : 2);
}

function formatTimeAndTotals({ event }: FileRow): string[] {
  return [...formatFileDateTime(event), formatFileMiles(event.odometer), formatFileEngineHours(event.engineHours)];
}

/** Returns segments 2 to 10 (49 CFR 395 Appendix A 4.8.2.1.2 to 4.8.2.1.10). */
export function buildRecordSegments(report: EldReport, records: FileRecords): FileSegment[] {
  const { driverRows, faultRows, powerRows, unidentifiedRows, users, vehicles } = records;
  const vehicleKeys = vehicles.map(getVehicleKey);
  const getVehicleNumber = ({ event }: FileRow): number => Math.max(0, vehicleKeys.indexOf(getVehicleKey(event))) + 1;
  const getUserNumber = ({ event }: FileRow): number =>
    Math.max(
      0,
      users.findIndex(({ username }) => username === getAuthorUsername(event)),
    ) + 1;
  const filterRows = (...eventTypes: number[]): FileRow[] =>
    driverRows.filter(({ eventType }) => eventTypes.includes(eventType));

  const formatEventFields = (row: FileRow): FileLine => {
    const { event } = row;
    return [
      formatSequenceId(row),
      RECORD_STATUS_CODES[event.recordState],
      RECORD_ORIGIN_CODES[event.origin],
      row.eventType,
      row.eventCode,
      ...formatFileDateTime(event),
      formatFileMiles(event.accumulatedMiles),
      formatFileEngineHours(event.elapsedEngineHours),
      ...formatRowCoordinates(row),
      event.milesSinceFix,
      getVehicleNumber(row),
    ];
  };

  return [
    [SEGMENT_TITLES.users, users.map((user, index) => [index + 1, user.accountType, ...formatFileNames(user)])],
    [SEGMENT_TITLES.vehicles, vehicles.map((vehicle, index) => [index + 1, ...formatFileVehicle(vehicle)])],
    [
      SEGMENT_TITLES.events,
      driverRows
        .filter(isDutyRow)
        .map((row) => [
          ...formatEventFields(row),
          getUserNumber(row),
          Number(row.event.hasMalfunction),
          Number(row.event.hasDiagnostic),
          row.checkValue ?? '',
        ]),
    ],
    [SEGMENT_TITLES.annotations, listAnnotationLines(report, records)],
    [
      SEGMENT_TITLES.certifications,
      filterRows(EVENT_TYPE.certification).map((row) => [
        formatSequenceId(row),
        row.eventCode,
        ...formatFileDateTime(row.event),
        formatFileDate(row.event.certification?.date ?? ''),
        getVehicleNumber(row),
      ]),
    ],
    [
      SEGMENT_TITLES.faults,
      faultRows.map((row) => [
        formatSequenceId(row),
        row.eventCode,
        row.event.faultCode ?? '',
        ...formatTimeAndTotals(row),
        getVehicleNumber(row),
      ]),
    ],
    [
      SEGMENT_TITLES.logins,
      filterRows(EVENT_TYPE.login).map((row) => [
        formatSequenceId(row),
        row.eventCode,
        row.event.eldUsername,
        ...formatTimeAndTotals(row),
      ]),
    ],
    [
      SEGMENT_TITLES.power,
      powerRows.map((row) => [
        formatSequenceId(row),
        row.eventCode,
        ...formatTimeAndTotals(row),
        ...formatRowCoordinates(row),
        ...formatFileVehicle(row.event),
        formatFileTrailers(row.event.trailerNumbers),
        formatFileText(row.event.shippingDocument, 40),
      ]),
    ],
    [
      SEGMENT_TITLES.unidentified,
      unidentifiedRows.map((row) => [
        ...formatEventFields(row),
        Number(row.event.hasMalfunction),
        row.checkValue ?? '',
      ]),
    ],
  ];
}
