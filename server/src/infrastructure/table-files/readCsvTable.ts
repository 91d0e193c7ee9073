import { RefusalError } from '@dutyline/core';
import { CsvError, parse } from 'csv-parse/sync';
import {
  findTable,
  HEADER_SEARCH_ROW_COUNT,
  MAX_ROW_COUNT,
  refuseLargeTable,
  type HeaderScorer,
  type Table,
  type TableRecord,
} from './findTable';

const DELIMITERS = [',', ';', '\t', '|'];
/** The parser builds an error object for each row with another column count, unless the line is empty. */
const BLANK_ROW_PATTERN = /^[ \t,;|]+$/gm;

function parseRecords(text: string, delimiter: string, maxRecordCount: number): TableRecord[] {
  const records: TableRecord[] = [];
  try {
    parse(text, {
      delimiter,
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      ltrim: delimiter !== '\t',
      to: maxRecordCount,
      on_record(cells: string[], { lines }) {
        records.push({ lineNumber: lines, cells });
        return cells;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? new RefusalError('malformed_csv', error.message) : error;
  }
  if (records.length > MAX_ROW_COUNT) refuseLargeTable();
  return records.filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
}

/** Parses `text` with the delimiter that gives the best header. */
export function readCsvTable(text: string, scoreHeader: HeaderScorer): Table {
  if (text.includes('\0'))
    throw new RefusalError('not_utf8_csv', 'the text must be UTF-8, not UTF-16 or a binary file');
  const content = text.replace(BLANK_ROW_PATTERN, '');
  const readTable = (delimiter: string, maxRecordCount: number): Table =>
    findTable(parseRecords(content, delimiter, maxRecordCount), delimiter === ';' ? ',' : '.', scoreHeader);

  let best = { delimiter: ',', score: 0 };
  for (const delimiter of DELIMITERS) {
    const { score } = readTable(delimiter, HEADER_SEARCH_ROW_COUNT);
    if (score > best.score) best = { delimiter, score };
  }
  return readTable(best.delimiter, MAX_ROW_COUNT + 1);
}
