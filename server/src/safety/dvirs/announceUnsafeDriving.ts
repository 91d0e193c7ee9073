import {
  compareEvents,
  getLogDate,
  getUnsafeDrivingKey,
  isDefined,
  splitTrailerNumbers,
  type Asset,
  type Defect,
  type DutyEvent,
  type EventStatus,
} from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { selectStatusAt } from '../../infrastructure/database/dutyStatuses';
import { notifyManagers, notifyUserById } from '../../notifications/notifyUsers';

/** A change of equipment during D starts driving with that equipment. */
const DRIVE_START_STATUSES: EventStatus[] = ['D', 'EQUIPMENT_CHANGE'];

interface UnsafeDrive
  extends Pick<Defect, 'id' | 'note'>, Pick<Asset, 'kind' | 'unitNumber'>, Pick<DutyEvent, 'driverId' | 'startAt'> {
  timezone: string;
}

/** Alerts the driver and the managers to driving, from `sinceAt` on, with an open unsafe defect of these assets. */
export async function announceUnsafeDriving(
  transaction: Database,
  companyId: string,
  assetIds: string[],
  sinceAt: string,
): Promise<void> {
  const { rows } = await sql<UnsafeDrive>`
    SELECT defects.id, note, kind, unit_number, drives.driver_id, drives.start_at, timezone
    FROM defects
    JOIN vehicles ON vehicles.id = defects.vehicle_id
    JOIN companies ON companies.id = defects.company_id
    CROSS JOIN LATERAL (
      SELECT * FROM duty_events WHERE kind = 'truck' AND vehicle_id = vehicles.id
      UNION ALL
      SELECT duty_events.* FROM users JOIN duty_events ON driver_id = users.id
      WHERE kind = 'trailer' AND users.company_id = ${companyId}
        AND unit_number = ANY (string_to_array(recorded ->> 'trailerNumbers', ' '))
    ) AS drives
    WHERE defects.vehicle_id = ANY (${assetIds}) AND state = 'open' AND is_unsafe
      AND drives.start_at >= ${sinceAt} AND drives.start_at >= reported_at
      AND record_state = 'active' AND drives.status = ANY (${DRIVE_START_STATUSES})
      AND (drives.status = 'D' OR EXISTS (
        SELECT FROM (${selectStatusAt(sql`drives.driver_id`, sql`drives.start_at`)}) AS present WHERE status = 'D'))`.execute(
    transaction,
  );
  for (const { id, note, driverId, startAt, timezone, ...asset } of rows) {
    const deduplicationKey = getUnsafeDrivingKey(id, driverId, getLogDate(Date.parse(startAt), timezone));
    const notice = { key: 'unsafeDriving', values: { asset, note }, deduplicationKey } as const;
    await notifyUserById(transaction, companyId, driverId, { ...notice, subject: { kind: 'ownDefect', id } });
    await notifyManagers(transaction, companyId, { ...notice, subject: { kind: 'defect', id } });
  }
}

/** Calls `announceUnsafeDriving` for the trucks and trailers with which `newEvents` start driving. */
export async function checkNewDrives(transaction: Database, companyId: string, newEvents: DutyEvent[]): Promise<void> {
  const drives = newEvents.filter(({ status }) => DRIVE_START_STATUSES.includes(status)).sort(compareEvents);
  if (!drives[0]) return;
  const truckIds = drives.map(({ vehicleId }) => vehicleId).filter(isDefined);
  const trailerNumbers = drives.flatMap((drive) => splitTrailerNumbers(drive.trailerNumbers));
  const { rows } = await sql<{ vehicleId: string }>`
    SELECT vehicle_id FROM defects JOIN vehicles ON vehicles.id = vehicle_id
    WHERE defects.company_id = ${companyId} AND review IS NULL AND state = 'open' AND is_unsafe
      AND (vehicle_id = ANY (${truckIds}) OR (kind = 'trailer' AND unit_number = ANY (${trailerNumbers})))`.execute(
    transaction,
  );
  const unsafeIds = rows.map(({ vehicleId }) => vehicleId);
  if (unsafeIds.length > 0) await announceUnsafeDriving(transaction, companyId, unsafeIds, drives[0].startAt);
}
