import {
  assertDateNotInFuture,
  assertNotInFuture,
  assertRecordedWhileActive,
  isEmptyObject,
  MAX_CLOCK_LEAD_MS,
  RefusalError,
  resolveEdit,
  toTimestamp,
  type FuelReceipt,
  type ReceiptFields,
  type receiptRoutes,
  type RouteBody,
} from '@dutyline/core';
import { getVehicle } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';
import { requireRow } from '../../infrastructure/database/refusals';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { insertNewReceipt, lockReceipt, updateReceipt } from './queries';

type ReceiptUpload = RouteBody<typeof receiptRoutes.save>;

function assertUnlocked({ id, isLocked }: FuelReceipt): void {
  if (isLocked) throw new RefusalError('quarter_filed', `receipt ${id} is part of a filed return`);
}

/** With `original`, only the fields that differ from it change. Without it, the later version replaces the earlier. */
async function editReceipt(
  transaction: Database,
  stored: FuelReceipt,
  original: ReceiptUpload['original'],
  fields: ReceiptFields,
  updatedAt: string,
): Promise<FuelReceipt> {
  if (!original && (updatedAt < stored.updatedAt || stored.deleted)) return stored;
  const changes = resolveEdit(stored, original, fields);
  if (isEmptyObject(changes)) return stored;
  if (stored.deleted) throw new RefusalError('edit_conflict', `receipt ${stored.id} has been deleted`);
  assertUnlocked(stored);
  const latestUpdateAt = updatedAt > stored.updatedAt ? updatedAt : stored.updatedAt;
  return updateReceipt(transaction, stored.id, { ...changes, updatedAt: latestUpdateAt });
}

/** Rounds as the columns do, so that an uploaded value can be compared with a stored one. */
function roundQuantities(fields: ReceiptFields): ReceiptFields {
  return { ...fields, gallons: Number(fields.gallons.toFixed(3)), amount: Number(fields.amount.toFixed(2)) };
}

/** Adds a receipt, or edits the one with its id. */
export function storeReceipt(
  { database, clock }: ServerDependencies,
  caller: UserCaller,
  upload: ReceiptUpload,
): Promise<FuelReceipt> {
  const { id, original, updatedAt = toTimestamp(clock.now()), ...body } = upload;
  const { companyId, user } = caller;
  return database.transaction().execute(async (transaction) => {
    assertNotInFuture(updatedAt, clock.now());
    assertDateNotInFuture(body.date, clock.now() + MAX_CLOCK_LEAD_MS);
    assertRecordedWhileActive(updatedAt, user.deactivatedAt);
    const vehicle = await getVehicle(transaction, companyId, body.vehicleId);
    const fields = roundQuantities({ ...body, fuelType: body.fuelType ?? vehicle.fuelType });
    const inserted = await insertNewReceipt(transaction, { ...fields, id, updatedAt, companyId, purchaserId: user.id });
    if (inserted) return inserted;

    const stored = await lockReceipt(transaction, caller, id);
    if (!stored) throw new RefusalError('id_in_use', `id ${id} belongs to another user's receipt`);
    return editReceipt(transaction, stored, original && roundQuantities(original), fields, updatedAt);
  });
}

export function deleteReceipt(
  { database, clock }: ServerDependencies,
  caller: UserCaller,
  id: string,
): Promise<FuelReceipt> {
  return database.transaction().execute(async (transaction) => {
    assertUnlocked(requireRow(await lockReceipt(transaction, caller, id), `receipt ${id}`));
    return updateReceipt(transaction, id, { deleted: true, updatedAt: toTimestamp(clock.now()) });
  });
}
