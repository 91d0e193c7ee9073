import { SECOND_MS, toTimestamp, type EngineSample, type Pairing, type Snapshot } from '@dutyline/core';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../adapters/types';
import type { BaseServices } from '../appServices';
import { runInBackground } from '../backgroundWork';
import { StoredValue } from '../database/storedValues';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import { enqueueRecord } from '../sync/queueRows';
import { openEngineConnection } from './openEngineConnection';

const RECONNECT_DELAY_MS = 5 * SECOND_MS;

export type PairedUnit = Pairing & { bleId: string };

interface LinkStatus {
  /** The unit that this phone has paired for the selected vehicle. */
  unit: PairedUnit | undefined;
  isConnected: boolean;
}

const storedUnits = new StoredValue<PairedUnit[]>('pairedUnits');

function isUnitListed(unit: PairedUnit, account: Snapshot | null): boolean | undefined {
  return account?.devices.some(({ vehicleId, serial }) => vehicleId === unit.vehicleId && serial === unit.serial);
}

/** Keeps the phone connected to the selected vehicle's ELD unit, and passes its samples to the duty tracker. */
export class EngineLink {
  readonly store = createStore<LinkStatus>(() => ({ unit: undefined, isConnected: false }));
  private units: PairedUnit[] = [];
  private closeConnection: Unsubscribe | undefined;
  private lastAttemptMs = 0;
  private readonly sampleListeners = new Set<(sample: EngineSample) => void>();

  constructor(
    private readonly services: BaseServices,
    private readonly dutyTracker: DutyTracker,
  ) {}

  async startLinking(): Promise<void> {
    const { adapters, database, session, tokens } = this.services;
    this.units = (await storedUnits.read(database)) ?? [];
    adapters.clock.subscribeToTicks(() => this.updateConnection());
    this.dutyTracker.store.subscribe(() => this.updateConnection());
    tokens.subscribeToRejections((ownerId) => this.unpairUnit(ownerId));
    session.store.subscribe(({ account }, previous) => {
      const removedUnits = this.units.filter(
        (unit) => isUnitListed(unit, previous.account) && isUnitListed(unit, account) === false,
      );
      for (const { vehicleId } of removedUnits) runInBackground(this.unpairUnit(vehicleId));
    });
    this.updateConnection();
  }

  subscribeToSamples(listener: (sample: EngineSample) => void): void {
    this.sampleListeners.add(listener);
  }

  /** Works offline. The queued pairing fetches the device token later. */
  async pairUnit(unit: PairedUnit, userId: string): Promise<void> {
    const { database, clock } = this.services;
    const units = [
      ...this.units.filter(({ vehicleId, bleId }) => vehicleId !== unit.vehicleId && bleId !== unit.bleId),
      unit,
    ];
    await database.runTransaction(async (transaction) => {
      await storedUnits.write(transaction, units);
      await enqueueRecord(transaction, {
        kind: 'pairing',
        ownerId: userId,
        recordId: unit.id,
        occurredAt: toTimestamp(clock.now()),
        payload: unit,
      });
    });
    this.units = units;
    this.updateConnection();
  }

  async unpairUnit(vehicleId: string): Promise<void> {
    const units = this.units.filter((unit) => unit.vehicleId !== vehicleId);
    if (units.length === this.units.length) return;
    const wasSelected = this.store.getState().unit?.vehicleId === vehicleId;
    await this.services.database.runTransaction((transaction) => storedUnits.write(transaction, units));
    this.units = units;
    this.updateConnection();
    if (wasSelected) await this.dutyTracker.observeInput({ type: 'unitUnpaired' });
  }

  private updateConnection(): void {
    const unit = this.units.find(({ vehicleId }) => vehicleId === this.dutyTracker.getState().equipment.vehicle?.id);
    if (unit !== this.store.getState().unit) {
      this.closeConnection?.();
      this.closeConnection = undefined;
      this.lastAttemptMs = 0;
      this.store.setState({ unit, isConnected: false });
    }
    const nowMs = this.services.adapters.clock.now();
    if (!unit || this.closeConnection || Math.abs(nowMs - this.lastAttemptMs) < RECONNECT_DELAY_MS) return;

    this.lastAttemptMs = nowMs;
    this.closeConnection = openEngineConnection(this.services.adapters, unit.bleId, {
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
