import { SECOND_MS } from '@dutyline/core';
import type { Unsubscribe } from '@dutyline/mobile/src/adapters/types';

type TickListener = () => void | Promise<void>;

/** True time, which can run ahead of its source. */
export class SimulatedClock {
  offsetMs = 0;
  private readonly listeners = new Set<TickListener>();

  constructor(private readonly readSourceTime: () => number) {}

  now(): number {
    return this.readSourceTime() + this.offsetMs;
  }

  subscribeToTicks(listener: TickListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async emitTick(): Promise<void> {
    for (const listener of [...this.listeners]) await listener();
  }

  /** Advances in steps with a tick after each, so that samples and deadlines occur in their real order. */
  async advanceBy(durationMs: number, stepMs: number = 10 * SECOND_MS): Promise<void> {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
      this.offsetMs += Math.min(stepMs, remainingMs);
      await this.emitTick();
    }
  }
}
