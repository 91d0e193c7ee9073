import { BTHOME_SERVICE_UUID, EMPTY_FLEET, MINUTE_MS } from '@dutyline/core';
import { beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createBaseDependencies, TEST_VEHICLE } from '../../../../tests/support/baseDependencies';
import { flushPromises } from '../../adapters/testing/flushPromises';
import { listLocalPayloads } from '../records/queueRows';
import { INITIAL_SESSION } from '../session/sessionState';
import { SensorRecorder } from './SensorRecorder';

const DOOR_SENSOR = {
  id: crypto.randomUUID(),
  vehicleId: TEST_VEHICLE.id,
  type: 'sensor',
  serial: 'C4:D1:A0:20:40:02',
};
const BTHOME_HEADER = 0x44;
const BTHOME_WINDOW_OBJECT_ID = 0x2d;
let base, bluetooth, stopScan;

beforeEach(async () => {
  base = await createBaseDependencies();
  stopScan = vi.fn();
  bluetooth = { scan: vi.fn(() => stopScan) };
  const equipment = { vehicle: TEST_VEHICLE, trailerNumbers: '' };
  new SensorRecorder({
    ...base,
    adapters: { ...base.adapters, bluetooth, permissions: { bluetooth: { getStatus: async () => 'granted' } } },
    dutyTracker: { store: createStore(() => ({ operatorId: 'driver' })), getState: () => ({ equipment }) },
    session: {
      store: createStore(() => ({ ...INITIAL_SESSION, account: { user: { id: 'driver', role: 'driver' } } })),
    },
  }).startRecording();
  await base.companyCache.saveFleet('driver', { ...EMPTY_FLEET, devices: [DOOR_SENSOR] });
  await flushPromises();
});

/** Advertises one value a minute. */
async function advertiseValues(values, bleId = DOOR_SENSOR.serial) {
  const [{ onAdvertisement }] = bluetooth.scan.mock.lastCall;
  for (const value of values) {
    const serviceData = { [BTHOME_SERVICE_UUID]: Uint8Array.of(BTHOME_HEADER, BTHOME_WINDOW_OBJECT_ID, value) };
    onAdvertisement({ bleId, name: null, serviceUuids: [], manufacturerData: null, serviceData });
    await base.adapters.clock.advanceTime(MINUTE_MS);
  }
}

async function listQueuedValues() {
  const readings = await listLocalPayloads(base.database, 'driver', 'sensorReading');
  return readings.map(({ value }) => value);
}

it('queues each change of a door', async () => {
  await advertiseValues([0, 0, 1, 1, 0]);

  expect(await listQueuedValues()).toEqual([0, 1, 0]);
});

it('queues an unchanged value every 5 minutes', async () => {
  await advertiseValues(Array(11).fill(0));

  expect(await listQueuedValues()).toHaveLength(3);
});

it('ignores a sensor that is not paired', async () => {
  await advertiseValues([1], 'AA:AA:AA:AA:AA:AA');

  expect(await listQueuedValues()).toEqual([]);
});

it('stops scanning when the last sensor is unpaired', async () => {
  await base.companyCache.saveFleet('driver', EMPTY_FLEET);
  await flushPromises();

  expect(stopScan).toHaveBeenCalledOnce();
});
