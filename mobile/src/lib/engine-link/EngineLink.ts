import {
  isRecordingDrive,
  SECOND_MS,
  toTimestamp,
  type EngineSample,
  type Pairing,
  type StoredEngineRecord,
  type VehicleBus,
} from '@dutyline/core';
import { createStore } from 'zustand/vanilla';
import type { AppAdapters, Unsubscribe } from '../../adapters/types';
import { runInBackground } from '../../utils/logging';
import type { LocalDatabase, Transaction } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import { enqueueRecord, selectQueueRows } from '../records/queueRows';
import type { CompanyCache } from '../session/CompanyCache';
import type { AppClock } from '../time/AppClock';
import { openEngineConnection } from './openEngineConnection';
import type { TrafficLog } from './TrafficLog';

interface LinkDependencies {
  adapters: Pick<AppAdapters, 'bluetooth' | 'clock' | 'logger'>;
  clock: AppClock;
  companyCache: CompanyCache;
  database: LocalDatabase;

  trafficLog: TrafficLog;
}

const RECONNECT_DELAY_MS = 5 * SECOND_MS;

export interface PairedUnit extends Pairing {
  bleId: string;
  /** True after a manager has unpaired it. The link stays until the present drive is over. */
  isRevoked?: boolean;
  /** Where an adapter last found the engine. */
  bus?: VehicleBus;
}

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
  private nextAttemptMs = 0;
  private isImportPending = false;

  constructor(
    private readonly dependencies: LinkDependencies,
    private readonly dutyTracker: DutyTracker,
  ) {}

  async startLinking(): Promise<void> {
    const { adapters, database } = this.dependencies;
    this.units = (await storedUnits.read(database)) ?? [];
    adapters.clock.subscribeToTicks(() => this.updateConnection());
    this.dutyTracker.store.subscribe(() => {
      this.updateConnection();
      runInBackground(adapters.logger, 'removing revoked units', this.removeRevokedUnits());
    });
    await this.removeRevokedUnits();
    this.updateConnection();
  }

  listUnits(): PairedUnit[] {
    return this.units;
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

  /** Unpairs the vehicle's unit if the server no longer lists it. */
  async reconcileUnit(userId: string, vehicleId: string): Promise<void> {
    const { companyCache, database } = this.dependencies;
    const { vehicles, devices } = companyCache.getFleet(userId);
    const unit = this.units.find((candidate) => candidate.vehicleId === vehicleId);
    if (!unit || unit.isRevoked || !vehicles.some(({ id }) => id === vehicleId)) return;
    const pairingRows = await selectQueueRows(database, "kind = 'pairing' AND record_id = ?", [unit.id]);
    if (pairingRows.length > 0) return;

    const isListed = devices.some((device) => device.vehicleId === vehicleId && device.serial === unit.serial);
    if (!isListed) await this.revokeUnit(unit);
  }

  async unpairUnit(vehicleId: string): Promise<void> {
    const units = this.units.filter((unit) => unit.vehicleId !== vehicleId);
    if (units.length === this.units.length) return;
    const wasSelected = this.store.getState().unit?.vehicleId === vehicleId;
    await this.saveUnits(units);
    if (wasSelected) await this.dutyTracker.observeInput({ type: 'unitUnpaired' });
  }

  private async revokeUnit(revokedUnit: PairedUnit): Promise<void> {
    await this.saveUnits(this.units.map((unit) => (unit === revokedUnit ? { ...unit, isRevoked: true } : unit)));
    await this.removeRevokedUnits();
  }

  private async removeRevokedUnits(): Promise<void> {
    for (const { vehicleId } of this.units.filter(({ isRevoked }) => isRevoked)) {
      const state = this.dutyTracker.getState();
      const isInUse = vehicleId === state.equipment.vehicle?.id && isRecordingDrive(state);
      if (!isInUse) await this.unpairUnit(vehicleId);
    }
  }

  private async saveBus(unitId: string, bus: VehicleBus): Promise<void> {
    // In memory first, so that a pairing during the write is not undone.
    this.units = this.units.map((unit) => (unit.id === unitId ? { ...unit, bus } : unit));
    await this.dependencies.database.runTransaction((transaction) => storedUnits.write(transaction, this.units));
  }

  private async saveUnits(units: PairedUnit[]): Promise<void> {
    await this.dependencies.database.runTransaction((transaction) => storedUnits.write(transaction, units));
    this.units = units;
    this.updateConnection();
  }

  /** The unit dates its records by its own clock, so they fit into the log only once the app's clock is confirmed. */
  private async importRecords(records: StoredEngineRecord[], sample: EngineSample): Promise<void> {
    const { clock } = this.dependencies;
    if (clock.isConfirmed()) return this.dutyTracker.performAction({ type: 'storedRecords', records, sample });

    this.isImportPending = true;
    await clock.waitUntilConfirmed();
    this.isImportPending = false;
    await this.dutyTracker.performAction({ type: 'storedRecords', records });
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
    const previousUnit = this.store.getState().unit;
    if (unit?.id !== previousUnit?.id) {
      this.closeConnection?.();
      this.closeConnection = undefined;
      this.nextAttemptMs = 0;
      this.store.setState({ unit, isConnected: false });
    } else if (unit !== previousUnit) {
      this.store.setState({ unit });
    }
    const elapsedMs = this.dependencies.adapters.clock.readElapsedMs();
    if (!unit || this.closeConnection || elapsedMs < this.nextAttemptMs) return;

    this.nextAttemptMs = elapsedMs + RECONNECT_DELAY_MS;
    this.closeConnection = openEngineConnection(this.dependencies, unit, {
      onBusDetected: (bus) =>
        runInBackground(this.dependencies.adapters.logger, "storing the unit's bus", this.saveBus(unit.id, bus)),
      onConnect: () => this.store.setState({ isConnected: true }),
      onSample: (sample) => {
        // A link that has worked reconnects without a delay.
        this.nextAttemptMs = 0;
        const isDownloading = sample.isDownloading === true || this.isImportPending;
        void this.dutyTracker.observeInput({ type: 'engineSample', sample: { ...sample, isDownloading } });
      },
      saveStoredRecords: (records, sample) => this.importRecords(records, sample),
      onDisconnect: () => {
        this.closeConnection = undefined;
        if (this.store.getState().isConnected) this.store.setState({ isConnected: false });
        // At once, not at the next tick: a suspended app gets no ticks, but a pending connection wakes it.
        this.updateConnection();
      },
    });
  }
}
