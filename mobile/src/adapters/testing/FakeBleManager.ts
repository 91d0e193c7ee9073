import type { Device, State } from 'react-native-ble-plx';

type ScanCallback = (error: Error | null, device: Partial<Device> | null) => void;

/** The part of react-native-ble-plx's BleManager that the adapters use. */
export class FakeBleManager {
  private state: `${State}` = 'PoweredOn';
  private readonly stateListeners = new Set<(state: string) => void>();
  private readonly scanCallbacks: ScanCallback[] = [];

  readonly connectToDevice = jest.fn();
  readonly cancelDeviceConnection = jest.fn().mockResolvedValue(undefined);
  // As in the library, each start adds a callback and a stop removes only the newest.
  readonly startDeviceScan = jest.fn(async (_uuids, _options, callback: ScanCallback) =>
    this.scanCallbacks.push(callback),
  );
  readonly stopDeviceScan = jest.fn(async () => this.scanCallbacks.pop());

  get isScanning() {
    return this.scanCallbacks.length > 0;
  }

  onStateChange(listener: (state: string) => void, emitCurrentState: boolean) {
    this.stateListeners.add(listener);
    if (emitCurrentState) void Promise.resolve(this.state).then(listener);
    return { remove: () => this.stateListeners.delete(listener) };
  }

  setState(state: `${State}`) {
    this.state = state;
    this.stateListeners.forEach((listener) => listener(state));
  }

  emitScanResult(error: Error | null, device: Partial<Device> | null) {
    this.scanCallbacks.forEach((callback) => callback(error, device));
  }
}
