import type { Device, Pairing } from '@dutyline/core';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { isAmong } from '../../infrastructure/database/expressions';
import { mapConstraintErrors, requireRow } from '../../infrastructure/database/refusals';
import type { DeviceRow, DeviceTable } from '../../infrastructure/database/tables/equipment';

/** An ELD unit has no connection of its own, so it was last seen when a phone last reported its odometer. */
const LAST_SEEN_AT = sql<string | null>`greatest(last_seen_at, (
  SELECT odometer_at FROM latest_positions WHERE devices.type = 'eld' AND vehicle_id = devices.vehicle_id))`;

export function listPairedDevices(database: Database, companyId: string, vehicleIds?: string[]): Promise<Device[]> {
  return database
    .selectFrom('devices')
    .select(['id', 'vehicleId', 'type', 'serial', 'bleId', 'name', 'refusedAt', LAST_SEEN_AT.as('lastSeenAt')])
    .where('companyId', '=', companyId)
    .where('isPaired', '=', true)
    .where(isAmong('vehicleId', vehicleIds))
    .orderBy('id')
    .execute();
}

export async function markDeviceSeen(database: Database, deviceId: string, seenAt: string): Promise<void> {
  await database
    .updateTable('devices')
    .set({ lastSeenAt: sql`greatest(last_seen_at, ${seenAt})`, refusedAt: null })
    .where('id', '=', deviceId)
    .execute();
}

/** Finds the vehicle's paired device that has the serial of `pairing` or, failing that, its id. */
export function findPairedDevice(
  database: Database,
  { id, vehicleId, type, serial }: Pairing,
): Promise<DeviceRow | undefined> {
  return database
    .selectFrom('devices')
    .selectAll()
    .where((where) => where.and({ vehicleId, type, isPaired: true }))
    .where((where) => where.or({ id, serial }))
    .orderBy((order) => order('serial', '=', serial), 'desc')
    .executeTakeFirst();
}

export function insertDevice(database: Database, device: Insertable<DeviceTable>): Promise<DeviceRow> {
  const insert = database.insertInto('devices').values(device).returningAll().executeTakeFirstOrThrow();
  return mapConstraintErrors(insert, { devices_pkey: 'id_in_use' });
}

export async function updateDevice(
  database: Database,
  companyId: string,
  deviceId: string,
  changes: Updateable<DeviceTable>,
): Promise<DeviceRow> {
  const device = await database
    .updateTable('devices')
    .set(changes)
    .where('id', '=', deviceId)
    .where('companyId', '=', companyId)
    .returningAll()
    .executeTakeFirst();
  return requireRow(device, `device ${deviceId}`);
}
