import type { GattProfile } from '@dutyline/core';
import type { Characteristic, Subscription } from 'react-native-ble-plx';
import { SerialQueue } from '../../lib/serialQueue';
import type { ConnectionListener } from '../types';
import { decodeBase64, encodeBase64 } from './base64';
import { getBleManager, waitForKnownState } from './bleManager';

function writeCharacteristic(characteristic: Characteristic, bytes: Uint8Array): Promise<unknown> {
  const value = encodeBase64(bytes);
  return characteristic.isWritableWithResponse
    ? characteristic.writeWithResponse(value)
    : characteristic.writeWithoutResponse(value);
}

/** One connection attempt. It has no timeout, so it completes whenever the unit comes into range. */
export class BleConnection {
  private readonly subscriptions: Subscription[] = [];
  private readonly writeQueue = new SerialQueue();
  private isClosed = false;

  constructor(
    private readonly bleId: string,
    private readonly listener: ConnectionListener,
  ) {}

  async open(profiles: GattProfile[]): Promise<void> {
    await this.subscribeToUnit(profiles).catch(() => this.handleFailure());
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.subscriptions.splice(0).forEach((subscription) => subscription.remove());
    // It rejects when the device is already disconnected.
    await getBleManager()
      .cancelDeviceConnection(this.bleId)
      .catch(() => undefined);
  }

  private async subscribeToUnit(profiles: GattProfile[]): Promise<void> {
    const { bleId, listener } = this;
    const manager = getBleManager();
    await waitForKnownState(manager);
    if (this.isClosed) return;
    const device = await manager.connectToDevice(bleId, { autoConnect: true });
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
      device.onDisconnected(() => this.handleFailure()),
      device.monitorCharacteristicForService(profile.serviceUuid, profile.notifyUuid, (error, characteristic) => {
        if (error) void this.handleFailure();
        else if (characteristic?.value) listener.onBytes(decodeBase64(characteristic.value));
      }),
    );
    listener.onConnect(profile, (bytes) => {
      if (writable)
        this.writeQueue.runTask(() => writeCharacteristic(writable, bytes)).catch(() => this.handleFailure());
    });
  }

  private async handleFailure(): Promise<void> {
    if (this.isClosed) return;
    await this.close();
    this.listener.onDisconnect();
  }
}
