import {
  ASSIGNMENT_STATUSES,
  compareEvents,
  isDefined,
  isDutyStatus,
  isLoadEvent,
  isOwnEvent,
  type DutyEvent,
} from '@dutyline/core';
import { updateCompany } from '../../accounts/companies/queries';
import { saveShipmentUses } from '../../equipment/assignments/saveShipmentUses';
import { attributeSafetyEvents } from '../../safety/safety-events/eventDrivers';
import type { LogTransaction } from '../duty-log/changeDriverLog';
import { markOutdatedRequests } from '../edit-requests/editRequests';
import { markViolationsDuringStops, updateViolations } from '../violations/updateViolations';
import { updateOverriddenStatuses } from './updateOverriddenStatuses';

/** Brings everything that depends on a driver's events up to date after `changedEvents` were stored. */
export async function updateDerivedRecords(log: LogTransaction, changedEvents: DutyEvent[]): Promise<void> {
  const { transaction, company } = log;
  await updateViolations(log, changedEvents);
  await markViolationsDuringStops(log, changedEvents);
  const overriddenEvents = await updateOverriddenStatuses(log, changedEvents);

  const statusEvents = changedEvents.filter(({ status }) => isDutyStatus(status));
  if (statusEvents.length > 0) await markOutdatedRequests(log);
  const loadEvents = [...statusEvents, ...changedEvents.filter(isLoadEvent)];
  await saveShipmentUses(transaction, log.driver, loadEvents.filter(isOwnEvent));

  const assignmentEvents = changedEvents.filter(({ status }) => ASSIGNMENT_STATUSES.includes(status));
  const [firstChange] = [...assignmentEvents, ...overriddenEvents].sort(compareEvents);
  const vehicleIds = changedEvents.map(({ vehicleId }) => vehicleId).filter(isDefined);
  if (firstChange) await attributeSafetyEvents(transaction, vehicleIds, firstChange.startAt);
  if (!company.isTimezoneLocked && changedEvents.some(({ certification }) => certification))
    await updateCompany(transaction, company.id, { isTimezoneLocked: true });
}
