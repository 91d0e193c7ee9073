import type { GattProfile } from '@dutyline/core';
import { BleManager } from 'react-native-ble-plx';
import { FakeBleManager } from '../testing/FakeBleManager';
import { FakeClock } from '../testing/FakeClock';
import { FakeLogger } from '../testing/FakeLogger';
import { flushPromises } from '../testing/flushPromises';
import type { Bluetooth } from '../types';
import { createNativeBluetooth } from './createNativeBluetooth';

let mockManager: FakeBleManager;
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(() => mockManager),
}));

const PROFILE: GattProfile = { serviceUuid: 'fff0', notifyUuid: 'fff1', writeUuid: 'fff2', createProtocol: jest.fn() };
const UNSUPPORTED_PROFILE = { ...PROFILE, serviceUuid: '1816' };

function buildDevice() {
  const characteristic = {
    uuid: PROFILE.writeUuid,
    isWritableWithResponse: true,
    writeWithResponse: jest.fn(),
    writeWithoutResponse: jest.fn(),
  };
  return {
    characteristic,
    discoverAllServicesAndCharacteristics: jest.fn(),
    services: async () => [{ uuid: PROFILE.serviceUuid }],
    characteristicsForService: async () => [characteristic],
    onDisconnected: jest.fn().mockReturnValue({ remove: jest.fn() }),
    monitorCharacteristicForService: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
}

let device: ReturnType<typeof buildDevice>;
let clock: FakeClock;
let bluetooth: Bluetooth;

beforeEach(() => {
  device = buildDevice();
  mockManager = new FakeBleManager();
  mockManager.connectToDevice.mockResolvedValue(device);
  clock = new FakeClock();
  jest.spyOn(clock, 'emitTick');
  bluetooth = createNativeBluetooth(clock, new FakeLogger());
});

async function connectUnit(profiles = [PROFILE]) {
  const listener = { onConnect: jest.fn(), onBytes: jest.fn(), onDisconnect: jest.fn() };
  const disconnect = bluetooth.connect('AA:01', profiles, listener);
  await flushPromises();
  const writeBytes = (...bytes: number[]) => listener.onConnect.mock.lastCall[1](Uint8Array.from(bytes));
  return { ...listener, disconnect, writeBytes };
}

function emitNotification(error: Error | null, characteristic: { value: string } | null) {
  device.monitorCharacteristicForService.mock.lastCall[2](error, characteristic);
}

/** Keeps the next call of `method` pending until the returned function is called. */
function deferNextCall(method: jest.Mock) {
  let resolveCall: (value: unknown) => void;
  method.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return (value?: unknown) => {
    resolveCall(value);
    return flushPromises();
  };
}

describe('connecting', () => {
  it('passes both options that iOS state restoration needs', async () => {
    await connectUnit();

    expect(BleManager).toHaveBeenLastCalledWith({
      restoreStateIdentifier: 'dutyline',
      restoreStateFunction: expect.any(Function),
    });
  });

  it('waits for the unit without a timeout', async () => {
    await connectUnit();

    expect(mockManager.connectToDevice).toHaveBeenCalledWith('AA:01', { autoConnect: true });
  });

  it('waits until Bluetooth is turned on', async () => {
    mockManager.setState('PoweredOff');
    const { onConnect } = await connectUnit();
    expect(mockManager.connectToDevice).not.toHaveBeenCalled();

    mockManager.setState('PoweredOn');
    await flushPromises();

    expect(onConnect).toHaveBeenCalledTimes(1);
  });

  it('selects the profile whose service the unit has', async () => {
    const { onConnect } = await connectUnit([UNSUPPORTED_PROFILE, PROFILE]);

    expect(onConnect).toHaveBeenCalledWith(PROFILE, expect.any(Function));
  });

  it('disconnects from a unit with no supported service', async () => {
    const { onDisconnect } = await connectUnit([UNSUPPORTED_PROFILE]);

    expect(mockManager.cancelDeviceConnection).toHaveBeenCalledWith('AA:01');
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('does not subscribe until the handshake is acknowledged', async () => {
    deferNextCall(device.characteristic.writeWithResponse);

    await connectUnit([{ ...PROFILE, handshake: Uint8Array.of(1, 2) }]);

    expect(device.characteristic.writeWithResponse).toHaveBeenCalledWith('AQI=');
    expect(device.monitorCharacteristicForService).not.toHaveBeenCalled();
  });
});

describe('transferring', () => {
  it('decodes a notification from Base64', async () => {
    const { onBytes } = await connectUnit();

    emitNotification(null, { value: 'AMv/' });

    expect(onBytes).toHaveBeenCalledWith(Uint8Array.of(0x00, 0xcb, 0xff));
  });

  it('emits a clock tick at a notification', async () => {
    await connectUnit();

    emitNotification(null, { value: 'AA==' });

    expect(clock.emitTick).toHaveBeenCalledTimes(1);
  });

  it('keeps one write in flight', async () => {
    const { writeBytes } = await connectUnit();
    deferNextCall(device.characteristic.writeWithResponse);

    writeBytes(1);
    writeBytes(2);
    await flushPromises();

    expect(device.characteristic.writeWithResponse.mock.calls).toEqual([['AQ==']]);
  });

  it('writes without response when the characteristic supports nothing else', async () => {
    device.characteristic.isWritableWithResponse = false;
    const { writeBytes } = await connectUnit();

    writeBytes(1);
    await flushPromises();

    expect(device.characteristic.writeWithoutResponse).toHaveBeenCalledWith('AQ==');
  });
});

describe('disconnecting', () => {
  it('reports a failed write as a disconnection', async () => {
    const { writeBytes, onDisconnect } = await connectUnit();
    device.characteristic.writeWithResponse.mockRejectedValue(new Error('Characteristic write failed'));

    writeBytes(1);
    await flushPromises();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('reports a lost link once, although the library signals it twice', async () => {
    const { onDisconnect } = await connectUnit();
    mockManager.cancelDeviceConnection.mockRejectedValue(new Error('Device is not connected'));

    emitNotification(new Error('Device was disconnected'), null);
    device.onDisconnected.mock.lastCall[0]();
    await flushPromises();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('does not report a disconnection that the caller requested', async () => {
    const { disconnect, onDisconnect } = await connectUnit();

    disconnect();
    emitNotification(new Error('Operation was cancelled'), null);
    await flushPromises();

    expect(onDisconnect).not.toHaveBeenCalled();
  });

  it('cancels a connection only once', async () => {
    const { disconnect } = await connectUnit();

    disconnect();
    disconnect();

    expect(mockManager.cancelDeviceConnection).toHaveBeenCalledTimes(1);
  });

  it('releases a unit that connects after the caller has disconnected', async () => {
    const completeConnection = deferNextCall(mockManager.connectToDevice);
    const { disconnect } = await connectUnit();
    disconnect();
    mockManager.cancelDeviceConnection.mockClear();

    await completeConnection(device);

    expect(mockManager.cancelDeviceConnection).toHaveBeenCalledWith('AA:01');
  });

  it('opens the next connection after the previous one is cancelled', async () => {
    const completeCancellation = deferNextCall(mockManager.cancelDeviceConnection);
    (await connectUnit()).disconnect();
    const { onConnect } = await connectUnit();
    expect(onConnect).not.toHaveBeenCalled();

    await completeCancellation();

    expect(onConnect).toHaveBeenCalledTimes(1);
  });
});
