import {
  FUEL_TYPES,
  getQuarterRange,
  parseDecimal,
  ratePerGallonSchema,
  RefusalError,
  type FuelType,
  type IftaRate,
} from '@dutyline/core';
import { normalizeName, parseJurisdiction, readCsv, type CsvRecord } from '../../infrastructure/csv/readCsv';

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

function isHeader(cells: string[]): boolean {
  return Object.values(HEADER_BY_FUEL_TYPE).every((pattern) => cells.some((cell) => pattern.test(cell)));
}

function refuseMatrix(reason: string): never {
  throw new RefusalError('invalid_rate_matrix', reason);
}

/** "$-" means that the jurisdiction does not tax that fuel through IFTA, as with diesel in Oregon. */
function parseRate({ cells, lineNumber }: CsvRecord, columnIndex: number): number {
  const text = cells[columnIndex] ?? '';
  const rate = /^\$?\s*-$/.test(text) ? 0 : parseDecimal(text, ',');
  return (
    ratePerGallonSchema.safeParse(rate).data ?? refuseMatrix(`line ${lineNumber}: "${text}" is not a rate per gallon`)
  );
}

/** Reads the US dollar rows of IFTA's rate matrix. */
export function readRateMatrix(text: string, today: string): { quarter: string; rates: IftaRate[] } {
  const records = readCsv(text, isHeader)?.records ?? [];
  const header =
    records.find(({ cells }) => isHeader(cells)) ?? refuseMatrix('the header row with the fuel types is missing');
  const [, quarterNumber, year] =
    /([1-4])(?:st|nd|rd|th)\s+quarter\s+(20\d\d)/i.exec(text) ??
    refuseMatrix('a title such as "3rd Quarter 2026" is missing');
  const quarter = `${year}-Q${quarterNumber}`;
  const { firstDate: effectiveFrom, lastDate } = getQuarterRange(quarter);
  const isProvisional = today < lastDate.slice(0, 8) + FINAL_DAY_OF_MONTH;

  const baseRows = new Map<string, CsvRecord>();
  const surchargeRows = new Map<string, CsvRecord>();
  for (const record of records) {
    const label = record.cells[record.cells.findIndex((cell) => normalizeName(cell) === 'us') - 1];
    if (label === undefined) continue;
    const code = parseJurisdiction(label.replace(/surchg|#\d+/gi, ''));
    const rows = /surchg/i.test(label) ? surchargeRows : baseRows;
    if (!code || rows.has(code))
      refuseMatrix(`line ${record.lineNumber}: the jurisdiction "${label}" is unknown or repeated`);
    rows.set(code, record);
  }
  if (baseRows.size === 0) refuseMatrix('the file has no "U.S." rows');

  const rates = FUEL_TYPES.flatMap((fuelType) => {
    const columnIndex = header.cells.findIndex((cell) => HEADER_BY_FUEL_TYPE[fuelType].test(cell));
    return [...baseRows].map(([jurisdiction, row]) => {
      const surchargeRow = surchargeRows.get(jurisdiction);
      return {
        jurisdiction,
        fuelType,
        effectiveFrom,
        isProvisional,
        ratePerGallon: parseRate(row, columnIndex),
        surchargePerGallon: surchargeRow ? parseRate(surchargeRow, columnIndex) : 0,
      };
    });
  });
  return { quarter, rates };
}
