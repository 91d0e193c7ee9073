import {
  compareText,
  computeMpg,
  getMonth,
  getQuarterRange,
  groupBy,
  sumBy,
  type MonthlySummary,
} from '@dutyline/core';
import { sql } from 'kysely';
import { isOnIftaDate } from '../../equipment/vehicles/iftaMembership';
import { listVehicles } from '../../equipment/vehicles/queries';
import { formatCsvNumber, type CsvRow } from '../../infrastructure/csv/writeCsv';
import type { Database } from '../../infrastructure/database/connection';
import { isReceiptOnReturn } from '../fuel-receipts/queries';
import { readAdjustedMiles } from './adjustedMiles';

interface MonthPart {
  vehicleId: string;
  month: string;
  /** Null for miles without GPS. */
  code: string | null;
  miles: number;
  gallons: number;
}

async function listMonthParts(database: Database, companyId: string, quarter: string): Promise<MonthPart[]> {
  const { firstDate, lastDate } = getQuarterRange(quarter);
  const { rows: parts } = await sql<MonthPart>`
    SELECT vehicle_id, left(date::text, 7) AS month, jurisdiction AS code, sum(miles) AS miles, 0 AS gallons
    FROM daily_mileage JOIN vehicles ON vehicles.id = vehicle_id
    WHERE company_id = ${companyId} AND date BETWEEN ${firstDate} AND ${lastDate} AND jurisdiction != ''
      AND ${isOnIftaDate('daily_mileage', companyId)}
    GROUP BY 1, 2, 3
    UNION ALL
    SELECT vehicle_id, left(date::text, 7), jurisdiction, 0, sum(gallons) FROM fuel_receipts
    WHERE ${isReceiptOnReturn(companyId, quarter)}
    GROUP BY 1, 2, 3`.execute(database);

  const { adjustments, unallocatedMiles } = await readAdjustedMiles(database, companyId, quarter);
  for (const { kind, vehicleId, date, jurisdiction, miles } of adjustments) {
    if (kind !== 'exemption') parts.push({ vehicleId, month: getMonth(date), code: jurisdiction, miles, gallons: 0 });
  }
  for (const { vehicleId, date, miles } of unallocatedMiles)
    parts.push({ vehicleId, month: getMonth(date), code: null, miles, gallons: 0 });
  return parts.sort(
    (left, right) => compareText(left.month, right.month) || compareText(left.code ?? '', right.code ?? ''),
  );
}

function sumParts(parts: MonthPart[]): Pick<MonthPart, 'miles' | 'gallons'> {
  return {
    miles: Number(sumBy(parts, ({ miles }) => miles).toFixed(1)),
    gallons: Number(sumBy(parts, ({ gallons }) => gallons).toFixed(3)),
  };
}

/** Lists each truck's miles and fuel as they are stored now, by unit number and month. */
export async function listMonthlySummaries(
  database: Database,
  companyId: string,
  quarter: string,
): Promise<MonthlySummary[]> {
  const partsByVehicleId = groupBy(await listMonthParts(database, companyId, quarter), ({ vehicleId }) => vehicleId);
  const summaries: MonthlySummary[] = [];
  for (const { id: vehicleId, unitNumber } of await listVehicles(database, companyId)) {
    for (const [month, parts] of groupBy(partsByVehicleId.get(vehicleId) ?? [], (part) => part.month)) {
      const { miles, gallons } = sumParts(parts);
      const jurisdictions = [...groupBy(parts, ({ code }) => code)]
        .map(([code, codeParts]) => ({ code, ...sumParts(codeParts) }))
        .filter((line) => line.miles > 0 || line.gallons > 0);
      if (jurisdictions.length > 0)
        summaries.push({
          vehicleId,
          unitNumber,
          month,
          miles,
          gallons,
          mpg: computeMpg(miles, gallons),
          jurisdictions,
        });
    }
  }
  return summaries;
}

export function* listMonthlyRows(summaries: MonthlySummary[]): Iterable<CsvRow> {
  yield ['Unit', 'Month', 'Jurisdiction', 'Miles', 'Gallons bought', 'MPG of the unit and month'];
  for (const { unitNumber, month, mpg, jurisdictions } of summaries) {
    for (const { code, miles, gallons } of jurisdictions)
      yield [unitNumber, month, code ?? 'No GPS', miles, gallons, formatCsvNumber(mpg, 2)];
  }
}
