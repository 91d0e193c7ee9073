import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';

/** Each chunk costs one asynchronous call of the compressor. */
const ROWS_PER_CHUNK = 500;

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

function formatRows(rows: CsvRow[]): string {
  return stringify(rows, {
    record_delimiter: 'windows',
    cast: { string: castText, object: ({ digits }) => String(digits) },
  });
}

async function* formatChunks(rows: Iterable<CsvRow> | AsyncIterable<CsvRow>): AsyncIterable<string> {
  const pendingRows: CsvRow[] = [];
  for await (const row of rows) {
    pendingRows.push(row);
    if (pendingRows.length === ROWS_PER_CHUNK) yield formatRows(pendingRows.splice(0));
  }
  yield formatRows(pendingRows);
}

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function createCsvStream(rows: Iterable<CsvRow> | AsyncIterable<CsvRow>): Readable {
  return Readable.from(formatChunks(rows), { objectMode: false });
}
