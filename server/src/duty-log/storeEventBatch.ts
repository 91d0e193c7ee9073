import {
  idSchema,
  partitionRecords,
  RefusalError,
  toTimestamp,
  validateUploadedEvent,
  type BatchResult,
  type dutyLogRoutes,
  type RouteRequest,
} from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { ServerDependencies } from '../dependencies';
import { updateUser, type UserRow } from '../users/queries';
import { filterCompanyVehicleIds } from '../vehicles/queries';
import { changeDriverLog } from './changeDriverLog';
import { filterStoredEventIds, insertEvents } from './eventQueries';
import type { SyncWatermarkTable } from './tables';

type EventBatch = RouteRequest<typeof dutyLogRoutes.uploadEvents>['body'];

async function advanceWatermark(database: Database, watermark: SyncWatermarkTable): Promise<void> {
  await database
    .insertInto('syncWatermarks')
    .values(watermark)
    .onConflict((conflict) =>
      conflict
        .columns(['driverId', 'installationId'])
        .doUpdateSet({ watermarkAt: sql`greatest(sync_watermarks.watermark_at, excluded.watermark_at)` }),
    )
    .execute();
}

export async function storeEventBatch(
  dependencies: ServerDependencies,
  { id: driverId, companyId, deactivatedAt }: UserRow,
  batch: EventBatch,
): Promise<BatchResult> {
  const nowMs = dependencies.clock.now();
  const namedVehicleIds = batch.events.flatMap((record) => idSchema.safeParse(record.vehicleId).data ?? []);
  const vehicleIds = await filterCompanyVehicleIds(dependencies.database, companyId, namedVehicleIds);
  const validated = partitionRecords(batch.events, (record) =>
    validateUploadedEvent(record, { driverId, deactivatedAt, vehicleIds, nowMs }),
  );

  const storedIds = await changeDriverLog(dependencies, driverId, async ({ transaction, revision }) => {
    await insertEvents(transaction, companyId, revision, validated.valid);
    const watermarkAt = toTimestamp(Math.min(Date.parse(batch.syncWatermarkAt), nowMs));
    await advanceWatermark(transaction, { driverId, installationId: batch.installationId, watermarkAt });
    await updateUser(transaction, driverId, { lastSyncedAt: toTimestamp(nowMs) });
    return filterStoredEventIds(
      transaction,
      companyId,
      driverId,
      validated.valid.map((event) => event.id),
    );
  });

  const stored = partitionRecords(validated.valid, ({ id }) => {
    if (!storedIds.has(id)) throw new RefusalError('id_in_use', `id ${id} belongs to an event of another log`);
    return id;
  });
  return { acceptedIds: stored.valid, refused: [...validated.refused, ...stored.refused] };
}
