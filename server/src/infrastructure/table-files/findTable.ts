import { RefusalError, type DecimalSeparator } from '@dutyline/core';

/** The most non-empty rows that a file can have. */
export const MAX_ROW_COUNT = 20_000;
const MAX_COLUMN_COUNT = 500;
/** The header is among the first non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 20;

export interface TableRecord {
  lineNumber: number;
  cells: string[];
}

export interface Table {
  header: string[];
  /** The non-empty rows below the header. */
  records: TableRecord[];
  decimalSeparator: DecimalSeparator;
  /** Of several readings of one file, the one with the highest score is right. */
  score: number;
}

/** Returns how many cells of a row are known column names. */
export type HeaderScorer = (cells: string[]) => number;

/** A row with several known names is the header. Without one, it is the row with the most text cells. */
function scoreRow(cells: string[], scoreHeader: HeaderScorer): number {
  const knownCount = scoreHeader(cells);
  const textCount = cells.filter((cell) => /\p{L}/u.test(cell)).length;
  return knownCount > 1 ? MAX_COLUMN_COUNT + knownCount : textCount + knownCount / 2;
}

function cleanCell(cell: string): string {
  return cell.replace(/\s+/g, ' ').trim();
}

export function refuseLargeTable(): never {
  throw new RefusalError(
    'import_too_large',
    `a file must have at most ${MAX_ROW_COUNT} rows and ${MAX_COLUMN_COUNT} columns`,
  );
}

/** Finds the header among `records`, and drops the titles above it and its repeats on later pages. */
export function findTable(
  rawRecords: TableRecord[],
  decimalSeparator: DecimalSeparator,
  scoreHeader: HeaderScorer,
): Table {
  if (rawRecords.length > MAX_ROW_COUNT || rawRecords.some(({ cells }) => cells.length > MAX_COLUMN_COUNT))
    refuseLargeTable();
  const records = rawRecords.map(({ lineNumber, cells }) => ({ lineNumber, cells: cells.map(cleanCell) }));

  const scores = records.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => scoreRow(cells, scoreHeader));
  const score = Math.max(0, ...scores);
  const headerIndex = scores.indexOf(score);
  const header = records[headerIndex]?.cells ?? [];
  const isRepeatedHeader = ({ cells }: TableRecord): boolean => header.every((name, index) => name === cells[index]);
  return {
    header,
    records: records.slice(headerIndex + 1).filter((record) => !isRepeatedHeader(record)),
    decimalSeparator,
    score,
  };
}
