import {
  decodeSensor,
  isExcursion,
  isSameSerial,
  MINUTE_MS,
  SENSOR_KINDS,
  sensorValueSchema,
  toTimestamp,
  type Advertisement,
  type Device,
  type SensorKind,
} from '@dutyline/core';
import type { Unsubscribe } from '../../adapters/types';
import type { RecordingServices } from '../appServices';
import { runInBackground } from '../backgroundWork';
import { listDriverAccounts } from '../session/sessionState';
import { enqueueTelemetry } from '../sync/enqueueTelemetry';
import { RetryingTask } from '../sync/RetryingTask';

const UPLOAD_INTERVAL_MS = 5 * MINUTE_MS;
const SCAN_RETRY_DELAY_MS = MINUTE_MS;

/** Listens to the selected vehicle's sensors, and queues a reading at each crossing, door change and interval. */
export class SensorRecorder {
  private sensors: Device[] = [];
  private stopScan: Unsubscribe | undefined;
  private readonly lastUploads = new Map<string, { atMs: number; value: number; isInExcursion: boolean }>();

  constructor(private readonly services: RecordingServices) {}

  startRecording(): void {
    const { adapters, dutyTracker, session } = this.services;
    const task = new RetryingTask(adapters.clock, () => this.updateScan(), SCAN_RETRY_DELAY_MS);
    adapters.clock.subscribeToTicks(() => task.runIfDue());
    dutyTracker.store.subscribe(() => task.requestRun());
    session.store.subscribe(() => task.requestRun());
  }

  private async updateScan(): Promise<void> {
    const { adapters, dutyTracker, session } = this.services;
    const [account] = listDriverAccounts(session.store.getState());
    this.sensors =
      account?.devices.filter(
        ({ type, vehicleId }) => type === 'sensor' && vehicleId === dutyTracker.getState().equipment.vehicle?.id,
      ) ?? [];
    if (this.sensors.length === 0 || (await adapters.permissions.bluetooth.getStatus()) !== 'granted')
      return this.endScan();
    this.stopScan ??= adapters.bluetooth.scan({
      onAdvertisement: (advertisement) => this.handleAdvertisement(advertisement),
      onFailure: () => this.endScan(),
    });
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
    const { clock, session } = this.services;
    const state = session.store
      .getState()
      .account?.sensorReadings.find((reading) => reading.deviceId === deviceId && reading.kind === kind);
    const last = this.lastUploads.get(deviceId + kind);
    const isInExcursion = state !== undefined && isExcursion({ ...state, ...last }, value);
    const hasChanged = isInExcursion !== last?.isInExcursion || (kind === 'door' && value !== last.value);
    if (!hasChanged && Math.abs(clock.now() - last.atMs) < UPLOAD_INTERVAL_MS) return;

    this.lastUploads.set(deviceId + kind, { atMs: clock.now(), value, isInExcursion });
    runInBackground(
      enqueueTelemetry(this.services, 'sensorReading', { deviceId, kind, value, at: toTimestamp(clock.now()) }),
    );
  }
}
