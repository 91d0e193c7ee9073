import type { ExpoConfig } from 'expo/config';
import { ios as usageTexts } from './src/locales/en/native.json';

const LANGUAGE_CODES = ['en', 'es', 'fr', 'pa', 'ru'];
const BACKGROUND_COLOR = '#0E1114';
const androidGoogleMapsApiKey = process.env.ANDROID_MAP_KEY;

const config: ExpoConfig = {
  name: 'Dutyline',
  slug: 'dutyline',
  scheme: 'dutyline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'com.dutyline.app',
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'com.dutyline.app',
    adaptiveIcon: { foregroundImage: './assets/duty-line.png', backgroundColor: BACKGROUND_COLOR },
    // A restored copy would repeat this installation's id and record numbers.
    allowBackup: false,
    permissions: [
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  locales: Object.fromEntries(LANGUAGE_CODES.map((code) => [code, `./src/locales/${code}/native.json`])),
  extra: { hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-localization',
    ['react-native-maps', { androidGoogleMapsApiKey }],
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

export default config;
