import {
  compareText,
  FUEL_TYPES,
  getQuarter,
  getQuarterRange,
  groupBy,
  parseDecimal,
  ratePerGallonSchema,
  RefusalError,
  type FuelType,
  type IftaRate,
} from '@dutyline/core';
import { normalizeName, parseJurisdiction } from '../../infrastructure/table-files/cellValues';
import type { TableRecord } from '../../infrastructure/table-files/findTable';
import { parseDate } from '../../infrastructure/table-files/parseDate';
import { readCsvTable } from '../../infrastructure/table-files/readCsvTable';

/** The matrix writes "Special Diesel" on two rows. */
const HEADER_BY_FUEL_TYPE: Record<FuelType, RegExp> = {
  diesel: /^special/i,
  gasoline: /^gasoline/i,
  propane: /^propane/i,
  lng: /^lng/i,
  cng: /^cng/i,
};
/** IFTA makes a matrix final in the first days of the quarter's last month. */
const FINAL_DAY_OF_MONTH = '07';
const LABEL_DATE_PATTERN = /\d{4}-\d\d-\d\d|\d\d?\/\d\d?(\/\d{2,4})?/g;

interface MatrixRow extends TableRecord {
  jurisdiction: string;
  effectiveFrom: string;
  isSurcharge: boolean;
}

function scoreHeader(cells: string[]): number {
  return Object.values(HEADER_BY_FUEL_TYPE).filter((pattern) => cells.some((cell) => pattern.test(cell))).length;
}

function refuseMatrix(reason: string): never {
  throw new RefusalError('invalid_rate_matrix', reason);
}

/** "$-" means that the jurisdiction does not tax that fuel through IFTA, as with diesel in Oregon. */
function parseRate({ cells, lineNumber }: TableRecord, columnIndex: number): number {
  const text = cells[columnIndex] ?? '';
  const rate = /^\$?\s*-$/.test(text) ? 0 : parseDecimal(text, ',');
  return (
    ratePerGallonSchema.safeParse(rate).data ?? refuseMatrix(`line ${lineNumber}: "${text}" is not a rate per gallon`)
  );
}

/** Reads a label such as "VIRGINIA SurChg #19", "OHIO 10/04/26" or "OHIO (10/01 - 10/03)". */
function parseLabel(record: TableRecord, label: string, quarter: string): MatrixRow {
  const [dateText] = label.match(LABEL_DATE_PATTERN) ?? [];
  const name = label.replace(LABEL_DATE_PATTERN, '').replace(/surchg|#\d+|\b(eff(ective)?|from|to)\b/gi, '');
  const jurisdiction = parseJurisdiction(name);

  let effectiveFrom: string | undefined = getQuarterRange(quarter).firstDate;
  if (dateText)
    effectiveFrom = parseDate(dateText, 'monthFirst') ?? parseDate(`${dateText}/${quarter.slice(0, 4)}`, 'monthFirst');
  if (!jurisdiction || !effectiveFrom || getQuarter(effectiveFrom) !== quarter)
    refuseMatrix(`line ${record.lineNumber}: "${label}" must name a jurisdiction, and no date outside ${quarter}`);
  return { ...record, jurisdiction, effectiveFrom, isSurcharge: /surchg/i.test(label) };
}

/** Lists the US dollar rows, oldest first. */
function listMatrixRows(records: TableRecord[], quarter: string): MatrixRow[] {
  const rowByKey = new Map<string, MatrixRow>();
  for (const record of records) {
    const currencyIndex = record.cells.findIndex((cell) => normalizeName(cell) === 'us');
    const label = record.cells[currencyIndex - 1];
    if (label === undefined) continue;
    const row = parseLabel(record, label, quarter);
    const key = `${row.jurisdiction} ${row.effectiveFrom} ${row.isSurcharge}`;
    if (rowByKey.has(key)) refuseMatrix(`line ${record.lineNumber}: "${label}" is repeated without a later date`);
    rowByKey.set(key, row);
  }
  return [...rowByKey.values()].sort((left, right) => compareText(left.effectiveFrom, right.effectiveFrom));
}

/** Reads IFTA's rate matrix. A jurisdiction gets one rate for each date on which its rate or its surcharge starts. */
export function readRateMatrix(text: string, today: string): { quarter: string; rates: IftaRate[] } {
  const { header, records } = readCsvTable(text, scoreHeader);
  if (scoreHeader(header) < FUEL_TYPES.length) refuseMatrix('the header row with the fuel types is missing');
  const [, quarterNumber, year] =
    /([1-4])(?:st|nd|rd|th)\s+quarter\s+(20\d\d)/i.exec(text) ??
    refuseMatrix('a title such as "3rd Quarter 2026" is missing');
  const quarter = `${year}-Q${quarterNumber}`;
  const isProvisional = today < getQuarterRange(quarter).lastDate.slice(0, 8) + FINAL_DAY_OF_MONTH;

  const rates: IftaRate[] = [];
  for (const [jurisdiction, rows] of groupBy(listMatrixRows(records, quarter), (row) => row.jurisdiction)) {
    for (const effectiveFrom of new Set(rows.map((row) => row.effectiveFrom))) {
      const startedRows = rows.filter((row) => row.effectiveFrom <= effectiveFrom);
      const surchargeRow = startedRows.findLast(({ isSurcharge }) => isSurcharge);
      const baseRow =
        startedRows.findLast(({ isSurcharge }) => !isSurcharge) ??
        refuseMatrix(`${jurisdiction} has a surcharge but no rate`);
      for (const fuelType of FUEL_TYPES) {
        const columnIndex = header.findIndex((cell) => HEADER_BY_FUEL_TYPE[fuelType].test(cell));
        const ratePerGallon = parseRate(baseRow, columnIndex);
        const surchargePerGallon = surchargeRow ? parseRate(surchargeRow, columnIndex) : 0;
        rates.push({ jurisdiction, fuelType, effectiveFrom, isProvisional, ratePerGallon, surchargePerGallon });
      }
    }
  }
  if (rates.length === 0) refuseMatrix('the file has no "U.S." rows');
  return { quarter, rates };
}
