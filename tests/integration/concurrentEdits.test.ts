import { companyRoutes, iftaRoutes, logEditRoutes, receiptRoutes, snapshotRoute, vehicleRoutes } from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { pairDevice } from '../../dev/api/testAccounts';
import { saveReceipt } from '../../mobile/src/lib/ifta/saveReceipt';
import { buildDriverEvent, uploadEvents } from '../support/eventUploads';
import { buildIntent, proposeEdit } from '../support/logEdits';
import { listQueueRows } from '../support/phoneActions';
import { postReceipt } from '../support/positions';
import { setUpTestServer } from '../support/setUpTestServer';
import { getTestTime } from '../support/testClock';

const server = setUpTestServer();
let manager, driver, vehicle;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
});

const readSnapshot = () => manager.send(snapshotRoute, { query: {} });

describe('two forms that opened with the same values', () => {
  const saveCompany = (original, changes) =>
    manager.send(companyRoutes.update, { body: { ...original, ...changes, original } });

  it('both change the company when they change different fields', async () => {
    const { company } = await readSnapshot();
    await saveCompany(company, { allowsYardMoves: true });

    const saved = await saveCompany(company, { name: 'Prairie Express' });

    expect(saved).toMatchObject({ allowsYardMoves: true, name: 'Prairie Express' });
  });

  it('conflict when they give one field different values', async () => {
    const { company } = await readSnapshot();
    await saveCompany(company, { name: 'Prairie Lines' });

    await expect(saveCompany(company, { name: 'Prairie Express' })).rejects.toMatchObject({ code: 'edit_conflict' });
  });

  it('both change a vehicle when they change different fields', async () => {
    const saveVehicle = (changes) =>
      manager.send(vehicleRoutes.update, { params: vehicle, body: { ...vehicle, ...changes, original: vehicle } });
    await saveVehicle({ plate: 'NEW1' });

    expect(await saveVehicle({ unitNumber: '205' })).toMatchObject({ plate: 'NEW1', unitNumber: '205' });
  });
});

describe('a receipt that an offline driver edits', () => {
  let phone, receipt;
  const readReceipt = async () => (await driver.send(receiptRoutes.listOwn, { query: {} })).items[0];

  beforeEach(async () => {
    receipt = await postReceipt(driver, vehicle.id);
    phone = await server.startPhone(driver);
    await phone.setAirplaneMode(true);
    await saveReceipt(phone.services, driver.user.id, { ...receipt, gallons: 150 }, receipt);
    await phone.waitMinutes(1);
  });

  it("keeps a manager's change of another field", async () => {
    await postReceipt(manager, vehicle.id, { id: receipt.id, jurisdiction: 'IN' });

    await phone.setAirplaneMode(false);

    expect(await readReceipt()).toMatchObject({ gallons: 150, jurisdiction: 'IN' });
  });

  it("shows a conflict with a manager's change of the same field", async () => {
    await postReceipt(manager, vehicle.id, { id: receipt.id, gallons: 120 });

    await phone.setAirplaneMode(false);

    expect(listQueueRows(phone)).toEqual([{ kind: 'fuelReceipt', state: 'failed', errorCode: 'edit_conflict' }]);
  });

  it('shows a conflict when a manager has deleted it', async () => {
    await manager.send(receiptRoutes.delete, { params: receipt });

    await phone.setAirplaneMode(false);

    expect(listQueueRows(phone)).toEqual([{ kind: 'fuelReceipt', state: 'failed', errorCode: 'edit_conflict' }]);
  });
});

describe('a create that is repeated after a lost response', () => {
  it("stores a vehicle's corrected plate", async () => {
    await manager.send(vehicleRoutes.create, { body: { ...vehicle, plate: 'FIXED1' } });

    expect((await readSnapshot()).vehicles).toMatchObject([{ plate: 'FIXED1' }]);
  });

  it('keeps a later edit of the vehicle when nothing was corrected', async () => {
    await manager.send(vehicleRoutes.update, { params: vehicle, body: { ...vehicle, plate: 'EDITED1' } });

    expect(await manager.send(vehicleRoutes.create, { body: vehicle })).toMatchObject({ plate: 'EDITED1' });
  });

  it("stores a device's corrected serial and name", async () => {
    const { id } = await pairDevice(manager, vehicle.id, { type: 'sensor', serial: 'TEMP-1', name: 'Refer' });

    await pairDevice(manager, vehicle.id, { id, type: 'sensor', serial: 'TEMP-2', name: 'Reefer' });

    expect((await readSnapshot()).devices).toMatchObject([{ serial: 'TEMP-2', name: 'Reefer' }]);
  });

  it("stores an adjustment's corrected miles", async () => {
    const body = {
      id: crypto.randomUUID(),
      kind: 'addition',
      vehicleId: vehicle.id,
      date: '2027-01-05',
      jurisdiction: 'IL',
      miles: 50,
      reason: 'Unit was out',
    };
    await manager.send(iftaRoutes.addAdjustment, { body });

    await manager.send(iftaRoutes.addAdjustment, { body: { ...body, miles: 500 } });

    expect((await manager.send(iftaRoutes.getReport, { query: { quarter: '2027-Q1' } })).totalMiles).toBe(500);
  });

  it('replaces a proposal with the corrected one', async () => {
    const event = buildDriverEvent(driver, { startAt: getTestTime(-60) });
    await uploadEvents(driver, [event]);
    const { id } = await proposeEdit(manager, event, { status: 'SB', annotation: 'First try' });
    const body = {
      id,
      driverId: driver.user.id,
      intent: buildIntent(event, { status: 'OFF', annotation: 'Corrected' }),
    };

    await manager.send(logEditRoutes.propose, { body });
    await manager.send(logEditRoutes.propose, { body });

    expect((await readSnapshot()).editRequests).toMatchObject([{ annotation: 'Corrected' }]);
  });
});
