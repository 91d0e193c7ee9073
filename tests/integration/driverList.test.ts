import { driverRoutes } from '@dutyline/core';
import { beforeEach, expect, it } from 'vitest';
import { addDriver } from '../../dev/api/testAccounts';
import { uploadStatuses } from '../support/officeRecords';
import { setUpTestServer } from '../support/setUpTestServer';
import { getTestTime } from '../support/testClock';

const server = setUpTestServer();
let manager, driver, vehicle, restedDriver;

const listIds = async (query) =>
  (await manager.send(driverRoutes.list, { query })).items.map((summary) => summary.driver.id);

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
  restedDriver = await addDriver(manager, { firstName: 'Aaron' });
  await uploadStatuses(driver, vehicle, [
    [-660, 'D'],
    [-60, 'OFF'],
  ]);
});

it.each(['fewestHours', 'findings', 'status'])('sorts by %s', async (order) => {
  await server.runJobs();

  expect(await listIds({ order })).toEqual([driver.user.id, restedDriver.user.id]);
});

it.each(['lowHours', 'withFindings', 'resting'])('filters by %s', async (group) => {
  await server.runJobs();

  expect(await listIds({ group })).toEqual([driver.user.id]);
});

it('has the truck, the town and the end of the rest', async () => {
  expect(await manager.send(driverRoutes.get, { params: driver.user })).toMatchObject({
    vehicleId: vehicle.id,
    town: 'Vandalia, IL',
    hoursReturnAt: getTestTime(540),
  });
});
