import { MINUTE_MS, MOTION_THRESHOLD_MPH, SECOND_MS, toTimestamp } from '@dutyline/core';
import type { LocationFix } from '../../adapters/types';
import type { RecordingServices } from '../appServices';
import { runInBackground } from '../backgroundWork';
import { enqueueTelemetry } from '../sync/enqueueTelemetry';

const MOVING_INTERVAL_MS = MINUTE_MS;
/** Under the 10 minutes that IFTA requires while the engine runs. */
const IDLING_INTERVAL_MS = 9 * MINUTE_MS;
const PARKED_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_FIX_AGE_MS = 30 * SECOND_MS;

/** Queues the selected vehicle's position while the phone is linked to its unit, or its driver is in D or YM. */
export class PositionRecorder {
  private fix: LocationFix | undefined;
  private lastRecord = { atMs: 0, isMoving: false };

  constructor(private readonly services: RecordingServices) {}

  startRecording(): void {
    const { location, clock } = this.services.adapters;
    location.subscribeToFixes((fix) => (this.fix = fix));
    clock.subscribeToTicks(() => runInBackground(this.recordIfDue()));
  }

  private async recordIfDue(): Promise<void> {
    const { adapters, clock, dutyTracker, engineLink } = this.services;
    const {
      engine,
      equipment: { vehicle },
    } = dutyTracker.getState();
    const { operatorStatus } = dutyTracker.store.getState();
    const speedMph = engine.hasData ? engine.lastSpeedMph : (this.fix?.speedMph ?? 0);
    const isMoving = engine.hasData ? engine.isMoving : speedMph >= MOTION_THRESHOLD_MPH;

    // A parked phone gets no new fixes, so an old one stays valid until the vehicle moves or the phone leaves it.
    const isWithVehicle = engineLink.store.getState().isConnected || operatorStatus === 'D' || operatorStatus === 'YM';
    if (!isWithVehicle || (isMoving && adapters.clock.now() - (this.fix?.atMs ?? 0) > MAX_FIX_AGE_MS))
      this.fix = undefined;
    if (!this.fix || !vehicle) return;

    const stoppedIntervalMs = engine.isOn ? IDLING_INTERVAL_MS : PARKED_INTERVAL_MS;
    const intervalMs = isMoving || this.lastRecord.isMoving ? MOVING_INTERVAL_MS : stoppedIntervalMs;
    if (Math.abs(clock.now() - this.lastRecord.atMs) < intervalMs) return;

    this.lastRecord = { atMs: clock.now(), isMoving };
    const { lat, lon, heading } = this.fix;
    await enqueueTelemetry(this.services, 'position', {
      vehicleId: vehicle.id,
      at: toTimestamp(clock.now()),
      lat,
      lon,
      heading,
      speedMph,
      odometer: engine.hasData ? engine.odometer : null,
      isPersonal: operatorStatus === 'PC',
    });
  }
}
