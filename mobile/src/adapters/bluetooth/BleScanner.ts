import type { Advertisement } from '@dutyline/core';
import type { Device } from 'react-native-ble-plx';
import { SerialQueue } from '../../lib/serialQueue';
import type { ScanListener, Unsubscribe } from '../types';
import { decodeBase64 } from './base64';
import { getBleManager, waitForKnownState } from './bleManager';

function convertDevice({ id, localName, name, serviceUUIDs, serviceData, manufacturerData }: Device): Advertisement {
  return {
    bleId: id,
    name: localName ?? name,
    serviceUuids: (serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
    serviceData: Object.fromEntries(
      Object.entries(serviceData ?? {}).map(([uuid, data]) => [uuid.toLowerCase(), decodeBase64(data)]),
    ),
    manufacturerData: manufacturerData ? decodeBase64(manufacturerData) : null,
  };
}

/** Shares the library's single scan between listeners. It has no service filter, which would hide sensors. */
export class BleScanner {
  private readonly listeners = new Set<ScanListener>();
  private readonly queue = new SerialQueue();
  private isScanning = false;

  addListener(listener: ScanListener): Unsubscribe {
    this.listeners.add(listener);
    this.updateScan();
    return () => {
      this.listeners.delete(listener);
      this.updateScan();
    };
  }

  private updateScan(): void {
    this.queue
      .runTask(async () => {
        const manager = getBleManager();
        await waitForKnownState(manager);
        if (this.isScanning === this.listeners.size > 0) return;
        this.isScanning = !this.isScanning;
        if (!this.isScanning) return manager.stopDeviceScan();
        await manager.startDeviceScan(null, { allowDuplicates: true }, (error, device) => {
          if (error) this.reportFailure();
          else if (device) this.listeners.forEach((listener) => listener.onAdvertisement(convertDevice(device)));
        });
      })
      .catch(() => this.reportFailure());
  }

  private reportFailure(): void {
    this.isScanning = false;
    this.listeners.forEach((listener) => listener.onFailure());
  }
}
