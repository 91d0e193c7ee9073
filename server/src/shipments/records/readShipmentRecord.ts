import {
  clampInterval,
  compareText,
  DAY_MS,
  DRIVING_ROLES,
  getDurationMs,
  groupBy,
  isStopOfShipment,
  listDistinctTexts,
  listShipmentPeriods,
  parseTimeRange,
  splitTrailerNumbers,
  toTimeRange,
  type Interval,
  type ShipmentPeriod,
  type ShipmentRecord,
  type Stop,
} from '@dutyline/core';
import { sql } from 'kysely';
import { readLogSettings } from '../../accounts/users/driverSettings';
import { listUsers } from '../../accounts/users/queries';
import type { Database } from '../../infrastructure/database/connection';
import { matchAny } from '../../infrastructure/database/expressions';
import { requireRow } from '../../infrastructure/database/refusals';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { listDriverEvents } from '../../logbook/duty-log/eventQueries';
import { applyNewPositions } from '../../mileage/tracks/updateMileage';
import { readSensorRecord } from '../../safety/sensors/readSensorRecord';
import { readStops } from '../stops/readStops';
import { listAllSites } from '../stops/sites';

// These bound the record of a text such as "N/A", which many drivers can use for months.
const MAX_RECORD_MS = 31 * DAY_MS;
const MAX_USE_COUNT = 20;
/** How long a shipment can last after the last event that names it. */
const MAX_IDLE_MS = 3 * DAY_MS;

function getOuterInterval(intervals: Interval[]): Interval {
  return {
    startMs: Math.min(...intervals.map(({ startMs }) => startMs)),
    endMs: Math.max(...intervals.map(({ endMs }) => endMs)),
  };
}

async function listShipmentStops(
  { database, clock }: ServerDependencies,
  companyId: string,
  periods: ShipmentPeriod[],
): Promise<Stop[]> {
  await applyNewPositions(database, companyId);
  const sites = await listAllSites(database, companyId);
  const stops: Stop[] = [];
  for (const [vehicleId, truckPeriods] of groupBy(periods, (period) => period.vehicleId)) {
    if (vehicleId)
      stops.push(...(await readStops(database, vehicleId, getOuterInterval(truckPeriods), sites, clock.now())));
  }
  return stops
    .filter((stop) => isStopOfShipment(stop, periods))
    .sort((left, right) => compareText(left.arrivedAt, right.arrivedAt));
}

/** Each sensor's record covers the time for which its truck or trailer carried the shipment, from the arrival at its first stop. */
async function listSensorRecords(
  database: Database,
  companyId: string,
  periods: ShipmentPeriod[],
  stops: Stop[],
): Promise<ShipmentRecord['sensorRecords']> {
  const sensors = await database
    .selectFrom('devices')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .innerJoin('sensorStates', 'deviceId', 'devices.id')
    .selectAll('devices')
    .select(['sensorStates.kind', 'vehicles.kind as assetKind', 'unitNumber'])
    .where('devices.companyId', '=', companyId)
    .where('sensorStates.kind', 'in', ['temp', 'door'])
    .orderBy('sensorStates.kind', 'desc')
    .execute();
  const records: ShipmentRecord['sensorRecords'] = [];
  for (const { kind, assetKind, unitNumber, ...sensor } of sensors) {
    const sensorPeriods = periods.filter(({ vehicleId, trailerNumbers }) =>
      assetKind === 'truck' ? vehicleId === sensor.vehicleId : splitTrailerNumbers(trailerNumbers).includes(unitNumber),
    );
    if (sensorPeriods.length === 0) continue;
    const { startAt, endAt } = toTimeRange(getOuterInterval(sensorPeriods));
    const firstStop = stops.find(
      ({ arrivedAt, departedAt }) => arrivedAt < startAt && (departedAt ?? startAt) >= startAt,
    );
    const record = await readSensorRecord(database, sensor, kind, { startAt: firstStop?.arrivedAt ?? startAt, endAt });
    if (sensor.isPaired || record.readingCount > 0) records.push({ ...record, kind });
  }
  return records;
}

export async function readShipmentRecord(
  dependencies: ServerDependencies,
  companyId: string,
  number: string,
): Promise<ShipmentRecord> {
  const { database, clock } = dependencies;
  const normalizedNumber = sql<string>`normalize_shipment_number(${number})`;
  const allUses = await database
    .selectFrom('shipmentUses')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('normalizedNumber', '=', normalizedNumber)
    .orderBy('endAt', 'desc')
    .execute();
  const lastUse = requireRow(allUses[0], `shipment ${number}`);
  const lastUseMs = Date.parse(lastUse.endAt);
  const bounds = { startMs: lastUseMs - MAX_RECORD_MS, endMs: Math.min(clock.now(), lastUseMs + MAX_IDLE_MS) };
  const uses = allUses.filter(({ endAt }) => Date.parse(endAt) >= bounds.startMs).slice(0, MAX_USE_COUNT);
  const usedInterval = clampInterval(getOuterInterval(uses.map(parseTimeRange)), bounds);
  const drivers = await listUsers(
    database,
    companyId,
    DRIVING_ROLES,
    uses.map(({ driverId }) => driverId),
  );

  const periods: ShipmentPeriod[] = [];
  for (const driver of drivers) {
    const events = await listDriverEvents(database, driver.id, { ...usedInterval, endMs: bounds.endMs });
    const driverPeriods = listShipmentPeriods(
      events,
      uses.map((use) => use.number),
      await readLogSettings(database, driver),
      bounds.endMs,
    );
    periods.push(
      ...driverPeriods
        .map((period) => ({ ...period, ...clampInterval(period, bounds) }))
        .filter((period) => getDurationMs(period) >= 0),
    );
  }
  const stops = await listShipmentStops(dependencies, companyId, periods);
  const documents = await database
    .selectFrom('documents')
    .selectAll()
    .where((where) => where.and({ companyId, isWithdrawn: false }))
    .where(sql`normalize_shipment_number(shipping_document)`, '=', normalizedNumber)
    // The record goes to brokers and customers.
    .where('type', '!=', 'payroll')
    .orderBy('at')
    .execute();
  const media = await database
    .selectFrom('media')
    .select('key')
    .where('companyId', '=', companyId)
    .where('key', '=', matchAny(documents.flatMap(({ photoKeys }) => photoKeys)))
    .execute();

  const { startAt, endAt } = toTimeRange(getOuterInterval([usedInterval, ...periods]));
  return {
    number: lastUse.number,
    startAt: stops[0] && stops[0].arrivedAt < startAt ? stops[0].arrivedAt : startAt,
    endAt,
    driverIds: drivers.map(({ id }) => id),
    vehicleIds: listDistinctTexts(periods.map(({ vehicleId }) => vehicleId)),
    trailerNumbers: listDistinctTexts(periods.flatMap(({ trailerNumbers }) => splitTrailerNumbers(trailerNumbers))),
    stops,
    sensorRecords: await listSensorRecords(database, companyId, periods, stops),
    documents,
    uploadedPhotoKeys: media.map(({ key }) => key),
  };
}
