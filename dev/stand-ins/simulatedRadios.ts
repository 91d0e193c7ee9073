import type { Bluetooth, LocationFix, LocationSource } from '@dutyline/mobile/src/adapters/types';
import type { Simulation } from './Simulation';

export function createSimulatedLocation({ store, clock, truck }: Simulation): LocationSource {
  const listeners = new Set<(fix: LocationFix) => void>();
  let isUpdating = false;

  const readFix = (): LocationFix | null => {
    const { hasGpsSignal, permissions } = store.getState();
    if (!hasGpsSignal || permissions.location !== 'granted') return null;
    return { ...truck.getPosition(), speedMph: truck.store.getState().speedMph, heading: null, atMs: clock.now() };
  };
  const emitFix = (): void => {
    const fix = isUpdating && readFix();
    if (fix) listeners.forEach((listener) => listener(fix));
  };
  truck.store.subscribe(emitFix);

  return {
    getCurrentFix: async () => readFix(),
    subscribeToFixes: (listener) => void listeners.add(listener),
    async startUpdates() {
      isUpdating = true;
      emitFix();
    },
    async stopUpdates() {
      isUpdating = false;
    },
  };
}

export function createSimulatedBluetooth(simulation: Simulation): Bluetooth {
  return {
    scan(listener) {
      const emitAdvertisements = (): void =>
        simulation.listAdvertisements().forEach((advertisement) => listener.onAdvertisement(advertisement));
      emitAdvertisements();
      return simulation.clock.subscribeToTicks(emitAdvertisements);
    },
    connect: (_bleId, _profiles, listener) => simulation.eld.acceptConnection(listener),
  };
}
