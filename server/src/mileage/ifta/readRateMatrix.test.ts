import { expect, it } from 'vitest';
import { readRateMatrix } from './readRateMatrix';

const MATRIX = [
  '1st Quarter 2027,,,,,,',
  ',,Gasoline,Special,Propane,LNG,CNG',
  ',,,Diesel,,,',
  'OREGON ,U.S.,$-,$-,$-,$-,$-',
  'VIRGINIA #19,U.S.,$ 0.3000 ,$ 0.3400 ,$-,$-,$-',
  ',Can,$ 0.1100 ,$ 0.1200 ,$-,$-,$-',
  'VIRGINIA SurChg #19,U.S.,$ 0.1000 ,$ 0.1500 ,$-,$-,$-',
].join('\r\n');

it('reads base rates and surcharges from the US rows', () => {
  const { quarter, rates } = readRateMatrix(MATRIX, '2027-04-02');

  expect(quarter).toBe('2027-Q1');
  expect(rates.filter(({ fuelType }) => fuelType === 'diesel')).toMatchObject([
    { jurisdiction: 'OR', ratePerGallon: 0 },
    { jurisdiction: 'VA', ratePerGallon: 0.34, surchargePerGallon: 0.15, isProvisional: false },
  ]);
});

it("marks a matrix from before the quarter's last month as provisional", () => {
  expect(readRateMatrix(MATRIX, '2027-01-08').rates[0].isProvisional).toBe(true);
});

it('names the line of an unknown jurisdiction', () => {
  expect(() => readRateMatrix(MATRIX.replace('OREGON', 'OREGANO'), '2027-04-02')).toThrow('line 4');
});

it.each(['VIRGINIA 02/01/27', 'VIRGINIA (02/01 - 03/31)'])(
  'reads "%s" as a second rate that keeps the surcharge',
  (label) => {
    const { rates } = readRateMatrix(`${MATRIX}\r\n${label},U.S.,$-,$ 0.5000,$-,$-,$-`, '2027-04-02');

    expect(rates.filter(({ jurisdiction, fuelType }) => jurisdiction === 'VA' && fuelType === 'diesel')).toMatchObject([
      { effectiveFrom: '2027-01-01', ratePerGallon: 0.34 },
      { effectiveFrom: '2027-02-01', ratePerGallon: 0.5, surchargePerGallon: 0.15 },
    ]);
  },
);
