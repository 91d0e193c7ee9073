import { getGridRow, GRID_ROWS, type GridRow } from '../duty-log';
import { EVENT_TYPE, hasRowCodes, RECORD_STATUS_CODES, ROW_CODES } from '../eld-fields';
import { RefusalError, type DutyStatus } from '../schemas';
import { DAY_MS, getUtcOffsetMinutes, MINUTE_MS, toTimestamp } from '../time';
import type { FileRecord, ParsedOutputFile } from './readOutputFile';

export interface FileStatus {
  status: DutyStatus;
  startAt: string;
}

/** In the hour that repeats when daylight saving ends, it returns the first instant that is not before `previousMs`. */
function parseLocalTime({ date, time }: FileRecord<'events'>, timezone: string, previousMs: number): number {
  const isoDate = `20${date.slice(4, 6)}-${date.slice(0, 2)}-${date.slice(2, 4)}`;
  const localMs = Date.parse(`${isoDate}T${time.slice(0, 2)}:${time.slice(2, 4)}:${time.slice(4, 6)}Z`);
  if (Number.isNaN(localMs))
    throw new RefusalError('invalid_request', `date and time must be MMDDYY and HHMMSS, received ${date} ${time}`);

  const convertWithOffsetAt = (epochMs: number): number => localMs - getUtcOffsetMinutes(epochMs, timezone) * MINUTE_MS;
  const beforeChangeMs = convertWithOffsetAt(localMs - DAY_MS);
  const afterChangeMs = convertWithOffsetAt(localMs + DAY_MS);
  const isValid = (epochMs: number): boolean => convertWithOffsetAt(epochMs) === epochMs;
  const isRepeated = beforeChangeMs < previousMs && isValid(afterChangeMs);
  return isValid(beforeChangeMs) && !isRepeated ? beforeChangeMs : afterChangeMs;
}

/** Returns the driver's active statuses, oldest first. A file names no time zone, so `timezone` is the home terminal's. */
export function readFileTimeline({ events }: ParsedOutputFile, timezone: string): FileStatus[] {
  const statusByTime = new Map<number, DutyStatus>();
  let gridRow: GridRow | undefined;
  let specialStatus: 'PC' | 'YM' | undefined;
  let atMs = 0;

  const activeRecords = events.filter(({ recordStatus }) => Number(recordStatus) === RECORD_STATUS_CODES.active);
  for (const record of activeRecords.reverse()) {
    const codes = { eventType: Number(record.eventType), eventCode: Number(record.eventCode) };
    atMs = parseLocalTime(record, timezone, atMs);
    if (codes.eventType === EVENT_TYPE.dutyStatus)
      gridRow = GRID_ROWS.find((row) => hasRowCodes(codes, ROW_CODES[row]));
    else if (codes.eventType === EVENT_TYPE.specialStatus)
      specialStatus = (['PC', 'YM'] as const).find((status) => hasRowCodes(codes, ROW_CODES[status]));
    else continue;
    if (gridRow)
      statusByTime.set(atMs, specialStatus && getGridRow(specialStatus) === gridRow ? specialStatus : gridRow);
  }
  return [...statusByTime].map(([startMs, status]) => ({ status, startAt: toTimestamp(startMs) }));
}
