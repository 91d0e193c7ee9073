import type { Bluetooth, LocationFix, LocationSource } from '@dutyline/mobile/src/adapters/types';
import type { Simulation } from './Simulation';

export function createSimulatedLocation(simulation: Simulation): LocationSource {
  const { store, deviceClock, truck } = simulation;
  const listeners = new Set<(fix: LocationFix) => void>();

  const isAllowed = (): boolean =>
    simulation.getPermission('location') === 'granted' && simulation.getPermission('locationServices') === 'granted';
  const readFix = (): LocationFix | null => {
    if (!store.getState().hasGpsSignal || !isAllowed()) return null;
    return {
      ...truck.getPosition(),
      speedMph: truck.store.getState().speedMph,
      heading: null,
      atMs: deviceClock.now(),
    };
  };
  const emitFix = (): void => {
    const fix = simulation.isLocationServiceRunning && readFix();
    if (fix) listeners.forEach((listener) => listener(fix));
  };
  truck.store.subscribe(emitFix);

  return {
    getCurrentFix: async () => readFix(),
    subscribeToFixes(listener) {
      listeners.add(listener);
    },
    async startUpdates() {
      if (!isAllowed()) throw new Error('location must be allowed and turned on');
      if (store.getState().isInBackground) throw new Error('the location service cannot start in the background');
      simulation.isLocationServiceRunning = true;
      emitFix();
    },
    async stopUpdates() {
      simulation.isLocationServiceRunning = false;
    },
    // Every simulated fix is exact, and only the user starts the simulated app.
    setHighAccuracy: async () => undefined,
    setGeofence: async () => undefined,
  };
}

export function createSimulatedBluetooth(simulation: Simulation): Bluetooth {
  return {
    scan(listener) {
      const switchName = (['bluetoothPower', 'locationServices'] as const).find(
        (name) => simulation.getPermission(name) !== 'granted',
      );
      if (switchName) {
        void Promise.resolve().then(() => listener.onFailure(switchName));
        return () => undefined;
      }
      const emitAdvertisements = (): void =>
        simulation.listAdvertisements().forEach((advertisement) => listener.onAdvertisement(advertisement));
      emitAdvertisements();
      return simulation.clock.subscribeToTicks(emitAdvertisements);
    },
    connect: (_bleId, _profiles, listener) => simulation.eld.acceptConnection(listener),
  };
}
