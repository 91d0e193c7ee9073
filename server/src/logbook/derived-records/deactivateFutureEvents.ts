import { MALFUNCTION, toTimestamp, type DutyEvent } from '@dutyline/core';
import { sql } from 'kysely';
import type { LogTransaction } from '../duty-log/changeDriverLog';
import { convertRowToEvent } from '../duty-log/eventQueries';

/**
 * A timing malfunction follows a correction of a phone's clock. What that phone uploaded before it with a time
 * that is still in the future must not take effect when that time comes. Returns those events.
 */
export async function deactivateFutureEvents(
  { transaction, driver, revision, nowMs }: LogTransaction,
  newEvents: DutyEvent[],
): Promise<DutyEvent[]> {
  const correction = newEvents.findLast(
    ({ status, faultCode }) => status === 'MALFUNCTION' && faultCode === MALFUNCTION.timing,
  );
  if (!correction) return [];
  const rows = await transaction
    .updateTable('dutyEvents')
    // Unlike a replaced event, a rejected one no longer extends its driving period.
    .set({ recordState: 'rejected', revision })
    .where('driverId', '=', driver.id)
    .where('recordState', '=', 'active')
    .where('startAt', '>', toTimestamp(nowMs))
    .where('startAt', '>', correction.startAt)
    .where('seq', '<', correction.seq)
    .where(sql<string>`recorded ->> 'installationId'`, '=', correction.installationId)
    .returning(['recorded', 'recordState'])
    .execute();
  return rows.map(convertRowToEvent);
}
