import { MAX_CLOCK_LEAD_MS, SECOND_MS } from '@dutyline/core';
import type { DeviceClock } from '../../adapters/types';
import type { LocalDatabase, Transaction } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';

/** A slower response does not date the server's time precisely enough, and a smaller difference is measurement noise. */
const MEASUREMENT_TOLERANCE_MS = 5 * SECOND_MS;

interface ClockState {
  serverOffsetMs: number;
  lastEventMs: number;
}

export const storedClockState = new StoredValue<ClockState>('clock');

/** Device time plus the last known offset from the server, and never earlier than the last recorded event. */
export class AppClock {
  private state: ClockState = { serverOffsetMs: 0, lastEventMs: 0 };

  private readonly correctionListeners = new Set<(correctionMs: number) => Promise<void>>();

  constructor(
    private readonly deviceClock: DeviceClock,
    private readonly database: LocalDatabase,
  ) {}

  async restoreState(): Promise<void> {
    this.state = (await storedClockState.read(this.database)) ?? this.state;
  }

  now(): number {
    return Math.max(this.deviceClock.now() + this.state.serverOffsetMs, this.state.lastEventMs);
  }

  saveEventTime(transaction: Transaction, eventMs: number): Promise<void> {
    this.state.lastEventMs = Math.max(this.state.lastEventMs, eventMs);
    return storedClockState.write(transaction, this.state);
  }

  /** Calls `listener` after each comparison with the server, with the change of the offset. */
  subscribeToCorrections(listener: (correctionMs: number) => Promise<void>): void {
    this.correctionListeners.add(listener);
  }

  /** Runs `request` and updates the offset from the `serverTime` in its response. */
  async synchronizeWith<Response extends { serverTime: string }>(request: () => Promise<Response>): Promise<Response> {
    const sentAtMs = this.deviceClock.now();
    const response = await request();
    const roundTripMs = this.deviceClock.now() - sentAtMs;
    const serverMs = Date.parse(response.serverTime);
    const serverOffsetMs = Math.round(serverMs - sentAtMs - roundTripMs / 2);
    if (Math.abs(roundTripMs) > MEASUREMENT_TOLERANCE_MS) return response;

    // The server refuses an event dated this far ahead, so it must not hold later events at its date.
    const isLastEventRefused = this.state.lastEventMs > serverMs + MAX_CLOCK_LEAD_MS;
    const correctionMs = serverOffsetMs - this.state.serverOffsetMs;
    if (isLastEventRefused || Math.abs(correctionMs) > MEASUREMENT_TOLERANCE_MS) {
      this.state = { serverOffsetMs, lastEventMs: isLastEventRefused ? serverMs : this.state.lastEventMs };
      await this.database.runTransaction((transaction) => storedClockState.write(transaction, this.state));
    }
    for (const listener of this.correctionListeners) await listener(correctionMs);
    return response;
  }
}
