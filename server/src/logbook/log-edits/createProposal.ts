import {
  isEmptyObject,
  pickChangedFields,
  planEdit,
  RefusalError,
  toTimestamp,
  type EditIntent,
  type EditRequest,
  type User,
} from '@dutyline/core';
import { readEventsAround } from '../duty-log/changedEvents';
import type { LogTransaction } from '../duty-log/changeDriverLog';
import { findDriverEvent } from '../duty-log/eventQueries';
import { cancelEditRequest, createEditRequest, getSupportAuthor } from '../edit-requests/editRequests';
import { findProposal } from '../edit-requests/queries';

/** Creates a manager's request. A repeat of `proposalId` with other values replaces the pending request. */
export async function createProposal(
  log: LogTransaction,
  manager: User,
  proposalId: string,
  intent: EditIntent,
): Promise<EditRequest> {
  const { transaction, driver, nowMs } = log;
  const previous = await findProposal(transaction, driver.id, proposalId);
  if (previous) {
    const { request } = previous;
    if (!previous.intent || isEmptyObject(pickChangedFields(previous.intent, intent))) return request;
    if (request.state !== 'pending')
      throw new RefusalError('edit_outdated', `edit request ${request.id} is ${request.state}`);
    await cancelEditRequest(log, request, 'withdrawn');
  }

  const nowAt = toTimestamp(nowMs);
  const target = intent.eventId === null ? undefined : await findDriverEvent(transaction, driver.id, intent.eventId);
  const startAt = target && target.startAt < intent.startAt ? target.startAt : intent.startAt;
  const events = await readEventsAround(log, { startAt, endAt: nowAt });
  return createEditRequest(log, {
    kind: 'edit',
    editId: previous ? crypto.randomUUID() : proposalId,
    author: getSupportAuthor(manager),
    events,
    plan: planEdit(events, intent, nowAt),
    source: { proposalId, intent },
  });
}
