import { groupBy, toTimestamp, type Position } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { matchAny } from '../../infrastructure/database/expressions';
import { requireRow } from '../../infrastructure/database/refusals';
import type {
  DailyMileageTable,
  LatestPositionTable,
  MileageNoteTable,
  StoredPosition,
  TripTable,
} from '../../infrastructure/database/tables/mileage';
import type { TrackState } from './advanceTrack';

/** How far the calculation of one vehicle has come. */
export interface Track {
  vehicleId: string;
  companyId: string;
  timezone: string;
  lastAt: string;
  state: TrackState;
}

export interface TrackChanges {
  checkpoints: (Track & { date: string })[];
  mileage: DailyMileageTable[];
  notes: MileageNoteTable[];
  trips: TripTable[];
  latestPositions: LatestPositionTable[];
  implausiblePositions: Pick<Position, 'vehicleId' | 'at'>[];
}

export async function readTracks(transaction: Database, vehicleIds: string[]): Promise<Track[]> {
  const { rows } = await sql<Track>`
    SELECT vehicles.id AS vehicle_id, company_id, timezone, coalesce(last_at, 'epoch') AS last_at, coalesce(state, '{}') AS state
    FROM vehicles JOIN companies ON companies.id = company_id
    LEFT JOIN LATERAL (
      SELECT last_at, state FROM track_checkpoints WHERE vehicle_id = vehicles.id ORDER BY date DESC LIMIT 1
    ) AS latest ON true
    WHERE vehicles.id = ANY (${vehicleIds})`.execute(transaction);
  return rows;
}

/** Removes what was derived from the positions of the day of `fromAt` and later, and returns the track before them. */
export async function rewindTrack(transaction: Database, vehicleId: string, fromAt: string): Promise<Track> {
  await sql`
    WITH removed AS (DELETE FROM track_checkpoints WHERE vehicle_id = ${vehicleId} AND last_at >= ${fromAt} RETURNING date)
    DELETE FROM daily_mileage WHERE vehicle_id = ${vehicleId} AND checkpoint_date IN (SELECT date FROM removed)`.execute(
    transaction,
  );

  const [storedTrack] = await readTracks(transaction, [vehicleId]);
  const track = requireRow(storedTrack, `vehicle ${vehicleId}`);
  await transaction
    .deleteFrom('trips')
    .where('vehicleId', '=', vehicleId)
    .where('startAt', '>', track.state.trip?.startAt ?? toTimestamp(0))
    .execute();
  await transaction
    .updateTable('positions')
    .set({ isImplausible: false })
    .where('vehicleId', '=', vehicleId)
    .where('at', '>', track.lastAt)
    .where('isImplausible', '=', true)
    .execute();
  await transaction
    .deleteFrom('mileageNotes')
    .where('vehicleId', '=', vehicleId)
    .where('at', '>', track.lastAt)
    .execute();
  return track;
}

/** Reads up to `limit` positions after each track's `lastAt`, in order. */
export async function readNextPositions(
  transaction: Database,
  tracks: Track[],
  limit: number,
): Promise<StoredPosition[]> {
  const { rows } = await sql<StoredPosition>`
    SELECT next.*
    FROM unnest(${tracks.map(({ vehicleId }) => vehicleId)}::uuid[], ${tracks.map(({ lastAt }) => lastAt)}::timestamptz[]) AS tracks (id, last_at)
    CROSS JOIN LATERAL (
      SELECT vehicle_id, at, lat, lon, speed_mph, heading, odometer, driver_id, is_from_tracker, is_personal
      FROM positions WHERE vehicle_id = tracks.id AND at > tracks.last_at ORDER BY at LIMIT ${limit}
    ) AS next
    ORDER BY at`.execute(transaction);
  return rows;
}

export async function saveTrackChanges(
  transaction: Database,
  { checkpoints, mileage, notes, trips, latestPositions, implausiblePositions }: TrackChanges,
): Promise<void> {
  await sql`
    WITH saved_checkpoints AS (
      INSERT INTO track_checkpoints
      SELECT * FROM json_to_recordset(${JSON.stringify(checkpoints)}) AS ("vehicleId" uuid, date date, "lastAt" timestamptz, state json)
      ON CONFLICT (vehicle_id, date) DO UPDATE SET last_at = excluded.last_at, state = excluded.state
    ), saved_positions AS (
      INSERT INTO latest_positions
      SELECT * FROM json_to_recordset(${JSON.stringify(latestPositions)}) AS (
        "vehicleId" uuid, at timestamptz, lat float8, lon float8, "speedMph" float8, "isPersonal" boolean, "odometerAt" timestamptz,
          "stoppedAt" timestamptz)
      ON CONFLICT (vehicle_id) DO UPDATE SET at = excluded.at, lat = excluded.lat, lon = excluded.lon,
        speed_mph = excluded.speed_mph, is_personal = excluded.is_personal, odometer_at = excluded.odometer_at, stopped_at = excluded.stopped_at
    ), saved_mileage AS (
      INSERT INTO daily_mileage
      SELECT * FROM json_to_recordset(${JSON.stringify(mileage)})
        AS ("vehicleId" uuid, date date, jurisdiction text, "checkpointDate" date, miles float8, "estimatedMiles" float8)
      ON CONFLICT (vehicle_id, date, jurisdiction, checkpoint_date) DO UPDATE
      SET miles = daily_mileage.miles + excluded.miles, estimated_miles = daily_mileage.estimated_miles + excluded.estimated_miles
    )
    INSERT INTO trips
    SELECT * FROM json_to_recordset(${JSON.stringify(trips)})
      AS ("companyId" uuid, "vehicleId" uuid, "driverId" uuid, "startAt" timestamptz, miles float8, trip json)
    ON CONFLICT (vehicle_id, start_at) DO UPDATE SET driver_id = excluded.driver_id, miles = excluded.miles, trip = excluded.trip`.execute(
    transaction,
  );

  if (notes.length > 0) await transaction.insertInto('mileageNotes').values(notes).execute();
  for (const [vehicleId, positions] of groupBy(implausiblePositions, (position) => position.vehicleId)) {
    await transaction
      .updateTable('positions')
      .set({ isImplausible: true })
      .where('vehicleId', '=', vehicleId)
      .where('at', '=', matchAny(positions.map(({ at }) => at)))
      .execute();
  }
}
