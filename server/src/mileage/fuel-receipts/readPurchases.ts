import {
  amountSchema,
  gallonsSchema,
  LITRES_PER_GALLON,
  parseDecimal,
  receiptFieldsSchema,
  RefusalError,
  type DecimalSeparator,
  type FuelType,
  type ReceiptFields,
  type SkipReason,
} from '@dutyline/core';
import { detectDateOrder, parseDate, type DateOrder } from '../../infrastructure/csv/parseDate';
import { normalizeName, parseJurisdiction, readCsv } from '../../infrastructure/csv/readCsv';

/** The headers of EFS, Comdata and Dutyline's template, after `normalizeName`. */
const HEADERS = {
  date: ['date', 'trandate', 'transactiondate'],
  jurisdiction: ['state', 'jurisdiction', 'stateprov', 'stateprovince', 'truckstopstate'],
  gallons: ['gallons', 'qty', 'quantity', '2dieselgallons'],
  litres: ['litres', 'liters'],
  amount: ['amount', 'amt', '2dieselcost'],
  // Comdata's tractor total includes DEF, so its two diesel grades are added instead.
  otherDieselGallons: ['number1fuelgallons'],
  otherDieselAmount: ['number1fuelcost'],
  unit: ['unit', 'unitnumber', 'truck'],
  product: ['fueltype', 'item'],
  currency: ['currency'],
  seller: ['seller', 'locationname', 'truckstopname'],
  city: ['city', 'truckstopcity'],
  invoice: ['invoice', 'transactionnumber'],
  cancelFlag: ['cancelflag'],
};
type Column = keyof typeof HEADERS;

const PRODUCT_PATTERNS: [RegExp, FuelType | null][] = [
  [/^(def|rfr|ulsr)|reefer|exhaust/, null],
  [/^(ulsd|dsl|$)|diesel/, 'diesel'],
  [/^(gas|unl)/, 'gasoline'],
  [/^(propane|lpg)/, 'propane'],
  [/^lng/, 'lng'],
  [/^cng/, 'cng'],
];

interface Purchase extends Omit<ReceiptFields, 'vehicleId'> {
  unit: string;
  invoice: string;
}

function findColumnIndex(header: string[], column: Column): number {
  return header.findIndex((cell) => HEADERS[column].includes(normalizeName(cell)));
}

function isHeader(cells: string[]): boolean {
  const hasColumn = (column: Column): boolean => findColumnIndex(cells, column) >= 0;
  return (
    hasColumn('date') &&
    hasColumn('jurisdiction') &&
    hasColumn('amount') &&
    (hasColumn('gallons') || hasColumn('litres'))
  );
}

function parsePurchase(
  getCell: (column: Column) => string,
  decimalSeparator: DecimalSeparator,
  dateOrder: DateOrder | undefined,
): Purchase | SkipReason {
  const getNumber = (column: Column): number => parseDecimal(getCell(column) || '0', decimalSeparator) ?? NaN;
  if (/^y/i.test(getCell('cancelFlag'))) return 'cancelled';

  const fuelType = PRODUCT_PATTERNS.find(([pattern]) => pattern.test(normalizeName(getCell('product'))))?.[1];
  if (fuelType === undefined) return 'unknown_product';
  const quantity = getNumber('gallons') + getNumber('otherDieselGallons');
  const isInLitres = quantity === 0 || /lit(re|er)/i.test(getCell('currency'));
  const gallons = Number(((quantity || getNumber('litres')) / (isInLitres ? LITRES_PER_GALLON : 1)).toFixed(3));
  const amount = Number((getNumber('amount') + getNumber('otherDieselAmount')).toFixed(2));
  if (fuelType === null || (gallons === 0 && amount === 0)) return 'not_fuel';
  if (!gallonsSchema.safeParse(gallons).success) return 'invalid_quantity';

  if (!amountSchema.safeParse(amount).success) return 'invalid_amount';
  const date = parseDate(getCell('date'), dateOrder);
  if (!date) return !dateOrder && parseDate(getCell('date'), 'monthFirst') ? 'ambiguous_date' : 'invalid_date';
  const jurisdiction = parseJurisdiction(getCell('jurisdiction'));
  if (!jurisdiction) return 'unknown_jurisdiction';

  const seller = receiptFieldsSchema.shape.seller
    .catch('')
    .parse([getCell('seller'), getCell('city')].filter(Boolean).join(', ').slice(0, 120));
  return {
    date,
    jurisdiction,
    gallons,
    amount,
    fuelType,
    seller,
    photoKey: null,
    unit: getCell('unit'),
    invoice: getCell('invoice'),
  };
}

/** Reads a fuel card file by header name. Every other column, such as a licence number, is discarded. */
export function readPurchases(
  text: string,
  chosenDateOrder: DateOrder | undefined,
): { lineNumber: number; purchase: Purchase | SkipReason }[] {
  const { records = [], decimalSeparator = '.' } = readCsv(text, isHeader) ?? {};
  const [header, ...rows] = records.slice(records.findIndex(({ cells }) => isHeader(cells)));
  if (!header)
    throw new RefusalError(
      'unknown_fuel_file',
      'the file needs a header row with date, state, gallons or litres, and amount',
    );

  const indexByColumn = new Map(
    (Object.keys(HEADERS) as Column[]).map((column) => [column, findColumnIndex(header.cells, column)]),
  );
  const getCell = (cells: string[], column: Column): string => cells[indexByColumn.get(column) ?? -1] ?? '';
  const isComdata = indexByColumn.get('otherDieselGallons') !== -1;
  const dateOrder =
    detectDateOrder(rows.map(({ cells }) => getCell(cells, 'date'))) ??
    chosenDateOrder ??
    (isComdata ? 'monthFirst' : undefined);

  return rows.map(({ lineNumber, cells }) => {
    // An unquoted delimiter within a value shifts every later column.
    const isShifted = cells.slice(header.cells.length).some(Boolean);
    return {
      lineNumber,
      purchase: isShifted
        ? 'column_count'
        : parsePurchase((column) => getCell(cells, column), decimalSeparator, dateOrder),
    };
  });
}
