import {
  computeIftaReturn,
  diffReturns,
  getQuarterRange,
  groupBy,
  sumBy,
  type IftaActivity,
  type IftaReport,
  type MileageAdjustment,
  type Vehicle,
} from '@dutyline/core';
import { sql } from 'kysely';
import { listVehicles } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';
import { isReceiptInQuarter, listDuplicateReceipts } from '../fuel-receipts/queries';
import { listRates } from './rates';

type Unallocated = IftaReport['unallocatedMiles'][number];

async function listRecordedActivities(database: Database, companyId: string, quarter: string): Promise<IftaActivity[]> {
  const { firstDate, lastDate } = getQuarterRange(quarter);
  const { rows } = await sql<IftaActivity>`
    SELECT fuel_type, jurisdiction, date, round(sum(miles)::numeric, 6) AS miles, 0 AS gallons
    FROM daily_mileage JOIN vehicles ON vehicles.id = vehicle_id
    WHERE company_id = ${companyId} AND is_ifta_qualified AND date BETWEEN ${firstDate} AND ${lastDate} AND jurisdiction != ''
    GROUP BY 1, 2, 3
    UNION ALL
    SELECT fuel_receipts.fuel_type, jurisdiction, date, 0, sum(gallons)
    FROM fuel_receipts JOIN vehicles ON vehicles.id = vehicle_id
    WHERE ${isReceiptInQuarter(companyId, quarter)} AND is_ifta_qualified
    GROUP BY 1, 2, 3`.execute(database);
  return rows;
}

/** Returns the activities of one vehicle's adjustments, and the miles without GPS that are still not allocated. */
function applyAdjustments(
  { fuelType }: Vehicle,
  adjustments: MileageAdjustment[],
  milesWithoutGps: number,
): { activities: IftaActivity[]; remainingMiles: number } {
  const allocatedMiles = sumBy(
    adjustments.filter(({ kind }) => kind === 'allocation'),
    ({ miles }) => miles,
  );
  // Positions that arrive after an allocation reduce the miles without GPS, and the allocation shrinks with them.
  const allocationFactor = Math.min(1, milesWithoutGps / allocatedMiles);
  const activities = adjustments.map(({ kind, jurisdiction, date, miles }) => ({
    fuelType,
    jurisdiction,
    date,
    ...(kind === 'exemption'
      ? { exemptMiles: miles }
      : { miles: kind === 'allocation' ? miles * allocationFactor : miles }),
  }));
  return { activities, remainingMiles: Math.max(0, milesWithoutGps - allocatedMiles) };
}

/** Builds the report from everything that is stored now, whether or not the quarter is filed. */
async function buildCurrentReport(database: Database, companyId: string, quarter: string): Promise<IftaReport> {
  const { firstDate, lastDate } = getQuarterRange(quarter);
  const isInQuarter = sql<boolean>`company_id = ${companyId} AND date BETWEEN ${firstDate} AND ${lastDate}`;
  const [activities, vehicles, adjustments, gaps, rates, duplicateReceipts] = await Promise.all([
    listRecordedActivities(database, companyId, quarter),
    listVehicles(database, companyId),
    database.selectFrom('mileageAdjustments').selectAll().where(isInQuarter).orderBy('date').execute(),
    database
      .selectFrom('dailyMileage')
      .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
      .select(({ fn }) => ['vehicleId', fn.sum<number>('miles').as('miles'), fn.max('date').as('date')])
      .where(isInQuarter)
      .where('jurisdiction', '=', '')
      .groupBy('vehicleId')
      .execute(),
    listRates(database, companyId, quarter),
    listDuplicateReceipts(database, companyId, quarter),
  ]);

  const adjustmentsById = groupBy(adjustments, ({ vehicleId }) => vehicleId);
  const gapById = new Map(gaps.map((gap) => [gap.vehicleId, gap]));
  const unallocatedMiles: Unallocated[] = [];
  for (const vehicle of vehicles.filter(({ isIftaQualified }) => isIftaQualified)) {
    const gap = gapById.get(vehicle.id);
    const { activities: adjusted, remainingMiles: miles } = applyAdjustments(
      vehicle,
      adjustmentsById.get(vehicle.id) ?? [],
      gap?.miles ?? 0,
    );
    activities.push(...adjusted);
    if (!gap || Math.round(miles) === 0) continue;
    activities.push({ fuelType: vehicle.fuelType, jurisdiction: null, date: gap.date, miles });
    unallocatedMiles.push({ ...gap, miles: Math.round(miles) });
  }

  return {
    ...computeIftaReturn(activities, rates),
    quarter,
    unallocatedMiles,
    duplicateReceipts,
    adjustments,
    filedAt: null,
    differences: [],
  };
}

export async function buildReport(database: Database, companyId: string, quarter: string): Promise<IftaReport> {
  const current = await buildCurrentReport(database, companyId, quarter);
  const filing = await database
    .selectFrom('iftaFilings')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('quarter', '=', quarter)
    .executeTakeFirst();
  return filing
    ? {
        ...current,
        ...filing.filedReturn,
        filedAt: filing.filedAt,
        differences: diffReturns(filing.filedReturn, current),
      }
    : current;
}
