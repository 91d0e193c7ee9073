import { expect, it } from 'vitest';
import { parseDecimal } from './parseDecimal';

it.each([
  ['120.5', 120.5],
  ['120,5', 120.5],
  ['$1,204.50', 1204.5],
  ['1 204,50', 1204.5],
  ['1.204,50', 1204.5],
  ['0,285', 0.285],
  ['.5', 0.5],
  ['120,468', 120_468],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it('reads three digits after a comma as decimals where the comma is the decimal separator', () => {
  expect(parseDecimal('120,468', ',')).toBe(120.468);
});

it.each(['', 'abc', '1,2,3', '1e5', '12 gal'])('returns undefined for "%s"', (text) => {
  expect(parseDecimal(text)).toBeUndefined();
});
