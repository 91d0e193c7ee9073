import type { DutyEvent, User } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';

/** Extends the time for which the driver has used each shipping document that `records` name. */
export async function saveShipmentUses(
  transaction: Database,
  driver: User,
  records: Pick<DutyEvent, 'shippingDocument' | 'startAt'>[],
): Promise<void> {
  const numberedRecords = records.filter(({ shippingDocument }) => shippingDocument !== '');
  if (numberedRecords.length === 0) return;
  await sql`
    INSERT INTO shipment_uses
    SELECT ${driver.companyId}, ${driver.id}, number, min(at), max(at)
    FROM unnest(
      ${numberedRecords.map(({ shippingDocument }) => shippingDocument)}::text[],
      ${numberedRecords.map(({ startAt }) => startAt)}::timestamptz[]) AS records (number, at)
    GROUP BY number
    ON CONFLICT (driver_id, number) DO UPDATE SET
      start_at = least(shipment_uses.start_at, excluded.start_at),
      end_at = greatest(shipment_uses.end_at, excluded.end_at)`.execute(transaction);
}
