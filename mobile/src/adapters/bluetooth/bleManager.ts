import { BleManager, State } from 'react-native-ble-plx';

/**
 * Returns the library's singleton. It is created on first use, because on iOS that shows the permission prompt.
 * The restore options make iOS relaunch the app for its connections; the app then reconnects by id as at any start.
 */
export function getBleManager(): BleManager {
  return new BleManager({ restoreStateIdentifier: 'dutyline', restoreStateFunction: () => undefined });
}

/** Resolves when the adapter's state is known. iOS refuses every call until then. */
export function waitForKnownState(manager: BleManager): Promise<State> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}
