import { SECOND_MS } from '@dutyline/core';
import { AppState } from 'react-native';
import { getWakeUpsModule } from '../../modules/wake-ups';
import type { NativeClock } from './deviceClock';
import type { AppLifecycle } from './types';

const WAKE_UP_INTERVAL_MS = 10 * SECOND_MS;

export function createNativeLifecycle(clock: NativeClock): AppLifecycle {
  const wakeUps = getWakeUpsModule();
  wakeUps.addListener('onWakeUp', () => clock.emitTick());
  return {
    isActive: () => AppState.currentState === 'active',
    subscribeToActivations(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    setWakeUpsEnabled(isEnabled) {
      if (isEnabled) wakeUps.startWakeUps(WAKE_UP_INTERVAL_MS);
      else wakeUps.stopWakeUps();
    },
  };
}
