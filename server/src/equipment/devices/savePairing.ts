import { canManage, RefusalError, type Pairing } from '@dutyline/core';
import { signDeviceToken } from '../../accounts/credentials/tokens';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { lockVehicle } from '../vehicles/queries';
import { findPairedDevice, insertDevice, updateDevice } from './queries';

/** Pairs a device and returns its token. A repeat returns the existing device, with any corrected value. */
export async function savePairing(
  dependencies: ServerDependencies,
  { companyId, user }: UserCaller,
  pairing: Pairing,
): Promise<{ id: string; token: string }> {
  if (pairing.type !== 'eld' && !canManage(user.role))
    throw new RefusalError('forbidden', `a driver can pair only type eld, received ${pairing.type}`);
  const device = await dependencies.database.transaction().execute(async (transaction) => {
    await lockVehicle(transaction, companyId, pairing.vehicleId);
    const existing = await findPairedDevice(transaction, pairing);
    if (!existing) return insertDevice(transaction, { ...pairing, companyId });
    return updateDevice(transaction, companyId, existing.id, {
      serial: pairing.serial,
      bleId: pairing.bleId ?? existing.bleId,
      name: pairing.name || existing.name,
    });
  });
  return { id: device.id, token: signDeviceToken(dependencies, device) };
}
