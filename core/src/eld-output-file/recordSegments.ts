import { groupBy } from '../collections';
import { buildTimeline, findStatusAt } from '../duty-log';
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
import { isHosException, isSpecialStatus, type DutyEvent } from '../schemas';
import { getAuthorUsername, getVehicleKey, type FileRecords, type FileRow } from './fileRecords';

export type FileLine = (string | number)[];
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

/** A claimed exception has no event type of its own, so it annotates the status that was in effect (49 CFR 395.28(c)). */
function listAnnotationLines(eventRows: FileRow[], driverEvents: DutyEvent[]): FileLine[] {
  const timeline = buildTimeline(driverEvents);
  const claimsByEventId = groupBy(
    driverEvents.filter(({ status }) => isHosException(status)),
    ({ startAt }) => findStatusAt(timeline, startAt)?.id,
  );

  return eventRows.flatMap((row) => {
    const { event, eventType } = row;
    if (eventType !== (isSpecialStatus(event.status) ? EVENT_TYPE.specialStatus : EVENT_TYPE.dutyStatus)) return [];

    const claims = (claimsByEventId.get(event.id) ?? []).map(
      ({ status, note }) => `${status === 'SIXTEEN_HOUR' ? '16-hour exception' : 'Adverse driving'}: ${note}`,
    );
    const location =
      event.locationSource === 'gps' || event.locationText === '' ? '' : formatFileText(event.locationText, 60, 5);
    const annotations = [event.edit?.annotation ?? '', event.note, ...claims].filter(Boolean);
    if (annotations.length === 0 && location !== '') annotations.push('');
    return annotations.map((annotation) => [
      formatSequenceId(row),
      getAuthorUsername(event),
      formatFileText(annotation, 60),
      ...formatFileDateTime(event),
      location,
    ]);
  });
}

/** Returns segments 2 to 10 (49 CFR 395 Appendix A 4.8.2.1.2 to 4.8.2.1.10). */
export function buildRecordSegments({
  driverEvents,
  driverRows,
  faultRows,
  powerRows,
  unidentifiedRows,
  users,
  vehicles,
}: FileRecords): FileSegment[] {
  const vehicleKeys = vehicles.map(getVehicleKey);
  const getVehicleNumber = ({ event }: FileRow): number => vehicleKeys.indexOf(getVehicleKey(event)) + 1;
  const getUserNumber = ({ event }: FileRow): number =>
    Math.max(
      0,
      users.findIndex(({ username }) => username === getAuthorUsername(event)),
    ) + 1;
  const selectRows = (...eventTypes: number[]): FileRow[] =>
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
    ['User List:', users.map((user, index) => [index + 1, user.accountType, ...formatFileNames(user)])],
    ['CMV List:', vehicles.map((vehicle, index) => [index + 1, ...formatFileVehicle(vehicle)])],
    [
      'ELD Event List:',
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
    [
      'ELD Event Annotations or Comments:',
      listAnnotationLines(selectRows(EVENT_TYPE.dutyStatus, EVENT_TYPE.specialStatus), driverEvents),
    ],
    [
      "Driver's Certification/Recertification Actions:",
      selectRows(EVENT_TYPE.certification).map((row) => [
        formatSequenceId(row),
        row.eventCode,
        ...formatFileDateTime(row.event),
        formatFileDate(row.event.certification?.date ?? ''),
        getVehicleNumber(row),
      ]),
    ],
    [
      'Malfunctions and Data Diagnostic Events:',
      faultRows.map((row) => [
        formatSequenceId(row),
        row.eventCode,
        row.event.faultCode ?? '',
        ...formatTimeAndTotals(row),
        getVehicleNumber(row),
      ]),
    ],
    [
      'ELD Login/Logout Report:',
      selectRows(EVENT_TYPE.login).map((row) => [
        formatSequenceId(row),
        row.eventCode,
        row.event.eldUsername,
        ...formatTimeAndTotals(row),
      ]),
    ],
    [
      'CMV Engine Power-Up and Shut Down Activity:',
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
      'Unidentified Driver Profile Records:',
      unidentifiedRows.map((row) => [
        ...formatEventFields(row),
        Number(row.event.hasMalfunction),
        row.checkValue ?? '',
      ]),
    ],
  ];
}
