import { pipeline, Readable } from 'node:stream';
import { stringify } from 'csv-stringify';

/** A number with a fixed count of decimals. It is not a string, so a minus sign is not escaped as a formula. */
interface CsvNumber {
  digits: string;
}

export type CsvRow = (string | number | CsvNumber | null | undefined)[];

export function formatCsvNumber(value: number | null | undefined, decimalCount: number): CsvNumber {
  return { digits: value?.toFixed(decimalCount) ?? '' };
}

/** Only a negative number gets options of its own, because the library validates them for each cell. */
function castDigits(digits: string): string | { value: string; escape_formulas: false } {
  return digits.startsWith('-') ? { value: digits, escape_formulas: false } : digits;
}

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function createCsvStream(rows: Iterable<CsvRow> | AsyncIterable<CsvRow>): Readable {
  const writer = stringify({
    escape_formulas: true,
    record_delimiter: 'windows',
    cast: { object: ({ digits }) => castDigits(String(digits)) },
  });
  // A failure destroys `writer`, which reports it to the reader.
  return pipeline(Readable.from(rows), writer, () => undefined);
}
