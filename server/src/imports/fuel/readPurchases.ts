import {
  addMonths,
  amountSchema,
  gallonsSchema,
  type DecimalSeparator,
  type FuelType,
  type ImportOptions,
  type ImportPreview,
  type ProductUse,
  type ReceiptFields,
  type SkippedRow,
} from '@dutyline/core';
import { parseBoolean, parseJurisdiction, truncateText } from '../../infrastructure/table-files/cellValues';
import { detectDateOrder, parseDate } from '../../infrastructure/table-files/parseDate';
import { normalizeHeader } from '../columns/mapColumns';
import { isSkipped, type MappedRow, type MappedTable } from '../columns/MappedRow';
import { classifyProductCells, classifyStatus } from './fuelWords';
import { readAmount, readQuantity } from './readQuantities';

const MAX_TEXT_LENGTH = 120;
/** IFTA records are kept for four years after filing. An older date is a typing error. */
const MAX_AGE_MONTHS = 72;
/** Comdata's and WEX's files, which these headers identify, have the month first. */
const MONTH_FIRST_HEADERS = ['2dieselgallons', 'customvehicleassetid'];

/** A row of a fuel file. Its quantities are positive, also for a refund. */
export interface Purchase extends Pick<ReceiptFields, 'date' | 'jurisdiction' | 'gallons' | 'amount' | 'seller'> {
  row: MappedRow;
  /** Undefined when it is the truck's. */
  fuelType: FuelType | undefined;
  litres?: number;
  isRefund: boolean;
}

interface ReadContext extends ImportOptions {
  decimalSeparator: DecimalSeparator;
  today: string;
  earliestDate: string;
  useByProduct: Map<string, ProductUse | undefined>;
}

function getProductText(row: MappedRow): string {
  return truncateText(row.getText('product'), MAX_TEXT_LENGTH);
}

function readStatus(row: MappedRow): ReturnType<typeof classifyStatus> {
  const text = row.getText('status');
  const isFlagged = parseBoolean(text);
  if (isFlagged) return 'cancelled';
  const status = text === '' || isFlagged === false ? 'valid' : classifyStatus(text);
  return status === 'valid' ? (classifyStatus(row.getText('product')) ?? status) : status;
}

function readDate(row: MappedRow, { dateOrder, today, earliestDate }: ReadContext): string | SkippedRow {
  const text = row.getText('date');
  const date = parseDate(text, dateOrder);
  if (!date && !dateOrder && parseDate(text, 'dayFirst')) return row.buildSkip('ambiguous_date', 'date');
  if (!date || date < earliestDate) return row.buildSkip('invalid_date', 'date');
  return date > today ? row.buildSkip('future_date', 'date') : date;
}

function readPurchase(row: MappedRow, context: ReadContext): Purchase | SkippedRow {
  const product = context.useByProduct.get(getProductText(row));
  if (product === 'notFuel') return row.buildSkip('not_fuel', 'product');
  if (!product) return row.buildSkip('unknown_product', 'product');
  const status = readStatus(row);
  if (!status) return row.buildSkip('unknown_status', 'status');
  const jurisdiction = parseJurisdiction(row.getText('jurisdiction'));
  if (!jurisdiction) return row.buildSkip('unknown_jurisdiction', 'jurisdiction');
  const quantity = readQuantity(row, context.decimalSeparator, jurisdiction, context.quantityUnit);
  if (isSkipped(quantity)) return quantity;

  const signedAmount = readAmount(row, context.decimalSeparator);
  const isRefund = status === 'refund' || quantity.gallons < 0 || (signedAmount ?? 0) < 0;
  const gallons = Math.abs(quantity.gallons);
  const amount = Math.abs(signedAmount ?? NaN);
  if (status === 'cancelled' && !isRefund) return row.buildSkip('cancelled');
  if (gallons === 0 && (signedAmount ?? 0) === 0) return row.buildSkip('not_fuel');
  if (!isRefund && !gallonsSchema.safeParse(gallons).success) return row.buildSkip('invalid_quantity');
  if (!amountSchema.safeParse(amount).success) return row.buildSkip('invalid_amount', 'amount');
  const date = readDate(row, context);
  if (typeof date !== 'string') return date;

  let fuelType = product === 'truckFuel' ? undefined : product;
  if (row.getText('dieselGallons') !== '') fuelType = 'diesel';
  const seller = truncateText(row.listCells('seller').join(', '), MAX_TEXT_LENGTH);
  return { row, date, jurisdiction, gallons, litres: quantity.litres, amount, fuelType, seller, isRefund };
}

/** Reads the mapped columns of a fuel file. Every other column, such as a licence number, is discarded. */
export function readPurchases(
  { header, rows, decimalSeparator }: MappedTable,
  options: ImportOptions,
  today: string,
): { results: (Purchase | SkippedRow)[]; unknownProducts: ImportPreview['unknownProducts'] } {
  const chosenUses = new Map(Object.entries(options.products));
  const useByProduct: ReadContext['useByProduct'] = new Map();
  const unknownProducts: ImportPreview['unknownProducts'] = [];
  for (const row of rows) {
    const text = getProductText(row);
    if (useByProduct.has(text)) continue;
    const use = classifyProductCells(row.listCells('product'));
    useByProduct.set(text, use ?? chosenUses.get(text));
    if (!use) unknownProducts.push({ text, use: chosenUses.get(text) });
  }

  const isMonthFirst = header.some((name) => MONTH_FIRST_HEADERS.includes(normalizeHeader(name)));
  const detectedOrder = detectDateOrder(rows.map((row) => row.getText('date')));
  const dateOrder = detectedOrder ?? options.dateOrder ?? (isMonthFirst ? 'monthFirst' : undefined);
  const context = {
    ...options,
    dateOrder,
    decimalSeparator,
    today,
    earliestDate: addMonths(today, -MAX_AGE_MONTHS),
    useByProduct,
  };
  return { results: rows.map((row) => readPurchase(row, context)), unknownProducts };
}
