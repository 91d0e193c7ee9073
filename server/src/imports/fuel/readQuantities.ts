import {
  convertLitresToGallons,
  parseDecimal,
  sumBy,
  type DecimalSeparator,
  type ImportOptions,
  type SkippedRow,
} from '@dutyline/core';
import { normalizeName } from '../../infrastructure/table-files/cellValues';
import type { MappedRow } from '../columns/MappedRow';
import { parseQuantityUnit } from './fuelWords';

const CURRENCY_PATTERN = /\b(usd|cad|cdn|mxn)\b|\b(us|ca|c)(?=\$)/gi;
const QUANTITY_FIELDS = ['gallons', 'litres', 'quantity'] as const;
const EMPTY_OR_ZERO_PATTERN = /^[0.,]*$/;
/** Fuel is sold by the litre there. */
const METRIC_JURISDICTIONS = ['AB', 'BC', 'MB', 'NB', 'NL', 'NS', 'NT', 'NU', 'ON', 'PE', 'QC', 'SK', 'YT', 'MX', 'PR'];

/** Also reads an accountant's negative numbers, (12.50) and 12.50-. Returns NaN for any other text. */
function parseSignedNumber(text: string, decimalSeparator: DecimalSeparator): number {
  const digits = text.replace(CURRENCY_PATTERN, '').replace(/[\s$]/g, '');
  return parseDecimal(digits.replace(/^\((.*)\)$|^(.*)-$/, '-$1$2'), decimalSeparator) ?? NaN;
}

function sumCells(cells: string[], decimalSeparator: DecimalSeparator): number {
  return sumBy(cells, (cell) => parseSignedNumber(cell, decimalSeparator));
}

/** Returns undefined for an empty amount, and NaN for one that is not a number. */
export function readAmount(row: MappedRow, decimalSeparator: DecimalSeparator): number | undefined {
  const dieselCells = row.listCells('dieselAmount');
  const cells = dieselCells.length > 0 ? dieselCells : row.listCells('amount');
  return cells.length > 0 ? Number(sumCells(cells, decimalSeparator).toFixed(2)) : undefined;
}

/** The unit is the one in the cell, in the unit column, in the header, or else that of the country. */
export function readQuantity(
  row: MappedRow,
  decimalSeparator: DecimalSeparator,
  jurisdiction: string,
  chosenUnit: ImportOptions['quantityUnit'],
): { gallons: number; litres?: number } | SkippedRow {
  const dieselCells = row.listCells('dieselGallons');
  if (dieselCells.length > 0) return { gallons: Number(sumCells(dieselCells, decimalSeparator).toFixed(3)) };

  const field = QUANTITY_FIELDS.find((candidate) => !EMPTY_OR_ZERO_PATTERN.test(row.getText(candidate)));
  if (!field) return { gallons: 0 };
  const [digits = '', suffix = ''] = row.getText(field).split(/(\p{L}.*)/u);
  const quantity = parseSignedNumber(digits, decimalSeparator);
  if (Number.isNaN(quantity)) return row.buildSkip('invalid_quantity', field);

  const unitText = suffix || row.getText('quantityUnit').replace(CURRENCY_PATTERN, '');
  let unit = field === 'quantity' ? undefined : field;
  if (normalizeName(unitText) !== '') {
    unit = parseQuantityUnit(unitText);
    if (!unit) return row.buildSkip('unknown_quantity_unit', suffix ? field : 'quantityUnit');
  }
  unit ??= METRIC_JURISDICTIONS.includes(jurisdiction) ? chosenUnit : 'gallons';
  if (!unit) return row.buildSkip('missing_quantity_unit', field);
  return unit === 'litres'
    ? { gallons: convertLitresToGallons(quantity), litres: quantity }
    : { gallons: Number(quantity.toFixed(3)) };
}
