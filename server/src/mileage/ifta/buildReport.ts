import {
  computeIftaReturn,
  diffReturns,
  getQuarterRange,
  listLinesWithoutRate,
  startsMidQuarter,
  type FuelType,
  type IftaActivity,
  type IftaReport,
  type IftaReturn,
  type UnallocatedMiles,
} from '@dutyline/core';
import { sql } from 'kysely';
import { isOnIftaDate } from '../../equipment/vehicles/iftaMembership';
import { listVehicles } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';
import { requireRow } from '../../infrastructure/database/refusals';
import { isReceiptOnReturn, listFlaggedReceipts } from '../fuel-receipts/queries';
import { readAdjustedMiles } from './adjustedMiles';
import { listAdjustments } from './adjustments';
import { listEstimatedMiles, listOdometerJumps } from './mileageWarnings';
import { listEstimatedRates, listOwnRates, listPublishedRates, mergeRates } from './rates';

async function listRecordedActivities(database: Database, companyId: string, quarter: string): Promise<IftaActivity[]> {
  const { firstDate, lastDate } = getQuarterRange(quarter);
  const { rows } = await sql<IftaActivity>`
    SELECT fuel_type, jurisdiction, date, round(sum(miles)::numeric, 6) AS miles, 0 AS gallons
    FROM daily_mileage JOIN vehicles ON vehicles.id = vehicle_id
    WHERE company_id = ${companyId} AND date BETWEEN ${firstDate} AND ${lastDate} AND jurisdiction != ''
      AND ${isOnIftaDate('daily_mileage', companyId)}
    GROUP BY 1, 2, 3
    UNION ALL
    SELECT fuel_type, jurisdiction, date, 0, sum(gallons) FROM fuel_receipts
    WHERE ${isReceiptOnReturn(companyId, quarter)}
    GROUP BY 1, 2, 3`.execute(database);
  return rows;
}

async function readActivities(
  database: Database,
  companyId: string,
  quarter: string,
): Promise<{ activities: IftaActivity[]; unallocatedMiles: UnallocatedMiles[] }> {
  const [activities, vehicles, { adjustments, unallocatedMiles }] = await Promise.all([
    listRecordedActivities(database, companyId, quarter),
    listVehicles(database, companyId),
    readAdjustedMiles(database, companyId, quarter),
  ]);
  const fuelTypeById = new Map(vehicles.map(({ id, fuelType }) => [id, fuelType]));
  const getFuelType = (vehicleId: string): FuelType => requireRow(fuelTypeById.get(vehicleId), `vehicle ${vehicleId}`);

  for (const { vehicleId, kind, jurisdiction, date, miles } of adjustments) {
    const quantity = kind === 'exemption' ? { exemptMiles: miles } : { miles };
    activities.push({ fuelType: getFuelType(vehicleId), jurisdiction, date, ...quantity });
  }
  for (const { vehicleId, date, miles } of unallocatedMiles)
    activities.push({ fuelType: getFuelType(vehicleId), jurisdiction: null, date, miles });
  return { activities, unallocatedMiles };
}

/** Builds the report from everything that is stored now, whether or not the quarter is filed. */
async function buildCurrentReport(database: Database, companyId: string, quarter: string): Promise<IftaReport> {
  const [{ activities, unallocatedMiles }, ownRates, adjustments, flaggedReceipts, estimatedMiles, odometerJumps] =
    await Promise.all([
      readActivities(database, companyId, quarter),
      listOwnRates(database, companyId, quarter),
      listAdjustments(database, companyId, quarter),
      listFlaggedReceipts(database, companyId, quarter),
      listEstimatedMiles(database, companyId, quarter),
      listOdometerJumps(database, companyId, quarter),
    ]);
  const rates = mergeRates(listPublishedRates(quarter), ownRates);
  const iftaReturn = computeIftaReturn(activities, rates);

  let estimate: IftaReturn | null = null;
  if (listLinesWithoutRate(iftaReturn).length > 0) {
    const estimatedRates = await listEstimatedRates(database, companyId, quarter);
    estimate = computeIftaReturn(activities, mergeRates(estimatedRates, rates));
  }

  return {
    ...iftaReturn,
    ...flaggedReceipts,
    quarter,
    estimate,
    unallocatedMiles: unallocatedMiles.map((gap) => ({ ...gap, miles: Math.round(gap.miles) })),
    estimatedMiles,
    odometerJumps,
    adjustments,
    midQuarterRates: ownRates.filter(startsMidQuarter),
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
  if (!filing) return current;
  const { filedReturn, filedAt } = filing;
  return { ...current, ...filedReturn, estimate: null, filedAt, differences: diffReturns(filedReturn, current) };
}
