import { compareEvents, isDutyStatus, type DutyEvent } from '@dutyline/core';
import { updateCompany } from '../../accounts/companies/queries';
import { attributeSafetyEvents } from '../../safety/safety-events/queries';
import type { LogTransaction } from '../duty-log/changeDriverLog';
import { markOutdatedRequests } from '../edit-requests/editRequests';
import { updateViolations } from '../violations/updateViolations';

/** Brings everything that depends on a driver's events up to date after `changedEvents` were stored. */
export async function updateDerivedRecords(log: LogTransaction, changedEvents: DutyEvent[]): Promise<void> {
  const { transaction, company } = log;
  await updateViolations(log, changedEvents);
  const statusEvents = changedEvents.filter(({ status }) => isDutyStatus(status)).sort(compareEvents);
  if (statusEvents[0]) {
    await markOutdatedRequests(log);
    await attributeSafetyEvents(
      transaction,
      statusEvents.flatMap(({ vehicleId }) => vehicleId ?? []),
      statusEvents[0].startAt,
    );
  }
  if (!company.isTimezoneLocked && changedEvents.some(({ certification }) => certification))
    await updateCompany(transaction, company.id, { isTimezoneLocked: true });
}
