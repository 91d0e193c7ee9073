import {
  groupBy,
  splitIntoChunks,
  toTimestamp,
  type ImportResult,
  type ReceiptFields,
  type receiptRoutes,
  type RouteRequest,
  type Vehicle,
} from '@dutyline/core';
import { getVehicle, listVehicles } from '../../equipment/vehicles/queries';
import { normalizeName } from '../../infrastructure/csv/readCsv';
import { matchAny } from '../../infrastructure/database/expressions';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { readPurchases } from './readPurchases';

const ROWS_PER_INSERT = 1000;

type ImportRequest = RouteRequest<typeof receiptRoutes.import>['body'];

/** A spreadsheet drops the leading zeros of a unit or invoice number, and can append ".0". */
function normalizeNumber(text: string): string {
  return normalizeName(text.replace(/[.,]00?$/, '')).replace(/^0+(?=.)/, '');
}

function findVehicleId(vehiclesByUnit: Map<string, Vehicle[]>, unit: string): string | undefined {
  const candidates = vehiclesByUnit.get(normalizeNumber(unit)) ?? [];
  const matches =
    candidates.length > 1
      ? candidates.filter(({ unitNumber, deleted }) => !deleted && unitNumber.toLowerCase() === unit.toLowerCase())
      : candidates;
  return matches[0]?.id;
}

export async function importReceipts(
  { database, clock }: ServerDependencies,
  { companyId, user }: UserCaller,
  { text, dateOrder, defaultVehicleId, isPreview }: ImportRequest,
): Promise<ImportResult> {
  if (defaultVehicleId) await getVehicle(database, companyId, defaultVehicleId);
  const vehiclesByUnit = groupBy(await listVehicles(database, companyId), ({ unitNumber }) =>
    normalizeNumber(unitNumber),
  );
  const skippedRows: ImportResult['skippedRows'] = [];
  const rowByImportKey = new Map<string, { lineNumber: number; receipt: ReceiptFields }>();
  const occurrenceCounts = new Map<string, number>();

  for (const { lineNumber, purchase } of readPurchases(text, dateOrder)) {
    if (typeof purchase === 'string') {
      skippedRows.push({ lineNumber, reason: purchase });
      continue;
    }
    const { unit, invoice, ...fields } = purchase;
    const identity = [
      fields.date,
      fields.jurisdiction,
      fields.gallons,
      normalizeNumber(unit),
      normalizeNumber(invoice).slice(0, 40),
    ].join();
    const occurrence = (occurrenceCounts.get(identity) ?? 0) + 1;
    occurrenceCounts.set(identity, occurrence);

    const vehicleId = unit === '' ? defaultVehicleId : findVehicleId(vehiclesByUnit, unit);
    if (vehicleId) rowByImportKey.set(`${identity},${occurrence}`, { lineNumber, receipt: { ...fields, vehicleId } });
    else skippedRows.push({ lineNumber, reason: unit === '' ? 'missing_unit' : 'unknown_unit' });
  }

  const storedRows = await database
    .selectFrom('fuelReceipts')
    .select('importKey')
    .where('companyId', '=', companyId)
    .where('importKey', '=', matchAny([...rowByImportKey.keys()]))
    .execute();
  const storedKeys = new Set(storedRows.map(({ importKey }) => importKey));
  const newRows = [...rowByImportKey].filter(([importKey]) => !storedKeys.has(importKey));
  for (const [importKey, { lineNumber }] of rowByImportKey)
    if (storedKeys.has(importKey)) skippedRows.push({ lineNumber, reason: 'already_imported' });

  if (!isPreview) {
    const values = newRows.map(([importKey, { receipt }]) => ({
      ...receipt,
      id: crypto.randomUUID(),
      companyId,
      importKey,
      purchaserId: user.id,
      updatedAt: toTimestamp(clock.now()),
    }));
    for (const chunk of splitIntoChunks(values, ROWS_PER_INSERT))
      await database
        .insertInto('fuelReceipts')
        .values(chunk)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
  }
  return {
    receipts: newRows.map(([, { receipt }]) => receipt),
    skippedRows: skippedRows.sort((left, right) => left.lineNumber - right.lineNumber),
  };
}
