import { SECOND_MS } from '@dutyline/core';
import type { DeviceClock } from './types';

export const deviceClock: DeviceClock = {
  now: () => Date.now(),
  subscribeToTicks(listener) {
    const interval = setInterval(listener, SECOND_MS);
    return () => clearInterval(interval);
  },
};
