import { MINUTE_MS, MOTION_THRESHOLD_MPH, roundCoordinates, SECOND_MS, toTimestamp } from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import type { LocalDatabase } from '../database/LocalDatabase';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import { enqueueTelemetry } from '../duty-tracking/enqueueTelemetry';
import type { EngineLink } from '../engine-link/EngineLink';
import type { AppClock } from '../time/AppClock';
import type { LocationTracker, MeasuredFix } from './LocationTracker';

interface RecorderDependencies {
  adapters: Pick<AppAdapters, 'clock' | 'createUuid' | 'logger'>;
  clock: AppClock;
  database: LocalDatabase;
  dutyTracker: DutyTracker;
  engineLink: EngineLink;
  locationTracker: LocationTracker;
}

const MOVING_INTERVAL_MS = MINUTE_MS;
/** Under the 10 minutes that IFTA requires while the engine runs. */
const IDLING_INTERVAL_MS = 9 * MINUTE_MS;
const PARKED_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_MOTION_SINCE_FIX_MS = 30 * SECOND_MS;

/** Queues the selected vehicle's position while the phone is linked to its unit, or its driver is in D or YM. */
export class PositionRecorder {
  private fix: MeasuredFix | undefined;
  private lastMotionElapsedMs = -Infinity;
  private lastRecord = { atMs: 0, isMoving: false };

  constructor(private readonly dependencies: RecorderDependencies) {}

  startRecording(): void {
    const { clock, logger } = this.dependencies.adapters;
    this.dependencies.locationTracker.subscribeToFixes((fix) => {
      this.fix = fix;
    });
    clock.subscribeToTicks(() =>
      this.recordIfDue().catch((error: unknown) => logger.logError('queueing a position failed', error)),
    );
  }

  private async recordIfDue(): Promise<void> {
    const { adapters, clock, dutyTracker, engineLink } = this.dependencies;
    const {
      engine,
      equipment: { vehicle },
    } = dutyTracker.getState();
    const { operatorStatus, isOperatingHere } = dutyTracker.store.getState();
    const speedMph = engine.hasData ? engine.lastSpeedMph : (this.fix?.speedMph ?? 0);
    const isMoving = engine.hasData ? engine.isMoving : speedMph >= MOTION_THRESHOLD_MPH;

    // A parked phone gets no new fixes, so an old one stays valid until the vehicle moves or the phone leaves it.
    const isWithVehicle = engineLink.store.getState().isConnected || isOperatingHere;
    if (isMoving) this.lastMotionElapsedMs = adapters.clock.readElapsedMs();
    const motionSinceFixMs = this.lastMotionElapsedMs - (this.fix?.elapsedMs ?? 0);
    if (!isWithVehicle || motionSinceFixMs > MAX_MOTION_SINCE_FIX_MS) this.fix = undefined;
    if (!this.fix || !vehicle) return;

    const stoppedIntervalMs = engine.isOn ? IDLING_INTERVAL_MS : PARKED_INTERVAL_MS;
    const intervalMs = isMoving || this.lastRecord.isMoving ? MOVING_INTERVAL_MS : stoppedIntervalMs;
    if (Math.abs(clock.now() - this.lastRecord.atMs) < intervalMs) return;

    this.lastRecord = { atMs: clock.now(), isMoving };
    const { heading } = this.fix;
    const odometer = engine.hasData ? engine.odometer : null;
    // Digits beyond the sources' precision would only add to the data usage.
    await enqueueTelemetry(this.dependencies, 'position', {
      vehicleId: vehicle.id,
      at: toTimestamp(clock.now()),
      ...roundCoordinates(this.fix, 6),
      heading: heading === null ? null : Math.round(heading),
      speedMph: Number(speedMph.toFixed(1)),
      odometer: odometer === null ? null : Number(odometer.toFixed(3)),
      isPersonal: operatorStatus === 'PC',
    });
  }
}
