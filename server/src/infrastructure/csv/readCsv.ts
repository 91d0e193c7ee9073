import { JURISDICTION_NAMES, RefusalError, type DecimalSeparator } from '@dutyline/core';
import { CsvError, parse } from 'csv-parse/sync';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 20;

export interface CsvRecord {
  lineNumber: number;
  cells: string[];
}

function parseRecords(text: string, delimiter: string, lastLineNumber?: number): CsvRecord[] {
  const records: CsvRecord[] = [];
  try {
    parse(text, {
      delimiter,
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
      to_line: lastLineNumber,
      on_record: (cells: string[], { lines }) =>
        void records.push({ lineNumber: lines, cells: cells.map((cell) => cell.trim()) }),
    });
  } catch (error) {
    throw error instanceof CsvError ? new RefusalError('malformed_csv', error.message) : error;
  }
  return records;
}

/** Parses `text` with the delimiter that makes one of its first rows a header. Without such a row, returns undefined. */
export function readCsv(
  text: string,
  isHeader: (cells: string[]) => boolean,
): { records: CsvRecord[]; decimalSeparator: DecimalSeparator } | undefined {
  if (text.includes('\0'))
    throw new RefusalError('not_utf8_csv', 'the file must be CSV text in UTF-8, not UTF-16 or a workbook');
  const delimiter = DELIMITERS.find((candidate) =>
    parseRecords(text, candidate, MAX_HEADER_LINE_NUMBER).some(({ cells }) => isHeader(cells)),
  );
  return delimiter
    ? { records: parseRecords(text, delimiter), decimalSeparator: delimiter === ';' ? ',' : '.' }
    : undefined;
}

/** Reduces a header or a name to lowercase letters and digits, for comparison. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

const JURISDICTION_BY_NAME = new Map(
  Object.entries(JURISDICTION_NAMES).flatMap(([code, name]) => [code, name].map((text) => [normalizeName(text), code])),
).set('newfoundland', 'NL');

/** Accepts a postal code or a full name. */
export function parseJurisdiction(text: string): string | undefined {
  return JURISDICTION_BY_NAME.get(normalizeName(text));
}
