// Exports the production app for both platforms, and checks the bundles and the native configuration.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MOBILE_DIRECTORY = path.resolve(__dirname, '../../mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const MAX_BUNDLE_BYTES = 8_000_000;

const ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'FOREGROUND_SERVICE_LOCATION',
  'BLUETOOTH_SCAN',
  'BLUETOOTH_CONNECT',
  'CAMERA',
  'WRITE_EXTERNAL_STORAGE',
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
  'RECEIVE_BOOT_COMPLETED',
];
const TIME_SENSITIVE_ENTITLEMENT = 'com.apple.developer.usernotifications.time-sensitive';
const IOS_BACKGROUND_MODES = ['location', 'bluetooth-central'];
const IOS_USAGE_KEYS = [
  'NSLocationWhenInUseUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
];

function runExpo(...expoArguments: string[]) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: 'https://api.example.invalid',
  };
  return execFileSync('npx', ['expo', ...expoArguments], { cwd: MOBILE_DIRECTORY, env, encoding: 'utf8' });
}

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundles() {
  runExpo('export', '--platform', 'ios', '--platform', 'android', '--source-maps');
  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  for (const platform of ['ios', 'android']) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const { sources } = readJson(`${bundlePath}.map`);
    const { size } = statSync(bundlePath);
    assert(sources.includes('/mobile/index.tsx'), `the ${platform} source map must list /mobile/index.tsx`);
    assert.deepEqual(
      sources.filter((source: string) => /^\/(dev|server|tests)\/|\/testing\/|react-native-web/.test(source)),
      [],
    );
    assert(size < MAX_BUNDLE_BYTES, `the ${platform} bundle must be under ${MAX_BUNDLE_BYTES} bytes, received ${size}`);
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} sources, none from dev/`);
  }
}

function checkNativeConfiguration() {
  const { android, ios } = JSON.parse(runExpo('config', '--type', 'introspect', '--json'))._internal.modResults;
  const permissionElements: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const declaredPermissions = permissionElements
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  for (const name of ANDROID_PERMISSIONS)
    assert(declaredPermissions.includes(`android.permission.${name}`), `the Android manifest lacks ${name}`);
  const scanPermission = permissionElements.find(({ $ }) => $['android:name'] === 'android.permission.BLUETOOTH_SCAN');
  assert.equal(
    scanPermission?.$['tools:remove'],
    'android:usesPermissionFlags',
    'BLUETOOTH_SCAN must remove neverForLocation',
  );
  assert(ios.entitlements[TIME_SENSITIVE_ENTITLEMENT], `the iOS entitlements lack ${TIME_SENSITIVE_ENTITLEMENT}`);
  for (const mode of IOS_BACKGROUND_MODES)
    assert(ios.infoPlist.UIBackgroundModes.includes(mode), `UIBackgroundModes lacks ${mode}`);
  for (const key of IOS_USAGE_KEYS) assert.match(ios.infoPlist[key] ?? '', /Dutyline/, `Info.plist lacks ${key}`);
  console.log('native configuration: all permissions and background modes are present');
}

checkNativeConfiguration();
checkBundles();
