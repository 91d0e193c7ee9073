import { RefusalError, resolveEdit, type RouteBody, type Trailer, type trailerRoutes } from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { requireRow } from '../../infrastructure/database/refusals';
import { findAsset, insertVehicle, lockVehicle, updateVehicle } from '../vehicles/queries';
import { assertVinNotArchived } from '../vehicles/saveVehicle';
import { findTrailerByNumber } from './queries';

/** The values of the columns that only a truck uses. */
const TRAILER_COLUMNS = {
  kind: 'trailer',
  baseJurisdiction: '',
  fuelType: 'diesel',
  isIftaQualified: false,
  deleted: false,
} as const;

export async function editTrailer(
  transaction: Database,
  companyId: string,
  trailerId: string,
  { original, ...fields }: RouteBody<typeof trailerRoutes.update>,
): Promise<Trailer> {
  const trailer = await lockVehicle(transaction, companyId, trailerId);
  if (trailer.kind !== 'trailer') throw new RefusalError('not_found', `trailer ${trailerId} does not exist`);
  const changes = resolveEdit(trailer, original, fields);
  if (changes.unitNumber && !trailer.deleted) {
    await transaction
      .deleteFrom('trailerUses')
      .where((where) => where.and({ companyId, trailerNumber: changes.unitNumber }))
      .execute();
    await transaction
      .updateTable('trailerUses')
      .set({ trailerNumber: changes.unitNumber })
      .where((where) => where.and({ companyId, trailerNumber: trailer.unitNumber }))
      .execute();
  }
  return updateVehicle(transaction, companyId, trailerId, { ...changes, isInFleet: true });
}

/** A trailer that drivers have already inspected under this number joins the fleet with its records. */
export async function createTrailer(
  transaction: Database,
  companyId: string,
  { id, ...fields }: RouteBody<typeof trailerRoutes.create>,
): Promise<Trailer> {
  const sameNumber = await findTrailerByNumber(transaction, companyId, fields.unitNumber);
  const existing = sameNumber?.isInFleet === false ? sameNumber : await findAsset(transaction, companyId, id);
  if (existing) return editTrailer(transaction, companyId, existing.id, fields);
  await assertVinNotArchived(transaction, companyId, fields.vin);
  return insertVehicle(transaction, { ...TRAILER_COLUMNS, ...fields, id, companyId });
}

/** Returns the id of the trailer that a report names. An unknown one is stored outside the fleet, to own its defects. */
export async function resolveTrailerId(
  transaction: Database,
  companyId: string,
  { id, unitNumber }: Pick<Trailer, 'id' | 'unitNumber'>,
): Promise<string> {
  if ((await findAsset(transaction, companyId, id))?.kind === 'trailer') return id;
  await transaction
    .insertInto('vehicles')
    .values({
      ...TRAILER_COLUMNS,
      id: crypto.randomUUID(),
      companyId,
      unitNumber,
      vin: '',
      plate: '',
      isInFleet: false,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return requireRow(await findTrailerByNumber(transaction, companyId, unitNumber), `trailer ${unitNumber}`).id;
}
