import { expect, it } from 'vitest';
import { readPurchases } from './readPurchases';

const readRows = (text, dateOrder?) => readPurchases(text, dateOrder).map(({ purchase }) => purchase);
const HEADER = 'Date,Unit,State,Gallons,Amount';

it.each([
  ['the template', `${HEADER}\n2026-08-13,204,IL,120.5,1450.25`],
  ['semicolons and decimal commas', 'DATE;UNIT;STATE;GALLONS;AMOUNT\r\n13.08.2026;204;il;120,500;1.450,25'],
  [
    'tabs, a title row and empty rows',
    '\ufeffFuel for August\n\ndate\tunit\tstate\tgallons\tamount\n\t\t\t\t\nAug 13, 2026\t204\tIllinois\t120.5\t$1,450.25\n',
  ],
  ["a spreadsheet's serial date", `${HEADER}\n46247,204,IL,120.5,1450.25`],
  ['a US date with a time', `${HEADER}\n8/13/26 14:05,204, IL ,120.5,"$1,450.25"`],
])('reads %s', (_name, text) => {
  expect(readRows(text)).toMatchObject([
    { date: '2026-08-13', unit: '204', jurisdiction: 'IL', gallons: 120.5, amount: 1450.25, fuelType: 'diesel' },
  ]);
});

it('skips a date that fits both orders until the order is chosen', () => {
  const text = `${HEADER}\n3/8/2026,204,IL,100,380`;

  expect([...readRows(text), ...readRows(text, 'dayFirst')]).toMatchObject(['ambiguous_date', { date: '2026-08-03' }]);
});

it('skips DEF and reefer fuel in an EFS file', () => {
  expect(readRows('Tran Date,State/ Prov,Item,Qty,Amt\n2026-08-13,IL,DEFD,3,12\n2026-08-13,IL,ULSR,30,100')).toEqual([
    'not_fuel',
    'not_fuel',
  ]);
});

it('converts litres', () => {
  expect(
    readRows('Tran Date,State/ Prov,Item,Qty,Amt,Currency\n2026-08-13,ON,ULSD,378.541,600,CAD/Litres'),
  ).toMatchObject([{ gallons: 100 }]);
});

it("adds Comdata's two diesel grades and ignores its tractor total", () => {
  const text =
    'Transaction Date,Truck Stop State,Number of Tractor Gallons,Number 1 Fuel Gallons,#2 Diesel Gallons,#2 Diesel Cost\n08/03/2026,MN,158,50,100,$380';

  expect(readRows(text)).toMatchObject([{ date: '2026-08-03', gallons: 150 }]);
});

it('reports a paid row without a quantity', () => {
  expect(readRows(`${HEADER}\n2026-08-13,204,IL,,380`)).toEqual(['invalid_quantity']);
});
