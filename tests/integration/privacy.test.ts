import { positionRoutes, snapshotRoute, tripRoutes } from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildDutyEvent } from '../../core/src/testing/logBuilders';
import { addUser, pairDevice } from '../../dev/api/testAccounts';
import { buildDriverEvent, uploadEvents } from '../support/eventUploads';
import { buildDrive, postPositions } from '../support/positions';
import { setUpTestServer } from '../support/setUpTestServer';
import { getTestTime } from '../support/testClock';

const server = setUpTestServer();
const QUARTER = { quarter: '2027-Q1' };
const HOME = { lat: 39.14473, lon: -89.01234 };
const ROUNDED_HOME = { lat: 39.1, lon: -89 };
let manager, driver, vehicle, tracker;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
  tracker = await pairDevice(manager, vehicle.id, { type: 'tracker', serial: 'GPS-1' });
});

const buildParked = (minute) => ({
  vehicleId: vehicle.id,
  at: getTestTime(minute),
  ...HOME,
  speedMph: 0,
  heading: null,
});
const buildTripHome = () =>
  buildDrive(vehicle.id, { ...HOME, lat: 39 }, 9, { startAt: getTestTime(-200), odometer: null });
const readMapPosition = async () => (await manager.send(positionRoutes.listLatest, {})).vehicles[0].position;
const listTrips = async () => (await manager.send(tripRoutes.list, { query: QUARTER })).items;
const exportPositions = (precision?, caller = manager) =>
  caller.send(positionRoutes.export, { params: vehicle, query: { ...QUARTER, precision } });

describe("a tracker's trip home, whose PC event arrives after its positions", () => {
  const driveAway = () =>
    postPositions(
      tracker,
      buildDrive(vehicle.id, { ...HOME, lat: 39.15923 }, 5, { startAt: getTestTime(-29), odometer: null }),
    );

  beforeEach(async () => {
    await postPositions(tracker, [...buildTripHome(), buildParked(-190), buildParked(-30)]);
    await listTrips();
    await uploadEvents(
      driver,
      [
        ['PC', -200],
        ['OFF', -190],
      ].map(([status, minute], seq) =>
        buildDriverEvent(driver, { status, seq, startAt: getTestTime(minute) }, { vehicle }),
      ),
    );
  });

  it('stays rounded on the map while the driver is off duty', async () => {
    expect(await readMapPosition()).toMatchObject(ROUNDED_HOME);
  });

  it('has a rounded destination', async () => {
    expect((await listTrips())[0].destination).toEqual(ROUNDED_HOME);
  });

  it('gives the next trip a rounded origin', async () => {
    await driveAway();

    expect((await listTrips())[0].origin).toEqual(ROUNDED_HOME);
  });

  it('is precise on the map once the truck moves again', async () => {
    await driveAway();

    expect((await readMapPosition()).lon).toBe(HOME.lon);
  });

  it('is rounded in the export', async () => {
    expect(await exportPositions()).not.toContain(String(HOME.lon));
  });

  it('is precise in an export that asks for it', async () => {
    expect(await exportPositions('full')).toContain(String(HOME.lat));
  });

  it('cannot be exported precisely with read-only access', async () => {
    const reader = await addUser(manager, 'manager', { accessLevel: 'readOnly' });

    await expect(exportPositions('full', reader)).rejects.toMatchObject({ code: 'limited_access' });
  });

  it('tells the driver of such an export', async () => {
    await exportPositions('full');

    expect(await server.listNotifications(driver)).toMatchObject([{ title: 'Exact positions exported' }]);
  });
});

it("rounds the end of a phone's personal trip before any event has arrived", async () => {
  await postPositions(driver, [
    ...buildTripHome().map((position) => ({ ...position, isPersonal: true })),
    buildParked(-190),
  ]);

  expect(await readMapPosition()).toMatchObject(ROUNDED_HOME);
});

it('gives a driver no unassigned driving of a truck that they do not use', async () => {
  const unit = await pairDevice(manager, vehicle.id, { type: 'eld', serial: 'UNIT-1' });
  const drivingPeriodId = crypto.randomUUID();
  await uploadEvents(
    unit,
    ['D', 'ON'].map((status, seq) =>
      buildDutyEvent(
        { status, seq, drivingPeriodId, origin: 'auto', startAt: getTestTime(seq * 10 - 60) },
        { driver: null, vehicle },
      ),
    ),
  );

  expect((await driver.send(snapshotRoute, { query: {} })).recentUnassignedDrives).toEqual([]);
});
