import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';
import { version } from './package.json';
import { ios as usageTexts } from './src/locales/en/native.json';

const LANGUAGE_CODES = ['en', 'es', 'fr', 'pa', 'ru'];
const BACKGROUND_COLOR = '#0E1114';
const androidGoogleMapsApiKey = process.env.ANDROID_MAP_KEY;

const config: ExpoConfig = {
  name: 'Dutyline',
  slug: 'dutyline',
  scheme: 'dutyline',
  version,
  experiments: { typedRoutes: true },
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'com.dutyline.app',
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: 'com.dutyline.app',
    adaptiveIcon: { foregroundImage: './assets/duty-line.png', backgroundColor: BACKGROUND_COLOR },
    // Android's backup would give the logs and positions to a third party.
    allowBackup: false,
    permissions: [
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      // expo-task-manager schedules persisted jobs, which need it, and does not declare it.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    // WRITE_EXTERNAL_STORAGE is not blocked: expo-image-picker needs it to open the camera on Android 7 to 9.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.READ_EXTERNAL_STORAGE'],
  },
  locales: Object.fromEntries(LANGUAGE_CODES.map((code) => [code, `./src/locales/${code}/native.json`])),
  extra: { hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-localization',
    ['react-native-maps', { androidGoogleMapsApiKey }],
    // Android draws only the alpha channel of a notification icon, so the opaque app icon would be a blank shape.
    ['expo-notifications', { icon: './assets/notification-icon.png' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/duty-line.png', imageWidth: 220, backgroundColor: BACKGROUND_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: usageTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: usageTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-ble-plx',
      {
        isBackgroundEnabled: true,
        modes: ['central'],
        bluetoothAlwaysPermission: usageTexts.NSBluetoothAlwaysUsageDescription,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: usageTexts.NSCameraUsageDescription,
        photosPermission: usageTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
};

/**
 * RxAndroidBle, a dependency of react-native-ble-plx, merges `neverForLocation` into the manifest. With that flag,
 * Android omits sensors that advertise as iBeacon or Eddystone from scan results.
 */
function withBeaconScanning(baseConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(baseConfig, (manifestConfig) => {
    for (const { $: attributes } of manifestConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === 'android.permission.BLUETOOTH_SCAN')
        Object.assign(attributes, { 'tools:remove': 'android:usesPermissionFlags' });
    }
    return manifestConfig;
  });
}

export default withBeaconScanning(config);
