import { findTable, type HeaderScorer, type Table } from './findTable';
import { readCsvTable } from './readCsvTable';
import { isWorkbook, readWorkbook } from './readWorkbook';

export interface TableFile {
  table: Table;
  /** Empty for CSV. The first is that of `table`. */
  sheetNames: string[];
}

/** Reads a CSV file, or the sheet of a workbook that has `sheetName` or else the best header. */
export async function readTableFile(bytes: Buffer, scoreHeader: HeaderScorer, sheetName?: string): Promise<TableFile> {
  if (!isWorkbook(bytes)) return { table: readCsvTable(bytes.toString(), scoreHeader), sheetNames: [] };

  const sheets = (await readWorkbook(bytes)).map(({ name, records }) => ({
    name,
    table: findTable(records, '.', scoreHeader),
  }));
  const [bestSheet] = [...sheets].sort((left, right) => right.table.score - left.table.score);
  const sheet = sheets.find(({ name }) => name === sheetName) ?? bestSheet;
  if (!sheet) return { table: findTable([], '.', scoreHeader), sheetNames: [] };
  const otherNames = sheets.filter((other) => other !== sheet).map(({ name }) => name);
  return { table: sheet.table, sheetNames: [sheet.name, ...otherNames] };
}
