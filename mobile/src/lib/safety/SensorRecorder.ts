import {
  decodeSensor,
  EMPTY_FLEET,
  isExcursion,
  isSameSerial,
  MINUTE_MS,
  SENSOR_KINDS,
  sensorValueSchema,
  toTimestamp,
  type Advertisement,
  type Device,
  type Fleet,
  type SensorKind,
} from '@dutyline/core';
import type { AppAdapters, Unsubscribe } from '../../adapters/types';
import { runInBackground } from '../../utils/logging';
import { RetryingTask } from '../../utils/RetryingTask';
import type { LocalDatabase } from '../database/LocalDatabase';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import { enqueueTelemetry } from '../duty-tracking/enqueueTelemetry';
import type { CompanyCache } from '../session/CompanyCache';
import type { Session } from '../session/Session';
import { listDriverAccounts } from '../session/sessionState';
import type { AppClock } from '../time/AppClock';

interface SensorDependencies {
  adapters: Pick<AppAdapters, 'bluetooth' | 'clock' | 'createUuid' | 'logger' | 'permissions'>;
  clock: AppClock;
  companyCache: CompanyCache;
  database: LocalDatabase;
  dutyTracker: DutyTracker;
  session: Session;
}

const UPLOAD_INTERVAL_MS = 5 * MINUTE_MS;
const SCAN_RETRY_DELAY_MS = MINUTE_MS;

/** Listens to the selected vehicle's sensors, and queues a reading at each crossing, door change and interval. */
export class SensorRecorder {
  private sensors: Device[] = [];
  private stopScan: Unsubscribe | undefined;
  private readonly lastUploads = new Map<string, { atMs: number; value: number; isInExcursion: boolean }>();

  constructor(private readonly dependencies: SensorDependencies) {}

  startRecording(): void {
    const { adapters, dutyTracker, session } = this.dependencies;
    const task = new RetryingTask(adapters, {
      description: 'scanning for sensors',
      operation: () => this.updateScan(),
      intervalMs: SCAN_RETRY_DELAY_MS,
    });
    adapters.clock.subscribeToTicks(() => task.runIfDue());
    dutyTracker.store.subscribe(() => void task.requestRun());
    this.dependencies.companyCache.store.subscribe(() => void task.requestRun());
    session.store.subscribe(() => void task.requestRun());
  }

  private async updateScan(): Promise<void> {
    const { adapters, dutyTracker } = this.dependencies;
    const selectedVehicleId = dutyTracker.getState().equipment.vehicle?.id;
    this.sensors = this.getDriverFleet().devices.filter(
      ({ type, vehicleId }) => type === 'sensor' && vehicleId === selectedVehicleId,
    );
    if (this.sensors.length === 0 || (await adapters.permissions.bluetooth.getStatus()) !== 'granted')
      return this.endScan();
    this.stopScan ??= adapters.bluetooth.scan({
      onAdvertisement: (advertisement) => this.handleAdvertisement(advertisement),
      onFailure: () => this.endScan(),
    });
  }

  private getDriverFleet(): Fleet {
    const [account] = listDriverAccounts(this.dependencies.session.store.getState());
    return account ? this.dependencies.companyCache.getFleet(account.user.id) : EMPTY_FLEET;
  }

  private endScan(): void {
    this.stopScan?.();
    this.stopScan = undefined;
  }

  private handleAdvertisement(advertisement: Advertisement): void {
    const sample = decodeSensor(advertisement);
    const sensor = sample && this.sensors.find(({ serial }) => isSameSerial(serial, sample.serial));
    if (!sensor) return;
    for (const kind of SENSOR_KINDS) {
      const { data: value } = sensorValueSchema.safeParse(sample.values[kind]);
      if (value !== undefined) this.recordIfDue(sensor.id, kind, value);
    }
  }

  private recordIfDue(deviceId: string, kind: SensorKind, value: number): void {
    const { adapters, clock } = this.dependencies;
    const state = this.getDriverFleet().sensorReadings.find(
      (reading) => reading.deviceId === deviceId && reading.kind === kind,
    );
    const last = this.lastUploads.get(deviceId + kind);
    const isInExcursion = state !== undefined && isExcursion({ ...state, ...last }, value);
    const hasChanged = isInExcursion !== last?.isInExcursion || (kind === 'door' && value !== last.value);
    if (!hasChanged && Math.abs(clock.now() - last.atMs) < UPLOAD_INTERVAL_MS) return;

    this.lastUploads.set(deviceId + kind, { atMs: clock.now(), value, isInExcursion });
    runInBackground(
      adapters.logger,
      'queueing a sensor reading',
      enqueueTelemetry(this.dependencies, 'sensorReading', { deviceId, kind, value, at: toTimestamp(clock.now()) }),
    );
  }
}
