import assert from 'node:assert/strict';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { BUILD_VARIABLES, MOBILE_DIRECTORY, OUTPUT_DIRECTORY, runExpo } from './runExpo';

/** A copy of the app's configuration, so that a developer's own native projects stay untouched. */
const PROJECT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'prebuild');
const CONFIGURATION_PATHS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/locales'];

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
  'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'WAKE_LOCK',
];
const TIME_SENSITIVE_ENTITLEMENT = 'com.apple.developer.usernotifications.time-sensitive';
const IOS_BACKGROUND_MODES = ['location', 'bluetooth-central'];
/** A build phase of the dev launcher removes it from a release. */
const DEBUG_USAGE_KEY = 'NSLocalNetworkUsageDescription';

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

function checkAndroidProject(manifest) {
  const permissions = manifest['uses-permission'].map(({ $: attributes }) => attributes);
  const findPermission = (name) =>
    permissions.find(
      (attributes) =>
        attributes['android:name'] === `android.permission.${name}` && attributes['tools:node'] !== 'remove',
    );
  for (const name of ANDROID_PERMISSIONS) assert(findPermission(name), `the Android manifest lacks ${name}`);
  assert.equal(
    findPermission('BLUETOOTH_SCAN')['tools:remove'],
    'android:usesPermissionFlags',
    'BLUETOOTH_SCAN must remove neverForLocation',
  );

  const [mainActivity] = manifest.application[0].activity;
  assert.equal(mainActivity.$['android:screenOrientation'], 'unspecified');

  const gradleScript = readProjectFile('android/app/build.gradle');
  const lastSigningConfig = [...gradleScript.matchAll(/signingConfig =? ?signingConfigs\.(\w+)/g)].at(-1)?.[1];
  assert.equal(lastSigningConfig, 'release', 'a release must not be signed with the debug key');
  assert.match(gradleScript, new RegExp(`versionCode ${BUILD_VARIABLES.BUILD_NUMBER}\\b`));
}

function checkIosProject({ infoPlist, entitlements }) {
  assert(entitlements[TIME_SENSITIVE_ENTITLEMENT], `the iOS entitlements lack ${TIME_SENSITIVE_ENTITLEMENT}`);
  for (const mode of IOS_BACKGROUND_MODES)
    assert(infoPlist.UIBackgroundModes.includes(mode), `UIBackgroundModes lacks ${mode}`);
  assert(
    infoPlist.UISupportedInterfaceOrientations.includes('UIInterfaceOrientationLandscapeLeft'),
    'Info.plist lacks landscape',
  );

  const usageEntries = Object.entries(infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== DEBUG_USAGE_KEY,
  );
  const { ios: expectedTexts } = JSON.parse(readProjectFile('src/locales/en/native.json'));
  assert.deepEqual(Object.fromEntries(usageEntries), expectedTexts);

  assert(infoPlist.UIApplicationSceneManifest, 'Info.plist lacks UIApplicationSceneManifest');
  const appDelegate = readProjectFile('ios/Dutyline/AppDelegate.swift');
  assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
  assert.match(
    appDelegate,
    /initializeReactHost\([^]*return super\.application\(application, didFinishLaunchingWithOptions/,
  );

  const privacyManifest = readProjectFile('ios/Dutyline/PrivacyInfo.xcprivacy');
  assert.match(privacyManifest, /NSPrivacyCollectedDataTypePreciseLocation/);
  assert.match(privacyManifest, /NSPrivacyAccessedAPICategorySystemBootTime/);
  assert.match(
    readProjectFile('ios/Dutyline.xcodeproj/project.pbxproj'),
    new RegExp(`DEVELOPMENT_TEAM = "?${BUILD_VARIABLES.APPLE_TEAM_ID}`),
  );
}

/** Generates both native projects, which needs neither platform's SDK, and checks them. */
export function checkNativeProjects() {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  for (const relativePath of CONFIGURATION_PATHS)
    cpSync(path.join(MOBILE_DIRECTORY, relativePath), path.join(PROJECT_DIRECTORY, relativePath), { recursive: true });

  try {
    runExpo(PROJECT_DIRECTORY, 'prebuild', '--no-install');
    const config = JSON.parse(runExpo(PROJECT_DIRECTORY, 'config', '--type', 'introspect', '--json'));
    assert.equal(config.extra.privacyPolicyUrl, BUILD_VARIABLES.PRIVACY_POLICY_URL);
    checkAndroidProject(config._internal.modResults.android.manifest.manifest);
    checkIosProject(config._internal.modResults.ios);
  } finally {
    rmSync(PROJECT_DIRECTORY, { recursive: true });
  }
  console.log(
    'native projects: permissions, texts, scenes, orientations, privacy manifest and signing are as expected',
  );
}
