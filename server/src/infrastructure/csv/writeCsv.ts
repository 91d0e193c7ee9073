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

/** Only text that starts with a symbol gets options of its own, because the library validates them for each cell. */
function castText(text: string): string | { value: string; escape_formulas: true } {
  return /^[^a-z0-9]/i.test(text) ? { value: text, escape_formulas: true } : text;
}

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function createCsvStream(rows: Iterable<CsvRow> | AsyncIterable<CsvRow>): Readable {
  const writer = stringify({
    record_delimiter: 'windows',
    cast: { string: castText, object: ({ digits }) => String(digits) },
  });
  // A failure destroys `writer`, which reports it to the reader.
  return pipeline(Readable.from(rows), writer, () => undefined);
}
