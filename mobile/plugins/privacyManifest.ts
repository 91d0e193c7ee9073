import type { ExpoConfig } from 'expo/config';

/** What the app sends to its own server. All of it is linked to the user, and none is used for tracking. */
const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'DeviceID',
  'PreciseLocation',
  'PhotosorVideos',
  'CustomerSupport',
  'OtherUserContent',
  'OtherDataTypes',
];

/** Apple's codes for using each API only for the app's own data: settings, files, elapsed time and free space. */
const REASON_BY_API = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASON_BY_API).map(([api, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
};
