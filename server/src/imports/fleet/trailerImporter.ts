import { trailerFieldsSchema, type ImportRow, type SkippedRow } from '@dutyline/core';
import { createTrailer } from '../../equipment/trailers/saveTrailer';
import { updateVehicle } from '../../equipment/vehicles/queries';
import type { ImportContext, Importer, ImportPlan } from '../columns/Importer';
import { isSkipped, partitionResults, type MappedRow, type MappedTable } from '../columns/MappedRow';
import { loadAssetRegistry, type AssetRegistry } from './AssetRegistry';
import { ASSET_HEADERS, readAssetFields, UNIT_HEADERS } from './assetRows';
import { isInactiveStatus } from './fleetWords';
import { undoAssetImport } from './undoAssetImport';

function readTrailer(row: MappedRow, registry: AssetRegistry): (ImportRow & { kind: 'trailer' }) | SkippedRow {
  const fields = readAssetFields(row, 'trailer', trailerFieldsSchema);
  if (isSkipped(fields)) return fields;
  const conflict = registry.reserveAsset(fields);
  return conflict ? row.buildSkip(conflict) : { kind: 'trailer', lineNumber: row.lineNumber, fields, warnings: [] };
}

async function planTrailerImport(
  table: MappedTable,
  { database, caller: { companyId } }: ImportContext,
): Promise<ImportPlan> {
  const registry = await loadAssetRegistry(database, companyId, 'trailer');
  const { items: rows, skippedRows } = partitionResults(table.rows.map((row) => readTrailer(row, registry)));
  const saveRows = async (importId: string): Promise<void> => {
    for (const { fields } of rows) {
      const { id } = await createTrailer(database, companyId, {
        ...fields,
        id: registry.findUndoneId(fields.vin) ?? crypto.randomUUID(),
      });
      await updateVehicle(database, companyId, id, { importId, deleted: false });
    }
  };
  return { rows, skippedRows, saveRows };
}

export const trailerImporter: Importer = {
  headersByField: {
    ...ASSET_HEADERS,
    unitNumber: ['trailer', 'trailers', 'trailername', ...UNIT_HEADERS, 'trailerid'],
  },
  requiredFields: [['unitNumber']],
  isSignificantCell: (text) => isInactiveStatus(text) || /^(truck|tractor)$/i.test(text),
  planImport: planTrailerImport,
  undoImport: undoAssetImport,
};
