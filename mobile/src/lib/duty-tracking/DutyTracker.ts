import {
  correctDutyState,
  createDutyState,
  MALFUNCTION,
  reduceDutyState,
  SECOND_MS,
  type ClockCorrection,
  type DutyInput,
  type DutyState,
  type LogCalendar,
  type PendingEvent,
} from '@dutyline/core';
import isDeepEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import type { AppAdapters } from '../../adapters/types';
import { SerialQueue } from '../../utils/SerialQueue';
import type { LocalDatabase, Transaction } from '../database/LocalDatabase';
import { recordEvent } from '../duty-log/recordEvent';
import { correctQueuedRecords } from '../records/correctQueuedRecords';
import type { AppClock, ClockObserver } from '../time/AppClock';
import { buildDutyView, type DutyView } from './dutyView';
import { storedTrackerState } from './storedDutyState';

interface TrackerDependencies {
  adapters: Pick<AppAdapters, 'clock' | 'createUuid' | 'logger'>;
  clock: AppClock;
  database: LocalDatabase;
}

const CHECKPOINT_INTERVAL_MS = 10 * SECOND_MS;

interface SpeedSample {
  atMs: number;
  speedMph: number;
}

interface UnsavedChanges {
  state: DutyState;
  events: PendingEvent[];
}

/** Runs the duty reducer outside React, and stores its events and state in one transaction. */
export class DutyTracker implements ClockObserver {
  readonly store = createStore<DutyView>(() => buildDutyView(createDutyState()));
  /** The company's, for events that have no signed-in driver. */
  timezone = 'UTC';
  readonly calendarByDriverId = new Map<string | undefined, LogCalendar>();
  private current: UnsavedChanges = { state: createDutyState(), events: [] };
  private savedStateJson = '';
  private lastWriteMs = 0;
  private readonly queue = new SerialQueue();
  private readonly speedListeners = new Set<(sample: SpeedSample) => void>();

  constructor(private readonly dependencies: TrackerDependencies) {
    dependencies.database.subscribeToWriteFailures(() => {
      // The next checkpoint tries again, and clears the malfunction if it succeeds.
      this.lastWriteMs = dependencies.clock.now();
      void this.observeInput({ type: 'faultChanged', code: MALFUNCTION.recording, isActive: true });
    });
  }

  async restoreState(): Promise<void> {
    const stored = await storedTrackerState.read(this.dependencies.database);
    if (stored) {
      this.current.state = stored.duty;
      this.timezone = stored.timezone;
    }
    await this.observeInput({ type: 'processStarted', isTimeEstimated: !this.dependencies.clock.isConfirmed() });
  }

  getState(): DutyState {
    return this.current.state;
  }

  /** Applies a user's action. It rejects, and has no effect, when a rule refuses it or it cannot be stored. */
  performAction(input: DutyInput): Promise<void> {
    return this.performStoredAction(async () => input);
  }

  /** Like `performAction`, for an input that depends on stored events. No event is recorded between the two. */
  performStoredAction(readInput: () => Promise<DutyInput>): Promise<void> {
    return this.enqueueTask(async (nowMs) => this.saveChanges(this.applyInput(this.current, await readInput(), nowMs)));
  }

  /** Returns the events that `input` would record now, without recording them. */
  previewEvents(input: DutyInput): PendingEvent[] {
    return this.applyInput({ state: this.current.state, events: [] }, input).events;
  }

  /** Applies something that happened. It never rejects: events that cannot be stored wait in memory for a retry. */
  observeInput(input: DutyInput): Promise<void> {
    return this.enqueueTask((nowMs) => this.applyObservation(input, nowMs));
  }

  /** Applies an input that is derived from stored events. No event is recorded between the read and its effect. */
  observeStoredEvents(readInput: () => Promise<DutyInput | undefined>): Promise<void> {
    return this.enqueueTask(async (nowMs) => {
      const hasUnsavedEvents = this.current.events.length > 0;
      const input = hasUnsavedEvents ? undefined : await readInput();
      if (input) await this.applyObservation(input, nowMs);
    });
  }

  /** Calls `listener` with each speed that has passed validation. */
  subscribeToSpeeds(listener: (sample: SpeedSample) => void): void {
    this.speedListeners.add(listener);
  }

  applyClockCorrection(correction: ClockCorrection, switchClock: () => void): Promise<void> {
    const { adapters, clock } = this.dependencies;
    return this.queue.runTask(async () => {
      await this.saveChanges(this.current);
      switchClock();
      const changes = correctDutyState(this.current.state, correction, {
        nowMs: clock.now(),
        createId: adapters.createUuid,
      });
      await this.saveChanges(changes, (transaction) => correctQueuedRecords(transaction, correction, this.timezone));
    });
  }

  confirmClock(): Promise<void> {
    return this.observeInput({ type: 'faultChanged', code: MALFUNCTION.timing, isActive: false });
  }

  /** `task` gets the time of this call, with any correction that is applied while it waits. */
  private enqueueTask(task: (nowMs: number) => Promise<void>): Promise<void> {
    const { adapters, clock } = this.dependencies;
    const elapsedMs = adapters.clock.readElapsedMs();
    return this.queue.runTask(() => task(clock.convertElapsedTime(elapsedMs)));
  }

  private async applyObservation(input: DutyInput, nowMs: number): Promise<void> {
    const changes = this.applyInput(this.current, input, nowMs);
    this.publishChanges(changes);
    if (!this.isWriteDue(changes, nowMs)) return;
    try {
      await this.saveChanges(changes);
    } catch (error) {
      // The failure also raises the recording malfunction; see the constructor.
      this.dependencies.adapters.logger.logError('storing the duty state failed', error);
    }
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
    if (events.length > 0 && !state.activeFaults.includes(MALFUNCTION.recording)) return true;
    return (
      Math.abs(nowMs - this.lastWriteMs) >= CHECKPOINT_INTERVAL_MS && JSON.stringify(state) !== this.savedStateJson
    );
  }

  private async saveChanges(
    changes: UnsavedChanges,
    prepareWrite?: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    const { database, clock } = this.dependencies;
    const { timezone } = this;
    const hasRecordingMalfunction = changes.state.activeFaults.includes(MALFUNCTION.recording);
    const { state, events } = hasRecordingMalfunction
      ? this.applyInput(changes, { type: 'faultChanged', code: MALFUNCTION.recording, isActive: false })
      : changes;
    this.lastWriteMs = clock.now();
    await database.runTransaction(async (transaction) => {
      await prepareWrite?.(transaction);
      for (const { draft, ...context } of events) {
        // Unassigned events are uploaded with the token of the vehicle's ELD unit.
        const ownerId = context.driver?.id ?? context.vehicle?.id;
        const calendar = this.calendarByDriverId.get(context.driver?.id) ?? timezone;
        if (ownerId) await recordEvent(transaction, draft, { ...context, timezone: calendar, ownerId });
      }
      await storedTrackerState.write(transaction, { duty: state, timezone });
      await clock.saveState(transaction);
    });
    this.savedStateJson = JSON.stringify(state);
    this.publishChanges({ state, events: [] });
  }

  private publishChanges(changes: UnsavedChanges): void {
    const previousEngine = this.current.state.engine;
    const { hasData, lastSampleMs, lastSpeedMph } = changes.state.engine;
    this.current = changes;
    if (hasData && (lastSampleMs !== previousEngine.lastSampleMs || lastSpeedMph !== previousEngine.lastSpeedMph))
      this.speedListeners.forEach((listener) => listener({ atMs: lastSampleMs, speedMph: lastSpeedMph }));

    const view = buildDutyView(changes.state);
    if (!isDeepEqual(view, this.store.getState())) this.store.setState(view);
  }
}
