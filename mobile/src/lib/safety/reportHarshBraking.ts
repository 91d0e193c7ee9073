import { HarshBrakeDetector, toTimestamp } from '@dutyline/core';
import type { RecordingServices } from '../appServices';
import { runInBackground } from '../backgroundWork';
import { enqueueTelemetry } from '../sync/enqueueTelemetry';

/** Reports harsh braking from the engine's speed, so that a truck without a camera has it too. */
export function reportHarshBraking(services: RecordingServices): void {
  const { adapters, clock, dutyTracker, engineLink } = services;
  const detector = new HarshBrakeDetector();
  engineLink.subscribeToSamples(({ speedMph }) => {
    const start = speedMph !== undefined && detector.addSample({ atMs: clock.now(), speedMph });
    const {
      equipment: { vehicle },
      lastFix,
    } = dutyTracker.getState();
    if (!start || !vehicle) return;
    runInBackground(
      enqueueTelemetry(services, 'safetyReport', {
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
