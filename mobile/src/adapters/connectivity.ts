import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './types';

export function createNativeConnectivity(): Connectivity {
  // NetInfo's reachability test calls a third-party host. The app's own requests show whether the API is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)) };
}
