import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

/**
 * RxAndroidBle, a dependency of react-native-ble-plx, merges `neverForLocation` into the manifest. With that flag,
 * Android omits sensors that advertise as iBeacon or Eddystone from scan results.
 */
export function withBeaconScanning(baseConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(baseConfig, (manifestConfig) => {
    for (const { $: attributes } of manifestConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === 'android.permission.BLUETOOTH_SCAN')
        Object.assign(attributes, { 'tools:remove': 'android:usesPermissionFlags' });
    }
    return manifestConfig;
  });
}
