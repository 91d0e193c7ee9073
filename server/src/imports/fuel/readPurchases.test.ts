import { importOptionsSchema } from '@dutyline/core';
import { describe, expect, it } from 'vitest';
import { readCsvTable } from '../../infrastructure/table-files/readCsvTable';
import { createHeaderScorer, mapColumns } from '../columns/mapColumns';
import { mapRows } from '../columns/MappedRow';
import { FUEL_COLUMN_RULES } from './fuelColumns';
import { readPurchases } from './readPurchases';

const HEADER = 'Date,Unit,State,Gallons,Amount';

/** Returns each row's purchase, or the reason for which it is skipped. */
function readRows(text, chosenOptions = {}) {
  const options = importOptionsSchema.parse(chosenOptions);
  const table = readCsvTable(text, createHeaderScorer(FUEL_COLUMN_RULES));
  const mappedTable = mapRows(table, mapColumns(table, FUEL_COLUMN_RULES, options.columns).columns);
  const { results } = readPurchases(mappedTable, options, '2027-01-08');
  return [...results, ...mappedTable.skippedRows].map((result) => result.reason ?? result);
}

const readProduct = (product, header = 'Product', options = {}) =>
  readRows(`${HEADER},${header}\n2026-08-13,204,IL,10,40,${product}`, options)[0];

it.each([
  ['the template', `${HEADER}\n2026-08-13,204,IL,120.5,1450.25`],
  ['semicolons and decimal commas', 'DATE;UNIT;STATE;GALLONS;AMOUNT\r\n13.08.2026;204;il;120,500;1.450,25'],
  [
    'tabs, a title row and empty rows',
    '\ufeffFuel for August\n\ndate\tunit\tstate\tgallons\tamount\n\t\t\t\t\nAug 13, 2026\t204\tIllinois\t120.5\t$1,450.25\n',
  ],
  ["a spreadsheet's serial date", `${HEADER}\n46247,204,IL,120.5,1450.25`],
  ['a US date with a time', `${HEADER}\n8/13/26 14:05,204, IL ,120.5, "$1,450.25"`],
  ['a header that repeats', `${HEADER}\n2026-08-13,204,IL,120.5 gal,1450.25\n${HEADER}`],
  [
    "a person's own headers",
    'Date,Truck #,State,Gallons,Total,Driver,Notes\n8/13/2026,204,IL,120.5,1450.25,J. Cash,Full tank',
  ],
  [
    "WEX's headers",
    'Transaction Date,Post Date,Custom Vehicle/Asset ID,Units,Unit of Measure,Unit Cost,Total Fuel Cost,Net Cost,Product,Product Description,Merchant State / Province\n08/13/2026,08/14/2026,204,120.5,GA,3.9,1450.25,1440,019,Diesel,IL',
  ],
])('reads %s', (_name, text) => {
  expect(readRows(text)).toMatchObject([{ date: '2026-08-13', jurisdiction: 'IL', gallons: 120.5, amount: 1450.25 }]);
});

it.each([
  ['ambiguous_date', '3/8/2026,204,IL,100,380'],
  ['future_date', '10/15/2062,204,IL,100,380'],
  ['invalid_amount', '2026-08-13,204,IL,100,'],
  ['invalid_quantity', '2026-08-13,204,IL,,380'],
  ['total_row', 'Total,,,120,$450.00'],
  ['column_count', '2026-08-13,204,IL,100,1,380.00'],
])('skips a row with the reason %s', (reason, row) => {
  expect(readRows(`${HEADER}\n${row}`)).toEqual([reason]);
});

it('reads a date that fits both orders in the chosen one', () => {
  expect(readRows(`${HEADER}\n3/8/2026,204,IL,100,380`, { dateOrder: 'dayFirst' })).toMatchObject([
    { date: '2026-08-03' },
  ]);
});

it.each(['-100,-400', '(100),($400.00)', '100,400.00-'])('reads %s as a refund', (values) => {
  expect(readRows(`${HEADER}\n2026-08-13,204,IL,${values}`)).toMatchObject([{ isRefund: true, gallons: 100 }]);
});

it("adds Comdata's two diesel grades and ignores its tractor total", () => {
  const text =
    'Transaction Date,Truck Stop State,Number of Tractor Gallons,Number 1 Fuel Gallons,#2 Diesel Gallons,#2 Diesel Cost\n08/03/2026,MN,158,50,100,$380';

  expect(readRows(text)).toMatchObject([{ date: '2026-08-03', gallons: 150 }]);
});

describe('the product', () => {
  it.each([
    'DEFD',
    'Diesel Exhaust Fluid',
    'ULSR',
    'Reefer diesel',
    'CAT Scale',
    'Cash advance',
    'Dyed Diesel',
    'Off-road diesel',
    'Diesel additive',
  ])('%s is not fuel', (product) => {
    expect(readProduct(product)).toBe('not_fuel');
  });

  it.each([
    ['Ultra Low Sulfur Diesel #2', 'diesel'],
    ['Unleaded 87', 'gasoline'],
    ['Fuel', undefined],
  ])('%s has the fuel type %s', (product, fuelType) => {
    expect(readProduct(product, 'Description')).toMatchObject({ fuelType, gallons: 10 });
  });

  it.each(['Diesel 911', 'Diesel engine oil', 'Widget'])('%s is asked for', (product) => {
    expect(readProduct(product)).toBe('unknown_product');
  });

  it("follows the user's answer", () => {
    expect(readProduct('D2X', 'Product', { products: { D2X: 'diesel' } })).toMatchObject({ fuelType: 'diesel' });
  });
});

describe('a column with an unknown header', () => {
  it.each([
    ['What', 'Reefer'],
    ['Sold by', 'L'],
    ['Remark', 'Voided'],
    ['Tax exempt?', 'Y'],
  ])('%s with the value %s stops the row', (header, value) => {
    expect(readProduct(value, header)).toBe('unclear_column');
  });

  it('is read as the field that the user chooses', () => {
    expect(readProduct('Reefer', 'What', { columns: { 5: 'product' } })).toBe('not_fuel');
  });
});

describe('a quantity', () => {
  const readOntarioRow = (headers, values, options?) =>
    readRows(`Date,State,Amount,${headers}\n2026-08-13,ON,600,${values}`, options)[0];

  it.each([
    ['Qty,Currency', '378.541,CAD/Litres'],
    ['Quantity,Unit of Measure', '378.541,L'],
    ['Gallons,Liters', ',378.541'],
    ['Quantity', '378.541 L'],
  ])('under %s is converted from litres', (headers, values) => {
    expect(readOntarioRow(headers, values)).toMatchObject({ gallons: 100 });
  });

  it('without a unit is asked for in Canada', () => {
    expect(readOntarioRow('Quantity,Currency', '450,CAD')).toBe('missing_quantity_unit');
  });

  it('in kilograms is refused', () => {
    expect(readOntarioRow('Quantity,UOM', '450,kg')).toBe('unknown_quantity_unit');
  });
});
