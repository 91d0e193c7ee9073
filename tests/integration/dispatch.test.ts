import { companyRoutes, dispatchRoute, dvirRoutes, HOUR_MS } from '@dutyline/core';
import { beforeEach, expect, it } from 'vitest';
import { addDriver } from '../../dev/api/testAccounts';
import { buildDvirReport } from '../../dev/api/testRecords';
import { uploadStatuses } from '../support/officeRecords';
import { buildDrive, ILLINOIS, postPositions } from '../support/positions';
import { setUpTestServer } from '../support/setUpTestServer';
import { getTestTime, TEST_START_AT } from '../support/testClock';

const server = setUpTestServer();
const DAY = 1440;
/** The 14-hour window ended 4 hours ago, and the rest has 6 hours left. */
const USED_SHIFT = [
  [-1080, 'ON'],
  [-240, 'OFF'],
];
let manager, driver, vehicle;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
});

async function rankDrivers(fields = {}) {
  return (
    await manager.send(dispatchRoute, {
      body: { pickup: ILLINOIS, pickupAt: getTestTime(60), loadedMiles: 110, ...fields },
    })
  ).items;
}

it('ranks a distant rested driver before a near one without hours', async () => {
  const restedDriver = await addDriver(manager);
  await uploadStatuses(driver, vehicle, USED_SHIFT);
  await uploadStatuses(restedDriver, null, [[-DAY, 'OFF', { coordinates: { lat: 39.5, lon: -89 } }]]);

  expect(await rankDrivers()).toMatchObject([
    { driverId: restedDriver.user.id, emptyMiles: 41, deliveryAt: getTestTime(180), problems: [] },
    { driverId: driver.user.id, deliveryAt: getTestTime(480) },
  ]);
});

it('uses the hours that return at midnight', async () => {
  const week = [-7, -6, -5, -4, -3, -2, -1].flatMap((day) => [
    [day * DAY + 240, 'ON'],
    [day * DAY + 840, 'OFF'],
  ]);
  await uploadStatuses(driver, vehicle, week);

  expect(await rankDrivers()).toMatchObject([{ deliveryAt: getTestTime(18 * 60 + 120) }]);
});

it("uses the driver's rule set", async () => {
  await manager.send(companyRoutes.updateUser, { params: driver.user, body: { cycleRule: 'TEXAS70_7' } });
  await uploadStatuses(driver, vehicle, [[-DAY, 'OFF']]);

  expect(await rankDrivers({ loadedMiles: 660 })).toMatchObject([{ deliveryAt: getTestTime(60 + 720) }]);
});

it('leaves late when a wait at the pickup would use up the window', async () => {
  await uploadStatuses(driver, vehicle, [[-DAY, 'OFF']]);

  const candidates = await rankDrivers({
    pickupAt: getTestTime(420),
    loadedMiles: 440,
    typedEmptyMiles: [{ driverId: driver.user.id, miles: 55 }],
  });

  expect(candidates).toMatchObject([{ pickupArrivalAt: getTestTime(420), deliveryAt: getTestTime(930) }]);
});

it("measures from the truck's newer position", async () => {
  await uploadStatuses(driver, vehicle, [[-200, 'D']]);
  await postPositions(driver, buildDrive(vehicle.id, ILLINOIS, 100, { startAt: getTestTime(-100) }));

  expect(await rankDrivers()).toMatchObject([{ emptyMiles: 120, problems: ['too_far'] }]);
});

it('says that a driver must rest before the pickup', async () => {
  await uploadStatuses(driver, vehicle, USED_SHIFT);

  expect(await rankDrivers({ pickup: { lat: 39.2, lon: -89 } })).toMatchObject([{ problems: ['needs_rest'] }]);
});

it('says that a delivery is after the deadline', async () => {
  await uploadStatuses(driver, vehicle, USED_SHIFT);

  expect(await rankDrivers({ deliverBy: getTestTime(300) })).toMatchObject([{ problems: ['late_delivery'] }]);
});

it('says that a truck has an unsafe defect', async () => {
  await uploadStatuses(driver, vehicle, [[-10, 'ON']]);
  await driver.send(dvirRoutes.create, {
    body: buildDvirReport(vehicle.id, TEST_START_AT, [{ part: 'tires', note: 'Cut', isUnsafe: true }]),
  });

  expect(await rankDrivers()).toMatchObject([{ problems: ['unsafe_defect'] }]);
});

it("says that an on-duty driver's data is old", async () => {
  await uploadStatuses(driver, vehicle, [[-10, 'ON']]);
  server.clock.offsetMs = 4 * HOUR_MS;

  expect(await rankDrivers()).toMatchObject([{ problems: ['stale_data'] }]);
});

it('lists a driver without a position last', async () => {
  await uploadStatuses(await addDriver(manager, { firstName: 'Zoe' }), vehicle, USED_SHIFT);

  expect((await rankDrivers()).at(-1)).toMatchObject({
    driverId: driver.user.id,
    deliveryAt: null,
    problems: ['no_position', 'stale_data'],
  });
});

it('leaves out a deactivated driver', async () => {
  await manager.send(companyRoutes.updateUser, { params: driver.user, body: { active: false } });

  expect(await rankDrivers()).toEqual([]);
});
