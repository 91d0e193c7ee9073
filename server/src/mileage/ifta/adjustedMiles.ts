import {
  allocateGapMiles,
  getQuarter,
  groupBy,
  type MileageAdjustment,
  type MileageGap,
  type UnallocatedMiles,
} from '@dutyline/core';
import { sql } from 'kysely';
import { isOnIftaDate } from '../../equipment/vehicles/iftaMembership';
import type { Database } from '../../infrastructure/database/connection';

/** Lists each gap that quarters share, and for each truck and quarter the sum of the other miles without GPS. */
async function listGaps(database: Database, companyId: string): Promise<(MileageGap & { vehicleId: string })[]> {
  const isOfCompany = sql`vehicle_id IN (SELECT id FROM vehicles WHERE company_id = ${companyId})`;
  const { rows } = await sql<MileageGap & { vehicleId: string }>`
    WITH shared_gaps AS (
      SELECT vehicle_id, first_date, last_date, miles FROM mileage_notes
      WHERE kind = 'sharedGap' AND ${isOfCompany} AND ${isOnIftaDate('mileage_notes', companyId)}
    ), other_gaps AS (
      SELECT vehicle_id, date, sum(miles) AS miles FROM (
        SELECT vehicle_id, date, miles FROM daily_mileage
        WHERE jurisdiction = '' AND ${isOfCompany} AND ${isOnIftaDate('daily_mileage', companyId)}
        UNION ALL
        SELECT vehicle_id, last_date, -miles FROM shared_gaps
      ) AS parts GROUP BY vehicle_id, date HAVING sum(miles) > 0.001
    )
    SELECT * FROM shared_gaps
    UNION ALL
    SELECT vehicle_id, min(date), max(date), sum(miles) FROM other_gaps GROUP BY vehicle_id, date_trunc('quarter', date)
    ORDER BY first_date, vehicle_id`.execute(database);
  return rows;
}

/** Returns a quarter's adjustments with the miles that count, and the miles without GPS that are left to allocate. */
export async function readAdjustedMiles(
  database: Database,
  companyId: string,
  quarter: string,
): Promise<{ adjustments: MileageAdjustment[]; unallocatedMiles: UnallocatedMiles[] }> {
  const allAdjustments = await database
    .selectFrom('mileageAdjustments')
    .selectAll()
    .where('companyId', '=', companyId)
    .where(isOnIftaDate('mileage_adjustments', companyId))
    .orderBy('date')
    .orderBy('id')
    .execute();
  const allocations = allAdjustments.filter(({ kind }) => kind === 'allocation');
  const allocationsByVehicleId = groupBy(allocations, ({ vehicleId }) => vehicleId);

  const adjustments: MileageAdjustment[] = allAdjustments.filter(
    ({ kind, date }) => kind !== 'allocation' && getQuarter(date) === quarter,
  );
  const unallocatedMiles: UnallocatedMiles[] = [];
  for (const [vehicleId, gaps] of groupBy(await listGaps(database, companyId), (gap) => gap.vehicleId)) {
    const result = allocateGapMiles(gaps, allocationsByVehicleId.get(vehicleId) ?? [], quarter);
    adjustments.push(...result.allocations);
    unallocatedMiles.push(...result.remainders.map((remainder) => ({ ...remainder, vehicleId })));
  }
  return { adjustments, unallocatedMiles };
}
