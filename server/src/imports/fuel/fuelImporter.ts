import {
  getLogDate,
  getQuarter,
  hasImplausiblePrice,
  type ImportRow,
  type ImportWarning,
  type ReceiptFields,
  type Vehicle,
} from '@dutyline/core';
import { getVehicle, listVehicles } from '../../equipment/vehicles/queries';
import type { ImportContext, Importer, ImportPlan } from '../columns/Importer';
import { partitionResults, type MappedTable } from '../columns/MappedRow';
import { FUEL_COLUMN_RULES } from './fuelColumns';
import { identifyPurchases } from './identifyPurchases';
import { listStoredEntries, saveEntries, undoFuelImport } from './queries';
import { readPurchases } from './readPurchases';
import { reconcilePurchases, type LedgerEntry } from './reconcilePurchases';

function getSimilarityKey({ vehicleId, date, jurisdiction, gallons }: ReceiptFields): string {
  return `${vehicleId} ${date} ${jurisdiction} ${gallons.toFixed(1)}`;
}

/** `otherEntries` are the stored receipts that are not rows of this file. */
function createWarningLister(
  vehicles: Vehicle[],
  otherEntries: LedgerEntry[],
  filedQuarters: string[],
): (fields: ReceiptFields) => ImportWarning[] {
  const fuelTypeById = new Map(vehicles.map(({ id, fuelType }) => [id, fuelType]));
  const similarityKeys = new Set(otherEntries.map(({ fields }) => getSimilarityKey(fields)));
  return (fields) => {
    const warnings: ImportWarning[] = [];
    if (hasImplausiblePrice(fields)) warnings.push('implausible_price');
    if (fields.fuelType !== fuelTypeById.get(fields.vehicleId)) warnings.push('other_fuel');
    if (similarityKeys.has(getSimilarityKey(fields))) warnings.push('possible_duplicate');
    if (filedQuarters.includes(getQuarter(fields.date))) warnings.push('quarter_filed');
    return warnings;
  };
}

async function planFuelImport(table: MappedTable, context: ImportContext): Promise<ImportPlan> {
  const { database, options, dependencies } = context;
  const { companyId } = context.caller;
  const vehicles = await listVehicles(database, companyId);
  const defaultVehicle = options.defaultVehicleId
    ? await getVehicle(database, companyId, options.defaultVehicleId)
    : undefined;
  const filings = await database
    .selectFrom('iftaFilings')
    .select('quarter')
    .where('companyId', '=', companyId)
    .execute();

  const { results, unknownProducts } = readPurchases(table, options, getLogDate(dependencies.clock.now(), 'UTC'));
  const parsed = partitionResults(results);
  const identified = partitionResults(identifyPurchases(parsed.items, vehicles, defaultVehicle));
  const storedEntries = await listStoredEntries(database, companyId, identified.items);
  const { entries, skippedRows } = reconcilePurchases(identified.items, storedEntries);

  const fileKeys = new Set(identified.items.map(({ key }) => key));
  const otherEntries = entries.filter(
    ({ importKey, refundKey }) => refundKey === null && !fileKeys.has(importKey ?? ''),
  );
  const listWarnings = createWarningLister(
    vehicles,
    otherEntries,
    filings.map(({ quarter }) => quarter),
  );
  const rows: ImportRow[] = [];
  for (const { fields, purchase, refund } of entries) {
    if (purchase && !refund)
      rows.push({
        kind: 'purchase',
        lineNumber: purchase.row.lineNumber,
        fields,
        litres: purchase.litres,
        warnings: listWarnings(fields),
      });
    if (refund && !purchase) rows.push({ kind: 'refund', lineNumber: refund.row.lineNumber, fields, warnings: [] });
  }
  return {
    rows,
    skippedRows: [...parsed.skippedRows, ...identified.skippedRows, ...skippedRows],
    unknownProducts,
    saveRows: (importId) => saveEntries(context, importId, entries),
  };
}

export const fuelImporter: Importer = { ...FUEL_COLUMN_RULES, planImport: planFuelImport, undoImport: undoFuelImport };
