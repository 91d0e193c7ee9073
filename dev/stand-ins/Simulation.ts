import type { Advertisement } from '@dutyline/core';
import type { DeviceClock, PermissionName, PermissionStatus } from '@dutyline/mobile/src/adapters/types';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { EldSimulator } from '../simulators/EldSimulator';
import { SensorSimulator } from '../simulators/SensorSimulator';
import type { SimulatedClock } from '../simulators/SimulatedClock';
import { TruckSimulator } from '../simulators/TruckSimulator';
import { SimulatedNotifications } from './SimulatedNotifications';

interface PhoneState {
  isAirplaneMode: boolean;
  hasGpsSignal: boolean;
  /** How far the phone's wall clock is ahead of true time. */
  clockErrorMs: number;
  bootedAtMs: number;
  takesOversizedPhotos: boolean;
  /** A capture then never returns, and its photo waits for the next process. */
  endsAppBehindCamera: boolean;
  hasPendingPhoto: boolean;
  /** The photos in the phone's storage. */
  photoKeys: string[];
  isInBackground: boolean;
  /** A permission without an entry is granted. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  /** What the app handed to the system, such as shared text, oldest first. */
  outputs: string[];
}

type SavedStore = Pick<StoreApi<object>, 'getState' | 'subscribe'> & { setState(state: object): void };

/** The environment of one phone. The simulator panel and the tests change it; the stand-ins read it. */
export class Simulation {
  readonly store = createStore<PhoneState>(() => ({
    isAirplaneMode: false,
    hasGpsSignal: true,
    clockErrorMs: 0,
    bootedAtMs: 0,
    takesOversizedPhotos: false,
    endsAppBehindCamera: false,
    hasPendingPhoto: false,
    photoKeys: [],
    isInBackground: false,
    permissions: {},
    outputs: [],
  }));
  readonly sharedFiles: { name: string; text: string }[] = [];
  /** What the file picker returns. */
  pickedFileText: string | null = null;
  isLocationServiceRunning = false;
  hasWakeUps = false;
  readonly sensors = new SensorSimulator();
  readonly truck: TruckSimulator;
  readonly eld: EldSimulator;
  readonly notifications: SimulatedNotifications;
  readonly deviceClock: DeviceClock = {
    now: () => this.clock.now() + this.store.getState().clockErrorMs,
    readElapsedMs: () => this.clock.now() - this.store.getState().bootedAtMs,
    subscribeToTicks: (listener) => this.clock.subscribeToTicks(() => (this.isSuspended() ? undefined : listener())),
  };

  constructor(readonly clock: SimulatedClock) {
    this.notifications = new SimulatedNotifications(this.deviceClock, clock);
    this.truck = new TruckSimulator(clock);
    this.eld = new EldSimulator(clock, this.truck);
  }

  /** Lists the stores that outlive a restart of the app. */
  listSavedStores(): SavedStore[] {
    return [this.store, this.truck.store, this.eld.store, this.sensors.store];
  }

  listAdvertisements(): Advertisement[] {
    return [this.eld.getAdvertisement() ?? [], this.sensors.listAdvertisements()].flat();
  }

  /** In the background, the app gets ticks only from wake-ups, and those only while its location service runs. */
  private isSuspended(): boolean {
    return this.store.getState().isInBackground && !(this.isLocationServiceRunning && this.hasWakeUps);
  }

  getPermission(name: PermissionName): PermissionStatus {
    return this.store.getState().permissions[name] ?? 'granted';
  }

  setPermission(name: PermissionName, status: PermissionStatus): void {
    this.store.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
    if (name === 'bluetooth' || name === 'bluetoothPower') this.eld.store.setState({ isInRange: status === 'granted' });
  }

  async recordOutput(text: string): Promise<void> {
    this.store.setState(({ outputs }) => ({ outputs: [...outputs, text] }));
  }
}
