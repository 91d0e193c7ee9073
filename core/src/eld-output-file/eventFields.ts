import type { DutyEvent } from '../schemas';
import { MINUTE_MS, toTimestamp } from '../time';

// 49 CFR 395 Appendix A 4.6.1.4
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

/** 7.43 */
export function formatFileMiles(miles: number | null): string {
  return miles === null ? '' : String(Math.floor(miles));
}

/** 7.19 */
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
