import type { Device } from '@dutyline/core';
import { sql, type Generated, type Selectable } from 'kysely';
import type { Database } from '../database/connection';

export interface DeviceTable extends Device {
  companyId: string;
  isPaired: Generated<boolean>;
}

export type DeviceRow = Selectable<DeviceTable>;

/** An ELD unit has no connection of its own, so it was last seen when a phone last reported its odometer. */
const LAST_SEEN_AT = sql<string | null>`greatest(last_seen_at, (
  SELECT (state -> 'baseline' ->> 'at')::timestamptz FROM track_checkpoints
  WHERE devices.type = 'eld' AND vehicle_id = devices.vehicle_id ORDER BY date DESC LIMIT 1))`;

export function listPairedDevices(database: Database, companyId: string): Promise<Device[]> {
  return database
    .selectFrom('devices')
    .select(['id', 'vehicleId', 'type', 'serial', 'bleId', 'name', LAST_SEEN_AT.as('lastSeenAt')])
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
