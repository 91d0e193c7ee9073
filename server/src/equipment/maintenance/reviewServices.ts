import {
  evaluateService,
  getLogDate,
  type Asset,
  type Maintenance,
  type MeterReading,
  type ScheduledService,
  type ServiceStatus,
} from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { Job } from '../../infrastructure/jobs/jobQueue';
import { notifyManagers } from '../../notifications/notifyUsers';
import { findAssetDriverId } from '../assignments/findAssetDriverId';
import { getAsset } from '../vehicles/queries';
import { listSchedules, listServiceRecords, readMeters, type StoredSchedule } from './queries';

const UNKNOWN_METERS: MeterReading = { odometer: null, engineHours: null };

async function saveServiceState(
  database: Database,
  { companyId, id, vehicleId, name, lastService }: StoredSchedule,
  state: ServiceStatus['state'],
): Promise<void> {
  if (state !== 'ok') {
    await notifyManagers(database, companyId, {
      key: state === 'overdue' ? 'serviceOverdue' : 'serviceDueSoon',
      values: { asset: await getAsset(database, companyId, vehicleId), name },
      deduplicationKey: `${id}_${lastService.date}_${state}`,
      subject: { kind: 'service', id },
    });
  }
  await database
    .updateTable('serviceSchedules')
    .set({ state })
    .where((where) => where.and({ companyId, id }))
    .execute();
}

/** Evaluates the services of a company or of one asset. It stores each changed state, and tells the managers. */
export async function reviewServices(
  { database, clock }: ServerDependencies,
  companyId: string,
  asset?: Asset,
): Promise<ScheduledService[]> {
  const schedules = await listSchedules(database, companyId, asset?.id);
  const metersById = await readMeters(
    database,
    schedules.map(({ vehicleId }) => vehicleId),
  );
  const services: ScheduledService[] = [];
  for (const schedule of schedules) {
    const meters = metersById.get(schedule.vehicleId) ?? UNKNOWN_METERS;
    const status = evaluateService(schedule, { ...meters, date: getLogDate(clock.now(), schedule.timezone) });
    if (status.state !== schedule.state && !asset?.deleted) await saveServiceState(database, schedule, status.state);
    services.push({ ...schedule, ...status });
  }
  return services;
}

export async function readMaintenance(
  dependencies: ServerDependencies,
  companyId: string,
  asset: Asset,
): Promise<Maintenance> {
  const { database } = dependencies;
  return {
    ...((await readMeters(database, [asset.id])).get(asset.id) ?? UNKNOWN_METERS),
    driverId: asset.deleted ? null : await findAssetDriverId(database, companyId, asset),
    services: await reviewServices(dependencies, companyId, asset),
    records: await listServiceRecords(database, asset.id),
  };
}

export const reviewServicesJob: Job<unknown> = {
  name: 'reviewServices',
  maxAttemptCount: 1,
  async run(dependencies) {
    const companies = await dependencies.database
      .selectFrom('serviceSchedules')
      .select('companyId')
      .distinct()
      .execute();
    for (const { companyId } of companies) await reviewServices(dependencies, companyId);
  },
};
