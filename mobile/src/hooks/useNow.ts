import { SECOND_MS } from '@dutyline/core';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** Returns the app's time, and renders the component again every `intervalMs`. */
export function useNow(intervalMs: number = 15 * SECOND_MS): number {
  const { adapters, clock } = useServices();
  const subscribe = useCallback((listener: () => void) => adapters.clock.subscribeToTicks(listener), [adapters]);
  useSyncExternalStore(subscribe, () => Math.floor(clock.now() / intervalMs));
  return clock.now();
}
