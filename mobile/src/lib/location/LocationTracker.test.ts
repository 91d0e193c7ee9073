import { MINUTE_MS } from '@dutyline/core';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand';
import { FakeClock } from '../../adapters/testing/FakeClock';
import { LocationTracker } from './LocationTracker';

let clock, dutyStore, onFix;

describe('a fix of an off-duty driver away from the truck', () => {
  beforeEach(() => {
    clock = new FakeClock();
    dutyStore = createStore(() => ({ operatorStatus: 'OFF', isOperatingHere: false }));
    onFix = vi.fn();
    const location = { subscribeToFixes: (listener) => listener({ lat: 39.12, lon: -88.54, atMs: clock.now() }) };
    const tracker = new LocationTracker({
      clock,
      adapters: { clock, location },
      dutyTracker: { store: dutyStore, observeInput: vi.fn() },
      engineLink: { store: createStore(() => ({ isConnected: false })) },
    });
    tracker.subscribeToFixes(onFix);
    tracker.startTracking();
  });

  it('is not published', () => {
    expect(onFix).not.toHaveBeenCalled();
  });

  it('is published when the driver goes on duty', () => {
    dutyStore.setState({ operatorStatus: 'ON' });

    expect(onFix.mock.calls).toMatchObject([[{ lat: 39.12, lon: -88.54 }]]);
  });

  it('is discarded after 2 minutes', () => {
    clock.advanceTime(2 * MINUTE_MS + 1);

    dutyStore.setState({ operatorStatus: 'ON' });

    expect(onFix).not.toHaveBeenCalled();
  });
});
