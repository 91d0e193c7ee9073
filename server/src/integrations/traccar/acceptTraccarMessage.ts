import { toTimestamp, type Asset, type RouteBody, type traccarRoute } from '@dutyline/core';
import { sql } from 'kysely';
import { insertDevice, markDeviceSeen } from '../../equipment/devices/queries';
import type { Database } from '../../infrastructure/database/connection';
import { requireRow } from '../../infrastructure/database/refusals';
import type { DeviceRow } from '../../infrastructure/database/tables/equipment';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { DeviceCaller } from '../../infrastructure/http/callers';
import type { PositionAcceptor } from '../../mileage/positions/acceptPositions';
import { storeSafetyReport } from '../../safety/safety-events/storeSafetyReport';
import { storeReadings } from '../../safety/sensors/storeReadings';
import { convertFix, listAlarmReports, listAttributeReadings } from './convertTraccarPosition';

function findTracker(
  database: Database,
  companyId: string,
  serial: string,
): Promise<(DeviceRow & { assetKind: Asset['kind'] }) | undefined> {
  return database
    .selectFrom('devices')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .selectAll('devices')
    .select('kind as assetKind')
    .where((where) => where.and({ 'devices.companyId': companyId, serial, isPaired: true }))
    .where('type', 'in', ['tracker', 'dashcam'])
    .executeTakeFirst();
}

/** Each probe and door becomes a sensor at its first reading. One that a manager has unpaired stays unpaired. */
function findOrPairSensor(
  database: Database,
  { companyId, vehicleId, serial: trackerSerial }: DeviceRow,
  attribute: string,
): Promise<DeviceRow> {
  const sensor = {
    companyId,
    vehicleId,
    type: 'sensor',
    serial: `${trackerSerial}-${attribute.toUpperCase()}`,
  } as const;
  return database.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext(${vehicleId}), hashtext(${sensor.serial}))`.execute(transaction);
    const storedSensor = await transaction
      .selectFrom('devices')
      .selectAll()
      .where((where) => where.and(sensor))
      .orderBy('isPaired', 'desc')
      .executeTakeFirst();
    return (
      storedSensor ?? insertDevice(transaction, { ...sensor, id: crypto.randomUUID(), bleId: null, name: attribute })
    );
  });
}

export async function acceptTraccarMessage(
  dependencies: ServerDependencies,
  acceptPositions: PositionAcceptor,
  companyId: string,
  { device: { uniqueId }, position }: RouteBody<typeof traccarRoute>,
): Promise<void> {
  const { database, clock } = dependencies;
  const device = requireRow(
    await findTracker(database, companyId, uniqueId),
    `a paired tracker with the serial ${uniqueId}`,
  );
  const caller: DeviceCaller = { kind: 'device', companyId, device };
  await markDeviceSeen(database, device.id, toTimestamp(clock.now()));

  const fix = convertFix(position, device.vehicleId);
  if (fix) await acceptPositions(caller, [fix]);
  if (device.assetKind === 'truck') {
    for (const report of listAlarmReports(position, device.vehicleId))
      await storeSafetyReport(dependencies, caller, report);
  }
  for (const { attribute, ...reading } of listAttributeReadings(position)) {
    const sensor = await findOrPairSensor(database, device, attribute);
    if (sensor.isPaired)
      await storeReadings(dependencies, { ...caller, device: sensor }, [{ ...reading, deviceId: sensor.id }]);
  }
}
