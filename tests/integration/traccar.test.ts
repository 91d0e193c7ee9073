import { snapshotRoute, traccarRoute } from '@dutyline/core';
import { beforeEach, expect, it } from 'vitest';
import { pairDevice } from '../../dev/api/testAccounts';
import { addApiKey } from '../support/apiKeys';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let manager, vehicle, gateway;

beforeEach(async () => {
  ({ manager, vehicle } = await server.createFleet());
  await pairDevice(manager, vehicle.id, { type: 'tracker', serial: 'abc123' });
  gateway = await addApiKey({ manager }, 'ingest');
});

function forwardPosition(fields = {}, caller = gateway) {
  const time = '2027-01-08T11:59:00.000+00:00';
  const position = {
    id: 0,
    protocol: 'jt808',
    deviceTime: time,
    fixTime: time,
    valid: true,
    latitude: 39,
    longitude: -89,
    speed: 50,
    course: 90,
    address: null,
    attributes: {},
    ...fields,
  };
  return caller.send(traccarRoute, { body: { position, device: { id: 7, name: 'Truck', uniqueId: 'abc123' } } });
}

const listPositions = () =>
  server.database.selectFrom('positions').selectAll().where('vehicleId', '=', vehicle.id).execute();
const readSnapshot = () => manager.send(snapshotRoute, { query: {} });

it('converts knots and metres', async () => {
  await forwardPosition({ attributes: { odometer: 1_609_344 } });

  expect(await listPositions()).toMatchObject([{ speedMph: expect.closeTo(57.54), odometer: expect.closeTo(1000) }]);
});

it('stores no position for a message without a fix', async () => {
  await forwardPosition({ valid: false });

  expect(await listPositions()).toEqual([]);
});

it.each([
  [
    { temp1: -20, deviceTemp: 41 },
    { kind: 'temp', value: -4 },
  ],
  [{ door: true }, { kind: 'door', value: 1 }],
])('makes a sensor reading of %o', async (attributes, expectedReading) => {
  await forwardPosition({ attributes });

  expect((await readSnapshot()).sensorReadings).toMatchObject([expectedReading]);
});

it('stores each known alarm once, however often it is forwarded', async () => {
  await forwardPosition({ attributes: { alarm: 'overspeed,hardBraking,accident' } });
  await forwardPosition({ attributes: { alarm: 'overspeed,hardBraking,accident' } });

  expect((await readSnapshot()).safetyEvents.map(({ type }) => type).sort()).toEqual(['collision', 'harsh_brake']);
});

it("refuses another company's tracker", async () => {
  const otherGateway = await addApiKey(await server.createFleet(), 'ingest');

  await expect(forwardPosition({}, otherGateway)).rejects.toMatchObject({ status: 404 });
});
