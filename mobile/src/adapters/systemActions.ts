import { Linking, Share } from 'react-native';
import type { SystemActions } from './types';

export const nativeSystemActions: SystemActions = {
  async shareText(message) {
    await Share.share({ message });
  },
  openSettings: () => Linking.openSettings(),
};
