import {
  assertStatusesAllowed,
  buildEditRequest,
  getFullName,
  getLogDate,
  isChangeOutdated,
  listRejectionEffects,
  RefusalError,
  type ChangeContext,
  type ChangePlan,
  type DutyEvent,
  type EditRequest,
  type User,
} from '@dutyline/core';
import { mapConstraintErrors } from '../../infrastructure/database/refusals';
import type { EditRequestTable } from '../../infrastructure/database/tables/logbook';
import { notifyUser, notifyUserById } from '../../notifications/notifyUsers';
import { insertChangeEvents, numberRecords, readEventsAround, saveRecordStates } from '../duty-log/changedEvents';
import type { LogTransaction } from '../duty-log/changeDriverLog';
import { listPendingRequests } from './queries';

interface Proposal extends Pick<ChangeContext, 'editId' | 'author'> {
  kind: EditRequest['kind'];
  events: DutyEvent[];
  plan: ChangePlan;
  /** What the proposer entered. */
  source?: Partial<Pick<EditRequestTable, 'proposalId' | 'intent' | 'restoresRest'>>;
}

/** Stores a pending request in the driver's log, and notifies the driver. */
export async function createEditRequest(
  log: LogTransaction,
  { kind, events, plan, source, ...authorship }: Proposal,
): Promise<EditRequest> {
  const { transaction, driver, company, revision } = log;
  if (!driver.active) throw new RefusalError('driver_deactivated', `driver ${driver.id} cannot answer a request`);
  const { request } = await numberRecords(log, (context) =>
    buildEditRequest(kind, events, plan, { ...context, ...authorship }),
  );
  assertStatusesAllowed(events, request.proposed, company, driver);

  await insertChangeEvents(log, request.proposed);
  await mapConstraintErrors(
    transaction
      .insertInto('editRequests')
      .values({ ...request, ...source, companyId: company.id, revision, proposed: JSON.stringify(request.proposed) })
      .execute(),
    { edit_requests_pkey: 'id_in_use' },
  );
  await notifyUser(transaction, driver, {
    key: 'editRequested',
    values: { proposerName: request.proposerName },
    deduplicationKey: request.id,
    subject: { kind: 'editRequest', id: request.id },
  });
  return request;
}

/** Records the outcome of a pending request, and notifies its proposer unless they withdrew it. */
export async function closeEditRequest(
  { transaction, driver, company, settings, revision }: LogTransaction,
  request: EditRequest,
  state: Exclude<EditRequest['state'], 'pending'>,
): Promise<void> {
  await transaction.updateTable('editRequests').set({ state, revision }).where('id', '=', request.id).execute();
  if (request.kind === 'assignment' && state !== 'accepted') {
    await transaction
      .updateTable('unassignedDrives')
      .set({ state: 'open', driverId: null, annotation: '' })
      .where('id', '=', request.drivingPeriodId)
      .where('state', '=', 'assigned')
      .execute();
  }

  if (state === 'withdrawn') return;
  const date = getLogDate(Date.parse(request.proposed.startAt), settings);
  await notifyUserById(transaction, company.id, request.proposedBy, {
    key: `${state}Edit`,
    values: { driverName: getFullName(driver) },
    deduplicationKey: `${request.id}_${state}`,
    subject: { kind: request.kind === 'reassignment' ? 'ownLog' : 'driverLog', id: driver.id, date },
  });
}

/** Ends a pending request that the driver has not answered. */
export async function cancelEditRequest(
  log: LogTransaction,
  request: EditRequest,
  state: 'outdated' | 'withdrawn',
): Promise<void> {
  await saveRecordStates(log, listRejectionEffects(request.proposed));
  await closeEditRequest(log, request, state);
}

export async function markOutdatedRequests(log: LogTransaction): Promise<void> {
  for (const request of await listPendingRequests(log.transaction, {
    companyId: log.company.id,
    driverId: log.driver.id,
  })) {
    if (isChangeOutdated(await readEventsAround(log, request.proposed), request.proposed))
      await cancelEditRequest(log, request, 'outdated');
  }
}

/** Returns a manager as the author of a record: under the support username, which for an owner is not the driver's. */
export function getSupportAuthor(manager: User): ChangeContext['author'] {
  return { ...manager, eldUsername: manager.supportUsername ?? manager.eldUsername };
}
