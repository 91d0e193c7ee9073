import { MINUTE_MS, positionRoutes, sensorRoutes, shipmentRoutes, stopRoutes } from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { addTrailer, addVehicle, pairDevice, registerCompany } from '../../dev/api/testAccounts';
import { addDocument, addSite, uploadStatuses } from '../support/officeRecords';
import { ILLINOIS, postPositions } from '../support/positions';
import { setUpTestServer } from '../support/setUpTestServer';
import { getTestTime, TEST_START_AT } from '../support/testClock';

const server = setUpTestServer();
let manager, driver, vehicle;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
});

const readRecord = (number = 'BOL 1') => manager.send(shipmentRoutes.get, { query: { number } });
const listDetentionAlerts = async (account) =>
  (await server.listNotifications(account)).filter(({ title }) => title.includes('Detention'));

/** Posts positions as [minutes from TEST_START_AT, mph, degrees north of ILLINOIS]. */
function postTrack(points, fields = {}) {
  return postPositions(
    driver,
    points.map(([minute, speedMph, north = 0]) => ({
      vehicleId: vehicle.id,
      at: getTestTime(minute),
      lat: ILLINOIS.lat + north,
      lon: ILLINOIS.lon,
      speedMph,
      heading: 0,
      ...fields,
    })),
  );
}

describe('a 4-hour wait at a dock', () => {
  beforeEach(async () => {
    await uploadStatuses(driver, vehicle, [
      [-360, 'D', { shippingDocument: '' }],
      [-294, 'ON', { note: 'Loading', shippingDocument: '' }],
      [-65, 'EQUIPMENT_CHANGE'],
      [-60, 'D'],
    ]);
  });
  const postDockTrack = () =>
    postTrack([
      [-302, 40, -0.02],
      [-300, 0],
      [-200, 4, 0.002],
      [-60, 8, 0.002],
      [-58, 45, 0.025],
    ]);

  it('is 2 hours of detention from the arrival, although the number was entered at its end', async () => {
    await postDockTrack();

    expect((await readRecord()).stops).toMatchObject([
      { source: 'gps', arrivedAt: getTestTime(-300), departedAt: getTestTime(-60), detentionMinutes: 120 },
    ]);
  });

  it('is taken from the log without positions', async () => {
    expect((await readRecord()).stops).toMatchObject([{ source: 'log', detentionMinutes: 114 }]);
  });

  it("follows the customer's free time", async () => {
    await postDockTrack();

    await addSite(manager, { freeMinutes: 180 });

    expect((await readRecord()).stops).toMatchObject([{ site: { name: 'Acme Foods' }, detentionMinutes: 60 }]);
  });

  it("has the reefer's readings from the arrival on", async () => {
    await postDockTrack();
    const sensor = await pairDevice(manager, (await addTrailer(manager, { unitNumber: 'TR1' })).id, {
      type: 'sensor',
      serial: 'TEMP-1',
    });
    const readings = [
      [-400, 50],
      [-250, 1],
      [-30, -2],
    ].map(([minute, value]) => ({ deviceId: sensor.id, kind: 'temp', at: getTestTime(minute), value }));

    await sensor.send(sensorRoutes.upload, { body: { readings } });

    expect((await readRecord()).sensorRecords).toMatchObject([{ readingCount: 2, highest: { value: 1 } }]);
  });

  it('has its documents under any spelling, without pay records', async () => {
    await addDocument(driver, driver, { shippingDocument: 'bol-1' });
    await addDocument(manager, driver, { shippingDocument: 'BOL 1', type: 'payroll' });

    expect((await readRecord('Bol#1')).documents).toMatchObject([{ type: 'bill_of_lading' }]);
  });

  it('is found by a part of its number', async () => {
    expect((await manager.send(shipmentRoutes.list, { query: { search: 'l1' } })).items).toMatchObject([
      { number: 'BOL 1' },
    ]);
  });
});

it("does not charge a shipment with the next one's pickup", async () => {
  await uploadStatuses(driver, vehicle, [
    [-400, 'D'],
    [-300, 'ON', { note: 'Loading' }],
    [-65, 'EQUIPMENT_CHANGE', { shippingDocument: 'BOL 2' }],
    [-60, 'D', { shippingDocument: 'BOL 2' }],
  ]);

  expect((await readRecord('BOL 1')).stops).toEqual([]);
  expect((await readRecord('BOL 2')).stops).toHaveLength(1);
});

it("moves a day's stops to the number of the driver's correction", async () => {
  await uploadStatuses(driver, vehicle, [
    [-1400, 'D'],
    [-1300, 'ON', { note: 'Loading' }],
    [-1000, 'D'],
    [-900, 'OFF', { shippingDocument: '' }],
  ]);

  await uploadStatuses(driver, vehicle, [[-800, 'LOAD_CORRECTION', { shippingDocument: 'BOL 7', note: 'Mistyped' }]]);

  expect((await readRecord('BOL 7')).stops).toHaveLength(1);
  expect((await readRecord('BOL 1')).stops).toEqual([]);
});

it('does not count a night at the dock as detention', async () => {
  await uploadStatuses(driver, vehicle, [
    [-900, 'D'],
    [-800, 'SB'],
    [-180, 'ON', { note: 'Unloading' }],
    [-30, 'D'],
  ]);

  expect((await readRecord()).stops).toMatchObject([{ restMinutes: 620, detentionMinutes: 30 }]);
});

describe('a stop in progress', () => {
  async function waitAtStop(note, minutes) {
    await postTrack([
      [-2, 40, -0.02],
      [0, 0],
    ]);
    await uploadStatuses(driver, vehicle, [
      [-60, 'D'],
      [0, 'ON', { note }],
    ]);
    await server.runJobs();
    server.clock.offsetMs = minutes * MINUTE_MS;
    await server.runJobs();
  }

  it('alerts the driver and the office once after the free time', async () => {
    await waitAtStop('Unloading', 121);
    await uploadStatuses(driver, vehicle, [[121, 'SB']]);
    await server.runJobs();

    expect(await listDetentionAlerts(driver)).toHaveLength(1);
    expect(await listDetentionAlerts(manager)).toMatchObject([{ subject: { kind: 'shipment', id: 'BOL 1' } }]);
  });

  it('does not alert within the free time', async () => {
    await waitAtStop('Unloading', 120);

    expect(await listDetentionAlerts(manager)).toEqual([]);
  });

  it('does not alert away from a customer', async () => {
    await waitAtStop('Repair', 200);

    expect(await listDetentionAlerts(manager)).toEqual([]);
  });

  it('alerts at a named customer without a note', async () => {
    await addSite(manager, { freeMinutes: 60 });

    await waitAtStop('', 61);

    expect(await listDetentionAlerts(manager)).toHaveLength(1);
  });

  it('alerts an owner-operator once', async () => {
    manager = driver = await registerCompany(server.httpClient, {}, { role: 'owner' });
    vehicle = await addVehicle(manager);

    await waitAtStop('Loading', 121);

    expect(await listDetentionAlerts(driver)).toHaveLength(1);
  });

  it('has its start on the map', async () => {
    await waitAtStop('', 30);

    expect((await manager.send(positionRoutes.listLatest, {})).vehicles).toMatchObject([{ stoppedAt: TEST_START_AT }]);
  });
});

it('keeps a stop after personal conveyance private, also when the PC event arrives later', async () => {
  await postTrack([
    [-200, 40, -0.2],
    [-170, 0],
    [-10, 0],
  ]);

  await uploadStatuses(driver, vehicle, [
    [-210, 'PC'],
    [-165, 'OFF'],
  ]);

  const { items } = await manager.send(stopRoutes.list, {
    params: vehicle,
    query: { startAt: getTestTime(-300), endAt: TEST_START_AT },
  });
  expect(items).toEqual([]);
});
