import {
  assertAcceptedAfterDeactivation,
  partitionRecords,
  RefusalError,
  toTimestamp,
  validateUploadedEvent,
  type BatchResult,
  type DutyEvent,
  type dutyLogRoutes,
  type RouteRequest,
} from '@dutyline/core';
import { sql } from 'kysely';
import { markUserSynced } from '../../accounts/users/queries';
import { updateTrailerUses } from '../../equipment/assignments/updateTrailerUses';
import { filterWritableVehicleIds } from '../../equipment/vehicles/access';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { assertDeviceType, type Caller } from '../../infrastructure/http/callers';
import { checkNewDrives } from '../../safety/dvirs/announceUnsafeDriving';
import { deactivateFutureEvents } from '../derived-records/deactivateFutureEvents';
import { updateDerivedRecords } from '../derived-records/updateDerivedRecords';
import { changeDriverLog, type LogTransaction } from '../duty-log/changeDriverLog';
import { filterStoredEventIds, insertEvents, listDriverEvents } from '../duty-log/eventQueries';
import { replanImportsAround } from '../log-imports/importedEvents';
import { announceMalfunctions } from '../malfunctions/announceMalfunctions';
import { storeUnassignedEvents } from '../unassigned-drives/queries';
import { MAX_WATERMARK_LEAD_MS } from '../violations/updateViolations';

type EventBatch = RouteRequest<typeof dutyLogRoutes.uploadEvents>['body'];

async function advanceWatermark(
  { transaction, driver, nowMs }: LogTransaction,
  { installationId, syncWatermarkAt }: EventBatch,
): Promise<void> {
  const watermarkAt = toTimestamp(Math.min(Date.parse(syncWatermarkAt), nowMs + MAX_WATERMARK_LEAD_MS));
  await transaction
    .insertInto('syncWatermarks')
    .values({ driverId: driver.id, installationId, watermarkAt })
    .onConflict((conflict) =>
      conflict
        .columns(['driverId', 'installationId'])
        .doUpdateSet({ watermarkAt: sql`greatest(sync_watermarks.watermark_at, excluded.watermark_at)` }),
    )
    .execute();
}

async function storeDriverEvents(log: LogTransaction, batch: EventBatch, events: DutyEvent[]): Promise<void> {
  const { transaction, driver, revision, nowMs } = log;
  const newEvents = await insertEvents(transaction, driver.companyId, revision, events);
  await advanceWatermark(log, batch);
  await markUserSynced(transaction, driver.id, toTimestamp(nowMs));
  const futureEvents = await deactivateFutureEvents(log, newEvents);
  const reimportedEvents = await replanImportsAround(log, newEvents);
  await updateDerivedRecords(log, [...newEvents, ...futureEvents, ...reimportedEvents]);
  await announceMalfunctions(transaction, driver.companyId, newEvents);
  await updateTrailerUses(transaction, driver, newEvents);
  await checkNewDrives(transaction, driver.companyId, newEvents);
}

async function partitionByDeactivation(
  { database, clock }: ServerDependencies,
  driver: UserRow | null,
  events: DutyEvent[],
): Promise<{ valid: DutyEvent[]; refused: BatchResult['refused'] }> {
  if (!driver?.deactivatedAt) return { valid: events, refused: [] };
  const { deactivatedAt } = driver;
  const log = await listDriverEvents(database, driver.id, { startMs: Date.parse(deactivatedAt), endMs: clock.now() });
  return partitionRecords(events, (event) => {
    assertAcceptedAfterDeactivation(event, log, deactivatedAt);
    log.push(event);
    return event;
  });
}

/** Stores a driver's events, or the unassigned events of an ELD unit. */
export async function storeEventBatch(
  dependencies: ServerDependencies,
  caller: Caller,
  batch: EventBatch,
): Promise<BatchResult> {
  const { database, clock } = dependencies;
  assertDeviceType(caller, ['eld']);
  const driver = caller.kind === 'device' ? null : caller.user;
  const context = {
    driverId: driver?.id ?? null,
    vehicleIds: await filterWritableVehicleIds(
      database,
      caller,
      batch.events.map((record) => record.vehicleId),
    ),
    nowMs: clock.now(),
  };
  const validation = partitionRecords(batch.events, (record) => validateUploadedEvent(record, context));
  const { valid: events, refused } = await partitionByDeactivation(dependencies, driver, validation.valid);

  if (driver) await changeDriverLog(dependencies, driver.id, (log) => storeDriverEvents(log, batch, events));
  else
    await database.transaction().execute((transaction) => storeUnassignedEvents(transaction, caller.companyId, events));

  const storedIds = await filterStoredEventIds(
    database,
    caller.companyId,
    context.driverId,
    events.map((event) => event.id),
  );
  const stored = partitionRecords(events, ({ id }) => {
    if (!storedIds.has(id)) throw new RefusalError('id_in_use', `id ${id} belongs to an event of another log`);
    return id;
  });
  return { acceptedIds: stored.valid, refused: [...validation.refused, ...refused, ...stored.refused] };
}
