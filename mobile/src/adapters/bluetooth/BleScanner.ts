import { MINUTE_MS, type Advertisement } from '@dutyline/core';
import isDeepEqual from 'fast-deep-equal';
import { AppState } from 'react-native';
import { BleError, BleErrorCode, ScanMode, type Device } from 'react-native-ble-plx';
import type { Logger } from '../../utils/logging';
import { SerialQueue } from '../../utils/SerialQueue';
import type { DeviceClock, ScanFailure, ScanListener, Unsubscribe } from '../types';
import { decodeBase64 } from './base64';
import { getBleManager, waitForKnownState } from './bleManager';

// Android's default mode listens for a tenth of the time, and so misses sensors that advertise seldom.
const DISCOVERY_SCAN_MODE = ScanMode.Balanced;
// Android silently makes a long scan passive, after 30 minutes or less.
const MAX_SCAN_DURATION_MS = 4 * MINUTE_MS;
const RETRY_DELAY_MS = MINUTE_MS;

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

interface ScanRequest {
  serviceUuids: string[] | null;
  scanMode: ScanMode;
}

function getScanFailure(error: unknown): ScanFailure {
  const errorCode = error instanceof BleError ? error.errorCode : undefined;
  if (errorCode === BleErrorCode.BluetoothPoweredOff) return 'bluetoothPower';
  return errorCode === BleErrorCode.LocationServicesDisabled ? 'locationServices' : 'other';
}

/** Shares the library's single scan between listeners. */
export class BleScanner {
  private readonly serviceUuidsByListener = new Map<ScanListener, string[]>();
  private readonly queue = new SerialQueue();
  private activeRequest: ScanRequest | null = null;
  private startedAtMs = 0;

  constructor(
    private readonly clock: DeviceClock,
    private readonly logger: Logger,
  ) {
    clock.subscribeToTicks(() => {
      const isWaitingAfterFailure = !this.activeRequest && clock.readElapsedMs() - this.startedAtMs < RETRY_DELAY_MS;
      if (!isWaitingAfterFailure && this.isRestartDue()) this.updateScan();
    });
  }

  /** With `serviceUuids`, the listener waits for a known unit: at low power, and also with the screen off. */
  addListener(listener: ScanListener, serviceUuids: string[] = []): Unsubscribe {
    this.serviceUuidsByListener.set(listener, serviceUuids);
    this.updateScan();
    return () => {
      if (this.serviceUuidsByListener.delete(listener)) this.updateScan();
    };
  }

  /** Android pauses a scan without a filter while the screen is off. A filter hides sensors, so it is used only then. */
  private buildRequest(): ScanRequest | null {
    const uuidLists = [...this.serviceUuidsByListener.values()];
    if (uuidLists.length === 0) return null;
    const serviceUuids = uuidLists.flat();
    const isFiltered = serviceUuids.length > 0 && AppState.currentState === 'background';
    const isDiscovering = !isFiltered && uuidLists.some((uuids) => uuids.length === 0);
    return {
      serviceUuids: isFiltered ? serviceUuids : null,
      scanMode: isDiscovering ? DISCOVERY_SCAN_MODE : ScanMode.LowPower,
    };
  }

  private isRestartDue(): boolean {
    if (!isDeepEqual(this.buildRequest(), this.activeRequest)) return true;
    return this.activeRequest !== null && this.clock.readElapsedMs() - this.startedAtMs > MAX_SCAN_DURATION_MS;
  }

  private updateScan(): void {
    this.queue.runTask(() => this.restartIfDue()).catch((error: unknown) => this.reportFailure(error));
  }

  private async restartIfDue(): Promise<void> {
    const manager = getBleManager();
    await waitForKnownState();
    if (!this.isRestartDue()) return;

    const request = this.buildRequest();
    this.activeRequest = request;
    this.startedAtMs = this.clock.readElapsedMs();
    // Also before a start: the library keeps the listener of a failed scan until this call.
    await manager.stopDeviceScan();
    if (!request) return;
    await manager.startDeviceScan(
      request.serviceUuids,
      { allowDuplicates: true, scanMode: request.scanMode },
      (error, device) => {
        if (error) this.reportFailure(error);
        else if (device) this.reportDevice(device);
      },
    );
  }

  private reportDevice(device: Device): void {
    for (const listener of this.serviceUuidsByListener.keys()) listener.onAdvertisement(convertDevice(device));
  }

  private reportFailure(error: unknown): void {
    this.logger.logError('the Bluetooth scan failed', error);
    this.activeRequest = null;
    for (const listener of this.serviceUuidsByListener.keys()) listener.onFailure(getScanFailure(error));
  }
}
