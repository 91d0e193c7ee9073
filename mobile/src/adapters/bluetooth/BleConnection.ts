import { MINUTE_MS, type GattProfile } from '@dutyline/core';
import { Platform } from 'react-native';
import type { Characteristic, Device } from 'react-native-ble-plx';
import type { Logger } from '../../utils/logging';
import { SerialQueue } from '../../utils/SerialQueue';
import type { ConnectionListener, DeviceClock, Unsubscribe } from '../types';
import { decodeBase64, encodeBase64 } from './base64';
import { getBleManager, waitForPowerOn } from './bleManager';
import type { BleScanner } from './BleScanner';

/** For the discovery and the handshake. iOS can leave a write pending for ever. */
const SETUP_TIMEOUT_MS = MINUTE_MS;

interface ConnectionDependencies {
  clock: DeviceClock;
  logger: Logger;
  scanner: BleScanner;
}

function writeCharacteristic(characteristic: Characteristic, bytes: Uint8Array): Promise<unknown> {
  const value = encodeBase64(bytes);
  return characteristic.isWritableWithResponse
    ? characteristic.writeWithResponse(value)
    : characteristic.writeWithoutResponse(value);
}

/** One connection attempt. It waits without a timeout until Bluetooth is on and the unit is in range. */
export class BleConnection {
  private readonly unsubscribers: Unsubscribe[] = [];
  private readonly writeQueue = new SerialQueue();
  private isClosed = false;

  constructor(
    private readonly bleId: string,
    private readonly listener: ConnectionListener,
    private readonly dependencies: ConnectionDependencies,
  ) {}

  async open(profiles: GattProfile[]): Promise<void> {
    await this.subscribeToUnit(profiles).catch((error: unknown) => this.handleFailure(error));
  }

  async close(): Promise<void> {
    // The library cancels by device id, so a second cancellation could end a newer connection.
    if (this.isClosed) return;
    this.isClosed = true;
    for (const unsubscribe of this.unsubscribers.splice(0)) unsubscribe();
    await this.cancelConnection();
  }

  private async cancelConnection(): Promise<void> {
    // It rejects when the device is already disconnected.
    await getBleManager()
      .cancelDeviceConnection(this.bleId)
      .catch((error: unknown) =>
        this.dependencies.logger.logError('cancelling the Bluetooth connection failed', error),
      );
  }

  /** `discovery` resolves when a scan sees the unit. The scanner logs a failed scan and starts it again. */
  private waitForAdvertisement(profiles: GattProfile[]): { discovery: Promise<null>; stopScan: Unsubscribe } {
    let stopScan: Unsubscribe = () => undefined;
    const discovery = new Promise<null>((resolve) => {
      const serviceUuids = profiles.map(({ serviceUuid }) => serviceUuid);
      stopScan = this.dependencies.scanner.addListener(
        {
          onAdvertisement: ({ bleId }) => {
            if (bleId === this.bleId) resolve(null);
          },
          onFailure: () => undefined,
        },
        serviceUuids,
      );
    });
    return { discovery, stopScan };
  }

  /**
   * After a reboot or a Bluetooth toggle, Android has discarded the address type of a unit that is not bonded, and
   * an attempt by address never completes. A scan result restores it for the next attempt.
   */
  private async connectDevice(profiles: GattProfile[]): Promise<Device> {
    const pendingConnection = getBleManager().connectToDevice(this.bleId, { autoConnect: true });
    if (Platform.OS !== 'android') return pendingConnection;

    const { discovery, stopScan } = this.waitForAdvertisement(profiles);
    this.unsubscribers.push(stopScan);
    const device = await Promise.race([pendingConnection, discovery]).finally(stopScan);
    if (device) return device;

    await this.cancelConnection();
    if (this.isClosed) throw new Error(`the connection to ${this.bleId} was closed during its scan`);
    return getBleManager().connectToDevice(this.bleId);
  }

  private startSetupTimeout(): Unsubscribe {
    const { clock } = this.dependencies;
    const deadlineMs = clock.readElapsedMs() + SETUP_TIMEOUT_MS;
    const stopTimeout = clock.subscribeToTicks(() => {
      if (clock.readElapsedMs() >= deadlineMs)
        void this.handleFailure(new Error(`the setup took more than ${SETUP_TIMEOUT_MS} ms`));
    });
    this.unsubscribers.push(stopTimeout);
    return stopTimeout;
  }

  private async subscribeToUnit(profiles: GattProfile[]): Promise<void> {
    const { bleId, listener } = this;
    // A failed attempt is repeated at a later tick, which a suspended app does not get.
    await waitForPowerOn();
    if (this.isClosed) return;
    const device = await this.connectDevice(profiles);
    // On Android the library connects after an asynchronous check, and ignores a cancellation during that check.
    if (this.isClosed) return this.cancelConnection();
    const stopSetupTimeout = this.startSetupTimeout();
    await device.discoverAllServicesAndCharacteristics();
    const serviceUuids = (await device.services()).map((service) => service.uuid);
    const profile = profiles.find(({ serviceUuid }) => serviceUuids.includes(serviceUuid));
    if (!profile) throw new Error(`device ${bleId} has no supported service`);

    const writable = (await device.characteristicsForService(profile.serviceUuid)).find(
      ({ uuid }) => uuid === profile.writeUuid,
    );
    if (writable && profile.handshake) await writeCharacteristic(writable, profile.handshake);
    if (this.isClosed) return;

    stopSetupTimeout();
    const subscriptions = [
      device.onDisconnected((error) => void this.handleFailure(error)),
      device.monitorCharacteristicForService(profile.serviceUuid, profile.notifyUuid, (error, characteristic) => {
        if (error) void this.handleFailure(error);
        else if (characteristic?.value) listener.onBytes(decodeBase64(characteristic.value));
      }),
    ];
    this.unsubscribers.push(() => subscriptions.forEach((subscription) => subscription.remove()));
    listener.onConnect(profile, (bytes) => {
      if (writable)
        this.writeQueue
          .runTask(() => writeCharacteristic(writable, bytes))
          .catch((error: unknown) => this.handleFailure(error));
    });
  }

  private async handleFailure(error: unknown): Promise<void> {
    if (this.isClosed) return;
    this.dependencies.logger.logError('the Bluetooth connection ended', error);
    await this.close();
    this.listener.onDisconnect();
  }
}
