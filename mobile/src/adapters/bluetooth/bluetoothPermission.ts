import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, Platform, type Permission as AndroidPermission } from 'react-native';
import { State } from 'react-native-ble-plx';
import type { Permission, PermissionStatus } from '../types';
import { waitForKnownState } from './bleManager';

const ANDROID_12_API_LEVEL = 31;
// Neither platform tells a first request from a final denial without prompting, so the app remembers it.
const FINAL_ANSWER_KEY = 'hasFinalBluetoothAnswer';

function listAndroidPermissions(): AndroidPermission[] {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  // Android returns no scan results without the location permission.
  return [
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
    ...(Number(Platform.Version) >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : []),
  ];
}

function createAndroidPermission(): Permission {
  const getStatus = async (): Promise<PermissionStatus> => {
    const grants = await Promise.all(listAndroidPermissions().map((name) => PermissionsAndroid.check(name)));
    if (grants.every(Boolean)) return 'granted';
    return (await AsyncStorage.getItem(FINAL_ANSWER_KEY)) ? 'denied' : 'undetermined';
  };
  return {
    getStatus,
    async request() {
      const results = Object.values(await PermissionsAndroid.requestMultiple(listAndroidPermissions()));
      if (results.includes(PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN))
        await AsyncStorage.setItem(FINAL_ANSWER_KEY, 'true');
      return getStatus();
    },
  };
}

function createIosPermission(): Permission {
  const requestAuthorization = async (): Promise<PermissionStatus> => {
    const state = await waitForKnownState();
    await AsyncStorage.setItem(FINAL_ANSWER_KEY, 'true');
    return state === State.Unauthorized ? 'denied' : 'granted';
  };
  return {
    request: requestAuthorization,
    getStatus: async () => ((await AsyncStorage.getItem(FINAL_ANSWER_KEY)) ? requestAuthorization() : 'undetermined'),
  };
}

export const bluetoothPermission = Platform.OS === 'android' ? createAndroidPermission() : createIosPermission();
