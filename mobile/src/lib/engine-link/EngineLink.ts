import { SECOND_MS, toTimestamp, type EngineSample, type Pairing } from '@dutyline/core';
import { createStore } from 'zustand/vanilla';
import type { AppAdapters, Unsubscribe } from '../../adapters/types';
import type { LocalDatabase, Transaction } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import { enqueueRecord, selectQueueRows } from '../records/queueRows';
import type { CompanyCache } from '../session/CompanyCache';
import type { TokenStore } from '../session/TokenStore';
import type { AppClock } from '../time/AppClock';
import { openEngineConnection } from './openEngineConnection';

interface LinkDependencies {
  adapters: Pick<AppAdapters, 'bluetooth' | 'clock' | 'logger'>;
  clock: AppClock;
  companyCache: CompanyCache;
  database: LocalDatabase;
  tokens: TokenStore;
}

const RECONNECT_DELAY_MS = 5 * SECOND_MS;

export type PairedUnit = Pairing & { bleId: string };

interface LinkStatus {
  /** The unit that this phone has paired for the selected vehicle. */
  unit: PairedUnit | undefined;
  isConnected: boolean;
}

const storedUnits = new StoredValue<PairedUnit[]>('pairedUnits');

/** Keeps the phone connected to the selected vehicle's ELD unit, and passes its samples to the duty tracker. */
export class EngineLink {
  readonly store = createStore<LinkStatus>(() => ({ unit: undefined, isConnected: false }));
  private units: PairedUnit[] = [];
  private closeConnection: Unsubscribe | undefined;
  private lastAttemptMs = 0;
  private readonly sampleListeners = new Set<(sample: EngineSample) => void>();

  constructor(
    private readonly dependencies: LinkDependencies,
    private readonly dutyTracker: DutyTracker,
  ) {}

  async startLinking(): Promise<void> {
    const { adapters, database } = this.dependencies;
    this.units = (await storedUnits.read(database)) ?? [];
    adapters.clock.subscribeToTicks(() => this.updateConnection());
    this.dutyTracker.store.subscribe(() => this.updateConnection());
    this.updateConnection();
  }

  subscribeToSamples(listener: (sample: EngineSample) => void): void {
    this.sampleListeners.add(listener);
  }

  /** Works offline. The queued pairing fetches the device token later. */
  async pairUnit(unit: PairedUnit, userId: string): Promise<void> {
    const { database } = this.dependencies;
    const units = [
      ...this.units.filter(({ vehicleId, bleId }) => vehicleId !== unit.vehicleId && bleId !== unit.bleId),
      unit,
    ];
    await database.runTransaction(async (transaction) => {
      await storedUnits.write(transaction, units);
      await this.enqueuePairing(transaction, unit, userId);
    });
    this.units = units;
    this.updateConnection();
  }

  /** Compares the vehicle's unit with the devices that the server lists: it is unpaired, or gets a missing token. */
  async reconcileUnit(userId: string, vehicleId: string): Promise<void> {
    const { companyCache, database, tokens } = this.dependencies;
    const { vehicles, devices } = companyCache.getFleet(userId);
    const unit = this.units.find((candidate) => candidate.vehicleId === vehicleId);
    if (!unit || !vehicles.some(({ id }) => id === vehicleId)) return;
    const pairingRows = await selectQueueRows(database, "kind = 'pairing' AND record_id = ?", [unit.id]);
    if (pairingRows.length > 0) return;

    const isListed = devices.some((device) => device.vehicleId === vehicleId && device.serial === unit.serial);
    if (!isListed) await this.unpairUnit(vehicleId);
    else if ((await tokens.readToken(vehicleId)) === null)
      await database.runTransaction((transaction) => this.enqueuePairing(transaction, unit, userId));
  }

  async unpairUnit(vehicleId: string): Promise<void> {
    const units = this.units.filter((unit) => unit.vehicleId !== vehicleId);
    if (units.length === this.units.length) return;
    const wasSelected = this.store.getState().unit?.vehicleId === vehicleId;
    await this.dependencies.database.runTransaction((transaction) => storedUnits.write(transaction, units));
    this.units = units;
    this.updateConnection();
    if (wasSelected) await this.dutyTracker.observeInput({ type: 'unitUnpaired' });
  }

  private enqueuePairing(transaction: Transaction, unit: PairedUnit, userId: string): Promise<void> {
    const occurredAt = toTimestamp(this.dependencies.clock.now());
    return enqueueRecord(transaction, {
      kind: 'pairing',
      ownerId: userId,
      recordId: unit.id,
      occurredAt,
      payload: unit,
    });
  }

  private updateConnection(): void {
    const unit = this.units.find(({ vehicleId }) => vehicleId === this.dutyTracker.getState().equipment.vehicle?.id);
    if (unit !== this.store.getState().unit) {
      this.closeConnection?.();
      this.closeConnection = undefined;
      this.lastAttemptMs = 0;
      this.store.setState({ unit, isConnected: false });
    }
    const nowMs = this.dependencies.adapters.clock.now();
    if (!unit || this.closeConnection || Math.abs(nowMs - this.lastAttemptMs) < RECONNECT_DELAY_MS) return;

    this.lastAttemptMs = nowMs;
    this.closeConnection = openEngineConnection(this.dependencies.adapters, unit.bleId, {
      onConnect: () => this.store.setState({ isConnected: true }),
      onSample: (sample) => {
        // A link that has worked reconnects without a delay.
        this.lastAttemptMs = 0;
        void this.dutyTracker.observeInput({ type: 'engineSample', sample });
        this.sampleListeners.forEach((listener) => listener(sample));
      },
      saveStoredRecords: (records) => this.dutyTracker.performAction({ type: 'storedRecords', records }),
      onDisconnect: () => {
        this.closeConnection = undefined;
        if (this.store.getState().isConnected) this.store.setState({ isConnected: false });
        // At once, not at the next tick: a suspended app gets no ticks, but a pending connection wakes it.
        this.updateConnection();
      },
    });
  }
}
