import { getValidFix, HarshBrakeDetector, toTimestamp } from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import { runInBackground } from '../../utils/logging';
import type { LocalDatabase } from '../database/LocalDatabase';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import { enqueueTelemetry } from '../duty-tracking/enqueueTelemetry';
import type { AppClock } from '../time/AppClock';

interface BrakingDependencies {
  adapters: Pick<AppAdapters, 'createUuid' | 'logger'>;
  clock: AppClock;
  database: LocalDatabase;
  dutyTracker: DutyTracker;
}

/** Reports harsh braking from the engine's speed, so that a truck without a camera has it too. */
export function reportHarshBraking(dependencies: BrakingDependencies): void {
  const { adapters, dutyTracker } = dependencies;
  const detector = new HarshBrakeDetector();
  dutyTracker.subscribeToSpeeds((sample) => {
    const start = detector.addSample(sample);
    const state = dutyTracker.getState();
    const { vehicle } = state.equipment;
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
        ...getValidFix(state, start.atMs),
        clipKey: null,
      }),
    );
  });
}
