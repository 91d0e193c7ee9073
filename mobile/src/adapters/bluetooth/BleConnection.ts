import type { GattProfile } from '@dutyline/core';
import type { Characteristic, Subscription } from 'react-native-ble-plx';
import type { Logger } from '../../utils/logging';
import { SerialQueue } from '../../utils/SerialQueue';
import type { ConnectionListener } from '../types';
import { decodeBase64, encodeBase64 } from './base64';
import { getBleManager, waitForPowerOn } from './bleManager';

function writeCharacteristic(characteristic: Characteristic, bytes: Uint8Array): Promise<unknown> {
  const value = encodeBase64(bytes);
  return characteristic.isWritableWithResponse
    ? characteristic.writeWithResponse(value)
    : characteristic.writeWithoutResponse(value);
}

/** One connection attempt. It has no timeout, so it completes whenever Bluetooth is on and the unit is in range. */
export class BleConnection {
  private readonly subscriptions: Subscription[] = [];
  private readonly writeQueue = new SerialQueue();
  private isClosed = false;

  constructor(
    private readonly bleId: string,
    private readonly listener: ConnectionListener,
    private readonly logger: Logger,
  ) {}

  async open(profiles: GattProfile[]): Promise<void> {
    await this.subscribeToUnit(profiles).catch((error: unknown) => this.handleFailure(error));
  }

  async close(): Promise<void> {
    // The library cancels by device id, so a second cancellation could end a newer connection.
    if (this.isClosed) return;
    this.isClosed = true;
    this.subscriptions.splice(0).forEach((subscription) => subscription.remove());
    await this.cancelConnection();
  }

  private async cancelConnection(): Promise<void> {
    // It rejects when the device is already disconnected.
    await getBleManager()
      .cancelDeviceConnection(this.bleId)
      .catch((error: unknown) => this.logger.logError('cancelling the Bluetooth connection failed', error));
  }

  private async subscribeToUnit(profiles: GattProfile[]): Promise<void> {
    const { bleId, listener } = this;
    // A failed attempt is repeated at a later tick, which a suspended app does not get.
    await waitForPowerOn();
    if (this.isClosed) return;
    const device = await getBleManager().connectToDevice(bleId, { autoConnect: true });
    // On Android the library connects after an asynchronous check, and ignores a cancellation during that check.
    if (this.isClosed) return this.cancelConnection();
    await device.discoverAllServicesAndCharacteristics();
    const serviceUuids = (await device.services()).map((service) => service.uuid);
    const profile = profiles.find(({ serviceUuid }) => serviceUuids.includes(serviceUuid));
    if (!profile) throw new Error(`device ${bleId} has no supported service`);

    const writable = (await device.characteristicsForService(profile.serviceUuid)).find(
      ({ uuid }) => uuid === profile.writeUuid,
    );
    if (writable && profile.handshake) await writeCharacteristic(writable, profile.handshake);
    if (this.isClosed) return;

    this.subscriptions.push(
      device.onDisconnected((error) => void this.handleFailure(error)),
      device.monitorCharacteristicForService(profile.serviceUuid, profile.notifyUuid, (error, characteristic) => {
        if (error) void this.handleFailure(error);
        else if (characteristic?.value) listener.onBytes(decodeBase64(characteristic.value));
      }),
    );
    listener.onConnect(profile, (bytes) => {
      if (writable)
        this.writeQueue
          .runTask(() => writeCharacteristic(writable, bytes))
          .catch((error: unknown) => this.handleFailure(error));
    });
  }

  private async handleFailure(error: unknown): Promise<void> {
    if (this.isClosed) return;
    this.logger.logError('the Bluetooth connection ended', error);
    await this.close();
    this.listener.onDisconnect();
  }
}
