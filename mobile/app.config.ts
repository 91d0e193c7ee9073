// Lets this file import the TypeScript in `plugins/`.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { PRIVACY_MANIFEST } from './plugins/privacyManifest';
import { withBackgroundLaunch } from './plugins/withBackgroundLaunch';
import { withBeaconScanning } from './plugins/withBeaconScanning';
import { withReleaseSigning } from './plugins/withReleaseSigning';
import { ios as usageTexts } from './src/locales/en/native.json';

const LANGUAGE_CODES = ['en', 'es', 'fr', 'pa', 'ru'];
const BACKGROUND_COLOR = '#0E1114';
const androidGoogleMapsApiKey = process.env.ANDROID_MAP_KEY;
const buildNumber = process.env.BUILD_NUMBER || '1';
const privacyPolicyUrl = process.env.PRIVACY_POLICY_URL || undefined;

if (!/^[1-9]\d*$/.test(buildNumber))
  throw new Error(`BUILD_NUMBER must be a positive integer, received "${buildNumber}"`);
if (privacyPolicyUrl && !privacyPolicyUrl.startsWith('https://'))
  throw new Error(`PRIVACY_POLICY_URL must be an https:// URL, received "${privacyPolicyUrl}"`);

const config: ExpoConfig = {
  name: 'Dutyline',
  slug: 'dutyline',
  scheme: 'dutyline',
  version,
  experiments: { typedRoutes: true },
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'com.dutyline.app',
    supportsTablet: true,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID,
    privacyManifests: PRIVACY_MANIFEST,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: 'com.dutyline.app',
    versionCode: Number(buildNumber),
    adaptiveIcon: { foregroundImage: './assets/duty-line.png', backgroundColor: BACKGROUND_COLOR },
    // Android's backup would give the logs and positions to a third party.
    allowBackup: false,
    permissions: [
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      'android.permission.WAKE_LOCK',
      // expo-task-manager schedules persisted jobs, which need it, and does not declare it.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    // WRITE_EXTERNAL_STORAGE is not blocked: expo-image-picker needs it to open the camera on Android 7 to 9.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.READ_EXTERNAL_STORAGE'],
  },
  locales: Object.fromEntries(LANGUAGE_CODES.map((code) => [code, `./src/locales/${code}/native.json`])),
  extra: { hasAndroidMapKey: Boolean(androidGoogleMapsApiKey), privacyPolicyUrl },
  plugins: [
    'expo-router',
    // A build with the iOS 27 SDK ends at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
        // The App Store requires this text, because the library links Core Motion.
        motionUsagePermission: usageTexts.NSMotionUsageDescription,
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

export default withReleaseSigning(withBackgroundLaunch(withBeaconScanning(config)));
