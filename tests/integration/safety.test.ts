import { deviceRoutes, getWeekRange, MINUTE_MS, safetyRoutes, sensorRoutes, snapshotRoute } from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { addDriver, addVehicle, pairDevice } from '../../dev/api/testAccounts';
import { SIMULATED_SENSORS } from '../../dev/simulators/SensorSimulator';
import { simulateDashcam } from '../../dev/simulators/simulateDashcam';
import { buildDriverEvent, uploadEvents } from '../support/eventUploads';
import { buildDrive, ILLINOIS, postPositions } from '../support/positions';
import { setUpTestServer } from '../support/setUpTestServer';
import { getTestTime, TEST_START_AT } from '../support/testClock';

const server = setUpTestServer();
let manager, driver, vehicle;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
});

const listTitles = async (account) => (await server.listNotifications(account)).map(({ title }) => title);

describe('a safety event', () => {
  let camera;
  const buildReport = (fields = {}) => ({
    id: crypto.randomUUID(),
    vehicleId: vehicle.id,
    type: 'phone',
    at: getTestTime(-10),
    ...fields,
  });
  const listEvents = async (caller = manager) => (await caller.send(safetyRoutes.list, { query: {} })).items;
  const uploadDriving = () =>
    uploadEvents(driver, [buildDriverEvent(driver, { status: 'D', startAt: getTestTime(-120) }, { vehicle })]);

  beforeEach(async () => {
    camera = await pairDevice(manager, vehicle.id, { type: 'dashcam', serial: 'CAM-1' });
  });

  it('is stored once when it is repeated', async () => {
    const body = buildReport();

    await Promise.all([camera.send(safetyRoutes.report, { body }), camera.send(safetyRoutes.report, { body })]);

    expect(await listEvents()).toHaveLength(1);
  });

  it('is attributed to a driver whose log arrives later', async () => {
    await camera.send(safetyRoutes.report, { body: buildReport() });

    await uploadDriving();

    expect(await listEvents(driver)).toHaveLength(1);
  });

  it('notifies the managers when it is a collision', async () => {
    await camera.send(safetyRoutes.report, { body: buildReport({ type: 'collision' }) });

    expect(await listTitles(manager)).toEqual(['Possible collision: truck 204']);
  });

  it('gives its driver, and no other driver, the clip', async () => {
    await uploadDriving();
    await simulateDashcam(manager, buildReport());
    const [{ clipKey }] = await listEvents();

    const responses = await Promise.all(
      [driver, await addDriver(manager)].map(({ token }) =>
        server.app.inject({ url: `/media/${clipKey}`, headers: { authorization: `Bearer ${token}` } }),
      ),
    );

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 404]);
  });

  it('counts toward the rate per 1,000 miles unless it is dismissed', async () => {
    await uploadDriving();
    await postPositions(driver, buildDrive(vehicle.id, ILLINOIS, 100, { startAt: getTestTime(-120) }));
    const reports = [buildReport(), buildReport()];
    for (const body of reports) await camera.send(safetyRoutes.report, { body });

    await manager.send(safetyRoutes.review, { params: reports[0], body: { state: 'dismissed' } });

    await server.runJobs(MINUTE_MS);
    expect((await manager.send(safetyRoutes.listRates, { query: getWeekRange('2027-01-08') })).rates).toMatchObject([
      { eventsPerThousandMiles: expect.closeTo(10) },
    ]);
  });

  it("is detected by the phone from the engine's speed", async () => {
    const phone = await server.startPhone(driver);
    await phone.pairUnit();

    for (const speedMph of [50, 50, 50, 41, 33]) await phone.driveAt(speedMph, 1 / 60);

    expect(await listEvents()).toMatchObject([
      { type: 'harsh_brake', driverId: driver.user.id, town: 'Effingham, IL' },
    ]);
  });

  it('belongs to the driver who is on duty in the truck', async () => {
    await uploadEvents(driver, [buildDriverEvent(driver, { status: 'ON', startAt: getTestTime(-20) }, { vehicle })]);

    await camera.send(safetyRoutes.report, { body: buildReport({ type: 'collision' }) });

    expect(await listEvents()).toMatchObject([{ driverId: driver.user.id }]);
  });

  it('does not take the speed of a position from a minute earlier', async () => {
    await postPositions(driver, buildDrive(vehicle.id, ILLINOIS, 1, { startAt: getTestTime(-12) }));

    await camera.send(safetyRoutes.report, { body: buildReport({ type: 'collision' }) });

    expect(await listEvents()).toMatchObject([{ speedMph: null }]);
  });

  it("keeps a manager's correction of its driver when a log arrives", async () => {
    const body = buildReport();
    const { user } = await addDriver(manager);
    await camera.send(safetyRoutes.report, { body });
    await manager.send(safetyRoutes.correctDriver, { params: body, body: { driverId: user.id } });

    await uploadDriving();

    expect(await listEvents()).toMatchObject([{ driverId: user.id }]);
  });

  it('is one event when the camera and the engine report one hard brake', async () => {
    const cameraReport = buildReport({ type: 'harsh_brake', at: getTestTime(-9.95), clipKey: crypto.randomUUID() });
    await driver.send(safetyRoutes.report, { body: buildReport({ type: 'harsh_brake', speedMph: 50 }) });

    await camera.send(safetyRoutes.report, { body: cameraReport });
    await camera.send(safetyRoutes.report, { body: cameraReport });

    expect(await listEvents()).toMatchObject([{ speedMph: 50, clipKey: cameraReport.clipKey }]);
  });

  describe('with a comment', () => {
    let report;
    const addComment = (driverComment) =>
      driver.send(safetyRoutes.comment, { params: report, body: { driverComment } });

    async function moveToOtherDriver() {
      const otherDriver = await addDriver(manager);
      await uploadEvents(otherDriver, [
        buildDriverEvent(otherDriver, { status: 'D', startAt: getTestTime(-60) }, { vehicle }),
      ]);
      return otherDriver;
    }

    beforeEach(async () => {
      report = buildReport();
      await uploadDriving();
      await camera.send(safetyRoutes.report, { body: report });
      await addComment('It was my radio');
    });

    it('keeps it after a second one', async () => {
      const { notes } = await addComment('See the clip');

      expect(notes.map(({ text }) => text)).toEqual(['It was my radio', 'See the clip']);
    });

    it('hides it from the driver to whom a late log moves the event', async () => {
      const otherDriver = await moveToOtherDriver();

      expect(await listEvents(otherDriver)).toMatchObject([{ driverComment: '', notes: [] }]);
    });

    it('shows it to the managers with its author after that move', async () => {
      await moveToOtherDriver();

      expect(await listEvents()).toMatchObject([{ notes: [{ authorName: 'Maria Rivera', text: 'It was my radio' }] }]);
    });

    it("accepts the first driver's queued comment after that move", async () => {
      await moveToOtherDriver();

      expect((await addComment('Written offline')).notes).toHaveLength(2);
    });
  });

  it('cannot be posted after the camera is unpaired', async () => {
    await manager.send(deviceRoutes.unpair, { params: camera });

    await expect(camera.send(safetyRoutes.report, { body: buildReport() })).rejects.toMatchObject({ status: 401 });
  });
});

describe('a sensor', () => {
  let sensor;
  const postReading = (minute, value, caller = sensor) =>
    caller.send(sensorRoutes.upload, {
      body: { readings: [{ deviceId: sensor.id, kind: 'temp', at: getTestTime(minute), value }] },
    });

  beforeEach(async () => {
    sensor = await pairDevice(manager, vehicle.id, { type: 'sensor', ...SIMULATED_SENSORS.temp });
    await postReading(-60, 0);
    await manager.send(sensorRoutes.setThresholds, {
      params: { id: sensor.id, kind: 'temp' },
      body: { minimum: null, maximum: 10 },
    });
  });

  it('alerts once for a value that oscillates at its threshold, and once when that ends', async () => {
    for (const [index, value] of [10.2, 9.8, 10.3, 9.7, 10.1, 4].entries()) await postReading(index - 30, value);

    expect(await listTitles(manager)).toEqual(['Reefer is out of range', 'Reefer is back in range']);
  });

  it('keeps its latest reading when an older one arrives late', async () => {
    await postReading(-90, 50);

    expect((await manager.send(snapshotRoute, {})).sensorReadings).toMatchObject([{ value: 0, isInExcursion: false }]);
  });

  it('is uploaded by the phone every 5 minutes, and at once at a crossing', async () => {
    const phone = await server.startPhone(driver);
    await phone.pairUnit();
    await phone.changeStatus('ON', 7);

    phone.simulation.sensors.store.setState({ celsius: -5 });
    await phone.waitMinutes(1);

    const { readings } = await manager.send(sensorRoutes.listReadings, { params: { id: sensor.id, kind: 'temp' } });
    expect(readings.map(({ value }) => value)).toEqual([0, -0.4, -0.4, 23]);
    expect(await listTitles(driver)).toEqual(['Reefer is out of range']);
  });

  it("can be neither read nor written with another vehicle's device token", async () => {
    const otherDevice = await pairDevice(manager, (await addVehicle(manager, { unitNumber: '205' })).id, {
      type: 'tracker',
      serial: 'GPS-1',
    });

    const results = await Promise.allSettled([
      postReading(0, 1, otherDevice),
      postPositions(otherDevice, buildDrive(vehicle.id, ILLINOIS, 1)),
      otherDevice.send(safetyRoutes.report, {
        body: { id: crypto.randomUUID(), vehicleId: vehicle.id, type: 'phone', at: TEST_START_AT },
      }),
      otherDevice.send(sensorRoutes.listReadings, { params: { id: sensor.id, kind: 'temp' } }),
    ]);

    expect(results.map(({ reason }) => reason?.status)).toEqual([404, 404, 404, 403]);
  });
});
