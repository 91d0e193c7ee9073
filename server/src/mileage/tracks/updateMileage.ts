import { setImmediate } from 'node:timers/promises';
import { deduplicateById, getLogDate, groupBy, splitIntoChunks } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { matchAny } from '../../infrastructure/database/expressions';
import type { StoredPosition } from '../../infrastructure/database/tables/mileage';
import { advanceTrack } from './advanceTrack';
import { mergeEntries, type MileageEntry } from './mileageEntries';
import {
  readNextPositions,
  readTracks,
  rewindTrack,
  saveTrackChanges,
  type Track,
  type TrackChanges,
} from './trackQueries';

const VEHICLES_PER_TRANSACTION = 200;
/** After this much work, the requests that are waiting run first. */
const MAX_BLOCKING_MS = 1;
const POSITIONS_PER_PASS = 1000;
/** One vehicle's positions of a pass are folded without a pause. */
const MAX_POSITIONS_PER_VEHICLE = 250;

/** Advances `track` over `positions`, and appends the rows to store to `changes`. */
function foldPositions(track: Track, positions: StoredPosition[], changes: TrackChanges): void {
  const { vehicleId, companyId, timezone } = track;
  const trips = track.state.trip ? [track.state.trip] : [];

  for (const [date, dayPositions] of groupBy(positions, ({ at }) => getLogDate(Date.parse(at), timezone))) {
    const dayEntries: MileageEntry[] = [];
    for (const position of dayPositions) {
      const { state, entries, note, isImplausible } = advanceTrack(track.state, position, timezone);
      track.state = state;
      track.lastAt = position.at;
      if (note) changes.notes.push(note);
      dayEntries.push(...entries);
      if (state.trip) trips.push(state.trip);
      if (isImplausible) changes.implausiblePositions.push(position);
    }
    changes.checkpoints.push({ ...track, date });
    changes.mileage.push(
      ...mergeEntries(dayEntries).map((entry) => ({
        ...entry,
        vehicleId,
        jurisdiction: entry.jurisdiction ?? '',
        checkpointDate: date,
      })),
    );
  }
  const { lastFix, baseline, stop } = track.state;
  if (lastFix) {
    const { at, lat, lon, speedMph, isPersonal } = lastFix;
    changes.latestPositions.push({
      vehicleId,
      at,
      lat,
      lon,
      speedMph,
      isPersonal,
      odometerAt: baseline?.at ?? null,
      stoppedAt: stop?.at ?? null,
    });
  }
  changes.trips.push(
    ...deduplicateById(trips).map((trip) => ({
      companyId,
      vehicleId,
      driverId: trip.driverId,
      startAt: trip.startAt,
      miles: trip.miles,
      trip,
    })),
  );
}

async function updateVehicles(
  transaction: Database,
  requestedIds: string[],
  { skipsLocked }: { skipsLocked: boolean },
): Promise<void> {
  const lockedVehicles = await transaction
    .selectFrom('vehicles')
    .select('id')
    .where('id', '=', matchAny(requestedIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .$if(skipsLocked, (query) => query.skipLocked())
    .execute();
  const vehicleIds = lockedVehicles.map(({ id }) => id);
  const pendingRows = await transaction
    .deleteFrom('pendingMileage')
    .where('vehicleId', '=', matchAny(vehicleIds))
    .returningAll()
    .execute();
  const fromAtById = new Map<string, string>();
  for (const { vehicleId, fromAt } of pendingRows) {
    const earliestAt = fromAtById.get(vehicleId);
    if (earliestAt === undefined || fromAt < earliestAt) fromAtById.set(vehicleId, fromAt);
  }

  let tracks: Track[] = [];
  for (const track of await readTracks(transaction, [...fromAtById.keys()])) {
    const fromAt = fromAtById.get(track.vehicleId);
    tracks.push(fromAt && fromAt <= track.lastAt ? await rewindTrack(transaction, track.vehicleId, fromAt) : track);
  }

  while (tracks.length > 0) {
    const limit = Math.min(MAX_POSITIONS_PER_VEHICLE, Math.ceil(POSITIONS_PER_PASS / tracks.length));
    const positionsById = groupBy(await readNextPositions(transaction, tracks, limit), ({ vehicleId }) => vehicleId);
    const changes: TrackChanges = {
      checkpoints: [],
      mileage: [],
      notes: [],
      trips: [],
      latestPositions: [],
      implausiblePositions: [],
    };
    let nextYieldMs = performance.now() + MAX_BLOCKING_MS;
    for (const track of tracks) {
      foldPositions(track, positionsById.get(track.vehicleId) ?? [], changes);
      if (performance.now() < nextYieldMs) continue;
      await setImmediate();
      nextYieldMs = performance.now() + MAX_BLOCKING_MS;
    }
    await saveTrackChanges(transaction, changes);
    tracks = tracks.filter(({ vehicleId }) => positionsById.get(vehicleId)?.length === limit);
  }
}

/** Lists the vehicles that have unprocessed positions. One that is more than a day late needs a recalculation. */
async function listPendingVehicles(
  database: Database,
  companyId: string | undefined,
): Promise<{ recentIds: string[]; lateIds: string[] }> {
  const isLate = sql<boolean | null>`min(from_at) + interval '1 day' < (
    SELECT last_at FROM track_checkpoints WHERE vehicle_id = pending_mileage.vehicle_id ORDER BY date DESC LIMIT 1
  )`;
  const rows = await database
    .selectFrom('pendingMileage')
    .select(['vehicleId', isLate.as('isLate')])
    .where((where) => where.and({ companyId }))
    .groupBy('vehicleId')
    .execute();
  return {
    recentIds: rows.filter((row) => !row.isLate).map(({ vehicleId }) => vehicleId),
    lateIds: rows.filter((row) => row.isLate).map(({ vehicleId }) => vehicleId),
  };
}

/** Applies a company's recent positions. It starts no recalculation, and waits for none. */
export async function applyNewPositions(database: Database, companyId: string): Promise<void> {
  const { recentIds } = await listPendingVehicles(database, companyId);
  for (const vehicleIds of splitIntoChunks(recentIds, VEHICLES_PER_TRANSACTION))
    await database
      .transaction()
      .execute((transaction) => updateVehicles(transaction, vehicleIds, { skipsLocked: true }));
}

/** Brings miles, trips and last positions up to date with the stored positions: of one company, or of all. */
export async function updateMileage(database: Database, companyId?: string): Promise<void> {
  const { recentIds, lateIds } = await listPendingVehicles(database, companyId);
  // Each recalculation has its own transaction, so that it locks one vehicle.
  const batches = [...splitIntoChunks(recentIds, VEHICLES_PER_TRANSACTION), ...splitIntoChunks(lateIds, 1)];
  for (const vehicleIds of batches)
    await database
      .transaction()
      .execute((transaction) => updateVehicles(transaction, vehicleIds, { skipsLocked: false }));
}
