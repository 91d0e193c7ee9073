import { addDays, areArraysEqual, dateSchema, isDefined, type ImportOptions } from '@dutyline/core';

export type DateOrder = NonNullable<ImportOptions['dateOrder']>;

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
/** A date in a cell without a date format is saved as the days since this date. */
const SPREADSHEET_EPOCH = '1899-12-30';
const SPREADSHEET_SERIAL_PATTERN = /^[45]\d{4}([.,]\d+)?$/;
const UNAMBIGUOUS_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?!\d)/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<month>[a-z]{3})[a-z.]* (?<day>\d\d?),? (?<year>\d{4})\b/,
  /^(?<day>\d\d?)[- ](?<month>[a-z]{3})[a-z.]*[- ](?<year>\d{4}|\d\d)\b/,
];
const PATTERN_BY_ORDER: Record<DateOrder, RegExp> = {
  monthFirst: /^(?<month>\d\d?)[-/](?<day>\d\d?)[-/](?<year>\d{4}|\d\d)\b/,
  dayFirst: /^(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>\d{4}|\d\d)\b/,
};

/** Returns YYYY-MM-DD. A time after the date is ignored. Without `order`, a date such as 1/9/2027 is not parsed. */
export function parseDate(text: string, order: DateOrder | undefined): string | undefined {
  if (SPREADSHEET_SERIAL_PATTERN.test(text)) return addDays(SPREADSHEET_EPOCH, parseInt(text));

  const patterns = order ? [...UNAMBIGUOUS_PATTERNS, PATTERN_BY_ORDER[order]] : UNAMBIGUOUS_PATTERNS;
  const matches = patterns.map((pattern) => pattern.exec(text.toLowerCase()));
  const { year, month, day } = matches.find(isDefined)?.groups ?? {};
  if (!year || !month || !day) return undefined;
  const fullYear = year.length === 2 ? `20${year}` : year;
  const monthDigits = MONTH_NAMES.includes(month) ? String(MONTH_NAMES.indexOf(month) + 1) : month;
  return dateSchema.safeParse(`${fullYear}-${monthDigits.padStart(2, '0')}-${day.padStart(2, '0')}`).data;
}

/** Returns the order that fits more of `texts`, or undefined when both fit equally but give different dates. */
export function detectDateOrder(texts: string[]): DateOrder | undefined {
  const parseAll = (order: DateOrder): string[] =>
    [...new Set(texts)].map((text) => parseDate(text, order)).filter(isDefined);
  const monthFirstDates = parseAll('monthFirst');
  const dayFirstDates = parseAll('dayFirst');
  if (dayFirstDates.length > monthFirstDates.length) return 'dayFirst';
  if (monthFirstDates.length > dayFirstDates.length) return 'monthFirst';
  return areArraysEqual(monthFirstDates, dayFirstDates) ? 'monthFirst' : undefined;
}
