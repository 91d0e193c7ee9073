import { csvTextSchema, iftaRoutes, listFilingProblems, vehicleRoutes } from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildDrive, ILLINOIS, postPositions, postReceipt } from '../support/positions';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
const Q4 = '2026-Q4';
const Q1 = '2027-Q1';
let manager, vehicle;

const getReport = (quarter = Q4) => manager.send(iftaRoutes.getReport, { query: { quarter } });
const listProblemKinds = async () => listFilingProblems(await getReport()).map(({ kind }) => kind);
const fileReturn = () => manager.send(iftaRoutes.file, { body: { quarter: Q4 } });
const postDrive = (date, miles, odometer) =>
  postPositions(manager, buildDrive(vehicle.id, ILLINOIS, miles, { startAt: `${date}T12:00:00Z`, odometer }));

async function addAdjustment(kind, miles, date = '2026-12-28') {
  const body = {
    id: crypto.randomUUID(),
    kind,
    miles,
    date,
    vehicleId: vehicle.id,
    jurisdiction: 'IL',
    reason: 'Trip sheet',
  };
  await manager.send(iftaRoutes.addAdjustment, { body });
  return body;
}

beforeEach(async () => {
  ({ manager, vehicle } = await server.createFleet());
  await postDrive('2026-12-20', 200, 1000);
  await postReceipt(manager, vehicle.id, { date: '2026-12-20', gallons: 40, amount: 150, seller: 'Fuel stop' });
});

describe('the things to check', () => {
  it('include provisional rates', async () => {
    expect(await listProblemKinds()).toEqual(['provisionalRates']);
  });

  it.each([
    ['undocumentedReceipt', { amount: 4 }],
    ['implausibleReceipt', { amount: 400, seller: 'Fuel stop' }],
  ])('include an %s', async (kind, fields) => {
    await postReceipt(manager, vehicle.id, { date: '2026-12-21', gallons: 1, ...fields });

    expect(await listProblemKinds()).toEqual(['provisionalRates', kind]);
  });

  it("include a replaced unit's odometer", async () => {
    await postDrive('2026-12-21', 20, 0);

    expect(await listProblemKinds()).toContain('odometerJump');
  });

  it('include miles from GPS alone', async () => {
    await postDrive('2026-12-21', 20, null);

    expect((await getReport()).estimatedMiles).toEqual([{ vehicleId: vehicle.id, miles: 20 }]);
  });
});

it('estimates the tax of a quarter without rates, and keeps it apart from the return', async () => {
  await postDrive('2027-01-05', 200, 1200);
  await postReceipt(manager, vehicle.id, { date: '2027-01-05', gallons: 40, jurisdiction: 'TX' });

  const { totalTax, estimate } = await getReport(Q1);

  expect(totalTax).toBeNull();
  expect(estimate.totalTax).toBeCloseTo(40 * (0.738 - 0.2));
});

it('refuses a receipt dated 2062', async () => {
  await expect(postReceipt(manager, vehicle.id, { date: '2062-10-15' })).rejects.toMatchObject({
    code: 'date_in_future',
  });
});

it("refuses exempt miles that add up to more than the truck's miles there", async () => {
  await addAdjustment('exemption', 150);

  await expect(addAdjustment('exemption', 60)).rejects.toMatchObject({ code: 'exempt_miles_too_high' });
});

it('locks the adjustments of a filed return', async () => {
  const adjustment = await addAdjustment('addition', 50);
  await fileReturn();

  await expect(manager.send(iftaRoutes.deleteAdjustment, { params: adjustment })).rejects.toMatchObject({
    code: 'quarter_filed',
  });
});

it('sums miles, fuel and MPG by vehicle, month and jurisdiction', async () => {
  await addAdjustment('addition', 50, '2026-11-02');

  const { items } = await manager.send(iftaRoutes.listMonths, { query: { quarter: Q4 } });

  expect(items).toMatchObject([
    { month: '2026-11', miles: 50, mpg: null },
    { month: '2026-12', mpg: 5, jurisdictions: [{ code: 'IL', miles: 200, gallons: 40 }] },
  ]);
});

describe('2,500 miles without GPS from December 20 to January 1', () => {
  beforeEach(() => postDrive('2027-01-01', 0, 3700));

  it.each([Q4, Q1])('are a warning in %s', async (quarter) => {
    expect((await getReport(quarter)).unallocatedMiles).toMatchObject([{ sharedGap: { miles: 2500 } }]);
  });

  it('prevent the filing of Q4', async () => {
    await expect(fileReturn()).rejects.toMatchObject({ code: 'return_incomplete' });
  });

  it('can be divided, also for an archived truck', async () => {
    await manager.send(vehicleRoutes.delete, { params: vehicle });

    await addAdjustment('allocation', 2000);
    await addAdjustment('allocation', 500, '2027-01-01');

    expect(await getReport(Q4)).toMatchObject({ totalMiles: 2200, unallocatedMiles: [] });
    expect(await getReport(Q1)).toMatchObject({ totalMiles: 500, unallocatedMiles: [] });
  });

  it('belong to Q4 alone once a late position shows them driven by December 30', async () => {
    await getReport();

    await postDrive('2026-12-30', 0, 3700);

    expect((await getReport(Q1)).unallocatedMiles).toEqual([]);
  });
});

describe('a mid-quarter rate', () => {
  const rate = {
    jurisdiction: 'IL',
    fuelType: 'diesel',
    effectiveFrom: '2026-11-01',
    ratePerGallon: 1,
    surchargePerGallon: 0,
  };

  beforeEach(() => manager.send(iftaRoutes.saveRate, { body: rate }));

  it('can be moved', async () => {
    await manager.send(iftaRoutes.saveRate, {
      body: { ...rate, effectiveFrom: '2026-12-01', previousEffectiveFrom: '2026-11-01' },
    });

    expect((await getReport()).midQuarterRates).toMatchObject([{ effectiveFrom: '2026-12-01' }]);
  });

  it('can be removed', async () => {
    await manager.send(iftaRoutes.deleteRate, { query: rate });

    expect((await getReport()).jurisdictions).toMatchObject([{ rate: { effectiveFrom: '2026-10-01' } }]);
  });
});

describe('"Include in IFTA"', () => {
  const setMembership = (isIftaQualified, iftaEffectiveFrom?) =>
    manager.send(vehicleRoutes.update, { params: vehicle, body: { ...vehicle, isIftaQualified, iftaEffectiveFrom } });

  it('keeps past quarters when it is turned off', async () => {
    await setMembership(false);

    expect(await getReport()).toMatchObject({ totalMiles: 200, totalGallons: 40 });
  });

  it('leaves out only the days for which it was off', async () => {
    await postDrive('2026-12-22', 200, 1200);
    await postDrive('2026-12-24', 30, 1400);

    await setMembership(false, '2026-12-21');
    await setMembership(true, '2026-12-24');

    expect((await getReport()).totalMiles).toBe(230);
  });

  it('can be corrected with an earlier date', async () => {
    await setMembership(false, '2026-12-01');

    await setMembership(true, '2026-10-01');

    expect((await getReport()).totalMiles).toBe(200);
  });

  it("does not remove a filed export's receipts", async () => {
    await fileReturn();
    await setMembership(false, '2026-10-01');

    const text = await manager.send(
      { ...iftaRoutes.getReport, response: csvTextSchema },
      { query: { quarter: Q4, format: 'csv' } },
    );

    expect(text).toContain('Fuel stop');
  });
});
