import { getQuarterRange, type IftaReport } from '@dutyline/core';
import { sql } from 'kysely';
import { isOnIftaDate } from '../../equipment/vehicles/iftaMembership';
import type { Database } from '../../infrastructure/database/connection';

/** Fewer are the miles since an odometer's last step. */
const MIN_ESTIMATED_MILES = 2;

export async function listEstimatedMiles(
  database: Database,
  companyId: string,
  quarter: string,
): Promise<IftaReport['estimatedMiles']> {
  const { firstDate, lastDate } = getQuarterRange(quarter);
  const { rows } = await sql<IftaReport['estimatedMiles'][number]>`
    SELECT vehicle_id, round(sum(estimated_miles)) AS miles FROM daily_mileage JOIN vehicles ON vehicles.id = vehicle_id
    WHERE company_id = ${companyId} AND date BETWEEN ${firstDate} AND ${lastDate} AND estimated_miles != 0
      AND ${isOnIftaDate('daily_mileage', companyId)}
    GROUP BY vehicle_id HAVING sum(estimated_miles) >= ${MIN_ESTIMATED_MILES} ORDER BY miles DESC`.execute(database);
  return rows;
}

/** Lists each truck's last odometer jump of the quarter. */
export function listOdometerJumps(
  database: Database,
  companyId: string,
  quarter: string,
): Promise<IftaReport['odometerJumps']> {
  const { firstDate, lastDate } = getQuarterRange(quarter);
  return database
    .selectFrom('mileageNotes')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .distinctOn('vehicleId')
    .select(['vehicleId', 'lastDate as date', 'miles'])
    .where('companyId', '=', companyId)
    .where('mileageNotes.kind', '=', 'odometerJump')
    .where('lastDate', '>=', firstDate)
    .where('firstDate', '<=', lastDate)
    .where(isOnIftaDate('mileage_notes', companyId))
    .orderBy('vehicleId')
    .orderBy('at', 'desc')
    .execute();
}
