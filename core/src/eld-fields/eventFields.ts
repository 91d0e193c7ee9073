import anyAscii from 'any-ascii';
import type { DutyEvent, RegulatoryRow, User } from '../schemas';
import { MINUTE_MS, toTimestamp } from '../time';

// 49 CFR 395 Appendix A 4.6.1.4: these letters replace coordinates that are missing.
const COORDINATE_CODES = { manual: 'M', none: 'X', malfunction: 'E' } as const;

/** Formats YYYY-MM-DD as MMDDYY (7.8). */
export function formatFileDate(date: string): string {
  return `${date.slice(5, 7)}${date.slice(8, 10)}${date.slice(2, 4)}`;
}

/** Returns MMDDYY and HHMMSS in home terminal time (7.8, 7.40). */
export function formatFileDateTime({
  startAt,
  utcOffsetMinutes,
}: Pick<DutyEvent, 'startAt' | 'utcOffsetMinutes'>): [date: string, time: string] {
  const localTimestamp = toTimestamp(Date.parse(startAt) + utcOffsetMinutes * MINUTE_MS);
  return [formatFileDate(localTimestamp), localTimestamp.slice(11, 19).replaceAll(':', '')];
}

/** 7.43: miles are whole numbers. */
export function formatFileMiles(miles: number | null): string {
  return miles === null ? '' : String(Math.floor(miles));
}

/** 7.19: engine hours have one decimal. */
export function formatFileEngineHours(engineHours: number | null): string {
  return engineHours === null ? '' : engineHours.toFixed(1);
}

/** 7.31, 7.33. One decimal is for events during PC. */
export function formatFileCoordinates(
  { lat, lon, locationSource }: Pick<DutyEvent, 'lat' | 'lon' | 'locationSource'>,
  decimalCount: 1 | 2,
): [latitude: string, longitude: string] {
  if (locationSource !== 'gps') return [COORDINATE_CODES[locationSource], COORDINATE_CODES[locationSource]];
  return [lat?.toFixed(decimalCount) ?? COORDINATE_CODES.none, lon?.toFixed(decimalCount) ?? COORDINATE_CODES.none];
}

// 7.23 and 7.22: the numbers of an event's record status and origin.
export const RECORD_STATUS_CODES = { active: 1, inactive_changed: 2, pending_edit: 3, rejected: 4 };
export const RECORD_ORIGIN_CODES = { auto: 1, driver: 2, edit: 3, unassigned: 4 };

/** 7.24: a sequence id is hexadecimal, from 0 to FFFF. */
export function formatSequenceId({ sequenceId }: RegulatoryRow): string {
  return sequenceId.toString(16).toUpperCase();
}

/** 4.8.2.1(b): the file has no quoting, so a comma or a character outside printable ASCII becomes a semicolon. */
export function replaceDelimiters(text: string): string {
  return text.replace(/,|[^ -~]/g, ';');
}

/** Transliterates free text to ASCII and fits it to a field's length. The padding adds nothing to a check value. */
export function formatFileText(text: string, maxLength: number, minLength = 0): string {
  return replaceDelimiters(anyAscii(text)).trim().slice(0, maxLength).trimEnd().padEnd(minLength, '-');
}

/** 7.30, 7.28: the last and the first name have 2 to 30 characters each. */
export function formatFileNames({ lastName, firstName }: Pick<User, 'firstName' | 'lastName'>): string[] {
  return [lastName, firstName].map((name) => formatFileText(name, 30, 2));
}

/** 7.4, 7.5. An event without a vehicle gets a hyphen, which like its empty unit number is 0 in a check value. */
export function formatFileVehicle(event: DutyEvent | undefined): [unitNumber: string, vin: string] {
  return event?.unitNumber ? [event.unitNumber, event.isVinFromEngine ? event.vin : `-${event.vin}`] : ['-', ''];
}

/** 7.42: trailer numbers have at most 10 characters each, and spaces separate them. */
export function formatFileTrailers(trailerNumbers: string): string {
  return trailerNumbers
    .split(' ')
    .map((trailer) => formatFileText(trailer, 10).replaceAll(' ', ''))
    .filter(Boolean)
    .join(' ');
}
