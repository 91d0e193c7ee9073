import type { Database } from '../../infrastructure/database/connection';
import { notifyUserById } from '../../notifications/notifyUsers';
import { findAssetDriverId } from '../assignments/findAssetDriverId';
import { lockVehicle, updateVehicle } from './queries';

/** Archives a truck or a trailer, unpairs its devices, and tells the driver who has it. */
export async function archiveAsset(transaction: Database, companyId: string, assetId: string): Promise<void> {
  const asset = await lockVehicle(transaction, companyId, assetId);
  if (asset.deleted) return;
  await updateVehicle(transaction, companyId, assetId, { deleted: true });
  await transaction
    .updateTable('devices')
    .set({ isPaired: false })
    .where('vehicleId', '=', assetId)
    .where('isPaired', '=', true)
    .execute();
  await transaction.updateTable('serviceSchedules').set({ state: 'ok' }).where('vehicleId', '=', assetId).execute();
  await notifyUserById(transaction, companyId, await findAssetDriverId(transaction, companyId, asset), {
    key: 'assetArchived',
    values: { asset },
    deduplicationKey: crypto.randomUUID(),
    subject: { kind: 'ownEquipment', id: assetId },
  });
}
