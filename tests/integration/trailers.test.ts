import { dvirRoutes, iftaRoutes, maintenanceRoutes, positionRoutes, trailerRoutes } from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { addDriver, addTrailer, addVehicle, pairDevice } from '../../dev/api/testAccounts';
import { changeEquipment } from '../../mobile/src/lib/duty-tracking/driverActions';
import { driveAndPark, listPhoneStatuses } from '../support/drivingLog';
import { buildDriverEvent, uploadEvents } from '../support/eventUploads';
import { saveInspection } from '../support/phoneActions';
import { buildDrive, ILLINOIS, postPositions } from '../support/positions';
import { setUpTestServer } from '../support/setUpTestServer';
import { getTestTime, TEST_START_AT } from '../support/testClock';

const server = setUpTestServer();
let manager, driver, vehicle, trailer, phone;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
  trailer = await addTrailer(manager);
  phone = await server.startPhone(driver);
});

async function hookTrailer(targetPhone, trailerNumbers, vehicleId = vehicle.id) {
  await changeEquipment(targetPhone.services, targetPhone.account, { vehicleId, trailerNumbers });
  await targetPhone.waitMinutes(1);
}

describe.each(['TR88', 'X9'])('the unsafe trailer %s, after it was dropped', (trailerNumber) => {
  let nextPhone, nextVehicle;

  beforeEach(async () => {
    nextVehicle = await addVehicle(manager, { unitNumber: '205' });
    nextPhone = await server.startPhone(await addDriver(manager));
    await hookTrailer(phone, trailerNumber);
    await saveInspection(phone, vehicle.id, { defect: { note: 'Air leak', isUnsafe: true, trailerNumber } });
    await hookTrailer(phone, '');
    await nextPhone.syncNow();
  });

  it('does not block the truck', async () => {
    await phone.changeStatus('D');

    expect(await listPhoneStatuses(phone)).toEqual(['D']);
  });

  it('blocks the next driver, who hooks it offline', async () => {
    await nextPhone.setAirplaneMode(true);

    await hookTrailer(nextPhone, trailerNumber, nextVehicle.id);

    await expect(nextPhone.changeStatus('D')).rejects.toMatchObject({ code: 'unsafe_defect' });
  });

  it('alerts the manager when the next driver pulls it anyway', async () => {
    await hookTrailer(nextPhone, trailerNumber, nextVehicle.id);
    await nextPhone.pairUnit();

    await nextPhone.driveAt(30, 1);

    expect((await server.listNotifications(manager)).at(-1).title).toBe(
      `Trailer ${trailerNumber} moved with an unsafe defect`,
    );
  });
});

it('gives a typed trailer its reports when it joins the fleet', async () => {
  await hookTrailer(phone, 'X9');
  await saveInspection(phone, vehicle.id);
  await phone.syncNow();

  const { id } = await addTrailer(manager, { unitNumber: 'x9' });

  expect((await manager.send(dvirRoutes.list, { query: { vehicleId: id } })).items).toHaveLength(1);
});

it('says where and by whom a trailer was dropped', async () => {
  await hookTrailer(phone, 'TR88');
  await phone.changeStatus('ON');

  await hookTrailer(phone, '');

  expect((await manager.send(trailerRoutes.listLocations, {})).items).toMatchObject([
    { driverId: driver.user.id, droppedAt: getTestTime(1), dropLocation: expect.stringContaining('Effingham') },
  ]);
});

it('counts only the miles for which a trailer was hooked', async () => {
  await phone.pairUnit();
  await driveAndPark(phone, 20);
  await hookTrailer(phone, 'TR88');
  await driveAndPark(phone, 30);
  await hookTrailer(phone, '');
  await driveAndPark(phone, 20);

  const { odometer } = await manager.send(maintenanceRoutes.get, { params: trailer });

  expect(odometer).toBeCloseTo(30, -0.3);
});

describe("a trailer's tracker", () => {
  const postTrailerDrive = async () => {
    const tracker = await pairDevice(manager, trailer.id, { type: 'tracker', serial: 'GPS-1' });
    await postPositions(tracker, buildDrive(trailer.id, ILLINOIS, 10, { startAt: getTestTime(-20) }));
  };

  it('adds no IFTA miles', async () => {
    await postTrailerDrive();

    expect((await manager.send(iftaRoutes.getReport, { query: { quarter: '2027-Q1' } })).totalMiles).toBe(0);
  });

  it('draws no route during personal conveyance', async () => {
    await uploadEvents(driver, [
      buildDriverEvent(
        driver,
        { status: 'PC', startAt: getTestTime(-30), trailerNumbers: 'TR88', note: 'Home' },
        { vehicle },
      ),
    ]);
    await postTrailerDrive();

    const { lines } = await manager.send(positionRoutes.getRoute, {
      params: trailer,
      query: { startAt: getTestTime(-60), endAt: TEST_START_AT },
    });

    expect(lines).toEqual([]);
  });
});
