import { csvTextSchema, iftaRoutes, receiptRoutes } from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildDrive, INDIANA, postPositions, postReceipt, postTwoStateQuarter } from '../support/positions';
import { setUpTestServer } from '../support/setUpTestServer';
import { TEST_START_AT } from '../support/testClock';

const server = setUpTestServer();
const quarter = '2026-Q3';
let manager, vehicle, receipt;

beforeEach(async () => {
  ({ manager, vehicle } = await server.createFleet());
  receipt = await postTwoStateQuarter(manager, vehicle.id);
});

const getReport = (caller = manager) => caller.send(iftaRoutes.getReport, { query: { quarter } });
const saveIllinoisRate = (caller, ratePerGallon) =>
  caller.send(iftaRoutes.saveRate, {
    body: { jurisdiction: 'IL', fuelType: 'diesel', effectiveFrom: '2026-07-01', ratePerGallon, surchargePerGallon: 0 },
  });

it('gives the figures of check 11 from posted positions', async () => {
  expect(await getReport()).toMatchObject({
    mpg: 5,
    jurisdictions: [
      { code: 'IL', miles: 600, taxableGallons: 120, netGallons: -80, taxDue: -59.04 },
      { code: 'IN', miles: 400, taxableGallons: 80, netGallons: 80, taxDue: 50.4 },
    ],
  });
});

it('keeps a seller named =SUM(A1) as text in the CSV, and a credit as a number', async () => {
  await postReceipt(manager, vehicle.id, { id: receipt.id, seller: '=SUM(A1)' });

  const text = await manager.send(
    { ...iftaRoutes.getReport, response: csvTextSchema },
    { query: { quarter, format: 'csv' } },
  );

  expect(text).toContain(",'=SUM(A1),");
  expect(text).toContain(',-80,0.7380,0.0000,0.00,-59.04,');
});

it('applies a typed rate to its own company only', async () => {
  await saveIllinoisRate((await server.createFleet()).manager, 1);

  expect((await getReport()).jurisdictions[0].taxDue).toBe(-59.04);
});

it('lists a duplicate receipt', async () => {
  await postReceipt(manager, vehicle.id);

  expect((await getReport()).duplicateReceipts).toHaveLength(1);
});

it('moves allocated miles to their jurisdiction', async () => {
  await postPositions(manager, buildDrive(vehicle.id, INDIANA, 0, { startAt: '2026-08-09T12:00:00Z', odometer: 2090 }));

  await manager.send(iftaRoutes.addAdjustment, {
    body: {
      ...(await getReport()).unallocatedMiles[0],
      id: crypto.randomUUID(),
      kind: 'allocation',
      jurisdiction: 'OH',
      reason: 'Phone was off',
    },
  });

  expect(await getReport()).toMatchObject({
    totalMiles: 1090,
    unallocatedMiles: [],
    jurisdictions: [{}, {}, { code: 'OH', miles: 90 }],
  });
});

it('adds nothing when a fuel card file is imported a second time', async () => {
  const importFile = () =>
    manager.send(receiptRoutes.import, {
      body: { text: 'Date,Unit,State,Gallons,Amount\n2026-08-13,204,IN,50,190', isPreview: false },
    });
  await importFile();

  expect((await importFile()).skippedRows).toEqual([{ lineNumber: 2, reason: 'already_imported' }]);
  expect((await getReport()).totalGallons).toBe(250);
});

it('files a return that two managers file at once', async () => {
  await Promise.all([1, 2].map(() => manager.send(iftaRoutes.file, { body: { quarter } })));

  expect((await getReport()).filedAt).toBe(TEST_START_AT);
});

describe('a filed return', () => {
  beforeEach(() => manager.send(iftaRoutes.file, { body: { quarter } }));

  it('locks its receipts', async () => {
    await expect(manager.send(receiptRoutes.delete, { params: receipt })).rejects.toMatchObject({
      code: 'quarter_filed',
    });
  });

  it('keeps its rates', async () => {
    await saveIllinoisRate(manager, 1);

    expect((await getReport()).jurisdictions[0].taxDue).toBe(-59.04);
  });

  it('shows a later receipt as a difference', async () => {
    await postReceipt(manager, vehicle.id, { jurisdiction: 'IN', gallons: 50 });

    expect(await getReport()).toMatchObject({
      totalGallons: 200,
      differences: [{ code: 'IL' }, { code: 'IN', purchasedGallons: 50 }],
    });
  });
});
