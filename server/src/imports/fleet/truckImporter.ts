import {
  hasValidCheckDigit,
  trailerFieldsSchema,
  vehicleFieldsSchema,
  type ImportOptions,
  type ImportRow,
  type SkippedRow,
} from '@dutyline/core';
import { insertVehicle, updateVehicle } from '../../equipment/vehicles/queries';
import { parseBoolean, parseJurisdiction } from '../../infrastructure/table-files/cellValues';
import type { ImportContext, Importer, ImportPlan } from '../columns/Importer';
import { isSkipped, partitionResults, type MappedRow, type MappedTable } from '../columns/MappedRow';
import { loadAssetRegistry, type AssetRegistry } from './AssetRegistry';
import { ASSET_HEADERS, readAssetFields, UNIT_HEADERS } from './assetRows';
import { isInactiveStatus, parseFuelType } from './fleetWords';
import { undoAssetImport } from './undoAssetImport';

type TruckRow = ImportRow & { kind: 'truck' };

/** Other providers' lists often have no plate. */
const identitySchema = trailerFieldsSchema.extend(vehicleFieldsSchema.pick({ unitNumber: true, vin: true }).shape);

function readTruck(
  row: MappedRow,
  registry: AssetRegistry,
  { defaultJurisdiction }: ImportOptions,
): TruckRow | SkippedRow {
  const identity = readAssetFields(row, 'truck', identitySchema);
  if (isSkipped(identity)) return identity;

  const jurisdictionText = row.getText('jurisdiction') || defaultJurisdiction;
  if (!jurisdictionText) return row.buildSkip('missing_jurisdiction');
  const baseJurisdiction = parseJurisdiction(jurisdictionText);
  if (!baseJurisdiction) return row.buildSkip('unknown_jurisdiction', 'jurisdiction');
  const fuelType = parseFuelType(row.getText('fuelType') || 'diesel');
  if (!fuelType) return row.buildSkip('unknown_fuel_type', 'fuelType');
  const isIftaQualified = parseBoolean(row.getText('isIftaQualified') || 'yes');
  if (isIftaQualified === undefined) return row.buildSkip('invalid_flag', 'isIftaQualified');

  const conflict = registry.reserveAsset(identity);
  if (conflict) return row.buildSkip(conflict);
  return {
    kind: 'truck',
    lineNumber: row.lineNumber,
    fields: { ...identity, baseJurisdiction, fuelType, isIftaQualified },
    warnings: hasValidCheckDigit(identity.vin) ? [] : ['vin_check_digit'],
  };
}

async function planTruckImport(
  table: MappedTable,
  { database, caller: { companyId }, options }: ImportContext,
): Promise<ImportPlan> {
  const registry = await loadAssetRegistry(database, companyId, 'truck');
  const { items: rows, skippedRows } = partitionResults(table.rows.map((row) => readTruck(row, registry, options)));
  const saveRows = async (importId: string): Promise<void> => {
    for (const { fields } of rows) {
      const undoneId = registry.findUndoneId(fields.vin);
      const values = { ...fields, importId, deleted: false };
      if (undoneId) await updateVehicle(database, companyId, undoneId, values);
      else await insertVehicle(database, { ...values, id: crypto.randomUUID(), companyId });
    }
  };
  return { rows, skippedRows, saveRows };
}

export const truckImporter: Importer = {
  headersByField: {
    ...ASSET_HEADERS,
    unitNumber: ['truck', 'tractor', 'powerunit', 'vehicle', 'vehiclename', ...UNIT_HEADERS, 'truckid', 'vehicleid'],
    jurisdiction: [
      'basejurisdiction',
      'basestate',
      'platestate',
      'licenseplatestate',
      'licenceplatestate',
      'registrationstate',
      'jurisdiction',
      'stateprovince',
      'state',
      'province',
      'st',
    ],
    fuelType: ['fueltype', 'fuel', 'primaryfueltype'],
    isIftaQualified: ['ifta', 'includeinifta', 'iftaqualified'],
  },
  requiredFields: [['unitNumber'], ['vin']],
  isSignificantCell(text, header) {
    const isOtherFuel = (parseFuelType(text) ?? 'diesel') !== 'diesel';
    return isOtherFuel || isInactiveStatus(text) || /^trailer$/i.test(text) || /ifta/i.test(header);
  },
  planImport: planTruckImport,
  undoImport: undoAssetImport,
};
