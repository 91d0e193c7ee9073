import {
  assertStatusesAllowed,
  buildEditRequest,
  getFullName,
  getLogDate,
  isChangeOutdated,
  listRejectionEffects,
  type ChangeContext,
  type ChangePlan,
  type DutyEvent,
  type EditRequest,
  type User,
} from '@dutyline/core';
import type { Database } from '../database/connection';
import { mapConstraintErrors } from '../database/refusals';
import type { LogTransaction } from '../duty-log/changeDriverLog';
import { notifyUser, notifyUserById } from '../notifications/notifyUsers';
import { insertChangeEvents, numberRecords, readEventsAround, saveRecordStates } from './changedEvents';

const MAX_LISTED_REQUESTS = 200;

export function findEditRequest(database: Database, driverId: string, id: string): Promise<EditRequest | undefined> {
  return database
    .selectFrom('editRequests')
    .selectAll()
    .where('id', '=', id)
    .where('driverId', '=', driverId)
    .executeTakeFirst();
}

export function listPendingRequests(
  database: Database,
  filter: { companyId: string; driverId?: string; drivingPeriodId?: string },
): Promise<EditRequest[]> {
  return database
    .selectFrom('editRequests')
    .selectAll()
    .where((where) => where.and({ ...filter, state: 'pending' }))
    .orderBy('proposedAt', 'desc')
    .limit(MAX_LISTED_REQUESTS)
    .execute();
}

interface Proposal extends Pick<ChangeContext, 'editId' | 'author'> {
  kind: EditRequest['kind'];
  events: DutyEvent[];
  plan: ChangePlan;
}

/** Stores a pending request in the driver's log, and notifies the driver. */
export async function createEditRequest(
  log: LogTransaction,
  { kind, events, plan, ...authorship }: Proposal,
): Promise<EditRequest> {
  const { transaction, driver, company, revision } = log;
  const { request } = await numberRecords(log, (context) =>
    buildEditRequest(kind, events, plan, { ...context, ...authorship }),
  );
  assertStatusesAllowed(events, request.proposed, company, driver);

  await insertChangeEvents(log, request.proposed);
  await mapConstraintErrors(
    transaction
      .insertInto('editRequests')
      .values({ ...request, companyId: company.id, revision, proposed: JSON.stringify(request.proposed) })
      .execute(),
    { edit_requests_pkey: 'id_in_use' },
  );
  await notifyUser(transaction, driver, {
    key: 'editRequested',
    values: { proposerName: request.proposerName },
    deduplicationKey: request.id,
    path: '/driver/edit-requests',
  });
  return request;
}

/** Records the outcome of a pending request, and notifies its proposer. */
export async function closeEditRequest(
  { transaction, driver, company, revision }: LogTransaction,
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

  const logPath = request.kind === 'reassignment' ? '/driver/logs' : `/manager/drivers/${driver.id}/logs`;
  await notifyUserById(transaction, company.id, request.proposedBy, {
    key: `${state}Edit`,
    values: { driverName: getFullName(driver) },
    deduplicationKey: `${request.id}_${state}`,
    path: `${logPath}?date=${getLogDate(Date.parse(request.proposed.startAt), company.timezone)}`,
  });
}

export async function markRequestOutdated(log: LogTransaction, request: EditRequest): Promise<void> {
  await saveRecordStates(log, listRejectionEffects(request.proposed));
  await closeEditRequest(log, request, 'outdated');
}

export async function markOutdatedRequests(log: LogTransaction): Promise<void> {
  for (const request of await listPendingRequests(log.transaction, {
    companyId: log.company.id,
    driverId: log.driver.id,
  })) {
    if (isChangeOutdated(await readEventsAround(log, request.proposed), request.proposed))
      await markRequestOutdated(log, request);
  }
}

/** Returns a manager as the author of a record: under the support username, which for an owner is not the driver's. */
export function getSupportAuthor(manager: User): ChangeContext['author'] {
  return { ...manager, eldUsername: manager.supportUsername ?? manager.eldUsername };
}
