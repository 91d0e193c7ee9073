import {
  assertDateNotInFuture,
  getFullName,
  parseOrRefuse,
  serviceScheduleSchema,
  type NewServiceRecord,
  type ServiceSchedule,
  type User,
} from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { requireRow } from '../../infrastructure/database/refusals';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { getAsset } from '../vehicles/queries';
import { listSchedules } from './queries';
import { reviewServices } from './reviewServices';

export async function saveSchedule(
  dependencies: ServerDependencies,
  companyId: string,
  schedule: ServiceSchedule,
): Promise<void> {
  const { database } = dependencies;
  const asset = await getAsset(database, companyId, schedule.vehicleId);
  assertDateNotInFuture(schedule.lastService.date, dependencies.clock.now());
  await database
    .insertInto('serviceSchedules')
    .values({ ...schedule, companyId })
    .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(schedule))
    .execute();
  await reviewServices(dependencies, companyId, asset);
}

export function deleteSchedule(database: Database, companyId: string, id: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    // Unlike the deletion, this update reaches the managers' feed.
    const schedule = await transaction
      .updateTable('serviceSchedules')
      .set({ state: 'ok' })
      .where((where) => where.and({ companyId, id }))
      .returning('id')
      .executeTakeFirst();
    requireRow(schedule, `service schedule ${id}`);
    await transaction
      .deleteFrom('serviceSchedules')
      .where((where) => where.and({ companyId, id }))
      .execute();
  });
}

export async function saveServiceRecord(
  dependencies: ServerDependencies,
  user: User,
  record: NewServiceRecord,
): Promise<void> {
  const { database } = dependencies;
  const { companyId } = user;
  const asset = await getAsset(database, companyId, record.vehicleId);
  assertDateNotInFuture(record.date, dependencies.clock.now());
  const schedule = (await listSchedules(database, companyId, asset.id)).find(({ id }) => id === record.scheduleId);
  // The next service is counted from this record, so it needs the readings that the intervals use.
  if (schedule) parseOrRefuse(serviceScheduleSchema, { ...schedule, lastService: record });
  const row = { ...record, companyId, recordedBy: getFullName(user) };
  await database
    .insertInto('serviceRecords')
    .values(row)
    .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(row))
    .execute();
  await reviewServices(dependencies, companyId, asset);
}

export async function deleteServiceRecord(
  dependencies: ServerDependencies,
  companyId: string,
  id: string,
): Promise<void> {
  const { database } = dependencies;
  const record = await database
    .deleteFrom('serviceRecords')
    .where((where) => where.and({ companyId, id, defectId: null }))
    .returning('vehicleId')
    .executeTakeFirst();
  const { vehicleId } = requireRow(record, `service record ${id}`);
  await reviewServices(dependencies, companyId, await getAsset(database, companyId, vehicleId));
}
