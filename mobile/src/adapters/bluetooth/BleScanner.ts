import { MINUTE_MS, type Advertisement } from '@dutyline/core';
import { ScanMode, type Device, type ScanOptions } from 'react-native-ble-plx';
import type { Logger } from '../../utils/logging';
import { SerialQueue } from '../../utils/SerialQueue';
import type { DeviceClock, ScanListener, Unsubscribe } from '../types';
import { decodeBase64 } from './base64';
import { getBleManager, waitForKnownState } from './bleManager';

// Android's default mode listens for a tenth of the time, and so misses sensors that advertise seldom.
const SCAN_OPTIONS: ScanOptions = { allowDuplicates: true, scanMode: ScanMode.Balanced };
// Android silently makes a long scan passive, after 30 minutes or less.
const MAX_SCAN_DURATION_MS = 4 * MINUTE_MS;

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
  private startedAtMs = 0;

  constructor(
    private readonly clock: DeviceClock,
    private readonly logger: Logger,
  ) {
    clock.subscribeToTicks(() => {
      if (this.isRestartDue()) this.updateScan();
    });
  }

  addListener(listener: ScanListener): Unsubscribe {
    this.listeners.add(listener);
    this.updateScan();
    return () => {
      this.listeners.delete(listener);
      this.updateScan();
    };
  }

  private isRestartDue(): boolean {
    return this.isScanning && this.clock.readElapsedMs() - this.startedAtMs > MAX_SCAN_DURATION_MS;
  }

  private updateScan(): void {
    this.queue
      .runTask(async () => {
        const manager = getBleManager();
        await waitForKnownState();
        const shouldScan = this.listeners.size > 0;
        if (shouldScan === this.isScanning && !this.isRestartDue()) return;
        this.isScanning = shouldScan;
        this.startedAtMs = this.clock.readElapsedMs();
        // Also before a start: the library keeps the listener of a failed scan until this call.
        await manager.stopDeviceScan();
        if (!shouldScan) return;
        await manager.startDeviceScan(null, SCAN_OPTIONS, (error, device) => {
          if (error) this.reportFailure(error);
          else if (device) this.listeners.forEach((listener) => listener.onAdvertisement(convertDevice(device)));
        });
      })
      .catch((error: unknown) => this.reportFailure(error));
  }

  private reportFailure(error: unknown): void {
    this.logger.logError('the Bluetooth scan failed', error);
    this.isScanning = false;
    this.listeners.forEach((listener) => listener.onFailure());
  }
}
