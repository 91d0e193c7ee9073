import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from './types';

export function createNativeConnectivity(): Connectivity {
  // NetInfo's reachability test calls a third-party host. The app's own requests show whether the API is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      let lastState: NetInfoState | undefined;
      return NetInfo.addEventListener((state) => {
        // NetInfo also reports details such as signal strength, and listeners reconnect and sync at each call.
        if (state.type === lastState?.type && state.isConnected === lastState.isConnected) return;
        lastState = state;
        listener(state.isConnected !== false);
      });
    },
  };
}
