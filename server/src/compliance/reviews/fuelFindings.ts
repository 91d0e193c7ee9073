import {
  addDays,
  filterEventsForDates,
  findFuelMismatch,
  getCoordinates,
  getReceiptInterval,
  isDefined,
  type Company,
  type Coordinates,
  type DutyEvent,
  type FindingDraft,
  type FuelReceipt,
} from '@dutyline/core';
import { findUser } from '../../accounts/users/queries';
import { RECEIPT_DRIVER_ID } from '../../documents/queries';
import type { Database } from '../../infrastructure/database/connection';
import { listDriverTimeline } from '../../logbook/duty-log/eventQueries';
import { findJurisdiction } from '../../mileage/jurisdictions/jurisdictions';

/** Hourly log locations are up to 75 miles apart, so these offsets reach about 50 miles around each. */
const NEARBY_OFFSETS_DEGREES = [0, -0.4, 0.4, -0.8, 0.8];

function isNearJurisdiction({ lat, lon }: Coordinates, jurisdiction: string): boolean {
  return NEARBY_OFFSETS_DEGREES.some((north) =>
    NEARBY_OFFSETS_DEGREES.some((east) => findJurisdiction({ lat: lat + north, lon: lon + east }) === jurisdiction),
  );
}

async function wasTruckNearPump(
  database: Database,
  { vehicleId, date, jurisdiction }: FuelReceipt,
  truckEvents: DutyEvent[],
): Promise<boolean> {
  const mileage = await database
    .selectFrom('dailyMileage')
    .select('date')
    .where((where) => where.and({ vehicleId, jurisdiction }))
    .where((where) => where.between('date', addDays(date, -1), addDays(date, 1)))
    .limit(1)
    .executeTakeFirst();
  return (
    mileage !== undefined ||
    truckEvents
      .map(getCoordinates)
      .filter(isDefined)
      .some((point) => isNearJurisdiction(point, jurisdiction))
  );
}

export async function listFuelFindings(
  database: Database,
  { id: companyId, timezone }: Company,
  vehicleId: string,
  firstDate: string,
  events: DutyEvent[],
): Promise<FindingDraft[]> {
  const receipts = await database
    .selectFrom('fuelReceipts')
    .selectAll()
    .select(RECEIPT_DRIVER_ID.as('driverId'))
    .where((where) => where.and({ vehicleId, deleted: false }))
    .where('date', '>=', firstDate)
    .execute();
  const findings: FindingDraft[] = [];
  for (const receipt of receipts) {
    const driver = receipt.driverId && (await findUser(database, companyId, receipt.driverId));
    if (!driver) continue;
    const truckEvents = filterEventsForDates(events, [receipt.date], timezone);
    const context = {
      truckEvents,
      driver: {
        ...driver,
        events: await listDriverTimeline(database, driver.id, getReceiptInterval(receipt, timezone)),
      },
      wasNearJurisdiction: await wasTruckNearPump(database, receipt, truckEvents),
    };
    const finding = findFuelMismatch(receipt, context, timezone);
    if (finding) findings.push(finding);
  }
  return findings;
}
