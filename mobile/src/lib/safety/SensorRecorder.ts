import {
  advanceExcursion,
  decodeSensor,
  EMPTY_FLEET,
  findSensorLimits,
  Formatter,
  getCombination,
  getExcursionKey,
  getExcursionMessageKey,
  isSameSerial,
  listAssetIds,
  MINUTE_MS,
  SECOND_MS,
  SENSOR_KINDS,
  sensorValueSchema,
  toTimestamp,
  type Advertisement,
  type Device,
  type ExcursionState,
  type Fleet,
  type SensorKind,
  type SensorReading,
  type Thresholds,
} from '@dutyline/core';
import type { i18n as I18n } from 'i18next';
import { createStore } from 'zustand/vanilla';
import type { AppAdapters, LocalNotification, Unsubscribe } from '../../adapters/types';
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
  i18n: I18n;
  session: Session;
}

const UPLOAD_INTERVAL_MS = 5 * MINUTE_MS;
const LIVE_UPDATE_INTERVAL_MS = 10 * SECOND_MS;
const SCAN_RETRY_DELAY_MS = MINUTE_MS;

type LiveReading = SensorReading & ExcursionState;

/** Listens to the sensors of the truck and its trailers, and queues a reading at each crossing, door change and interval. */
export class SensorRecorder {
  /** What this phone has heard last. It needs no network. */
  readonly store = createStore<{ liveReadings: LiveReading[] }>(() => ({ liveReadings: [] }));
  private sensors: Device[] = [];
  private stopScan: Unsubscribe | undefined;
  private readonly lastUploadMsBySensor = new Map<string, number>();
  private readonly noticeListeners = new Set<(notice: LocalNotification) => void>();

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

  /** Calls `listener` when an excursion starts or ends. */
  subscribeToNotices(listener: (notice: LocalNotification) => void): void {
    this.noticeListeners.add(listener);
  }

  private async updateScan(): Promise<void> {
    const { adapters, dutyTracker } = this.dependencies;
    const { devices, trailers } = this.getDriverFleet();
    const assetIds = listAssetIds(trailers, getCombination(dutyTracker.getState().equipment));
    this.sensors = devices.filter(({ type, vehicleId }) => type === 'sensor' && assetIds.includes(vehicleId));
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
      if (value !== undefined) this.handleValue(sensor, kind, value);
    }
  }

  private handleValue(sensor: Device, kind: SensorKind, value: number): void {
    const nowMs = this.dependencies.clock.now();
    const fleet = this.getDriverFleet();
    const isSameSensor = (other: SensorReading): boolean => other.deviceId === sensor.id && other.kind === kind;
    const { liveReadings } = this.store.getState();
    const previous = liveReadings.find(isSameSensor);
    const wasInExcursion = (previous ?? fleet.sensorReadings.find(isSameSensor))?.isInExcursion ?? false;

    const reading = { deviceId: sensor.id, kind, value, at: toTimestamp(nowMs) };
    const limits = findSensorLimits(fleet, sensor.id, kind);
    const excursion = advanceExcursion(
      { isInExcursion: wasInExcursion, inRangeSince: previous?.inRangeSince ?? null },
      limits,
      reading,
    );
    const hasCrossed = excursion.isInExcursion !== wasInExcursion;
    const hasChanged = hasCrossed || (kind === 'door' && value !== previous?.value);
    if (!hasChanged && previous && Math.abs(nowMs - Date.parse(previous.at)) < LIVE_UPDATE_INTERVAL_MS) return;

    const liveReading = { ...reading, ...excursion };
    this.store.setState({ liveReadings: [...liveReadings.filter((other) => other !== previous), liveReading] });
    if (hasCrossed) this.announceExcursion(sensor, liveReading, limits);
    this.queueIfDue(reading, hasChanged);
  }

  private announceExcursion({ id, name, serial }: Device, reading: LiveReading, limits: Thresholds): void {
    const { dutyTracker, i18n } = this.dependencies;
    const notice: LocalNotification = {
      id: getExcursionKey({ ...reading, ...limits }),
      title: i18n.t(`sensors.notices.${getExcursionMessageKey(reading)}`, { sensorName: name || serial }),
      body: new Formatter(i18n.t, dutyTracker.timezone).formatSensorValue(reading.kind, reading.value),
      subject: { kind: 'ownSensor', id },
    };
    this.noticeListeners.forEach((listener) => listener(notice));
  }

  private queueIfDue(reading: SensorReading, hasChanged: boolean): void {
    const { adapters, clock } = this.dependencies;
    const sensorKey = `${reading.deviceId} ${reading.kind}`;
    const lastUploadMs = this.lastUploadMsBySensor.get(sensorKey) ?? 0;
    if (!hasChanged && Math.abs(clock.now() - lastUploadMs) < UPLOAD_INTERVAL_MS) return;
    this.lastUploadMsBySensor.set(sensorKey, clock.now());
    runInBackground(
      adapters.logger,
      'queueing a sensor reading',
      enqueueTelemetry(this.dependencies, 'sensorReading', reading),
    );
  }
}
