import {
  createDutyState,
  reduceDutyState,
  SECOND_MS,
  type DutyInput,
  type DutyState,
  type PendingEvent,
} from '@dutyline/core';
import { createStore } from 'zustand/vanilla';
import type { AppAdapters } from '../../adapters/types';
import { SerialQueue } from '../../utils/SerialQueue';
import type { LocalDatabase } from '../database/LocalDatabase';
import { recordEvent } from '../duty-log/recordEvent';
import type { AppClock } from '../time/AppClock';
import { buildDutyView, type DutyView } from './dutyView';
import { storedTrackerState } from './storedDutyState';

interface TrackerDependencies {
  adapters: Pick<AppAdapters, 'createUuid' | 'logger'>;
  clock: AppClock;
  database: LocalDatabase;
}

const CHECKPOINT_INTERVAL_MS = 10 * SECOND_MS;

interface UnsavedChanges {
  state: DutyState;
  events: PendingEvent[];
}

/** Runs the duty reducer outside React, and stores its events and state in one transaction. */
export class DutyTracker {
  readonly store = createStore<DutyView>(() => buildDutyView(createDutyState()));
  timezone = 'UTC';
  private current: UnsavedChanges = { state: createDutyState(), events: [] };
  private savedStateJson = '';
  private lastWriteMs = 0;
  private readonly queue = new SerialQueue();

  constructor(private readonly dependencies: TrackerDependencies) {
    dependencies.database.subscribeToWriteFailures(() => {
      // The next checkpoint tries again, and clears the malfunction if it succeeds.
      this.lastWriteMs = dependencies.clock.now();
      void this.observeInput({ type: 'faultChanged', code: 'R', isActive: true });
    });
  }

  async restoreState(): Promise<void> {
    const stored = await storedTrackerState.read(this.dependencies.database);
    if (stored) {
      this.current.state = stored.duty;
      this.timezone = stored.timezone;
    }
    await this.observeInput({ type: 'processStarted' });
  }

  getState(): DutyState {
    return this.current.state;
  }

  /** Applies a user's action. It rejects, and has no effect, when a rule refuses it or it cannot be stored. */
  performAction(input: DutyInput): Promise<void> {
    return this.queue.runTask(() => this.saveChanges(this.applyInput(this.current, input)));
  }

  /** Applies something that happened. It never rejects: events that cannot be stored wait in memory for a retry. */
  observeInput(input: DutyInput): Promise<void> {
    const nowMs = this.dependencies.clock.now();
    return this.queue.runTask(async () => {
      const changes = this.applyInput(this.current, input, nowMs);
      this.publishChanges(changes);
      // A failure raises the recording malfunction; see the constructor.
      if (this.isWriteDue(changes, nowMs))
        await this.saveChanges(changes).catch((error: unknown) =>
          this.dependencies.adapters.logger.logError('storing the duty state failed', error),
        );
    });
  }

  private applyInput(
    { state, events }: UnsavedChanges,
    input: DutyInput,
    nowMs: number = this.dependencies.clock.now(),
  ): UnsavedChanges {
    const result = reduceDutyState(state, input, { nowMs, createId: this.dependencies.adapters.createUuid });
    return { state: result.state, events: [...events, ...result.events] };
  }

  private isWriteDue({ state, events }: UnsavedChanges, nowMs: number): boolean {
    if (events.length > 0 && !state.activeFaults.includes('R')) return true;
    return (
      Math.abs(nowMs - this.lastWriteMs) >= CHECKPOINT_INTERVAL_MS && JSON.stringify(state) !== this.savedStateJson
    );
  }

  private async saveChanges(changes: UnsavedChanges): Promise<void> {
    const { database, clock } = this.dependencies;
    const { timezone } = this;
    const { state, events } = this.applyInput(changes, { type: 'faultChanged', code: 'R', isActive: false });
    this.lastWriteMs = clock.now();
    await database.runTransaction(async (transaction) => {
      for (const { draft, ...context } of events) {
        // Unassigned events are uploaded with the token of the vehicle's ELD unit.
        const ownerId = context.driver?.id ?? context.vehicle?.id;
        if (ownerId) await recordEvent(transaction, clock, draft, { ...context, timezone, ownerId });
      }
      await storedTrackerState.write(transaction, { duty: state, timezone });
    });
    this.savedStateJson = JSON.stringify(state);
    this.publishChanges({ state, events: [] });
  }

  private publishChanges(changes: UnsavedChanges): void {
    this.current = changes;
    const view = buildDutyView(changes.state);
    if (JSON.stringify(view) !== JSON.stringify(this.store.getState())) this.store.setState(view);
  }
}
