import { expect, it } from 'vitest';
import { convertReceiptToDocument } from './convertReceiptToDocument';

it.each([
  ['Crossroads Fuel', 'Crossroads Fuel · KY'],
  ['Crossroads Fuel, Franklin, KY', 'Crossroads Fuel, Franklin, KY'],
])('names the state once for the seller "%s"', (seller, expectedNote) => {
  expect(convertReceiptToDocument({ seller, jurisdiction: 'KY' }, null).note).toBe(expectedNote);
});
