import type { NativeClock } from '../deviceClock';

export class FakeClock implements NativeClock {
  private nowMs = Date.parse('2026-07-01T12:00:00Z');
  private readonly listeners = new Set<() => unknown>();

  async emitTick() {
    await Promise.all([...this.listeners].map((listener) => listener()));
  }

  now() {
    return this.nowMs;
  }

  readElapsedMs() {
    return this.nowMs;
  }

  subscribeToTicks(listener: () => unknown) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  advanceTime(durationMs: number) {
    this.nowMs += durationMs;
    return this.emitTick();
  }
}
