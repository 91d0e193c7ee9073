import {
  getQuarter,
  getQuarterRange,
  RefusalError,
  sumBy,
  type IftaReport,
  type MileageAdjustment,
} from '@dutyline/core';
import { sql, type RawBuilder } from 'kysely';
import { getVehicle, lockVehicle } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';
import { requireRow } from '../../infrastructure/database/refusals';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { completeMileage } from '../tracks/awaitMileage';

export function isAdjustmentInQuarter(companyId: string, quarter: string): RawBuilder<boolean> {
  const { firstDate, lastDate } = getQuarterRange(quarter);
  return sql`company_id = ${companyId} AND date BETWEEN ${firstDate} AND ${lastDate}`;
}

export function listAdjustments(
  database: Database,
  companyId: string,
  quarter: string,
): Promise<IftaReport['adjustments']> {
  return database
    .selectFrom('mileageAdjustments')
    .selectAll()
    .where(isAdjustmentInQuarter(companyId, quarter))
    .orderBy('date')
    .execute();
}

/** Deletes the adjustment with `id`, if it exists, and returns it. Throws if a filed return counts it. */
async function deleteUnlockedAdjustment(
  transaction: Database,
  companyId: string,
  id: string,
): Promise<MileageAdjustment | undefined> {
  const adjustment = await transaction
    .deleteFrom('mileageAdjustments')
    .where((where) => where.and({ id, companyId }))
    .returningAll()
    .executeTakeFirst();
  if (adjustment?.isLocked) throw new RefusalError('quarter_filed', `adjustment ${id} is part of a filed return`);
  return adjustment;
}

async function assertExemptMilesDriven(
  transaction: Database,
  companyId: string,
  { vehicleId, jurisdiction, date }: MileageAdjustment,
): Promise<void> {
  const { firstDate, lastDate } = getQuarterRange(getQuarter(date));
  const isInScope = sql<boolean>`vehicle_id = ${vehicleId} AND jurisdiction = ${jurisdiction} AND date BETWEEN ${firstDate} AND ${lastDate}`;
  const recordedDays = await transaction.selectFrom('dailyMileage').select('miles').where(isInScope).execute();
  const adjustments = await transaction
    .selectFrom('mileageAdjustments')
    .select(['kind', 'miles'])
    .where(isInScope)
    .execute();

  const exemptions = adjustments.filter(({ kind }) => kind === 'exemption');
  const additions = adjustments.filter(({ kind }) => kind !== 'exemption');
  const exemptMiles = Math.round(sumBy(exemptions, ({ miles }) => miles));
  const drivenMiles = Math.round(sumBy([...recordedDays, ...additions], ({ miles }) => miles));
  if (exemptMiles > drivenMiles)
    throw new RefusalError(
      'exempt_miles_too_high',
      `${exemptMiles} exempt miles exceed the ${drivenMiles} miles of vehicle ${vehicleId} in ${jurisdiction}`,
    );
}

/** A repeat with the same id replaces the values, so that a correction after a lost response holds. */
export async function saveAdjustment(
  dependencies: ServerDependencies,
  companyId: string,
  adjustment: MileageAdjustment,
): Promise<void> {
  const { database } = dependencies;
  await getVehicle(database, companyId, adjustment.vehicleId);
  await completeMileage(dependencies, companyId);
  await database.transaction().execute(async (transaction) => {
    await lockVehicle(transaction, companyId, adjustment.vehicleId);
    await deleteUnlockedAdjustment(transaction, companyId, adjustment.id);
    await transaction
      .insertInto('mileageAdjustments')
      .values({ ...adjustment, companyId })
      .execute();
    if (adjustment.kind === 'exemption') await assertExemptMilesDriven(transaction, companyId, adjustment);
  });
}

export function deleteAdjustment(database: Database, companyId: string, id: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    requireRow(await deleteUnlockedAdjustment(transaction, companyId, id), `adjustment ${id}`);
  });
}
