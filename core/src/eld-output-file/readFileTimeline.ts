import { groupBy } from '../collections';
import { getGridRow } from '../duty-log';
import { EVENT_TYPE, hasRowCodes, RECORD_STATUS_CODES, ROW_CODES } from '../eld-fields';
import { DUTY_STATUSES, isSpecialStatus, RefusalError, type DutyStatus } from '../schemas';
import { DAY_MS, getUtcOffsetMinutes, MINUTE_MS, toTimestamp } from '../time';
import type { FileRecord, ParsedOutputFile } from './readOutputFile';

export interface FileEntry {
  status: DutyStatus | 'INTERMEDIATE';
  startAt: string;
  record: FileRecord<'events'>;
}

type FileTime = Pick<FileRecord<'events'>, 'date' | 'time'>;

function parseWallClockMs({ date, time }: FileTime): number {
  const isoDate = `20${date.slice(4, 6)}-${date.slice(0, 2)}-${date.slice(2, 4)}`;
  const wallClockMs = Date.parse(`${isoDate}T${time.slice(0, 2)}:${time.slice(2, 4)}:${time.slice(4, 6)}Z`);
  if (Number.isNaN(wallClockMs))
    throw new RefusalError('invalid_log_file', `date and time must be MMDDYY and HHMMSS, received ${date} ${time}`);
  return wallClockMs;
}

/** In the hour that repeats when daylight saving ends, it returns the first instant that is not before `previousMs`. */
export function parseFileTime(fileTime: FileTime, timezone: string, previousMs = 0): number {
  const localMs = parseWallClockMs(fileTime);
  const convertWithOffsetAt = (epochMs: number): number => localMs - getUtcOffsetMinutes(epochMs, timezone) * MINUTE_MS;
  const beforeChangeMs = convertWithOffsetAt(localMs - DAY_MS);
  const afterChangeMs = convertWithOffsetAt(localMs + DAY_MS);
  if (beforeChangeMs === afterChangeMs) return beforeChangeMs;

  const isValid = (epochMs: number): boolean => convertWithOffsetAt(epochMs) === epochMs;
  const isRepeated = beforeChangeMs < previousMs && isValid(afterChangeMs);
  return isValid(beforeChangeMs) && !isRepeated ? beforeChangeMs : afterChangeMs;
}

/** Groups the active records by their instant, oldest first. */
function groupRecordsByTime(records: FileRecord<'events'>[], timezone: string): [number, FileRecord<'events'>[]][] {
  const activeRecords = records.filter(({ recordStatus }) => Number(recordStatus) === RECORD_STATUS_CODES.active);
  const wallClockTimesMs = activeRecords.map(parseWallClockMs);
  const isOldestFirst = (wallClockTimesMs[0] ?? 0) < (wallClockTimesMs.at(-1) ?? 0);
  if (!isOldestFirst) activeRecords.reverse();

  let previousMs = 0;
  const recordsByTime = groupBy(activeRecords, (record) => {
    previousMs = parseFileTime(record, timezone, previousMs);
    return previousMs;
  });
  return [...recordsByTime].sort(([leftMs], [rightMs]) => leftMs - rightMs);
}

/**
 * Returns the driver's active statuses and intermediate logs, oldest first. Providers differ in the rows that they
 * write for PC and YM, so an indication starts one without a status row, and the next status row ends it.
 */
export function readFileTimeline({ events }: ParsedOutputFile, timezone: string): FileEntry[] {
  const entries: FileEntry[] = [];
  let status: DutyStatus | undefined;
  for (const [atMs, records] of groupRecordsByTime(events, timezone)) {
    const startAt = toTimestamp(atMs);
    let change: (FileEntry & { status: DutyStatus }) | undefined;
    for (const record of records) {
      const codes = { eventType: Number(record.eventType), eventCode: Number(record.eventCode) };
      const rowStatus = DUTY_STATUSES.find((candidate) => hasRowCodes(codes, ROW_CODES[candidate]));
      const belongsToIndication = change && isSpecialStatus(change.status) && rowStatus === getGridRow(change.status);
      if (rowStatus && !belongsToIndication) change = { status: rowStatus, startAt, record };
      else if (status && isSpecialStatus(status) && hasRowCodes(codes, ROW_CODES.specialStatusCleared))
        change = { status: getGridRow(status), startAt, record };
      else if (codes.eventType === EVENT_TYPE.intermediate) entries.push({ status: 'INTERMEDIATE', startAt, record });
      status = change?.status ?? status;
    }
    if (change) entries.push(change);
  }
  return entries;
}
