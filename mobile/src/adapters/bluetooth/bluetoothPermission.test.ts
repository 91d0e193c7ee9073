import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { FakeBleManager } from '../testing/FakeBleManager';
import { flushPromises } from '../testing/flushPromises';
import { bluetoothPermission } from './bluetoothPermission';

let mockManager: FakeBleManager;
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(() => mockManager),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  jest.clearAllMocks();
  mockManager = new FakeBleManager();
  await AsyncStorage.clear();
});

if (Platform.OS === 'ios') {
  it('reads the first status without creating the manager, which would prompt', async () => {
    expect(await bluetoothPermission.getStatus()).toBe('undetermined');
    expect(BleManager).not.toHaveBeenCalled();
  });

  it('waits for the answer to the prompt', async () => {
    mockManager.setState('Unknown');
    const status = bluetoothPermission.request();
    await flushPromises();

    mockManager.setState('Unauthorized');

    expect(await status).toBe('denied');
  });

  it('is granted while Bluetooth is off', async () => {
    mockManager.setState('PoweredOff');

    expect(await bluetoothPermission.request()).toBe('granted');
  });

  it('detects a permission that was revoked in Settings', async () => {
    await bluetoothPermission.request();

    mockManager.setState('Unauthorized');

    expect(await bluetoothPermission.getStatus()).toBe('denied');
  });
}

if (Platform.OS === 'android') {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  const requestMultiple = jest.fn();

  beforeEach(() => {
    requestMultiple.mockResolvedValue({});
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(requestMultiple);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  });

  it.each([
    [30, [ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]],
    [31, [ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_SCAN, BLUETOOTH_CONNECT]],
  ])('requests the runtime permissions of API level %i', async (apiLevel, expectedNames) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    await bluetoothPermission.request();

    expect(requestMultiple).toHaveBeenCalledWith(expectedNames);
  });

  it('is not granted with approximate location', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async (name) => name !== ACCESS_FINE_LOCATION);

    expect(await bluetoothPermission.getStatus()).toBe('undetermined');
  });

  it.each([
    ['denied', 'undetermined'],
    ['never_ask_again', 'denied'],
  ])('maps the result %s to %s', async (result, expectedStatus) => {
    requestMultiple.mockResolvedValue({ [ACCESS_FINE_LOCATION]: result });

    expect(await bluetoothPermission.request()).toBe(expectedStatus);
  });
}
