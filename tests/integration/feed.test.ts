import { once } from 'node:events';
import { dvirRoutes, feedRoute, sumBy, toTimestamp } from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { addDriver, addVehicle, registerCompany } from '../../dev/api/testAccounts';
import { buildDvirReport } from '../../dev/api/testRecords';
import { changeEquipment } from '../../mobile/src/lib/duty-tracking/driverActions';
import { readEditRequests } from '../../mobile/src/lib/log-edits/readEditRequests';
import { createLargeFleet } from '../support/largeFleet';
import { proposeEdit } from '../support/logEdits';
import { openNotificationSocket } from '../support/notificationSocket';
import { recordRequests } from '../support/phoneActions';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let manager, driver, vehicle, phone;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
  phone = await server.startPhone(driver);
  await phone.pairUnit();
});

const UNSAFE_DEFECT = { part: 'tires', note: 'Sidewall cut', isUnsafe: true };
const MINOR_DEFECT = { part: 'lights', note: 'Marker light is out', isUnsafe: false };

function reportDefect(reporter, vehicleId, defect) {
  return reporter.send(dvirRoutes.create, {
    body: buildDvirReport(vehicleId, toTimestamp(server.clock.now()), [defect]),
  });
}

async function measureDrive(truckCount) {
  const { drivers, vehicles } = await createLargeFleet(server, truckCount);
  const drivingPhone = await server.startPhone(drivers[0]);
  await changeEquipment(drivingPhone.services, drivingPhone.account, { vehicleId: vehicles[0].id });
  await drivingPhone.pairUnit();
  const requests = recordRequests(drivingPhone);
  for (const otherVehicle of vehicles.slice(1, truckCount / 10))
    await reportDefect(drivers[1], otherVehicle.id, MINOR_DEFECT);
  for (let minute = 0; minute < 35; minute += 1) await drivingPhone.driveAt(60, 1);
  await drivingPhone.stop();
  return sumBy(requests, ({ response }) => response.body.length);
}

it('downloads as much during a drive in a company of 400 trucks as in one of 40', async () => {
  const smallFleetBytes = await measureDrive(40);
  const largeFleetBytes = await measureDrive(400);

  expect(largeFleetBytes).toBeLessThan(smallFleetBytes * 1.25);
});

it('brings a fleet that is too large for the snapshot in pages', async () => {
  const { drivers } = await createLargeFleet(server, 250);

  const newPhone = await server.startPhone(drivers[0]);

  expect(newPhone.fleet.vehicles).toHaveLength(250);
});

it("learns at once of another driver's defect on the selected truck", async () => {
  await reportDefect(await addDriver(manager), vehicle.id, UNSAFE_DEFECT);
  await phone.waitUntilIdle();

  expect(phone.fleet.defects).toMatchObject([UNSAFE_DEFECT]);
});

it('blocks D offline in another truck that had an unsafe defect at the last poll', async () => {
  const otherVehicle = await addVehicle(manager, { unitNumber: '310' });
  await reportDefect(await addDriver(manager), otherVehicle.id, UNSAFE_DEFECT);
  await phone.waitMinutes(31);
  await phone.setAirplaneMode(true);

  await changeEquipment(phone.services, phone.account, { vehicleId: otherVehicle.id });

  await expect(phone.changeStatus('D')).rejects.toMatchObject({ code: 'unsafe_defect' });
});

it("pulls a truck's other defects when the driver selects it", async () => {
  const otherVehicle = await addVehicle(manager, { unitNumber: '310' });
  await reportDefect(await addDriver(manager), otherVehicle.id, MINOR_DEFECT);
  await phone.syncNow();

  await changeEquipment(phone.services, phone.account, { vehicleId: otherVehicle.id });
  await phone.waitUntilIdle();

  expect(phone.fleet.defects).toMatchObject([MINOR_DEFECT]);
});

it("learns of an edit request from a position upload's response when the socket cannot connect", async () => {
  await phone.changeStatus('ON', 5);
  await phone.driveAt(60, 1);
  phone.receivesSignals = false;
  const [onDutyEvent, drivingEvent] = await phone.readTimeline();
  await proposeEdit(manager, onDutyEvent, { status: 'OFF', endAt: drivingEvent.startAt });

  await phone.driveAt(60, 1);

  expect(await readEditRequests(phone.services.database, driver.user.id)).toHaveLength(1);
});

it("gives a manager's phone a new driver at once", async () => {
  const managerPhone = await server.startPhone(manager);

  await addDriver(manager, { firstName: 'Harjit' });
  await managerPhone.waitUntilIdle();

  expect(managerPhone.fleet.drivers).toMatchObject([{ firstName: 'Harjit' }, { firstName: 'Maria' }]);
});

it("returns nothing about another company's vehicle", async () => {
  await reportDefect(driver, vehicle.id, UNSAFE_DEFECT);
  const stranger = await addDriver(await registerCompany(server.httpClient));

  const page = await stranger.send(feedRoute, { query: { fleetRevision: 0, logRevision: 0, vehicleId: vehicle.id } });

  expect(page.fleet).toMatchObject({ vehicles: [], devices: [], defects: [] });
});

describe('socket', () => {
  it('signals a change of the followed vehicle', async () => {
    const otherDriver = await addDriver(manager);
    const { messages, sendCommand } = await openNotificationSocket(server.baseUrl, driver);
    sendCommand({ type: 'followChanges', vehicleId: vehicle.id });
    await expect.poll(() => messages).toHaveLength(1);

    await reportDefect(otherDriver, vehicle.id, UNSAFE_DEFECT);

    await expect.poll(() => messages).toEqual([{ type: 'changed' }, { type: 'changed' }]);
  });

  it('logs why it closes after an invalid command', async () => {
    const { socket, sendCommand } = await openNotificationSocket(server.baseUrl, driver);

    sendCommand({ type: 'unknown' });
    await once(socket, 'close');

    expect(server.logLines.at(-1)).toMatchObject({ msg: 'closing a socket after a failure', userId: driver.user.id });
  });
});
