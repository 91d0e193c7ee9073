import type { Asset, SkipReason, TrailerFields } from '@dutyline/core';
import type { AssetRow } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';
import { normalizeIdentifier } from '../../infrastructure/table-files/cellValues';

/** Knows the numbers and VINs that are taken, in the fleet and in the earlier rows of a file. */
export class AssetRegistry {
  private readonly vinByNumber = new Map<string, string>();
  private readonly reasonByVin = new Map<string, SkipReason>();
  private readonly undoneIdByVin = new Map<string, string>();

  constructor(assets: (AssetRow & { undoneAt: string | null })[], kind: Asset['kind']) {
    for (const { id, vin, undoneAt } of assets.filter(
      (asset) => asset.deleted && asset.vin !== '' && asset.kind === kind,
    )) {
      if (undoneAt) this.undoneIdByVin.set(vin, id);
    }
    for (const { vin } of assets.filter((asset) => asset.deleted && !this.undoneIdByVin.has(asset.vin)))
      this.reasonByVin.set(vin, 'vin_archived');
    for (const asset of assets.filter(({ deleted, isInFleet }) => !deleted && isInFleet)) {
      this.reasonByVin.set(asset.vin, 'vin_in_use');
      if (asset.kind === kind) this.vinByNumber.set(normalizeIdentifier(asset.unitNumber), asset.vin);
    }
  }

  /** Takes the number and the VIN, or returns why it cannot. */
  reserveAsset({ unitNumber, vin }: TrailerFields): SkipReason | undefined {
    const numberKey = normalizeIdentifier(unitNumber);
    const knownVin = this.vinByNumber.get(numberKey);
    if (knownVin !== undefined) {
      const canBeSameAsset = knownVin === vin || knownVin === '' || vin === '';
      return canBeSameAsset ? 'already_exists' : 'number_in_use';
    }
    const reason = vin === '' ? undefined : this.reasonByVin.get(vin);
    if (reason) return reason;

    this.vinByNumber.set(numberKey, vin);
    this.reasonByVin.set(vin, 'vin_in_use');
    return undefined;
  }

  /** Finds the asset that an undone import left in the archive. Importing its VIN again restores it. */
  findUndoneId(vin: string): string | undefined {
    return this.undoneIdByVin.get(vin);
  }
}

export async function loadAssetRegistry(
  database: Database,
  companyId: string,
  kind: Asset['kind'],
): Promise<AssetRegistry> {
  const assets = await database
    .selectFrom('vehicles')
    .leftJoin('tableImports', 'tableImports.id', 'importId')
    .selectAll('vehicles')
    .select('undoneAt')
    .where('vehicles.companyId', '=', companyId)
    .execute();
  return new AssetRegistry(assets, kind);
}
