import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { hasServicesEnabledAsync } from 'expo-location';
import { Platform } from 'react-native';
import { State } from 'react-native-ble-plx';
import { getWakeUpsModule } from '../../modules/wake-ups';
import { waitForKnownState } from './bluetooth/bleManager';
import { bluetoothPermission } from './bluetooth/bluetoothPermission';
import type { Permission, PermissionStatus } from './types';

const ENABLE_BLUETOOTH_ACTION = 'android.bluetooth.adapter.action.REQUEST_ENABLE';

const UNNEEDED_PERMISSION: Permission = { getStatus: async () => 'unneeded', request: async () => 'unneeded' };

/** Android has a dialog or a page for each switch. An iOS app can open only its own page of Settings. */
function createSwitch(isOn: () => Promise<boolean>, openAndroidPage: () => Promise<unknown>): Permission {
  const getStatus = async (): Promise<PermissionStatus> => {
    if (await isOn()) return 'granted';
    return Platform.OS === 'android' ? 'undetermined' : 'denied';
  };
  return {
    getStatus,
    async request() {
      if (Platform.OS === 'android') await openAndroidPage();
      return getStatus();
    },
  };
}

/** A switch that Android has for each app. */
function createAppSwitch(isOn: () => Promise<boolean>, action: ActivityAction): Permission {
  if (Platform.OS !== 'android') return UNNEEDED_PERMISSION;
  return createSwitch(isOn, () =>
    startActivityAsync(action, { data: `package:${Constants.expoConfig?.android?.package}` }),
  );
}

/** Without the permission the state is unknown, and on iOS reading it would show the prompt. */
async function isBluetoothOn(): Promise<boolean> {
  if ((await bluetoothPermission.getStatus()) !== 'granted') return true;
  return (await waitForKnownState()) !== State.PoweredOff;
}

export const nativeSystemSwitches = {
  bluetoothPower: createSwitch(isBluetoothOn, () => startActivityAsync(ENABLE_BLUETOOTH_ACTION)),
  locationServices: createSwitch(
    () => hasServicesEnabledAsync(),
    () => startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS),
  ),
  batteryExemption: createAppSwitch(
    async () => !(await isBatteryOptimizationEnabledAsync()),
    ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS,
  ),
  exactAlarms: createAppSwitch(
    async () => getWakeUpsModule().canScheduleExactAlarms(),
    ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM,
  ),
};
