import {
  DAY_MS,
  dvirRoutes,
  HOUR_MS,
  mediaRoutes,
  MINUTE_MS,
  SENSOR_KINDS,
  sensorRoutes,
  toTimestamp,
  type Defect,
  type SafetyEvent,
  type SensorKind,
  type Thresholds,
  type Trailer,
} from '@dutyline/core';
import { pairDevice } from '../api/testAccounts';
import { buildDvirReport } from '../api/testRecords';
import { getLanePosition } from '../simulators/lanes';
import { SIMULATED_SENSORS } from '../simulators/SensorSimulator';
import { simulateDashcam } from '../simulators/simulateDashcam';
import { buildSamplePhotoForm } from '../stand-ins/simulatedFiles';
import { CRUISE_SPEED_MPH, getOdometerAt } from './schedule';
import type { SeededDriver } from './SeededDriver';

const SENSOR_HISTORY_MS = 6 * DAY_MS;
const READING_INTERVAL_MS = 5 * MINUTE_MS;
const READINGS_PER_DAY = DAY_MS / READING_INTERVAL_MS;

export async function seedInspections({ driver, vehicle, log }: SeededDriver): Promise<void> {
  const inspectionEvents = log.events.filter((event) => event.note.endsWith('-trip')).slice(-6);
  for (const { note, startAt, odometer, trailerNumbers } of inspectionEvents) {
    await driver.send(dvirRoutes.create, {
      body: buildDvirReport(vehicle.id, startAt, [], {
        type: note === 'Pre-trip' ? 'pre' : 'post',
        odometer,
        trailerNumbers,
      }),
    });
  }
}

export async function seedDefect(
  { driver, vehicle, nowMs }: SeededDriver,
  defect: Pick<Defect, 'part' | 'note' | 'isUnsafe'>,
): Promise<void> {
  const photoKeys =
    defect.part === 'tires'
      ? [(await driver.send(mediaRoutes.upload, { query: {}, body: buildSamplePhotoForm() })).key]
      : [];
  await driver.send(dvirRoutes.create, {
    body: buildDvirReport(vehicle.id, toTimestamp(nowMs - 15 * HOUR_MS), [defect], { type: 'post', photoKeys }),
  });
}

export async function seedSafetyEvents(
  { manager, vehicle, profile, schedule }: SeededDriver,
  types: SafetyEvent['type'][],
): Promise<void> {
  const drives = schedule.filter(({ status }) => status === 'D').slice(-types.length);
  for (const [index, drive] of drives.entries()) {
    const atMs = (drive.startMs + drive.endMs) / 2;
    await simulateDashcam(manager, {
      vehicleId: vehicle.id,
      type: types[index] ?? 'harsh_brake',
      at: toTimestamp(atMs),
      speedMph: CRUISE_SPEED_MPH,
      ...getLanePosition(profile.lane, getOdometerAt(drive, atMs)),
    });
  }
}

const SENSOR_HISTORIES: Record<SensorKind, Thresholds & { getValue(index: number): number }> = {
  temp: {
    minimum: -10,
    maximum: 10,
    getValue: (index) => -0.4 + 1.5 * Math.sin(index / 4) + Math.max(0, 7 - Math.abs((index % READINGS_PER_DAY) - 110)),
  },
  door: {
    minimum: null,
    maximum: null,
    getValue: (index) => Number(index % READINGS_PER_DAY >= 110 && index % READINGS_PER_DAY <= 117),
  },
  tire_pressure: { minimum: 95, maximum: 125, getValue: (index) => 101.2 + 4 * Math.cos(index / 40) },
};

export async function seedSensors({ manager, nowMs }: SeededDriver, trailer: Trailer): Promise<void> {
  for (const kind of SENSOR_KINDS) {
    const sensor = await pairDevice(manager, trailer.id, { type: 'sensor', ...SIMULATED_SENSORS[kind] });
    const { getValue, ...thresholds } = SENSOR_HISTORIES[kind];
    const readings = Array.from({ length: SENSOR_HISTORY_MS / READING_INTERVAL_MS }, (_, index) => ({
      deviceId: sensor.id,
      kind,
      at: toTimestamp(nowMs - index * READING_INTERVAL_MS),
      value: getValue(index),
    }));
    await sensor.send(sensorRoutes.upload, { body: { readings } });
    await manager.send(sensorRoutes.setThresholds, { params: { id: sensor.id, kind }, body: thresholds });
  }
}
