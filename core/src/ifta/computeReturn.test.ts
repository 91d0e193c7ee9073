import { expect, it } from 'vitest';
import { computeIftaReturn } from './computeReturn';

const buildActivity = (jurisdiction, fields, date = '2026-07-15') => ({
  fuelType: 'diesel',
  jurisdiction,
  date,
  ...fields,
});
const buildRate = (jurisdiction, ratePerGallon, fields = {}) => ({
  jurisdiction,
  fuelType: 'diesel',
  effectiveFrom: '2026-07-01',
  ratePerGallon,
  surchargePerGallon: 0,
  isProvisional: false,
  ...fields,
});

it('divides by the MPG as rounded to two decimals', () => {
  const { mpg, jurisdictions } = computeIftaReturn([buildActivity('IL', { miles: 20_000, gallons: 3000 })], []);

  expect(mpg).toBe(6.67);
  expect(jurisdictions[0].taxableGallons).toBe(2999);
});

it('rounds a half cent away from zero, for a credit too', () => {
  const { jurisdictions } = computeIftaReturn(
    [buildActivity('AR', { miles: 5 }), buildActivity('OK', { gallons: 1 })],
    [buildRate('AR', 0.285), buildRate('OK', 0.285)],
  );

  expect(jurisdictions.map(({ taxDue }) => taxDue)).toEqual([0.29, -0.29]);
});

it('charges a surcharge on taxable gallons whatever was bought', () => {
  const { totalTax } = computeIftaReturn(
    [buildActivity('KY', { miles: 600, gallons: 100 })],
    [buildRate('KY', 0.22, { surchargePerGallon: 0.105 })],
  );

  expect(totalTax).toBe(10.5);
});

it('counts exempt and non-member miles toward the MPG only', () => {
  const result = computeIftaReturn(
    [buildActivity('MA', { miles: 500, exemptMiles: 200, gallons: 100 }), buildActivity('DC', { miles: 100 })],
    [buildRate('MA', 0.24)],
  );

  expect(result).toMatchObject({
    mpg: 6,
    jurisdictions: [
      { code: 'DC', taxDue: 0 },
      { code: 'MA', taxableGallons: 50 },
    ],
  });
});

it('marks the tax as missing without a rate', () => {
  expect(computeIftaReturn([buildActivity('IL', { miles: 600, gallons: 100 })], [])).toMatchObject({
    totalTax: null,
    jurisdictions: [{ taxableGallons: 100, taxDue: null }],
  });
});

it('has no MPG, and no NaN, for miles without fuel', () => {
  expect(computeIftaReturn([buildActivity('IL', { miles: 600 })], [buildRate('IL', 0.7)])).toMatchObject({
    mpg: null,
    totalTax: null,
    jurisdictions: [{ miles: 600, taxableGallons: null }],
  });
});

it('gives a rate that changes within the quarter a line of its own', () => {
  const activities = [
    buildActivity('OH', { miles: 600 }),
    buildActivity('OH', { miles: 600, gallons: 200 }, '2026-09-01'),
  ];

  const { jurisdictions } = computeIftaReturn(activities, [
    buildRate('OH', 0.47),
    buildRate('OH', 0.1, { effectiveFrom: '2026-08-01' }),
  ]);

  expect(jurisdictions.map(({ taxDue }) => taxDue)).toEqual([47, -10]);
});

it('computes each fuel type apart', () => {
  const { fuelTypes } = computeIftaReturn(
    [
      buildActivity('IL', { miles: 600, gallons: 100 }),
      buildActivity('IL', { fuelType: 'gasoline', miles: 90, gallons: 10 }),
    ],
    [],
  );

  expect(fuelTypes.map(({ mpg }) => mpg)).toEqual([6, 9]);
});

it('applies a rate from its first day', () => {
  const activities = [buildActivity('OH', { miles: 600, gallons: 100 }, '2026-07-01')];

  const { jurisdictions } = computeIftaReturn(activities, [buildRate('OH', 0.47)]);

  expect(jurisdictions).toMatchObject([{ rate: { ratePerGallon: 0.47 } }]);
});

it('counts miles without a jurisdiction toward the MPG', () => {
  const activities = [buildActivity('OH', { miles: 500, gallons: 100 }), buildActivity(null, { miles: 100 })];

  expect(computeIftaReturn(activities, []).mpg).toBe(6);
});
