import { groupBy, type ReceiptFields, type SkippedRow, type Vehicle } from '@dutyline/core';
import { normalizeIdentifier, parseUnitNumber } from '../../infrastructure/table-files/cellValues';
import type { Purchase } from './readPurchases';

const MAX_INVOICE_LENGTH = 40;

export interface IdentifiedPurchase extends Pick<Purchase, 'row' | 'litres' | 'isRefund'> {
  /** Equal for the same row in another export of the same card. */
  key: string;
  fields: ReceiptFields;
}

/** Of several trucks with one number, takes the one that is in the fleet and has exactly that spelling. */
function createVehicleFinder(vehicles: Vehicle[]): (unitText: string) => Vehicle | undefined {
  const getKey = (text: string): string => normalizeIdentifier(parseUnitNumber(text));
  const vehiclesByKey = groupBy(vehicles, ({ unitNumber }) => getKey(unitNumber));
  return (unitText) => {
    let candidates = vehiclesByKey.get(getKey(unitText)) ?? [];
    if (candidates.length > 1) candidates = candidates.filter(({ deleted }) => !deleted);
    if (candidates.length > 1)
      candidates = candidates.filter(({ unitNumber }) => unitNumber.toLowerCase() === unitText.toLowerCase());
    return candidates[0];
  };
}

/** Gives each purchase its truck, and its key. Stored receipts have these keys, so their format is fixed. */
export function identifyPurchases(
  purchases: Purchase[],
  vehicles: Vehicle[],
  defaultVehicle: Vehicle | undefined,
): (IdentifiedPurchase | SkippedRow)[] {
  const findVehicle = createVehicleFinder(vehicles);
  const occurrenceCounts = new Map<string, number>();

  return purchases.map(({ row, litres, isRefund, ...values }) => {
    const unitText = row.getText('unitNumber');
    const invoice = normalizeIdentifier(row.getText('invoice')).slice(0, MAX_INVOICE_LENGTH);
    const quantity = isRefund ? `refund ${values.amount}` : values.gallons;
    const identity = [values.date, values.jurisdiction, quantity, normalizeIdentifier(unitText), invoice].join();
    const occurrence = (occurrenceCounts.get(identity) ?? 0) + 1;
    occurrenceCounts.set(identity, occurrence);

    const vehicle = unitText === '' ? defaultVehicle : findVehicle(unitText);
    if (!vehicle) return row.buildSkip(unitText === '' ? 'missing_unit' : 'unknown_unit', 'unitNumber');
    const fields = { ...values, vehicleId: vehicle.id, fuelType: values.fuelType ?? vehicle.fuelType, photoKey: null };
    return { row, litres, isRefund, fields, key: `${identity},${occurrence}` };
  });
}
