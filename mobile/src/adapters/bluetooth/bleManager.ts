import { BleManager, State } from 'react-native-ble-plx';

/**
 * Returns the library's singleton. It is created on first use, because on iOS that shows the permission prompt.
 * The restore options make iOS relaunch the app for its connections; the app then reconnects by id as at any start.
 */
export function getBleManager(): BleManager {
  return new BleManager({ restoreStateIdentifier: 'dutyline', restoreStateFunction: () => undefined });
}

function waitForState(isExpected: (state: State) => boolean): Promise<State> {
  return new Promise((resolve) => {
    const subscription = getBleManager().onStateChange((state) => {
      if (!isExpected(state)) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

/** Resolves when the adapter's state is known. iOS refuses every call until then. */
export function waitForKnownState(): Promise<State> {
  return waitForState((state) => state !== State.Unknown && state !== State.Resetting);
}

export function waitForPowerOn(): Promise<State> {
  return waitForState((state) => state === State.PoweredOn);
}
