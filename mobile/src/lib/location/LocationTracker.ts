import { MAX_FIX_AGE_MS } from '@dutyline/core';
import type { AppAdapters, LocationFix } from '../../adapters/types';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import type { EngineLink } from '../engine-link/EngineLink';
import type { AppClock } from '../time/AppClock';

interface LocationDependencies {
  adapters: Pick<AppAdapters, 'clock' | 'location'>;
  clock: AppClock;
  dutyTracker: DutyTracker;
  engineLink: EngineLink;
}

export interface MeasuredFix extends LocationFix {
  /** The device's elapsed time when the fix was measured. */
  elapsedMs: number;
}

/** Dates the phone's fixes, and passes them on only while the phone is with its truck. */
export class LocationTracker {
  private pendingFix: MeasuredFix | undefined;
  private readonly listeners = new Set<(fix: MeasuredFix) => void>();

  constructor(private readonly dependencies: LocationDependencies) {}

  startTracking(): void {
    const { adapters, dutyTracker, engineLink } = this.dependencies;
    adapters.location.subscribeToFixes((fix) => {
      this.pendingFix = { ...fix, elapsedMs: adapters.clock.readElapsedMs() - this.getAgeMs(fix) };
      this.publishFix();
    });
    dutyTracker.store.subscribe(() => this.publishFix());
    engineLink.store.subscribe(() => this.publishFix());
  }

  subscribeToFixes(listener: (fix: MeasuredFix) => void): void {
    this.listeners.add(listener);
  }

  /** A fix is dated by the wall clock or by the satellites, and the user can set the wall clock. */
  private getAgeMs({ atMs }: LocationFix): number {
    const { adapters, clock } = this.dependencies;
    return Math.min(Math.abs(adapters.clock.now() - atMs), Math.abs(clock.now() - atMs));
  }

  private publishFix(): void {
    const { adapters, dutyTracker, engineLink } = this.dependencies;
    const { operatorStatus, isOperatingHere } = dutyTracker.store.getState();
    const isWithTruck = engineLink.store.getState().isConnected || isOperatingHere || operatorStatus === 'ON';
    const fix = this.pendingFix;
    if (!fix || !isWithTruck) return;

    this.pendingFix = undefined;
    const ageMs = adapters.clock.readElapsedMs() - fix.elapsedMs;
    if (ageMs > MAX_FIX_AGE_MS) return;
    void dutyTracker.observeInput({ type: 'locationFix', coordinates: fix, ageMs });
    for (const listener of this.listeners) listener(fix);
  }
}
