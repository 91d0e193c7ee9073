import { AppState, Platform } from 'react-native';
import { decodeBase64, encodeBase64 } from '../../mobile/src/adapters/bluetooth/base64';

/** react-native-ble-plx's BleManager with each platform's rules, connected to the simulated unit. */
export class FakeBluetoothStack {
  /** Android needs a scan result to learn it again after a reboot or a Bluetooth toggle. */
  isAddressTypeKnown = true;
  /** `lost`: the unit never gets the next write. `blocked`: that write never completes. */
  nextWriteFault: 'lost' | 'blocked' | null = null;
  private scan;
  private closeConnection;

  constructor(private readonly getUnit) {}

  onStateChange(listener) {
    void Promise.resolve('PoweredOn').then(listener);
    return { remove() {} };
  }

  async startDeviceScan(serviceUuids, _options, callback) {
    this.scan = { serviceUuids, callback };
  }

  async stopDeviceScan() {
    this.scan = undefined;
  }

  /** With the screen off, only a scan with a filter gets results. */
  deliverScanResult() {
    const advertisement = this.getUnit().getAdvertisement();
    if (!this.scan || !advertisement) return;
    if (!this.scan.serviceUuids && AppState.currentState === 'background') return;
    this.isAddressTypeKnown = true;
    this.scan.callback(null, {
      id: advertisement.bleId,
      name: advertisement.name,
      serviceUUIDs: advertisement.serviceUuids,
    });
  }

  connectToDevice() {
    return new Promise((resolve) => {
      if (Platform.OS === 'android' && !this.isAddressTypeKnown) return;
      const callbacks = {};
      this.closeConnection = this.getUnit().acceptConnection({
        onConnect: (profile, writeBytes) => resolve(this.buildDevice(profile, writeBytes, callbacks)),
        onBytes: (bytes) => callbacks.onNotification?.(null, { value: encodeBase64(bytes) }),
        onDisconnect: () => callbacks.onDisconnected?.(null),
      });
    });
  }

  async cancelDeviceConnection() {
    this.closeConnection?.();
  }

  private buildDevice(profile, writeBytes, callbacks) {
    const writeWithResponse = async (value: string) => {
      const fault = this.nextWriteFault;
      this.nextWriteFault = null;
      if (fault === 'blocked') await new Promise(() => {});
      if (fault === null) writeBytes(decodeBase64(value));
    };
    const addCallback = (name: string, callback) => {
      callbacks[name] = callback;
      return { remove: () => delete callbacks[name] };
    };
    return {
      async discoverAllServicesAndCharacteristics() {},
      services: async () => [{ uuid: profile.serviceUuid }],
      characteristicsForService: async () => [
        { uuid: profile.writeUuid, isWritableWithResponse: true, writeWithResponse },
      ],
      onDisconnected: (callback) => addCallback('onDisconnected', callback),
      monitorCharacteristicForService: (_serviceUuid, _notifyUuid, callback) => addCallback('onNotification', callback),
    };
  }
}
