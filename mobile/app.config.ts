import type { ExpoConfig } from 'expo/config';

const BACKGROUND_COLOR = '#0E1114';
const LOCATION_USAGE =
  'Dutyline adds your location to each duty status change and shows your truck to your carrier while you drive.';

const config: ExpoConfig = {
  name: 'Dutyline',
  slug: 'dutyline',
  scheme: 'dutyline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'com.dutyline.app', supportsTablet: true },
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
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/duty-line.png', imageWidth: 220, backgroundColor: BACKGROUND_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysAndWhenInUsePermission: LOCATION_USAGE,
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
        bluetoothAlwaysPermission:
          "Dutyline connects to your truck's ELD unit and sensors to record driving automatically.",
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Dutyline uses the camera for photos of defects and fuel receipts.',
        photosPermission: 'Dutyline attaches the photos that you choose to inspections and fuel receipts.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
