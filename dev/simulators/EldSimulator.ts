import {
  decodeAscii,
  encodeAscii,
  MINUTE_MS,
  OBDLINK_PROFILE,
  WHEREQUBE_PROFILE,
  type Advertisement,
  type GattProfile,
  type StoredEngineRecord,
} from '@dutyline/core';
import type { ConnectionListener, Unsubscribe } from '@dutyline/mobile/src/adapters/types';
import { createStore } from 'zustand/vanilla';
import { getElmReply } from './elmReplies';
import type { SimulatedClock } from './SimulatedClock';
import type { TruckSimulator } from './TruckSimulator';
import { encodeWhereQubePackets } from './whereQubeBytes';

export const ELD_MODELS = ['whereQube', 'J1939', 'OBD-II'] as const;
export const SIMULATED_BLE_ID = 'simulated-eld';

const WHEREQUBE_COMMAND = { setDownload: 2, purgeRecords: 3 };
const NOTIFICATION_BYTES = 20;
const ELM_REPLIES_PER_TICK = 12;
const STORED_RECORD_INTERVAL_MS = 5 * MINUTE_MS;

interface EldState {
  model: (typeof ELD_MODELS)[number];
  isInRange: boolean;
}

export function buildUnitSerial(unitNumber: string): string {
  return `WQ-87A4${unitNumber.padStart(3, '0')}`;
}

/** An ELD unit in the simulated truck. It emits protocol bytes, so the production decoders run. */
export class EldSimulator {
  readonly store = createStore<EldState>(() => ({ model: 'whereQube', isInRange: true }));
  private listener: ConnectionListener | undefined;
  private isConnected = false;
  private pendingCommand: string | undefined;
  storedRecords: StoredEngineRecord[] = [];
  /** It changes with both the ignition and the speed. */
  private previousRpm = 0;
  private isDownloadRequested = false;

  constructor(
    private readonly clock: SimulatedClock,
    private readonly truck: TruckSimulator,
  ) {
    truck.store.subscribe(() => {
      const { engineRpm } = truck.readEngine();
      const hasChanged = engineRpm !== this.previousRpm;
      this.runCycle();
      this.previousRpm = engineRpm;
      // A real truck changes speed over several samples, and the app ignores a change in a single one.
      if (hasChanged) this.runCycle();
    });
    this.store.subscribe(() => {
      const { listener, isConnected } = this;
      if (!isConnected) return this.runCycle();
      this.dropConnection();
      listener?.onDisconnect();
    });
  }

  getAdvertisement(): Advertisement | undefined {
    const { model, isInRange } = this.store.getState();
    if (!isInRange) return undefined;
    return {
      bleId: SIMULATED_BLE_ID,
      name: model === 'whereQube' ? buildUnitSerial(this.truck.store.getState().unitNumber) : 'OBDLink CX',
      serviceUuids: [this.getProfile().serviceUuid],
      serviceData: {},
      manufacturerData: null,
    };
  }

  /** The connection stays pending until the unit is in range. */
  acceptConnection(listener: ConnectionListener): Unsubscribe {
    const previousListener = this.listener;
    this.dropConnection();
    this.listener = listener;
    void Promise.resolve().then(() => {
      this.runCycle();
      previousListener?.onDisconnect();
    });
    return () => {
      if (this.listener === listener) this.dropConnection();
    };
  }

  private getProfile(): GattProfile {
    return this.store.getState().model === 'whereQube' ? WHEREQUBE_PROFILE : OBDLINK_PROFILE;
  }

  /** Ends the connection without telling the listener, as when the app's process ends. */
  dropConnection(): void {
    this.listener = undefined;
    this.isConnected = false;
    this.pendingCommand = undefined;
  }

  private runCycle(): void {
    const { model, isInRange } = this.store.getState();
    if (!this.isConnected) this.storeRecord();
    if (!isInRange || !this.listener) return;
    if (!this.isConnected) {
      this.isConnected = true;
      this.listener.onConnect(this.getProfile(), (bytes) => this.receiveWrite(bytes));
    }
    if (model === 'whereQube') this.sendWhereQubeMessages();
    else this.sendElmReplies(model);
  }

  /** Stores each change of ignition or speed, and a record every few minutes of motion. */
  private storeRecord(): void {
    const sample = this.truck.readEngine();
    const atMs = this.clock.now();
    const lastRecordMs = this.storedRecords.at(-1)?.atMs ?? 0;
    const isDue = sample.speedMph > 0 && atMs - lastRecordMs >= STORED_RECORD_INTERVAL_MS;
    const hasChanged = sample.engineRpm !== this.previousRpm;
    if (isDue || hasChanged) this.storedRecords.push({ ...sample, atMs, coordinates: this.truck.getPosition() });
  }

  private receiveWrite(bytes: Uint8Array): void {
    if (this.store.getState().model !== 'whereQube') {
      this.pendingCommand = decodeAscii(bytes).trim();
      return;
    }
    const [commandCode, argument] = bytes;
    if (commandCode === WHEREQUBE_COMMAND.setDownload) this.isDownloadRequested = argument === 1;
    if (commandCode === WHEREQUBE_COMMAND.purgeRecords) this.storedRecords = [];
  }

  private sendWhereQubeMessage(record?: StoredEngineRecord): void {
    for (const packet of encodeWhereQubePackets(this.truck.readEngine(), this.storedRecords.length, record))
      this.listener?.onBytes(packet);
  }

  private sendWhereQubeMessages(): void {
    this.sendWhereQubeMessage();
    if (this.isDownloadRequested) this.storedRecords.forEach((record) => this.sendWhereQubeMessage(record));
  }

  private sendElmReplies(bus: 'J1939' | 'OBD-II'): void {
    for (let replyCount = 0; replyCount < ELM_REPLIES_PER_TICK && this.pendingCommand !== undefined; replyCount += 1) {
      const lines = getElmReply(bus, this.pendingCommand, this.truck.readEngine());
      this.pendingCommand = undefined;
      const bytes = encodeAscii(lines ? `${lines.join('\r')}\r\r>` : '');
      for (let offset = 0; offset < bytes.length; offset += NOTIFICATION_BYTES)
        this.listener?.onBytes(bytes.slice(offset, offset + NOTIFICATION_BYTES));
    }
  }
}
