import { HarshBrakeDetector, toTimestamp } from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import { runInBackground } from '../../utils/logging';
import type { LocalDatabase } from '../database/LocalDatabase';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import { enqueueTelemetry } from '../duty-tracking/enqueueTelemetry';
import type { EngineLink } from '../engine-link/EngineLink';
import type { AppClock } from '../time/AppClock';

interface BrakingDependencies {
  adapters: Pick<AppAdapters, 'createUuid' | 'logger'>;
  clock: AppClock;
  database: LocalDatabase;
  dutyTracker: DutyTracker;
  engineLink: EngineLink;
}

/** Reports harsh braking from the engine's speed, so that a truck without a camera has it too. */
export function reportHarshBraking(dependencies: BrakingDependencies): void {
  const { adapters, clock, dutyTracker, engineLink } = dependencies;
  const detector = new HarshBrakeDetector();
  engineLink.subscribeToSamples(({ speedMph }) => {
    const start = speedMph !== undefined && detector.addSample({ atMs: clock.now(), speedMph });
    const {
      equipment: { vehicle },
      lastFix,
    } = dutyTracker.getState();
    if (!start || !vehicle) return;
    runInBackground(
      adapters.logger,
      'queueing a harsh brake',
      enqueueTelemetry(dependencies, 'safetyReport', {
        id: adapters.createUuid(),
        vehicleId: vehicle.id,
        type: 'harsh_brake',
        at: toTimestamp(start.atMs),
        speedMph: start.speedMph,
        lat: null,
        lon: null,
        ...lastFix,
        clipKey: null,
      }),
    );
  });
}
