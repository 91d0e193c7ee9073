import { getUtcDate, type DutyEvent } from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { notifyManagers } from '../../notifications/notifyUsers';

/** Alerts the managers to each malfunction among `newEvents`, at most once a day for one phone and code. */
export async function announceMalfunctions(
  transaction: Database,
  companyId: string,
  newEvents: DutyEvent[],
): Promise<void> {
  for (const { id, status, installationId, faultCode, unitNumber, eldUsername, startAt } of newEvents) {
    if (status !== 'MALFUNCTION' || faultCode === null) continue;
    await notifyManagers(transaction, companyId, {
      key: 'malfunction',
      values: { faultCode, name: unitNumber || eldUsername },
      deduplicationKey: `${installationId}_${faultCode}_${getUtcDate(Date.parse(startAt))}`,
      subject: { kind: 'malfunction', id },
    });
  }
}
