import {
  advanceAnchor,
  applyServerTime,
  createFirstAnchor,
  getAppTime,
  MINUTE_MS,
  resumeAnchor,
  type ClockAnchor,
  type ClockCorrection,
  type ClockReading,
} from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import { SerialQueue } from '../../utils/SerialQueue';
import type { LocalDatabase, Transaction } from '../database/LocalDatabase';
import { storedClockAnchor } from './storedClockAnchor';

/** A slower response, as when the app was suspended meanwhile, does not tell the server's time. */
const MAX_ROUND_TRIP_MS = 2 * MINUTE_MS;

/** What holds app times that a correction must convert. */
export interface ClockObserver {
  /** Must call `switchClock` when nothing more is dated by the old time, and store the clock with its own changes. */
  applyClockCorrection(correction: ClockCorrection, switchClock: () => void): Promise<void>;
  /** Called when the server agrees with the app's time. */
  confirmClock(): Promise<void>;
}

/** The time that records get: an anchor plus elapsed time, so that the phone's wall clock changes nothing. */
export class AppClock {
  private anchor: ClockAnchor;
  private observer: ClockObserver | undefined;
  private readonly confirmationListeners: (() => void)[] = [];
  private readonly comparisons = new SerialQueue();

  constructor(
    private readonly adapters: Pick<AppAdapters, 'clock' | 'logger'>,
    private readonly database: LocalDatabase,
  ) {
    this.anchor = createFirstAnchor(this.readDeviceClock());
  }

  async restoreState(): Promise<void> {
    const stored = await storedClockAnchor.read(this.database);
    if (stored) this.anchor = resumeAnchor(stored, this.readDeviceClock());
  }

  /** Call it with every write of a record, so that the next start cannot be dated before that record. */
  saveState(transaction: Transaction): Promise<void> {
    return storedClockAnchor.write(transaction, advanceAnchor(this.anchor, this.readDeviceClock()));
  }

  setObserver(observer: ClockObserver): void {
    this.observer = observer;
  }

  now(): number {
    return this.convertElapsedTime(this.adapters.clock.readElapsedMs());
  }

  convertElapsedTime(elapsedMs: number): number {
    return getAppTime(this.anchor, elapsedMs);
  }

  /** Returns false from a reboot until the next comparison with the server. */
  isConfirmed(): boolean {
    return this.anchor.estimatedGaps.length === 0;
  }

  waitUntilConfirmed(): Promise<void> {
    return this.isConfirmed() ? Promise.resolve() : new Promise((resolve) => this.confirmationListeners.push(resolve));
  }

  /** Runs `request`, and compares the app's time with the `serverTime` in its response. */
  async synchronizeWith<Response extends { serverTime: string }>(request: () => Promise<Response>): Promise<Response> {
    const sentElapsedMs = this.adapters.clock.readElapsedMs();
    const response = await request();
    await this.comparisons.runTask(() => this.compareWithServer(Date.parse(response.serverTime), sentElapsedMs));
    if (this.isConfirmed()) this.confirmationListeners.splice(0).forEach((listener) => listener());
    return response;
  }

  private readDeviceClock(): ClockReading {
    return { wallMs: this.adapters.clock.now(), elapsedMs: this.adapters.clock.readElapsedMs() };
  }

  private async compareWithServer(responseMs: number, sentElapsedMs: number): Promise<void> {
    const anchor = advanceAnchor(this.anchor, this.readDeviceClock());
    const roundTripMs = anchor.elapsedMs - sentElapsedMs;
    if (roundTripMs > MAX_ROUND_TRIP_MS) return;

    // The server's time is now between these two bounds. The value nearest to the app's time is assumed.
    const serverMs = Math.max(responseMs, Math.min(responseMs + roundTripMs, anchor.appMs));
    const result = applyServerTime(anchor, serverMs);
    if (!result) {
      this.adapters.logger.logError("ignoring the server's time", { serverMs, appMs: anchor.appMs });
    } else if (result.correction) {
      await this.applyCorrection(result.anchor, result.correction);
    } else {
      this.anchor = result.anchor;
      await this.database.runTransaction((transaction) => this.saveState(transaction));
      await this.observer?.confirmClock();
    }
  }

  private async applyCorrection(correctedAnchor: ClockAnchor, correction: ClockCorrection): Promise<void> {
    const previousAnchor = this.anchor;
    try {
      await this.observer?.applyClockCorrection(correction, () => {
        this.anchor = correctedAnchor;
      });
    } catch (error) {
      this.anchor = previousAnchor;
      throw error;
    }
  }
}
