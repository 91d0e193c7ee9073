import { sql } from 'kysely';
import { IS_USE_OF_TRAILER } from '../../equipment/trailers/queries';
import { archiveAsset } from '../../equipment/vehicles/archiveAsset';
import { updateVehicle } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';

const HAS_RECORDS = sql<boolean>`(
  EXISTS (SELECT FROM duty_events WHERE vehicle_id = vehicles.id)
  OR EXISTS (SELECT FROM devices WHERE vehicle_id = vehicles.id)
  OR EXISTS (SELECT FROM defects WHERE vehicle_id = vehicles.id)
  OR EXISTS (SELECT FROM fuel_receipts WHERE company_id = vehicles.company_id AND vehicle_id = vehicles.id AND NOT deleted)
  OR EXISTS (SELECT FROM trailer_uses WHERE ${IS_USE_OF_TRAILER}))`;

/** Archives the import's trucks or trailers, apart from those that have records or devices. */
export async function undoAssetImport(transaction: Database, companyId: string, importId: string): Promise<number> {
  const assets = await transaction
    .selectFrom('vehicles')
    .select(['id', HAS_RECORDS.as('hasRecords')])
    .where((where) => where.and({ companyId, importId, deleted: false }))
    .execute();
  for (const { id, hasRecords } of assets) {
    if (hasRecords) await updateVehicle(transaction, companyId, id, { importId: null });
    else await archiveAsset(transaction, companyId, id);
  }
  return assets.filter(({ hasRecords }) => hasRecords).length;
}
