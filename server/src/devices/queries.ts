import type { Device } from '@dutyline/core';
import { sql, type Generated, type Selectable } from 'kysely';
import type { Database } from '../database/connection';

export interface DeviceTable extends Device {
  companyId: string;
  isPaired: Generated<boolean>;
}

export type DeviceRow = Selectable<DeviceTable>;

export function findPairedDevice(
  database: Database,
  companyId: string,
  deviceId: string,
): Promise<DeviceRow | undefined> {
  return database
    .selectFrom('devices')
    .selectAll()
    .where('id', '=', deviceId)
    .where('companyId', '=', companyId)
    .where('isPaired', '=', true)
    .executeTakeFirst();
}

export function listPairedDevices(database: Database, companyId: string): Promise<DeviceRow[]> {
  return database
    .selectFrom('devices')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('isPaired', '=', true)
    .orderBy('id')
    .execute();
}

export async function markDeviceSeen(database: Database, deviceId: string, seenAt: string): Promise<void> {
  await database
    .updateTable('devices')
    .set({ lastSeenAt: sql`greatest(last_seen_at, ${seenAt})` })
    .where('id', '=', deviceId)
    .execute();
}
