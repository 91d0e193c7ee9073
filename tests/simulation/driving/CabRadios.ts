import { createSimulatedAdapters } from '../../../dev/stand-ins/createSimulatedAdapters';

/** The Bluetooth and GPS of a phone that can be carried from one simulated truck to another. */
export class CabRadios {
  /** Null while the phone is in no cab. */
  truck = null;
  hasLink = true;
  hasGps = true;
  private request = null;
  private detach = null;

  get isLinked() {
    return this.detach !== null;
  }

  readonly createAdapters = (simulation, platform) => {
    const adapters = createSimulatedAdapters(simulation, platform);
    const connect = (bleId, _profiles, listener) => {
      this.request = { bleId, listener };
      this.updateLink();
      return () => this.closeLink();
    };
    return { ...adapters, bluetooth: { ...adapters.bluetooth, connect }, location: this.createLocation(simulation) };
  };

  updateLink() {
    const { request } = this;
    const isInRange = this.hasLink && request !== null && request.bleId === this.truck?.serial;
    if (isInRange && !this.isLinked) {
      this.detach = this.truck.eld.acceptConnection(request.listener);
    } else if (!isInRange && this.isLinked) {
      this.closeLink();
      request.listener.onDisconnect();
    }
  }

  closeLink() {
    this.detach?.();
    this.detach = null;
    this.request = null;
  }

  private createLocation({ clock, deviceClock }) {
    const listeners = [];
    let isUpdating = false;
    clock.subscribeToTicks(() => {
      if (!isUpdating || !this.hasGps || !this.truck) return;
      const { simulator } = this.truck;
      const fix = {
        ...simulator.getPosition(),
        speedMph: simulator.readEngine().speedMph,
        heading: null,
        atMs: deviceClock.now(),
      };
      listeners.forEach((listener) => listener(fix));
    });
    return {
      getCurrentFix: async () => null,
      subscribeToFixes: (listener) => listeners.push(listener),
      startUpdates: async () => (isUpdating = true),
      stopUpdates: async () => (isUpdating = false),
      setHighAccuracy: async () => {},
      setGeofence: async () => {},
    };
  }
}
