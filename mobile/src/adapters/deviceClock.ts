import { SECOND_MS } from '@dutyline/core';
import { readElapsedMs } from '../../modules/elapsed-time';
import type { DeviceClock } from './types';

const MIN_TICK_INTERVAL_MS = SECOND_MS / 2;

export interface NativeClock extends DeviceClock {
  /** Bluetooth and location callbacks call it, because they still run when the system has stopped the timers. */
  emitTick(): void;
}

export function createDeviceClock(): NativeClock {
  const listeners = new Set<() => unknown>();
  let lastTickMs = -Infinity;

  const emitTick = (): void => {
    if (readElapsedMs() - lastTickMs < MIN_TICK_INTERVAL_MS) return;
    lastTickMs = readElapsedMs();
    listeners.forEach((listener) => listener());
  };
  setInterval(emitTick, SECOND_MS);

  return {
    now: () => Date.now(),
    readElapsedMs,
    emitTick,
    subscribeToTicks(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
