import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Linking, Platform, Share } from 'react-native';
import type { SystemActions } from './types';

export const nativeSystemActions: SystemActions = {
  async shareText(message) {
    await Share.share({ message });
  },
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  getPhoneName: () => Constants.deviceName ?? Platform.OS,
  describePlatform: () => `${Platform.OS} ${Platform.Version}`,
  dialNumber: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/[^+\d]/g, '')}`),
  listLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
};
