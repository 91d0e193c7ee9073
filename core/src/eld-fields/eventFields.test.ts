import { expect, it } from 'vitest';
import { formatFileMiles, formatFileVehicle } from './eventFields';

it('writes only completed miles', () => {
  expect(formatFileMiles(120.9)).toBe('120');
});

it.each([
  [true, '1FUJGHDV0CLBP8834'],
  [false, '-1FUJGHDV0CLBP8834'],
])('writes a VIN with isVinFromEngine %s as %s', (isVinFromEngine, expectedVin) => {
  expect(formatFileVehicle({ unitNumber: '204', vin: '1FUJGHDV0CLBP8834', isVinFromEngine })).toEqual([
    '204',
    expectedVin,
  ]);
});
