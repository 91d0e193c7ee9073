import { MINUTE_MS } from '@dutyline/core';
import { FakeBleManager } from '../testing/FakeBleManager';
import { FakeClock } from '../testing/FakeClock';
import { FakeLogger } from '../testing/FakeLogger';
import { flushPromises } from '../testing/flushPromises';
import { BleScanner } from './BleScanner';

let mockManager: FakeBleManager;
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(() => mockManager),
}));

let clock: FakeClock;
let scanner: BleScanner;

beforeEach(() => {
  mockManager = new FakeBleManager();
  clock = new FakeClock();
  scanner = new BleScanner(clock, new FakeLogger());
});

async function addListener() {
  const listener = { onAdvertisement: jest.fn(), onFailure: jest.fn() };
  const unsubscribe = scanner.addListener(listener);
  await flushPromises();
  return { ...listener, unsubscribe };
}

it('decodes Base64 data and lowercases UUIDs', async () => {
  const { onAdvertisement } = await addListener();

  mockManager.emitScanResult(null, {
    id: 'AA:01',
    localName: 'Probe',
    serviceUUIDs: ['FCD2'],
    serviceData: { FCD2: 'QP8=' },
    manufacturerData: 'mgg=',
  });

  expect(onAdvertisement).toHaveBeenCalledWith({
    bleId: 'AA:01',
    name: 'Probe',
    serviceUuids: ['fcd2'],
    serviceData: { fcd2: Uint8Array.of(0x40, 0xff) },
    manufacturerData: Uint8Array.of(0x9a, 0x08),
  });
});

it('does not scan while the adapter state is unknown', async () => {
  mockManager.setState('Unknown');

  await addListener();

  expect(mockManager.isScanning).toBe(false);
});

it('keeps the scan while a listener remains', async () => {
  const first = await addListener();
  await addListener();

  first.unsubscribe();
  await flushPromises();

  expect(mockManager.isScanning).toBe(true);
  expect(mockManager.startDeviceScan).toHaveBeenCalledTimes(1);
});

it('stops the scan when the last listener unsubscribes', async () => {
  const { unsubscribe } = await addListener();

  unsubscribe();
  await flushPromises();

  expect(mockManager.isScanning).toBe(false);
});

it('restarts a scan before Android makes it passive', async () => {
  await addListener();

  clock.advanceTime(5 * MINUTE_MS);
  await flushPromises();

  expect(mockManager.startDeviceScan).toHaveBeenCalledTimes(2);
});

it('reports a scan error to the listener', async () => {
  const { onFailure } = await addListener();

  mockManager.emitScanResult(new Error('BluetoothLE is powered off'), null);

  expect(onFailure).toHaveBeenCalledTimes(1);
});

it('delivers each advertisement once after a failed scan is restarted', async () => {
  const failed = await addListener();
  mockManager.emitScanResult(new Error('BluetoothLE is powered off'), null);
  failed.unsubscribe();
  const { onAdvertisement } = await addListener();

  mockManager.emitScanResult(null, { id: 'AA:01' });

  expect(onAdvertisement).toHaveBeenCalledTimes(1);
});
