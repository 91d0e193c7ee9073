import { getFullName, sumBy, type IftaLine, type IftaReport } from '@dutyline/core';
import { isOnIftaDate } from '../../equipment/vehicles/iftaMembership';
import { formatCsvNumber, type CsvRow } from '../../infrastructure/csv/writeCsv';
import type { Database } from '../../infrastructure/database/connection';
import { isReceiptInQuarter } from '../fuel-receipts/queries';

function formatTax(amount: number | null): CsvRow[number] {
  return amount === null ? 'Missing' : formatCsvNumber(amount, 2);
}

function describeRate({ isMember, rate }: IftaLine): string {
  if (!isMember) return 'Not an IFTA member';
  if (!rate) return 'Missing';
  return rate.isProvisional ? 'Provisional' : 'Final';
}

/** Lists the return's lines, its totals, and the receipts behind it. */
export async function* listReportRows(
  database: Database,
  companyId: string,
  report: IftaReport,
): AsyncIterable<CsvRow> {
  yield [
    'Jurisdiction',
    'Fuel type',
    'Total miles',
    'Taxable miles',
    'Taxable gallons',
    'Tax-paid gallons',
    'Net gallons',
    'Rate',
    'Surcharge rate',
    'Surcharge',
    'Tax due',
    'Rate from',
    'Rate status',
  ];
  for (const line of report.jurisdictions) {
    const { rate } = line;
    yield [
      line.code,
      line.fuelType,
      line.miles,
      line.taxableMiles,
      line.taxableGallons,
      line.purchasedGallons,
      line.netGallons,
      formatCsvNumber(rate?.ratePerGallon, 4),
      formatCsvNumber(rate?.surchargePerGallon, 4),
      formatTax(line.surchargeDue),
      formatTax(line.taxDue),
      rate?.effectiveFrom,
      describeRate(line),
    ];
  }

  yield [];
  yield ['Quarter', 'Fuel type', 'Total miles', 'Total gallons', 'MPG'];
  for (const { fuelType, totalMiles, totalGallons, mpg } of report.fuelTypes)
    yield [report.quarter, fuelType, totalMiles, totalGallons, formatCsvNumber(mpg, 2)];
  yield ['Total tax due', formatTax(report.totalTax)];
  if (report.estimate) yield ['Tax estimated from the latest rates', formatTax(report.estimate.totalTax)];
  if (report.estimatedMiles.length > 0)
    yield ['Miles estimated from GPS alone', sumBy(report.estimatedMiles, ({ miles }) => miles)];

  yield [];
  yield ['Receipt date', 'Unit', 'Jurisdiction', 'Fuel type', 'Gallons', 'Amount', 'Seller', 'Entered by'];
  const receipts = await database
    .selectFrom('fuelReceipts')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .innerJoin('users', 'users.id', 'purchaserId')
    .select([
      'date',
      'unitNumber',
      'jurisdiction',
      'fuelReceipts.fuelType',
      'gallons',
      'amount',
      'seller',
      'firstName',
      'lastName',
    ])
    .where(isReceiptInQuarter(companyId, report.quarter))
    .where((where) => (report.filedAt ? where('isLocked', '=', true) : isOnIftaDate('fuel_receipts', companyId)))
    .orderBy('date')
    .execute();
  for (const receipt of receipts)
    yield [
      receipt.date,
      receipt.unitNumber,
      receipt.jurisdiction,
      receipt.fuelType,
      receipt.gallons,
      formatCsvNumber(receipt.amount, 2),
      receipt.seller,
      getFullName(receipt),
    ];
}
