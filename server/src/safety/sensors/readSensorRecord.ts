import {
  DAY_MS,
  parseTimeRange,
  ReadingSummarizer,
  RefusalError,
  toTimestamp,
  type RecordedReading,
  type SensorKind,
  type SensorRecord,
  type TimeRange,
} from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { DeviceRow } from '../../infrastructure/database/tables/equipment';

const READINGS_PER_QUERY = 20_000;

async function readFirstReadings(
  database: Database,
  deviceId: string,
  kind: SensorKind,
  { startAt, endAt }: TimeRange,
): Promise<RecordedReading[]> {
  // One JSON value is several times faster to receive than its rows.
  const { rows } = await sql<{ readings: [atMs: number, value: number, threshold: number | null][] | null }>`
    SELECT json_agg(ARRAY[round(date_part('epoch', at) * 1000), value, threshold] ORDER BY at) AS readings FROM (
      SELECT at, value, threshold FROM sensor_readings
      WHERE device_id = ${deviceId} AND kind = ${kind} AND at BETWEEN ${startAt} AND ${endAt}
      ORDER BY at LIMIT ${READINGS_PER_QUERY}
    ) AS part`.execute(database);
  return (rows[0]?.readings ?? []).map(([atMs, value, threshold]) => ({ atMs, value, threshold }));
}

/** Yields the readings of a period in order, in parts that are small enough not to delay other requests. */
export async function* readReadingParts(
  database: Database,
  deviceId: string,
  kind: SensorKind,
  period: TimeRange,
): AsyncIterable<RecordedReading[]> {
  let { startAt } = period;
  for (;;) {
    const readings = await readFirstReadings(database, deviceId, kind, { startAt, endAt: period.endAt });
    yield readings;
    const lastReading = readings.at(-1);
    if (!lastReading || readings.length < READINGS_PER_QUERY) return;
    startAt = toTimestamp(lastReading.atMs + 1);
  }
}

/** A door that is still open at its last reading counts as open until then. */
async function listDoorOpenings(
  database: Database,
  sensor: DeviceRow,
  kind: SensorKind,
  { startAt, endAt }: TimeRange,
): Promise<TimeRange[]> {
  if (kind === 'tire_pressure') return [];
  const isRelevantDoor = kind === 'door' ? sql`id = ${sensor.id}` : sql`vehicle_id = ${sensor.vehicleId}`;
  const { rows } = await sql<TimeRange>`
    WITH readings AS (
      SELECT device_id, at, value != 0 AS is_open, lag(value != 0) OVER doors AS was_open, lead(at) OVER doors AS next_at
      FROM sensor_readings
      WHERE device_id IN (SELECT id FROM devices WHERE ${isRelevantDoor}) AND kind = 'door' AND at BETWEEN ${startAt} AND ${endAt}
      WINDOW doors AS (PARTITION BY device_id ORDER BY at)
    ), changes AS (
      SELECT at AS start_at, lead(at, 1, at) OVER (PARTITION BY device_id ORDER BY at) AS end_at, is_open, was_open
      FROM readings WHERE is_open IS DISTINCT FROM was_open OR next_at IS NULL
    )
    SELECT start_at, end_at FROM changes WHERE is_open AND was_open IS NOT TRUE ORDER BY start_at`.execute(database);
  return rows;
}

/** The period ends now at the latest, and by default starts 24 hours before its end. */
export function resolvePeriod({ startAt, endAt }: Partial<TimeRange>, nowMs: number): TimeRange {
  if (startAt && endAt && endAt < startAt)
    throw new RefusalError('invalid_date_range', `endAt ${endAt} must not be before startAt ${startAt}`);
  const endMs = endAt ? Math.min(Date.parse(endAt), nowMs) : nowMs;
  return { startAt: startAt ?? toTimestamp(endMs - DAY_MS), endAt: toTimestamp(endMs) };
}

export async function readSensorRecord(
  database: Database,
  sensor: DeviceRow,
  kind: SensorKind,
  period: TimeRange,
): Promise<SensorRecord> {
  const summarizer = new ReadingSummarizer(parseTimeRange(period));
  const summarizeReadings = async (): Promise<void> => {
    for await (const readings of readReadingParts(database, sensor.id, kind, period)) {
      for (const reading of readings) summarizer.addReading(reading);
    }
  };
  const [doorOpenings] = await Promise.all([listDoorOpenings(database, sensor, kind, period), summarizeReadings()]);
  return { ...summarizer.getSummary(), ...period, sensor, doorOpenings };
}
