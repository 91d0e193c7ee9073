import {
  canManage,
  isSameDevice,
  RefusalError,
  TRAILER_DEVICE_TYPES,
  type Asset,
  type deviceRoutes,
  type Pairing,
  type RouteBody,
} from '@dutyline/core';
import { signDeviceToken } from '../../accounts/credentials/tokens';
import type { Database } from '../../infrastructure/database/connection';
import { requireRow } from '../../infrastructure/database/refusals';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { lockVehicle } from '../vehicles/queries';
import { findPairedDevice, insertDevice, updateDevice } from './queries';

function assertPairable(asset: Asset, { type }: Pairing): void {
  if (asset.deleted) throw new RefusalError('vehicle_archived', `vehicle ${asset.id} is archived`);
  if (asset.kind === 'trailer' && !TRAILER_DEVICE_TYPES.includes(type))
    throw new RefusalError(
      'invalid_request',
      `type must be ${TRAILER_DEVICE_TYPES.join(' or ')} for a trailer, received ${type}`,
    );
}

/** Its earlier records stay with the vehicle that had it. */
async function unpairFromOtherVehicles(
  transaction: Database,
  companyId: string,
  pairing: Pairing,
  allowsMove: boolean,
): Promise<void> {
  const devices = await transaction
    .selectFrom('devices')
    .select(['id', 'vehicleId', 'type', 'serial', 'bleId'])
    .where((where) => where.and({ companyId, type: pairing.type, isPaired: true }))
    .where('vehicleId', '!=', pairing.vehicleId)
    .execute();
  for (const { id, vehicleId } of devices.filter((device) => isSameDevice(device, pairing))) {
    if (!allowsMove) throw new RefusalError('device_in_use', `serial is paired with vehicle ${vehicleId}`);
    await updateDevice(transaction, companyId, id, { isPaired: false });
  }
}

/** Pairs a device and returns its token. A repeat returns the existing device, with any corrected value. */
export async function savePairing(
  dependencies: ServerDependencies,
  caller: UserCaller,
  { allowsMove, ...pairing }: RouteBody<typeof deviceRoutes.pair>,
): Promise<{ id: string; token: string }> {
  const { companyId, user } = caller;
  if (pairing.type !== 'eld' && !canManage(user.role))
    throw new RefusalError('forbidden', `a driver can pair only type eld, received ${pairing.type}`);
  const device = await dependencies.database.transaction().execute(async (transaction) => {
    assertPairable(await lockVehicle(transaction, companyId, pairing.vehicleId), pairing);
    await unpairFromOtherVehicles(transaction, companyId, pairing, allowsMove);
    const existing = await findPairedDevice(transaction, pairing);
    if (!existing) return insertDevice(transaction, { ...pairing, companyId });
    return updateDevice(transaction, companyId, existing.id, {
      serial: pairing.serial,
      bleId: pairing.bleId ?? existing.bleId,
      name: pairing.name || existing.name,
    });
  });
  return { id: device.id, token: signDeviceToken(dependencies, device, caller) };
}

export async function renewUnitToken(
  dependencies: ServerDependencies,
  caller: UserCaller,
  { vehicleId, serial }: RouteBody<typeof deviceRoutes.renewUnitToken>,
): Promise<{ token: string }> {
  const device = await dependencies.database
    .updateTable('devices')
    .set({ refusedAt: null })
    .where((where) => where.and({ companyId: caller.companyId, vehicleId, serial, type: 'eld', isPaired: true }))
    .returningAll()
    .executeTakeFirst();
  return {
    token: signDeviceToken(dependencies, requireRow(device, `a paired unit with the serial ${serial}`), caller),
  };
}
