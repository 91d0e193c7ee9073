import {
  DAY_MS,
  getMonth,
  MAX_TELEMETRY_BATCH_SIZE,
  MINUTE_MS,
  splitIntoChunks,
  toTimeRange,
  type Position,
} from '@dutyline/core';
import { sql } from 'kysely';
import { DatabaseError } from 'pg';
import { createBatchedFunction, IMMEDIATE_BATCHING } from '../../infrastructure/database/batching';
import type { Database } from '../../infrastructure/database/connection';
import type { StoredPosition } from '../../infrastructure/database/tables/mileage';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { enqueueJob } from '../../infrastructure/jobs/jobQueue';
import { MILEAGE_JOB_DELAY_MS, updateMileageJob } from '../tracks/jobs';

/** IFTA records are kept for four years after filing, so an import of history can reach this far back. */
const MAX_POSITION_AGE_MS = 6 * 365 * DAY_MS;
const MAX_POSITION_LEAD_MS = 10 * MINUTE_MS;
const MAX_SMALL_UPLOAD_SIZE = 30;
const NO_PARTITION_ERROR_CODE = '23514';

type UploadedPosition = StoredPosition & { companyId: string };

async function insertPositions(database: Database, positions: UploadedPosition[]): Promise<void> {
  await sql`
    WITH uploaded AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(positions)}) AS (
        "companyId" uuid, "vehicleId" uuid, at timestamptz, lat float8, lon float8, "speedMph" float8, heading float8,
        odometer float8, "driverId" uuid, "isPersonal" boolean, "isFromTracker" boolean)
    ), inserted AS (
      INSERT INTO positions (vehicle_id, at, lat, lon, speed_mph, heading, odometer, driver_id, is_personal, is_from_tracker)
      SELECT "vehicleId", at, lat, lon, "speedMph", heading, odometer, "driverId", "isPersonal", "isFromTracker" FROM uploaded
      ON CONFLICT DO NOTHING RETURNING vehicle_id, at
    )
    INSERT INTO pending_mileage
    SELECT (SELECT "companyId" FROM uploaded WHERE "vehicleId" = vehicle_id LIMIT 1), vehicle_id, min(at)
    FROM inserted GROUP BY vehicle_id`.execute(database);
}

/** A connection that read the list of partitions while one was being attached can keep the old list. */
async function insertIntoPartitions(database: Database, positions: UploadedPosition[]): Promise<void> {
  try {
    await insertPositions(database, positions);
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== NO_PARTITION_ERROR_CODE) throw error;
    // This changes nothing, but makes every connection read the table's definition again.
    await sql`ALTER TABLE ONLY positions ALTER at SET STATISTICS -1`.execute(database);
    await insertPositions(database, positions);
  }
}

/** Stores positions. Small uploads that were authenticated together share one INSERT and one commit. */
export class PositionWriter {
  private readonly storeBatchedPositions = createBatchedFunction(
    (uploads: UploadedPosition[][]) => this.storePositions(uploads.flat()),
    IMMEDIATE_BATCHING,
  );
  private readonly partitionedMonths = new Set<string>();
  private nextJobAtMs = 0;

  constructor(private readonly dependencies: ServerDependencies) {}

  /** Resolves after the commit. */
  async writePositions(positions: UploadedPosition[]): Promise<void> {
    if (positions.length <= MAX_SMALL_UPLOAD_SIZE) await this.storeBatchedPositions(positions);
    else await this.storePositions(positions);
  }

  private async storePositions(positions: UploadedPosition[]): Promise<void> {
    const { database, clock } = this.dependencies;
    const { startAt, endAt } = toTimeRange({
      startMs: clock.now() - MAX_POSITION_AGE_MS,
      endMs: clock.now() + MAX_POSITION_LEAD_MS,
    });
    const misdatedPositions = positions.filter(({ at }) => at < startAt || at > endAt);
    for (const chunk of splitIntoChunks(misdatedPositions, MAX_TELEMETRY_BATCH_SIZE)) {
      await database
        .insertInto('misdatedPositions')
        .values(chunk.map(({ companyId: _companyId, ...position }) => ({ ...position, isImplausible: true })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }

    const datedPositions = positions.filter(({ at }) => at >= startAt && at <= endAt);
    if (datedPositions.length === 0) return;
    await this.createPartitions(datedPositions);
    await insertIntoPartitions(database, datedPositions);
    await this.scheduleMileageJob();
  }

  private async createPartitions(positions: Position[]): Promise<void> {
    for (const { at } of positions) {
      const month = getMonth(at);
      if (this.partitionedMonths.has(month)) continue;
      await sql`SELECT create_position_partition(${at})`.execute(this.dependencies.database);
      this.partitionedMonths.add(month);
    }
  }

  /**
   * One job covers every position that is stored before it starts. It is not unique, because a job that is
   * already waiting can start before `nextJobAtMs`.
   */
  private async scheduleMileageJob(): Promise<void> {
    if (performance.now() < this.nextJobAtMs) return;
    this.nextJobAtMs = performance.now() + MILEAGE_JOB_DELAY_MS;
    await enqueueJob(this.dependencies.database, updateMileageJob, {}, { delayMs: MILEAGE_JOB_DELAY_MS });
  }
}
