import type { MileageAdjustment } from '@dutyline/core';
import { getVehicle } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';
import { requireRow } from '../../infrastructure/database/refusals';

/** A repeat with the same id replaces the values, so that a correction after a lost response holds. */
export async function saveAdjustment(
  database: Database,
  companyId: string,
  adjustment: MileageAdjustment,
): Promise<void> {
  await getVehicle(database, companyId, adjustment.vehicleId);
  await database
    .insertInto('mileageAdjustments')
    .values({ ...adjustment, companyId })
    .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(adjustment))
    .execute();
}

export async function deleteAdjustment(database: Database, companyId: string, id: string): Promise<void> {
  const row = await database
    .deleteFrom('mileageAdjustments')
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .returning('id')
    .executeTakeFirst();
  requireRow(row, `adjustment ${id}`);
}
