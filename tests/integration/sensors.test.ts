import { csvTextSchema, sensorRoutes } from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { addDriver, addTrailer, pairDevice } from '../../dev/api/testAccounts';
import { SIMULATED_SENSORS } from '../../dev/simulators/SensorSimulator';
import { changeEquipment } from '../../mobile/src/lib/duty-tracking/driverActions';
import { announceSilentSensors } from '../../server/src/safety/sensors/sensorAlerts';
import { buildDriverEvent, uploadEvents } from '../support/eventUploads';
import { setUpTestServer } from '../support/setUpTestServer';
import { getTestTime } from '../support/testClock';

const server = setUpTestServer();
const STARTED = 'Reefer is out of range';
const ENDED = 'Reefer is back in range';
let manager, driver, vehicle, sensor, params;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
  await addSensor(vehicle.id);
});

async function addSensor(assetId: string) {
  sensor = await pairDevice(manager, assetId, { type: 'sensor', ...SIMULATED_SENSORS.temp });
  params = { id: sensor.id, kind: 'temp' };
  await setMaximum(0);
}

const setMaximum = (maximum) => manager.send(sensorRoutes.setThresholds, { params, body: { minimum: null, maximum } });
const listTitles = async (account) => (await server.listNotifications(account)).map(({ title }) => title);

function postReadings(valuesByMinute: [number, number][], kind = 'temp') {
  const readings = valuesByMinute.map(([minute, value]) => ({
    deviceId: sensor.id,
    kind,
    at: getTestTime(minute),
    value,
  }));
  return sensor.send(sensorRoutes.upload, { body: { readings } });
}

function logStatus(account, status: string, minute: number) {
  return uploadEvents(account, [buildDriverEvent(account, { status, startAt: getTestTime(minute) }, { vehicle })]);
}

describe('an excursion', () => {
  it('ends when the value stays just inside the limit, and can then start again', async () => {
    await postReadings([
      [-50, 23],
      [-45, -0.4],
      [-25, -0.4],
      [-5, -0.4],
      [0, 23],
    ]);

    expect(await listTitles(manager)).toEqual([STARTED, ENDED, STARTED]);
  });

  it('starts when a changed limit excludes the latest reading', async () => {
    await postReadings([[-1, -5]]);

    await setMaximum(-10);

    expect(await listTitles(manager)).toEqual([STARTED]);
  });

  it('alerts the driver who has taken over the truck, and not the one before', async () => {
    const nextDriver = await addDriver(manager);
    await logStatus(driver, 'ON', -120);
    await logStatus(nextDriver, 'EQUIPMENT_CHANGE', -60);
    await logStatus(driver, 'OFF', -30);

    await postReadings([[0, 23]]);

    expect(await listTitles(nextDriver)).toEqual([STARTED]);
    expect(await listTitles(driver)).toEqual([]);
  });
});

describe('a reefer that is hooked and warms without a signal', () => {
  let phone;

  beforeEach(async () => {
    phone = await server.startPhone(driver);
    await addSensor((await addTrailer(manager)).id);
    await phone.syncNow();
    await phone.setAirplaneMode(true);
    await changeEquipment(phone.services, phone.account, { vehicleId: vehicle.id, trailerNumbers: 'TR88' });
    await phone.changeStatus('ON', 1);
    phone.simulation.sensors.store.setState({ celsius: -5 });
    await phone.waitMinutes(1);
  });

  it('alerts on the phone with its value', () => {
    expect(phone.notifications).toMatchObject([{ title: STARTED, body: '23\u00a0°F' }]);
  });

  it('has its live value on the phone', () => {
    expect(phone.services.sensorRecorder.store.getState().liveReadings).toMatchObject([{ value: 23 }]);
  });

  it("gives the server's later alert the id of the local one", async () => {
    await phone.setAirplaneMode(false);
    await phone.syncNow();

    expect(await server.listNotifications(manager)).toMatchObject([{ deduplicationKey: phone.notifications[0].id }]);
  });
});

describe('a sensor without readings for 40 minutes', () => {
  beforeEach(() => postReadings([[-40, -5]]));

  it('alerts once while its truck is in use', async () => {
    await logStatus(driver, 'D', -60);

    await announceSilentSensors(server.dependencies);
    await announceSilentSensors(server.dependencies);

    expect(await listTitles(manager)).toEqual(['Reefer has gone silent']);
  });

  it.each([
    ['rests', 'OFF', -60],
    ['has just come on duty', 'ON', -5],
  ])('does not alert while the driver %s', async (_description, status, minute) => {
    await logStatus(driver, status, minute);

    await announceSilentSensors(server.dependencies);

    expect(await listTitles(manager)).toEqual([]);
  });
});

describe('the record of a period 10 days ago', () => {
  const START = -14_400;
  const query = { startAt: getTestTime(START), endAt: getTestTime(START + 120) };
  const buildPeriod = (startMinute, endMinute) => ({
    startAt: getTestTime(START + startMinute),
    endAt: getTestTime(START + endMinute),
  });
  let record;

  beforeEach(async () => {
    await postReadings(
      [
        [0, -8],
        [5, 4],
        [10, 9],
        [15, -3],
        [115, -4],
      ].map(([minute, value]) => [START + minute, value]),
    );
    await postReadings(
      [
        [0, 0],
        [3, 1],
        [8, 1],
        [12, 0],
      ].map(([minute, value]) => [START + minute, value]),
      'door',
    );
    await setMaximum(50);
    record = await manager.send(sensorRoutes.listReadings, { params, query });
  });

  it('has the minimum and the maximum', () => {
    expect(record).toMatchObject({ lowest: { value: -8 }, highest: { value: 9 } });
  });

  it('has the excursions by the limits of that time', () => {
    expect(record.excursions).toEqual([{ ...buildPeriod(5, 15), threshold: 0, peakValue: 9 }]);
  });

  it('has the door openings', () => {
    expect(record.doorOpenings).toEqual([buildPeriod(3, 12)]);
  });

  it('has the gaps', () => {
    expect(record.gaps).toEqual([buildPeriod(15, 115)]);
  });

  it('has every reading and each finding in its CSV file', async () => {
    const text = await manager.send(
      { ...sensorRoutes.listReadings, response: csvTextSchema },
      { params, query: { ...query, format: 'csv' } },
    );

    const cellsAfterTime = text
      .trim()
      .split('\r\n')
      .slice(1)
      .map((line) => line.slice(line.indexOf(',') + 1));
    expect(cellsAfterTime).toEqual([
      '-8,,Minimum',
      `4,0,Door opened at ${getTestTime(START + 3)} for 9 min; Excursion of 10 min`,
      '9,0,Maximum',
      '-3,,',
      '-4,,After a gap of 100 min',
    ]);
  });
});

it('keeps a one-minute peak in the chart of a month', async () => {
  await postReadings(Array.from({ length: 1000 }, (_, index) => [index - 5000, index === 333 ? 30 : -5]));

  const { readings } = await manager.send(sensorRoutes.listReadings, {
    params,
    query: { startAt: getTestTime(-43_200) },
  });

  expect(readings).toContainEqual({ at: getTestTime(333 - 5000), value: 30 });
});
